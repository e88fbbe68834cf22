import { type DrawnTrip, mayOffer, timing } from '@ride/contract';
import { precompiledInsert } from '../../../database/precompiled';
import type { UserRow } from '../../../database/tables/accounts';
import type { OfferRow, RideRow } from '../../../database/tables/rides';
import { transact, type Tx } from '../../../database/transact';
import { keyedHash } from '../../../shared/keyed-hash';
import { findRideOrOffer } from '../../../shared/ride-queries';
import { lockUserRow } from '../../accounts/users';
import { findDriver, takenOptionsOf } from '../../drivers/profiles';
import { toLiveRide } from '../../tracking/live-rides';
import { changeQuietly } from '../change-ride';
import type { RidesDeps } from '../deps';
import { lockRide } from '../ride-rows';
import { findOfferRow, viewOffer } from './offer-view';

/** All but `placed` and `barred` mean that this server's memory was behind the database. */
export type Placement =
  'placed' | 'barred' | 'ride_not_waiting' | 'offered_before' | 'answered_before' | 'driver_not_free';

const insertOffers = precompiledInsert('ride_offers');

export function awaitsOffer(
  ride: Pick<RideRow, 'searchEndsAt' | 'offeredDriverId' | 'offersMade'>,
  now: number,
): boolean {
  const { searchEndsAt, offeredDriverId, offersMade } = ride;
  return searchEndsAt !== null && offeredDriverId === null && mayOffer(offersMade, searchEndsAt, now);
}

async function isFreeFor({ db }: Tx, driverId: string, ride: RideRow): Promise<boolean> {
  const profile = await findDriver(db, driverId);
  const isWorking = profile?.status === 'approved' && profile.online;
  return (
    isWorking && takenOptionsOf(profile).includes(ride.optionId) && !(await findRideOrOffer(db, driverId))
  );
}

/** Nobody gets the ride of an account with their own phone number, or a cash ride once they owe too much. */
async function isBarred(ctx: RidesDeps, { db }: Tx, driver: UserRow, ride: RideRow): Promise<boolean> {
  if (driver.phone && keyedHash(ctx, 'phone', driver.phone) === ride.phoneHash) return true;
  return ride.paymentMethod === 'cash' && !(await ctx.payments.mayTakeCash(db, driver.id));
}

export function placeOffer(
  ctx: RidesDeps,
  rideId: string,
  driverId: string,
  toPickup: DrawnTrip,
  isAskedAgain: boolean,
): Promise<Placement> {
  return transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    if (!awaitsOffer(ride, ctx.clock.now())) {
      ctx.liveRides.apply(toLiveRide(ride));
      return 'ride_not_waiting';
    }
    const earlier = await findOfferRow(tx.db, rideId, driverId);
    if (earlier && earlier.response !== 'expired') return 'answered_before';
    if (earlier && !isAskedAgain) return 'offered_before';
    // The lock keeps them from booking, going offline or being offered another ride meanwhile.
    const driver = await lockUserRow(tx.db, driverId);
    if (!driver || !(await isFreeFor(tx, driverId, ride))) return 'driver_not_free';
    if (await isBarred(ctx, tx, driver, ride)) return 'barred';

    const sentAt = ctx.clock.now();
    const offer: OfferRow = {
      id: ctx.random.id(),
      rideId,
      driverId,
      sentAt,
      expiresAt: sentAt + timing.offerMs,
      response: 'pending',
      pickupDistanceM: toPickup.distanceM,
      pickupDurationS: toPickup.durationS,
      pickupPolyline: toPickup.polyline,
    };
    await insertOffers(tx.db, [offer]);
    const patch = { offeredDriverId: driverId, offersMade: ride.offersMade + 1, dueAt: offer.expiresAt };
    await changeQuietly(ctx, tx, ride, patch);
    const card = await viewOffer(ctx, tx.db, offer, ride);
    tx.afterCommit(() => ctx.realtime.toUser(driverId, 'offer', { ...card, serverTime: ctx.clock.now() }));
    return 'placed';
  });
}
