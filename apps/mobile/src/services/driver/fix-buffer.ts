import { type Fix, limits, timing } from '@ride/contract';

import type { OwnFix } from '@/stores/position';

/** A little under the trip's ping interval, so that a source which keeps that interval loses nothing. */
const closestMs = timing.tripPingMs - 500;
/** An hour of driving. The server routes across any gap. */
const mostFixes = 1200;
/** What we report when the device doesn't say. */
const assumedAccuracyM = 50;

export function toWireFix({ lat, lng, heading, accuracyM, at }: OwnFix, now: number): Fix {
  return {
    lat,
    lng,
    heading: heading === null ? null : heading % 360,
    accuracyM: Math.min(accuracyM ?? assumedAccuracyM, 1e7),
    ageMs: Math.min(Math.max(0, now - at), 1e9),
  };
}

/** Fixes that the server has not confirmed yet, oldest first. Bursts are thinned, and the newest is always kept. */
export class FixBuffer {
  private fixes: OwnFix[] = [];

  get batchCount(): number {
    return Math.ceil(this.fixes.length / limits.fixesPerPing);
  }

  add(fix: OwnFix): void {
    const [before, last] = [this.fixes.at(-2), this.fixes.at(-1)];
    if (before && last && last.at - before.at < closestMs) this.fixes.pop();
    if (this.fixes.push(fix) > mostFixes) this.fixes.shift();
  }

  /** Off a trip, only where the driver is now matters. */
  keepNewest(): void {
    this.fixes = this.fixes.slice(-1);
  }

  nextBatch(): OwnFix[] {
    return this.fixes.slice(0, limits.fixesPerPing);
  }

  confirm(batch: readonly OwnFix[]): void {
    this.fixes = this.fixes.filter((fix) => !batch.includes(fix));
  }

  clear(): void {
    this.fixes = [];
  }
}
