import type { Route } from '@ride/city';
import { type DrawnTrip, isRefusal, type LatLng, type VehicleType } from '@ride/contract';
import type { Context } from '../../context';
import type { RideRow } from './tables';

type PlannedColumns = Pick<RideRow, 'plannedDistanceM' | 'plannedDurationS' | 'plannedPolyline'>;

export function drawn(route: Route): DrawnTrip {
  return { distanceM: route.distanceM, durationS: route.durationS, polyline: route.polyline() };
}

/** For routes from a driver's position, which may be anywhere. Null where there is none. */
export function routeIfAny(ctx: Context, vehicle: VehicleType, from: LatLng, to: LatLng): DrawnTrip | null {
  try {
    return drawn(ctx.city.route(vehicle, from, to));
  } catch (error) {
    if (isRefusal(error, 'outside_city', 'no_route')) return null;
    throw error;
  }
}

export function plannedOf(ride: PlannedColumns): DrawnTrip {
  return {
    distanceM: ride.plannedDistanceM,
    durationS: ride.plannedDurationS,
    polyline: ride.plannedPolyline,
  };
}

export function plannedColumns({ distanceM, durationS, polyline }: DrawnTrip): PlannedColumns {
  return { plannedDistanceM: distanceM, plannedDurationS: durationS, plannedPolyline: polyline };
}
