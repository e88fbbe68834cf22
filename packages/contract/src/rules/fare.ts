import type { VehicleType } from '../models/basics';
import type { FareBreakdown, FareTable, Rates, TripSize } from '../models/fare';

export const NO_SURGE_BP = 10_000;

// Metres at a rate per km and seconds at a rate per minute are both whole in 3000ths of a minor unit.
const PARTS = 3000n;

function roundHalfUp(numerator: bigint, denominator: bigint): number {
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/**
 * max(minimum, base + perKm × km + perMin × min) × surge, rounded once, and held to `cap` if there is one.
 * Each line is a step between rounded running totals, so the lines always add up.
 */
export function priceTrip(
  rates: Rates,
  trip: TripSize,
  surgeBp: number,
  cap: number | null = null,
): FareBreakdown {
  const exactWithDistance = BigInt(rates.base) * PARTS + BigInt(rates.perKm) * BigInt(trip.distanceM) * 3n;
  const exactWithTime = exactWithDistance + BigInt(rates.perMin) * BigInt(trip.durationS) * 50n;
  const exactMinimum = BigInt(rates.minimum) * PARTS;
  const exactFare = exactWithTime > exactMinimum ? exactWithTime : exactMinimum;

  const withDistance = roundHalfUp(exactWithDistance, PARTS);
  const withTime = roundHalfUp(exactWithTime, PARTS);
  const withMinimum = roundHalfUp(exactFare, PARTS);
  const withSurge = roundHalfUp(exactFare * BigInt(surgeBp), PARTS * BigInt(NO_SURGE_BP));
  const total = Math.min(withSurge, cap ?? withSurge);
  return {
    base: rates.base,
    distance: withDistance - rates.base,
    time: withTime - withDistance,
    minimumTopUp: withMinimum - withTime,
    surge: withSurge - withMinimum,
    capReduction: total - withSurge,
    total,
  };
}

/** The most that a ride can cost: 1.2 times its estimate, rounded down. */
export function fareCap(estimate: number): number {
  return Math.floor((estimate * 6) / 5);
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
