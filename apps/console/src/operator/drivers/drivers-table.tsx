import type { DriverRecord } from '@ride/contract';
import type { ReactElement } from 'react';
import { useCityFormats } from '../city-formats';
import { humanize } from '../labels';
import { DataTable } from '../parts/data-table';
import { Tag } from '../parts/tag';
import { UserLink } from '../parts/user-link';
import { LicenceExpiry } from './licence';

function State({ driver: { blocked, status, online } }: { driver: DriverRecord }): ReactElement {
  if (blocked) return <Tag alarming>Blocked</Tag>;
  if (status !== 'approved') return <Tag alarming={status !== 'pending'}>{humanize(status)}</Tag>;
  return online ? <Tag>Online</Tag> : <span className="quiet">Offline</span>;
}

export function DriversTable({ drivers }: { drivers: DriverRecord[] }): ReactElement {
  const { money } = useCityFormats();
  return (
    <DataTable
      label="Drivers"
      rows={drivers}
      rowKey={(driver) => driver.userId}
      short={['State', 'Rating', 'Trips', 'Balance', 'Licence']}
      columns={{
        Driver: ({ userId, name, plate, make }) => (
          <>
            <UserLink asDriver id={userId} name={name} />
            <small>
              {plate} · {make}
            </small>
          </>
        ),
        State: (driver) => <State driver={driver} />,
        Rating: ({ ratingAvg }) => ratingAvg?.toFixed(1) ?? <span className="quiet">None</span>,
        Trips: ({ trips }) => trips.toLocaleString('en'),
        Balance: ({ balance }) => (balance < 0 ? `Owes ${money(-balance)}` : money(balance)),
        Licence: ({ licenceExpiresOn }) => <LicenceExpiry on={licenceExpiresOn} />,
      }}
    />
  );
}
