import {
  fareCap,
  type LatLng,
  limits,
  metresBetween,
  priceTrip,
  type Rates,
  Refusal,
  seatsOf,
  type Stop,
  surgeBpFor,
  timing,
  type TripSize,
  type VehicleQuote,
  type VehicleType,
  vehicleTypes,
} from '@ride/contract';
import type { Core } from '../../core/core';
import type { Handler } from '../../core/feature';
import { ratesOf } from '../../shared/rates';
import { nearestByRoad, routeIfAny, WIDEST_RADIUS_M } from '../../shared/routing';
import type { LiveRide } from '../tracking/live-rides';
import type { FaresDeps } from './deps';
import { signToken, verifyToken } from './signed-token';

const SHORTEST_TRIP_M = 25;
/** How many of the nearest drivers are routed for a pickup ETA. */
const ETA_DRIVERS = 10;

interface LockedPrice extends TripSize {
  rates: Rates;
  surgeBp: number;
  commissionBp: number;
}

export interface QuoteTerms {
  expiresAt: number;
  pickup: Stop;
  dropoff: Stop;
  balanceDue: number;
  prices: Partial<Record<VehicleType, LockedPrice>>;
}

export function readQuote(ctx: Pick<Core, 'clock' | 'secret'>, quoteId: string, riderId: string): QuoteTerms {
  return verifyToken(ctx, `quote:${riderId}`, quoteId);
}

export function assertLongEnough(pickup: LatLng, dropoff: LatLng): void {
  if (metresBetween(pickup, dropoff) < SHORTEST_TRIP_M) throw new Refusal('trip_too_short');
}

function quoteVehicle(
  ctx: FaresDeps,
  askerId: string,
  vehicleType: VehicleType,
  { pickup, dropoff }: { pickup: Stop; dropoff: Stop },
): VehicleQuote | null {
  const trip = routeIfAny(ctx.city, vehicleType, pickup, dropoff);
  if (!trip) return null;
  const table = ctx.fareBook.tableFor(vehicleType);
  const { liveRides, fleet } = ctx;
  const openRequests = liveRides.requests[vehicleType].count(
    pickup,
    limits.surgeRadiusM,
    ownRequest(ctx, askerId),
  );
  const [markers, ownMarker] = [fleet.markers.grids[vehicleType], fleet.markers.of(askerId)];
  const idleDrivers = markers.count(pickup, limits.surgeRadiusM, ownMarker);
  const surgeBp = surgeBpFor(openRequests, idleDrivers, table.surgeCap);
  const fare = priceTrip(table, trip, surgeBp);
  const near = markers.nearest(pickup, ETA_DRIVERS, WIDEST_RADIUS_M, (marker) => marker !== ownMarker);
  const nearest = nearestByRoad(ctx.city, vehicleType, near, pickup);
  return {
    distanceM: trip.distanceM,
    durationS: trip.durationS,
    polyline: trip.polyline,
    vehicleType,
    seats: seatsOf[vehicleType],
    pickupEtaS: nearest?.durationS ?? null,
    fare,
    maxFare: fareCap(fare.total),
    rates: ratesOf(table),
    surgeBp,
    openRequests,
    idleDrivers,
  };
}

function ownRequest(ctx: FaresDeps, askerId: string): LiveRide | undefined {
  const ride = ctx.liveRides.of(askerId);
  return ride?.riderId === askerId ? ride : undefined;
}

export const createQuote: Handler<'createQuote', FaresDeps> = async (ctx, stops, user) => {
  const { pickup, dropoff } = stops;
  if (!ctx.city.contains(pickup) || !ctx.city.contains(dropoff)) throw new Refusal('outside_city');
  assertLongEnough(pickup, dropoff);
  const balanceDue = await ctx.payments.balanceDue(user.id);
  const options = vehicleTypes.flatMap((vehicleType) => quoteVehicle(ctx, user.id, vehicleType, stops) ?? []);
  if (options.length === 0) throw new Refusal('no_route');

  const prices: QuoteTerms['prices'] = {};
  for (const { vehicleType, distanceM, durationS, rates, surgeBp } of options) {
    const { commissionBp } = ctx.fareBook.tableFor(vehicleType);
    prices[vehicleType] = { distanceM, durationS, rates, surgeBp, commissionBp };
  }
  const serverTime = ctx.clock.now();
  const expiresAt = serverTime + timing.quoteMs;
  const terms: QuoteTerms = { expiresAt, pickup, dropoff, balanceDue, prices };
  const id = signToken(ctx, `quote:${user.id}`, terms);
  return {
    id,
    serverTime,
    expiresAt,
    pickup,
    dropoff,
    currency: ctx.city.info.currency,
    balanceDue,
    options,
  };
};
