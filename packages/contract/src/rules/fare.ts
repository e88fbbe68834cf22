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

/** Rates, and the step in minor units that their fares are rounded down to. */
export type Tariff = Rates & { currency?: string; fareStep?: number };

/** max(minimum, base + perKm × km + perMin × min) × surge, rounded once. */
function formulaFare(rates: Rates, trip: TripSize, surgeBp: number): number {
  const metered = BigInt(rates.base) * PARTS + distanceParts(rates, trip) + timeParts(rates, trip);
  const minimum = BigInt(rates.minimum) * PARTS;
  return roundHalfUp((metered > minimum ? metered : minimum) * BigInt(surgeBp), PARTS * BigInt(NO_SURGE_BP));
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
  const { base, minimum, currency = 'EUR', fareStep = 1 } = tariff;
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
export function fareCap(estimate: number, fareStep = 1): number {
  return roundDownTo(fareStep, Math.floor((estimate * 6) / 5));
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
