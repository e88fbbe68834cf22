import { type LatLng, limits, metresBetween, type VehicleType } from '@ride/contract';
import type { Context } from '../../context';

export const WIDEST_RADIUS_M = Math.max(...limits.matchRadiiM);

/** Of these drivers, the one with the shortest drive to a pickup, from the tightest radius that holds one. */
export function nearestByRoad<Driver extends LatLng>(
  ctx: Context,
  vehicleType: VehicleType,
  drivers: Driver[],
  pickup: LatLng,
): { driver: Driver; durationS: number } | undefined {
  if (drivers.length === 0) return undefined;
  const drives = ctx.city.table(vehicleType, drivers, pickup);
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
