import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cardName } from '@/components/account/payment-rows';
import { AppText } from '@/components/common/app-text';
import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';
import { capText } from '@/utils/ride-account';

/** The booked vehicle, the estimate, the cap and how it is paid. */
export function FareSummary({ ride }: { ride: Ride }): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const method = ride.card ? cardName(ride.card, t) : t('common.cash');
  return (
    <View style={styles.row}>
      <VehicleSideView vehicleType={ride.vehicleType} drawing={ride.option.drawing} width={52} />
      <View style={styles.words}>
        <AppText weight="medium">{method}</AppText>
        <AppText kind="small" tone="quiet">
          {ride.maxFare === null
            ? t('trip.live.uncapped')
            : capText(ride.maxFare, ride.balanceDue, t, (amount) => format.money(amount, ride.currency))}
        </AppText>
      </View>
      <AppText kind="heading" weight="semibold">
        {format.money(ride.estimate.total, ride.currency)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
