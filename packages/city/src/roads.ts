import { Refusal, metresBetween, shifted, type VehicleType, vehicleTypes } from '@ride/contract';
import type { Roads, SpeedLearning } from './city';
import { finishSteps } from './finish-steps';
import { buildNetwork } from './network/build-network';
import type { Network } from './network/network';
import type { Region } from './network/time-conditions';
import { buildTurnGraph, type TurnGraph } from './network/turn-graph';
import type { OsmExtract } from './osm/extract';
import { contractGraph } from './routing/contract-graph';
import type { Hierarchy } from './routing/hierarchy';
import { RoadIndex } from './routing/road-index';
import { RoadRules } from './routing/road-rules';
import { Router } from './routing/router';
import { stretchThrough } from './routing/stretches';
import { inOrder } from './tracks/clean-track';
import { measureTrack } from './tracks/measure-track';
import { sampleDrive } from './travel-times/drive-sample';
import { learnSpeeds } from './travel-times/learn-speeds';
import { TravelTimes } from './travel-times/path-timer';
import { slowdownOf } from './travel-times/slowdown';
import { SpeedModel } from './travel-times/speed-model';
import { WeekClock } from './travel-times/week-clock';

export type RoadData = { network: Network } & Record<VehicleType, { graph: TurnGraph; hierarchy: Hierarchy }>;

/** The service area is the map's bounds and the connected roads that run on past them, with this margin. */
const AREA_MARGIN_M = 300;

export function buildRoads(
  extract: OsmExtract,
  drivesOnLeft: boolean,
  onVehicle?: (vehicle: VehicleType) => void,
): RoadData {
  const survey = buildNetwork(extract);
  const prepare = (vehicle: VehicleType): RoadData[VehicleType] => {
    onVehicle?.(vehicle);
    const graph = buildTurnGraph(survey, extract.relations, vehicle, drivesOnLeft);
    return { graph, hierarchy: contractGraph(survey.network, graph) };
  };
  return { network: survey.network, car: prepare('car'), bike: prepare('bike') };
}

export function openRoads(
  data: RoadData,
  bounds: OsmExtract['bounds'],
  { trafficFactor, ...region }: Region & { trafficFactor: number },
  speeds = SpeedModel.empty,
): Roads & SpeedLearning {
  const roadIndex = new RoadIndex(data.network);
  const rules = new RoadRules(
    roadIndex,
    [...data.car.graph.timedRules, ...data.bike.graph.timedRules],
    region,
  );
  const clock = new WeekClock(region);
  const routerFor = (vehicle: VehicleType): Router => {
    const times = new TravelTimes(vehicle, data.network, data[vehicle], { clock, speeds, trafficFactor });
    return new Router(data.network, roadIndex, data[vehicle].graph, data[vehicle].hierarchy, rules, times);
  };
  const routers = { car: routerFor('car'), bike: routerFor('bike') };

  const least = shifted({ lng: bounds[0], lat: bounds[1] }, -AREA_MARGIN_M, -AREA_MARGIN_M);
  const most = shifted({ lng: bounds[2], lat: bounds[3] }, AREA_MARGIN_M, AREA_MARGIN_M);
  const contains: Roads['contains'] = (point) =>
    (point.lat >= least.lat && point.lat <= most.lat && point.lng >= least.lng && point.lng <= most.lng) ||
    (Math.abs(point.lat) < 89 &&
      roadIndex.snap(point, data.car.graph.linkComponents, AREA_MARGIN_M).length > 0);
  const measureInSteps: Roads['measureInSteps'] = (vehicle, pings) =>
    measureTrack(routers[vehicle], pings.filter(contains));

  return {
    contains,
    route(vehicle, from, to, options = {}) {
      if (!contains(from) || !contains(to)) throw new Refusal('outside_city');
      return routers[vehicle].route(from, to, options.at ?? Date.now(), options);
    },
    table(vehicle, sources, to, traffic = {}) {
      if (!contains(to)) return sources.map(() => null);
      return routers[vehicle].table(
        sources.map((source) => (contains(source) ? source : undefined)),
        to,
        traffic.at ?? Date.now(),
        traffic,
      );
    },
    nearestStop(point, { at = Date.now() } = {}) {
      if (!contains(point)) return null;
      const stops = vehicleTypes.flatMap((vehicle) => routers[vehicle].stopFor(point, at) ?? []);
      return stops.sort((a, b) => metresBetween(a, point) - metresBetween(b, point))[0] ?? null;
    },
    setClosures: (closures) => rules.setClosures(closures),
    stretchThrough(points) {
      if (!points.every(contains)) throw new Refusal('outside_city');
      return stretchThrough(roadIndex, points);
    },
    measureInSteps,
    measure: (vehicle, pings) => finishSteps(measureInSteps(vehicle, pings)),
    speeds,
    *sampleDrive(drive) {
      const pings = inOrder(drive.pings);
      const ends = [...pings.slice(0, 1), ...pings.slice(-1)];
      if (!ends.every(contains)) return 'outside_city';
      return yield* sampleDrive(routers[drive.vehicle], { ...drive, pings: pings.filter(contains) });
    },
    learnSpeeds: (prior, batch) => learnSpeeds(prior, clock, batch),
    slowdownOf: (model, recent) => slowdownOf(model, clock, recent),
  };
}
