import { useSyncExternalStore } from 'react';

import { locationSource } from '@/services/location-source';
import { serverNow } from '@/services/server-time';
import { restartPosition, usePosition } from '@/stores/position';

/** Wi-Fi places a phone to about 65 m, and a mast to kilometres. */
const vagueM = 100;
const oldMs = 120_000;
const renewMs = 60_000;
const checkMs = 10_000;
/** A browser's first answer may be a repeat of a fix from before the page was loaded. */
const oldestRepeatMs = 600_000;

export type PositionDoubt = 'vague' | 'old' | null;

let renewedAt = 0;
/** When a browser last gave the fix as its present position. */
let confirmedAt = 0;

usePosition.subscribe(({ fix }, { fix: before }) => {
  if (!locationSource.repeatsWhenStill || !fix || fix === before) return;
  const isRepeat = confirmedAt > 0 && fix.lat === before?.lat && fix.lng === before.lng;
  confirmedAt = isRepeat || serverNow() - fix.at < oldestRepeatMs ? serverNow() : 0;
});

function ageMs(): number {
  const { fix, overridden } = usePosition.getState();
  return fix && !overridden ? serverNow() - Math.max(fix.at, confirmedAt) : 0;
}

function doubt(): PositionDoubt {
  if (ageMs() > oldMs) return 'old';
  return (usePosition.getState().fix?.accuracyM ?? 0) > vagueM ? 'vague' : null;
}

function subscribe(listener: () => void): () => void {
  const timer = setInterval(() => {
    // A browser says nothing while its user stands still, until it is asked anew.
    if (ageMs() > renewMs && Math.abs(serverNow() - renewedAt) > renewMs) {
      renewedAt = serverNow();
      restartPosition();
    }
    listener();
  }, checkMs);
  const unsubscribe = usePosition.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Why the phone's position can't stand for a pickup, if it can't. */
export function usePositionDoubt(): PositionDoubt {
  return useSyncExternalStore(subscribe, doubt);
}
