import { defaultFareStep } from './coins';

// ISO 4217, spelt out: platforms' locale data disagree on some currencies, and amounts must not.
const NO_DECIMALS = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '));
const THREE_DECIMALS = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function decimalsOf(currency: string): 0 | 2 | 3 {
  if (NO_DECIMALS.has(currency)) return 0;
  return THREE_DECIMALS.has(currency) ? 3 : 2;
}

/** What a city's fares are rounded down to, in minor units. */
export function fareStepOf({ currency, smallestCoin }: { currency: string; smallestCoin?: number }): number {
  return smallestCoin ? Math.round(smallestCoin * 10 ** decimalsOf(currency)) : defaultFareStep(currency);
}

/** In minor units: a whole peso where no coin is smaller, and otherwise 1. */
export function shownUnit(currency: string, fareStep: number): number {
  const whole = 10 ** decimalsOf(currency);
  return fareStep % whole === 0 ? whole : 1;
}

const formats = new Map<string, Intl.NumberFormat>();

/** Where fares go in whole units, decimals show only on an amount that has them, such as a commission. */
export function formatMoney(
  minorUnits: number,
  currency: string,
  locale: string,
  fareStep = defaultFareStep(currency),
): string {
  const unit = shownUnit(currency, fareStep);
  const decimals = unit > 1 && minorUnits % unit === 0 ? 0 : decimalsOf(currency);
  const key = `${locale} ${currency} ${decimals}`;
  let format = formats.get(key);
  if (!format) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    format = new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits });
    formats.set(key, format);
  }
  // A negated zero would show its sign.
  return format.format(minorUnits / 10 ** decimalsOf(currency) || 0);
}

/** Digits and a decimal point only, for a form field or a spreadsheet. */
export function plainMoney(minorUnits: number, currency: string): string {
  const decimals = decimalsOf(currency);
  return (minorUnits / 10 ** decimals).toFixed(decimals);
}

export type TypedMoney = { amount: number } | { problem: string };

/** Reads an amount as people type it: `1,50`, `1.50`, `€ 1.234,50`. It never guesses between two readings. */
export function readMoney(typed: string, currency: string): TypedMoney {
  const decimals = decimalsOf(currency);
  // Only at either end, since `1€50` is not 150; and not the cent sign, since `50¢` is not 50.
  const unit = `(?:${currency}|(?!¢)\\p{Sc})`;
  const text = typed
    .replace(/\p{No}/gu, '?')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/\p{Cf}/gu, '')
    .replace(new RegExp(`^(?:\\s|${unit})+|(?:\\s|${unit})+$`, 'gu'), '')
    .replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
  const plain = /^(\d*)(?:[.,](\d*))?$/.exec(text);
  const grouped = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/.exec(text);

  if (!/\d/.test(text) || !(plain || grouped)) {
    return { problem: `Enter an amount, such as ${plainMoney(150, currency)}.` };
  }
  const [whole, fraction = ''] =
    grouped && !(plain && decimals === 3)
      ? [grouped[1].replace(/\D/g, ''), grouped[3]]
      : [plain?.[1], plain?.[2]];
  // Nobody writes decimals where coins have none, so 4.250 pesos are thousands.
  const hasCents = decimals === 2 && shownUnit(currency, defaultFareStep(currency)) === 1;
  // Also after another separator: 1'000.000 is a million in Colombia.
  if ((plain && grouped && hasCents) || (decimals !== 3 && fraction.length === 3 && Number(whole) > 0)) {
    return {
      problem: `“${typed.trim()}” could be thousands or decimals. Leave out the thousands separator.`,
    };
  }
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return { problem: `${currency} has ${decimals === 0 ? 'no' : decimals} decimals.` };
  }
  const amount = Number(`${whole}${fraction.padEnd(decimals, '0').slice(0, decimals)}`);
  return Number.isSafeInteger(amount) ? { amount } : { problem: 'That amount is too large.' };
}
