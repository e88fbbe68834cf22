import type { Season } from './speed-model';

// Weather and holidays make whole weeks a few per cent slower or faster. A model follows its latest drives, which
// is right for today. Asked about a day long after them, it goes half way back to the level of the long run.
export const DAY_MS = 86_400_000;
const LONG_RUN_DAYS = 120;
const SEASON_DAYS = 14;
/** A larger change is the city's, and stays. */
const LARGEST_OFFSET = 0.06;

/** After drives over some days, up to `lastAt`, have moved a model's times by the logarithm `shift`. */
export function seasonAfter(before: Season, shift: number, days: number, lastAt: number): Season {
  const offset = before.endedAt === 0 ? 0 : (before.offset + shift) * Math.exp(-days / LONG_RUN_DAYS);
  return {
    offset: Math.max(-LARGEST_OFFSET, Math.min(LARGEST_OFFSET, offset)),
    endedAt: Math.ceil(lastAt / DAY_MS) * DAY_MS,
  };
}

export function seasonFactor({ offset, endedAt }: Season, at: number): number {
  return Math.exp((offset / 2) * Math.expm1(-Math.max(0, at - endedAt) / DAY_MS / SEASON_DAYS));
}
