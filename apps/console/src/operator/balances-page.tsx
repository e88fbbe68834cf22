import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useCityFormats } from './city-formats';
import { DebtLimit } from './debt-limit';
import { LedgerDownload } from './ledger-download';
import { DataTable } from './parts/data-table';
import { Figures } from './parts/figures';
import { FilterTabs, SearchForm, useSearchText, useShownTab } from './parts/filters';
import { Loaded } from './parts/loaded';
import { PageHead } from './parts/page-head';
import { PagedList } from './parts/paged-list';
import { UserLink } from './parts/user-link';
import { operatorApi, operatorQuery } from './server-data';
import { SettleButtons, standing } from './settle-buttons';

const sorts = { owes_most: 'Owe you most', owed_most: 'You owe most' };

function BalanceTotals(): ReactElement {
  const { money } = useCityFormats();
  const query = useQuery({
    ...operatorQuery('balance-totals'),
    queryFn: () => operatorApi.getBalanceTotals(),
  });
  return (
    <Loaded query={query}>
      {({ owedByDrivers, owedToDrivers }) => (
        <Figures
          of={{
            'Drivers owe you': money(owedByDrivers),
            'You owe drivers': money(owedToDrivers),
            'Net, to you': money(owedByDrivers - owedToDrivers),
          }}
        />
      )}
    </Loaded>
  );
}

export function BalancesPage(): ReactElement {
  const sort = useShownTab(sorts);
  const query = useSearchText();
  const { money } = useCityFormats();
  return (
    <>
      <PageHead title="Driver balances">
        <FilterTabs tabs={sorts} />
      </PageHead>
      <section className="card op-stack" aria-label="Totals">
        <BalanceTotals />
        <p className="quiet">
          You owe drivers their share of card rides and of cancel charges. They owe you the commission on cash
          rides, and any rider’s balance that they collected.
        </p>
      </section>
      <SearchForm label="Name, plate, phone or email" />
      <PagedList
        source={['balances', sort, query]}
        load={(cursor) => operatorApi.listBalances({ cursor, sort, query: query || undefined })}
        empty={
          query
            ? 'No driver with a balance matches.'
            : 'No balances yet. A driver appears here after their first ride.'
        }
      >
        {(drivers) => (
          <DataTable
            label="Driver balances"
            rows={drivers}
            rowKey={(driver) => driver.userId}
            columns={{
              Driver: (driver) => (
                <>
                  <UserLink asDriver id={driver.userId} name={driver.name} />
                  <small>{driver.plate}</small>
                </>
              ),
              Balance: (driver) => standing(driver, money),
              Settle: (driver) => <SettleButtons driver={driver} />,
            }}
          />
        )}
      </PagedList>
      <DebtLimit />
      <LedgerDownload />
    </>
  );
}
