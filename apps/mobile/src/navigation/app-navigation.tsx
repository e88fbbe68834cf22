import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { dismissConfirm } from '@/components/common/confirm-dialog';
import { Page } from '@/components/common/page';
import { PillButton } from '@/components/common/pill-button';
import { ErrorState, LoadingState } from '@/components/common/states';
import { SosSheetHost } from '@/components/safety/sos-sheet';
import { useBrowserBack } from '@/hooks/use-browser-back';
import { useDemoPosition } from '@/hooks/use-demo-position';
import { useDriverSignUp } from '@/hooks/use-driver-sign-up';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { useService } from '@/hooks/use-service';
import { useTranslation } from '@/hooks/use-translation';
import { loadSession, signOut } from '@/services/session-flow';
import { useLive } from '@/stores/live';
import { startPosition, stopPosition } from '@/stores/position';
import { type SessionState, useSession } from '@/stores/session';

import { followMessageTaps, followRide, navigationRef, routeOfRide } from './follow-ride';
import { MainStack, type Stage } from './main-stack';
import { StatusBanners } from './status-banners';

function stageOf({ status, account, city }: SessionState): Stage | 'loading' {
  if (status === 'signed-out') return status;
  if (status === 'starting' || !account || !city) return 'loading';
  return account.name && account.phone ? 'ready' : 'new-account';
}

/** Signed in, with the account still to be fetched. */
function LoadingAccount(): ReactElement {
  const t = useTranslation();
  const failure = useSession((state) => state.failure);
  if (!failure) return <LoadingState />;
  return (
    <Page footer={<PillButton kind="link" label={t('account.menu.signOut')} onPress={signOut} />}>
      <ErrorState error={failure} onRetry={loadSession} />
    </Page>
  );
}

/** What runs for as long as the main screens are shown. */
function SessionEffects(): null {
  useDemoPosition();
  useDriverSignUp();
  useEffect(() => followRide(), []);
  useEffect(() => followMessageTaps(), []);
  useEffect(() => {
    void startPosition();
    return () => {
      stopPosition();
      dismissConfirm();
    };
  }, []);
  return null;
}

function Screens({ stage }: { stage: Stage }): ReactElement {
  const { name } = useService();
  const palette = usePalette();
  const dark = useScheme() === 'dark';
  const [current, setCurrent] = useState<string>();
  const [initialState] = useState(() => {
    const { ride, dismissedRideId } = useLive.getState();
    const route = stage === 'ready' && ride?.id !== dismissedRideId && routeOfRide(ride);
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
  const [stepsBack, setStepsBack] = useState(0);
  useBrowserBack(stepsBack, navigationRef.goBack);
  function onScreenChange(): void {
    setCurrent(navigationRef.getCurrentRoute()?.name);
    const { index = 0, routes = [] } = navigationRef.getRootState() ?? {};
    // From any other tab, Back leads to the first.
    setStepsBack(index + (routes[0]?.state?.index ? 1 : 0));
  }

  return (
    <StatusBanners current={current}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        initialState={initialState}
        documentTitle={{ formatter: () => name }}
        onReady={onScreenChange}
        onStateChange={onScreenChange}
      >
        <MainStack stage={stage} />
      </NavigationContainer>
      {stage === 'ready' && <SessionEffects />}
      {stage === 'ready' && <SosSheetHost />}
    </StatusBanners>
  );
}

export function AppNavigation(): ReactElement {
  const stage = useSession(stageOf);
  // The key drops every screen at once on a sign-out, before any can draw without an account.
  return stage === 'loading' ? <LoadingAccount /> : <Screens key={stage} stage={stage} />;
}
