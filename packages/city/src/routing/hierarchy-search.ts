import { UNREACHED, type Hierarchy } from './hierarchy';

const UNKNOWN = -1;

/**
 * Best paths from any number of nodes to one goal. `spread` climbs from the goal once. `effortFrom` climbs
 * from a node and remembers every answer, so each further source costs little. Arcs lead only to more
 * important nodes, so neither needs a priority queue.
 */
export class HierarchySearch {
  private readonly firstArc: Int32Array;
  private readonly arcs: Int32Array;
  // The way down from a node to the goal: its effort, first arc and next node. A goal's arc is `~tag`.
  private readonly downEfforts: Int32Array;
  private readonly downArcs: Int32Array;
  private readonly downNodes: Int32Array;
  // The best way from a node: its effort, and its first arc up, or -1 if it goes straight down.
  private readonly bestEfforts: Int32Array;
  private readonly upArcs: Int32Array;
  /** A bit for each node that `spread` has yet to visit. */
  private readonly waiting: Int32Array;
  private readonly touched: Int32Array;
  private touchedCount = 0;

  constructor({ nodeOfState, firstArc, arcs }: Hierarchy) {
    const count = nodeOfState.length;
    this.firstArc = firstArc;
    this.arcs = arcs;
    this.downEfforts = new Int32Array(count).fill(UNREACHED);
    this.downArcs = new Int32Array(count);
    this.downNodes = new Int32Array(count);
    this.bestEfforts = new Int32Array(count).fill(UNKNOWN);
    this.upArcs = new Int32Array(count);
    this.waiting = new Int32Array((count + 31) >> 5);
    this.touched = new Int32Array(2 * count);
  }

  clear(): void {
    const { touched, downEfforts, bestEfforts } = this;
    for (let i = 0; i < this.touchedCount; i++) {
      downEfforts[touched[i]] = UNREACHED;
      bestEfforts[touched[i]] = UNKNOWN;
    }
    this.touchedCount = 0;
  }

  /** The goal is `effort` beyond `node`. `tag` tells the caller which of several such nodes a path ends at. */
  addGoal(node: number, effort: number, tag: number): void {
    if (effort >= this.downEfforts[node]) return;
    this.downEfforts[node] = effort;
    this.downArcs[node] = ~tag;
    this.waiting[node >> 5] |= 1 << (node & 31);
  }

  spread(): void {
    const { waiting, firstArc, arcs, downEfforts, downArcs, downNodes, touched } = this;
    let touchedCount = this.touchedCount;
    for (let word = 0; word < waiting.length; word++) {
      for (let bits = waiting[word]; bits !== 0; bits = waiting[word]) {
        const lowest = bits & -bits;
        waiting[word] = bits ^ lowest;
        const node = (word << 5) | (31 - Math.clz32(lowest));
        touched[touchedCount++] = node;
        const effort = downEfforts[node];
        for (let arc = firstArc[2 * node + 1], end = firstArc[2 * node + 2]; arc < end; arc++) {
          const above = arcs[2 * arc];
          const total = (effort + arcs[2 * arc + 1]) | 0;
          if (total >= downEfforts[above]) continue;
          downEfforts[above] = total;
          downArcs[above] = arc;
          downNodes[above] = node;
          waiting[above >> 5] |= 1 << (above & 31);
        }
      }
    }
    this.touchedCount = touchedCount;
  }

  /** `UNREACHED` if there is no path. */
  effortFrom(node: number): number {
    const known = this.bestEfforts[node];
    return known === UNKNOWN ? this.climb(node) : known;
  }

  /** Appends the arcs of the path that `effortFrom` found, and returns its goal's tag. */
  trace(from: number, path: number[]): number {
    let node = from;
    for (let arc = this.upArcs[node]; arc >= 0; arc = this.upArcs[node]) {
      path.push(arc);
      node = this.arcs[2 * arc];
    }
    for (; this.downArcs[node] >= 0; node = this.downNodes[node]) path.push(this.downArcs[node]);
    return ~this.downArcs[node];
  }

  private climb(node: number): number {
    const { firstArc, arcs, bestEfforts } = this;
    let best = this.downEfforts[node];
    let bestArc = -1;
    for (let arc = firstArc[2 * node], end = firstArc[2 * node + 1]; arc < end; arc++) {
      const effort = arcs[2 * arc + 1];
      if (effort >= best) continue;
      const known = bestEfforts[arcs[2 * arc]];
      const total = (effort + (known === UNKNOWN ? this.climb(arcs[2 * arc]) : known)) | 0;
      if (total >= best) continue;
      best = total;
      bestArc = arc;
    }
    this.touched[this.touchedCount++] = node;
    this.upArcs[node] = bestArc;
    bestEfforts[node] = best;
    return best;
  }
}
