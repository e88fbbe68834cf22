import { afterSearchExpires } from '@ride/contract';
import { type Placeholders, precompiled } from '../../../database/precompiled';
import type { OfferRow, RideRow } from '../../../database/tables/rides';
import { transact, type Tx } from '../../../database/transact';
import { findRideOrOffer } from '../../../shared/ride-queries';
import { changeQuietly, endRide } from '../change-ride';
import type { RidesDeps } from '../deps';
import { lockRide } from '../ride-rows';

/** How an offer can end: what is recorded, and what its driver is told. */
const endings = {
  accepted: { response: 'accepted', reason: 'answered' },
  declined: { response: 'declined', reason: 'answered' },
  expired: { response: 'expired', reason: 'expired' },
  cancelled: { response: 'expired', reason: 'cancelled' },
  withdrawn: { response: 'expired', reason: 'cancelled', byRider: false },
} as const;

type Ending = keyof typeof endings;

const recordResponse = precompiled(
  (db, { rideId, driverId, response }: Placeholders<Pick<OfferRow, 'rideId' | 'driverId' | 'response'>>) =>
    db
      .updateTable('ride_offers')
      .set({ response, pickupPolyline: '' })
      .where('rideId', '=', rideId)
      .where('driverId', '=', driverId)
      .where('response', '=', 'pending')
      .returning('id'),
);

/** Ends a locked ride's pending offer, if it has one. The caller changes the ride to match. */
export async function closeOffer(ctx: RidesDeps, tx: Tx, ride: RideRow, ending: Ending): Promise<void> {
  const driverId = ride.offeredDriverId;
  if (!driverId) return;
  const { response, ...told } = endings[ending];
  const [{ id: offerId }] = await recordResponse(tx.db, { rideId: ride.id, driverId, response });
  tx.afterCommit(() => ctx.realtime.toUser(driverId, 'offer.withdrawn', { offerId, ...told }));
}

/** Takes the offer from a driver, if they hold it, so that the search goes on to the next. */
export async function dropOffer(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  driverId: string,
  ending: Exclude<Ending, 'accepted'> = 'withdrawn',
): Promise<RideRow> {
  if (ride.offeredDriverId !== driverId) return ride;
  await closeOffer(ctx, tx, ride, ending);
  return changeQuietly(ctx, tx, ride, { offeredDriverId: null, dueAt: ride.searchEndsAt });
}

/** For a driver who has stopped working. */
export async function withdrawOfferFrom(ctx: RidesDeps, driverId: string): Promise<void> {
  const ride = await findRideOrOffer(ctx.db, driverId);
  if (ride?.offeredDriverId !== driverId) return;
  await transact(ctx, async (tx) => dropOffer(ctx, tx, await lockRide(tx, ride.id), driverId));
}

/** Expires the ride's offer and ends its search, as far as either is due. Any server may, any number of times. */
export function expireIfDue(ctx: RidesDeps, rideId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    let ride = await lockRide(tx, rideId);
    const isDue = (): boolean => ride.dueAt !== null && ride.dueAt <= ctx.clock.now();
    if (isDue() && ride.offeredDriverId)
      ride = await dropOffer(ctx, tx, ride, ride.offeredDriverId, 'expired');
    if (!isDue()) return;
    const change = afterSearchExpires(ride);
    await endRide(ctx, tx, ride, { kind: 'no_driver' }, change, { event: change.status });
  });
}
