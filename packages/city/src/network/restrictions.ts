import type { VehicleType } from '@ride/contract';
import type { OsmRelation, Tags } from '../osm/extract';
import { modesOf } from './access';
import type { SurveyedNetwork } from './build-network';
import { tagVariants } from './conditional-tags';
import { linksAfter, linksFrom } from './network';
import type { TimedRule } from './timed-rules';

/** Bounds the walk along a broken relation. */
const LONGEST_VIA = 40;

function ruleFor(tags: Tags, vehicle: VehicleType): string | undefined {
  const modes = modesOf(vehicle);
  if (tags.except?.split(';').some((mode) => modes.includes(mode.trim()))) return undefined;
  const forVehicle = modes.map((mode) => tags[`restriction:${mode}`]).find(Boolean);
  const forAll = ['restriction', ...modes.map((mode) => `restriction:${mode}`)].includes(tags.type ?? '');
  const rule = forVehicle ?? (forAll ? tags.restriction : undefined);
  return rule?.endsWith('_on_red') ? undefined : rule;
}

/** The runs of links that a relation describes: from, any via ways, to. None if it is broken. */
function describedRuns(
  { members }: OsmRelation,
  { network, ways, junctions }: SurveyedNetwork,
  linksOfWay: Map<number, number[]>,
): number[][] {
  const ids = (role: string, type: string): number[] =>
    members.filter((member) => member.role === role && member.type === type).map(({ id }) => id);
  const [from, to, viaWays] = [ids('from', 'way'), ids('to', 'way'), ids('via', 'way')];
  const wayOf = (link: number): number => ways[link >> 1].id;

  if (viaWays.length === 0) {
    const junction = junctions.get(ids('via', 'node')[0]);
    if (junction === undefined) return [];
    const exits = [...linksFrom(network, junction)];
    return exits
      .filter((back) => from.includes(wayOf(back)))
      .flatMap((back) => exits.filter((exit) => to.includes(wayOf(exit))).map((exit) => [back ^ 1, exit]));
  }

  const extend = (run: number[]): number[][] => {
    if (run.length > LONGEST_VIA) return [];
    const passedAll = viaWays.every((id) => run.some((link) => wayOf(link) === id));
    return [...linksAfter(network, run[run.length - 1])]
      .filter((next) => !run.some((link) => link >> 1 === next >> 1))
      .flatMap((next) => {
        if (passedAll && to.includes(wayOf(next))) return [[...run, next]];
        return viaWays.includes(wayOf(next)) ? extend([...run, next]) : [];
      });
  };
  return from.flatMap((id) => linksOfWay.get(id) ?? []).flatMap((link) => extend([link]));
}

function runsForbiddenBy(
  rule: string,
  described: number[][],
  { ways, network }: SurveyedNetwork,
): number[][] {
  const runs = described.filter((run) => {
    // Where a way carries on through the via node, "from it to itself" must not also mean straight on.
    const staysOnWay = run.length === 2 && ways[run[0] >> 1] === ways[run[1] >> 1];
    return !staysOnWay || rule.endsWith('u_turn') === (run[1] === (run[0] ^ 1));
  });
  if (rule.startsWith('no_')) return runs;
  if (!rule.startsWith('only_')) return [];
  // "Only" forbids every way of leaving the run.
  return runs.flatMap((run) =>
    run
      .slice(0, -1)
      .flatMap((link, step) =>
        [...linksAfter(network, link)]
          .map((exit) => [...run.slice(0, step + 1), exit])
          .filter((start) => !runs.some((allowed) => start.every((each, i) => allowed[i] === each))),
      ),
  );
}

/** The runs of links that one turn restriction forbids a vehicle to drive in one go. */
export interface Restriction {
  conditions: string[];
  /** For each of the relation's variants (see `TagVariants`). */
  runs: number[][][];
}

export function turnRestrictions(
  relations: readonly OsmRelation[],
  survey: SurveyedNetwork,
  vehicle: VehicleType,
  isOpen: (link: number) => boolean,
): Restriction[] {
  const linksOfWay = new Map<number, number[]>();
  survey.ways.forEach(({ id }, road) =>
    linksOfWay.set(id, [...(linksOfWay.get(id) ?? []), 2 * road, 2 * road + 1]),
  );

  return relations
    .filter(({ tags }) => tags.type?.startsWith('restriction'))
    .map((relation) => {
      const described = describedRuns(relation, survey, linksOfWay).filter((run) => run.every(isOpen));
      const { conditions, variants } = tagVariants(relation.tags, vehicle);
      const runs = variants.map((tags) => runsForbiddenBy(ruleFor(tags, vehicle) ?? '', described, survey));
      return { conditions, runs };
    });
}

/**
 * Follows a drive through the forbidden runs. A state is a link, or, part-way along a run with via ways,
 * a copy of one that remembers how the drive got there. Copies are numbered after the links.
 */
export class RestrictionStates {
  /** The link that each copy stands for. */
  readonly copiedLinks: number[] = [];
  private readonly histories: number[][] = [];
  private readonly copies = new Map<string, number>();
  private readonly forbidden: Set<string>;
  private readonly runStarts: Set<number>;

  constructor(
    private readonly linkCount: number,
    private readonly restrictions: readonly Restriction[],
  ) {
    const runs = restrictions.flatMap((each) => each.runs.flat());
    this.forbidden = new Set(
      restrictions.flatMap((each) => (each.conditions.length === 0 ? each.runs[0].map(String) : [])),
    );
    this.runStarts = new Set(runs.map((run) => run[0]));
    for (const run of runs) {
      for (let length = 2; length < run.length; length++) {
        const history = run.slice(0, length);
        if (this.copies.has(String(history))) continue;
        this.copies.set(String(history), linkCount + this.histories.length);
        this.histories.push(history);
        this.copiedLinks.push(run[length - 1]);
      }
    }
  }

  /** The restrictions that hold only at times, which `after` leaves out. */
  timedRules(): TimedRule[] {
    const lastTurn = (run: number[]): [number, number] => [
      this.copies.get(String(run.slice(0, -1))) ?? run[0],
      run[run.length - 1],
    ];
    return this.restrictions
      .filter(({ conditions }) => conditions.length > 0)
      .map(({ conditions, runs }) => ({
        conditions,
        limits: runs.map((each) => (each.length > 0 ? { bannedTurns: each.map(lastTurn) } : {})),
      }));
  }

  linkOf(state: number): number {
    return state < this.linkCount ? state : this.copiedLinks[state - this.linkCount];
  }

  /** The state after turning onto a link, or undefined if that is forbidden. */
  after(state: number, link: number): number | undefined {
    if (state < this.linkCount && !this.runStarts.has(state)) return link;
    const history = [...(this.histories[state - this.linkCount] ?? [state]), link];
    const endings = history.slice(1).map((_, start) => String(history.slice(start)));
    if (endings.some((ending) => this.forbidden.has(ending))) return undefined;
    return endings.map((ending) => this.copies.get(ending)).find((copy) => copy !== undefined) ?? link;
  }
}
