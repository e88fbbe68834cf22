import { type LatLng, limits, Refusal } from '@ride/contract';
import type { Route, RouteCost, RouteOptions, Traffic, Waypoint } from '../city';
import { type Network, pointAt, type Spot } from '../network/network';
import { limitsInForce } from '../network/timed-rules';
import type { TurnGraph } from '../network/turn-graph';
import type { PathTimer, TravelTimes } from '../travel-times/path-timer';
import { DetourSearch } from './detour-search';
import type { Hierarchy } from './hierarchy';
import { LimitedGraph } from './limited-graph';
import { LineWriter } from './line-writer';
import { PathFinder, type Path } from './path-finder';
import type { RoadIndex } from './road-index';
import { NO_RULES, type RoadRules, type RulesInForce } from './road-rules';
import { StopFinder } from './stop-finder';

/** The furthest that a vehicle's position may be from a road. */
const SNAP_LIMIT_M = 1500;
/** When the nearest roads to two ends don't join, how far to look for one that does. */
const REJOIN_LIMIT_M = 250;
/** A server needs one at a time. Learning from past trips jumps between hours. */
const GRAPHS_KEPT = 4;

/** One end of a route, and where it meets the roads. */
interface End {
  point: Waypoint;
  isVehicle: boolean;
  spots: Spot[];
}

function costOf(path: Path, timer: PathTimer): RouteCost {
  return { distanceM: Math.round(path.metres), durationS: Math.round(timer.durationS(path)) };
}

/** One vehicle's routes between points. */
export class Router {
  /** Knows nothing of closures and timed rules. */
  readonly paths: PathFinder;
  private readonly lines: LineWriter;
  private readonly stops: StopFinder;
  private detours: DetourSearch | undefined;
  private readonly limitedGraphs = new Map<string, LimitedGraph>();
  private latest: { rules: RulesInForce; limited: LimitedGraph } | undefined;

  constructor(
    readonly network: Network,
    readonly roadIndex: RoadIndex,
    readonly graph: TurnGraph,
    hierarchy: Hierarchy,
    private readonly rules: RoadRules,
    readonly times: TravelTimes,
  ) {
    this.paths = new PathFinder(network, graph, hierarchy);
    this.lines = new LineWriter(network);
    this.stops = new StopFinder(roadIndex);
  }

  route(from: Waypoint, to: Waypoint, at: number, options: RouteOptions): Route {
    const limited = this.graphUnder(this.rules.at(at));
    const { fromVehicle = false, toVehicle = false } = options;
    const ends = [this.endAt(from, fromVehicle, limited), this.endAt(to, toVehicle, limited)];
    const lost = ends.find(({ spots }) => spots.length === 0);
    if (lost) throw new Refusal(lost.isVehicle ? 'no_route' : 'far_from_road');
    this.paths.aimAt(ends[1].spots);
    const path = this.pathBetween(ends[0], ends[1], limited);
    if (!path) throw new Refusal('no_route');
    const timer = this.times.timerAt(at, options);
    const { distanceM, durationS } = costOf(path, timer);
    return {
      distanceM,
      durationS,
      freeFlowS: Math.round(path.milliseconds / 1000),
      busyHour: timer.isBusyHour,
      start: pointAt(this.network, path.start),
      end: pointAt(this.network, path.end),
      polyline: () => this.lineOf(path),
      schedule: () => timer.schedule(path, this.paths.linksOf(path)),
    };
  }

  /** Between two positions of a past drive, which today's closures didn't stop. */
  pathBetweenFixes(from: LatLng, to: LatLng): Path | undefined {
    const limited = this.graphUnder(NO_RULES);
    const [start, end] = [this.endAt(from, true, limited), this.endAt(to, true, limited)];
    if (end.spots.length === 0) return undefined;
    this.paths.aimAt(end.spots);
    return this.pathBetween(start, end, limited);
  }

  lineOf(path: Path): string {
    return this.lines.add(this.paths.linksOf(path), path.start.alongM, path.end.alongM).finish();
  }

  table(
    sources: readonly (LatLng | undefined)[],
    to: Waypoint,
    at: number,
    traffic: Traffic,
  ): (RouteCost | null)[] {
    const limited = this.graphUnder(this.rules.at(at));
    const goal = this.endAt(to, false, limited);
    if (goal.spots.length === 0) return sources.map(() => null);
    this.paths.aimAt(goal.spots);
    const timer = this.times.timerAt(at, { ...traffic, leg: 'pickup' });
    return sources.map((from) => {
      const path = from && this.pathBetween(this.endAt(from, true, limited), goal, limited);
      return path ? costOf(path, timer) : null;
    });
  }

  stopFor(point: Waypoint, at: number): LatLng | undefined {
    const spot = this.endAt(point, false, this.graphUnder(this.rules.at(at))).spots.at(0);
    return spot && pointAt(this.network, spot);
  }

  private graphUnder(rules: RulesInForce): LimitedGraph {
    if (this.latest?.rules === rules) return this.latest.limited;
    const { key, conditions, closedLinks } = rules;
    const { network, graph, limitedGraphs } = this;
    const limited =
      limitedGraphs.get(key) ??
      new LimitedGraph(network, graph, this.paths.hierarchy, [
        ...(conditions ? limitsInForce(graph.timedRules, conditions) : []),
        ...(closedLinks.length > 0 ? [{ closedLinks }] : []),
      ]);
    limitedGraphs.set(key, limited);
    for (const old of [...limitedGraphs.keys()].slice(0, -GRAPHS_KEPT)) limitedGraphs.delete(old);
    this.latest = { rules, limited };
    return limited;
  }

  /** The path finder must be aimed at `to`, and is left so. */
  private pathBetween(from: End, to: End, limited: LimitedGraph): Path | undefined {
    if (from.spots.length === 0) return undefined;
    return this.pathFrom(from.spots, limited) ?? this.rejoin(from, to, limited);
  }

  private pathFrom(starts: Spot[], limited: LimitedGraph): Path | undefined {
    const path = this.paths.pathFrom(starts);
    if (!path || limited.allows(path)) return path;
    return (this.detours ??= new DetourSearch(this.network, this.paths)).pathFrom(starts, limited);
  }

  /** Moves one end onto the other's part of the network, if that is close by. */
  private rejoin(from: End, to: End, limited: LimitedGraph): Path | undefined {
    const otherStarts = this.endAt(from.point, from.isVehicle, limited, to).spots;
    if (otherStarts.length > 0) return this.pathFrom(otherStarts, limited);
    const otherGoals = this.endAt(to.point, to.isVehicle, limited, from).spots;
    if (otherGoals.length === 0) return undefined;
    this.paths.aimAt(otherGoals);
    const path = this.pathFrom(from.spots, limited);
    this.paths.aimAt(to.spots);
    return path;
  }

  private endAt(point: Waypoint, isVehicle: boolean, limited: LimitedGraph, joinedTo?: End): End {
    const { linkComponents } = limited.graph;
    const component = joinedTo ? linkComponents[joinedTo.spots[0].link] : 0;
    const limitM = joinedTo ? REJOIN_LIMIT_M : isVehicle ? SNAP_LIMIT_M : limits.walkM;
    const spots = isVehicle
      ? this.roadIndex.snap(point, linkComponents, limitM, component)
      : this.stops.spotsFor(point, limited.stopComponents, limitM, component);
    return { point, isVehicle, spots };
  }
}
