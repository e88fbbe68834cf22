import type { VehicleType } from '@ride/contract';
import { CityError } from '../city-error';
import { paceTerms, priorVariance, routeTerms, type Term } from './terms';

/** What is believed of a term. */
export interface Estimate {
  mean: number;
  variance: number;
}

const FORMAT = 1;
const ROW = 3;
/** In this time, what is known of a term fades to 37% unless trips renew it. */
const MEMORY_DAYS = 730;
/** A term that has faded this close to knowing nothing is dropped. */
const LEAST_KNOWN = 0.002;

/**
 * All that has been learned of a city's speeds: a mean and a variance for each term, and nothing of any trip.
 * It never changes. Rows are sorted by term, so the stored bytes are used as they are.
 */
export class SpeedModel {
  static readonly empty = new SpeedModel(Float64Array.of(FORMAT));

  private constructor(private readonly numbers: Float64Array) {}

  static fromBytes(bytes: Uint8Array): SpeedModel {
    const isWhole = bytes.length % (ROW * 8) === 8;
    const numbers = new Float64Array(isWhole ? new Uint8Array(bytes).buffer : new ArrayBuffer(0));
    if (numbers[0] !== FORMAT)
      throw new CityError('The learned speeds are damaged, or from a later release.');
    return new SpeedModel(numbers);
  }

  toBytes(): Uint8Array {
    return new Uint8Array(this.numbers.buffer);
  }

  get size(): number {
    return (this.numbers.length - 1) / ROW;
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
    const added = Float64Array.from(estimates.keys()).filter((term) => this.find(term) < 0);
    const terms = new Float64Array(this.size + added.length);
    terms.set(this.terms());
    terms.set(added, this.size);
    return SpeedModel.of(terms.sort(), (term) => estimates.get(term) ?? this.estimateOf(term));
  }

  /** Each term drifts back towards the default and grows less certain, so that newer trips count for more. */
  aged(days: number): SpeedModel {
    const kept = Math.exp(-days / MEMORY_DAYS);
    return SpeedModel.of(this.terms(), (term) => {
      const { mean, variance } = this.estimateOf(term);
      return { mean: mean * kept, variance: variance * kept ** 2 + priorVariance(term) * (1 - kept ** 2) };
    });
  }

  /** As if one model had seen the trips of both. */
  mergedWith(other: SpeedModel): SpeedModel {
    const merged = Array.from(other.terms(), (term): [Term, Estimate] => {
      const [a, b] = [this.estimateOf(term), other.estimateOf(term)];
      const variance = 1 / (1 / a.variance + 1 / b.variance - 1 / priorVariance(term));
      return [term, { mean: (a.mean / a.variance + b.mean / b.variance) * variance, variance }];
    });
    return this.with(new Map(merged));
  }

  private static of(terms: Float64Array, estimateOf: (term: Term) => Estimate): SpeedModel {
    const numbers = new Float64Array(1 + ROW * terms.length);
    numbers[0] = FORMAT;
    let length = 1;
    for (const term of terms) {
      const { mean, variance } = estimateOf(term);
      if (variance > priorVariance(term) * (1 - LEAST_KNOWN) && Math.abs(mean) < LEAST_KNOWN) continue;
      numbers[length++] = term;
      numbers[length++] = mean;
      numbers[length++] = variance;
    }
    return new SpeedModel(numbers.slice(0, length));
  }

  private terms(): Float64Array {
    return new Float64Array(this.size).map((_, row) => this.numbers[1 + ROW * row]);
  }

  /** Where a term's row starts, or -1. */
  private find(term: Term): number {
    const { numbers } = this;
    for (let low = 0, high = this.size - 1; low <= high;) {
      const middle = (low + high) >> 1;
      const found = numbers[1 + ROW * middle];
      if (found === term) return 1 + ROW * middle;
      if (found < term) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }
}
