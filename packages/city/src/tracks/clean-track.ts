import { metresBetween, pointBetween } from '@ride/contract';
import type { TrackPing } from '../city';

/** 180 km/h. */
export const TOP_SPEED_MPS = 50;
const WORST_ACCURACY_M = 150;
/** Phones claim more accuracy than they have. */
const LEAST_NOISE_M = 5;
const LEAST_SPIKE_M = 30;
/** How many pings in a row may be skipped. It keeps a track of pure nonsense from taking quadratic time. */
const LONGEST_BAD_RUN = 200;
const PINGS_PER_STEP = 100;

export function noiseOf({ accuracyM }: TrackPing): number {
  return accuracyM > LEAST_NOISE_M ? accuracyM : LEAST_NOISE_M;
}

/** In order of time, without repeats. */
export function inOrder(pings: readonly TrackPing[]): TrackPing[] {
  return pings
    .filter(({ t }) => Number.isFinite(t))
    .sort((a, b) => a.t - b.t)
    .filter((ping, i, all) => i === 0 || ping.t !== all[i - 1].t || metresBetween(ping, all[i - 1]) > 1);
}

function canFollow(earlier: TrackPing, later: TrackPing): boolean {
  const reachM = TOP_SPEED_MPS * (later.t - earlier.t) + noiseOf(earlier) + noiseOf(later);
  return metresBetween(earlier, later) <= reachM;
}

/** The most pings that one vehicle could have sent. Among equals, the chain that ends first. */
function* longestChain(pings: readonly TrackPing[]): Generator<void, TrackPing[]> {
  const lengths = new Int32Array(pings.length).fill(1);
  const previous = new Int32Array(pings.length).fill(-1);
  const longestSoFar = new Int32Array(pings.length);
  let end = -1;
  for (let i = 0; i < pings.length; i++) {
    if (i > 0 && i % PINGS_PER_STEP === 0) yield;
    for (let j = i - 1; j >= Math.max(0, i - LONGEST_BAD_RUN) && longestSoFar[j] >= lengths[i]; j--) {
      if (lengths[j] < lengths[i] || !canFollow(pings[j], pings[i])) continue;
      lengths[i] = lengths[j] + 1;
      previous[i] = j;
    }
    if (end < 0 || lengths[i] > lengths[end]) end = i;
    longestSoFar[i] = lengths[end];
  }
  const chain: TrackPing[] = [];
  for (let i = end; i >= 0; i = previous[i]) chain.push(pings[i]);
  return chain.reverse();
}

/** A ping that leaps away from its neighbours and straight back. */
function isSpike(before: TrackPing, ping: TrackPing, after: TrackPing): boolean {
  const spanS = after.t - before.t;
  const expected = pointBetween(before, after, (ping.t - before.t) / (spanS || 1));
  // Hard braking or a sharp corner moves a vehicle off the straight line by up to this much.
  const manoeuvreM = 2.5 * (ping.t - before.t) * (after.t - ping.t);
  return metresBetween(ping, expected) > Math.max(LEAST_SPIKE_M, 3 * noiseOf(ping)) + manoeuvreM;
}

/** Drops the fixes that are too vague to use, or that no vehicle could have reached. */
export function* plausiblePings(ordered: readonly TrackPing[]): Generator<void, TrackPing[]> {
  const chain = yield* longestChain(ordered.filter(({ accuracyM }) => !(accuracyM > WORST_ACCURACY_M)));
  return chain.filter(
    (ping, i) => i === 0 || i === chain.length - 1 || !isSpike(chain[i - 1], ping, chain[i + 1]),
  );
}
