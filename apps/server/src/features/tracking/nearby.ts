import { limits, type NearbyVehicle, vehicleTypes } from '@ride/contract';
import type { Handler } from '../feature';
import type { FleetDriver } from './fleet';

const SHOWN_PER_TYPE = 4;
const STEPS_PER_DEGREE = 1000;
const HEADING_STEP = 45;

/** To about a hundred metres, so that nobody can follow one driver. */
function toCoarse({ vehicleType, lat, lng, heading }: FleetDriver): NearbyVehicle {
  return {
    vehicleType,
    lat: Math.round(lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    lng: Math.round(lng * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    heading: (Math.round(heading / HEADING_STEP) * HEADING_STEP) % 360,
  };
}

export const listNearby: Handler<'listNearby'> = (ctx, point, user) => {
  const isOther = (driver: FleetDriver): boolean => driver.id !== user.id;
  const drivers = vehicleTypes.flatMap((type) =>
    ctx.fleet.idle[type].nearest(point, SHOWN_PER_TYPE, limits.matchRadiiM[0], isOther),
  );
  return { vehicles: drivers.map(toCoarse) };
};
