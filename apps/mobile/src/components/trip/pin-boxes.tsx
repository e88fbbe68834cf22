import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

export function PinBoxes({ pin }: { pin: string }): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const digits = [...pin];
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText weight="medium">{t('trip.live.pin')}</AppText>
        <AppText kind="caption" tone="quiet">
          {t('trip.live.pinHelp')}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('trip.live.pinSpoken', { digits: digits.join(' ') })}
        testID="ride-pin"
        style={styles.boxes}
      >
        {digits.map((digit, place) => (
          <View key={place} style={[styles.box, { backgroundColor: palette.goldTint }]}>
            <AppText kind="display" maxFontSizeMultiplier={1.2} style={styles.digit}>
              {digit}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
  boxes: { flexDirection: 'row', gap: space.xs },
  box: {
    minWidth: 38,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  digit: { fontSize: 32, lineHeight: 40 },
});
