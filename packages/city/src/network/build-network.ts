import { metresBetween, type LatLng, vehicleTypes } from '@ride/contract';
import Flatbush from 'flatbush';
import { CityError } from '../city-error';
import type { OsmExtract, OsmWay, Tags } from '../osm/extract';
import { forbidsStopping, nodeAccess, wayAccess } from './access';
import { tagVariants } from './conditional-tags';
import { groupByKey } from './group-by-key';
import { MICRODEGREES, type Network } from './network';

/** The network, with what is needed only while importing. */
export interface SurveyedNetwork {
  network: Network;
  /** For each road, the way that it is part of. */
  ways: OsmWay[];
  /** For each link, the traffic lights that it meets. */
  signals: Uint8Array;
  /** By OpenStreetMap's node id. */
  junctions: Map<number, number>;
  junctionTags: (Tags | undefined)[];
}

interface Vertex extends LatLng {
  id: number;
}

/** A longer step between two nodes of a street is a misplaced node. */
const LONGEST_SEGMENT_M = 20_000;
const INDEX_NODE_SIZE = 8;

function isDrivable({ tags }: OsmWay): boolean {
  if (tags.highway === undefined) return false;
  return vehicleTypes.some((vehicle) =>
    tagVariants(tags, vehicle).variants.some(
      (each) =>
        wayAccess(each, vehicle, 'forward') !== 'closed' || wayAccess(each, vehicle, 'backward') !== 'closed',
    ),
  );
}

function isObstacle(tags: Tags): boolean {
  return vehicleTypes.some((vehicle) =>
    tagVariants(tags, vehicle).variants.some((each) => nodeAccess(each, vehicle) !== 'open'),
  );
}

function indexNames(ways: readonly OsmWay[]): Pick<Network, 'roadNames' | 'names'> {
  const names = [...new Set(['', ...ways.map(({ tags }) => tags.name ?? '')])];
  const places = new Map(names.map((name, place) => [name, place]));
  return { names, roadNames: Int32Array.from(ways, ({ tags }) => places.get(tags.name ?? '') ?? 0) };
}

/** A way breaks where a node is missing: joining its neighbours would invent a road. */
function unbrokenRuns(way: OsmWay, extract: OsmExtract): Vertex[][] {
  const runs: Vertex[][] = [[]];
  for (const id of way.nodeIds) {
    const point = extract.position(id);
    const previous = runs[runs.length - 1].at(-1);
    if (previous?.id === id) continue;
    if (!point || (previous && metresBetween(previous, point) > LONGEST_SEGMENT_M)) runs.push([]);
    if (point) runs[runs.length - 1].push({ id, lat: point.lat, lng: point.lng });
  }
  return runs.filter((run) => run.length >= 2);
}

function indexSegments(
  lats: number[],
  lngs: number[],
  firstPoint: number[],
): Pick<Network, 'segmentIndex' | 'segmentPoints' | 'segmentRoads'> {
  const roadCount = firstPoint.length - 1;
  const index = new Flatbush(lats.length - roadCount, INDEX_NODE_SIZE, Int32Array);
  const segmentPoints = new Int32Array(index.numItems);
  const segmentRoads = new Int32Array(index.numItems);
  for (let road = 0; road < roadCount; road++) {
    for (let i = firstPoint[road]; i + 1 < firstPoint[road + 1]; i++) {
      const segment = index.add(
        Math.min(lngs[i], lngs[i + 1]),
        Math.min(lats[i], lats[i + 1]),
        Math.max(lngs[i], lngs[i + 1]),
        Math.max(lats[i], lats[i + 1]),
      );
      segmentPoints[segment] = i;
      segmentRoads[segment] = road;
    }
  }
  index.finish();
  return { segmentIndex: new Uint8Array(index.data), segmentPoints, segmentRoads };
}

/** Cuts the drivable ways into roads, at junctions and barriers. */
export function buildNetwork(extract: OsmExtract): SurveyedNetwork {
  const runs = extract.ways
    .filter(isDrivable)
    .flatMap((way) => unbrokenRuns(way, extract).map((vertices) => ({ way, vertices })));
  if (runs.length === 0) throw new CityError('The map has no roads that a car or a motorbike may use.');

  const uses = new Map<number, number>();
  for (const { vertices } of runs) for (const { id } of vertices) uses.set(id, (uses.get(id) ?? 0) + 1);
  const nodeTags = new Map(extract.nodes.filter(({ id }) => uses.has(id)).map(({ id, tags }) => [id, tags]));
  const cutsRoad = (id: number): boolean => {
    const tags = nodeTags.get(id);
    return uses.get(id) !== 1 || (tags !== undefined && isObstacle(tags));
  };

  const junctions = new Map<number, number>();
  const junctionTags: (Tags | undefined)[] = [];
  const junctionAt = (id: number): number => {
    const junction = junctions.get(id) ?? junctionTags.push(nodeTags.get(id)) - 1;
    junctions.set(id, junction);
    return junction;
  };
  const signalsAmong = (vertices: Vertex[], unseenDirection: string): number =>
    vertices.filter(({ id }) => {
      const tags = nodeTags.get(id);
      return tags?.highway === 'traffic_signals' && tags['traffic_signals:direction'] !== unseenDirection;
    }).length;

  const [lats, lngs, marks, tails, signals]: number[][] = [[], [], [], [], []];
  const firstPoint = [0];
  const ways: OsmWay[] = [];
  const addRoad = (way: OsmWay, vertices: Vertex[]): void => {
    let mark = 0;
    vertices.forEach((vertex, i) => {
      if (i > 0) mark += metresBetween(vertices[i - 1], vertex);
      lats.push(Math.round(vertex.lat * MICRODEGREES));
      lngs.push(Math.round(vertex.lng * MICRODEGREES));
      marks.push(mark);
    });
    firstPoint.push(lats.length);
    tails.push(junctionAt(vertices[0].id), junctionAt(vertices[vertices.length - 1].id));
    signals.push(signalsAmong(vertices.slice(1), 'backward'), signalsAmong(vertices.slice(0, -1), 'forward'));
    ways.push(way);
  };
  for (const { way, vertices } of runs) {
    for (let start = 0, end = 1; end < vertices.length; end++) {
      if (end < vertices.length - 1 && !cutsRoad(vertices[end].id)) continue;
      addRoad(way, vertices.slice(start, end + 1));
      start = end;
    }
  }

  const { first: firstExit, members: exits } = groupByKey(tails, junctions.size);
  const network: Network = {
    lats: Int32Array.from(lats),
    lngs: Int32Array.from(lngs),
    marks: Float32Array.from(marks),
    firstPoint: Int32Array.from(firstPoint),
    tails: Int32Array.from(tails),
    firstExit,
    exits,
    ...indexSegments(lats, lngs, firstPoint),
    noStopping: Uint8Array.from(ways, ({ tags }) => Number(forbidsStopping(tags))),
    ...indexNames(ways),
  };
  return { network, ways, signals: Uint8Array.from(signals), junctions, junctionTags };
}
