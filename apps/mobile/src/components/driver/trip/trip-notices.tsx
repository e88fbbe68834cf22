import { type Ride, timing } from '@ride/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { HeadlineAmount } from '@/components/common/headline-amount';
import { Notice } from '@/components/common/notice';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import type { DiscardedTap, TapEntry } from '@/services/outbox/store';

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

export function OfflineCashNotice({ amount, currency }: { amount: number; currency: string }): ReactElement {
  const t = useTranslation();
  const money = useFormat().money(amount, currency);
  return (
    <View accessible aria-live="polite">
      <HeadlineAmount amount={money} testID="offline-cash" />
      <AppText kind="small">{t('driver.trip.cashOffline', { amount: money })}</AppText>
    </View>
  );
}

export function QueuedNotice({ taps }: { taps: TapEntry[] }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const seconds = useSecondsLeft(taps[0].at + timing.tapQueueMs);
  const names = [...taps]
    .sort((a, b) => a.firstAt - b.firstAt)
    .map(({ kind }) => t(`common.taps.${kind}`))
    .join(', ');
  const pending = t('driver.trip.pending', { taps: names, time: format.stopwatch(seconds * 1000) });
  const start = taps.find((tap) => tap.kind === 'start');
  const text = start ? `${pending} ${t('driver.pin.unchecked', { pin: start.pin })}` : pending;
  return <Notice icon="cloud-clock-outline" text={text} />;
}

export function ExpiredNotice({ tap: { kind, firstAt } }: { tap: DiscardedTap }): ReactElement {
  const t = useTranslation();
  const values = { tap: t(`common.taps.${kind}`), time: useFormat().clock(firstAt) };
  return <Notice kind="danger" text={t('driver.trip.dropped', values)} />;
}
