import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { pressedStyle, radius, space, touchSize } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When set, the control is a radio button. */
  selected?: boolean;
  /** For choices of which several may be selected. */
  role?: 'checkbox';
}

export function Chip({ label, onPress, icon, selected, role }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role={role ?? (selected === undefined ? 'button' : 'radio')}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        selected
          ? { backgroundColor: palette.gold, borderColor: palette.gold }
          : { backgroundColor: palette.card, borderColor: palette.hairline },
        pressed && pressedStyle,
      ]}
    >
      {icon && <Icon name={icon} size={18} tone={selected ? 'onGold' : 'goldText'} />}
      <AppText
        kind="small"
        weight="medium"
        tone={selected ? 'onGold' : 'text'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchSize,
    maxWidth: 280,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
