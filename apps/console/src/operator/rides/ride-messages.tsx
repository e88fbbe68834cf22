import type { RideRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { useCityFormats } from '../city-formats';
import { DataTable } from '../parts/data-table';

/** The rider's note and what the two sides wrote, until they are purged. */
export function RideMessages({ record: { ride, messages } }: { record: RideRecord }): ReactElement | null {
  const { clockTime } = useCityFormats();
  if (!ride.note && messages.length === 0) return null;
  return (
    <>
      <h2>Messages</h2>
      {ride.note && (
        <p className="op-typed">
          <span className="quiet">Note at booking:</span> {ride.note}
        </p>
      )}
      {messages.length > 0 && (
        <DataTable
          slim
          label="Messages"
          rows={messages}
          columns={{
            Sent: ({ sentAt }) => <span className="op-whole">{clockTime(sentAt)}</span>,
            Message: ({ text, from, driverName, seenAt }) => (
              <>
                <span className="op-typed">{text}</span>
                <small>
                  {from === 'rider' ? `The rider to ${driverName}` : `${driverName} to the rider`} ·{' '}
                  {seenAt === null ? 'not seen' : `seen at ${clockTime(seenAt)}`}
                </small>
              </>
            ),
          }}
        />
      )}
    </>
  );
}
