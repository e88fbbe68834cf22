/** The numbers kept for each entry: the vertex at the other end, the effort, and the arc's id. */
export const ENTRY = 3;

/** Each vertex's arcs in one direction, side by side in a pool, while arcs are added and removed. */
export class ArcLists {
  pool = new Int32Array(1024);
  readonly starts: Int32Array;
  readonly ends: Int32Array;
  private readonly limits: Int32Array;
  private used = 0;

  constructor(vertexCount: number) {
    this.starts = new Int32Array(vertexCount);
    this.ends = new Int32Array(vertexCount);
    this.limits = new Int32Array(vertexCount);
  }

  count(vertex: number): number {
    return (this.ends[vertex] - this.starts[vertex]) / ENTRY;
  }

  /** Where the entry for `other` is in the pool, or -1. */
  find(vertex: number, other: number): number {
    for (let at = this.starts[vertex]; at < this.ends[vertex]; at += ENTRY) {
      if (this.pool[at] === other) return at;
    }
    return -1;
  }

  /** Adds an arc, or replaces the one to the same vertex. */
  set(vertex: number, other: number, effort: number, arc: number): void {
    let at = this.find(vertex, other);
    if (at < 0) {
      if (this.ends[vertex] === this.limits[vertex]) this.makeRoom(vertex);
      at = this.ends[vertex];
      this.ends[vertex] += ENTRY;
    }
    this.pool[at] = other;
    this.pool[at + 1] = effort;
    this.pool[at + 2] = arc;
  }

  remove(vertex: number, other: number): void {
    const at = this.find(vertex, other);
    const last = (this.ends[vertex] -= ENTRY);
    for (let i = 0; i < ENTRY; i++) this.pool[at + i] = this.pool[last + i];
  }

  private makeRoom(vertex: number): void {
    const length = this.ends[vertex] - this.starts[vertex];
    const room = Math.max(3 * ENTRY, 2 * length);
    if (this.used + room > this.pool.length) {
      const larger = new Int32Array(2 * (this.used + room));
      larger.set(this.pool);
      this.pool = larger;
    }
    this.pool.copyWithin(this.used, this.starts[vertex], this.ends[vertex]);
    this.starts[vertex] = this.used;
    this.ends[vertex] = this.used + length;
    this.limits[vertex] = this.used += room;
  }
}
