import type { Earning, RideAccount, StatementRow } from '@ride/contract';
import type { FakeRide } from './fake-state';

const nonZero = <Line extends { amount: number }>(lines: Line[]): Line[] =>
  lines.filter(({ amount }) => amount !== 0);

/** Worked out from the ride and its `payment`, which tests may change. */
export function accountOf({ ride, payment }: FakeRide): RideAccount {
  const { finalFare, cancelCharge, balanceDue, rates } = ride;
  const { charged, paidInCash, due, refunded } = payment;
  const price = finalFare ?? cancelCharge;
  const carried = finalFare === null ? 0 : balanceDue;
  const ofCancel = cancelCharge === rates.cancelFee ? 'cancel_fee' : 'distance';
  const surplus = charged + paidInCash + due - price - carried;
  const rideId = null;
  return {
    charges: nonZero<RideAccount['charges'][number]>([
      { kind: finalFare === null ? ofCancel : 'fare', amount: price, rideId },
      { kind: carried > 0 ? 'earlier_balance' : 'credit_used', amount: carried, rideId },
      { kind: 'credit_given', amount: Math.max(0, surplus), rideId },
      { kind: 'refund', amount: -refunded, rideId },
    ]),
    payments: nonZero<RideAccount['payments'][number]>([
      { kind: 'card', amount: charged, rideId },
      { kind: 'cash', amount: paidInCash, rideId },
      { kind: 'pending', amount: Math.max(0, -surplus), rideId },
      { kind: 'owed', amount: due, rideId },
      { kind: 'returned', amount: -refunded, rideId },
    ]),
    total: price + carried + Math.max(0, surplus) - refunded,
    cost: price - refunded,
    owed: due,
  };
}

export const cashOf = ({ kind, paymentMethod, fare }: Earning): number =>
  kind === 'fare' && paymentMethod === 'cash' ? fare : 0;

export const balanceAfter = (earnings: Earning[]): number =>
  earnings.reduce((sum, earning) => sum + earning.payout - cashOf(earning), 0);

/** Both newest first. */
export function statementOf(earnings: Earning[]): StatementRow[] {
  return earnings.map((earning, index) => {
    const { kind, at, fare, commission, payout, ...ride } = earning;
    const lines: StatementRow['lines'] =
      kind === 'cancel_fee'
        ? [{ kind: 'fee_share', amount: payout }]
        : [
            { kind: 'fare', amount: fare },
            { kind: 'commission', amount: -commission },
            { kind: 'cash_collected', amount: -cashOf(earning) },
          ];
    const balance = balanceAfter(earnings.slice(index));
    return { id: earnings.length - index, at, ride, lines: nonZero(lines), payout, balance };
  });
}
