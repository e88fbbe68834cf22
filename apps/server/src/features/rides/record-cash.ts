import { fareCap, Refusal, timing } from '@ride/contract';
import type { Handler } from '../../core/feature';
import { transact } from '../../database/transact';
import { changeRide } from './change-ride';
import type { RidesDeps } from './deps';
import { raiseFlag } from './flags';
import { assertSide, lockRide, sideOf } from './ride-rows';
import { viewRide } from './ride-view';

/**
 * A driver who completes offline can't know the final fare, and collects the amount that their phone names.
 * Nothing at all is a rider who left without paying, which may also be said after that amount was sent.
 */
export const recordCash: Handler<'recordCash', RidesDeps> = async (ctx, { rideId, amount }, user) => {
  const recorded = await transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    assertSide(sideOf(ride, user.id), 'driver');
    if (ride.cashCollected === amount) return ride;
    if (
      ride.finalFare === null ||
      ride.paymentMethod !== 'cash' ||
      (ride.cashCollected !== null && amount > 0)
    )
      throw new Refusal('wrong_ride_state');
    const booked = ride.cashCollected ?? ride.finalFare + ride.balanceDue;
    if (amount < booked && ctx.clock.now() - (ride.completedAt ?? 0) > timing.unpaidReportMs)
      throw new Refusal('unpaid_report_closed');
    // Far more than a phone would name. It would become the rider's credit.
    if (amount > 2 * (Math.max(ride.estFare, ride.finalFare) + Math.max(0, ride.balanceDue)))
      throw Refusal.ofField('amount', 'invalid');

    await ctx.payments.correctCash(tx, ride, amount - booked);
    if (amount < booked || amount - booked > fareCap(ride.finalFare, ride.fareStep) - ride.finalFare)
      await raiseFlag(ctx, tx, rideId, amount === 0 ? 'cash_unpaid' : 'cash_differs');
    return changeRide(ctx, tx, ride, { cashCollected: amount }, { event: 'cash_recorded', actorId: user.id });
  });
  return viewRide(ctx, recorded, 'driver');
};
