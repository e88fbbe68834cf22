import type { VehicleType } from '@ride/contract';
import { CityError } from '../city-error';
import { paceTerms, priorVariance, routeTerms, type Term } from './terms';

/** What is believed of a term. */
export interface Estimate {
  mean: number;
  variance: number;
}

/** How much slower than in the long run the latest weeks were, as a logarithm, and the day that they ended. */
export interface Season {
  offset: number;
  endedAt: number;
}

// The header is the format and the season. Each row is a term, its mean and its variance.
const FORMAT = 1;
const [HEADER, ROW] = [3, 3];
/** In this time, what is known of a term fades to 37% unless trips renew it. */
const MEMORY_DAYS = 730;
/** A term that has faded this close to knowing nothing is dropped. */
const LEAST_KNOWN = 0.002;

/**
 * All that has been learned of a city's speeds: a mean and a variance for each term, and nothing of any trip.
 * It never changes. Rows are sorted by term, so the stored bytes are used as they are.
 */
export class SpeedModel {
  static readonly empty = new SpeedModel(Float64Array.of(FORMAT, 0, 0));

  private constructor(private readonly numbers: Float64Array) {}

  static fromBytes(bytes: Uint8Array): SpeedModel {
    const isWhole = bytes.length % (ROW * 8) === 0;
    const numbers = new Float64Array(isWhole ? new Uint8Array(bytes).buffer : new ArrayBuffer(0));
    if (numbers[0] !== FORMAT)
      throw new CityError('The learned speeds are damaged, or from a later release.');
    return new SpeedModel(numbers);
  }

  toBytes(): Uint8Array {
    return new Uint8Array(this.numbers.buffer);
  }

  /** The number of terms. */
  get size(): number {
    return (this.numbers.length - HEADER) / ROW;
  }

  get season(): Season {
    return { offset: this.numbers[1], endedAt: this.numbers[2] };
  }

  estimateOf(term: Term): Estimate {
    const at = this.find(term);
    if (at < 0) return { mean: 0, variance: priorVariance(term) };
    return { mean: this.numbers[at + 1], variance: this.numbers[at + 2] };
  }

  /** What these terms together multiply a time by. */
  factorOf(terms: readonly Term[]): number {
    let sum = 0;
    for (const term of terms) {
      const at = this.find(term);
      if (at >= 0) sum += this.numbers[at + 1];
    }
    return Math.exp(sum);
  }

  cellFactor(vehicle: VehicleType, cell: number, period: number): number {
    if (this.size === 0) return 1;
    return this.factorOf(paceTerms(vehicle, cell, period)) * this.factorOf(routeTerms(vehicle, cell));
  }

  with(estimates: ReadonlyMap<Term, Estimate>): SpeedModel {
    const old = this.numbers;
    const numbers = new Float64Array(old.length + ROW * estimates.size);
    let [read, written] = [0, 0];
    for (const term of Float64Array.from(estimates.keys()).sort()) {
      const at = this.find(term);
      for (const end = at < 0 ? ~at : at; read < end;) numbers[written++] = old[read++];
      if (at >= 0) read += ROW;
      const { mean, variance } = estimates.get(term) as Estimate;
      numbers.set([term, mean, variance], written);
      written += ROW;
    }
    numbers.set(old.subarray(read), written);
    return new SpeedModel(numbers.slice(0, written + old.length - read));
  }

  withSeason({ offset, endedAt }: Season): SpeedModel {
    const numbers = this.numbers.slice();
    numbers.set([FORMAT, offset, endedAt]);
    return new SpeedModel(numbers);
  }

  /** Each term drifts back towards the default and grows less certain, so that newer trips count for more. */
  aged(days: number): SpeedModel {
    const kept = Math.exp(-days / MEMORY_DAYS);
    const numbers = this.numbers.slice();
    let written = HEADER;
    for (let at = HEADER; at < numbers.length; at += ROW) {
      const prior = priorVariance(numbers[at]);
      const mean = numbers[at + 1] * kept;
      const known = (1 - numbers[at + 2] / prior) * kept ** 2;
      if (known < LEAST_KNOWN && Math.abs(mean) < LEAST_KNOWN) continue;
      numbers[written++] = numbers[at];
      numbers[written++] = mean;
      numbers[written++] = prior * (1 - known);
    }
    return new SpeedModel(numbers.slice(0, written));
  }

  /** Roughly as if one model had seen the trips of both. */
  mergedWith(other: SpeedModel): SpeedModel {
    const merged = new Map<Term, Estimate>();
    for (let at = HEADER; at < other.numbers.length; at += ROW) {
      const term = other.numbers[at];
      const [a, b] = [this.estimateOf(term), other.estimateOf(term)];
      const variance = 1 / (1 / a.variance + 1 / b.variance - 1 / priorVariance(term));
      merged.set(term, { mean: (a.mean / a.variance + b.mean / b.variance) * variance, variance });
    }
    return this.with(merged).withSeason(
      other.season.endedAt > this.season.endedAt ? other.season : this.season,
    );
  }

  /** Where a term's row starts. For a term that has none, the complement of where it would. */
  private find(term: Term): number {
    const { numbers } = this;
    let low = 0;
    for (let high = this.size - 1; low <= high;) {
      const middle = (low + high) >> 1;
      const found = numbers[HEADER + ROW * middle];
      if (found === term) return HEADER + ROW * middle;
      if (found < term) low = middle + 1;
      else high = middle - 1;
    }
    return ~(HEADER + ROW * low);
  }
}
