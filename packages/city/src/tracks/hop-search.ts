import { linkLength, type Network, type Spot } from '../network/network';
import { linkOfState, type TurnGraph } from '../network/turn-graph';
import { MinHeap } from '../routing/min-heap';

/** A way from one spot to the next. Its metres are negative where a fix falls behind the one before. */
export interface Hop {
  metres: number;
  /** How unlikely its manoeuvres are, as further metres. */
  penaltyM: number;
  links(): number[];
}

const P = (k: string, d: number): number => Number(process.env[k] ?? d);
export const U_TURN_PENALTY_M = P('UT', 80);
/** Maps age and drivers break rules, so a closed road or a banned turn is unlikely, not impossible. */
const RULE_BREAK_PENALTY_M = P('RB', 60);
const DECIMETRES = 10;

interface Visit {
  link: number;
  /** To the start of the link. */
  metres: number;
  penaltyM: number;
  previous: Visit | undefined;
}

function linksTo(last: Visit): number[] {
  const links: number[] = [];
  for (let visit: Visit | undefined = last; visit; visit = visit.previous) links.push(visit.link);
  return links.reverse();
}

/** Shortest ways between the spots of two sightings that are close together. */
export class HopSearch {
  private readonly heap = new MinHeap();

  constructor(
    private readonly network: Network,
    private readonly graph: TurnGraph,
  ) {}

  hops(start: Spot, goals: readonly Spot[], limitM: number): (Hop | undefined)[] {
    const reached = this.explore(start, new Set(goals.map(({ link }) => link)), limitM);
    return goals.map(({ link, alongM }) => {
      const visit = reached.get(link);
      return (
        visit && { metres: visit.metres + alongM, penaltyM: visit.penaltyM, links: () => linksTo(visit) }
      );
    });
  }

  private explore(start: Spot, wanted: Set<number>, limitM: number): Map<number, Visit> {
    const { heap, network } = this;
    const reached = new Map<number, Visit>();
    const visits: Visit[] = [{ link: start.link, metres: -start.alongM, penaltyM: 0, previous: undefined }];
    heap.size = 0;
    heap.push(0, 0);
    while (heap.size > 0 && wanted.size > 0) {
      const visit = visits[heap.pop()];
      if (reached.has(visit.link)) continue;
      reached.set(visit.link, visit);
      wanted.delete(visit.link);
      const metres = visit.metres + linkLength(network, visit.link);
      const junction = network.tails[visit.link ^ 1];
      for (let at = network.firstExit[junction]; at < network.firstExit[junction + 1]; at++) {
        const link = network.exits[at];
        const penaltyM = visit.penaltyM + this.turnPenalty(visit.link, link);
        if (metres + penaltyM > limitM || reached.has(link)) continue;
        heap.push(
          visits.push({ link, metres, penaltyM, previous: visit }) - 1,
          (metres + penaltyM) * DECIMETRES,
        );
      }
    }
    return reached;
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
