import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/common/app-text';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const holdMs = 1500;
// The fill tells how long to keep holding, so it runs with reduced motion too.
const filling = { duration: holdMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Acts only after a long press, so that a pocket or a slip can't set it off. */
export function HoldButton({ label, onHeld }: { label: string; onHeld: () => void }): ReactElement {
  const palette = usePalette();
  const share = useSharedValue(0);
  const fill = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onHeld}
      delayLongPress={holdMs}
      onPressIn={() => share.set(withTiming(1, filling))}
      onPressOut={() => share.set(withTiming(0))}
      onLongPress={onHeld}
      style={[styles.pill, { backgroundColor: palette.danger }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: palette.text }, fill]} />
      <AppText kind="heading" weight="semibold" tone="inverse" centered>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.35 },
});
