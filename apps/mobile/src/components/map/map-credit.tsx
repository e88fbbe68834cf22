import { mapCreditUrl } from '@ride/client/map-style';
import type { ReactElement } from 'react';
import { Linking, Pressable, StyleSheet } from 'react-native';

import { Copy } from '@/components/common/copy';
import { pressedLook, radius, space, touchSize } from '@/constants/look';
import { usePalette } from '@/hooks/use-palette';
import { useWords } from '@/hooks/use-words';

import { CREDIT_INSET } from './map-surface';

/** Shown over Google's map too, because routes and addresses come from OpenStreetMap. */
export function MapCredit({ bottom }: { bottom: number }): ReactElement {
  const { card } = usePalette();
  return (
    <Pressable
      role="link"
      onPress={() => void Linking.openURL(mapCreditUrl)}
      style={({ pressed }) => [styles.target, { bottom }, pressed && pressedLook]}
    >
      <Copy
        kind="caption"
        tone="quiet"
        maxFontSizeMultiplier={1.3}
        style={[styles.words, { backgroundColor: card }]}
      >
        {useWords()('map.credit')}
      </Copy>
    </Pressable>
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
