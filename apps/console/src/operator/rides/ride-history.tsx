import type { RideRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from '../city-formats';
import { DataTable } from '../parts/data-table';
import { inWords, nameOrDeleted } from '../wording';

export function RideHistory({ record }: { record: RideRecord }): ReactElement {
  const { money, clockTime, dateTime } = useCityFormats();
  return (
    <>
      <h2>Timeline</h2>
      <DataTable
        label="Timeline"
        rows={record.timeline}
        columns={{
          Time: ({ at }) => <span title={dateTime(at)}>{clockTime(at)}</span>,
          Event: ({ event }) => inWords(event),
          Detail: ({ detail }) => detail,
        }}
      />
      <h2>Offers</h2>
      {record.offers.length ? (
        <DataTable
          label="Offers"
          rows={record.offers}
          columns={{
            Sent: ({ sentAt }) => clockTime(sentAt),
            Driver: ({ driverId, driverName }) => (
              <Link to={`/console/users?query=${driverId}`}>{nameOrDeleted(driverName)}</Link>
            ),
            Answer: ({ response }) => inWords(response),
          }}
        />
      ) : (
        <p className="quiet">No driver has been offered this ride.</p>
      )}
      {record.payments.length > 0 && (
        <>
          <h2>Card payments</h2>
          <DataTable
            label="Card payments"
            rows={record.payments}
            columns={{
              Time: ({ at }) => dateTime(at),
              Kind: ({ kind }) => inWords(kind),
              Amount: ({ amount }) => money(amount),
              State: ({ state }) => inWords(state),
            }}
          />
        </>
      )}
    </>
  );
}
