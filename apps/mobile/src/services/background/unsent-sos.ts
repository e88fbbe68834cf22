import NetInfo from '@react-native-community/netinfo';
import { bearerHeader } from '@ride/client';
import { routes } from '@ride/contract';
import { File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

import { serverAddress } from '@/constants/server-address';
import { flushOutbox } from '@/services/outbox/outbox';
import { sosRequest } from '@/services/outbox/sos-sender';
import { type SosEntry, useOutbox } from '@/services/outbox/store';
import { credentials } from '@/services/tokens';
import { useBackground } from '@/stores/background';

// Behind the dialler, location fixes drive the outbox. This is for a phone that has none.

const slowFailureMs = 2000;

function unsentSos(): SosEntry | undefined {
  return useOutbox.getState().entries.find((entry) => entry.kind === 'sos');
}

/** iOS suspends the app, but goes on with an upload until it gets through. The key makes both copies one report. */
async function uploadBySystem(entry: SosEntry, signal: AbortSignal): Promise<void> {
  const { rideId, ...body } = sosRequest(entry);
  const token = await credentials.accessToken();
  const file = new File(Paths.cache, `sos-${entry.key}.json`);
  file.write(JSON.stringify(body));
  try {
    await file.upload(serverAddress + routes.raiseSos.path.replace(':rideId', rideId), {
      sessionType: 'background',
      headers: { 'content-type': 'application/json', ...bearerHeader(token) },
      signal,
    });
  } finally {
    file.delete();
  }
}

/** It starts with the SOS, since iOS may put off an upload that was started from the background. */
function handOverToSystem(): () => void {
  let upload: { key: string; controller: AbortController } | undefined;
  function follow(): void {
    const entry = unsentSos();
    if (entry?.key === upload?.key) return;
    upload?.controller.abort();
    upload = undefined;
    if (!entry || useBackground.getState().status === 'running') return;
    upload = { key: entry.key, controller: new AbortController() };
    // The outbox keeps its own copy, whatever becomes of this one.
    uploadBySystem(entry, upload.controller.signal).catch(() => undefined);
  }
  follow();
  const unsubscribe = useOutbox.subscribe(follow);
  return () => {
    unsubscribe();
    upload?.controller.abort();
  };
}

/** Android stops the timers, but still reports the network and times requests out, which sets the pace. */
function retryWithoutTimers(): () => void {
  async function retry(): Promise<void> {
    if (!unsentSos() || AppState.currentState === 'active') return;
    const startedAt = Date.now();
    await flushOutbox();
    if (Date.now() - startedAt >= slowFailureMs) void retry();
  }
  const appState = AppState.addEventListener('change', retry);
  const stopNetInfo = NetInfo.addEventListener(retry);
  return () => {
    appState.remove();
    stopNetInfo();
  };
}

/** Gets an SOS out during the call, also with location refused. Returns a function that stops. */
export function followUnsentSos(): () => void {
  return Platform.OS === 'ios' ? handOverToSystem() : retryWithoutTimers();
}
