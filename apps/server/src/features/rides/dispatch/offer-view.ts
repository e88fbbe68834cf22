import { type Offer, splitFare } from '@ride/contract';
import type { Db } from '../../../database/open-database';
import { type Placeholders, precompiled } from '../../../database/precompiled';
import type { OfferRow, RideRow } from '../../../database/tables/rides';
import type { RidesDeps } from '../deps';
import { optionLabelOf } from '../../../shared/booked-option';
import { plannedOf } from '../planned-trip';
import { dropoffOf, pickupOf } from '../ride-rows';
import { noShowOf, readPeople } from '../ride-view';

export async function viewOffer(ctx: RidesDeps, db: Db, offer: OfferRow, ride: RideRow): Promise<Offer> {
  const people = await readPeople(db, ride);
  return {
    id: offer.id,
    rideId: ride.id,
    serverTime: ctx.clock.now(),
    expiresAt: offer.expiresAt,
    vehicleType: ride.vehicleType,
    optionId: ride.optionId,
    option: optionLabelOf(ride),
    pickup: pickupOf(ride),
    dropoff: dropoffOf(ride),
    toPickup: {
      distanceM: offer.pickupDistanceM,
      durationS: offer.pickupDurationS,
      polyline: offer.pickupPolyline,
    },
    trip: plannedOf(ride),
    riderRatingAvg: people.get(ride.riderId)?.ratingAvg ?? null,
    noShow: noShowOf(ride),
    currency: ride.currency,
    fare: ride.estFare,
    payout: splitFare(ride.estFare, ride.commissionBp).payout,
    surgeBp: ride.surgeBp,
    paymentMethod: ride.paymentMethod,
  };
}

const selectOffer = precompiled(
  (db, { rideId, driverId }: Placeholders<{ rideId: string; driverId: string | null }>) =>
    db
      .selectFrom('ride_offers')
      .selectAll()
      .where('rideId', '=', rideId)
      .where('driverId', '=', driverId)
      .orderBy('sentAt', 'desc')
      .orderBy((row) => row('response', '=', 'expired')),
);

/** The last one, since a driver may be asked again. */
export async function findOfferRow(
  db: Db,
  rideId: string,
  driverId: string | null,
): Promise<OfferRow | undefined> {
  return (await selectOffer(db, { rideId, driverId })).at(0);
}

/** The ride's pending offer, while it can still be taken. */
export async function findOffer(ctx: RidesDeps, ride: RideRow): Promise<Offer | null> {
  const offer = await findOfferRow(ctx.db, ride.id, ride.offeredDriverId);
  const isOpen = offer?.response === 'pending' && ctx.clock.now() < offer.expiresAt;
  return isOpen ? viewOffer(ctx, ctx.db, offer, ride) : null;
}
