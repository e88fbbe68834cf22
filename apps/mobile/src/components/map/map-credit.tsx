import { mapCreditUrl } from '@ride/client/map-style';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, radius, space, touchSize } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

import { CREDIT_INSET } from './map-surface';

/** Shown over Google's map too, because routes and addresses come from OpenStreetMap. */
export function MapCredit({ bottom }: { bottom: number }): ReactElement {
  const { card } = usePalette();
  return (
    <Touchable
      role="link"
      onPress={() => void Linking.openURL(mapCreditUrl)}
      style={({ pressed }) => [styles.target, { bottom }, pressed && pressedStyle]}
    >
      <AppText
        kind="caption"
        tone="quiet"
        maxFontSizeMultiplier={1.3}
        style={[styles.words, { backgroundColor: card }]}
      >
        {useTranslation()('map.credit')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: CREDIT_INSET,
    height: touchSize,
    paddingBottom: space.xs,
    justifyContent: 'flex-end',
  },
  words: { fontSize: 10, paddingHorizontal: space.sm, borderRadius: radius.tile, overflow: 'hidden' },
});
