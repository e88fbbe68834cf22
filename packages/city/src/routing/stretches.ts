import {
  bearing,
  decodeLine,
  type LatLng,
  limits,
  metresBetween,
  pointBetween,
  Refusal,
  turnBetween,
} from '@ride/contract';
import type { StreetStretch } from '../city';
import { linkLength, linksAfter, type Network, pointAt } from '../network/network';
import { LineWriter } from './line-writer';
import { MinHeap } from './min-heap';
import type { RoadContact, RoadIndex } from './road-index';

/** How far from a street a click may fall. */
const PICK_REACH_M = 40;
/** Between two clicks, staying on the named street is preferred to a way this many times shorter. */
const OTHER_STREET_FACTOR = 2;
const SAMPLE_STEP_M = 5;
/** A newer map may draw a street a little to one side. */
const MATCH_REACH_M = 4;
const MATCH_ANGLE = 30;

const nearestOf = (contacts: RoadContact[]): RoadContact | undefined =>
  contacts.sort((a, b) => a.offM - b.offM)[0];

/** The links from one of `starts` to a road, whichever way their traffic runs. */
function linksBetween(network: Network, starts: readonly number[], goalRoad: number): number[] {
  const name = network.roadNames[goalRoad];
  const previous = new Map<number, number>(starts.map((link) => [link, -1]));
  const heap = new MinHeap();
  for (const link of starts) heap.push(link, 0);
  while (heap.size > 0 && heap.leastKey <= limits.closureLengthM * OTHER_STREET_FACTOR) {
    const cost = heap.leastKey;
    const link = heap.pop();
    if (link >> 1 === goalRoad) {
      const links: number[] = [];
      for (let each = link; each >= 0; each = previous.get(each) ?? -1) links.push(each);
      return links.reverse();
    }
    for (const next of linksAfter(network, link)) {
      if (previous.has(next)) continue;
      previous.set(next, link);
      const factor = network.roadNames[next >> 1] === name ? 1 : OTHER_STREET_FACTOR;
      heap.push(next, next >> 1 === goalRoad ? cost : cost + Math.ceil(linkLength(network, next) * factor));
    }
  }
  throw new Refusal('stretch_too_long');
}

export function stretchThrough(roadIndex: RoadIndex, points: readonly LatLng[]): StreetStretch {
  const { network } = roadIndex;
  let links: number[] = [];
  let lengthM = 0;
  for (const point of points) {
    const road = nearestOf(roadIndex.within(point, PICK_REACH_M))?.road;
    if (road === undefined) throw new Refusal('no_street_there');
    if (links.some((link) => link >> 1 === road)) continue;
    if (links.length === 0) {
      links = [2 * road];
    } else {
      // A stretch grows at whichever end is nearer.
      const onward = linksBetween(network, [links[links.length - 1], links[0] ^ 1], road);
      if (onward[0] !== links[links.length - 1]) links = links.map((link) => link ^ 1).reverse();
      links.push(...onward.slice(1));
    }
    lengthM = links.reduce((sum, link) => sum + linkLength(network, link), 0);
    if (links.length > 1 && lengthM > limits.closureLengthM) throw new Refusal('stretch_too_long');
  }
  return {
    polyline: new LineWriter(network).add(links, 0, linkLength(network, links[links.length - 1])).finish(),
    lengthM: Math.round(lengthM),
    names: [...new Set(links.map((link) => network.names[network.roadNames[link >> 1]]))].filter(Boolean),
  };
}

/**
 * The roads that a line runs along, and not those that cross it. Closures are kept as lines, since roads
 * are numbered anew by each import.
 */
export function roadsAlong(roadIndex: RoadIndex, polyline: string): number[] {
  const { network } = roadIndex;
  const headingAt = ({ road, markM }: RoadContact): number =>
    bearing(
      pointAt(network, { link: 2 * road, alongM: markM - 1 }),
      pointAt(network, { link: 2 * road, alongM: markM + 1 }),
    );
  const coveredM = new Map<number, number>();
  const line = decodeLine(polyline);
  for (let i = 1; i < line.length; i++) {
    const [lengthM, heading] = [metresBetween(line[i - 1], line[i]), bearing(line[i - 1], line[i])];
    const runsAlong = (contact: RoadContact): boolean =>
      Math.abs(Math.abs(turnBetween(heading, headingAt(contact))) - 90) > 90 - MATCH_ANGLE;
    const steps = Math.ceil(lengthM / SAMPLE_STEP_M);
    for (let step = 0.5; step < steps; step++) {
      const contacts = roadIndex.within(pointBetween(line[i - 1], line[i], step / steps), MATCH_REACH_M);
      const road = nearestOf(contacts.filter(runsAlong))?.road;
      if (road !== undefined) coveredM.set(road, (coveredM.get(road) ?? 0) + lengthM / steps);
    }
  }
  // Where roads fork, a few samples fall on the other branch.
  const isCovered = (road: number, metres: number): boolean =>
    metres >= Math.min(linkLength(network, 2 * road) * 0.6, 6 * SAMPLE_STEP_M);
  return [...coveredM].filter(([road, metres]) => isCovered(road, metres)).map(([road]) => road);
}
