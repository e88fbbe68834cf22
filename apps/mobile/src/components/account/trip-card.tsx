import { useNavigation } from '@react-navigation/native';
import type { VehicleType } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Hairline } from '@/components/common/card';
import { Copy } from '@/components/common/copy';
import { RouteLine } from '@/components/common/route-line';
import { VehicleSideView } from '@/components/svg/vehicle-side-view';
import { space } from '@/constants/look';
import { useFormat } from '@/hooks/use-format';

interface Props {
  rideId: string;
  vehicleType: VehicleType;
  at: number;
  detail: string;
  amount?: string;
  /** Which amount it is, where that is not simply what the user paid. */
  amountNote?: string;
  pickup: string;
  dropoff: string;
  /** The receipt, unless given. */
  onPress?: () => void;
}

export function TripCard({
  rideId,
  vehicleType,
  at,
  detail,
  amount,
  amountNote,
  pickup,
  dropoff,
  onPress,
}: Props): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card onPress={onPress ?? (() => navigation.navigate('Receipt', { rideId }))}>
      <View style={styles.top}>
        <VehicleSideView vehicleType={vehicleType} width={48} />
        <View style={styles.words}>
          <Copy weight="medium">{format.dateTime(at)}</Copy>
          <Copy kind="small" tone="quiet">
            {detail}
          </Copy>
        </View>
        {amount !== undefined && (
          <View style={styles.amount}>
            <Copy weight="semibold">{amount}</Copy>
            {amountNote !== undefined && (
              <Copy kind="caption" tone="quiet">
                {amountNote}
              </Copy>
            )}
          </View>
        )}
      </View>
      <Hairline />
      <RouteLine pickup={pickup} dropoff={dropoff} />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  amount: { alignItems: 'flex-end' },
});
