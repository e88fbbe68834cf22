import { type Ride, timing } from '@ride/contract';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common/notice';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import type { PendingTap } from '@/services/tap-queue';

import { useSecondsLeft } from '../use-seconds-left';

/** The fare is only final once the trip is complete; the receipt then gives the exact amount. */
export function PaymentNotice({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const { paymentMethod, estimate, balanceDue, currency } = ride;
  if (paymentMethod === 'card')
    return <Notice kind="success" icon="credit-card-check-outline" text={t('driver.trip.card')} />;
  const amounts = {
    amount: format.money(estimate.total + balanceDue, currency),
    owed: format.money(balanceDue, currency),
  };
  return (
    <Notice
      icon="cash"
      text={t(balanceDue > 0 ? 'driver.trip.cashWithBalance' : 'driver.trip.cash', amounts)}
    />
  );
}

export function QueuedNotice({ taps }: { taps: PendingTap[] }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const seconds = useSecondsLeft(taps[0].at + timing.tapQueueMs);
  const names = taps.map(({ kind }) => t(`common.taps.${kind}`)).join(', ');
  return (
    <Notice
      icon="cloud-clock-outline"
      text={t('driver.trip.pending', { taps: names, time: format.stopwatch(seconds * 1000) })}
    />
  );
}
