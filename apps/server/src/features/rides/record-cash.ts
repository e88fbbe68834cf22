import { fareCap, Refusal } from '@ride/contract';
import type { Handler } from '../../core/feature';
import { transact } from '../../database/transact';
import { changeRide } from './change-ride';
import type { RidesDeps } from './deps';
import { raiseFlag } from './flags';
import { assertSide, lockRide, sideOf } from './ride-rows';
import { viewRide } from './ride-view';

/** A driver who completes offline can't know the final fare, and collects the amount that their phone names. */
export const recordCash: Handler<'recordCash', RidesDeps> = async (ctx, { rideId, amount }, user) => {
  const recorded = await transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    assertSide(sideOf(ride, user.id), 'driver');
    if (ride.cashCollected === amount) return ride;
    if (ride.finalFare === null || ride.paymentMethod !== 'cash' || ride.cashCollected !== null)
      throw new Refusal('wrong_ride_state');
    const booked = ride.finalFare + ride.balanceDue;
    // Far more than a phone would name. It would become the rider's credit.
    if (amount > 2 * (Math.max(ride.estFare, ride.finalFare) + Math.max(0, ride.balanceDue)))
      throw Refusal.ofField('amount', 'invalid');

    await ctx.payments.correctCash(tx, ride, amount - booked);
    if (amount < booked || amount - booked > fareCap(ride.finalFare, ride.fareStep) - ride.finalFare)
      await raiseFlag(ctx, tx, rideId, 'cash_differs');
    return changeRide(ctx, tx, ride, { cashCollected: amount }, { event: 'cash_recorded', actorId: user.id });
  });
  return viewRide(ctx, recorded, 'driver');
};
