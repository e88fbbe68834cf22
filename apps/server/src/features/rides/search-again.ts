import { type CancelReason, fareCap, type LatLng, priceTrip, stopAt } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';
import { routeIfAny } from '../../shared/routing';
import { freshSearch } from './book-ride';
import { changeRide, type RideEvent, type RidePatch } from './change-ride';
import type { RidesDeps } from './deps';
import type { DrivenTrip } from './measure-trip';
import { plannedColumns } from './planned-trip';
import { dropoffOf, pickupColumns } from './ride-rows';

const noDriver = {
  driverId: null,
  driverMake: null,
  driverPlate: null,
  driverPhotoId: null,
  driverShareToken: null,
  acceptedAt: null,
  promisedPickupAt: null,
  arrivedAt: null,
  startedAt: null,
  startLat: null,
  startLng: null,
} as const;

/** The rest of the trip from where it stopped, at an estimate that is never higher. */
function restOfTrip(ctx: RidesDeps, ride: RideRow, { lat, lng }: LatLng): RidePatch {
  const route = routeIfAny(ctx.city, ride.vehicleType, { lat, lng }, dropoffOf(ride));
  if (!route) return {};
  const estFare = priceTrip(ride, route, ride.surgeBp, ride.estFare).total;
  return {
    ...pickupColumns(stopAt(ctx.city.reverse({ lat, lng }))),
    ...plannedColumns(route),
    estFare,
    maxFare: ride.maxFare === null ? null : fareCap(estFare),
  };
}

/** The driver who left may know the old PIN. */
function anotherPin(ctx: RidesDeps, oldPin: string): string {
  const pin = ctx.random.pin();
  return pin === oldPin ? anotherPin(ctx, oldPin) : pin;
}

/** Takes the driver off a ride and starts its search afresh. `driven` is null before Start. */
export function searchAgain(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  { reason, source }: { reason: CancelReason | null; source: Pick<RideEvent, 'actorId' | 'tapKey'> },
  driven: (DrivenTrip & { fare: number }) | null,
): Promise<RideRow> {
  const now = ctx.clock.now();
  const patch: RidePatch = {
    status: 'requested',
    ...noDriver,
    ...freshSearch(now, anotherPin(ctx, ride.pin)),
    ...(driven && restOfTrip(ctx, ride, driven.end)),
    formerDriverId: ride.driverId,
    formerCancelledAt: now,
    formerCancelReason: reason,
    formerUnbilledFare: driven?.fare ?? null,
  };
  const detail = [reason, driven && `after ${driven.distanceM} m`].filter(Boolean).join(', ') || undefined;
  return changeRide(ctx, tx, ride, patch, { event: 'driver_cancelled', detail, ...source });
}
