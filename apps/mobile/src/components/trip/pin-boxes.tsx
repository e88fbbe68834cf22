import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/copy';
import { radius, space } from '@/constants/look';
import { usePalette } from '@/hooks/use-palette';
import { useWords } from '@/hooks/use-words';

export function PinBoxes({ pin }: { pin: string }): ReactElement {
  const t = useWords();
  const palette = usePalette();
  const digits = [...pin];
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Copy weight="medium">{t('trip.live.pin')}</Copy>
        <Copy kind="caption" tone="quiet">
          {t('trip.live.pinHelp')}
        </Copy>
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
            <Copy kind="display" maxFontSizeMultiplier={1.2} style={styles.digit}>
              {digit}
            </Copy>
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
