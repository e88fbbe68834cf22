import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decimalsOf, defaultFareStep, formatMoney, limits, plainMoney, readMoney, splitFare } from '../src';

const amounts = fc.nat(limits.amount);
const currencies = fc.constantFrom('EUR', 'JPY', 'KWD', 'INR', 'CHF', 'COP');

test('currencies have 0, 2 or 3 decimals', () => {
  expect(['JPY', 'EUR', 'KWD', 'HUF'].map(decimalsOf)).toEqual([0, 2, 3, 2]);
  expect(['JPY', 'EUR', 'KWD'].map((currency) => plainMoney(100, currency))).toEqual([
    '100',
    '1.00',
    '0.100',
  ]);
});

test("amounts are shown in the reader's way", () => {
  expect(formatMoney(123_450, 'EUR', 'de')).toBe('1.234,50\u00A0€');
  expect(formatMoney(-100, 'EUR', 'en')).toBe('-€1.00');
  expect(formatMoney(100, 'JPY', 'en')).toBe('¥100');
});

test('decimals show where coins have them, or where the amount does', () => {
  expect(formatMoney(425_000, 'COP', 'es-CO')).toBe('$\u00A04.250');
  expect(formatMoney(63_750, 'COP', 'es-CO')).toBe('$\u00A0637,50');
  expect(formatMoney(400, 'EUR', 'en')).toBe('€4.00');
  expect(formatMoney(400, 'EUR', 'en', 100)).toBe('€4');
});

test("a currency's step is its smallest coin, and never finer than CLDR writes it", () => {
  const steps = { EUR: 1, USD: 1, JPY: 1, CHF: 5, INR: 100, VND: 1000, COP: 5000, IDR: 10_000 };
  expect(Object.keys(steps).map(defaultFareStep)).toEqual(Object.values(steps));
  for (const currency of [
    'AFN',
    'ALL',
    'IQD',
    'IRR',
    'LAK',
    'LBP',
    'MGA',
    'MMK',
    'RSD',
    'SOS',
    'SYP',
    'YER',
  ]) {
    expect(defaultFareStep(currency) % 10 ** decimalsOf(currency)).toBe(0);
  }
});

test('a negated zero has no sign', () => {
  expect([formatMoney(-0, 'EUR', 'en'), plainMoney(-0, 'EUR')]).toEqual(['€0.00', '0.00']);
});

describe('reading an amount', () => {
  test.each([
    ['1,50', 'EUR', 150],
    ['1.5', 'EUR', 150],
    [',5', 'EUR', 50],
    ['2.', 'EUR', 200],
    ['0.29', 'EUR', 29],
    [' € 1.234,50 ', 'EUR', 123_450],
    ['1,234.50 eur', 'EUR', 123_450],
    ['1\u202F234,50', 'EUR', 123_450],
    ['1.234.567', 'EUR', 123_456_700],
    ['\u202A１．５０', 'EUR', 150],
    ['1’234.50', 'CHF', 123_450],
    ['$ 4.250', 'COP', 425_000],
    ['₹1,23,456.00', 'INR', 12_345_600],
    ['1,500', 'JPY', 1500],
    ['100.00', 'JPY', 100],
    ['1.500', 'KWD', 1500],
    ['1,500.250', 'KWD', 1_500_250],
  ])('%j in %s is %i', (typed, currency, amount) => {
    expect(readMoney(typed, currency)).toEqual({ amount });
  });

  test.each([
    ['', 'EUR'],
    ['€', 'EUR'],
    ['-1', 'EUR'],
    ['1e3', 'EUR'],
    ['1.2.3', 'EUR'],
    ['1 50', 'EUR'],
    ['1.500', 'EUR'],
    ["1'000.000", 'COP'],
    ['1 000,000', 'CLP'],
    ['1,000.000', 'MXN'],
    ['0.001', 'EUR'],
    ['1,5', 'JPY'],
    ['1€50', 'EUR'],
    ['1EUR50', 'EUR'],
    ['50¢', 'USD'],
    ['1,5 000', 'JPY'],
    ['1½', 'EUR'],
    ['10²', 'EUR'],
    ['9'.repeat(30), 'EUR'],
  ])('%j in %s is refused, not guessed', (typed, currency) => {
    expect(readMoney(typed, currency)).toEqual({ problem: expect.any(String) });
  });

  test('gives back exactly what was written or shown', () => {
    fc.assert(
      fc.property(amounts, currencies, fc.constantFrom('en', 'de'), (amount, currency, locale) => {
        expect(readMoney(plainMoney(amount, currency), currency)).toEqual({ amount });
        expect(readMoney(formatMoney(amount, currency, locale), currency)).toEqual({ amount });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('gives whole minor units or a problem, whatever is typed', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(...'0123456789.,, €-e') }),
        currencies,
        (typed, currency) => {
          const read = readMoney(typed, currency);
          return 'problem' in read || (Number.isSafeInteger(read.amount) && read.amount >= 0);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

test('commission is rounded down, and with the payout makes up the fare', () => {
  fc.assert(
    fc.property(amounts, fc.nat(10_000), (fare, commissionBp) => {
      const { commission, payout } = splitFare(fare, commissionBp);
      expect(commission + payout).toBe(fare);
      expect(commission).toBe(Math.floor((fare * commissionBp) / 10_000));
    }),
    { seed: 1 },
  );
});
