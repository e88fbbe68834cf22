import type { Route } from '@ride/city';
import {
  afterDriverLeaves,
  type CancelReason,
  estimateForRest,
  type LatLng,
  meteredFare,
  stopAt,
} from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';
import { findRoute, stopForDriver, toDrawnTrip } from '../../shared/routing';
import { searchColumns } from './book-ride';
import { changeRide, type RideEvent, type RidePatch } from './change-ride';
import type { RidesDeps } from './deps';
import type { DrivenTrip } from './measure-trip';
import { plannedColumns } from './planned-trip';
import { dropoffOf, pickupColumns } from './ride-rows';

const noDriver = {
  driverId: null,
  driverMake: null,
  driverPlate: null,
  driverColour: null,
  driverTrips: null,
  driverPhotoId: null,
  driverShareToken: null,
  startLat: null,
  startLng: null,
} as const;

/** The rest of the trip from the nearest kerb, at an estimate that is never higher. */
function restOfTrip({ city, clock }: RidesDeps, ride: RideRow, { lat, lng }: LatLng): RidePatch {
  const { vehicleType } = ride;
  const at = clock.now();
  const here = stopAt(city.reverse({ lat, lng }));
  const routeOn = (fromVehicle: boolean): Route | null =>
    findRoute(city, vehicleType, here, dropoffOf(ride), { at, fromVehicle });
  // With no kerb within a walk, the rider is left where the vehicle is.
  const found = routeOn(false) ?? routeOn(true);
  if (!found) return {};
  const route = toDrawnTrip(found);
  const pickup = stopForDriver(city, vehicleType, here, found.start, at);
  return {
    firstPickupAddress: ride.pickupAddress,
    firstPickupLat: ride.pickupLat,
    firstPickupLng: ride.pickupLng,
    ...pickupColumns(pickup === here ? here : stopAt(city.reverse(pickup))),
    ...plannedColumns(route),
    ...estimateForRest(ride, route),
  };
}

/** Takes the driver off a ride and starts its search afresh. `driven` is null before Start. */
export function searchAgain(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  { reason, source }: { reason: CancelReason | null; source: Pick<RideEvent, 'actorId' | 'tapKey'> },
  driven: DrivenTrip | null,
): Promise<RideRow> {
  const now = ctx.clock.now();
  const change = afterDriverLeaves(ride, now, () => ctx.random.pin());
  const patch: RidePatch = {
    ...noDriver,
    ...change,
    ...searchColumns(change),
    ...(driven && restOfTrip(ctx, ride, driven.end)),
    formerDriverId: ride.driverId,
    formerCancelledAt: now,
    formerCancelReason: reason,
    journeyCap: driven && ride.maxFare,
    formerUnbilledFare: driven && meteredFare(ride, driven),
  };
  const detail = [reason, driven && `after ${driven.distanceM} m`].filter(Boolean).join(', ') || undefined;
  return changeRide(ctx, tx, ride, patch, { event: 'driver_cancelled', detail, ...source });
}
