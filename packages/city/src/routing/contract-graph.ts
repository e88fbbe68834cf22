import { linkLength, type Network } from '../network/network';
import { linkOfState, type TurnGraph } from '../network/turn-graph';
import { ArcLists, ENTRY } from './arc-lists';
import type { Hierarchy } from './hierarchy';
import { MinHeap } from './min-heap';
import { WitnessSearch } from './witness-search';

// How far to look for a way round a vertex: when ranking it, and when removing it.
const ESTIMATE_SETTLE_LIMIT = 20;
const CONTRACT_SETTLE_LIMIT = 300;
// What makes a vertex important.
const LEVEL_WEIGHT = 1000;
const ARC_WEIGHT = 2000;
const TURN_WEIGHT = 1000;

/** Removes vertices from the least important up, adding a shortcut wherever a best path ran through one. */
class Contraction {
  private readonly vertexCount: number;
  private readonly outgoing: ArcLists;
  private readonly incoming: ArcLists;
  private readonly witnesses: WitnessSearch;
  private readonly levels: Int32Array;
  // By arc id, in the pairs that `Hierarchy` describes.
  private readonly costs: number[] = [];
  private readonly parts: number[] = [];
  private readonly turnCounts: number[] = [];
  /** What `findShortcuts` found: for each, its tail, head, effort and two arcs. */
  private readonly shortcuts: number[] = [];
  private shortcutsEnd = 0;

  constructor(network: Network, graph: TurnGraph) {
    this.vertexCount = graph.firstTurn.length - 1;
    this.outgoing = new ArcLists(this.vertexCount);
    this.incoming = new ArcLists(this.vertexCount);
    this.witnesses = new WitnessSearch(this.outgoing, this.vertexCount);
    this.levels = new Int32Array(this.vertexCount);
    for (let state = 0; state < this.vertexCount; state++) {
      const link = linkOfState(graph, state);
      const centimetres = Math.round(linkLength(network, link) * 100);
      for (let turn = graph.firstTurn[state]; turn < graph.firstTurn[state + 1]; turn++) {
        const next = graph.turnStates[turn];
        if (next === state) continue;
        this.costs.push(graph.linkDurations[link] + graph.turnDurations[turn], centimetres);
        this.parts.push(-1, linkOfState(graph, next));
        this.connect(state, next, graph.linkEfforts[link] + graph.turnEfforts[turn], 1);
      }
    }
  }

  run(): Hierarchy {
    const queue = new MinHeap();
    for (let vertex = 0; vertex < this.vertexCount; vertex++) queue.push(vertex, this.importance(vertex));
    const order: number[] = [];
    while (queue.size > 0) {
      const queuedAs = queue.leastKey;
      const vertex = queue.pop();
      // Importance is brought up to date only when a vertex's turn comes.
      const importance = this.importance(vertex);
      if (importance > queuedAs && queue.size > 0 && importance > queue.leastKey) {
        queue.push(vertex, importance);
      } else {
        this.remove(vertex);
        order.push(vertex);
      }
    }
    return this.pack(order);
  }

  private connect(tail: number, head: number, effort: number, turnCount: number): void {
    const arc = this.turnCounts.push(turnCount) - 1;
    this.outgoing.set(tail, head, effort, arc);
    this.incoming.set(head, tail, effort, arc);
  }

  private findShortcuts(vertex: number, settleLimit: number): void {
    const { incoming, outgoing, witnesses, shortcuts } = this;
    let end = 0;
    for (let into = incoming.starts[vertex]; into < incoming.ends[vertex]; into += ENTRY) {
      const tail = incoming.pool[into];
      witnesses.run(tail, vertex, incoming.pool[into + 1], settleLimit);
      for (let out = outgoing.starts[vertex]; out < outgoing.ends[vertex]; out += ENTRY) {
        const head = outgoing.pool[out];
        const effort = incoming.pool[into + 1] + outgoing.pool[out + 1];
        if (witnesses.efforts[head] <= effort) continue;
        shortcuts[end++] = tail;
        shortcuts[end++] = head;
        shortcuts[end++] = effort;
        shortcuts[end++] = incoming.pool[into + 2];
        shortcuts[end++] = outgoing.pool[out + 2];
      }
    }
    this.shortcutsEnd = end;
  }

  /** Low for a vertex whose removal keeps the hierarchy shallow and its shortcuts few and short. */
  private importance(vertex: number): number {
    const { shortcuts, turnCounts, incoming, outgoing } = this;
    this.findShortcuts(vertex, ESTIMATE_SETTLE_LIMIT);
    let addedTurns = 0;
    for (let at = 0; at < this.shortcutsEnd; at += 5) {
      addedTurns += turnCounts[shortcuts[at + 3]] + turnCounts[shortcuts[at + 4]];
    }
    const removedArcs = incoming.count(vertex) + outgoing.count(vertex);
    const removedTurns = this.turnsIn(incoming, vertex) + this.turnsIn(outgoing, vertex);
    return Math.round(
      LEVEL_WEIGHT * this.levels[vertex] +
        (ARC_WEIGHT * (this.shortcutsEnd / 5)) / (removedArcs || 1) +
        (TURN_WEIGHT * addedTurns) / (removedTurns || 1),
    );
  }

  private turnsIn({ pool, starts, ends }: ArcLists, vertex: number): number {
    let turns = 0;
    for (let at = starts[vertex]; at < ends[vertex]; at += ENTRY) turns += this.turnCounts[pool[at + 2]];
    return turns;
  }

  private remove(vertex: number): void {
    const { shortcuts, costs, turnCounts } = this;
    if (this.shortcutsEnd > 0) this.findShortcuts(vertex, CONTRACT_SETTLE_LIMIT);
    this.detach(vertex, this.outgoing, this.incoming);
    this.detach(vertex, this.incoming, this.outgoing);
    for (let at = 0; at < this.shortcutsEnd; at += 5) {
      const first = shortcuts[at + 3];
      const second = shortcuts[at + 4];
      costs.push(costs[2 * first] + costs[2 * second], costs[2 * first + 1] + costs[2 * second + 1]);
      this.parts.push(first, second);
      this.connect(
        shortcuts[at],
        shortcuts[at + 1],
        shortcuts[at + 2],
        turnCounts[first] + turnCounts[second],
      );
    }
  }

  /** The vertex keeps its own lists, which become its arcs in the hierarchy. */
  private detach(vertex: number, { pool, starts, ends }: ArcLists, opposite: ArcLists): void {
    for (let at = starts[vertex]; at < ends[vertex]; at += ENTRY) {
      opposite.remove(pool[at], vertex);
      this.levels[pool[at]] = Math.max(this.levels[pool[at]], this.levels[vertex] + 1);
    }
  }

  private pack(order: number[]): Hierarchy {
    const nodeOfState = new Int32Array(order.length);
    order.forEach((state, node) => (nodeOfState[state] = node));
    const arcCount = order.reduce(
      (sum, each) => sum + this.outgoing.count(each) + this.incoming.count(each),
      0,
    );
    const firstArc = new Int32Array(2 * order.length + 1);
    const [arcs, arcCosts, arcParts] = [0, 1, 2].map(() => new Int32Array(2 * arcCount));
    // A shortcut's parts are stored at a less important node, so they already have their new ids.
    const packedIds = new Int32Array(this.turnCounts.length);
    let arc = 0;
    for (let list = 0; list < 2 * order.length; list++) {
      const { pool, starts, ends } = list & 1 ? this.incoming : this.outgoing;
      const vertex = order[list >> 1];
      for (let at = starts[vertex]; at < ends[vertex]; at += ENTRY, arc++) {
        const id = pool[at + 2];
        const isShortcut = this.parts[2 * id] >= 0;
        packedIds[id] = arc;
        arcs[2 * arc] = nodeOfState[pool[at]];
        arcs[2 * arc + 1] = pool[at + 1];
        for (let half = 0; half < 2; half++) {
          const part = this.parts[2 * id + half];
          arcCosts[2 * arc + half] = this.costs[2 * id + half];
          arcParts[2 * arc + half] = isShortcut ? packedIds[part] : part;
        }
      }
      firstArc[list + 1] = arc;
    }
    return { nodeOfState, firstArc, arcs, arcCosts, arcParts };
  }
}

export function contractGraph(network: Network, graph: TurnGraph): Hierarchy {
  return new Contraction(network, graph).run();
}
