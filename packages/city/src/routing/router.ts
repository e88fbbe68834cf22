import { Refusal, type LatLng } from '@ride/contract';
import type { Route, RouteCost } from '../city';
import type { Network, Spot } from '../network/network';
import type { TurnGraph } from '../network/turn-graph';
import type { Hierarchy } from './hierarchy';
import { LineWriter } from './line-writer';
import { PathFinder, type Path } from './path-finder';
import type { RoadIndex } from './road-index';

/** The furthest that a point may be from a road. */
const SNAP_LIMIT_M = 1500;
/** When the nearest roads to two ends don't join, how far to look for one that does. */
const REJOIN_LIMIT_M = 250;

/** One vehicle's routes between points. */
export class Router {
  readonly paths: PathFinder;
  private readonly lines: LineWriter;

  constructor(
    readonly network: Network,
    readonly roadIndex: RoadIndex,
    readonly graph: TurnGraph,
    hierarchy: Hierarchy,
    private readonly trafficFactor: number,
  ) {
    this.paths = new PathFinder(network, graph, hierarchy);
    this.lines = new LineWriter(network);
  }

  route(from: LatLng, to: LatLng): Route {
    const [path] = this.pathsTo([from], to);
    if (!path) throw new Refusal('no_route');
    const { distanceM, durationS } = this.costOf(path);
    const polyline = (): string =>
      this.lines.add(this.paths.linksOf(path), path.start.alongM, path.end.alongM).finish();
    return { distanceM, durationS, polyline };
  }

  table(sources: readonly (LatLng | undefined)[], to: LatLng): (RouteCost | null)[] {
    return this.pathsTo(sources, to).map((path) => (path ? this.costOf(path) : null));
  }

  private pathsTo(sources: readonly (LatLng | undefined)[], to: LatLng): (Path | undefined)[] {
    const goals = this.snap(to, SNAP_LIMIT_M);
    if (goals.length === 0) return sources.map(() => undefined);
    this.paths.aimAt(goals);
    return sources.map((from) => {
      if (!from) return undefined;
      const starts = this.snap(from, SNAP_LIMIT_M);
      if (starts.length === 0) return undefined;
      return this.paths.pathFrom(starts) ?? this.rejoin(from, starts, to, goals);
    });
  }

  /** Moves one end onto the other's part of the network, if that is close by. */
  private rejoin(from: LatLng, starts: Spot[], to: LatLng, goals: Spot[]): Path | undefined {
    const otherStarts = this.snap(from, REJOIN_LIMIT_M, goals[0]);
    if (otherStarts.length > 0) return this.paths.pathFrom(otherStarts);
    const otherGoals = this.snap(to, REJOIN_LIMIT_M, starts[0]);
    if (otherGoals.length === 0) return undefined;
    this.paths.aimAt(otherGoals);
    const path = this.paths.pathFrom(starts);
    this.paths.aimAt(goals);
    return path;
  }

  private snap(point: LatLng, limitM: number, joinedTo?: Spot): Spot[] {
    const { linkComponents } = this.graph;
    return this.roadIndex.snap(point, linkComponents, limitM, joinedTo ? linkComponents[joinedTo.link] : 0);
  }

  private costOf({ metres, milliseconds }: Path): RouteCost {
    return {
      distanceM: Math.round(metres),
      durationS: Math.round((milliseconds * this.trafficFactor) / 1000),
    };
  }
}
