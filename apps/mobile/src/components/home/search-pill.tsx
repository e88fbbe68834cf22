import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** Looks like a field, and opens Search. */
export function SearchPill({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.pill,
        { backgroundColor: palette.page, borderColor: palette.hairline },
        pressed && pressedStyle,
      ]}
    >
      <Icon name="magnify" size={24} />
      <AppText kind="heading" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.go, { backgroundColor: palette.gold }]}>
        <Icon name="arrow-right" tone="onGold" />
      </View>
    </Touchable>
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
