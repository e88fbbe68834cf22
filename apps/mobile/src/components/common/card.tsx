import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { pressedLook, radius, space } from '@/constants/look';
import { usePalette } from '@/hooks/use-palette';

export function Card({ onPress, style, ...rest }: ViewProps & { onPress?: () => void }): ReactElement {
  const look = [styles.card, { backgroundColor: usePalette().card }, style];
  if (!onPress) return <View style={look} {...rest} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [look, pressed && pressedLook]}
      {...rest}
    />
  );
}

export function Hairline(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().hairline }} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
});
