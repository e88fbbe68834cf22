import { defaultHourFactor, overheadS } from './default-times';
import type { DriverSample, DriveSample } from './drive';
import type { SpeedModel } from './speed-model';
import { hourTerms, overheadTerm, termOf } from './terms';
import type { WeekClock } from './week-clock';

/** A few milliseconds of work. */
export const SAMPLES_PER_STEP = 20;
/** Of one drive's logarithm of real over expected time. */
const LATENESS_SPREAD = 0.25;
/** The standard error of a median, as a multiple of a mean's. */
const MEDIAN_ERROR = 1.25;

/** How long a model expects a drive to take, and the parts of that. */
export function expectation(
  model: SpeedModel,
  clock: WeekClock,
  { vehicle, leg, startedAt, routeM, route }: DriveSample,
): { seconds: number; overheadShare: number; cellShares: number[] } {
  const time = clock.timeOf(startedAt);
  const overhead = overheadS(routeM) * model.factorOf([overheadTerm(vehicle, leg)]);
  const cells = route.map(([cell, defaultS]) => defaultS * model.cellFactor(vehicle, cell, time.period));
  const total = cells.reduce((sum, seconds) => sum + seconds, overhead);
  const factor =
    defaultHourFactor(time) * model.factorOf([termOf('level', vehicle), ...hourTerms(vehicle, time)]);
  return {
    seconds: total * factor,
    overheadShare: overhead / total,
    cellShares: cells.map((each) => each / total),
  };
}

export function median(values: readonly number[]): number {
  const sorted = Float64Array.from(values).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** How far from zero chance may put the median lateness of so many drives: two standard errors. */
export const chanceLateness = (count: number): number =>
  (2 * MEDIAN_ERROR * LATENESS_SPREAD) / Math.sqrt(count);

/** For each driver, the logarithm of real over expected time of each of their drives. */
export function* latenessByDriver(
  model: SpeedModel,
  clock: WeekClock,
  samples: readonly DriverSample[],
): Generator<void, Map<string, number[]>> {
  const byDriver = new Map<string, number[]>();
  for (const [index, sample] of samples.entries()) {
    if (index % SAMPLES_PER_STEP === 0) yield;
    const lateness = byDriver.get(sample.driver) ?? [];
    lateness.push(Math.log(sample.durationS / expectation(model, clock, sample).seconds));
    byDriver.set(sample.driver, lateness);
  }
  return byDriver;
}
