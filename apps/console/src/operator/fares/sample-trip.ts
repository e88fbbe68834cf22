import {
  NO_SURGE_BP,
  priceTrip,
  startingFareTable,
  tariffOf,
  type FareTableRecord,
  type Rates,
} from '@ride/contract';

export const SAMPLE_TRIP = { distanceM: 5000, durationS: 900 };

/** Why typed rates are more likely a slip than a decision, or null. */
export function questionAbout(typed: Rates, saved: FareTableRecord, fareStep: number): string | null {
  const { currency, vehicleType, confirmed } = saved;
  const sampleFare = (rates: Rates): number =>
    priceTrip(tariffOf(rates, currency, fareStep), SAMPLE_TRIP, NO_SURGE_BP).total;
  if (sampleFare(typed) === 0)
    return 'The sample trip would cost nothing, and its driver would earn nothing.';
  const starting = startingFareTable(vehicleType, currency);
  const isUntouched = (['base', 'perKm', 'perMin', 'minimum'] as const).every(
    (rate) => typed[rate] === starting[rate],
  );
  return !confirmed && currency !== 'EUR' && isUntouched
    ? `These are the starting figures, which suit euros. Riders would pay them in ${currency}.`
    : null;
}
