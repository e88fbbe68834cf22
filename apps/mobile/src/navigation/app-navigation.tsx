import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { withdrawQuestion } from '@/components/common/question';
import { FailedState, WaitingState } from '@/components/common/states';
import { useDemoPosition } from '@/hooks/use-demo-position';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { useWords } from '@/hooks/use-words';
import { loadSession, signOut } from '@/services/session-flow';
import { useLive } from '@/stores/live';
import { startPosition, stopPosition } from '@/stores/position';
import { type SessionState, useSession } from '@/stores/session';

import { followRide, navigationRef, routeOfRide } from './follow-ride';
import { MainStack, type Stage } from './main-stack';
import { TopStrips } from './top-strips';

function stageOf({ status, account, city }: SessionState): Stage | 'loading' {
  if (status === 'signed-out') return status;
  if (status === 'starting' || !account || !city) return 'loading';
  return account.name && account.phone ? 'ready' : 'new-account';
}

/** Signed in, with the account still to be fetched. */
function Arriving(): ReactElement {
  const t = useWords();
  const failure = useSession((state) => state.failure);
  if (!failure) return <WaitingState />;
  return (
    <Page footer={<PillButton kind="link" label={t('account.menu.signOut')} onPress={signOut} />}>
      <FailedState error={failure} onRetry={loadSession} />
    </Page>
  );
}

/** What runs for as long as the main screens are shown. */
function Errands(): null {
  useDemoPosition();
  useEffect(() => followRide(), []);
  useEffect(() => {
    void startPosition();
    return () => {
      stopPosition();
      withdrawQuestion();
    };
  }, []);
  return null;
}

function Screens({ stage }: { stage: Stage }): ReactElement {
  const t = useWords();
  const palette = usePalette();
  const dark = useScheme() === 'dark';
  const [current, setCurrent] = useState<string>();
  const [initialState] = useState(() => {
    const route = stage === 'ready' && routeOfRide(useLive.getState().ride);
    return route ? { index: 1, routes: [{ name: 'Tabs' }, route] } : undefined;
  });
  const theme = useMemo(() => {
    const {
      page: background,
      card,
      text,
      hairline: border,
      goldText: primary,
      danger: notification,
    } = palette;
    return { ...DefaultTheme, dark, colors: { background, card, text, border, primary, notification } };
  }, [palette, dark]);
  const noteScreen = (): void => setCurrent(navigationRef.getCurrentRoute()?.name);

  return (
    <TopStrips current={current}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={initialState}
        documentTitle={{ formatter: () => t('common.appName') }}
        onReady={noteScreen}
        onStateChange={noteScreen}
      >
        <MainStack stage={stage} />
      </NavigationContainer>
      {stage === 'ready' && <Errands />}
    </TopStrips>
  );
}

export function AppNavigation(): ReactElement {
  const stage = useSession(stageOf);
  // The key drops every screen at once on a sign-out, before any can draw without an account.
  return stage === 'loading' ? <Arriving /> : <Screens key={stage} stage={stage} />;
}
