import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { usePalette } from '@/hooks/use-palette';

export const PULSE_SIZE = 260;
const PHASES = [0.15, 0.48, 0.81];
const PERIOD_MS = 3000;

function Ring({ clock, phase }: { clock: SharedValue<number>; phase: number }): ReactElement {
  const { gold, goldTint } = usePalette();
  const spreading = useAnimatedStyle(() => {
    const age = (clock.get() + phase) % 1;
    return { opacity: 1 - age * age, transform: [{ scale: 1 - (1 - age) ** 1.6 }] };
  });
  return <Animated.View style={[styles.ring, { borderColor: gold, backgroundColor: goldTint }, spreading]} />;
}

/** With reduced motion the rings stand still. */
export function PulseRings(): ReactElement {
  const isStill = useReducedMotion();
  const clock = useSharedValue(0);
  useEffect(() => {
    if (!isStill) clock.set(withRepeat(withTiming(1, { duration: PERIOD_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(clock);
  }, [clock, isStill]);

  return (
    <View testID="pulse-rings" style={styles.rings}>
      {PHASES.map((phase) => (
        <Ring key={phase} clock={clock} phase={phase} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rings: { width: PULSE_SIZE, height: PULSE_SIZE, pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    width: PULSE_SIZE,
    height: PULSE_SIZE,
    borderRadius: PULSE_SIZE / 2,
    borderWidth: 2,
  },
});
