import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space } from '@/constants/look';
import { usePalette } from '@/hooks/use-palette';
import { useWords } from '@/hooks/use-words';
import { explain } from '@/utils/explain';

import { Copy } from './copy';
import { IconDisc, type IconName } from './icon';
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

/** Stands in for a query that has no data yet. */
export function UnloadedState({
  query,
}: {
  query: { error: Error | null; refetch: () => unknown };
}): ReactElement {
  return query.error ? <FailedState error={query.error} onRetry={query.refetch} /> : <WaitingState />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xxl },
  words: { gap: space.xs, maxWidth: 300 },
});
