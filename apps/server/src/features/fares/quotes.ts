import {
  type DrawnTrip,
  fareCap,
  fareStepOf,
  findOption,
  type LatLng,
  limits,
  metresBetween,
  type OptionLabel,
  priceTrip,
  type QuotedOption,
  type Rates,
  Refusal,
  type RideOptionRecord,
  type Stop,
  surgeBpFor,
  tariffOf,
  timing,
  type TripSize,
  type VehicleType,
  vehicleTypes,
} from '@ride/contract';
import type { Core } from '../../core/core';
import type { Handler } from '../../core/feature';
import { ratesOf } from '../../shared/rates';
import { findRoute, nearestByRoad } from '../../shared/routing';
import { toRideOption } from '../ride-options/ride-options';
import type { LiveRide } from '../tracking/live-rides';
import type { FaresDeps } from './deps';
import { markersNear } from './nearby';
import { openToken, signToken, verifyToken } from './signed-token';

const SHORTEST_TRIP_M = 25;

interface LockedPrice extends TripSize {
  optionId: string;
  vehicleType: VehicleType;
  rates: Rates;
  fareStep: number;
  surgeBp: number;
  commissionBp: number;
}

export interface QuoteTerms {
  expiresAt: number;
  pickup: Stop;
  dropoff: Stop;
  balanceDue: number;
  prices: LockedPrice[];
}

// Not `quote:`, whose terms had another shape: such a token counts as expired.
const purposeFor = (riderId: string): string => `options-quote:${riderId}`;

export function readQuote(ctx: Pick<Core, 'clock' | 'secret'>, quoteId: string, riderId: string): QuoteTerms {
  return verifyToken(ctx, purposeFor(riderId), quoteId);
}

/** The trip that a quote is for, even once it has expired. */
export function quotedTrip(ctx: Pick<Core, 'clock' | 'secret'>, quoteId: string, riderId: string): LatLng[] {
  const { pickup, dropoff } = openToken<QuoteTerms>(ctx, purposeFor(riderId), quoteId);
  return [pickup, dropoff].map(({ lat, lng }) => ({ lat, lng }));
}

/** The option that a booking names, at its quoted price. */
export function chosenOption(
  ctx: Pick<FaresDeps, 'rideOptions'>,
  { prices }: QuoteTerms,
  choice: { optionId?: string; vehicleType?: VehicleType },
): { price: LockedPrice; label: OptionLabel } {
  if (!choice.optionId && !choice.vehicleType) throw Refusal.ofField('optionId', 'required');
  const price = findOption(prices, choice);
  if (!price) throw choice.optionId ? Refusal.ofField('optionId', 'invalid') : new Refusal('no_route');
  const option = ctx.rideOptions.find(price.optionId);
  // Switched off since the quote. A new one shows what is left.
  if (!option?.enabled) throw new Refusal('quote_expired');
  return { price, label: { names: option.names, drawing: option.drawing } };
}

export function assertLongEnough(pickup: LatLng, dropoff: LatLng): void {
  if (metresBetween(pickup, dropoff) < SHORTEST_TRIP_M) throw new Refusal('trip_too_short');
}

function quoteOption(
  ctx: FaresDeps,
  askerId: string,
  option: RideOptionRecord,
  pickup: Stop,
  trip: DrawnTrip & { busyHour: boolean },
): QuotedOption {
  const { optionId, vehicleType, fares } = option;
  const { markers } = ctx.fleet;
  const openRequests = ctx.liveRides.requests.count(
    optionId,
    pickup,
    limits.surgeRadiusM,
    ownRequest(ctx, askerId),
  );
  const idleDrivers = markers.grids.of(optionId).count(pickup, limits.surgeRadiusM, markers.of(askerId));
  const surgeBp = surgeBpFor(openRequests, idleDrivers, fares.surgeCap);
  const tariff = tariffOf(fares, fares.currency, fareStepOf(ctx.city.info));
  const fare = priceTrip(tariff, trip, surgeBp);
  const nearest = nearestByRoad(ctx.city, vehicleType, markersNear(ctx, askerId, pickup, [option]), pickup);
  return {
    distanceM: trip.distanceM,
    durationS: trip.durationS,
    polyline: trip.polyline,
    busyHour: trip.busyHour,
    pickupEtaS: nearest?.durationS ?? null,
    fare,
    maxFare: fareCap(fare.total, tariff.fareStep),
    rates: ratesOf(tariff),
    surgeBp,
    openRequests,
    idleDrivers,
    ...toRideOption(option),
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
  const priced = ctx.rideOptions.offered.filter(
    ({ fares }) => fares.confirmed || ctx.service.startingFaresApply(fares.currency),
  );
  if (priced.length === 0) throw new Refusal('fares_unconfirmed');
  const balanceDue = await ctx.payments.balanceDue(user.id);
  const options: QuotedOption[] = [];
  const prices: LockedPrice[] = [];
  const unroutable: VehicleType[] = [];
  for (const vehicleType of vehicleTypes) {
    const offered = priced.filter((option) => option.vehicleType === vehicleType);
    if (offered.length === 0) continue;
    const route = findRoute(ctx.city, vehicleType, pickup, dropoff, { fromVehicle: false });
    if (!route) {
      unroutable.push(vehicleType);
      continue;
    }
    const { distanceM, durationS, busyHour } = route;
    const trip = { distanceM, durationS, busyHour, polyline: route.polyline() };
    for (const option of offered) {
      const quoted = quoteOption(ctx, user.id, option, pickup, trip);
      const { optionId, rates, surgeBp } = quoted;
      options.push(quoted);
      prices.push({
        optionId,
        vehicleType,
        distanceM,
        durationS,
        rates,
        fareStep: fareStepOf(ctx.city.info),
        surgeBp,
        commissionBp: option.fares.commissionBp,
      });
    }
  }
  if (options.length === 0) {
    const isServed = (stop: Stop): boolean => ctx.city.nearestStop(stop, { at: ctx.clock.now() }) !== null;
    throw new Refusal(isServed(pickup) && isServed(dropoff) ? 'no_route' : 'far_from_road');
  }

  const serverTime = ctx.clock.now();
  const expiresAt = serverTime + timing.quoteMs;
  const terms: QuoteTerms = { expiresAt, pickup, dropoff, balanceDue, prices };
  const id = signToken(ctx, purposeFor(user.id), terms);
  return {
    id,
    serverTime,
    expiresAt,
    pickup,
    dropoff,
    currency: ctx.city.info.currency,
    balanceDue,
    options,
    unroutable,
  };
};
