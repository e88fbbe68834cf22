import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

/** A light that sweeps to and fro while requests can reach the driver. */
export function ScanningBar(): ReactElement {
  const palette = usePalette();
  const sweep = useSharedValue(0);
  useEffect(() => {
    sweep.set(withRepeat(withTiming(1, { duration: 1600 }), -1, true));
    return () => cancelAnimation(sweep);
  }, [sweep]);
  const moving = useAnimatedStyle(() => ({ transform: [{ translateX: `${sweep.get() * 300}%` }] }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: palette.goldTint }]}>
      <Animated.View style={[styles.bar, styles.light, { backgroundColor: palette.gold }, moving]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.pill },
  light: { width: '25%' },
});
