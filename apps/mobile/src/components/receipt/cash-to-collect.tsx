import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { HeadlineAmount } from '@/components/common/headline-amount';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { useUnsentCash } from '@/services/outbox/cash';
import { useLive } from '@/stores/live';

interface Props {
  rideId: string;
  /** From the receipt. What an operator adds to the fare is on the rider's balance, and must not be taken too. */
  booked?: number;
}

/** Leads the driver's last screen. It is read from the phone, so it is there offline and after a restart. */
export function CashToCollect({ rideId, booked }: Props): ReactElement | null {
  const t = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const ride = useLive((live) => (live.ride?.id === rideId ? live.ride : null));
  const unsent = useUnsentCash(rideId) ?? null;
  if (ride?.viewer !== 'driver' || ride.paymentMethod !== 'cash' || ride.finalFare === null) return null;
  const taken = ride.cashCollected ?? unsent;
  if (taken === 0) return null;
  const money = (amount: number): string => format.money(amount, ride.currency);
  return (
    <Card style={[styles.card, { backgroundColor: palette.gold }]}>
      <AppText kind="heading" tone="onGold" role="heading" centered>
        {t(taken === null ? 'trip.receipt.cashToCollect' : 'cash.paid')}
      </AppText>
      <HeadlineAmount
        huge
        tone="onGold"
        amount={money(taken ?? booked ?? ride.finalFare + ride.balanceDue)}
        testID="receipt-total"
      />
      {taken === null && ride.balanceDue !== 0 && (
        <AppText tone="onGold" centered>
          {ride.balanceDue > 0
            ? t('bill.withBalance', { amount: money(ride.balanceDue) })
            : `${t('bill.charges.credit_used')}: ${money(ride.balanceDue)}`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', gap: 0, paddingVertical: space.xxl } });
