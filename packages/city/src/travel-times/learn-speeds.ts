import { vehicleTypes } from '@ride/contract';
import { defaultHourFactor } from './default-times';
import type { DriverSample } from './drive';
import { chanceLateness, expectation, latenessByDriver, median, SAMPLES_PER_STEP } from './expectation';
import { LEAST_DRIVERS, RobustFit } from './robust-fit';
import { DAY_MS, seasonAfter } from './season';
import type { SpeedModel } from './speed-model';
import { hourTerms, overheadTerm, paceTerms, priorVariance, routeTerms, termOf } from './terms';
import { PERIODS, type WeekClock } from './week-clock';

/** Drives are learned this many at a time: enough for most streets to be seen by several drivers. */
export const BATCH_SIZE = 4000;
/** A batch of sparse trips over years is no reason to forget everything. */
const MOST_AGEING_DAYS = 60;
/** How much slower or faster than the others an honest driver may be, as a logarithm. */
const DRIVING_STYLE = 0.1;
/** Enough drives to tell how far a batch has moved the city's times. */
const SHIFT_SAMPLES = 400;

// Usual relative errors: of a second in a cell, and of a drive of ten minutes.
const TRACK_SPREAD = 3;
const DRIVE_SPREAD = 0.13;
/** Waits at lights are lopsided and must add up, so cells are fitted nearer their mean, and drives their median. */
const TRACK_TOLERANCE = 2;
const DRIVE_TOLERANCE = 0.5;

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

/** Undefined if the drives are of too few drivers. */
function* fitBatch(
  prior: SpeedModel,
  clock: WeekClock,
  samples: readonly DriverSample[],
): Generator<void, SpeedModel | undefined> {
  if (new Set(samples.map(({ driver }) => driver)).size < LEAST_DRIVERS) return undefined;
  let model = prior;
  for (const [observe, tolerance] of [
    [observeTrack, TRACK_TOLERANCE],
    [observeDrive, DRIVE_TOLERANCE],
  ] as const) {
    const fit = new RobustFit(tolerance);
    for (const [index, sample] of samples.entries()) {
      if (index % SAMPLES_PER_STEP === 0) yield;
      observe(fit, model, clock, sample);
    }
    model = yield* fit.solve(model);
  }
  return model;
}

/** Fits again without any driver whom the first fit can't explain. Even a capped pull adds up over many terms. */
function* fitOrdinaryDrivers(
  prior: SpeedModel,
  clock: WeekClock,
  samples: readonly DriverSample[],
): Generator<void, SpeedModel | undefined> {
  const first = yield* fitBatch(prior, clock, samples);
  if (!first) return undefined;
  const lateness = [...(yield* latenessByDriver(first, clock, samples))];
  const typical = median(lateness.map(([, drives]) => median(drives)));
  const isOdd = (drives: number[]): boolean =>
    Math.abs(median(drives) - typical) > DRIVING_STYLE + chanceLateness(drives.length);
  const odd = new Set(lateness.filter(([, drives]) => isOdd(drives)).map(([driver]) => driver));
  if (odd.size === 0) return first;
  return yield* fitBatch(
    prior,
    clock,
    samples.filter(({ driver }) => !odd.has(driver)),
  );
}

/** Each batch has a level of its own for tracks, so that a wet week is not blamed on the streets driven in it. */
function withTrackLevelsOpen(model: SpeedModel): SpeedModel {
  const terms = vehicleTypes.flatMap((vehicle) =>
    PERIODS.map((period) => termOf('trackPeriod', vehicle, period)),
  );
  return model.with(
    new Map(terms.map((term) => [term, { ...model.estimateOf(term), variance: priorVariance(term) }])),
  );
}

/** The model after one more batch of drives, in short steps. It is `prior` itself if they teach nothing. */
export function* learnSpeeds(
  prior: SpeedModel,
  clock: WeekClock,
  batch: readonly DriverSample[],
): Generator<void, SpeedModel> {
  if (batch.length === 0) return prior;
  const samples = batch.toSorted((a, b) => Number(a.driver > b.driver) - Number(a.driver < b.driver));
  const times = Float64Array.from(samples, ({ startedAt }) => startedAt).sort();
  const lastAt = times[times.length - 1];
  const days = Math.min(MOST_AGEING_DAYS, (lastAt - times[0]) / DAY_MS);
  const model = yield* fitOrdinaryDrivers(withTrackLevelsOpen(prior.aged(days)), clock, samples);
  if (!model) return prior;

  const picked = samples.filter((_, index) => index % Math.ceil(samples.length / SHIFT_SAMPLES) === 0);
  const before = [...(yield* latenessByDriver(prior, clock, picked)).values()].flat();
  const after = [...(yield* latenessByDriver(model, clock, picked)).values()].flat();
  const shift = median(before.map((lateness, i) => lateness - after[i]));
  return model.withSeason(seasonAfter(prior.season, shift, days, lastAt));
}
