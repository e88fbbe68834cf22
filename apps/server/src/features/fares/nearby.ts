import {
  type LatLng,
  limits,
  metresBetween,
  type NearbyVehicle,
  type RideOption,
  vehicleTypes,
} from '@ride/contract';
import type { Handler } from '../../core/feature';
import { nearestByRoad, WIDEST_RADIUS_M } from '../../shared/routing';
import type { Marker } from '../tracking/markers';
import type { FaresDeps } from './deps';

const SHOWN_PER_TYPE = 4;
const HEADING_STEP = 45;
/** How many of the nearest drivers are routed for a pickup ETA. */
const ETA_DRIVERS = 10;

function toVehicle({ lat, lng, driver: { vehicleType, heading } }: Marker): NearbyVehicle {
  return { vehicleType, lat, lng, heading: (Math.round(heading / HEADING_STEP) * HEADING_STEP) % 360 };
}

/** The idle drivers but the asker who take any of these options, nearest first. */
export function markersNear(ctx: FaresDeps, askerId: string, point: LatLng, options: RideOption[]): Marker[] {
  const isOther = ({ driver }: Marker): boolean => driver.id !== askerId;
  const near = options.flatMap(({ optionId }) =>
    ctx.fleet.markers.grids.of(optionId).nearest(point, ETA_DRIVERS, WIDEST_RADIUS_M, isOther),
  );
  return [...new Set(near)]
    .sort((a, b) => metresBetween(a, point) - metresBetween(b, point))
    .slice(0, ETA_DRIVERS);
}

export const listNearby: Handler<'listNearby', FaresDeps> = (ctx, point, user) => {
  const { offered } = ctx.rideOptions;
  const byType = vehicleTypes.flatMap((vehicleType) => {
    const options = offered.filter((option) => option.vehicleType === vehicleType);
    return options.length > 0 ? { vehicleType, near: markersNear(ctx, user.id, point, options) } : [];
  });
  const isShown = (marker: Marker): boolean => metresBetween(marker, point) <= limits.matchRadiiM[0];
  return {
    vehicles: byType.flatMap(({ near }) => near.slice(0, SHOWN_PER_TYPE).filter(isShown).map(toVehicle)),
    pickupEtas: byType.map(({ vehicleType, near }) => ({
      vehicleType,
      etaS: ctx.city.contains(point)
        ? (nearestByRoad(ctx.city, vehicleType, near, point)?.durationS ?? null)
        : null,
    })),
  };
};
