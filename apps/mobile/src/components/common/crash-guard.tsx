import { Component, type ReactElement, type ReactNode } from 'react';

import { useWords } from '@/hooks/use-words';
import { reportCrash } from '@/services/crash-reports';

import { Page } from './page';
import { PillButton } from './pill-button';
import { BlankState } from './states';

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useWords();
  return (
    <Page>
      <BlankState icon="alert-outline" title={t('common.crash.title')} body={t('common.crash.body')}>
        <PillButton label={t('common.retry')} onPress={onRetry} />
      </BlankState>
    </Page>
  );
}

/** Reports an error thrown while drawing, and offers to draw the screens again. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
