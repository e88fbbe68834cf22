import './today.css';

import { daysAfter } from '@ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useCityDay } from '../city-formats';
import { DayRange, isBackwards } from '../parts/day-range';
import { useFilters } from '../parts/filters';
import { Loaded } from '../parts/loaded';
import { PageHead } from '../parts/page-head';
import { operatorApi, operatorQuery, type Overview } from '../server-data';
import { FirstRunList, stepsLeft, useFirstRun } from '../service/first-run-list';
import { CityNow } from './city-now';
import { DayTotals } from './day-totals';
import { WaitingList } from './waiting-list';

const POLL_MS = 5000;
const spans = { Today: 1, '7 days': 7, '30 days': 30 };

export function TodayPage({ overview }: { overview: Overview }): ReactElement {
  const firstRun = useFirstRun().data;
  const [days, setDays] = useFilters('from', 'to');
  // An empty last day means today, which a first day in the future would come after.
  const isAhead = days.from > useCityDay();
  const to = days.to || (isAhead ? days.from : undefined);
  const query = useQuery({
    ...operatorQuery('today', days.from, to ?? ''),
    queryFn: () => operatorApi.getToday({ from: days.from || undefined, to }),
    enabled: !isBackwards(days),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_MS,
  });
  // Once a service has drivers, the day's work comes first.
  const stepsList = firstRun && stepsLeft(firstRun) > 0 && <FirstRunList steps={firstRun} />;
  return (
    <>
      <PageHead title="Today" />
      {!firstRun?.firstDriver && stepsList}
      <div className="op-now">
        {query.data ? <CityNow today={query.data} /> : <div />}
        <WaitingList overview={overview} />
      </div>
      <section className="card op-stack" aria-label="Totals">
        <DayRange days={days} onChange={setDays}>
          <div className="op-tabs">
            {Object.entries(spans).map(([label, length]) => {
              const from = length > 1 && query.data ? daysAfter(query.data.today, 1 - length) : '';
              return (
                <button
                  key={label}
                  type="button"
                  aria-current={!days.to && days.from === from && (length === 1 || from !== '')}
                  onClick={() => setDays({ from, to: '' })}
                >
                  {label}
                </button>
              );
            })}
          </div>
        </DayRange>
        {!isBackwards(days) && <Loaded query={query}>{(today) => <DayTotals today={today} />}</Loaded>}
      </section>
      {firstRun?.firstDriver && stepsList}
    </>
  );
}
