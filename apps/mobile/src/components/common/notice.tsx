import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

const notices = {
  info: { icon: 'information-outline', fill: 'goldTint', ink: 'goldText' },
  danger: { icon: 'alert-circle-outline', fill: 'dangerTint', ink: 'danger' },
  success: { icon: 'check-circle-outline', fill: 'successTint', ink: 'success' },
} as const;

interface NoticeProps {
  text: string;
  kind?: keyof typeof notices;
  icon?: IconName;
  children?: ReactNode;
}

/** A sentence that stays on the page: a refusal, a warning or a hint. */
export function Notice({ text, kind = 'info', icon, children }: NoticeProps): ReactElement {
  const look = notices[kind];
  return (
    <View
      role={kind === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: usePalette()[look.fill] }]}
    >
      <Icon name={icon ?? look.icon} size={20} tone={look.ink} />
      <View style={styles.noticeWords}>
        <AppText kind="small">{text}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.option },
  noticeWords: { flex: 1, gap: space.sm },
});
