import { useNavigation } from '@react-navigation/native';
import type { Drawing, VehicleType } from '@ride/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Card, Divider } from '@/components/common/card';
import { RouteLine } from '@/components/common/route-line';
import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

interface Props {
  rideId: string;
  vehicleType: VehicleType;
  drawing: Drawing;
  at: number;
  detail: string;
  amount?: string;
  /** Which amount it is, where that is not simply what the user paid. */
  amountNote?: string;
  pickup: string;
  dropoff: string;
  /** The receipt, unless given. */
  onPress?: () => void;
  children?: ReactNode;
}

export function TripCard({
  rideId,
  vehicleType,
  drawing,
  at,
  detail,
  amount,
  amountNote,
  pickup,
  dropoff,
  onPress,
  children,
}: Props): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card onPress={onPress ?? (() => navigation.navigate('Receipt', { rideId }))}>
      <View style={styles.top}>
        <VehicleSideView vehicleType={vehicleType} drawing={drawing} width={48} />
        <View style={styles.words}>
          <AppText weight="medium">{format.dateTime(at)}</AppText>
          <AppText kind="small" tone="quiet">
            {detail}
          </AppText>
        </View>
        {amount !== undefined && (
          <View style={styles.amount}>
            <AppText weight="semibold">{amount}</AppText>
            {amountNote !== undefined && (
              <AppText kind="caption" tone="quiet">
                {amountNote}
              </AppText>
            )}
          </View>
        )}
      </View>
      <Divider />
      <RouteLine pickup={pickup} dropoff={dropoff} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  amount: { alignItems: 'flex-end' },
});
