import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/copy';
import { Icon } from '@/components/common/icon';
import { pressedLook, radius, space } from '@/constants/look';
import { usePalette } from '@/hooks/use-palette';

/** Looks like a field, and opens Search. */
export function SearchPill({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.pill,
        { backgroundColor: palette.page, borderColor: palette.hairline },
        pressed && pressedLook,
      ]}
    >
      <Icon name="magnify" size={24} />
      <Copy kind="heading" style={styles.label}>
        {label}
      </Copy>
      <View style={[styles.go, { backgroundColor: palette.gold }]}>
        <Icon name="arrow-right" tone="onGold" />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flex: 1 },
  go: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
