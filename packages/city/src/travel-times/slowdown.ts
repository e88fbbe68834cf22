import type { DriverSample } from './drive';
import { expectation, SAMPLES_PER_STEP } from './learn-speeds';
import { LEAST_DRIVERS } from './robust-fit';
import type { SpeedModel } from './speed-model';
import type { WeekClock } from './week-clock';

/** Only drives that ended this recently tell of the traffic now. */
export const SLOWDOWN_WINDOW_MS = 15 * 60_000;
/** Of one drive's logarithm of real over expected time. */
const DRIVE_SPREAD = 0.25;
/** The standard error of a median, as a multiple of a mean's. */
const MEDIAN_ERROR = 1.25;
const [LEAST, MOST] = [0.8, 2];

function median(values: readonly number[]): number {
  const sorted = Float64Array.from(values).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/**
 * How many times as long as usual drives take just now, as in rain: the median driver's figure, shrunk by
 * what chance would explain (the non-negative garrote). On an ordinary day it is exactly 1 nearly all the time.
 */
export function* slowdownOf(
  model: SpeedModel,
  clock: WeekClock,
  recent: readonly DriverSample[],
): Generator<void, number> {
  const byDriver = new Map<string, number[]>();
  for (const [index, sample] of recent.entries()) {
    if (index % SAMPLES_PER_STEP === 0) yield;
    const lateness = Math.log(sample.durationS / expectation(model, clock, sample).seconds);
    byDriver.set(sample.driver, [...(byDriver.get(sample.driver) ?? []), lateness]);
  }
  if (byDriver.size < LEAST_DRIVERS) return 1;
  const typical = median([...byDriver.values()].map(median));
  const chance = (2 * MEDIAN_ERROR * DRIVE_SPREAD) / Math.sqrt(byDriver.size);
  if (Math.abs(typical) <= chance) return 1;
  return Math.min(MOST, Math.max(LEAST, Math.exp(typical - chance ** 2 / typical)));
}
