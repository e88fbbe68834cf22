import { timing } from '@ride/contract';
import * as Location from 'expo-location';
import { AppState } from 'react-native';

import { palettes } from '@/constants/theme';
import { t } from '@/locales/i18n';
import { useBackground } from '@/stores/background';

export type Purpose = 'waiting' | 'driving' | 'riding';

export const hasBackgroundLocation: boolean = true;
/** Riders use it too. Phones keep the name that it was registered with. */
export const locationTask = 'driver-position';

/** One call at a time, so that a stop can't overtake a start. */
let queue: Promise<unknown> = Promise.resolve();

async function start(purpose: Purpose): Promise<void> {
  // Android starts a foreground service only from the foreground. One that is running goes on.
  if (AppState.currentState === 'background') return;
  const user = purpose === 'riding' ? 'rider' : 'driver';
  // Started with the app open, this needs only the "while using" permission on both systems.
  await Location.startLocationUpdatesAsync(locationTask, {
    accuracy: Location.Accuracy.High,
    timeInterval: purpose === 'driving' ? timing.tripPingMs : timing.idlePingMs,
    // Fixes are what wakes the task, so a parked phone must go on getting them.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    activityType: user === 'rider' ? Location.ActivityType.Other : Location.ActivityType.AutomotiveNavigation,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t(`alerts.service.${user}.title`),
      notificationBody: t(`alerts.service.${user}.body`),
      notificationColor: palettes.light.gold,
    },
  });
  useBackground.setState({ status: 'running' });
}

async function stop(): Promise<void> {
  useBackground.setState({ status: 'off' });
  if (await Location.hasStartedLocationUpdatesAsync(locationTask))
    await Location.stopLocationUpdatesAsync(locationTask);
}

/** Calling it again restarts the updates. */
export function startLocationUpdates(purpose: Purpose): void {
  queue = queue.then(() => start(purpose)).catch(() => useBackground.setState({ status: 'failed' }));
}

export function stopLocationUpdates(): void {
  // If this fails, the task tries again when it next runs.
  queue = queue.then(stop).catch(() => undefined);
}
