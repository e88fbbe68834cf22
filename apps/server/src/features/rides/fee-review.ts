import {
  cancelCost,
  type CancelReason,
  limits,
  metresBetween,
  type RefundFlag,
  timing,
} from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { RideRow } from '../../database/tables/rides';
import { routeIfAny } from '../../shared/routing';
import type { RidesDeps } from './deps';
import { findOfferRow } from './dispatch/offer-view';
import { type Position, positionAt, TRANSIT_MS } from './measure-trip';
import { wasDownBetween } from './outages';
import { pickupOf } from './ride-rows';

/** Of the way that the promised time would have covered by now. It leaves room for slow traffic. */
const LEAST_PROGRESS = 1 / 3;
/** Longer than a red light. */
const STANDING = { ms: 120_000, metres: 100 };

export interface RiderCancel {
  reason: CancelReason | null;
  tapAgeMs: number;
  receivedAt: number;
}

/** Null where the track has nothing from then or before. */
async function seenAt(ctx: RidesDeps, db: Db, ride: RideRow, at: number): Promise<Position | null> {
  const position = await positionAt(ctx, db, ride, at);
  return position && position.at <= at + TRANSIT_MS ? position : null;
}

/** A driver who has sent no fix since the offer is where they were then. */
export async function isAtPickup(ctx: RidesDeps, db: Db, ride: RideRow, at: number): Promise<boolean> {
  const position = await seenAt(ctx, db, ride, at);
  const awayM = position
    ? metresBetween(position, pickupOf(ride))
    : (await findOfferRow(db, ride.id, ride.driverId))?.pickupDistanceM;
  return awayM !== undefined && awayM <= limits.farFromPickupM;
}

async function isOnTheWay(ctx: RidesDeps, db: Db, ride: RideRow, now: number): Promise<boolean> {
  const position = await positionAt(ctx, db, ride, now);
  const offer = await findOfferRow(db, ride.id, ride.driverId);
  const left = position && routeIfAny(ctx.city, ride.vehicleType, position, pickupOf(ride));
  if (!position || !offer || !left) return false;
  const earlier = await seenAt(ctx, db, ride, now - STANDING.ms);
  if (earlier && metresBetween(earlier, position) < STANDING.metres) return false;
  const shareOfTime = Math.min(1, (now - (ride.acceptedAt ?? now)) / (offer.pickupDurationS * 1000));
  return offer.pickupDistanceM - left.distanceM >= offer.pickupDistanceM * shareOfTime * LEAST_PROGRESS;
}

/** Why it can't be said that the driver was on the way or at the pickup. */
async function doubtsAboutDriver(ctx: RidesDeps, db: Db, ride: RideRow, now: number): Promise<RefundFlag[]> {
  const { acceptedAt, arrivedAt, driverId } = ride;
  if (ride.status === 'in_progress' || acceptedAt === null || driverId === null) return [];
  if (await wasDownBetween(db, acceptedAt, acceptedAt + timing.freeCancelMs)) return ['service_down'];
  if (now - (ctx.fleet.get(driverId)?.seenAt ?? 0) >= timing.autoOfflineMs) return ['driver_silent'];
  if (arrivedAt !== null && !(await isAtPickup(ctx, db, ride, arrivedAt))) return ['driver_arrived_far'];
  const isComing =
    (await isAtPickup(ctx, db, ride, now)) || (arrivedAt === null && (await isOnTheWay(ctx, db, ride, now)));
  return isComing ? [] : ['driver_no_progress'];
}

/** For a cancel that costs the fee: why an operator should look at it, and whether the driver shares in it. */
export async function reviewFee(
  ctx: RidesDeps,
  db: Db,
  ride: RideRow,
  { reason, tapAgeMs, receivedAt }: RiderCancel,
): Promise<{ flags: RefundFlag[]; isShared: boolean }> {
  const doubts = await doubtsAboutDriver(ctx, db, ride, receivedAt);
  const flags = [...doubts];
  // A driver who is still on the way is late by what they have yet to drive, too.
  const arrivesAt = ride.arrivedAt ?? receivedAt + (ctx.tracker.whereIs(ride.id).location?.etaS ?? 0) * 1000;
  // No tap is older than its ride, so such an age counts as the longest that a tap can wait.
  const ageMs = receivedAt - tapAgeMs < ride.requestedAt ? Math.min(tapAgeMs, timing.tapQueueMs) : tapAgeMs;
  const wasFreeWhenTapped = cancelCost(ride.acceptedAt, ride.cancelFee, receivedAt - ageMs) === 0;
  if (wasFreeWhenTapped) flags.push('cancelled_offline_in_time');
  if (arrivesAt - (ride.promisedPickupAt ?? arrivesAt) >= timing.latePickupMs) flags.push('driver_late');
  if (reason === 'driver_mismatch') flags.push('driver_mismatch');
  return { flags, isShared: doubts.length === 0 };
}
