import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { RoundButton } from '@/components/common/round-button';
import { StarAverage } from '@/components/common/stars';
import { Tag } from '@/components/common/tag';
import { MessageButton } from '@/components/messages/message-button';
import { CallButton } from '@/components/safety/call-button';
import { SosButton } from '@/components/safety/sos-button';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';

interface Props {
  ride: Ride;
  mayCancel: boolean;
  onCancel: () => void;
}

export function RiderRow({ ride, mayCancel, onCancel }: Props): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <AppText kind="heading" numberOfLines={2}>
          {ride.rider.name}
        </AppText>
        <View style={styles.facts}>
          <StarAverage rating={ride.rider.ratingAvg} />
          <Tag label={t(`common.${ride.paymentMethod}`)} />
        </View>
        {ride.payout !== null && (
          <AppText kind="small" tone="quiet">
            {t('driver.trip.payout', { amount: format.money(ride.payout, ride.currency) })}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        <MessageButton ride={ride} />
        <CallButton rideId={ride.id} />
        <SosButton rideId={ride.id} />
        <RoundButton
          captioned
          icon="close"
          label={t('driver.cancel.action')}
          disabled={!mayCancel}
          onPress={onCancel}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  person: { flexGrow: 99, flexBasis: 120 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around', gap: space.sm },
});
