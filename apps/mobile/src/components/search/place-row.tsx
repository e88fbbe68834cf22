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
  /** The position is an estimate. */
  approximate?: boolean;
  onPress: () => void;
  onSave?: () => void;
  onRemove?: () => void;
}

function RowAction({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.action, pressed && pressedStyle]}
    >
      <Icon name={icon} tone="quiet" />
    </Touchable>
  );
}

export function PlaceRow(props: Props): ReactElement {
  const { icon, name, detail, distanceM, approximate, onPress, onSave, onRemove } = props;
  const t = useTranslation();
  const format = useFormat();
  const note = [
    approximate && t('booking.search.approximate'),
    distanceM !== undefined && format.distance(distanceM),
    detail && format.address(detail),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [styles.main, pressed && pressedStyle]}
      >
        <IconDisc name={approximate ? 'map-marker-radius-outline' : icon} />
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
        <RowAction icon="star-plus-outline" label={t('booking.search.save', { name })} onPress={onSave} />
      )}
      {onRemove && (
        <RowAction icon="close" label={t('booking.search.removeRecent', { name })} onPress={onRemove} />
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

export function MapRow({ onPress }: { onPress: () => void }): ReactElement {
  const t = useTranslation();
  return (
    <PlaceRow icon="map-marker-radius-outline" name={t('booking.search.onMap')} onPress={() => onPress()} />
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
  action: { width: touchSize, height: touchSize, alignItems: 'center', justifyContent: 'center' },
});
