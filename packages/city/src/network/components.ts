/** A part with this many links is a place of its own, such as an island. Smaller ones are yards and stubs. */
const ISLAND_LINKS = 400;
/** On a small map, a part counts when it is at least this share of the largest. */
const ISLAND_SHARE = 0.25;

/** Tarjan's strongly connected components, without recursion. Gives each vertex its component's root. */
function componentRoots(first: Int32Array, heads: Int32Array): Int32Array {
  const count = first.length - 1;
  const roots = new Int32Array(count).fill(-1);
  const order = new Int32Array(count);
  const low = new Int32Array(count);
  const path = new Int32Array(count);
  const unassigned = new Int32Array(count);
  const nextEdge = first.slice();
  let visited = 0;
  let waiting = 0;
  for (let start = 0; start < count; start++) {
    path[0] = start;
    for (let depth = order[start] === 0 ? 0 : -1; depth >= 0;) {
      const vertex = path[depth];
      if (order[vertex] === 0) {
        order[vertex] = low[vertex] = ++visited;
        unassigned[waiting++] = vertex;
      }
      if (nextEdge[vertex] < first[vertex + 1]) {
        const head = heads[nextEdge[vertex]];
        if (order[head] === 0) {
          path[++depth] = head;
          continue;
        }
        if (roots[head] < 0 && low[head] < low[vertex]) low[vertex] = low[head];
        nextEdge[vertex]++;
        continue;
      }
      depth--;
      if (low[vertex] !== order[vertex]) continue;
      while (roots[vertex] < 0) roots[unassigned[--waiting]] = vertex;
    }
  }
  return roots;
}

/** For each vertex, a positive number shared by all that it can reach and return from; 0 in small parts. */
export function largeComponents(first: Int32Array, heads: Int32Array): Int32Array {
  const roots = componentRoots(first, heads);
  const sizes = new Int32Array(roots.length);
  let largest = 0;
  for (let i = 0; i < roots.length; i++) largest = Math.max(largest, ++sizes[roots[i]]);
  const least = Math.max(Math.min(2, largest), Math.min(ISLAND_LINKS, largest * ISLAND_SHARE));
  for (let i = 0; i < roots.length; i++) roots[i] = sizes[roots[i]] >= least ? roots[i] + 1 : 0;
  return roots;
}
