import { afterAccept, hasDriver, Refusal } from '@ride/contract';
import type { Handler } from '../../../core/feature';
import { type Placeholders, precompiled } from '../../../database/precompiled';
import type { OfferRow, RideRow } from '../../../database/tables/rides';
import { transact, type Tx } from '../../../database/transact';
import { lockUser } from '../../accounts/users';
import { findDriver } from '../../drivers/profiles';
import { changeRide, notSearching } from '../change-ride';
import type { RidesDeps } from '../deps';
import { lockRide } from '../ride-rows';
import { viewRide } from '../ride-view';
import { closeOffer, dropOffer } from './end-offer';

const selectOffer = precompiled((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('ride_offers').selectAll().where('id', '=', id),
);

/** The offer is read before the lock, so only the ride says whether it is still pending. */
async function lockOffer(tx: Tx, offerId: string, driverId: string): Promise<[OfferRow, RideRow] | []> {
  const offer = (await selectOffer(tx.db, { id: offerId })).at(0);
  return offer?.driverId === driverId ? [offer, await lockRide(tx, offer.rideId)] : [];
}

export const acceptOffer: Handler<'acceptOffer', RidesDeps> = async (ctx, { offerId }, user) => {
  const now = ctx.clock.now();
  const matched = await transact(ctx, async (tx) => {
    const [offer, ride] = await lockOffer(tx, offerId, user.id);
    if (!offer || !ride) throw new Refusal('offer_gone');
    const isRepeat = ride.driverId === user.id && hasDriver(ride.status);
    if (isRepeat) return ride;
    if (ride.offeredDriverId !== user.id || now >= offer.expiresAt) throw new Refusal('offer_gone');
    await lockUser(tx.db, user.id);
    const driver = await findDriver(tx.db, user.id);
    if (driver?.status !== 'approved' || !driver.online) throw new Refusal('offer_gone');

    await closeOffer(ctx, tx, ride, 'accepted');
    const patch = {
      ...notSearching,
      ...afterAccept(ride, now, offer.pickupDurationS),
      driverId: user.id,
      driverMake: driver.make,
      driverPlate: driver.plate,
      driverColour: driver.colour,
      driverTrips: driver.trips,
      driverPhotoId: driver.selfiePhotoId,
    };
    return changeRide(ctx, tx, ride, patch, { event: patch.status, actorId: user.id });
  });
  return viewRide(ctx, matched, 'driver');
};

/** Passing on an offer that has already gone is no error. */
export const declineOffer: Handler<'declineOffer', RidesDeps> = (ctx, { offerId }, user) =>
  transact(ctx, async (tx) => {
    const [, ride] = await lockOffer(tx, offerId, user.id);
    if (ride) await dropOffer(ctx, tx, ride, user.id, 'declined');
    return {};
  });
