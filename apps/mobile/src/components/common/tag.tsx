import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';

const tagFills = {
  goldText: 'goldTint',
  success: 'successTint',
  danger: 'dangerTint',
  quiet: 'page',
} as const;

/** A small label that can't be tapped. */
export function Tag({
  label,
  tone = 'goldText',
}: {
  label: string;
  tone?: keyof typeof tagFills;
}): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: usePalette()[tagFills[tone]] }]}>
      <AppText kind="caption" weight="medium" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.pill },
});
