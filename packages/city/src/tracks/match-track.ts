import { metresBetween } from '@ride/contract';
import { linkLength, type Spot } from '../network/network';
import { spotOn, type RoadContact } from '../routing/road-index';
import type { Router } from '../routing/router';
import { TOP_SPEED_MPS } from './clean-track';
import { HopSearch, U_TURN_PENALTY_M, type Hop } from './hop-search';
import type { Sighting } from './sightings';

/** One guess at where a sighting was, with the likeliest drive that leads there. */
export interface Match {
  sighting: Sighting;
  spot: Spot;
  /** The negative logarithm of the drive's likelihood. */
  cost: number;
  previous?: Match;
  /** The way from the previous match. None where no road joins them. */
  hop?: Hop;
}

const P = (k: string, d: number): number => Number(process.env[k] ?? d);
/** Sightings further apart than this have a gap between them, which is filled with the best route. */
export const GAP_M = P('GAP', 200);
const MOST_ROADS = P('MR', 10);
const LEAST_REACH_M = 50;
const LEAST_SPREAD_M = P('LS', 8);
/** A hop's length and the straight line usually differ by this much. */
const DETOUR_SCALE_M = P('DS', 12);
const COST_PER_GAP_SECOND = P('GS', 0.1);
const COST_PER_HOP_EFFORT_S = P('HE', 0.1);
const CLOSED_ROAD_COST = P('CR', 2);
const OFF_ROAD_COST = 30;
/** Guesses this much worse than the best are dropped. */
const BEAM = P('BM', 20);

const likeliest = (matches: readonly Match[]): Match => matches.reduce((a, b) => (b.cost < a.cost ? b : a));

/** A hidden Markov model after Newson and Krumm, solved by Viterbi's algorithm. */
class TrackMatcher {
  private readonly hopSearch: HopSearch;

  constructor(private readonly router: Router) {
    this.hopSearch = new HopSearch(router.network, router.graph);
  }

  /** Where a sighting may have been, each with the cost of its distance from the road. */
  guesses(sighting: Sighting): Match[] {
    const { network, graph, roadIndex } = this.router;
    const spreadM = Math.max(LEAST_SPREAD_M, sighting.noiseM * P('SP', 1));
    const contacts = roadIndex
      .within(sighting, Math.max(LEAST_REACH_M, 3 * spreadM))
      .sort((a, b) => a.offM - b.offM);
    const nearestByRoad = new Map<number, RoadContact>();
    for (const contact of contacts) {
      if (nearestByRoad.size < MOST_ROADS && !nearestByRoad.has(contact.road))
        nearestByRoad.set(contact.road, contact);
    }
    return [...nearestByRoad.values()].flatMap((contact) =>
      [2 * contact.road, 2 * contact.road + 1].map((link) => ({
        sighting,
        spot: spotOn(network, link, contact),
        cost: (contact.offM / spreadM) ** 2 / 2 + (graph.linkEfforts[link] === 0 ? CLOSED_ROAD_COST : 0),
      })),
    );
  }

  /** Gives each guess its likeliest predecessor. */
  advance(earlier: Match[], guesses: Match[]): Match[] {
    const best = likeliest(earlier);
    const straightM = metresBetween(best.sighting, guesses[0].sighting);
    const seconds = guesses[0].sighting.arrivedAt - best.sighting.leftAt;
    const reachM = TOP_SPEED_MPS * seconds + 2 * LEAST_REACH_M;
    const matches = guesses.map((guess): Match => ({
      ...guess,
      cost: best.cost + OFF_ROAD_COST + guess.cost,
      previous: best,
    }));
    const offer = (previous: Match, i: number, hop: Hop, hopCost: number): void => {
      const cost = previous.cost + hopCost + guesses[i].cost;
      if (cost < matches[i].cost && hop.metres <= reachM) Object.assign(matches[i], { cost, previous, hop });
    };
    const starts = this.withUTurns(earlier).filter(({ cost }) => cost <= best.cost + BEAM);
    if (straightM > GAP_M) this.offerRoutes(starts, guesses, offer);
    else this.offerHops(starts, guesses, straightM, offer);
    return matches;
  }

  /** Guesses come in pairs, one for each direction. A vehicle may turn round from one to the other. */
  private withUTurns(matches: Match[]): Match[] {
    return matches.map((match, i) => {
      const opposite = matches[i ^ 1];
      const cost = opposite.cost + U_TURN_PENALTY_M / DETOUR_SCALE_M;
      if (cost >= match.cost) return match;
      return { ...match, cost, previous: opposite, hop: { metres: 0, penaltyM: 0, links: () => [] } };
    });
  }

  private offerHops(starts: Match[], guesses: Match[], straightM: number, offer: Offer): void {
    const { network, graph } = this.router;
    const goals = guesses.map(({ spot }) => spot);
    for (const start of starts) {
      this.hopSearch.hops(start.spot, goals, 2 * straightM + 2 * U_TURN_PENALTY_M).forEach((hop, i) => {
        if (!hop) return;
        const { link } = goals[i];
        const effortS =
          (Math.max(0, hop.metres) * graph.linkEfforts[link]) / (1000 * linkLength(network, link) || 1);
        const detourM = Math.abs(hop.metres - straightM) + hop.penaltyM;
        offer(
          start,
          i,
          hop,
          detourM / DETOUR_SCALE_M +
            Math.min(effortS, hop.metres > 0 ? hop.metres / 4 : 0) * COST_PER_HOP_EFFORT_S,
        );
      });
    }
  }

  private offerRoutes(starts: Match[], guesses: Match[], offer: Offer): void {
    const { paths } = this.router;
    const routes = guesses.flatMap(({ spot }, i) => {
      paths.aimAt([spot]);
      return starts.flatMap((start) => {
        const path = paths.pathFrom([start.spot]);
        return path ? [{ start, i, path }] : [];
      });
    });
    const quickest = Math.min(...routes.map(({ path }) => path.milliseconds));
    for (const { start, i, path } of routes) {
      const hop = { metres: path.metres, penaltyM: 0, links: () => paths.linksOf(path) };
      offer(start, i, hop, ((path.milliseconds - quickest) / 1000) * COST_PER_GAP_SECOND);
    }
  }
}

type Offer = (previous: Match, guess: number, hop: Hop, hopCost: number) => void;

/** The likeliest drive past the sightings, in order. Those far from any road are left out. */
export function matchTrack(router: Router, sightings: readonly Sighting[]): Match[] {
  const matcher = new TrackMatcher(router);
  let latest: Match[] = [];
  for (const sighting of sightings) {
    const guesses = matcher.guesses(sighting);
    if (guesses.length > 0) latest = latest.length > 0 ? matcher.advance(latest, guesses) : guesses;
  }
  const drive: Match[] = [];
  for (let match = latest.length > 0 ? likeliest(latest) : undefined; match; match = match.previous)
    drive.push(match);
  return drive.reverse();
}
