import type { PlaceKind, Stop } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon, IconDisc, type IconName } from '@/components/common/icon';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, space, touchSize } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTranslation } from '@/hooks/use-translation';

export const kindIcons: Record<PlaceKind, IconName> = {
  address: 'map-marker-outline',
  street: 'road-variant',
  district: 'home-city-outline',
  station: 'train',
  bus_stop: 'bus',
  airport: 'airplane',
  hospital: 'hospital-building',
  pharmacy: 'pill',
  school: 'school-outline',
  shop: 'shopping-outline',
  food: 'silverware-fork-knife',
  hotel: 'bed-outline',
  leisure: 'ticket-outline',
  worship: 'hands-pray',
  fuel: 'gas-station-outline',
  place: 'map-marker-outline',
};

interface Props {
  icon: IconName;
  name: string;
  detail?: string;
  distanceM?: number;
  onPress: () => void;
  onSave?: () => void;
}

export function PlaceRow({ icon, name, detail, distanceM, onPress, onSave }: Props): ReactElement {
  const t = useTranslation();
  const format = useFormat();
  const note = [distanceM !== undefined && format.distance(distanceM), detail && format.address(detail)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [styles.main, pressed && pressedStyle]}
      >
        <IconDisc name={icon} />
        <View style={styles.words}>
          <AppText weight="medium" numberOfLines={2}>
            {name}
          </AppText>
          {note !== '' && (
            <AppText kind="small" tone="quiet" numberOfLines={1}>
              {note}
            </AppText>
          )}
        </View>
      </Touchable>
      {onSave && (
        <Touchable
          role="button"
          aria-label={t('booking.search.save', { name })}
          onPress={onSave}
          style={({ pressed }) => [styles.save, pressed && pressedStyle]}
        >
          <Icon name="star-plus-outline" tone="quiet" />
        </Touchable>
      )}
    </View>
  );
}

export function HereRow({ stop, onPress }: { stop: Stop; onPress: () => void }): ReactElement {
  const t = useTranslation();
  return (
    <PlaceRow
      icon="crosshairs-gps"
      name={t('booking.search.useHere')}
      detail={stop.address}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  save: { width: touchSize, height: touchSize, alignItems: 'center', justifyContent: 'center' },
});
