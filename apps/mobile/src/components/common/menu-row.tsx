import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pressedStyle, radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon, IconDisc, type IconName } from './icon';
import { Touchable } from './touchable';

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  onPress?: () => void;
  /** When set, the control is a radio button. */
  selected?: boolean;
  danger?: boolean;
  disabled?: boolean;
  /** Stands beside the tappable part, so it may hold buttons of its own. */
  trailing?: ReactNode;
}

export function MenuRow({
  label,
  detail,
  icon,
  onPress,
  selected,
  danger,
  disabled,
  trailing,
}: Props): ReactElement {
  const palette = usePalette();
  const isChoice = selected !== undefined;
  const content = (
    <>
      {icon && <IconDisc name={icon} tone={danger ? 'danger' : 'goldText'} />}
      <View style={[styles.words, !icon && styles.indented]}>
        <AppText weight="medium" tone={danger ? 'danger' : 'text'}>
          {label}
        </AppText>
        {Boolean(detail) && (
          <AppText kind="small" tone="quiet">
            {detail}
          </AppText>
        )}
      </View>
      {isChoice && (
        <Icon name={selected ? 'check-circle' : 'circle-outline'} tone={selected ? 'goldText' : 'outline'} />
      )}
      {onPress && !isChoice && !trailing && <Icon name="chevron-right" tone="quiet" />}
    </>
  );
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: palette.card, borderColor: selected ? palette.gold : palette.card },
      ]}
    >
      {onPress ? (
        <Touchable
          role={isChoice ? 'radio' : 'button'}
          aria-checked={selected}
          disabled={disabled}
          onPress={onPress}
          style={({ pressed }) => [styles.main, (pressed || disabled) && pressedStyle]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderRadius: radius.panel + 2,
    borderWidth: 1,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    padding: space.sm,
  },
  words: { flex: 1 },
  indented: { paddingLeft: space.md },
});
