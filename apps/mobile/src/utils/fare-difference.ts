import type { FareBreakdown, Ride } from '@ride/contract';

export type FareReason = {
  reason: 'same' | 'shorter' | 'quicker' | 'longer' | 'slower' | 'capped' | 'rerouted' | 'routed';
  amount: number;
};

/** Why a final fare is not its estimate: the line that moved it most, then any rule that came into play. */
export function fareReasons(ride: Ride, final: FareBreakdown, trusted: boolean): FareReason[] {
  const difference = final.total - ride.estimate.total;
  const direction = Math.sign(difference);
  const byDistance =
    (final.distance - ride.estimate.distance) * direction >= (final.time - ride.estimate.time) * direction;
  const [less, more] = byDistance ? (['shorter', 'longer'] as const) : (['quicker', 'slower'] as const);
  const changed = difference < 0 ? less : more;
  const reasons: FareReason[] = [
    { reason: difference === 0 ? 'same' : changed, amount: Math.abs(difference) },
  ];
  if (final.capReduction < 0) reasons.push({ reason: 'capped', amount: -final.capReduction });
  if (ride.maxFare === null) reasons.push({ reason: 'rerouted', amount: 0 });
  if (!trusted) reasons.push({ reason: 'routed', amount: 0 });
  return reasons;
}
