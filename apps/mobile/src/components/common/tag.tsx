import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/look';
import { usePalette } from '@/hooks/use-palette';

import { Copy } from './copy';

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
      <Copy kind="caption" weight="medium" tone={tone}>
        {label}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.pill },
});
