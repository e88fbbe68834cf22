import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { Copy } from '@/components/common/copy';
import { StarAverage } from '@/components/common/stars';
import { space } from '@/constants/look';
import { usePalette } from '@/hooks/use-palette';
import { useWords } from '@/hooks/use-words';

/** Who is coming, and the plate to look for. */
export function DriverIdentity({ driver }: { driver: NonNullable<Ride['driver']> }): ReactElement {
  const t = useWords();
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <Avatar name={driver.name} photoId={driver.photoId} size={48} />
        <View style={styles.words}>
          <Copy weight="semibold" numberOfLines={2}>
            {driver.name}
          </Copy>
          <StarAverage rating={driver.ratingAvg} />
        </View>
      </View>
      <View style={styles.vehicle}>
        <View style={[styles.plate, { borderColor: palette.text, backgroundColor: palette.page }]}>
          <Copy
            kind="heading"
            weight="bold"
            accessibilityLabel={t('trip.live.plate', { plate: driver.plate })}
            style={styles.plateText}
          >
            {driver.plate}
          </Copy>
        </View>
        <Copy kind="small" tone="quiet" numberOfLines={2} style={styles.make}>
          {driver.make}
        </Copy>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, alignItems: 'flex-start' },
  vehicle: { maxWidth: '55%', alignItems: 'flex-end', gap: 2 },
  plate: { paddingHorizontal: space.sm, paddingVertical: 2, borderWidth: 1.5, borderRadius: 6 },
  plateText: { letterSpacing: 0.5 },
  make: { textAlign: 'right' },
});
