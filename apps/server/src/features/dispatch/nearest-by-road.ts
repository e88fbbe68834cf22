import { type LatLng, limits, metresBetween, type VehicleType } from '@ride/contract';
import type { Context } from '../../context';
import type { FleetDriver } from '../tracking/fleet';

export const WIDEST_RADIUS_M = Math.max(...limits.matchRadiiM);

/**
 * The idle driver with the shortest drive to a pickup, from the tightest radius that holds one.
 * Only the `shortlist` nearest in a straight line are routed.
 */
export function nearestByRoad(
  ctx: Context,
  vehicleType: VehicleType,
  pickup: LatLng,
  shortlist: number,
  isEligible: (driver: FleetDriver) => boolean,
): { driver: FleetDriver; durationS: number } | undefined {
  const drivers = ctx.fleet.idle[vehicleType].nearest(pickup, shortlist, WIDEST_RADIUS_M, isEligible);
  if (drivers.length === 0) return undefined;
  const drives = ctx.city.table(vehicleType, drivers, pickup);
  for (const radiusM of limits.matchRadiiM) {
    let best: { driver: FleetDriver; durationS: number } | undefined;
    for (const [i, driver] of drivers.entries()) {
      const durationS = drives[i]?.durationS ?? Infinity;
      const isBetter = durationS < (best?.durationS ?? Infinity);
      if (isBetter && metresBetween(driver, pickup) <= radiusM) best = { driver, durationS };
    }
    if (best) return best;
  }
  return undefined;
}
