import { U_TURN_S } from '../network/costs';
import { linksFrom, type Network } from '../network/network';
import type { Limits } from '../network/timed-rules';
import { componentsOfLinks, linkOfState, LOCAL_ENTRY_EFFORT_S, type TurnGraph } from '../network/turn-graph';
import type { Hierarchy } from './hierarchy';
import type { Path } from './path-finder';

const [UNKNOWN, UNCHANGED, CHANGED] = [0, 1, 2];

/** A turn graph under the closures and timed rules of some moment. The hierarchy stays as it was built. */
export class LimitedGraph {
  /** A turn that is taken away leads back to its own state. */
  readonly graph: TurnGraph;
  /** As `linkComponents`, with a 0 also where nobody may get in or out. */
  readonly stopComponents: Int32Array;
  readonly localLinks: ReadonlySet<number>;
  /** 1 for a link if any turn onto it differs from the hierarchy's. */
  private readonly changedLinks: Uint8Array;
  /** Filled in as paths use the arcs. */
  private readonly arcChanges: Uint8Array;

  constructor(
    private readonly network: Network,
    base: TurnGraph,
    private readonly hierarchy: Hierarchy,
    limits: readonly Limits[],
  ) {
    const isLimited = limits.length > 0;
    this.localLinks = new Set(limits.flatMap(({ localLinks }) => localLinks ?? []));
    this.changedLinks = new Uint8Array(isLimited ? base.linkEfforts.length : 0);
    this.arcChanges = new Uint8Array(isLimited ? hierarchy.arcs.length / 2 : 0);
    this.graph = isLimited ? this.limit(base, limits) : base;
    this.stopComponents = this.graph.linkComponents.slice();
    for (let road = 0; road < network.noStopping.length; road++) {
      if (network.noStopping[road]) this.stopComponents.fill(0, 2 * road, 2 * road + 2);
    }
  }

  /** Whether a path from the hierarchy still holds. Limits only add effort, so it is then still the best. */
  allows({ secondLink, arcs }: Path): boolean {
    if (this.changedLinks.length === 0 || secondLink < 0) return true;
    return !this.changedLinks[secondLink] && !arcs.some((arc) => this.isChanged(arc));
  }

  private isChanged(arc: number): boolean {
    if (this.arcChanges[arc] === UNKNOWN) {
      const first = this.hierarchy.arcParts[2 * arc];
      const second = this.hierarchy.arcParts[2 * arc + 1];
      const changed = first < 0 ? this.changedLinks[second] : this.isChanged(first) || this.isChanged(second);
      this.arcChanges[arc] = changed ? CHANGED : UNCHANGED;
    }
    return this.arcChanges[arc] === CHANGED;
  }

  private limit(base: TurnGraph, limits: readonly Limits[]): TurnGraph {
    const { network, localLinks, changedLinks } = this;
    const closedLinks = limits.flatMap((each) => each.closedLinks ?? []);
    const closedJunctions = new Set(limits.flatMap((each) => each.closedJunctions ?? []));
    const bans = limits.flatMap((each) => each.bannedTurns ?? []);
    const banned = new Set(bans.map(String));
    const graph = {
      ...base,
      linkEfforts: base.linkEfforts.slice(),
      linkComponents: base.linkComponents.slice(),
      turnStates: base.turnStates.slice(),
      turnEfforts: base.turnEfforts.slice(),
      turnDurations: base.turnDurations.slice(),
    };
    const { linkEfforts, firstTurn, turnStates, turnEfforts, turnDurations } = graph;
    for (const link of closedLinks) linkEfforts[link] = graph.linkComponents[link] = 0;

    const limitTurns = (state: number): void => {
      const link = linkOfState(graph, state);
      const isBlocked = closedJunctions.has(network.tails[link ^ 1]);
      let freedTurn = -1;
      let hasWayBack = false;
      for (let turn = firstTurn[state]; turn < firstTurn[state + 1]; turn++) {
        const exit = linkOfState(graph, turnStates[turn]);
        const isClosed = linkEfforts[exit] === 0 || (isBlocked && exit !== (link ^ 1));
        if (isClosed || banned.has(`${state},${exit}`) || banned.has(`${link},${exit}`)) {
          turnStates[turn] = state;
          changedLinks[exit] = 1;
          if (isClosed) freedTurn = turn;
          continue;
        }
        hasWayBack ||= linkEfforts[exit ^ 1] > 0;
        if (!localLinks.has(exit) || localLinks.has(link)) continue;
        turnEfforts[turn] += LOCAL_ENTRY_EFFORT_S * 1000;
        changedLinks[exit] = 1;
      }
      // A street that now ends at a closure is still served, by turning round there.
      if (freedTurn < 0 || hasWayBack || linkEfforts[link ^ 1] === 0) return;
      turnStates[freedTurn] = link ^ 1;
      turnEfforts[freedTurn] = turnDurations[freedTurn] = U_TURN_S * 1000;
    };

    const entered = [...closedLinks, ...localLinks, ...bans.map(([, link]) => link)];
    const junctions = new Set([...closedJunctions, ...entered.map((link) => network.tails[link])]);
    for (const junction of junctions) for (const exit of linksFrom(network, junction)) limitTurns(exit ^ 1);
    graph.copiedLinks.forEach((link, copy) => {
      if (junctions.has(network.tails[link ^ 1])) limitTurns(linkEfforts.length + copy);
    });
    return { ...graph, linkComponents: componentsOfLinks(graph) };
  }
}
