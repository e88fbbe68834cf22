import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { restartLocationUpdates } from '@/services/background/keep-running';
import { isOnDuty } from '@/stores/duty';
import { useLive } from '@/stores/live';
import { restartPosition, usePosition } from '@/stores/position';

import { startDriverAlerts } from './driver-alerts';
import { watchGps } from './gps-watchdog';
import { startOfferAlert } from './offer-alert';
import { startPinger } from './pinger';
import { startSimulatedGps } from './simulated-gps';

const awakeTag = 'on-duty';
/** A failed keep-awake only lets the screen dim, so it shows no error. */
const ignore = (): void => undefined;

function restartSources(): void {
  // Without the permission, each restart would show the system's prompt again.
  if (usePosition.getState().permission === 'granted') restartPosition();
  restartLocationUpdates();
}

function keepAwake(): void {
  // Android marks only the window that it had at the first call, and a new activity has a new one.
  deactivateKeepAwake(awakeTag).catch(ignore);
  activateKeepAwakeAsync(awakeTag).catch(ignore);
}

function beginShift(): () => void {
  keepAwake();
  // Browsers drop the wake lock of a hidden tab.
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && keepAwake());
  const stops = [startPinger(), watchGps(restartSources), startSimulatedGps()];
  return () => {
    foreground.remove();
    for (const stop of stops) stop();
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
  const stops = [useLive.subscribe((live) => follow(isOnDuty(live))), startDriverAlerts(), startOfferAlert()];
  return () => {
    for (const stop of stops) stop();
    follow(false);
  };
}
