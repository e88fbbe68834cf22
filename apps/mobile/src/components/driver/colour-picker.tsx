import { type VehicleColour, vehicleColours } from '@ride/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

/** Paint, so the same in both themes. */
const paints: Record<VehicleColour, string> = {
  white: '#FFFFFF',
  silver: '#C9CDD2',
  grey: '#74787E',
  black: '#111111',
  blue: '#2B5FB8',
  green: '#2F7D45',
  yellow: '#F2C718',
  orange: '#EE7F1B',
  red: '#C62828',
  brown: '#79523A',
};

interface Props {
  value: VehicleColour | undefined;
  onChange: (colour: VehicleColour) => void;
  isMissing?: boolean;
}

export function ColourPicker({ value, onChange, isMissing }: Props): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.picker}>
      <AppText kind="small" weight="medium" style={styles.note}>
        {t('pickup.colour.label')}
      </AppText>
      <View role="radiogroup" aria-label={t('pickup.colour.label')} style={styles.grid}>
        {vehicleColours.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={t(`pickup.colour.names.${colour}`)}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={({ pressed }) => [
              styles.choice,
              colour === value && { backgroundColor: palette.goldTint, borderColor: palette.gold },
              pressed && pressedStyle,
            ]}
          >
            <View
              style={[styles.swatch, { backgroundColor: paints[colour], borderColor: palette.outline }]}
            />
            <AppText kind="caption" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(`pickup.colour.names.${colour}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      {isMissing && (
        <AppText kind="small" tone="danger" role="alert" style={styles.note}>
          {t('pickup.colour.choose')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.xs },
  note: { paddingHorizontal: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    width: '20%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.tile,
  },
  swatch: { width: 28, height: 28, borderWidth: 1, borderRadius: radius.pill },
});
