import { type RideAccount, rideNumber, type RideRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { useCityFormats } from '../city-formats';
import { humanize, nameOrDeleted } from '../labels';
import { DataTable } from '../parts/data-table';
import { Tag } from '../parts/tag';

type Line = RideAccount['charges' | 'payments'][number];

const lineLabels: Record<Line['kind'], string> = {
  fare: 'Fare',
  uncorrected_fare: 'Fare before its correction',
  cancel_fee: 'Cancel fee',
  distance: 'Distance before the cancel',
  first_stretch: 'First driver’s stretch',
  earlier_balance: 'Earlier balance',
  credit_used: 'Credit used',
  credit_given: 'Credit given',
  waiver: 'Waived',
  refund: 'Refund',
  card: 'Charged',
  cash: 'Paid in cash',
  pending: 'Being confirmed',
  owed: 'Not collected',
  returned: 'Given back',
};

/** The lines of the rider's own receipt, as facts. */
export function accountFacts(lines: Line[], money: (amount: number) => string): Record<string, string> {
  return Object.fromEntries(
    lines.map(({ kind, amount, rideId }) => [
      rideId ? `${lineLabels[kind]} (ride ${rideNumber(rideId)})` : lineLabels[kind],
      money(amount),
    ]),
  );
}

export function RideAdjustments({ record: { adjustments } }: { record: RideRecord }): ReactElement | null {
  const { money, dateTime } = useCityFormats();
  if (adjustments.length === 0) return null;
  return (
    <>
      <h2>Refunds, waivers and recorded payments</h2>
      <DataTable
        slim
        label="Adjustments"
        rows={adjustments}
        columns={{
          What: ({ kind, at, state }) => (
            <>
              {humanize(kind)}{' '}
              {state !== 'succeeded' && <Tag alarming={state === 'failed'}>{humanize(state)}</Tag>}
              <small>{dateTime(at)}</small>
            </>
          ),
          Amount: ({ amount }) => money(amount),
          Why: ({ reason, operatorName }) => (
            <>
              {reason}
              <small>{nameOrDeleted(operatorName)}</small>
            </>
          ),
        }}
      />
    </>
  );
}
