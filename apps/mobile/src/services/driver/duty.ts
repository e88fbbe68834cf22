import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { isOnDuty } from '@/stores/duty';
import { useLive } from '@/stores/live';
import { restartPosition, usePosition } from '@/stores/position';

import { startBackgroundLocation, stopBackgroundLocation } from './background-location';
import { startDriverAlerts } from './driver-alerts';
import { watchGps } from './gps-watchdog';
import { startPinger } from './pinger';
import { startSimulatedGps } from './simulated-gps';

const awakeTag = 'on-duty';
/** A failed keep-awake only lets the screen dim, so it shows no error. */
const ignore = (): void => undefined;

function restartSources(): void {
  // Without the permission, each restart would show the system's prompt again.
  if (usePosition.getState().permission === 'granted') restartPosition();
  startBackgroundLocation();
}

function keepAwakeAndTrack(): void {
  // Android marks only the window that it had at the first call, and a new activity has a new one.
  deactivateKeepAwake(awakeTag).catch(ignore);
  activateKeepAwakeAsync(awakeTag).catch(ignore);
  startBackgroundLocation();
}

function beginShift(): () => void {
  keepAwakeAndTrack();
  // Browsers drop the wake lock of a hidden tab, and the location task can only be started from the foreground.
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && keepAwakeAndTrack(),
  );
  const stops = [startPinger(), watchGps(restartSources), startSimulatedGps()];
  return () => {
    foreground.remove();
    for (const stop of stops) stop();
    stopBackgroundLocation();
    deactivateKeepAwake(awakeTag).catch(ignore);
  };
}

/** Runs a driver's services for as long as they are online or on a trip. Returns a function that stops. */
export function startDuty(): () => void {
  let endShift: (() => void) | undefined;
  function follow(onDuty: boolean): void {
    if (onDuty) endShift ??= beginShift();
    else {
      endShift?.();
      endShift = undefined;
    }
  }
  follow(isOnDuty(useLive.getState()));
  const stopFollowing = useLive.subscribe((live) => follow(isOnDuty(live)));
  const stopAlerts = startDriverAlerts();
  return () => {
    stopFollowing();
    stopAlerts();
    follow(false);
  };
}
