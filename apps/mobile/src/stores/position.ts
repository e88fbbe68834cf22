import { metresBetween } from '@ride/contract';
import { create } from 'zustand';

import { type LocationPermission, locationSource, type Reading } from '@/services/location-source';
import { serverNow } from '@/services/server-time';

export interface OwnFix {
  lat: number;
  lng: number;
  /** Degrees from north, or null while standing still. */
  heading: number | null;
  accuracyM: number | null;
  speedMps?: number | null;
  /** When it was measured, on the server's clock. */
  at: number;
}

export interface PositionState {
  permission: LocationPermission;
  fix: OwnFix | null;
  /** The source reported an error, as when location is switched off, and has sent no fix since. */
  failed: boolean;
  /** The demo sets the position, and the device's own is ignored. */
  overridden: boolean;
}

export const usePosition = create<PositionState>(() => ({
  permission: 'unasked',
  fix: null,
  failed: false,
  overridden: false,
}));

let stopWatching: (() => void) | undefined;

export function toOwnFix({ coords, timestamp }: Reading): OwnFix {
  const { latitude, longitude, heading, accuracy, speed } = coords;
  return {
    lat: latitude,
    lng: longitude,
    // For "unknown", iOS gives -1, browsers NaN, and Android 0 with no speed.
    heading: heading !== null && (heading > 0 || (heading === 0 && speed)) ? heading : null,
    accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : null,
    speedMps: speed,
    at: Math.round(serverNow() - Math.max(0, Date.now() - timestamp)),
  };
}

/** Long enough for a drive to stand out from the GPS's error. */
const speedSpanS = { min: 3, max: 15 };
let speedBase: OwnFix | undefined;

/** A browser may report no speed, and iOS gives -1 for that. It is then measured from an earlier fix. */
function withSpeed(fix: OwnFix): OwnFix {
  if ((fix.speedMps ?? -1) >= 0) return fix;
  const base = speedBase;
  const seconds = base ? Math.abs(fix.at - base.at) / 1000 : Infinity;
  if (seconds < speedSpanS.min) return { ...fix, speedMps: base?.speedMps };
  if (!base || seconds > speedSpanS.max) return (speedBase = fix);
  const errorM = Math.max(base.accuracyM ?? 0, fix.accuracyM ?? 0);
  return (speedBase = { ...fix, speedMps: Math.max(0, metresBetween(base, fix) - errorM) / seconds });
}

function fromDevice(change: Partial<PositionState>): void {
  if (!usePosition.getState().overridden) usePosition.setState(change);
}

/** Applies a reading from the background task, unless the watcher has delivered it already. */
export function applyBackgroundReading(reading: Reading): void {
  const fix = toOwnFix(reading);
  if (fix.at > (usePosition.getState().fix?.at ?? 0) + 100)
    fromDevice({ fix: withSpeed(fix), failed: false });
}

export function stopPosition(): void {
  stopWatching?.();
  stopWatching = undefined;
}

/** Starts the source afresh, as a watchdog does when it has gone silent. */
export function restartPosition(): void {
  stopPosition();
  stopWatching = locationSource.watch(
    (reading) => fromDevice({ fix: withSpeed(toOwnFix(reading)), failed: false }),
    () => fromDevice({ failed: true }),
  );
}

/** Follows the device if that is allowed, with the system's prompt unless `prompt` is false. Safe to call again. */
export async function startPosition(prompt = true): Promise<LocationPermission> {
  if (usePosition.getState().overridden) return 'granted';
  const permission = await locationSource.permission(prompt).catch((): LocationPermission => 'denied');
  // A grant for one time only reads as unasked afterwards in some browsers, while its watch goes on.
  if (permission === 'unasked' && stopWatching) return 'granted';
  fromDevice(permission === 'granted' ? { permission } : { permission, fix: null });
  if (permission !== 'granted') stopPosition();
  // On iOS an error ends the watch for good.
  else if (!stopWatching || usePosition.getState().failed) restartPosition();
  return usePosition.getState().permission;
}

/** Puts the user at a place of the demo's choosing, from now on. */
export function overridePosition({
  lat,
  lng,
  heading = null,
  speedMps,
}: Pick<OwnFix, 'lat' | 'lng' | 'speedMps'> & { heading?: number | null }): void {
  stopPosition();
  usePosition.setState({
    overridden: true,
    permission: 'granted',
    failed: false,
    fix: { lat, lng, heading, speedMps, accuracyM: 5, at: serverNow() },
  });
}
