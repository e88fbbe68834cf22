import { limits, type NearbyVehicle, vehicleTypes } from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { TrackingDeps } from './deps';
import type { Marker } from './markers';

const SHOWN_PER_TYPE = 4;
const HEADING_STEP = 45;

function toVehicle({ lat, lng, driver: { vehicleType, heading } }: Marker): NearbyVehicle {
  return { vehicleType, lat, lng, heading: (Math.round(heading / HEADING_STEP) * HEADING_STEP) % 360 };
}

export const listNearby: Handler<'listNearby', TrackingDeps> = (ctx, point, user) => {
  const isOther = ({ driver }: Marker): boolean => driver.id !== user.id;
  const markers = vehicleTypes.flatMap((type) =>
    ctx.fleet.markers.grids[type].nearest(point, SHOWN_PER_TYPE, limits.matchRadiiM[0], isOther),
  );
  return { vehicles: markers.map(toVehicle) };
};
