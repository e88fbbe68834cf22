import type { Closure } from '../city';
import { conditionChecker, type Region } from '../network/time-conditions';
import type { TimedRule } from '../network/timed-rules';
import type { RoadIndex } from './road-index';
import { roadsAlong } from './stretches';

/** What is in force at a moment. Equal keys mean equal rules. */
export interface RulesInForce {
  key: string;
  /** Those that hold. Undefined leaves all timed rules out. */
  conditions?: ReadonlySet<string>;
  closedLinks: number[];
}

export const NO_RULES: RulesInForce = { key: '', closedLinks: [] };

const MINUTE_MS = 60_000;

/** The map's timed rules and the operator's closures, by the clock. */
export class RoadRules {
  private readonly conditionsAt: (at: number) => string[];
  private closures: readonly Closure[] = [];
  private linksOfLine = new Map<string, number[]>();
  private latest: { from: number; until: number; rules: RulesInForce } | undefined;

  constructor(
    private readonly roadIndex: RoadIndex,
    timedRules: readonly TimedRule[],
    region: Region,
  ) {
    const conditions = [...new Set(timedRules.flatMap((rule) => rule.conditions))];
    this.conditionsAt = conditions.length > 0 ? conditionChecker(conditions, region) : () => [];
  }

  setClosures(closures: readonly Closure[]): void {
    const linksOf = (polyline: string): number[] =>
      this.linksOfLine.get(polyline) ??
      roadsAlong(this.roadIndex, polyline).flatMap((road) => [2 * road, 2 * road + 1]);
    this.linksOfLine = new Map(closures.map(({ polyline }) => [polyline, linksOf(polyline)]));
    this.closures = closures;
    this.latest = undefined;
  }

  at(at: number): RulesInForce {
    if (this.latest && at >= this.latest.from && at < this.latest.until) return this.latest.rules;
    const conditions = this.conditionsAt(at);
    const closures = this.closures.filter(({ endsAt }) => endsAt === null || at < endsAt);
    const closedLinks = closures.flatMap(({ polyline }) => this.linksOfLine.get(polyline) ?? []);
    const rules = {
      key: JSON.stringify([conditions, closedLinks]),
      conditions: new Set(conditions),
      closedLinks,
    };
    const nextMinute = (Math.floor(at / MINUTE_MS) + 1) * MINUTE_MS;
    const until = Math.min(nextMinute, ...closures.map(({ endsAt }) => endsAt ?? Infinity));
    this.latest = { from: at, until, rules };
    return rules;
  }
}
