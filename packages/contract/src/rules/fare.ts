import type { VehicleType } from '../models/basics';
import type { FareBreakdown, FareTable, Rates, TripSize } from '../models/fare';
import { roundDownTo } from './coins';
import { shownUnit } from './money';

export const NO_SURGE_BP = 10_000;

// Metres at a rate per km and seconds at a rate per minute are both whole in 3000ths of a minor unit.
const PARTS = 3000n;

function distanceParts(rates: Rates, trip: TripSize): bigint {
  return BigInt(rates.perKm) * BigInt(trip.distanceM) * 3n;
}

function timeParts(rates: Rates, trip: TripSize): bigint {
  return BigInt(rates.perMin) * BigInt(trip.durationS) * 50n;
}

function roundHalfUp(numerator: bigint, denominator: bigint): number {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

export interface Tariff extends Rates {
  currency: string;
  /** Fares are rounded down to this many minor units. Null on a ride booked before release 0.3.0. */
  fareStep: number | null;
}

/** A table in a city's money. The cancel fee is rounded here, so that it is shown as it is charged. */
export function tariffOf(rates: Rates, currency: string, fareStep: number): Tariff {
  return { ...rates, currency, fareStep, cancelFee: roundDownTo(fareStep, rates.cancelFee) };
}

/** max(minimum, base + perKm × km + perMin × min) × surge, rounded once. */
function formulaFare(rates: Rates, trip: TripSize, surgeBp: number): number {
  const metered = BigInt(rates.base) * PARTS + distanceParts(rates, trip) + timeParts(rates, trip);
  const minimum = BigInt(rates.minimum) * PARTS;
  return roundHalfUp((metered > minimum ? metered : minimum) * BigInt(surgeBp), PARTS * BigInt(NO_SURGE_BP));
}

/** As release 0.2.0 drew a receipt, which must not change: each line is a step between rounded running totals. */
function earlierBreakdown(rates: Rates, trip: TripSize, surgeBp: number, cap: number | null): FareBreakdown {
  const unfloored = { ...rates, minimum: 0 };
  const withDistance = formulaFare(unfloored, { ...trip, durationS: 0 }, NO_SURGE_BP);
  const withTime = formulaFare(unfloored, trip, NO_SURGE_BP);
  const withMinimum = formulaFare(rates, trip, NO_SURGE_BP);
  const withSurge = formulaFare(rates, trip, surgeBp);
  const total = Math.min(withSurge, cap ?? withSurge);
  return {
    base: rates.base,
    distance: withDistance - rates.base,
    time: withTime - withDistance,
    minimumTopUp: withMinimum - withTime,
    surge: withSurge - withMinimum,
    capReduction: total - withSurge,
    rounding: 0,
    total,
  };
}

/**
 * The formula's fare, held to `cap` if there is one, and rounded down to the step.
 * Each line is rounded by itself, as a rider with a calculator would, and `rounding` is what is left over.
 */
export function priceTrip(
  tariff: Tariff,
  trip: TripSize,
  surgeBp: number,
  cap: number | null = null,
): FareBreakdown {
  const { base, minimum, currency, fareStep } = tariff;
  if (fareStep === null) return earlierBreakdown(tariff, trip, surgeBp, cap);
  const uncapped = roundDownTo(fareStep, formulaFare(tariff, trip, surgeBp));
  const total = Math.min(uncapped, roundDownTo(fareStep, cap ?? uncapped));

  const unit = shownUnit(currency, fareStep);
  const line = (numerator: bigint, denominator: bigint): number =>
    roundHalfUp(numerator, denominator * BigInt(unit)) * unit;
  const distance = line(distanceParts(tariff, trip), PARTS);
  const time = line(timeParts(tariff, trip), PARTS);
  const minimumTopUp = Math.max(0, minimum - base - distance - time);
  const beforeSurge = base + distance + time + minimumTopUp;
  const surge = line(BigInt(beforeSurge) * BigInt(surgeBp - NO_SURGE_BP), BigInt(NO_SURGE_BP));
  const leftOver = total - beforeSurge - surge;
  const capReduction = total < uncapped ? Math.min(0, leftOver) : 0;
  return {
    base,
    distance,
    time,
    minimumTopUp,
    surge,
    capReduction,
    rounding: leftOver - capReduction,
    total,
  };
}

/** The most that a ride can cost: 1.2 times its estimate, rounded down to the step. */
export function fareCap(estimate: number, fareStep: number | null): number {
  return roundDownTo(fareStep ?? 1, Math.floor((estimate * 6) / 5));
}

/** The 4 on each side keeps one request in a quiet hour from doubling the price. */
export function surgeBpFor(openRequests: number, idleDrivers: number, surgeCap: number): number {
  if (idleDrivers >= openRequests) return NO_SURGE_BP;
  const tenths = Math.ceil(((openRequests + 4) * 10) / (idleDrivers + 4));
  return Math.min(tenths * 1000, Math.round(surgeCap * NO_SURGE_BP));
}

export function splitFare(fare: number, commissionBp: number): { commission: number; payout: number } {
  const commission = Number((BigInt(fare) * BigInt(commissionBp)) / 10_000n);
  return { commission, payout: fare - commission };
}

const startingRates: Record<VehicleType, Rates> = {
  bike: { base: 100, perKm: 55, perMin: 10, minimum: 250, cancelFee: 150 },
  car: { base: 200, perKm: 95, perMin: 20, minimum: 450, cancelFee: 300 },
};

/** Affordable in euro cents. Other currencies get the same figures, for their operator to correct. */
export function startingFareTable(vehicleType: VehicleType, currency: string): FareTable {
  return { vehicleType, currency, ...startingRates[vehicleType], surgeCap: 2, commissionBp: 1500 };
}
