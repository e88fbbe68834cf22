import { deviceStorage } from './device-storage';

const skewKey = 'clock-skew';

// The server's time is carried forward on the monotonic clock, which setting the phone's clock can't move.
let offset = Date.now() - performance.now();
let storedSkew = 0;

/** The server's time in epoch milliseconds. Every deadline and age is measured against this. */
export function serverNow(): number {
  return Math.round(offset + performance.now());
}

/** Sets the clock from the timestamp of a message that has just arrived. */
export function syncServerTime(sentAt: number): void {
  // A small lag is network latency. Following it would make countdowns stutter.
  const behindMs = serverNow() - sentAt;
  if (behindMs >= 0 && behindMs < 3000) return;
  offset = sentAt - performance.now();

  const skew = sentAt - Date.now();
  if (Math.abs(skew - storedSkew) < 1000) return;
  storedSkew = skew;
  deviceStorage.setItem(skewKey, String(skew)).catch(() => undefined);
}

/** For a message that may be an old reply sent again, and so can only move the clock forward. */
export function advanceServerTime(sentAt: number): void {
  if (sentAt > serverNow()) syncServerTime(sentAt);
}

/** Until the server answers after a cold start, assumes the last known clock skew. */
export async function restoreServerTime(): Promise<void> {
  storedSkew = Number(await deviceStorage.getItem(skewKey)) || 0;
  offset = Date.now() + storedSkew - performance.now();
}

/** The monotonic clock stands still while the phone sleeps. Returns what to call on waking. */
export function suspendServerTime(): () => void {
  const skew = serverNow() - Date.now();
  return () => {
    offset = Math.max(offset, Date.now() + skew - performance.now());
  };
}
