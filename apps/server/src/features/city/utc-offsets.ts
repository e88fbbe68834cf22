import { type UtcOffset, utcOffsetsOf } from '@ride/contract';

const YEAR_MS = 365 * 24 * 60 * 60_000;
const known = new Map<string, UtcOffset[]>();

/** Working them out takes milliseconds, and they reach two years ahead, so it is done once a year. */
export function cityUtcOffsets(timeZone: string, now: number): UtcOffset[] {
  const key = `${timeZone} ${Math.floor(now / YEAR_MS)}`;
  const offsets = known.get(key) ?? utcOffsetsOf(timeZone, now);
  known.set(key, offsets);
  return offsets;
}
