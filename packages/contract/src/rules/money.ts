// ISO 4217, spelt out: platforms' locale data disagree on some currencies, and amounts must not.
const NO_DECIMALS = new Set('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '));
const THREE_DECIMALS = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function decimalsOf(currency: string): 0 | 2 | 3 {
  if (NO_DECIMALS.has(currency)) return 0;
  return THREE_DECIMALS.has(currency) ? 3 : 2;
}

const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(minorUnits: number, currency: string, locale: string): string {
  const decimals = decimalsOf(currency);
  const key = `${locale} ${currency}`;
  let format = formats.get(key);
  if (!format) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    format = new Intl.NumberFormat(locale, { style: 'currency', currency, ...digits });
    formats.set(key, format);
  }
  return format.format(minorUnits / 10 ** decimals);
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
  const text = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(/[\p{Sc}\p{Cf}]/gu, '')
    .replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1')
    .trim();
  const plain = /^(\d*)(?:[.,](\d*))?$/.exec(text);
  const grouped = /^([1-9]\d{0,2}(?:([.,])\d{2,3})*?([.,])\d{3})(?:([.,])(\d*))?$/.exec(text);
  const isGrouped =
    grouped !== null && grouped[3] !== grouped[4] && (grouped[2] ?? grouped[3]) === grouped[3];

  if (!/\d/.test(text) || !(plain || isGrouped)) {
    return { problem: `Enter an amount, such as ${plainMoney(150, currency)}.` };
  }
  if (plain && isGrouped && decimals === 2) {
    return { problem: `“${text}” could be thousands or decimals. Leave out the thousands separator.` };
  }
  const [whole, fraction = ''] =
    isGrouped && !(plain && decimals === 3)
      ? [grouped[1].replace(/\D/g, ''), grouped[5]]
      : [plain?.[1], plain?.[2]];
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return { problem: `${currency} has ${decimals === 0 ? 'no' : decimals} decimals.` };
  }
  const amount = Number(`${whole}${fraction.padEnd(decimals, '0').slice(0, decimals)}`);
  return Number.isSafeInteger(amount) ? { amount } : { problem: 'That amount is too large.' };
}
