import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fareCap, limits, NO_SURGE_BP, priceTrip, shownUnit, splitFare, surgeBpFor, tariffOf } from '../src';

const seeded = { seed: 20, numRuns: 500 };
const rate = fc.oneof(fc.nat(500), fc.nat(limits.amount / 10));
const inCents = (table) => tariffOf(table, 'EUR', 1);
const rates = fc
  .record({ base: rate, perKm: rate, perMin: rate, minimum: rate, cancelFee: rate })
  .map(inCents);
const trip = fc.record({ distanceM: fc.nat(300_000), durationS: fc.nat(36_000) });
const surge = fc.integer({ min: NO_SURGE_BP, max: 5 * NO_SURGE_BP });

describe('worked examples', () => {
  const table = inCents({ base: 50, perKm: 20, perMin: 5, minimum: 100, cancelFee: 0 });
  const size = (km: number, minutes: number) => ({ distanceM: km * 1000, durationS: minutes * 60 });

  test('1 km and 2 min is topped up to 100', () => {
    expect(priceTrip(table, size(1, 2), NO_SURGE_BP)).toMatchObject({ minimumTopUp: 20, total: 100 });
  });

  test('5 km and 12 min is 210, or 315 at surge 1.5', () => {
    expect(priceTrip(table, size(5, 12), NO_SURGE_BP).total).toBe(210);
    expect(priceTrip(table, size(5, 12), 15_000)).toMatchObject({ surge: 105, total: 315 });
  });

  test('when that trip takes 9 km and 30 min, 570 is capped to 378', () => {
    expect(priceTrip(table, size(9, 30), 15_000).total).toBe(570);
    expect(priceTrip(table, size(9, 30), 15_000, fareCap(315))).toMatchObject({
      capReduction: -192,
      total: 378,
    });
  });

  test('rounding happens once, half up', () => {
    const pennies = { ...table, base: 0, perKm: 1, perMin: 1, minimum: 0 };
    expect(priceTrip(pennies, size(0.5, 0), NO_SURGE_BP).total).toBe(1);
    expect(priceTrip(pennies, size(0.5, 0.5), NO_SURGE_BP).total).toBe(1);
    expect(priceTrip(pennies, size(0.4, 0), 15_000).total).toBe(1);
  });

  test('4.89 km at 0.95 shows as 4.65, and a rounding line keeps the total', () => {
    const car = inCents({ base: 200, perKm: 95, perMin: 20, minimum: 450, cancelFee: 300 });
    expect(priceTrip(car, { distanceM: 4890, durationS: 602 }, NO_SURGE_BP)).toMatchObject({
      distance: 465,
      time: 201,
      rounding: -1,
      total: 865,
    });
    const stored = priceTrip({ ...car, fareStep: null }, { distanceM: 4890, durationS: 602 }, NO_SURGE_BP);
    expect(stored).toMatchObject({ distance: 465, time: 200, rounding: 0, total: 865 });
  });

  test('COP 4,249.60 becomes 4,200, in lines of whole pesos', () => {
    const rates = { base: 200_000, perKm: 95_000, perMin: 0, minimum: 0, cancelFee: 0 };
    const pesos = { ...rates, currency: 'COP', fareStep: 5000 };
    expect(priceTrip(pesos, { distanceM: 2368, durationS: 0 }, NO_SURGE_BP)).toMatchObject({
      distance: 225_000,
      rounding: -5000,
      total: 420_000,
    });
    expect(fareCap(420_000, 5000)).toBe(500_000);
  });

  test('999 at 20% is 199 and 800', () => {
    expect(splitFare(999, 2000)).toEqual({ commission: 199, payout: 800 });
  });

  test.each([
    [0, 0, 10_000],
    [3, 3, 10_000],
    [1, 0, 13_000],
    [2, 1, 12_000],
    [40, 0, 20_000],
  ])('%i requests and %i drivers surge to %i', (requests, drivers, surgeBp) => {
    expect(surgeBpFor(requests, drivers, 2)).toBe(surgeBp);
  });
});

describe('for any table and trip', () => {
  test('the lines are whole, add up, and only the cap and rounding take away', () => {
    const check = fc.property(rates, trip, surge, fc.option(fc.nat(5000)), (table, size, surgeBp, cap) => {
      const { total, capReduction, rounding, ...lines } = priceTrip(table, size, surgeBp, cap);
      expect(Object.values(lines).every((line) => Number.isSafeInteger(line) && line >= 0)).toBe(true);
      expect(capReduction).toBeLessThanOrEqual(0);
      expect(Object.values(lines).reduce((sum, line) => sum + line, capReduction + rounding)).toBe(total);
    });
    fc.assert(check, seeded);
  });

  test('the total is the formula, to half a unit', () => {
    const check = fc.property(rates, trip, surge, (table, size, surgeBp) => {
      const metered =
        table.base + (table.perKm * size.distanceM) / 1000 + (table.perMin * size.durationS) / 60;
      const exact = (Math.max(table.minimum, metered) * surgeBp) / NO_SURGE_BP;
      expect(Math.abs(priceTrip(table, size, surgeBp).total - exact)).toBeLessThan(0.501);
    });
    fc.assert(check, seeded);
  });

  test('the final fare never passes 1.2 times the estimate, and is cut only to that', () => {
    const check = fc.property(rates, trip, trip, surge, (table, planned, driven, surgeBp) => {
      const estimate = priceTrip(table, planned, surgeBp).total;
      const { total, capReduction } = priceTrip(table, driven, surgeBp, fareCap(estimate));
      expect(total * 5).toBeLessThanOrEqual(estimate * 6);
      expect(capReduction === 0 || (total + 1) * 5 > estimate * 6).toBe(true);
    });
    fc.assert(check, seeded);
  });

  test('a longer trip never costs less', () => {
    const check = fc.property(rates, trip, trip, surge, (table, size, more, surgeBp) => {
      const longer = {
        distanceM: size.distanceM + more.distanceM,
        durationS: size.durationS + more.durationS,
      };
      expect(priceTrip(table, longer, surgeBp).total).toBeGreaterThanOrEqual(
        priceTrip(table, size, surgeBp).total,
      );
    });
    fc.assert(check, seeded);
  });

  test('commission and payout make up the fare, and rounding favours the driver', () => {
    const check = fc.property(fc.nat(limits.amount), fc.nat(10_000), (fare, commissionBp) => {
      const { commission, payout } = splitFare(fare, commissionBp);
      expect(commission + payout).toBe(fare);
      expect(commission).toBe(Math.floor((fare * commissionBp) / 10_000));
    });
    fc.assert(check, seeded);
  });

  test('surge stays between 1 and its cap, and applies only with fewer drivers than requests', () => {
    const caps = fc.integer({ min: 101, max: 500 });
    const check = fc.property(fc.nat(60), fc.nat(60), caps, (requests, drivers, capPercent) => {
      const surgeBp = surgeBpFor(requests, drivers, capPercent / 100);
      expect(surgeBp).toBeGreaterThanOrEqual(NO_SURGE_BP);
      expect(surgeBp).toBeLessThanOrEqual(capPercent * 100);
      expect(surgeBp > NO_SURGE_BP).toBe(drivers < requests);
    });
    fc.assert(check, seeded);
  });
});

describe('for steps from 1 to 100,000, and currencies with 0, 2 and 3 decimals', () => {
  const fareStep = fc.oneof(fc.integer({ min: 1, max: 100_000 }), fc.constantFrom(1, 5, 100, 5000, 100_000));
  const tariffs = fc
    .tuple(rates, fareStep, fc.constantFrom('VND', 'COP', 'KWD'))
    .map(([table, fareStep, currency]) => ({ ...table, fareStep, currency }));

  test('the total can be paid, is under a step below the formula, and is the sum of its lines', () => {
    const check = fc.property(tariffs, trip, surge, (tariff, size, surgeBp) => {
      const { total, ...lines } = priceTrip(tariff, size, surgeBp);
      const unrounded = priceTrip({ ...tariff, fareStep: 1 }, size, surgeBp).total;
      expect(total).toBe(Math.floor(unrounded / tariff.fareStep) * tariff.fareStep);
      expect(Object.values(lines).reduce((sum, line) => sum + line)).toBe(total);
      expect(lines.capReduction).toBe(0);
    });
    fc.assert(check, seeded);
  });

  test('each line is what a calculator gives for its figures', () => {
    const check = fc.property(tariffs, trip, surge, (tariff, size, surgeBp) => {
      const fare = priceTrip(tariff, size, surgeBp);
      const half = shownUnit(tariff.currency, tariff.fareStep) * 0.501;
      const metered = fare.base + fare.distance + fare.time;
      const extra = (metered + fare.minimumTopUp) * (surgeBp / NO_SURGE_BP - 1);
      expect(Math.abs(fare.distance - (tariff.perKm * size.distanceM) / 1000)).toBeLessThan(half);
      expect(Math.abs(fare.time - (tariff.perMin * size.durationS) / 60)).toBeLessThan(half);
      expect(metered + fare.minimumTopUp).toBe(Math.max(metered, tariff.minimum));
      expect(Math.abs(fare.surge - extra)).toBeLessThan(half);
    });
    fc.assert(check, seeded);
  });

  test('the cap can be paid and holds, and a capped fare still adds up', () => {
    const check = fc.property(tariffs, trip, trip, surge, (tariff, planned, driven, surgeBp) => {
      const estimate = priceTrip(tariff, planned, surgeBp);
      const cap = fareCap(estimate.total, tariff.fareStep);
      const { total, ...lines } = priceTrip(tariff, driven, surgeBp, cap);
      expect([cap % tariff.fareStep, total % tariff.fareStep]).toEqual([0, 0]);
      expect(cap).toBeGreaterThanOrEqual(estimate.total);
      expect(cap * 5).toBeLessThanOrEqual(estimate.total * 6);
      expect(total).toBeLessThanOrEqual(cap);
      expect(Object.values(lines).reduce((sum, line) => sum + line)).toBe(total);
      expect(priceTrip(tariff, planned, surgeBp, estimate.total)).toEqual(estimate);
    });
    fc.assert(check, seeded);
  });
});
