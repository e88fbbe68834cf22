import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { catchUpAfterSleep } from '@/services/app-lifecycle';
import { pingIfDue } from '@/services/driver/pinger';
import { pollIfDue, reviveSocket } from '@/services/live-sync';
import { flushOutbox } from '@/services/outbox/outbox';
import { restoreSession } from '@/services/session-flow';
import { useBackground } from '@/stores/background';
import { isOnDuty } from '@/stores/duty';
import { useLive } from '@/stores/live';
import { applyBackgroundReading } from '@/stores/position';
import { useSession } from '@/stores/session';

import { currentPurpose } from './keep-running';
import { locationTask, stopLocationUpdates } from './location-updates';
import { postponeReminder } from './reminder';

/** What timers do in the foreground. Android stops them behind another app, such as the dialler. */
async function doTimersWork(): Promise<void> {
  postponeReminder();
  reviveSocket();
  await Promise.all([flushOutbox(), isOnDuty(useLive.getState()) ? pingIfDue() : pollIfDue()]);
}

// The system may start the app for this alone, with no screen mounted.
defineTask<{ locations?: LocationObject[] } | null>(locationTask, async ({ data }) => {
  const startedForThis = useSession.getState().status === 'starting';
  await restoreSession();
  if (!currentPurpose()) return stopLocationUpdates();
  catchUpAfterSleep();
  if (data?.locations) useBackground.setState({ status: 'running' });
  for (const reading of data?.locations ?? []) applyBackgroundReading(reading);
  if (AppState.currentState === 'active') return;
  const work = doTimersWork();
  // On Android each run is an expedited job, of which an app gets 30 minutes a day, so it doesn't wait for the
  // network: the foreground service keeps the process. Only an app that was started for the job ends with it.
  if (startedForThis) await work;
});
