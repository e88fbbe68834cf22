import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { pressedStyle, radius, softShadow, space, type Tone, touchSize } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const kinds: Record<'floating' | 'tinted' | 'danger' | 'bare', { fill?: Tone; ink: Tone }> = {
  floating: { fill: 'card', ink: 'text' },
  tinted: { fill: 'goldTint', ink: 'goldText' },
  danger: { fill: 'dangerTint', ink: 'danger' },
  bare: { ink: 'text' },
};

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  kind?: keyof typeof kinds;
  /** Prints the label under the disc. */
  captioned?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RoundButton({
  icon,
  label,
  kind = 'tinted',
  captioned,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const { fill, ink } = kinds[kind];
  const size = kind === 'bare' ? touchSize : 48;
  return (
    <Touchable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.button, (pressed || rest.disabled) && pressedStyle, style]}
      {...rest}
    >
      <View
        style={[
          styles.disc,
          { width: size, height: size },
          fill && { backgroundColor: palette[fill] },
          kind === 'floating' && softShadow,
        ]}
      >
        <Icon name={icon} size={24} tone={rest.disabled && kind === 'bare' ? 'outline' : ink} />
      </View>
      {captioned && (
        <AppText kind="caption" weight="medium" centered>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: space.xs },
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
