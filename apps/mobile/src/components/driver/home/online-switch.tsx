import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Touchable } from '@/components/common/touchable';
import { pressedStyle, radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';

interface Props {
  online: boolean;
  /** False while going online is blocked. A tap then shows the reason. */
  ready: boolean;
  busy: boolean;
  onToggle: () => void;
}

const knobSize = 52;

/** One large switch: the knob sits left while offline and right while online. */
export function OnlineSwitch({ online, ready, busy, onToggle }: Props): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const inviting = !online && ready;
  const track = inviting
    ? { backgroundColor: palette.gold, borderColor: palette.gold }
    : { backgroundColor: palette.page, borderColor: palette.outline };
  const restingKnob = inviting ? palette.onGold : palette.quiet;
  const knobInk = inviting ? 'gold' : 'inverse';
  return (
    <Touchable
      role="switch"
      aria-label={t('driver.home.toggle')}
      aria-checked={online}
      aria-busy={busy}
      disabled={busy}
      onPress={onToggle}
      style={({ pressed }) => [styles.track, track, online && styles.flipped, pressed && pressedStyle]}
    >
      <View style={[styles.knob, { backgroundColor: online ? palette.success : restingKnob }]}>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[knobInk]} />
        ) : (
          <Icon name="power" size={28} tone={knobInk} />
        )}
      </View>
      <AppText
        kind="heading"
        weight="semibold"
        tone={inviting ? 'onGold' : 'text'}
        centered
        style={styles.label}
      >
        {t(online ? 'driver.home.goOffline' : 'driver.home.goOnline')}
      </AppText>
      <View style={styles.balance} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    padding: 5,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  flipped: { flexDirection: 'row-reverse' },
  knob: {
    width: knobSize,
    height: knobSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  label: { flex: 1 },
  balance: { width: knobSize },
});
