import type { DriverStatus } from '@ride/contract';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { FilterTabs, useShownTab } from '../parts/filters';
import { PageHead } from '../parts/page-head';
import { PagedList } from '../parts/paged-list';
import { operatorApi } from '../server-data';
import { DriverReview } from './driver-review';

const tabs: Record<DriverStatus, string> = {
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  suspended: 'Suspended',
};

export function DriversPage(): ReactElement {
  const status = useShownTab(tabs);
  return (
    <>
      <PageHead title="Drivers">
        <FilterTabs tabs={tabs} />
      </PageHead>
      {status !== 'pending' && (
        <p className="quiet">
          To find one driver, <Link to="/console/users">search the users</Link>.
        </p>
      )}
      <PagedList
        source={['drivers', status]}
        load={(cursor) => operatorApi.listDrivers({ status, cursor })}
        empty={
          status === 'pending'
            ? 'No applications are waiting. New ones appear here when drivers apply in the app.'
            : `No ${status} drivers.`
        }
      >
        {(drivers) => drivers.map((driver) => <DriverReview key={driver.userId} driver={driver} />)}
      </PagedList>
    </>
  );
}
