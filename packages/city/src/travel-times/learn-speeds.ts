import { defaultHourFactor, overheadS } from './default-times';
import type { DriverSample, DriveSample } from './drive';
import { LEAST_DRIVERS, RobustFit } from './robust-fit';
import { DAY_MS, seasonAfter } from './season';
import type { SpeedModel } from './speed-model';
import { hourTerms, overheadTerm, paceTerms, routeTerms, termOf } from './terms';
import type { WeekClock } from './week-clock';

/** Drives are learned this many at a time: enough for most streets to be seen by several drivers. */
export const BATCH_SIZE = 4000;
/** A batch of sparse trips over years is no reason to forget everything. */
const MOST_AGEING_DAYS = 60;
export const SAMPLES_PER_STEP = 20;
const SHIFT_SAMPLES = 400;

// Usual relative errors: of a second in a cell, and of a drive of ten minutes.
const TRACK_SPREAD = 3;
const DRIVE_SPREAD = 0.13;
/** Waits at lights are lopsided and must add up, so cells are fitted nearer their mean, and drives their median. */
const TRACK_TOLERANCE = 2;
const DRIVE_TOLERANCE = 0.5;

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

function observeTrack(fit: RobustFit, model: SpeedModel, clock: WeekClock, sample: DriverSample): void {
  const time = clock.timeOf(sample.startedAt);
  const hourFactor = defaultHourFactor(time);
  // No estimate uses this term. It keeps what slows the whole city out of the cells' terms.
  const wholeCity = termOf('trackPeriod', sample.vehicle, time.period);
  for (const [cell, defaultS, actualS] of sample.track) {
    const terms = [wholeCity, ...paceTerms(sample.vehicle, cell, time.period)];
    const predictedS = defaultS * hourFactor * model.factorOf(terms);
    fit.observe(sample.driver, actualS, predictedS, TRACK_SPREAD / Math.sqrt(defaultS));
    fit.attribute(terms, 1);
  }
}

function observeDrive(fit: RobustFit, model: SpeedModel, clock: WeekClock, sample: DriverSample): void {
  const { vehicle } = sample;
  const { seconds, overheadShare, cellShares } = expectation(model, clock, sample);
  fit.observe(sample.driver, sample.durationS, seconds, DRIVE_SPREAD * (600 / seconds) ** 0.25);
  fit.attribute([termOf('level', vehicle), ...hourTerms(vehicle, clock.timeOf(sample.startedAt))], 1);
  fit.attribute([overheadTerm(vehicle, sample.leg)], overheadShare);
  sample.route.forEach(([cell], i) => fit.attribute(routeTerms(vehicle, cell), cellShares[i]));
}

/** The logarithm of how many times as long a model expects drives to take as an earlier one did. */
function* meanShift(
  before: SpeedModel,
  after: SpeedModel,
  clock: WeekClock,
  samples: readonly DriveSample[],
): Generator<void, number> {
  const picked = samples.filter((_, index) => index % Math.ceil(samples.length / SHIFT_SAMPLES) === 0);
  let sum = 0;
  for (const [index, sample] of picked.entries()) {
    if (index % SAMPLES_PER_STEP === 0) yield;
    sum += Math.log(expectation(after, clock, sample).seconds / expectation(before, clock, sample).seconds);
  }
  return sum / picked.length;
}

/** The model after one more batch of drives, in short steps. */
export function* learnSpeeds(
  prior: SpeedModel,
  clock: WeekClock,
  samples: readonly DriverSample[],
): Generator<void, SpeedModel> {
  const byDriver = samples.toSorted((a, b) => Number(a.driver > b.driver) - Number(a.driver < b.driver));
  if (new Set(samples.map(({ driver }) => driver)).size < LEAST_DRIVERS) return prior;
  const times = Float64Array.from(samples, ({ startedAt }) => startedAt).sort();
  const lastAt = times[times.length - 1];
  const days = Math.min(MOST_AGEING_DAYS, (lastAt - times[0]) / DAY_MS);
  let model = prior.aged(days);
  for (const [observe, tolerance] of [
    [observeTrack, TRACK_TOLERANCE],
    [observeDrive, DRIVE_TOLERANCE],
  ] as const) {
    const fit = new RobustFit(tolerance);
    for (const [index, sample] of byDriver.entries()) {
      if (index % SAMPLES_PER_STEP === 0) yield;
      observe(fit, model, clock, sample);
    }
    model = yield* fit.solve(model);
  }
  if (model.size === 0) return prior;
  const shift = yield* meanShift(prior, model, clock, samples);
  return model.withSeason(seasonAfter(prior.season, shift, days, lastAt));
}
