import { limits, plainMoney, revisionOf, type DriverBalance } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useCityFormats, type CityFormats } from './city-formats';
import { nameOrDeleted } from './labels';
import { SelectField } from './parts/choice-fields';
import { DialogButton } from './parts/dialog-button';
import { Facts } from './parts/facts';
import { FormField } from './parts/form-field';
import { Loaded } from './parts/loaded';
import { operatorApi, operatorQuery } from './server-data';
import { typedAmount, typedNote, typedReason } from './typed-values';

export function standing({ balance }: { balance: number }, money: CityFormats['money']): string {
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
  const name = nameOrDeleted(driver.name);
  const target = { userId: driver.userId, seen: revisionOf.balance(driver), direction };
  return (
    <DialogButton
      label={paying ? 'Record payout' : 'Record receipt'}
      title={`Money ${paying ? 'paid to' : 'received from'} ${name}`}
      effect="This moves no money. It records a transfer or cash payment that has already been made."
      confirm="Record settlement"
      schema={z.object({ amount: typedAmount(currency, 1, limits.amount), note: typedNote })}
      initial={{ amount: owed > 0 ? plainMoney(owed, currency) : '', note: '' }}
      doubt={({ amount }) =>
        amount > owed
          ? `${money(amount)} is more than is owed. ${paying ? `${name} would owe you` : `You would owe ${name}`} ${money(amount - owed)}.`
          : null
      }
      send={({ amount, note }, key) =>
        operatorApi.recordSettlement({ ...target, amount, note: note || undefined, key })
      }
    >
      <Facts amounts of={{ 'Balance now': standing(driver, money) }} />
      <FormField name="amount" label={`Amount (${currency})`} inputMode="decimal" />
      <FormField name="note" label="Note (optional)" />
    </DialogButton>
  );
}

function SettlementField({ userId }: { userId: string }): ReactElement {
  const { money, dateTime } = useCityFormats();
  const query = useQuery({
    ...operatorQuery('settlements', userId),
    queryFn: () => operatorApi.listSettlements({ userId }),
  });
  return (
    <Loaded query={query}>
      {({ settlements }) => {
        if (settlements.length === 0) return <p className="notice">There is no settlement to reverse.</p>;
        // The prefix keeps the newest first, as an object sorts keys that are numbers.
        const choices = settlements.map(({ id, at, direction, amount }) => [
          `#${id}`,
          `${money(amount)} ${direction}, ${dateTime(at)}`,
        ]);
        return (
          <SelectField
            name="settlementId"
            label="Settlement"
            choices={{ '': 'Choose one', ...Object.fromEntries(choices) }}
          />
        );
      }}
    </Loaded>
  );
}

const typedReversal = z.object({
  settlementId: z
    .string()
    .min(1, 'Choose a settlement.')
    .transform((value) => Number(value.slice(1))),
  reason: typedReason,
});

export function SettleButtons({ driver }: { driver: DriverBalance }): ReactElement {
  const { userId } = driver;
  return (
    <div className="op-actions">
      <SettleButton driver={driver} direction="paid" />
      <SettleButton driver={driver} direction="received" />
      <DialogButton
        label="Reverse"
        title={`Reverse a settlement with ${nameOrDeleted(driver.name)}`}
        effect="For one that was recorded in error. The ledger and the driver’s statement keep both entries."
        confirm="Reverse settlement"
        schema={typedReversal}
        initial={{ settlementId: '', reason: '' }}
        send={(values) =>
          operatorApi.reverseSettlement({ userId, seen: revisionOf.balance(driver), ...values })
        }
      >
        <SettlementField userId={userId} />
        <FormField name="reason" label="Reason" />
      </DialogButton>
    </div>
  );
}
