import { isActive } from '@ride/contract';
import { AppState } from 'react-native';

import { useOutbox } from '@/services/outbox/store';
import { drivenRide } from '@/stores/duty';
import { useLive } from '@/stores/live';

import { type Purpose, startLocationUpdates, stopLocationUpdates } from './location-updates';

/** Why the app must go on behind a locked screen, if it must. */
export function currentPurpose(): Purpose | null {
  const live = useLive.getState();
  if (drivenRide(live)) return 'driving';
  if (live.driverProfile?.online) return 'waiting';
  const hasUnsentSos = useOutbox.getState().entries.some(({ kind }) => kind === 'sos');
  return (live.ride && isActive(live.ride.status)) || hasUnsentSos ? 'riding' : null;
}

export function restartLocationUpdates(): void {
  const purpose = currentPurpose();
  if (purpose) startLocationUpdates(purpose);
}

/** Runs location updates for as long as they have a purpose. Returns a function that stops. */
export function keepRunning(): () => void {
  let purpose: Purpose | null = null;
  function follow(): void {
    const before = purpose;
    purpose = currentPurpose();
    if (purpose === before) return;
    if (purpose) startLocationUpdates(purpose);
    else stopLocationUpdates();
  }
  follow();
  // They start only from the foreground, and the user may be back from granting the permission.
  const foreground = AppState.addEventListener(
    'change',
    (state) => state === 'active' && restartLocationUpdates(),
  );
  const stops = [
    useLive.subscribe(follow),
    useOutbox.subscribe(follow),
    () => foreground.remove(),
    stopLocationUpdates,
  ];
  return () => stops.forEach((stop) => stop());
}
