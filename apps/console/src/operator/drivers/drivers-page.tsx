import type { ReactElement } from 'react';
import { shortCount } from '../parts/count';
import { FilterTabs, SearchForm, useSearchText, useShownTab } from '../parts/filters';
import { PageHead } from '../parts/page-head';
import { PagedList } from '../parts/paged-list';
import { operatorApi, type Overview } from '../server-data';
import { DriverReview } from './driver-review';
import { DriversTable } from './drivers-table';

const tabs = {
  pending: 'Pending',
  approved: 'Approved',
  expiring: 'Licence ending',
  rejected: 'Rejected',
  suspended: 'Suspended',
};

const emptyTabs = {
  pending: 'No applications are waiting. New ones appear here when drivers apply in the app.',
  approved: 'No approved drivers.',
  expiring: 'No licence has run out, or does within 30 days.',
  rejected: 'No rejected drivers.',
  suspended: 'No suspended drivers.',
};

export function DriversPage({ overview }: { overview: Overview }): ReactElement {
  const status = useShownTab(tabs);
  const query = useSearchText();
  const expiring = `${tabs.expiring} (${shortCount(overview.expiringLicences)})`;
  return (
    <>
      <PageHead title="Drivers">
        <FilterTabs tabs={{ ...tabs, expiring }} endsSearch />
      </PageHead>
      <SearchForm label="Name, plate, phone or email" />
      <PagedList
        source={['drivers', status, query]}
        load={(cursor) => operatorApi.listDrivers({ status, cursor, query: query || undefined })}
        empty={query ? 'No driver matches. Try a part of the name, or the whole plate.' : emptyTabs[status]}
      >
        {(drivers) =>
          status === 'pending' && !query ? (
            drivers.map((driver) => <DriverReview key={driver.userId} driver={driver} />)
          ) : (
            <DriversTable drivers={drivers} />
          )
        }
      </PagedList>
    </>
  );
}
