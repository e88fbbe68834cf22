import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, space } from '@/constants/look';
import { usePalette } from '@/hooks/use-palette';
import { useWords } from '@/hooks/use-words';
import { explain } from '@/utils/explain';

import { Copy } from './copy';
import { Icon, IconDisc, type IconName } from './icon';
import { PillButton } from './pill-button';

interface BlankProps {
  icon: IconName;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function BlankState({ icon, title, body, children }: BlankProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} size={72} />
      <View style={styles.words}>
        <Copy kind="heading" centered>
          {title}
        </Copy>
        {Boolean(body) && (
          <Copy tone="quiet" centered>
            {body}
          </Copy>
        )}
      </View>
      {children}
    </View>
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const t = useWords();
  return (
    <BlankState icon="cloud-alert-outline" title={t('common.loadFailed')} body={explain(error, t)}>
      <PillButton kind="tinted" label={t('common.retry')} onPress={() => onRetry()} />
    </BlankState>
  );
}

export function WaitingState(): ReactElement {
  const t = useWords();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={usePalette().gold} />
    </View>
  );
}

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
        <Copy kind="small">{text}</Copy>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xxl },
  words: { gap: space.xs, maxWidth: 300 },
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.option },
  noticeWords: { flex: 1, gap: space.sm },
});
