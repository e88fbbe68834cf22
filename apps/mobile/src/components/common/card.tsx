import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { pressedStyle, radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { Touchable } from './touchable';

export function Card({ onPress, style, ...rest }: ViewProps & { onPress?: () => void }): ReactElement {
  const look = [styles.card, { backgroundColor: usePalette().card }, style];
  if (!onPress) return <View style={look} {...rest} />;
  return (
    <Touchable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [look, pressed && pressedStyle]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().hairline }} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
});
