import { limits, plainMoney, type DriverBalance } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useCityFormats, type CityFormats } from './city-formats';
import { DebtLimit } from './debt-limit';
import { nameOrDeleted } from './labels';
import { LedgerDownload } from './ledger-download';
import { DataTable } from './parts/data-table';
import { DialogButton } from './parts/dialog-button';
import { Facts } from './parts/facts';
import { FormField } from './parts/form-field';
import { Figures } from './parts/figures';
import { FilterTabs, SearchForm, useSearchText, useShownTab } from './parts/filters';
import { Loaded } from './parts/loaded';
import { PageHead } from './parts/page-head';
import { PagedList } from './parts/paged-list';
import { UserLink } from './parts/user-link';
import { operatorApi, operatorQuery } from './server-data';
import { typedAmount, typedNote } from './typed-values';

function standing({ balance }: DriverBalance, money: CityFormats['money']): string {
  return balance === 0 ? 'Settled' : `${balance > 0 ? 'You owe' : 'Owes you'} ${money(Math.abs(balance))}`;
}

function SettleButton({
  driver,
  direction,
}: {
  driver: DriverBalance;
  direction: 'paid' | 'received';
}): ReactElement {
  const { currency, money } = useCityFormats();
  const paying = direction === 'paid';
  const owed = paying ? driver.balance : -driver.balance;
  return (
    <DialogButton
      label={paying ? 'Record payout' : 'Record receipt'}
      title={`Money ${paying ? 'paid to' : 'received from'} ${nameOrDeleted(driver.name)}`}
      effect="This moves no money. It records a transfer or cash payment that has already been made."
      confirm="Record settlement"
      schema={z.object({ amount: typedAmount(currency, 1, limits.amount), note: typedNote })}
      initial={{ amount: owed > 0 ? plainMoney(owed, currency) : '', note: '' }}
      send={({ amount, note }, key) =>
        operatorApi.recordSettlement({
          userId: driver.userId,
          direction,
          amount,
          note: note || undefined,
          key,
        })
      }
    >
      <Facts amounts of={{ 'Balance now': standing(driver, money) }} />
      <FormField name="amount" label={`Amount (${currency})`} inputMode="decimal" />
      <FormField name="note" label="Note (optional)" />
    </DialogButton>
  );
}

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
            short={['Balance']}
            rowKey={(driver) => driver.userId}
            columns={{
              Driver: (driver) => (
                <>
                  <UserLink asDriver id={driver.userId} name={driver.name} />
                  <small>{driver.plate}</small>
                </>
              ),
              Balance: (driver) => standing(driver, money),
              Settle: (driver) => (
                <div className="op-actions">
                  <SettleButton driver={driver} direction="paid" />
                  <SettleButton driver={driver} direction="received" />
                </div>
              ),
            }}
          />
        )}
      </PagedList>
      <DebtLimit />
      <LedgerDownload />
    </>
  );
}
