import { Component, type ReactElement, type ReactNode } from 'react';

import { useTranslation } from '@/hooks/use-translation';
import { reportCrash } from '@/services/crash-reports';

import { Page } from './page';
import { PillButton } from './pill-button';
import { EmptyState } from './states';

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useTranslation();
  return (
    <Page>
      <EmptyState icon="alert-outline" title={t('common.crash.title')} body={t('common.crash.body')}>
        <PillButton label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Page>
  );
}

/** Reports an error thrown while drawing, and offers to draw the screens again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <ErrorFallback onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
