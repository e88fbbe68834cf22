import type { RideRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { useCityFormats } from '../city-formats';
import { humanize } from '../labels';
import { DataTable } from '../parts/data-table';
import { Tag } from '../parts/tag';
import { UserLink } from '../parts/user-link';
import { RideMessages } from './ride-messages';

/** Those whose code does not read well. */
const eventLabels: Partial<Record<string, string>> = {
  matched: 'Driver accepted',
  in_progress: 'Trip started',
  no_driver: 'No driver found',
  wrong_pin: 'Wrong PIN entered',
  pin_locked: 'Start locked after three wrong PINs',
  dropoff_changed: 'Drop-off changed',
  cash_recorded: 'Driver recorded the cash taken',
  still_wanted: 'Rider still wants the ride',
  shared: 'Trip link shared',
  sos: 'SOS raised',
  sos_again: 'SOS sent again',
  report: 'Report sent',
  unshared: 'Trip link revoked',
};

const paymentLabels: Record<RideRecord['payments'][number]['kind'], string> = {
  authorise: 'Hold',
  capture: 'Taken from the hold',
  charge: 'Separate charge',
  void: 'Hold released',
  refund: 'Refund',
};

function withReports({ timeline, reports }: RideRecord): RideRecord['timeline'] {
  const raised = reports.flatMap(({ category, createdAt, repeatedAt, reporterRole }) => {
    const detail = `by the ${reporterRole}`;
    const first = { at: createdAt, event: category === 'sos' ? 'sos' : 'report', detail };
    return repeatedAt === null ? [first] : [first, { at: repeatedAt, event: 'sos_again', detail }];
  });
  return [...timeline, ...raised].sort((a, b) => a.at - b.at);
}

export function RideHistory({ record }: { record: RideRecord }): ReactElement {
  const { money, clockTime, dateTime } = useCityFormats();
  return (
    <>
      <h2>Timeline</h2>
      <DataTable
        slim
        label="Timeline"
        rows={withReports(record)}
        columns={{
          Time: ({ at }) => (
            <span className="op-whole" title={dateTime(at)}>
              {clockTime(at)}
            </span>
          ),
          Event: ({ event, detail }) => (
            <>
              {eventLabels[event] ?? humanize(event)}
              {detail && <small>{humanize(detail)}</small>}
            </>
          ),
        }}
      />
      <RideMessages record={record} />
      <h2>Offers</h2>
      {record.offers.length ? (
        <DataTable
          slim
          label="Offers"
          rows={record.offers}
          columns={{
            Sent: ({ sentAt }) => <span className="op-whole">{clockTime(sentAt)}</span>,
            Driver: ({ driverId, driverName }) => <UserLink asDriver id={driverId} name={driverName} />,
            Answer: ({ response }) => humanize(response),
          }}
        />
      ) : (
        <p className="quiet">No driver has been offered this ride.</p>
      )}
      {record.payments.length > 0 && (
        <>
          <h2>Card payments</h2>
          <DataTable
            slim
            label="Card payments"
            rows={record.payments}
            columns={{
              Step: ({ kind, at }) => (
                <>
                  {paymentLabels[kind]}
                  <small>{dateTime(at)}</small>
                </>
              ),
              Amount: ({ amount }) => money(amount),
              State: ({ state }) => <Tag alarming={state === 'failed'}>{humanize(state)}</Tag>,
            }}
          />
        </>
      )}
    </>
  );
}
