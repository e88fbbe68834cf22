/** Above any real effort, and small enough that two of them add up within 32 bits. */
export const UNREACHED = 1_000_000_000;

/**
 * A contraction hierarchy over a turn graph. Its nodes are the states in order of importance, each standing
 * at the start of its link. An arc is stored at its less important end.
 */
export type Hierarchy = {
  nodeOfState: Int32Array;
  /** A node's arcs up start at entry `2 * node`, and the arcs that come down to it at `2 * node + 1`. */
  firstArc: Int32Array;
  /** Pairs: the more important end, and the effort. */
  arcs: Int32Array;
  /** Pairs: milliseconds and centimetres. */
  arcCosts: Int32Array;
  /** Pairs: the two arcs that a shortcut joins, or, for a single turn, -1 and the link that it enters. */
  arcParts: Int32Array;
};

/** Appends the links that an arc enters, in driving order. */
export function unpackArc(arcParts: Int32Array, arc: number, links: number[]): void {
  let rest = arc;
  while (arcParts[2 * rest] >= 0) {
    unpackArc(arcParts, arcParts[2 * rest], links);
    rest = arcParts[2 * rest + 1];
  }
  links.push(arcParts[2 * rest + 1]);
}
