import type { DriverSample } from './drive';
import { chanceLateness, latenessByDriver, median } from './expectation';
import { LEAST_DRIVERS } from './robust-fit';
import type { SpeedModel } from './speed-model';
import type { WeekClock } from './week-clock';

/** Only drives that ended this recently tell of the traffic now. */
export const SLOWDOWN_WINDOW_MS = 15 * 60_000;
const [LEAST, MOST] = [0.8, 2];

/**
 * How many times as long as usual drives take just now, as in rain: the median driver's figure, shrunk by
 * what chance would explain (the non-negative garrote). On an ordinary day it is exactly 1 nearly all the time.
 */
export function* slowdownOf(
  model: SpeedModel,
  clock: WeekClock,
  recent: readonly DriverSample[],
): Generator<void, number> {
  const byDriver = yield* latenessByDriver(model, clock, recent);
  if (byDriver.size < LEAST_DRIVERS) return 1;
  const typical = median([...byDriver.values()].map(median));
  const chance = chanceLateness(byDriver.size);
  if (Math.abs(typical) <= chance) return 1;
  return Math.min(MOST, Math.max(LEAST, Math.exp(typical - chance ** 2 / typical)));
}
