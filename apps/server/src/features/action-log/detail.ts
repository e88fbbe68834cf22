import { type FareFigures, fareFiguresSchema, type OperatorAction, plainMoney } from '@ride/contract';
import type { Core } from '../../core/core';

// An entry's `detail` is one line of text. This file writes it and reads it back.

const MOVES_MONEY =
  /^(ride\.refunded|ride\.distance_billed|ride\.fare_corrected|balance\.\w+|debt_limit\.saved|settlement\.\w+)$/;
const AMOUNT_AND_NOTE = /^([\d.]+) ([A-Z]{3})(?:: (.+))?$/s;

/** Such as `1.50 EUR: Goodwill`. */
export function describeAmount({ city }: Pick<Core, 'city'>, amount: number, note?: string): string {
  const money = `${plainMoney(amount, city.info.currency)} ${city.info.currency}`;
  return note ? `${money}: ${note}` : money;
}

/** Such as `base 100, perKm 55`. */
export function describeFares(figures: FareFigures): string {
  return Object.entries(figures)
    .map((figure) => figure.join(' '))
    .join(', ');
}

type Detail = Pick<OperatorAction, 'money' | 'fares' | 'note'>;

export function readDetail(action: string, detail: string | null): Detail {
  const nothing = { money: null, fares: null, note: null };
  if (detail === null) return nothing;
  if (action === 'fares.saved') {
    const pairs = detail.split(', ').map((figure) => figure.split(' '));
    const figures = Object.fromEntries(pairs.map(([name, value]) => [name, Number(value)]));
    return { ...nothing, fares: fareFiguresSchema.safeParse(figures).data ?? null };
  }
  const match = MOVES_MONEY.test(action) && AMOUNT_AND_NOTE.exec(detail);
  if (!match) return { ...nothing, note: detail };
  const [, digits, currency, note = null] = match;
  return { ...nothing, money: { amount: Number(digits.replace('.', '')), currency }, note };
}

/** The same detail with what the operator typed changed or, for null, taken out. Its figures stay. */
export function rewriteNote(
  action: string,
  detail: string,
  rewrite: (note: string) => string | null,
): string | null {
  const { note } = readDetail(action, detail);
  if (note === null) return detail;
  const figures = detail.slice(0, -note.length).replace(/: $/, '');
  return [figures, rewrite(note)].filter(Boolean).join(': ') || null;
}
