import { limits, plainMoney, revisionOf } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useCityFormats } from './city-formats';
import { ChangeButton } from './parts/change-button';
import { DialogButton } from './parts/dialog-button';
import { FormField } from './parts/form-field';
import { Loaded } from './parts/loaded';
import { operatorApi, operatorQuery } from './server-data';
import { typedAmount } from './typed-values';

export function DebtLimit(): ReactElement {
  const { money, currency } = useCityFormats();
  const query = useQuery({ ...operatorQuery('debt-limit'), queryFn: () => operatorApi.getDebtLimit() });
  return (
    <Loaded query={query}>
      {({ amount, isDefault }) => (
        <section className="card op-stack">
          <h2>Debt limit: {amount === null ? 'none' : money(amount)}</h2>
          <p className="quiet">
            A driver who owes this much gets no cash requests, and is warned from 70% of it.
            {isDefault && ' This default is about ten typical fares, and follows your fare tables.'}
          </p>
          <div className="op-actions">
            <DialogButton
              label="Change limit"
              title="The most that a driver may owe"
              effect="It applies at once. Drivers who already owe more get no cash requests until they settle up."
              confirm="Save limit"
              schema={z.object({ amount: typedAmount(currency, 1, limits.amount) })}
              initial={{ amount: amount === null ? '' : plainMoney(amount, currency) }}
              send={(values) =>
                operatorApi.saveDebtLimit({ ...values, seen: revisionOf.debtLimit({ amount, isDefault }) })
              }
            >
              <FormField name="amount" label={`Limit (${currency})`} inputMode="decimal" />
            </DialogButton>
            {!isDefault && (
              <ChangeButton
                label="Use the default"
                send={() =>
                  operatorApi.saveDebtLimit({
                    amount: null,
                    seen: revisionOf.debtLimit({ amount, isDefault }),
                  })
                }
              />
            )}
          </div>
        </section>
      )}
    </Loaded>
  );
}
