import type { Access } from './access';

/** What is taken away from a turn graph, which by itself allows all that is allowed at any hour. */
export type Limits = {
  closedLinks?: number[];
  /** For reaching an address only. */
  localLinks?: number[];
  closedJunctions?: number[];
  /** From a link or one copy of it, onto a link. */
  bannedTurns?: [state: number, link: number][];
};

/** A rule of the map that changes with the time. */
export type TimedRule = {
  conditions: string[];
  /** Bit `i` of an index says whether `conditions[i]` holds. */
  limits: Limits[];
};

export function mostOpen(accesses: readonly Access[]): Access {
  return accesses.includes('open') ? 'open' : accesses.includes('local') ? 'local' : 'closed';
}

export function limitsInForce(rules: readonly TimedRule[], holding: ReadonlySet<string>): Limits[] {
  return rules
    .map(({ conditions, limits }) => {
      return limits[conditions.reduce((bits, each, i) => bits | (Number(holding.has(each)) << i), 0)];
    })
    .filter((limits) => Object.keys(limits).length > 0);
}
