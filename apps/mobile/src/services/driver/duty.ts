import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { isOnDuty } from '@/stores/duty';
import { useLive } from '@/stores/live';
import { restartPosition, usePosition } from '@/stores/position';

import { startBackgroundLocation, stopBackgroundLocation } from './background-location';
import { startDriverNews } from './driver-news';
import { watchGps } from './gps-watchdog';
import { startPinger } from './pinger';
import { startSimulatedGps } from './simulated-gps';

const awakeTag = 'on-duty';
/** A screen that dims costs a tap, so a refusal is not worth a message. */
const ignore = (): void => undefined;

function restartSources(): void {
  // Watching without leave would raise the system's prompt again and again.
  if (usePosition.getState().access === 'granted') restartPosition();
  startBackgroundLocation();
}

function holdPhone(): void {
  // Android marks only the window that it had at the first call, and a new activity has a new one.
  deactivateKeepAwake(awakeTag).catch(ignore);
  activateKeepAwakeAsync(awakeTag).catch(ignore);
  startBackgroundLocation();
}

function beginShift(): () => void {
  holdPhone();
  // Browsers drop the wake lock of a hidden tab, and the location task can only be started from the foreground.
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && holdPhone());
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
  const stopNews = startDriverNews();
  return () => {
    stopFollowing();
    stopNews();
    follow(false);
  };
}
