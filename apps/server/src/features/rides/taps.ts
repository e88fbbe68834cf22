import {
  assertSameRequest,
  confirmDistance,
  digestOf,
  type LatLng,
  Refusal,
  type Ride,
  timing,
} from '@ride/contract';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { RideRow } from '../../database/tables/rides';
import { transact, type Tx } from '../../database/transact';
import type { RidesDeps } from './deps';
import { raiseFlag } from './flags';
import { lockRide, type Side, sideOf } from './ride-rows';
import { viewRide } from './ride-view';

export interface Tap {
  rideId: string;
  key: string;
  /** What a repeat must agree in. Its age and `confirmed` rightly change. */
  asks: unknown[];
}

export interface TapScope {
  tx: Tx;
  ride: RideRow;
  side: Side;
  /** Goes into the event that the tap causes, which is how a repeat is known. */
  by: { actorId: string; tapKey: string; requestDigest: string };
}

/** A wrong PIN is both stored and refused. */
type PinRefusal = 'wrong_pin' | 'pin_locked';
export type TapResult = RideRow | PinRefusal;

const selectTapped = precompiled((db, tap: Placeholders<Record<'rideId' | 'actorId' | 'tapKey', string>>) =>
  db
    .selectFrom('ride_events')
    .select(['event', 'requestDigest'])
    .where('rideId', '=', tap.rideId)
    .where('actorId', '=', tap.actorId)
    .where('tapKey', '=', tap.tapKey),
);

async function earlierResult({ tx, ride, by }: TapScope): Promise<TapResult | undefined> {
  const [earlier] = await selectTapped(tx.db, { rideId: ride.id, actorId: by.actorId, tapKey: by.tapKey });
  if (!earlier) return undefined;
  assertSameRequest(earlier.requestDigest, by.requestDigest);
  return earlier.event === 'wrong_pin' || earlier.event === 'pin_locked' ? earlier.event : ride;
}

/**
 * When a tap was made. A request that the network held up past its sender's timeout is refused: its age would be
 * short by the delay, and the sender has since repeated it or said that it was not sent.
 */
export function timeOfTap({ tapAgeMs, sentAt }: { tapAgeMs: number; sentAt?: number }, now: number): number {
  if (sentAt !== undefined && now - sentAt > timing.requestTimeoutMs) throw new Refusal('request_delayed');
  return now - tapAgeMs;
}

/** Applies a tap once, with the ride locked. The same key again gets the ride as it is now. */
export async function applyTap(
  ctx: RidesDeps,
  { rideId, key, asks }: Tap,
  userId: string,
  apply: (scope: TapScope) => Promise<TapResult>,
): Promise<Ride> {
  const result = await transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    const by = { actorId: userId, tapKey: key, requestDigest: digestOf(...asks) };
    const scope = { tx, ride, side: sideOf(ride, userId), by };
    return (await earlierResult(scope)) ?? apply(scope);
  });
  if (typeof result === 'string') throw new Refusal(result);
  return viewRide(ctx, result, sideOf(result, userId));
}

const farFlags = { pickup: 'far_arrival', dropoff: 'far_completion' } as const;

/** Far from the stop, the driver must confirm, and the ride is flagged. */
export async function checkAtStop(
  ctx: RidesDeps,
  { tx, ride }: TapScope,
  leg: 'pickup' | 'dropoff',
  tap: { position: LatLng | null; stop: LatLng; confirmed: boolean },
): Promise<void> {
  if (confirmDistance(leg, tap).isFar) await raiseFlag(ctx, tx, ride.id, farFlags[leg]);
}
