import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';

import { setOnline, useConnectivity } from '@/stores/connectivity';
import { startPosition } from '@/stores/position';
import { useSession } from '@/stores/session';

import { api } from './api';
import { reconnectLiveSync } from './live-sync';
import { checkNotifications } from './push-service';
import { suspendServerTime } from './server-time';
import { loadSession, handleSignInLink } from './session-flow';
import { signInBrowser } from './sign-in-browser';

const probeMs = 3000;

function watchNetwork(): () => void {
  // The answer itself is not needed: any answer marks the app as online.
  const probe = (): void => {
    if (!useConnectivity.getState().online) api.getCity().catch(() => undefined);
  };
  const timer = setInterval(probe, probeMs);
  // NetInfo's own check would call a third party, and proves nothing about our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? setOnline(false) : probe(),
  );
  const stopStore = useConnectivity.subscribe(({ online }, before) => {
    if (online === before.online) return;
    onlineManager.setOnline(online);
    if (!online) return;
    reconnectLiveSync();
    void loadSession();
  });
  return () => {
    clearInterval(timer);
    stopNetInfo();
    stopStore();
  };
}

/** Outlives the screens, which Android may end while it keeps the process. */
let resumeServerTime: (() => void) | undefined;

/** For work in the background, between two pieces of which the phone may have slept. */
export function catchUpAfterSleep(): void {
  resumeServerTime?.();
}

function followAppState(state: AppStateStatus): void {
  focusManager.setFocused(state !== 'background');
  if (state === 'background') resumeServerTime = suspendServerTime();
  if (state !== 'active') return;
  catchUpAfterSleep();
  resumeServerTime = undefined;
  if (useSession.getState().status !== 'signed-in') return;
  reconnectLiveSync();
  void loadSession();
  // The user may be back from the system's settings.
  void startPosition(false);
  void checkNotifications(false);
}

function watchForeground(): () => void {
  // A new activity may have said so before its screens were mounted.
  if (AppState.currentState === 'active') followAppState('active');
  const subscription = AppState.addEventListener('change', followAppState);
  return () => subscription.remove();
}

function watchLinks(): () => void {
  // The link that opens a new activity raises no event. At a cold start, restoring the session takes it.
  if (useSession.getState().status === 'signed-out')
    void signInBrowser.consumeLaunchUrl().then(({ url }) => handleSignInLink(url));
  return signInBrowser.onLink((link) => void handleSignInLink(link));
}

/** Reacts to the network, the foreground and incoming links. Returns a function that stops. */
export function watchAppLifecycle(): () => void {
  const stops = [watchNetwork(), watchForeground(), watchLinks()];
  return () => stops.forEach((stop) => stop());
}
