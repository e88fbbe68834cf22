import type { VehicleType } from '@ride/contract';
import type { RouteOptions } from '../city';
import { linkLength, type Network, type Spot } from '../network/network';
import type { TurnGraph } from '../network/turn-graph';
import type { Hierarchy } from '../routing/hierarchy';
import type { Path } from '../routing/path-finder';
import { defaultHourFactor, overheadS } from './default-times';
import { RoadCells } from './road-cells';
import { seasonFactor } from './season';
import type { SpeedModel } from './speed-model';
import { hourTerms, overheadTerm, priorVariance, termOf } from './terms';
import type { WeekClock } from './week-clock';

/** From this many times a working day's midday, an hour counts as busy. */
const BUSY_FACTOR = 1.1;
/** The share of the overhead that is still ahead of a vehicle that is under way. */
const ARRIVAL_SHARE = 0.45;
const SCHEDULE_STEPS = 24;

export interface TimingBasis {
  clock: WeekClock;
  /** What the city's folder holds. */
  speeds: SpeedModel;
  /** The operator's own multiple of free flow, or 1. */
  trafficFactor: number;
}

/** Seconds for each link and each arc of the hierarchy, worked out when first needed. */
class RoadTimes {
  private readonly links: Float32Array;
  private readonly arcs: Float32Array;

  constructor(
    network: Network,
    private readonly arcParts: Int32Array,
    private readonly workOut: (link: number) => number,
  ) {
    this.links = new Float32Array(network.tails.length);
    this.arcs = new Float32Array(arcParts.length / 2);
  }

  ofLink(link: number): number {
    if (this.links[link] === 0) this.links[link] = this.workOut(link);
    return this.links[link];
  }

  /** Of the links that the arc enters. */
  ofArc(arc: number): number {
    if (this.arcs[arc] === 0) {
      const [first, second] = [this.arcParts[2 * arc], this.arcParts[2 * arc + 1]];
      this.arcs[arc] = first < 0 ? this.ofLink(second) : this.ofArc(first) + this.ofArc(second);
    }
    return this.arcs[arc];
  }
}

/** Times paths at one moment. */
export class PathTimer {
  constructor(
    private readonly network: Network,
    private readonly roadTimes: RoadTimes,
    private readonly factors: { level: number; hour: number; overhead: number },
    /** The operator's factor, and how far it still decides. */
    private readonly manual: { factor: number; weight: number },
  ) {}

  get isBusyHour(): boolean {
    return this.factors.hour ** (1 - this.manual.weight) >= BUSY_FACTOR;
  }

  durationS(path: Path): number {
    const { factor, weight } = this.manual;
    const seconds = this.modelledS(path);
    return weight === 0 ? seconds : seconds ** (1 - weight) * ((factor * path.milliseconds) / 1000) ** weight;
  }

  /** The seconds left to a vehicle under way, at even steps from the path's start to its end. */
  schedule(path: Path, links: readonly number[]): number[] {
    const { level, hour, overhead } = this.factors;
    const scale = (level * hour * this.durationS(path)) / (this.modelledS(path) || 1);
    const schedule: number[] = [];
    // Walks back from the end, which these count from.
    let n = links.length - 1;
    let metres = path.end.alongM - linkLength(this.network, links[n]);
    let seconds = this.upTo(path.end) - this.roadTimes.ofLink(links[n]);
    for (let step = 0; step <= SCHEDULE_STEPS; step++) {
      const leftM = (path.metres * step) / SCHEDULE_STEPS;
      for (; n > 0 && metres + linkLength(this.network, links[n]) < leftM; n--) {
        metres += linkLength(this.network, links[n]);
        seconds += this.roadTimes.ofLink(links[n]);
      }
      const drivingS = seconds + this.upTo({ link: links[n], alongM: leftM - metres });
      schedule.push(
        Math.max(0, Math.round(scale * (drivingS + ARRIVAL_SHARE * overhead * overheadS(leftM)))),
      );
    }
    return schedule.reverse();
  }

  private modelledS({ start, end, secondLink, arcs, links, metres }: Path): number {
    const { roadTimes, factors } = this;
    let seconds = this.upTo(end) - roadTimes.ofLink(end.link) - this.upTo(start);
    for (const link of links ?? (secondLink < 0 ? [start.link] : [start.link, secondLink])) {
      seconds += roadTimes.ofLink(link);
    }
    for (const arc of arcs) seconds += roadTimes.ofArc(arc);
    return factors.level * factors.hour * (Math.max(0, seconds) + factors.overhead * overheadS(metres));
  }

  private upTo({ link, alongM }: Spot): number {
    return (this.roadTimes.ofLink(link) * alongM) / (linkLength(this.network, link) || 1);
  }
}

/** One vehicle's travel times, under any model and at any moment. */
export class TravelTimes {
  readonly cells: RoadCells;
  /** For each model in use, by period. */
  private readonly roadTimes = new WeakMap<SpeedModel, RoadTimes[]>();

  constructor(
    private readonly vehicle: VehicleType,
    private readonly network: Network,
    private readonly roads: { graph: TurnGraph; hierarchy: Hierarchy },
    private readonly basis: TimingBasis,
  ) {
    this.cells = new RoadCells(network, roads.graph);
  }

  timerAt(
    at: number,
    { speeds = this.basis.speeds, slowdown = 1, leg = 'dropoff' }: RouteOptions,
  ): PathTimer {
    const { vehicle, basis } = this;
    const time = basis.clock.timeOf(at);
    const levelTerm = termOf('level', vehicle);
    const level = speeds.estimateOf(levelTerm);
    const factors = {
      level: Math.exp(level.mean) * seasonFactor(speeds.season, at),
      hour: defaultHourFactor(time) * speeds.factorOf(hourTerms(vehicle, time)) * slowdown,
      overhead: speeds.factorOf([overheadTerm(vehicle, leg)]),
    };
    // The operator's factor stands in for the default, and gives way as trips show the truth.
    const weight = basis.trafficFactor === 1 ? 0 : level.variance / priorVariance(levelTerm);
    const roadTimes = this.roadTimesUnder(speeds, speeds.size > 0 ? time.period : 0);
    return new PathTimer(this.network, roadTimes, factors, { factor: basis.trafficFactor, weight });
  }

  private roadTimesUnder(speeds: SpeedModel, period: number): RoadTimes {
    const byPeriod = this.roadTimes.get(speeds) ?? [];
    if (byPeriod.length === 0) this.roadTimes.set(speeds, byPeriod);
    return (byPeriod[period] ??= new RoadTimes(this.network, this.roads.hierarchy.arcParts, (link) =>
      this.cells
        .piecesOfLink(link)
        .reduce((sum, [cell, seconds]) => sum + seconds * speeds.cellFactor(this.vehicle, cell, period), 0),
    ));
  }
}
