import type { StatementRow } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountLine } from '@/components/booking/amount-line';
import { AppText } from '@/components/common/app-text';
import { Card, Divider } from '@/components/common/card';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOptionText } from '@/hooks/use-option-text';
import { useTranslation } from '@/hooks/use-translation';

import { TripCard } from './trip-card';

/** One change to a driver's balance, line by line, and the balance that it left. */
export function StatementCard({
  row: { at, ride, lines, payout, balance },
}: {
  row: StatementRow;
}): ReactElement {
  const t = useTranslation();
  const optionText = useOptionText();
  const format = useFormat();
  const sums = (
    <>
      <Divider />
      <View style={styles.lines}>
        {lines.map(({ kind, amount }) => (
          <AmountLine
            key={kind}
            quiet
            label={t(`bill.statement.lines.${kind}`)}
            amount={format.money(amount)}
          />
        ))}
        <AmountLine label={t('bill.statement.balance')} amount={format.money(balance)} />
      </View>
    </>
  );
  if (!ride)
    return (
      <Card>
        <View>
          <AppText weight="medium">{format.dateTime(at)}</AppText>
          <AppText kind="small" tone="quiet">
            {t('bill.statement.settlement')}
          </AppText>
        </View>
        {sums}
      </Card>
    );
  return (
    <TripCard
      rideId={ride.rideId}
      vehicleType={ride.vehicleType}
      drawing={ride.option.drawing}
      at={at}
      detail={`${optionText.name(ride.optionId, ride.option)} · ${t(`common.${ride.paymentMethod}`)}`}
      amount={payout === 0 ? undefined : format.money(payout)}
      amountNote={t('trip.receipt.payout')}
      pickup={ride.pickupAddress}
      dropoff={ride.dropoffAddress}
    >
      {sums}
    </TripCard>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs } });
