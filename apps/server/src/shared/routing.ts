import type { City, Route, RouteOptions } from '@ride/city';
import {
  type DrawnTrip,
  isRefusal,
  type LatLng,
  limits,
  metresBetween,
  type Stop,
  type VehicleType,
} from '@ride/contract';

export const WIDEST_RADIUS_M = Math.max(...limits.matchRadiiM);
const SAME_STOP_M = 1;
/** Well within the distance at which Arrived asks the driver to confirm. */
const LONGEST_KEPT_WALK_M = 75;

/** Of these drivers, the one with the shortest drive to a pickup, from the tightest radius that holds one. */
export function nearestByRoad<Driver extends LatLng>(
  city: City,
  vehicleType: VehicleType,
  drivers: Driver[],
  pickup: LatLng,
): { driver: Driver; durationS: number } | undefined {
  if (drivers.length === 0) return undefined;
  const drives = city.table(vehicleType, drivers, pickup);
  for (const radiusM of limits.matchRadiiM) {
    let best: { driver: Driver; durationS: number } | undefined;
    for (const [i, driver] of drivers.entries()) {
      const durationS = drives[i]?.durationS ?? Infinity;
      const isBetter = durationS < (best?.durationS ?? Infinity);
      if (isBetter && metresBetween(driver, pickup) <= radiusM) best = { driver, durationS };
    }
    if (best) return best;
  }
  return undefined;
}

export function toDrawnTrip(route: Route): DrawnTrip {
  return { distanceM: route.distanceM, durationS: route.durationS, polyline: route.polyline() };
}

/** From a driver's position, which may be anywhere, unless the options say otherwise. Null where there is none. */
export function findRoute(
  city: City,
  vehicle: VehicleType,
  from: LatLng,
  to: LatLng,
  options?: RouteOptions,
): Route | null {
  try {
    return city.route(vehicle, from, to, { fromVehicle: true, ...options });
  } catch (error) {
    if (isRefusal(error, 'outside_city', 'far_from_road', 'no_route')) return null;
    throw error;
  }
}

export function routeIfAny(...query: Parameters<typeof findRoute>): DrawnTrip | null {
  const route = findRoute(...query);
  return route && toDrawnTrip(route);
}

/**
 * A ride keeps the point that the rider gave if that alone leads a driver to where the vehicle stops. Beside a
 * motorway, behind a house or after a long walk it doesn't, and the ride has the vehicle's point instead.
 */
export function stopForDriver(
  city: City,
  vehicle: VehicleType,
  given: Stop,
  stopPoint: LatLng,
  at: number,
): Stop {
  const leadsThere =
    metresBetween(given, stopPoint) <= LONGEST_KEPT_WALK_M &&
    metresBetween(city.route(vehicle, given, stopPoint, { at, fromVehicle: true }).start, stopPoint) <
      SAME_STOP_M;
  return leadsThere ? given : { ...given, ...stopPoint };
}
