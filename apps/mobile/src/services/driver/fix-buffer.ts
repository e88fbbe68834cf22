import { type Fix, limits, timing } from '@ride/contract';
import { create } from 'zustand';

import type { OwnFix } from '@/stores/position';

/** A little under the trip's ping interval, so that a source which keeps that interval loses nothing. */
const minIntervalMs = timing.tripPingMs - 500;
/** An hour of driving. The server routes across any gap. */
const maxFixes = 1200;
/** What we report when the device doesn't say. */
const assumedAccuracyM = 50;

/** Phones give heading and accuracy to 15 digits, which would only cost data. */
export function toWireFix({ lat, lng, heading, accuracyM, at }: OwnFix, now: number): Fix {
  return {
    lat,
    lng,
    heading: heading === null ? null : Math.round(heading) % 360,
    accuracyM: Math.min(Math.round((accuracyM ?? assumedAccuracyM) * 10) / 10, 1e7),
    ageMs: Math.min(Math.max(0, now - at), 1e9),
  };
}

/** Fixes that the server has not confirmed yet, oldest first. */
export const useUnsentFixes = create<{ fixes: OwnFix[] }>(() => ({ fixes: [] }));

function change(next: (fixes: OwnFix[]) => OwnFix[]): void {
  useUnsentFixes.setState(({ fixes }) => ({ fixes: next(fixes) }));
}

export const fixBuffer = {
  batchCount: (): number => Math.ceil(useUnsentFixes.getState().fixes.length / limits.fixesPerPing),

  /** Bursts are thinned, and the newest is always kept. */
  add(fix: OwnFix): void {
    change((fixes) => {
      const [before, last] = [fixes.at(-2), fixes.at(-1)];
      const kept = before && last && last.at - before.at < minIntervalMs ? fixes.slice(0, -1) : fixes;
      return [...kept, fix].slice(-maxFixes);
    });
  },

  /** Off a trip, only where the driver is now matters. */
  keepNewest: (): void => change((fixes) => fixes.slice(-1)),

  nextBatch: (): OwnFix[] => useUnsentFixes.getState().fixes.slice(0, limits.fixesPerPing),

  confirm: (batch: readonly OwnFix[]): void => change((fixes) => fixes.filter((fix) => !batch.includes(fix))),

  clear: (): void => change(() => []),
};
