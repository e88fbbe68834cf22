import type { Receipt, TripSize } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FareLines } from '@/components/booking/fare-lines';
import { AppText } from '@/components/common/app-text';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { fareReasons } from '@/utils/fare-difference';

import { ReceiptSection } from './receipt-section';

function Column({ title, amount, size }: { title: string; amount: string; size: TripSize }): ReactElement {
  const format = useFormat();
  return (
    <View accessible style={[styles.column, { backgroundColor: usePalette().page }]}>
      <AppText kind="small" tone="quiet">
        {title}
      </AppText>
      <AppText kind="heading" weight="semibold">
        {amount}
      </AppText>
      <AppText
        kind="small"
        tone="quiet"
      >{`${format.distance(size.distanceM)} · ${format.duration(size.durationS)}`}</AppText>
    </View>
  );
}

/** The final fare line by line, and beside its estimate. */
export function FareSections({
  receipt: { ride, final, actual, account },
}: {
  receipt: Receipt;
}): ReactElement | null {
  const t = useTranslation();
  const format = useFormat();
  if (!final || !actual) return null;
  const money = (amount: number): string => format.money(amount, ride.currency);
  const isWholeBill = (account?.total ?? final.total) === final.total;
  return (
    <>
      <ReceiptSection title={t('trip.receipt.fare')}>
        <FareLines
          fare={final}
          isHeld={ride.heldFare > 0}
          rates={ride.rates}
          size={actual}
          surgeBp={ride.surgeBp}
          currency={ride.currency}
          totalLabel={t(isWholeBill ? 'booking.fare.total' : 'trip.receipt.fare')}
        />
      </ReceiptSection>
      <ReceiptSection title={t('trip.receipt.compare')}>
        <View style={styles.columns}>
          <Column
            title={t('trip.receipt.estimated')}
            amount={money(ride.estimate.total)}
            size={ride.planned}
          />
          <Column title={t('trip.receipt.final')} amount={money(final.total)} size={actual} />
        </View>
        <AppText kind="small">
          {fareReasons(ride, final, actual.trusted)
            .map(({ reason, amount }) => t(`trip.receipt.why.${reason}`, { amount: money(amount) }))
            .join(' ')}
        </AppText>
      </ReceiptSection>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.sm },
  column: { flex: 1, padding: space.md, borderRadius: radius.option },
});
