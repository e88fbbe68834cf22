import type { Estimate, SpeedModel } from './speed-model';
import type { Term } from './terms';

/** Nothing is learned from fewer, so no term tells of one person, and no one driver decides it. */
export const LEAST_DRIVERS = 3;
const SWEEPS = 6;
const REWEIGHTINGS = 3;
const LONGEST_STEP = 0.5;
/** A few milliseconds of work. */
const ROWS_PER_STEP = 20_000;

/** The observations that a term bears on, and the share of each one's time that it scales. */
interface Column {
  rows: number[];
  shares: number[];
}

/**
 * A Bayesian regression of observed times on terms, solved one term at a time. For each term, a driver's
 * observations count as one: weighted as Huber does, and never heavier than the third heaviest driver's.
 */
export class RobustFit {
  private readonly columns = new Map<Term, Column>();
  private readonly drivers: string[] = [];
  private readonly actual: number[] = [];
  private readonly predicted: number[] = [];
  private readonly precision: number[] = [];

  /** A driver further off than `tolerance` standard errors pulls no harder than one at that distance. */
  constructor(private readonly tolerance: number) {}

  /** Add each driver's observations together. `spread` is the usual relative error of one like this. */
  observe(driver: string, actualS: number, predictedS: number, spread: number): void {
    this.drivers.push(driver);
    this.actual.push(actualS);
    this.predicted.push(predictedS);
    this.precision.push(spread ** -2);
  }

  /** Says that these terms scale a share of the latest observation. */
  attribute(terms: readonly Term[], share: number): void {
    const row = this.drivers.length - 1;
    for (const term of terms) {
      const column = this.columns.get(term);
      if (!column) this.columns.set(term, { rows: [row], shares: [share] });
      else if (column.rows.at(-1) === row) column.shares[column.shares.length - 1] += share;
      else {
        column.rows.push(row);
        column.shares.push(share);
      }
    }
  }

  /** `prior` is the model that made the predictions. */
  *solve(prior: SpeedModel): Generator<void, SpeedModel> {
    const estimates = new Map<Term, Estimate>();
    // Broad terms go first, so that narrow ones take up only what is left.
    const columns = [...this.columns]
      .filter(([, { rows }]) => rows.length >= LEAST_DRIVERS)
      .sort(([termA, a], [termB, b]) => b.rows.length - a.rows.length || termA - termB);
    let work = 0;
    for (let sweep = 0; sweep < SWEEPS; sweep++) {
      for (const [term, column] of columns) {
        const before = prior.estimateOf(term);
        const estimate = this.improve(column, before, estimates.get(term)?.mean ?? before.mean);
        if (estimate) estimates.set(term, estimate);
        if ((work += column.rows.length) < ROWS_PER_STEP) continue;
        work = 0;
        yield;
      }
    }
    return prior.with(estimates);
  }

  private improve(column: Column, prior: Estimate, mean: number): Estimate | undefined {
    const { steps, weights } = this.byDriver(column);
    if (weights.length < LEAST_DRIVERS) return undefined;
    const heaviest = Float64Array.from(weights).sort()[weights.length - LEAST_DRIVERS];
    let step = 0;
    let precision = 0;
    for (let round = 0; round < REWEIGHTINGS; round++) {
      let pull = (prior.mean - mean) / prior.variance;
      precision = 1 / prior.variance;
      for (let driver = 0; driver < steps.length; driver++) {
        const capped = Math.min(weights[driver], heaviest);
        const errors = Math.abs(steps[driver] - step) * Math.sqrt(capped);
        const weight = errors > this.tolerance ? (capped * this.tolerance) / errors : capped;
        pull += weight * steps[driver];
        precision += weight;
      }
      step = pull / precision;
    }
    step = Math.max(-LONGEST_STEP, Math.min(LONGEST_STEP, step));
    const growth = Math.expm1(step);
    column.rows.forEach((row, i) => (this.predicted[row] *= 1 + column.shares[i] * growth));
    return { mean: mean + step, variance: 1 / precision };
  }

  /** For each driver, the change to the term that would suit them best, and its precision. */
  private byDriver({ rows, shares }: Column): { steps: number[]; weights: number[] } {
    const { drivers, actual, predicted, precision } = this;
    const steps: number[] = [];
    const weights: number[] = [];
    for (let i = 0, pull = 0, weight = 0; i < rows.length; i++) {
      const row = rows[i];
      pull += precision[row] * shares[i] * (actual[row] / predicted[row] - 1);
      weight += precision[row] * shares[i] ** 2;
      if (i + 1 < rows.length && drivers[rows[i + 1]] === drivers[row]) continue;
      steps.push(pull / weight);
      weights.push(weight);
      pull = weight = 0;
    }
    return { steps, weights };
  }
}
