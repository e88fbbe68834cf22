import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { setOnline, useConnectivity } from '@/stores/connectivity';
import { startPosition } from '@/stores/position';
import { useSession } from '@/stores/session';

import { api } from './api';
import { wakeLiveSync } from './live-sync';
import { holdServerTime } from './server-time';
import { loadSession, takeSignInLink } from './session-flow';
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
    wakeLiveSync();
    void loadSession();
  });
  return () => {
    clearInterval(timer);
    stopNetInfo();
    stopStore();
  };
}

function watchForeground(): () => void {
  let catchUp: (() => void) | undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    if (state === 'background') catchUp = holdServerTime();
    if (state !== 'active') return;
    catchUp?.();
    catchUp = undefined;
    if (useSession.getState().status !== 'signed-in') return;
    wakeLiveSync();
    void loadSession();
    // The user may be back from the system's settings.
    void startPosition(false);
  });
  return () => subscription.remove();
}

/** Reacts to the network, the foreground and incoming links. Returns a function that stops. */
export function watchSurroundings(): () => void {
  const stops = [
    watchNetwork(),
    watchForeground(),
    signInBrowser.onLink((link) => void takeSignInLink(link)),
  ];
  return () => stops.forEach((stop) => stop());
}
