import { timing } from '@ride/contract';
import * as Location from 'expo-location';
import { AppState } from 'react-native';

import { palettes } from '@/constants/theme';
import { t } from '@/locales/i18n';
import { useDutyHealth } from '@/stores/duty';

export const locationTask = 'driver-position';

/** One call at a time, so that a stop can't overtake a start. */
let queue: Promise<unknown> = Promise.resolve();

async function start(): Promise<void> {
  // Android starts a foreground service only from the foreground. One that is running goes on.
  if (AppState.currentState === 'background') return;
  // Started with the app open, this needs only the "while using" permission on both systems.
  await Location.startLocationUpdatesAsync(locationTask, {
    accuracy: Location.Accuracy.High,
    timeInterval: timing.tripPingMs,
    // Fixes are what wakes the task, so a parked phone must go on getting them.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t('driver.location.serviceTitle'),
      notificationBody: t('driver.location.serviceBody'),
      notificationColor: palettes.light.gold,
    },
  });
  useDutyHealth.setState({ foregroundOnly: false });
}

async function stop(): Promise<void> {
  useDutyHealth.setState({ foregroundOnly: false });
  if (await Location.hasStartedLocationUpdatesAsync(locationTask))
    await Location.stopLocationUpdatesAsync(locationTask);
}

/** Calling it again restarts the updates. */
export function startBackgroundLocation(): void {
  queue = queue.then(start).catch(() => useDutyHealth.setState({ foregroundOnly: true }));
}

export function stopBackgroundLocation(): void {
  // If this fails, the task tries again when it next runs.
  queue = queue.then(stop).catch(() => undefined);
}
