import type { Spot } from '../network/network';
import { spotOn } from '../routing/road-index';
import type { Router } from '../routing/router';
import type { Observation } from './observations';

/** Where an observation may have been. Costs are negative logarithms of likelihood. */
export interface Candidate {
  spot: Spot;
  cost: number;
}

const MOST_ROADS = 10;
const LEAST_SPREAD_M = 8;
export const LEAST_REACH_M = 50;
/** Roads this much less likely than the nearest are left out. */
const WIDEST_COST = 8;
const CLOSED_ROAD_COST = 2;

/** Two candidates for each road nearby, side by side: one for each direction. */
export function candidatesFor({ network, graph, roadIndex }: Router, observation: Observation): Candidate[] {
  const spreadM = Math.max(LEAST_SPREAD_M, observation.noiseM);
  const contacts = roadIndex.within(observation, Math.max(LEAST_REACH_M, 3 * spreadM));
  contacts.sort((a, b) => a.offM - b.offM);
  const candidates: Candidate[] = [];
  for (const contact of contacts) {
    const cost = (contact.offM / spreadM) ** 2 / 2;
    if (candidates.length === 2 * MOST_ROADS || cost > (contacts[0].offM / spreadM) ** 2 / 2 + WIDEST_COST)
      break;
    if (candidates.some(({ spot }) => spot.link === 2 * contact.road)) continue;
    for (let link = 2 * contact.road; link < 2 * contact.road + 2; link++) {
      const isClosed = graph.linkEfforts[link] === 0;
      candidates.push({
        spot: spotOn(network, link, contact),
        cost: cost + (isClosed ? CLOSED_ROAD_COST : 0),
      });
    }
  }
  return candidates;
}
