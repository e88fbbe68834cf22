import { timing } from '@ride/contract';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/common/app-text';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { serverNow } from '@/services/server-time';

import { useSecondsLeft } from '../use-seconds-left';

const Arc = Animated.createAnimatedComponent(Circle);
const size = 68;
const thickness = 6;
const ring = { cx: size / 2, cy: size / 2, r: (size - thickness) / 2, strokeWidth: thickness, fill: 'none' };
const length = 2 * Math.PI * ring.r;
const urgentSeconds = 5;

function spentShare(expiresAt: number): number {
  return 1 - Math.min(1, Math.max(0, (expiresAt - serverNow()) / timing.offerMs));
}

export function CountdownRing({ expiresAt }: { expiresAt: number }): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const still = useReducedMotion();
  const seconds = Math.min(useSecondsLeft(expiresAt), timing.offerMs / 1000);
  const spent = useSharedValue(spentShare(expiresAt));

  // Set afresh each second, so that the ring is right after a spell in the background, and steps when motion is reduced.
  useEffect(() => {
    spent.set(spentShare(expiresAt));
    if (!still)
      spent.set(
        withTiming(1, {
          duration: expiresAt - serverNow(),
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
  }, [expiresAt, seconds, spent, still]);

  const arc = useAnimatedProps(() => ({ strokeDashoffset: spent.get() * length }));
  const urgent = seconds <= urgentSeconds;
  return (
    <View
      accessible
      role="timer"
      aria-label={t('driver.request.secondsLeft', { count: seconds })}
      style={styles.ring}
    >
      <View style={styles.dial}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={palette.hairline} />
          <Arc
            {...ring}
            stroke={urgent ? palette.danger : palette.gold}
            strokeLinecap="round"
            strokeDasharray={length}
            animatedProps={arc}
          />
        </Svg>
      </View>
      <AppText
        kind="title"
        weight="semibold"
        tone={urgent ? 'danger' : 'text'}
        maxFontSizeMultiplier={1.3}
        style={styles.digits}
      >
        {seconds}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: size, height: size, alignItems: 'center', justifyContent: 'center' },
  dial: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
