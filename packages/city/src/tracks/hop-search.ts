import { linkLength, type Network, type Spot } from '../network/network';
import { linkOfState, type TurnGraph } from '../network/turn-graph';
import { MinHeap } from '../routing/min-heap';

export const U_TURN_PENALTY_M = 80;
/** Maps age and drivers break rules, so a closed road or a banned turn is unlikely, not impossible. */
const RULE_BREAK_PENALTY_M = 60;
const DECIMETRES = 10;

/** The shortest way to a link. */
export interface Hop {
  link: number;
  /** From the starting spot to the start of the link, so negative on the starting link itself. */
  metres: number;
  /** How unlikely its manoeuvres are, as further metres. */
  penaltyM: number;
  previous: Hop | undefined;
}

export function linksOfHop(last: Hop): number[] {
  const links: number[] = [];
  for (let hop: Hop | undefined = last; hop; hop = hop.previous) links.push(hop.link);
  return links.reverse();
}

/** Dijkstra's algorithm over the few links between two observations. */
export class HopSearch {
  private readonly heap = new MinHeap();
  /** Where each link's shortest hop is in `settled`. What earlier searches left here is known by not fitting. */
  private readonly places: Int32Array;
  private settled: Hop[] = [];

  constructor(
    private readonly network: Network,
    private readonly graph: TurnGraph,
  ) {
    this.places = new Int32Array(graph.linkEfforts.length);
  }

  /** What the last search found. */
  hopTo(link: number): Hop | undefined {
    const place = this.places[link];
    return place < this.settled.length && this.settled[place].link === link ? this.settled[place] : undefined;
  }

  /** Finds the ways to those of the goals' links that start within `limitM`, penalties included. */
  explore(start: Spot, limitM: number, goals: readonly number[]): void {
    const { heap, network } = this;
    this.settled = [];
    const hops: Hop[] = [{ link: start.link, metres: -start.alongM, penaltyM: 0, previous: undefined }];
    let goalsLeft = goals.length;
    heap.size = 0;
    heap.push(0, 0);
    while (heap.size > 0) {
      const hop = hops[heap.pop()];
      if (this.hopTo(hop.link)) continue;
      this.places[hop.link] = this.settled.push(hop) - 1;
      if (goals.includes(hop.link) && --goalsLeft === 0) break;
      const metres = hop.metres + linkLength(network, hop.link);
      if (metres + hop.penaltyM > limitM) continue;
      const junction = network.tails[hop.link ^ 1];
      for (let at = network.firstExit[junction]; at < network.firstExit[junction + 1]; at++) {
        const link = network.exits[at];
        if (this.hopTo(link)) continue;
        const penaltyM = hop.penaltyM + this.turnPenalty(hop.link, link);
        if (metres + penaltyM > limitM) continue;
        heap.push(hops.push({ link, metres, penaltyM, previous: hop }) - 1, (metres + penaltyM) * DECIMETRES);
      }
    }
  }

  private turnPenalty(from: number, to: number): number {
    const { graph } = this;
    if (to === (from ^ 1)) return U_TURN_PENALTY_M;
    if (graph.linkEfforts[from] === 0) return 0;
    for (let turn = graph.firstTurn[from]; turn < graph.firstTurn[from + 1]; turn++) {
      if (linkOfState(graph, graph.turnStates[turn]) === to) return 0;
    }
    return RULE_BREAK_PENALTY_M;
  }
}
