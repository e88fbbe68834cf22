import { type Receipt, type RideAccount, rideNumber } from '@ride/contract';

import type { Translate } from '@/locales/i18n';

import type { Formats } from './formats';

type Line = RideAccount['charges' | 'payments'][number];

export interface WordedLine {
  label: string;
  note?: string;
  amount: string;
}

export function amountOf(lines: Line[], kind: Line['kind']): number {
  return lines.reduce((sum, line) => sum + (line.kind === kind ? line.amount : 0), 0);
}

/** What is unusual about a ride's money, the most pressing first. Null if it was simply paid. */
export function accountState(
  { charges, payments, owed, total }: RideAccount,
  t: Translate,
  money: (amount: number) => string,
): string | null {
  if (owed > 0)
    return owed === total ? t('bill.state.unpaid') : t('bill.state.partlyUnpaid', { amount: money(owed) });
  if (amountOf(payments, 'pending') > 0) return t('bill.state.pending');
  const [refunded, waived] = [-amountOf(charges, 'refund'), -amountOf(charges, 'waiver')];
  if (refunded > 0) return t('bill.state.refunded', { amount: money(refunded) });
  if (waived > 0) return t('bill.state.waived', { amount: money(waived) });
  return payments.some(({ rideId }) => rideId) ? t('bill.state.paidLater') : null;
}

/** A rider's account in words, for the screen and for sharing. */
export function accountLines(
  { ride, account, firstPickup }: Receipt,
  t: Translate,
  format: Formats,
): Record<'charges' | 'payments', WordedLine[]> {
  const money = (amount: number): string => format.money(amount, ride.currency);
  function noteOf({ kind, rideId }: Line): string | undefined {
    if (kind === 'owed') return t('trip.receipt.dueHelp');
    if (kind === 'first_stretch' && firstPickup) {
      const [from, to] = [firstPickup, ride.pickup].map(({ address }) => format.address(address));
      return t('bill.stretch', { from, to });
    }
    const isPayment = kind === 'card' || kind === 'cash' || kind === 'pending';
    return rideId
      ? t(isPayment ? 'bill.withRide' : 'bill.number', { number: rideNumber(rideId) })
      : undefined;
  }
  const worded = (label: string, line: Line): WordedLine => ({
    label,
    note: noteOf(line),
    amount: money(line.amount),
  });
  return {
    charges: account?.charges.map((line) => worded(t(`bill.charges.${line.kind}`), line)) ?? [],
    payments: account?.payments.map((line) => worded(t(`bill.payments.${line.kind}`), line)) ?? [],
  };
}

/** The most that a ride can take from the rider, what they owe from earlier included. */
export function capText(
  maxFare: number,
  balanceDue: number,
  t: Translate,
  money: (amount: number) => string,
): string {
  return t(balanceDue > 0 ? 'bill.capWithBalance' : 'booking.options.cap', {
    amount: money(maxFare + balanceDue),
  });
}
