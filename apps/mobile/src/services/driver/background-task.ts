import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { restoreSession } from '@/services/session-flow';
import { isOnDuty } from '@/stores/duty';
import { useLive } from '@/stores/live';
import { applyBackgroundReading } from '@/stores/position';

import { locationTask, stopBackgroundLocation } from './background-location';
import { pingIfDue } from './pinger';

// The system may start the app for this alone, with no screen mounted and no timer running.
defineTask<{ locations?: LocationObject[] } | null>(locationTask, async ({ data }) => {
  await restoreSession();
  if (!isOnDuty(useLive.getState())) return stopBackgroundLocation();
  for (const reading of data?.locations ?? []) applyBackgroundReading(reading);
  await pingIfDue();
});
