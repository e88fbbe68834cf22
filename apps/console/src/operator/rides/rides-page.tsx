import { isActive, LOW_RATING_STARS } from '@ride/contract';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useCityFormats } from '../city-formats';
import { optionName } from '../fares/ride-options';
import { shortCount } from '../parts/count';
import { DataTable } from '../parts/data-table';
import { DayRange, isBackwards } from '../parts/day-range';
import { FilterTabs, SearchForm, useFilters, useSearchText, useShownTab } from '../parts/filters';
import { PageHead } from '../parts/page-head';
import { PagedList } from '../parts/paged-list';
import { RatingLine } from '../ratings/rating-line';
import { operatorApi, type Overview } from '../server-data';
import { humanize, nameOrDeleted } from '../labels';
import { FlagTags } from './flag-tags';

const emptyQueues = {
  all: 'No rides have been booked yet.',
  active: 'No ride is under way.',
  flagged: 'No ride needs a look.',
  refunds: 'No cancel fee is waiting for a refund.',
  ratings: 'No low rating is waiting.',
};

const states = {
  requested: 'Searching',
  matched: 'Driver on the way',
  driver_arrived: 'Driver arrived',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
  unserved: 'Unserved',
};

export function RidesPage({ overview }: { overview: Overview }): ReactElement {
  const { money, dateTime } = useCityFormats();
  const tabs = {
    all: 'All',
    active: 'Under way',
    flagged: `Flagged (${shortCount(overview.flaggedRides)})`,
    refunds: `Fees to refund (${shortCount(overview.feesToRefund)})`,
    ratings: `Low ratings (${shortCount(overview.lowRatings)})`,
  };
  const queue = useShownTab(tabs);
  const query = useSearchText();
  const [{ state, from, to }, setFilters] = useFilters('state', 'from', 'to');
  const status = (Object.keys(states) as (keyof typeof states)[]).find((known) => known === state);
  const filters = { status, query: query || undefined, from: from || undefined, to: to || undefined };
  const isFiltered = Object.values(filters).some(Boolean);
  return (
    <>
      <PageHead title="Rides">
        <FilterTabs tabs={tabs} />
      </PageHead>
      <SearchForm label="Ride number, plate, or a name, phone or email" />
      <DayRange days={{ from, to }} onChange={setFilters}>
        <label>
          State
          <select value={status ?? ''} onChange={(event) => setFilters({ state: event.target.value })}>
            <option value="">Any</option>
            {Object.entries(states).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
      </DayRange>
      {!isBackwards({ from, to }) && (
        <PagedList
          source={['rides', queue, query, state, from, to]}
          load={(cursor) => operatorApi.listRides({ queue, cursor, ...filters })}
          empty={
            isFiltered
              ? 'No ride on this tab matches. A plate, phone or email must be whole.'
              : emptyQueues[queue]
          }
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
                    <FlagTags flags={ride.flags.filter((flag) => flag !== 'low_rating')} />
                    {ride.ratings
                      .filter(({ stars }) => stars <= LOW_RATING_STARS)
                      .map((rating) => (
                        <small key={rating.by}>
                          From the {rating.by}: <RatingLine rating={rating} />
                        </small>
                      ))}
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
      )}
    </>
  );
}
