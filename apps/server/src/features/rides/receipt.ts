import { priceTrip, type Receipt, splitFare } from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { RideRow } from '../../database/tables/rides';
import type { RidesDeps } from './deps';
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

export function fareFacts(ride: RideRow): Pick<Receipt, 'final' | 'actual' | 'commission'> {
  const actual = actualOf(ride);
  return {
    final: actual && ride.finalFare !== null ? priceTrip(ride, actual, ride.surgeBp, ride.maxFare) : null,
    actual,
    commission: splitFare(driverTakings(ride), ride.commissionBp).commission,
  };
}

export const getReceipt: Handler<'getReceipt', RidesDeps> = async (ctx, { rideId }, user) => {
  const ride = await findRide(ctx.db, rideId);
  const side = sideOf(ride, user.id);
  const { final, actual, commission } = fareFacts(rowFor(ride, side));
  return {
    ride: await viewRide(ctx, ride, side),
    final,
    actual,
    payment: side === 'rider' ? await ctx.payments.summary(rideId) : null,
    commission: side === 'rider' ? null : commission,
    rating: await findRating(ctx.db, rideId, user.id),
  };
};
