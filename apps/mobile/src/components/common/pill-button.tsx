import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { pressedStyle, radius, space, type Tone, touchSize } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const kinds = {
  primary: { fill: 'gold', ink: 'onGold' },
  tinted: { fill: 'goldTint', ink: 'goldText' },
  outline: { edge: 'outline', ink: 'text' },
  danger: { edge: 'danger', ink: 'danger' },
  destructive: { fill: 'danger', ink: 'inverse' },
  link: { ink: 'goldText' },
} satisfies Record<string, Paint>;

interface Paint {
  fill?: Tone;
  edge?: Tone;
  ink: Tone;
}

const heights = { small: touchSize, regular: 52, large: 64 };

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  kind?: keyof typeof kinds;
  size?: keyof typeof heights;
  icon?: IconName;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  kind = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const own: Paint = kinds[kind];
  const { fill, edge, ink }: Paint = disabled
    ? { fill: own.fill && 'hairline', edge: own.edge && 'hairline', ink: 'quiet' }
    : own;
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={({ pressed }) => [
        styles.pill,
        { minHeight: heights[size] },
        fill && { backgroundColor: palette[fill] },
        edge && { borderColor: palette[edge], borderWidth: 1 },
        pressed && pressedStyle,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={ink} />
      )}
      <AppText
        kind={size === 'large' ? 'heading' : 'body'}
        weight="semibold"
        tone={ink}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
