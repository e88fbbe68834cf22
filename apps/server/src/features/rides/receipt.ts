import { priceTrip, type Receipt, splitFare, type TripSize } from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { RideRow } from '../../database/tables/rides';
import { firstPickupOf } from '../../shared/first-stretch';
import { readAccounts } from '../payments/ride-account';
import type { RidesDeps } from './deps';
import { openRefundFlags } from './flags';
import { findRating } from './ratings';
import { findRide, sideOf } from './ride-rows';
import { driverTakings, rowFor, viewRide } from './ride-view';

function actualOf(ride: RideRow): Receipt['actual'] {
  if (ride.actualDistanceM === null) return null;
  return {
    distanceM: ride.actualDistanceM,
    durationS: ride.actualDurationS ?? 0,
    polyline: ride.actualPolyline ?? '',
    trusted: ride.actualTrusted === true,
  };
}

function finalOf(ride: RideRow, actual: TripSize): Receipt['final'] {
  if (ride.finalFare === null) return null;
  const metered = priceTrip(ride, actual, ride.surgeBp, ride.maxFare);
  const adjustment = ride.finalFare - metered.total;
  return adjustment === 0 ? metered : { ...metered, adjustment, total: ride.finalFare };
}

export function fareFacts(ride: RideRow): Pick<Receipt, 'final' | 'actual' | 'commission'> {
  const actual = actualOf(ride);
  return {
    final: actual && finalOf(ride, actual),
    actual,
    commission: splitFare(driverTakings(ride), ride.commissionBp).commission,
  };
}

export const getReceipt: Handler<'getReceipt', RidesDeps> = async (ctx, { rideId }, user) => {
  const ride = await findRide(ctx.db, rideId);
  const side = sideOf(ride, user.id);
  const { final, actual, commission } = fareFacts(rowFor(ride, side));
  const tookCash = side === 'driver' && ride.paymentMethod === 'cash' && ride.finalFare !== null;
  return {
    ride: await viewRide(ctx, ride, side),
    final,
    actual,
    payment: side === 'rider' ? await ctx.payments.summary(rideId) : null,
    account: side === 'rider' ? (await readAccounts(ctx.db, [ride]))[0] : null,
    firstPickup: side === 'rider' ? firstPickupOf(ride) : null,
    commission: side === 'rider' ? null : commission,
    cashBooked: tookCash ? (await ctx.payments.summary(rideId)).paidInCash : undefined,
    feeReview: side === 'rider' && ride.cancelCharge > 0 ? await openRefundFlags(ctx.db, rideId) : [],
    rating: await findRating(ctx.db, rideId, user.id),
  };
};
