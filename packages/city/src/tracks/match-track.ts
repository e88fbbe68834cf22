import { metresBetween } from '@ride/contract';
import { linkLength, type Spot } from '../network/network';
import type { Path } from '../routing/path-finder';
import type { Router } from '../routing/router';
import { TOP_SPEED_MPS } from './clean-track';
import { candidatesFor, LEAST_REACH_M, type Candidate } from './candidates';
import { HopSearch, U_TURN_PENALTY_M, type Hop } from './hop-search';
import type { Observation } from './observations';

/** A candidate for where an observation was, with the likeliest drive that leads there. */
export interface Match {
  observation: Observation;
  spot: Spot;
  cost: number;
  previous: Match | undefined;
  /** How it came from the previous match: a short hop, a route across a gap, turning round, or by no road. */
  way: Hop | Path | 'turned' | 'off-road';
  /** From the previous match. Negative where a fix falls behind the one before it. */
  metres: number;
}

/** Observations further apart than this have a gap between them, which is filled with the best route. */
const GAP_M = 200;
/** A hop's length and the straight line usually differ by this much. */
const DETOUR_SCALE_M = 12;
/** Between two ways that fit, the quicker is likelier. */
const COST_PER_SECOND = 0.1;
/** Caps that for roads that the vehicle shuns. */
const SLOWEST_MPS = 4;
/** Nobody crosses a gap more than this many times as fast as the route's estimate. */
const MOST_SPEEDUP = 3;
const SLACK_S = 20;
const OFF_ROAD_COST = 30;
/** Matches this much worse than the best are not followed. */
const BEAM = 12;
/** Vague fixes have the most candidates, and this many are about half a millisecond of work. */
const CANDIDATES_PER_STEP = 40;

const likeliest = (matches: readonly Match[]): Match => matches.reduce((a, b) => (b.cost < a.cost ? b : a));

/** A vehicle may turn round, from a match to the one beside it. */
function withUTurns(matches: readonly Match[]): Match[] {
  return matches.map((match, i) => {
    const previous = matches[i ^ 1];
    const cost = previous.cost + U_TURN_PENALTY_M / DETOUR_SCALE_M;
    if (cost >= match.cost) return match;
    return { observation: match.observation, spot: match.spot, cost, previous, way: 'turned', metres: 0 };
  });
}

function offer(match: Match, previous: Match, way: Hop | Path, metres: number, wayCost: number): void {
  const seconds = match.observation.arrivedAt - previous.observation.leftAt;
  if (previous.cost + wayCost >= match.cost || metres > TOP_SPEED_MPS * seconds + 2 * LEAST_REACH_M) return;
  match.cost = previous.cost + wayCost;
  match.previous = previous;
  match.way = way;
  match.metres = metres;
}

/** The links whose matches a start could better within the beam, and the most that the way to one may cost. */
function stillToWin(
  start: Match,
  matches: readonly Match[],
  candidates: readonly Candidate[],
): { links: number[]; spareCost: number } {
  const best = matches.reduce((least, { cost }, i) => Math.min(least, cost + candidates[i].cost), Infinity);
  const links: number[] = [];
  let spareCost = 0;
  matches.forEach(({ cost, spot }, i) => {
    const spare = Math.min(cost, best + BEAM - candidates[i].cost) - start.cost;
    if (spare > 0) links.push(spot.link);
    spareCost = Math.max(spareCost, spare);
  });
  return { links, spareCost };
}

/** A hidden Markov model after Newson and Krumm, solved by Viterbi's algorithm. */
class TrackMatcher {
  private readonly hopSearch: HopSearch;
  private latest: Match[] = [];

  constructor(private readonly router: Router) {
    this.hopSearch = new HopSearch(router.network, router.graph);
  }

  *advance(observation: Observation, candidates: readonly Candidate[]): Generator<void> {
    const previous = this.latest.length > 0 ? likeliest(this.latest) : undefined;
    const metres = previous ? metresBetween(previous.observation, observation) : 0;
    const cost = previous ? previous.cost + OFF_ROAD_COST : 0;
    const matches = candidates.map(({ spot }): Match => ({
      observation,
      spot,
      cost,
      previous,
      way: 'off-road',
      metres,
    }));
    if (previous) {
      const starts = withUTurns(this.latest).filter((start) => start.cost <= previous.cost + BEAM);
      if (metres > GAP_M) yield* this.offerRoutes(starts, matches);
      else this.offerHops(starts, matches, candidates, metres);
    }
    matches.forEach((match, i) => (match.cost += candidates[i].cost));
    this.latest = matches;
  }

  drive(): Match[] {
    const drive: Match[] = [];
    const last = this.latest.length > 0 ? likeliest(this.latest) : undefined;
    for (let match = last; match; match = match.previous) drive.push(match);
    return drive.reverse();
  }

  private offerHops(
    starts: readonly Match[],
    matches: readonly Match[],
    candidates: readonly Candidate[],
    straightM: number,
  ): void {
    const { network, graph } = this.router;
    const longestM = 1.5 * straightM + 1.5 * U_TURN_PENALTY_M;
    // The likeliest go first, so that the others need look only for what they could still better.
    for (const start of starts.toSorted((a, b) => a.cost - b.cost)) {
      const { links, spareCost } = stillToWin(start, matches, candidates);
      if (links.length === 0) continue;
      this.hopSearch.explore(start.spot, Math.min(longestM, straightM + spareCost * DETOUR_SCALE_M), links);
      for (const match of matches) {
        const { link, alongM } = match.spot;
        const hop = this.hopSearch.hopTo(link);
        if (!hop) continue;
        const metres = hop.metres + alongM;
        const secondsPerMetre = graph.linkEfforts[link] / 1000 / (linkLength(network, link) || 1);
        const seconds = Math.max(0, metres) * Math.min(secondsPerMetre || Infinity, 1 / SLOWEST_MPS);
        const detourM = Math.abs(metres - straightM) + hop.penaltyM;
        offer(match, start, hop, metres, detourM / DETOUR_SCALE_M + seconds * COST_PER_SECOND);
      }
    }
  }

  private *offerRoutes(starts: readonly Match[], matches: readonly Match[]): Generator<void> {
    const { paths } = this.router;
    const routes: { start: Match; match: Match; path: Path }[] = [];
    for (const match of matches) {
      // Others use the path finder between steps, so a step never ends between aiming and asking.
      yield;
      paths.aimAt([match.spot]);
      for (const start of starts) {
        const path = paths.pathFrom([start.spot]);
        const seconds = match.observation.arrivedAt - start.observation.leftAt;
        if (path && path.milliseconds / 1000 <= MOST_SPEEDUP * seconds + SLACK_S)
          routes.push({ start, match, path });
      }
    }
    const quickest = Math.min(...routes.map(({ path }) => path.milliseconds));
    for (const { start, match, path } of routes) {
      offer(match, start, path, path.metres, ((path.milliseconds - quickest) / 1000) * COST_PER_SECOND);
    }
  }
}

/** The likeliest drive past the observations, in order. Those far from any road are left out. */
export function* matchTrack(router: Router, observations: readonly Observation[]): Generator<void, Match[]> {
  const matcher = new TrackMatcher(router);
  let work = 0;
  for (const observation of observations) {
    const candidates = candidatesFor(router, observation);
    if (candidates.length > 0) yield* matcher.advance(observation, candidates);
    work += candidates.length + 1;
    if (work < CANDIDATES_PER_STEP) continue;
    work = 0;
    yield;
  }
  return matcher.drive();
}
