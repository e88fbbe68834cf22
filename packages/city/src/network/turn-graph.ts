import { bearing, turnBetween, type LatLng, type VehicleType } from '@ride/contract';
import type { OsmRelation, Tags } from '../osm/extract';
import { type Access, isPrivateYard, nodeAccess, wayAccess } from './access';
import type { SurveyedNetwork } from './build-network';
import { costPerMetre, SIGNAL_WAIT_S, turnCost } from './costs';
import { largeComponents } from './components';
import { tagVariants } from './conditional-tags';
import { linkLength, linksAfter, MICRODEGREES, type Network } from './network';
import { RestrictionStates, turnRestrictions } from './restrictions';
import { type Limits, mostOpen, type TimedRule } from './timed-rules';

/**
 * How one vehicle may move. Its vertices are states (see `RestrictionStates`) and its edges are turns.
 * Efforts and durations are whole milliseconds.
 */
export type TurnGraph = {
  /** 0 for a link that is closed to the vehicle. */
  linkEfforts: Int32Array;
  linkDurations: Int32Array;
  /** Links with the same number can all reach each other. A ride can't start or end on a 0. */
  linkComponents: Int32Array;
  copiedLinks: Int32Array;
  /** For each state, where its turns start. */
  firstTurn: Int32Array;
  turnStates: Int32Array;
  turnEfforts: Int32Array;
  turnDurations: Int32Array;
  timedRules: TimedRule[];
};

/** More than any detour in a city, so that access-only roads are never a shortcut. */
export const LOCAL_ENTRY_EFFORT_S = 3000;
/** A road's direction is taken this far along it, past the kinks that are drawn at junctions. */
const HEADING_REACH_M = 10;

const milliseconds = (seconds: number): number => Math.round(seconds * 1000);

export function linkOfState({ linkEfforts, copiedLinks }: TurnGraph, state: number): number {
  return state < linkEfforts.length ? state : copiedLinks[state - linkEfforts.length];
}

/** Works `linkComponents` out afresh from the turns. A link that has a 0 there keeps it. */
export function componentsOfLinks(graph: TurnGraph): Int32Array {
  const ofStates = largeComponents(graph.firstTurn, graph.turnStates);
  const components = new Int32Array(graph.linkComponents.length);
  for (let state = 0; state < ofStates.length; state++) {
    const link = linkOfState(graph, state);
    if (graph.linkComponents[link] !== 0) components[link] ||= ofStates[state];
  }
  return components;
}

function leavingHeading({ lats, lngs, marks, firstPoint }: Network, link: number): number {
  const at = (i: number): LatLng => ({ lat: lats[i] / MICRODEGREES, lng: lngs[i] / MICRODEGREES });
  const [first, last] = [firstPoint[link >> 1], firstPoint[(link >> 1) + 1] - 1];
  const [start, end, step] = link & 1 ? [last, first, -1] : [first, last, 1];
  let ahead = start + step;
  while (ahead !== end && Math.abs(marks[ahead] - marks[start]) < HEADING_REACH_M) ahead += step;
  return bearing(at(start), at(ahead));
}

export function buildTurnGraph(
  survey: SurveyedNetwork,
  relations: readonly OsmRelation[],
  vehicle: VehicleType,
  drivesOnLeft: boolean,
): TurnGraph {
  const { network, ways, signals, junctionTags } = survey;
  const linkCount = network.tails.length;
  const timedRules: TimedRule[] = [];
  /** The most that the tags allow at any hour. What they take away at other hours becomes a timed rule. */
  const accessBy = (
    tags: Tags,
    accessOf: (tags: Tags) => Access,
    limitTo: (less: Access) => Limits,
  ): Access => {
    const { conditions, variants } = tagVariants(tags, vehicle);
    const accesses = variants.map(accessOf);
    const most = mostOpen(accesses);
    if (accesses.some((access) => access !== most)) {
      timedRules.push({
        conditions,
        limits: accesses.map((access) => (access === most ? {} : limitTo(access))),
      });
    }
    return most;
  };
  const junctionAccess = junctionTags.map(
    (tags, junction) =>
      tags &&
      accessBy(
        tags,
        (each) => nodeAccess(each, vehicle),
        () => ({ closedJunctions: [junction] }),
      ),
  );

  const linkEfforts = new Int32Array(linkCount);
  const linkDurations = new Int32Array(linkCount);
  const isLocal = new Uint8Array(linkCount);
  for (let link = 0; link < linkCount; link++) {
    const { tags } = ways[link >> 1];
    const direction = link & 1 ? 'backward' : 'forward';
    const access = accessBy(
      tags,
      (each) => wayAccess(each, vehicle, direction),
      (less) => (less === 'closed' ? { closedLinks: [link] } : { localLinks: [link] }),
    );
    if (access === 'closed') continue;
    const { seconds, effort } = costPerMetre(tags, vehicle, direction);
    const [lengthM, waitS] = [linkLength(network, link), signals[link] * SIGNAL_WAIT_S];
    linkEfforts[link] = Math.max(1, milliseconds(effort * lengthM + waitS));
    linkDurations[link] = milliseconds(seconds * lengthM + waitS);
    isLocal[link] = Number(access === 'local');
  }

  const isOpen = (link: number): boolean => linkEfforts[link] > 0;
  const states = new RestrictionStates(linkCount, turnRestrictions(relations, survey, vehicle, isOpen));
  const headings = Float32Array.from(network.tails, (_, link) => leavingHeading(network, link));
  const [turnStates, turnEfforts, turnDurations]: number[][] = [[], [], []];

  const addTurns = (state: number, link: number): void => {
    const gate = junctionAccess[network.tails[link ^ 1]] ?? 'open';
    const blocked = gate === 'closed';
    const exits = linksAfter(network, link);
    const roads = Array.from(exits, (exit) => ways[exit >> 1].tags);
    // Turning round is for where nothing else leads on, or nothing else leads back.
    const mayTurnRound =
      gate !== 'open' || !exits.some((exit) => exit !== (link ^ 1) && isOpen(exit) && isOpen(exit ^ 1));
    for (const exit of exits) {
      const isUTurn = exit === (link ^ 1);
      if (!isOpen(exit) || (isUTurn ? !mayTurnRound : blocked)) continue;
      const next = states.after(state, exit);
      if (next === undefined) continue;
      const rightward = turnBetween(headings[link ^ 1] + 180, headings[exit]);
      const angle = isUTurn ? 180 : drivesOnLeft ? rightward : -rightward;
      const turn = {
        from: ways[link >> 1].tags,
        to: ways[exit >> 1].tags,
        angle,
        roads,
        isUTurn,
      };
      const { seconds, effort } = turnCost(turn, vehicle);
      const entersLocal = isLocal[exit] > isLocal[link] || (gate === 'local' && !isUTurn);
      turnStates.push(next);
      turnEfforts.push(milliseconds(effort + (entersLocal ? LOCAL_ENTRY_EFFORT_S : 0)));
      turnDurations.push(milliseconds(seconds));
    }
  };
  const firstTurn = new Int32Array(linkCount + states.copiedLinks.length + 1);
  for (let state = 0; state + 1 < firstTurn.length; state++) {
    if (isOpen(states.linkOf(state))) addTurns(state, states.linkOf(state));
    firstTurn[state + 1] = turnStates.length;
  }

  const graph = {
    linkEfforts,
    linkDurations,
    linkComponents: linkEfforts.map((_, link) =>
      Number(isOpen(link) && !isPrivateYard(ways[link >> 1].tags, vehicle)),
    ),
    copiedLinks: Int32Array.from(states.copiedLinks),
    firstTurn,
    turnStates: Int32Array.from(turnStates),
    turnEfforts: Int32Array.from(turnEfforts),
    turnDurations: Int32Array.from(turnDurations),
    timedRules: [...timedRules, ...states.timedRules()],
  };
  return { ...graph, linkComponents: componentsOfLinks(graph) };
}
