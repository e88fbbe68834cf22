/** A part with this many links is a place of its own, such as an island. Smaller ones are yards and stubs. */
const ISLAND_LINKS = 400;
/** On a small map, a part counts when it is at least this share of the largest. */
const ISLAND_SHARE = 0.25;

/** Tarjan's strongly connected components, without recursion. Gives each vertex its component's root. */
function componentRoots(first: Int32Array, heads: readonly number[]): Int32Array {
  const count = first.length - 1;
  const roots = new Int32Array(count).fill(-1);
  const order = new Int32Array(count);
  const low = new Int32Array(count);
  const nextEdge = first.slice();
  const unassigned: number[] = [];
  let visited = 0;
  for (let start = 0; start < count; start++) {
    const path = order[start] === 0 ? [start] : [];
    while (path.length > 0) {
      const vertex = path[path.length - 1];
      if (order[vertex] === 0) {
        order[vertex] = low[vertex] = ++visited;
        unassigned.push(vertex);
      }
      if (nextEdge[vertex] < first[vertex + 1]) {
        const head = heads[nextEdge[vertex]];
        if (order[head] === 0) {
          path.push(head);
          continue;
        }
        if (roots[head] < 0) low[vertex] = Math.min(low[vertex], low[head]);
        nextEdge[vertex]++;
        continue;
      }
      path.pop();
      if (low[vertex] !== order[vertex]) continue;
      for (const member of unassigned.splice(unassigned.lastIndexOf(vertex))) roots[member] = vertex;
    }
  }
  return roots;
}

/** For each vertex, a positive number shared by all that it can reach and return from; 0 in small parts. */
export function largeComponents(first: Int32Array, heads: readonly number[]): Int32Array {
  const roots = componentRoots(first, heads);
  const sizes = new Int32Array(roots.length);
  for (const root of roots) sizes[root]++;
  const largest = sizes.reduce((most, size) => Math.max(most, size), 0);
  const least = Math.max(Math.min(2, largest), Math.min(ISLAND_LINKS, largest * ISLAND_SHARE));
  return roots.map((root) => (sizes[root] >= least ? root + 1 : 0));
}
