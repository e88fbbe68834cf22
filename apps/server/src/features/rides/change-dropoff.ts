import {
  type DrawnTrip,
  estimateForNewDropoff,
  isActive,
  joinTrips,
  type LatLng,
  priceTrip,
  Refusal,
  type Stop,
  timing,
  type TripSize,
} from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { Db } from '../../database/open-database';
import type { RideRow } from '../../database/tables/rides';
import { transact } from '../../database/transact';
import { stopForDriver, toDrawnTrip } from '../../shared/routing';
import { assertLongEnough } from '../fares/quotes';
import { signToken, verifyToken } from '../fares/signed-token';
import { changeRide } from './change-ride';
import type { RidesDeps } from './deps';
import { reviewBeforeNewDropoff } from './fare-review';
import { raiseFlag } from './flags';
import { drivenTrip, measureAhead, type MeasuredAhead } from './measure-ahead';
import { plannedColumns } from './planned-trip';
import { assertSide, dropoffColumns, findRide, lockRide, pickupOf, sideOf } from './ride-rows';
import { viewRide } from './ride-view';

interface DropoffTerms extends TripSize {
  expiresAt: number;
  dropoff: Stop;
}

/** Ties a quote to the ride and to its pickup, which moves when a driver cancels mid-trip. */
const purposeFor = (ride: RideRow): string => `dropoff:${ride.id}:${ride.pickupLat},${ride.pickupLng}`;

function assertMayChange(ride: RideRow, userId: string): void {
  assertSide(sideOf(ride, userId), 'rider');
  if (!isActive(ride.status)) throw new Refusal('ride_ended');
}

/** What has been driven so far, the route on from there, and where that stops. */
async function wholeTrip(
  ctx: RidesDeps,
  db: Db,
  ride: RideRow,
  dropoff: Stop,
  measured: MeasuredAhead,
): Promise<DrawnTrip & { end: LatLng }> {
  const at = ctx.clock.now();
  if (ride.status !== 'in_progress') {
    assertLongEnough(pickupOf(ride), dropoff);
    const route = ctx.city.route(ride.vehicleType, pickupOf(ride), dropoff, { at });
    return { ...toDrawnTrip(route), end: route.end };
  }
  const driven = await drivenTrip(ctx, db, ride, at, measured);
  const ahead = ctx.city.route(ride.vehicleType, driven.end, dropoff, { at, fromVehicle: true });
  // The vehicle is under way, so the time to set off is left out.
  return { ...joinTrips(driven, { ...toDrawnTrip(ahead), durationS: ahead.schedule()[0] }), end: ahead.end };
}

/** The ride keeps either the place or where a vehicle stops for it. */
function isDropoffOf(ride: RideRow, place: LatLng, stop: LatLng): boolean {
  return [place, stop].some(({ lat, lng }) => lat === ride.dropoffLat && lng === ride.dropoffLng);
}

export const quoteDropoff: Handler<'quoteDropoff', RidesDeps> = async (ctx, { rideId, dropoff }, user) => {
  const ride = await findRide(ctx.db, rideId);
  assertMayChange(ride, user.id);
  const measured = await measureAhead(ctx, rideId, ctx.clock.now(), user.id);
  const { polyline, distanceM, durationS, end } = await wholeTrip(ctx, ctx.db, ride, dropoff, measured);
  const size = { distanceM, durationS };
  const terms: DropoffTerms = { ...size, dropoff, expiresAt: ctx.clock.now() + timing.quoteMs };
  const id = signToken(ctx, purposeFor(ride), terms);
  const isCurrent = isDropoffOf(
    ride,
    dropoff,
    stopForDriver(ctx.city, ride.vehicleType, dropoff, end, ctx.clock.now()),
  );
  return { ...terms, id, polyline, isCurrent, fare: priceTrip(ride, size, ride.surgeBp) };
};

export const changeDropoff: Handler<'changeDropoff', RidesDeps> = async (ctx, { rideId, quoteId }, user) => {
  const measured = await measureAhead(ctx, rideId, ctx.clock.now(), user.id);
  const changed = await transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    assertMayChange(ride, user.id);
    const { dropoff, distanceM, durationS } = verifyToken<DropoffTerms>(ctx, purposeFor(ride), quoteId);
    const { polyline, end } = await wholeTrip(ctx, tx.db, ride, dropoff, measured);
    const stop = stopForDriver(ctx.city, ride.vehicleType, dropoff, end, ctx.clock.now());
    if (isDropoffOf(ride, dropoff, stop)) return ride;
    if (ride.status === 'in_progress') {
      const driven = await drivenTrip(ctx, tx.db, ride, ctx.clock.now(), measured);
      for (const flag of reviewBeforeNewDropoff(ctx, ride, driven)) await raiseFlag(ctx, tx, rideId, flag);
    }
    const patch = {
      ...dropoffColumns(stop),
      ...plannedColumns({ distanceM, durationS, polyline }),
      ...estimateForNewDropoff(ride, { distanceM, durationS }),
      dropoffChanged: true,
    };
    return changeRide(ctx, tx, ride, patch, { event: 'dropoff_changed', actorId: user.id });
  });
  return viewRide(ctx, changed, 'rider');
};
