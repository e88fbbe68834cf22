import { isActive } from '@ride/contract';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from '../city-formats';
import { optionName } from '../fares/ride-options';
import { DataTable } from '../parts/data-table';
import { FilterTabs, SearchForm, useSearchText, useShownTab } from '../parts/filters';
import { PageHead } from '../parts/page-head';
import { PagedList } from '../parts/paged-list';
import { operatorApi, type Overview } from '../server-data';
import { humanize, nameOrDeleted } from '../labels';
import { FlagTags } from './flag-tags';

const emptyQueues = {
  all: 'No rides have been booked yet.',
  active: 'No ride is under way.',
  flagged: 'No ride needs a look.',
  refunds: 'No cancel fee is waiting for a refund.',
};

export function RidesPage({ overview }: { overview: Overview }): ReactElement {
  const { money, dateTime } = useCityFormats();
  const tabs = {
    all: 'All',
    active: 'Under way',
    flagged: `Flagged (${overview.flaggedRides})`,
    refunds: `Fees to refund (${overview.feesToRefund})`,
  };
  const queue = useShownTab(tabs);
  const query = useSearchText();
  return (
    <>
      <PageHead title="Rides">
        <FilterTabs tabs={tabs} />
      </PageHead>
      <SearchForm label="Ride id or number, or a person’s email or phone" />
      <PagedList
        source={['rides', queue, query]}
        load={(cursor) => operatorApi.listRides({ queue, cursor, query: query || undefined })}
        empty={query ? 'No ride matches. Enter the whole id, email or phone number.' : emptyQueues[queue]}
      >
        {(rides) => (
          <DataTable
            label="Rides"
            rows={rides}
            rowKey={(ride) => ride.id}
            columns={{
              Requested: (ride) => (
                <Link className="op-whole" to={`/console/rides/${ride.id}`}>
                  {dateTime(ride.requestedAt)}
                </Link>
              ),
              Route: (ride) => (
                <>
                  {ride.pickup.address}
                  <small>to {ride.dropoff.address}</small>
                </>
              ),
              People: (ride) => (
                <>
                  {nameOrDeleted(ride.riderName)}
                  <small>
                    {optionName(ride.option)}
                    {ride.driverName && ` · ${ride.driverName}`}
                  </small>
                </>
              ),
              Status: (ride) => (
                <>
                  <div>{humanize(ride.status)}</div>
                  <FlagTags flags={ride.flags} />
                </>
              ),
              Charged: (ride) => {
                const charged = ride.account?.cost;
                return (
                  <>
                    {isActive(ride.status) ? 'Not yet' : charged ? money(charged) : 'No charge'}
                    <small>
                      {ride.account?.owed
                        ? `${money(ride.account.owed)} not collected`
                        : humanize(ride.paymentMethod)}
                    </small>
                  </>
                );
              },
            }}
          />
        )}
      </PagedList>
    </>
  );
}
