import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';

/** Says what becomes of the difference when cash taken offline is not what the ride came to. */
export function CashDifference({ ride }: { ride: Ride }): ReactElement | null {
  const t = useTranslation();
  const format = useFormat();
  const { cashCollected, finalFare, balanceDue, currency, viewer } = ride;
  if (cashCollected === null || finalFare === null) return null;
  const total = finalFare + balanceDue;
  if (cashCollected === total) return null;
  if (cashCollected === 0)
    return (
      <Notice icon="cash" text={t(`fairPlay.unpaid.${viewer}`, { amount: format.money(total, currency) })} />
    );
  const toRider = cashCollected > total ? 'cash.over' : 'cash.short';
  const amounts = {
    collected: format.money(cashCollected, currency),
    total: format.money(total, currency),
    difference: format.money(Math.abs(cashCollected - total), currency),
  };
  return <Notice icon="cash" text={t(viewer === 'driver' ? 'cash.driver' : toRider, amounts)} />;
}
