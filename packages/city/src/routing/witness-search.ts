import { ENTRY, type ArcLists } from './arc-lists';
import { UNREACHED } from './hierarchy';
import { MinHeap } from './min-heap';

/** Looks for ways round a vertex that is about to be removed. Giving up early only costs a spare shortcut. */
export class WitnessSearch {
  /** The least effort found from the last source. */
  readonly efforts: Int32Array;
  /** For each vertex that still needs a way round, the effort to beat; otherwise -1. */
  private readonly toBeat: Int32Array;
  private readonly touched: Int32Array;
  private touchedCount = 0;
  private readonly heap = new MinHeap();

  constructor(
    private readonly outgoing: ArcLists,
    vertexCount: number,
  ) {
    this.efforts = new Int32Array(vertexCount).fill(UNREACHED);
    this.toBeat = new Int32Array(vertexCount).fill(-1);
    this.touched = new Int32Array(vertexCount);
  }

  /** Searches from `source` for the vertices after `avoided`, which it reaches with `effortToAvoided`. */
  run(source: number, avoided: number, effortToAvoided: number, settleLimit: number): void {
    const { efforts, toBeat, touched, heap } = this;
    const { pool, starts, ends } = this.outgoing;
    for (let i = 0; i < this.touchedCount; i++) efforts[touched[i]] = UNREACHED;
    for (let at = starts[avoided]; at < ends[avoided]; at += ENTRY) {
      toBeat[pool[at]] = effortToAvoided + pool[at + 1];
    }
    toBeat[source] = -1;
    let bound = this.mostToBeat(avoided);

    let touchedCount = 2;
    touched[0] = source;
    touched[1] = avoided;
    efforts[source] = efforts[avoided] = 0;
    heap.size = 0;
    heap.push(source, 0);
    for (let settled = 0; heap.size > 0 && heap.leastKey < bound && settled < settleLimit;) {
      const effort = heap.leastKey;
      const vertex = heap.pop();
      if (effort > efforts[vertex]) continue;
      settled++;
      for (let at = starts[vertex], end = ends[vertex]; at < end; at += ENTRY) {
        const head = pool[at];
        const total = effort + pool[at + 1];
        if (total > bound || total >= efforts[head]) continue;
        if (efforts[head] === UNREACHED) touched[touchedCount++] = head;
        efforts[head] = total;
        heap.push(head, total);
        if (total > toBeat[head]) continue;
        const wasFurthest = toBeat[head] === bound;
        toBeat[head] = -1;
        if (wasFurthest) bound = this.mostToBeat(avoided);
      }
    }
    this.touchedCount = touchedCount;
    for (let at = starts[avoided]; at < ends[avoided]; at += ENTRY) toBeat[pool[at]] = -1;
  }

  private mostToBeat(avoided: number): number {
    const { pool, starts, ends } = this.outgoing;
    let most = -1;
    for (let at = starts[avoided]; at < ends[avoided]; at += ENTRY)
      most = Math.max(most, this.toBeat[pool[at]]);
    return most;
  }
}
