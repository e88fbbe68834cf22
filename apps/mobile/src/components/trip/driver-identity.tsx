import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Avatar } from '@/components/common/avatar';
import { StarAverage } from '@/components/common/stars';
import { space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { vehicleName } from '@/utils/vehicle-name';

/** Who is coming, and the plate to look for. */
export function DriverIdentity({ driver }: { driver: NonNullable<Ride['driver']> }): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <Avatar name={driver.name} photoId={driver.photoId} size={48} />
        <View style={styles.words}>
          <AppText weight="semibold" numberOfLines={2}>
            {driver.name}
          </AppText>
          <View style={styles.record}>
            <StarAverage rating={driver.ratingAvg} />
            {Boolean(driver.trips) && (
              <AppText kind="small" tone="quiet">
                {t('pickup.trips', { count: driver.trips ?? 0 })}
              </AppText>
            )}
          </View>
        </View>
      </View>
      <View style={styles.vehicle}>
        <View style={[styles.plate, { borderColor: palette.text, backgroundColor: palette.page }]}>
          <AppText
            kind="heading"
            weight="bold"
            accessibilityLabel={t('trip.live.plate', { plate: driver.plate })}
            style={styles.plateText}
          >
            {driver.plate}
          </AppText>
        </View>
        <AppText kind="small" tone="quiet" numberOfLines={2} style={styles.make}>
          {vehicleName(driver, t)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, alignItems: 'flex-start' },
  record: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  vehicle: { maxWidth: '48%', alignItems: 'flex-end', gap: 2 },
  plate: { paddingHorizontal: space.sm, paddingVertical: 2, borderWidth: 1.5, borderRadius: 6 },
  plateText: { letterSpacing: 0.5 },
  make: { textAlign: 'right' },
});
