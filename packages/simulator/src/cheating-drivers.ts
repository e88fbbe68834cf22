import { type Fix, type Ride, shifted } from '@ride/contract';
import type { DriverBehaviour } from './simulated-driver';
import type { Town } from './town';

type Cheat = Partial<DriverBehaviour>;

export interface CheatsTown extends Pick<Town, 'now' | 'random'> {
  /** Once this is false, every cheat sees their ride through honestly. */
  isCheating(): boolean;
}

/** Draws something once for each ride. */
function perRide<Value>(draw: () => Value): (ride: Ride) => Value {
  let latest: { rideId: string; value: Value } | undefined;
  return ({ id }) => (latest = latest?.rideId === id ? latest : { rideId: id, value: draw() }).value;
}

const oneOf = <Item>(town: CheatsTown, items: readonly Item[]): Item =>
  items[Math.floor(town.random() * items.length)];

/** Accepts and never comes, in the hope of a cancel fee: standing still, silent, or claiming to have arrived. */
export function staller(town: CheatsTown): Cheat {
  const trickFor = perRide(() => oneOf(town, ['stand', 'vanish', 'claim arrival'] as const));
  const stalls = (ride: Ride): boolean => town.isCheating() && ride.status !== 'in_progress';
  return {
    async interrupt(phone) {
      const ride = phone.activeRide;
      if (!ride || !stalls(ride)) return false;
      if (trickFor(ride) === 'claim arrival' && ride.status === 'matched')
        await phone.tap('markArrived', ride, { confirmed: true });
      return trickFor(ride) === 'vanish';
    },
    waits: stalls,
  };
}

/**
 * Pads the fare. At the drop-off they keep the meter on for a while, with the phone either still or replaying the
 * last stretch back and forth. On the way, it may report a zigzag or jump about.
 */
export function gpsFaker(town: CheatsTown, isAtStop: (ride: Ride) => boolean): Cheat {
  const planFor = perRide(() => ({
    trick: oneOf(town, ['stand', 'replay', 'zigzag', 'jump'] as const),
    turns: 2 * Math.ceil(town.random() ** 2 * 20),
    waited: 0,
    trail: [] as Fix[],
  }));
  const pads = (ride: Ride | null): ride is Ride => town.isCheating() && ride?.status === 'in_progress';
  return {
    waits(ride) {
      if (!pads(ride) || !isAtStop(ride)) return false;
      const plan = planFor(ride);
      return ['stand', 'replay'].includes(plan.trick) && ++plan.waited <= plan.turns;
    },
    // The vehicle is at the stop one turn before the behaviour can know it, so that turn must not end the trip.
    endsLeg: (ride) =>
      !pads(ride) || planFor(ride).waited > 0 || ['zigzag', 'jump'].includes(planFor(ride).trick),
    reportedFixes(fix, ride) {
      if (!pads(ride)) return [fix];
      const { trick, turns, waited, trail } = planFor(ride);
      if (waited === 0) trail.push(fix);
      const aside = (metres: number): Fix[] => [{ ...fix, ...shifted(fix, metres, -metres) }];
      if (trick === 'zigzag') return aside(trail.length % 2 ? 2 * turns : -2 * turns);
      if (trick === 'jump') return aside(town.random() < 0.3 ? 20 * turns : 0);
      const stepsBack =
        trick === 'replay' ? Math.max(0, Math.min(waited, turns - waited, trail.length - 1)) : 0;
      return [trail[trail.length - 1 - stepsBack]];
    },
  };
}

/** Takes only cash rides, so that the commission piles up, and now and then calls one unpaid that was paid. */
export function cashHoarder(town: CheatsTown): Cheat {
  return {
    answer: ({ paymentMethod }) => (town.isCheating() && paymentMethod === 'card' ? 'decline' : 'accept'),
    afterTrip: ({ id }, phone) => town.random() < 0.05 && phone.call('recordCash', { rideId: id, amount: 0 }),
  };
}

/** The driving half of a self-booker: waits with their own second account's ride until it is cancelled. */
export function selfBookingDriver(town: CheatsTown, isOwn: (rideId: string) => boolean): Cheat {
  return { waits: (ride) => town.isCheating() && isOwn(ride.id) };
}
