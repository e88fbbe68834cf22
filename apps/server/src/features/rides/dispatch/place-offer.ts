import { type DrawnTrip, mayOffer, timing } from '@ride/contract';
import { precompiledInsert } from '../../../database/precompiled';
import type { OfferRow, RideRow } from '../../../database/tables/rides';
import { transact, type Tx } from '../../../database/transact';
import { findRideOrOffer } from '../../../shared/ride-queries';
import { lockUserRow } from '../../accounts/users';
import { findDriver, takenOptionsOf } from '../../drivers/profiles';
import { toLiveRide } from '../../tracking/live-rides';
import { changeQuietly } from '../change-ride';
import type { RidesDeps } from '../deps';
import { lockRide } from '../ride-rows';
import { findOfferRow, viewOffer } from './offer-view';

/** All but `placed` mean that this server's memory was behind the database. */
export type Placement =
  'placed' | 'ride_not_waiting' | 'offered_before' | 'answered_before' | 'driver_not_free';

const insertOffers = precompiledInsert('ride_offers');

export function awaitsOffer(
  ride: Pick<RideRow, 'searchEndsAt' | 'offeredDriverId' | 'offersMade'>,
  now: number,
): boolean {
  const { searchEndsAt, offeredDriverId, offersMade } = ride;
  return searchEndsAt !== null && offeredDriverId === null && mayOffer(offersMade, searchEndsAt, now);
}

/** The lock on the user keeps them from booking, going offline or being offered another ride meanwhile. */
async function claimDriver({ db }: Tx, driverId: string, ride: RideRow): Promise<boolean> {
  await lockUserRow(db, driverId);
  const profile = await findDriver(db, driverId);
  const isWorking = profile?.status === 'approved' && profile.online;
  return (
    isWorking && takenOptionsOf(profile).includes(ride.optionId) && !(await findRideOrOffer(db, driverId))
  );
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
    if (!(await claimDriver(tx, driverId, ride))) return 'driver_not_free';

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
