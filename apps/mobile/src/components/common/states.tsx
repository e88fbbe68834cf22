import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useTranslation } from '@/hooks/use-translation';
import { errorMessage } from '@/utils/error-message';

import { AppText } from './app-text';
import { IconDisc, type IconName } from './icon';
import { PillButton } from './pill-button';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc name={icon} size={72} />
      <View style={styles.words}>
        <AppText kind="heading" centered>
          {title}
        </AppText>
        {Boolean(body) && (
          <AppText tone="quiet" centered>
            {body}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const t = useTranslation();
  return (
    <EmptyState icon="cloud-alert-outline" title={t('common.loadFailed')} body={errorMessage(error, t)}>
      <PillButton kind="tinted" label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  );
}

export function LoadingState(): ReactElement {
  const t = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" aria-label={t('common.loading')} color={usePalette().gold} />
    </View>
  );
}

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({
  query,
}: {
  query: { error: Error | null; refetch: () => unknown };
}): ReactElement {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.xxl },
  words: { gap: space.xs, maxWidth: 300 },
});
