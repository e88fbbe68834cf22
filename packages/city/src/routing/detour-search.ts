import { linkLength, type Network, type Spot } from '../network/network';
import { linkOfState, LOCAL_ENTRY_EFFORT_S, type TurnGraph } from '../network/turn-graph';
import { UNREACHED } from './hierarchy';
import type { LimitedGraph } from './limited-graph';
import { MinHeap } from './min-heap';
import type { Path, PathFinder } from './path-finder';

/**
 * Finds the way round closures by A*. Its estimate is the hierarchy's exact effort without them (after
 * Strasser and Zeitz), so it looks at little beyond the detour, and a closure needs no preparation.
 */
export class DetourSearch {
  private readonly heap = new MinHeap();
  private readonly efforts: Int32Array;
  /** The state before, or `~i` after the start spot `i`. */
  private readonly previous: Int32Array;
  private readonly turns: Int32Array;
  private reached: number[] = [];
  /** What earlier searches for the same goals proved of the effort left, so a table pays for a detour once. */
  private readonly learned: Int32Array;
  private learnedFor: readonly Spot[] | undefined;

  constructor(
    private readonly network: Network,
    private readonly paths: PathFinder,
  ) {
    const stateCount = paths.hierarchy.nodeOfState.length;
    this.efforts = new Int32Array(stateCount).fill(UNREACHED);
    this.previous = new Int32Array(stateCount);
    this.turns = new Int32Array(stateCount);
    this.learned = new Int32Array(stateCount);
  }

  /** The best path to the goals that the path finder is aimed at. */
  pathFrom(starts: readonly Spot[], { graph, localLinks }: LimitedGraph): Path | undefined {
    const { heap, efforts, previous, turns, learned, paths } = this;
    const { linkEfforts, linkComponents, firstTurn, turnStates, turnEfforts } = graph;
    const { goals } = paths;
    // Without this, a goal that is cut off would be looked for all over the city.
    if (
      !starts.some((start) => goals.some(({ link }) => linkComponents[link] === linkComponents[start.link]))
    )
      return undefined;
    if (this.learnedFor !== goals) learned.fill(0);
    this.learnedFor = goals;
    for (const state of this.reached) efforts[state] = UNREACHED;
    const reached: number[] = (this.reached = []);
    heap.size = 0;

    const entryEffort = goals.every(({ link }) => localLinks.has(link)) ? LOCAL_ENTRY_EFFORT_S * 1000 : 0;
    const estimate = (state: number): number => {
      const entry = entryEffort > 0 && !localLinks.has(linkOfState(graph, state)) ? entryEffort : 0;
      return Math.max(learned[state], paths.effortFrom(state) + entry);
    };
    const leave = (state: number, effortAtEnd: number, from: number): void => {
      for (let turn = firstTurn[state]; turn < firstTurn[state + 1]; turn++) {
        const next = turnStates[turn];
        const effort = effortAtEnd + turnEfforts[turn];
        if (next === state || effort >= efforts[next]) continue;
        if (efforts[next] === UNREACHED) reached.push(next);
        efforts[next] = effort;
        previous[next] = from;
        turns[next] = turn;
        heap.push(next, effort + estimate(next));
      }
    };

    let least = UNREACHED;
    let best: { goal: Spot; last: number } | undefined;
    const arrive = (link: number, effortAtStart: number, fromM: number, last: number): void => {
      for (const goal of goals) {
        if (goal.link !== link || goal.alongM < fromM) continue;
        const effort = effortAtStart + paths.costUpTo(goal, linkEfforts);
        if (effort < least) [least, best] = [effort, { goal, last }];
      }
    };
    starts.forEach((start, i) => {
      const behind = paths.costUpTo(start, linkEfforts);
      arrive(start.link, -behind, start.alongM, ~i);
      leave(start.link, linkEfforts[start.link] - behind, ~i);
    });
    while (heap.size > 0 && heap.leastKey < least) {
      const key = heap.leastKey;
      const state = heap.pop();
      if (key > efforts[state] + estimate(state)) continue;
      const link = linkOfState(graph, state);
      arrive(link, efforts[state], 0, state);
      leave(state, efforts[state] + linkEfforts[link], state);
    }
    if (!best) return undefined;
    for (const state of reached) learned[state] = Math.max(learned[state], least - efforts[state]);
    return this.trace(starts, best.goal, best.last, least, graph);
  }

  private trace(starts: readonly Spot[], goal: Spot, last: number, effort: number, graph: TurnGraph): Path {
    const links: number[] = [];
    let milliseconds = 0;
    let state = last;
    for (; state >= 0; state = this.previous[state]) {
      links.push(linkOfState(graph, state));
      milliseconds += graph.turnDurations[this.turns[state]];
    }
    const path = this.paths.pathAlong(starts[~state], goal, effort, []);
    path.links = [path.start.link, ...links.reverse()];
    path.milliseconds += milliseconds;
    for (const link of path.links.slice(0, -1)) {
      path.milliseconds += graph.linkDurations[link];
      path.metres += linkLength(this.network, link);
    }
    return path;
  }
}
