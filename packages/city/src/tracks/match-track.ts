import { metresBetween } from '@ride/contract';
import { linkLength, type Spot } from '../network/network';
import type { Path } from '../routing/path-finder';
import type { Router } from '../routing/router';
import { TOP_SPEED_MPS } from './clean-track';
import { guessesFor, LEAST_REACH_M, type Guess } from './guesses';
import { HopSearch, U_TURN_PENALTY_M, type Hop } from './hop-search';
import type { Sighting } from './sightings';

/** A guess at where a sighting was, with the likeliest drive that leads there. */
export interface Match {
  sighting: Sighting;
  spot: Spot;
  cost: number;
  previous: Match | undefined;
  /** How it came from the previous match: a short hop, a route across a gap, turning round, or by no road. */
  way: Hop | Path | 'turned' | 'off-road';
  /** From the previous match. Negative where a fix falls behind the one before it. */
  metres: number;
}

/** Sightings further apart than this have a gap between them, which is filled with the best route. */
const GAP_M = 200;
/** A hop's length and the straight line usually differ by this much. */
const DETOUR_SCALE_M = 12;
/** Between two ways that fit, the quicker is likelier. */
const COST_PER_SECOND = 0.1;
/** Caps that for roads that the vehicle shuns. */
const SLOWEST_MPS = 4;
/** Nobody crosses a gap more than this many times as fast as the route's estimate. */
const MOST_HASTE = 3;
const SLACK_S = 20;
const OFF_ROAD_COST = 30;
/** Matches this much worse than the best are not followed. */
const BEAM = 12;
/** A few milliseconds of work. */
const SIGHTINGS_PER_STEP = 100;

const likeliest = (matches: readonly Match[]): Match => matches.reduce((a, b) => (b.cost < a.cost ? b : a));

/** A vehicle may turn round, from a match to the one beside it. */
function withUTurns(matches: readonly Match[]): Match[] {
  return matches.map((match, i) => {
    const previous = matches[i ^ 1];
    const cost = previous.cost + U_TURN_PENALTY_M / DETOUR_SCALE_M;
    if (cost >= match.cost) return match;
    return { sighting: match.sighting, spot: match.spot, cost, previous, way: 'turned', metres: 0 };
  });
}

function offer(match: Match, previous: Match, way: Hop | Path, metres: number, wayCost: number): void {
  const seconds = match.sighting.arrivedAt - previous.sighting.leftAt;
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
  guesses: readonly Guess[],
): { links: number[]; spareCost: number } {
  const best = matches.reduce((least, { cost }, i) => Math.min(least, cost + guesses[i].cost), Infinity);
  const links: number[] = [];
  let spareCost = 0;
  matches.forEach(({ cost, spot }, i) => {
    const spare = Math.min(cost, best + BEAM - guesses[i].cost) - start.cost;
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

  advance(sighting: Sighting, guesses: readonly Guess[]): void {
    const previous = this.latest.length > 0 ? likeliest(this.latest) : undefined;
    const metres = previous ? metresBetween(previous.sighting, sighting) : 0;
    const cost = previous ? previous.cost + OFF_ROAD_COST : 0;
    const matches = guesses.map(({ spot }): Match => ({
      sighting,
      spot,
      cost,
      previous,
      way: 'off-road',
      metres,
    }));
    if (previous) {
      const starts = withUTurns(this.latest).filter((start) => start.cost <= previous.cost + BEAM);
      if (metres > GAP_M) this.offerRoutes(starts, matches);
      else this.offerHops(starts, matches, guesses, metres);
    }
    matches.forEach((match, i) => (match.cost += guesses[i].cost));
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
    guesses: readonly Guess[],
    straightM: number,
  ): void {
    const { network, graph } = this.router;
    const longestM = 1.5 * straightM + 1.5 * U_TURN_PENALTY_M;
    // The likeliest go first, so that the others need look only for what they could still better.
    for (const start of starts.toSorted((a, b) => a.cost - b.cost)) {
      const { links, spareCost } = stillToWin(start, matches, guesses);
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

  private offerRoutes(starts: readonly Match[], matches: readonly Match[]): void {
    const { paths } = this.router;
    const routes = matches.flatMap((match) => {
      paths.aimAt([match.spot]);
      return starts.flatMap((start) => {
        const path = paths.pathFrom([start.spot]);
        const seconds = match.sighting.arrivedAt - start.sighting.leftAt;
        return path && path.milliseconds / 1000 <= MOST_HASTE * seconds + SLACK_S
          ? [{ start, match, path }]
          : [];
      });
    });
    const quickest = Math.min(...routes.map(({ path }) => path.milliseconds));
    for (const { start, match, path } of routes) {
      offer(match, start, path, path.metres, ((path.milliseconds - quickest) / 1000) * COST_PER_SECOND);
    }
  }
}

/** The likeliest drive past the sightings, in order. Those far from any road are left out. */
export function* matchTrack(router: Router, sightings: readonly Sighting[]): Generator<void, Match[]> {
  const matcher = new TrackMatcher(router);
  for (const [index, sighting] of sightings.entries()) {
    if (index > 0 && index % SIGHTINGS_PER_STEP === 0) yield;
    const guesses = guessesFor(router, sighting);
    if (guesses.length > 0) matcher.advance(sighting, guesses);
  }
  return matcher.drive();
}
