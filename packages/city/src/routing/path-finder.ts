import { linkLength, type Network, type Spot } from '../network/network';
import { linkOfState, type TurnGraph } from '../network/turn-graph';
import { UNREACHED, unpackArc, type Hierarchy } from './hierarchy';
import { HierarchySearch } from './hierarchy-search';

/** The best way between two spots, with its links still packed. */
export interface Path {
  start: Spot;
  end: Spot;
  effort: number;
  milliseconds: number;
  metres: number;
  /** The link after the start's, or -1 if the path never leaves that one. */
  secondLink: number;
  arcs: number[];
  /** In place of the two above, for a path that the hierarchy doesn't hold. */
  links?: number[];
}

/** Finds one vehicle's best paths between spots. */
export class PathFinder {
  private readonly search: HierarchySearch;
  private readonly copiesOfLink = new Map<number, number[]>();
  goals: readonly Spot[] = [];

  constructor(
    private readonly network: Network,
    private readonly graph: TurnGraph,
    readonly hierarchy: Hierarchy,
  ) {
    this.search = new HierarchySearch(hierarchy);
    graph.copiedLinks.forEach((link, copy) => {
      this.copiesOfLink.set(link, [...(this.copiesOfLink.get(link) ?? []), graph.linkEfforts.length + copy]);
    });
  }

  /** Sets where paths lead: to whichever of these spots is best. */
  aimAt(goals: readonly Spot[]): void {
    const { search } = this;
    const { nodeOfState } = this.hierarchy;
    this.goals = goals;
    search.clear();
    for (let tag = 0; tag < goals.length; tag++) {
      const goal = goals[tag];
      const effort = this.costUpTo(goal, this.graph.linkEfforts);
      search.addGoal(nodeOfState[goal.link], effort, tag);
      this.copiesOfLink.get(goal.link)?.forEach((copy) => search.addGoal(nodeOfState[copy], effort, tag));
    }
    search.spread();
  }

  /** The best path from any of these spots. */
  pathFrom(starts: readonly Spot[]): Path | undefined {
    const { linkEfforts, firstTurn, turnStates, turnEfforts } = this.graph;
    let least = UNREACHED;
    let bestStart = starts[0];
    let bestTurn = -1;
    let directGoal: Spot | undefined;
    for (const start of starts) {
      const behind = this.costUpTo(start, linkEfforts);
      for (const goal of this.goals) {
        if (goal.link !== start.link || goal.alongM < start.alongM) continue;
        const effort = this.costUpTo(goal, linkEfforts) - behind;
        if (effort >= least) continue;
        least = effort;
        bestStart = start;
        directGoal = goal;
      }
      for (let turn = firstTurn[start.link]; turn < firstTurn[start.link + 1]; turn++) {
        const onward = this.effortFrom(turnStates[turn]);
        const effort = linkEfforts[start.link] - behind + turnEfforts[turn] + onward;
        if (effort >= least) continue;
        least = effort;
        bestStart = start;
        bestTurn = turn;
        directGoal = undefined;
      }
    }
    if (least === UNREACHED) return undefined;
    return directGoal
      ? this.pathAlong(bestStart, directGoal, least, [])
      : this.pathBy(bestStart, bestTurn, least);
  }

  /** The least effort from the start of a state's link to a goal, or `UNREACHED`. */
  effortFrom(state: number): number {
    return this.search.effortFrom(this.hierarchy.nodeOfState[state]);
  }

  linksOf({ start, secondLink, arcs, links: unpacked }: Path): number[] {
    if (unpacked) return unpacked;
    const links = secondLink < 0 ? [start.link] : [start.link, secondLink];
    for (const arc of arcs) unpackArc(this.hierarchy.arcParts, arc, links);
    return links;
  }

  costUpTo({ link, alongM }: Spot, linkCosts: Int32Array): number {
    return Math.round((linkCosts[link] * alongM) / (linkLength(this.network, link) || 1));
  }

  /** A path that counts only the two spots' distances into their links. */
  pathAlong(start: Spot, end: Spot, effort: number, arcs: number[]): Path {
    const { linkDurations } = this.graph;
    const milliseconds = this.costUpTo(end, linkDurations) - this.costUpTo(start, linkDurations);
    return { start, end, effort, milliseconds, metres: end.alongM - start.alongM, secondLink: -1, arcs };
  }

  private pathBy(start: Spot, turn: number, effort: number): Path {
    const { graph } = this;
    const { nodeOfState, arcCosts } = this.hierarchy;
    const arcs: number[] = [];
    const goal = this.goals[this.search.trace(nodeOfState[graph.turnStates[turn]], arcs)];
    let milliseconds = graph.linkDurations[start.link] + graph.turnDurations[turn];
    let centimetres = 0;
    for (const arc of arcs) {
      milliseconds += arcCosts[2 * arc];
      centimetres += arcCosts[2 * arc + 1];
    }
    const path = this.pathAlong(start, goal, effort, arcs);
    path.secondLink = linkOfState(graph, graph.turnStates[turn]);
    path.milliseconds += milliseconds;
    path.metres += linkLength(this.network, start.link) + centimetres / 100;
    return path;
  }
}
