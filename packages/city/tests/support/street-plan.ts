import { decodeLine, metresBetween, shifted, type LatLng, type VehicleType } from '@ride/contract';
import type { OsmExtract, Tags } from '../../src/osm/extract';
import { mapBounds } from '../../src/osm/map-bounds';
import { buildRoads, openRoads } from '../../src/roads';

export interface Plan {
  /** Each letter is a node. A column is 50 m, and a row 100 m. */
  drawing: string;
  /** Each key lists a way's nodes. Ways are residential unless they say otherwise. */
  ways: Record<string, Tags>;
  nodes?: Record<string, Tags>;
  /** `via` is a node's letter or a list of ways. */
  restrictions?: { from: string; via: string | string[]; to: string; tags: Tags }[];
  origin?: LatLng;
  drivesOnLeft?: boolean;
  trafficFactor?: number;
  country?: string;
}

export function planExtract({
  drawing,
  ways,
  nodes = {},
  restrictions = [],
  origin = { lat: 50, lng: 10 },
}: Plan) {
  const idOf = (letter: string) => letter.charCodeAt(0);
  const positions = new Map<number, LatLng>();
  drawing.split('\n').forEach((row, y) => {
    for (const { 0: letter, index } of row.matchAll(/[a-z]/gi)) {
      positions.set(idOf(letter), shifted(origin, -100 * y, 50 * index));
    }
  });
  const member = (role: string, name: string) =>
    name.length === 1
      ? { type: 'node' as const, id: idOf(name), role }
      : { type: 'way' as const, id: Object.keys(ways).indexOf(name), role };
  const map = {
    position: (id: number) => positions.get(id),
    nodes: Object.entries(nodes).map(([letter, tags]) => ({
      id: idOf(letter),
      ...positions.get(idOf(letter))!,
      tags,
    })),
    ways: Object.entries(ways).map(([letters, tags], id) => ({
      id,
      nodeIds: [...letters].map(idOf),
      tags: { highway: 'residential', ...tags },
    })),
    relations: restrictions.map(({ from, via, to, tags }, id) => ({
      id,
      members: [member('from', from), ...[via].flat().map((name) => member('via', name)), member('to', to)],
      tags: { type: 'restriction', ...tags },
    })),
  };
  return { ...map, bounds: mapBounds(map) } satisfies OsmExtract;
}

export function openPlanRoads(
  extract: OsmExtract,
  { drivesOnLeft = false, trafficFactor = 1, country = 'DE' }: Partial<Plan> = {},
) {
  return openRoads(buildRoads(extract, drivesOnLeft), extract.bounds, {
    trafficFactor,
    country,
    timeZone: 'Europe/Berlin',
  });
}

export function streetPlan(plan: Plan) {
  const extract = planExtract(plan);
  const roads = openPlanRoads(extract, plan);
  const at = (letter: string) => extract.position(letter.charCodeAt(0))!;
  const route = ([from, to]: string, vehicle: VehicleType = 'car', when?: number) =>
    roads.route(vehicle, at(from), at(to), { at: when });
  const letters = plan.drawing.match(/[a-z]/gi)!;
  /** The letters that the route between two letters passes. */
  const passes = (ends: string, vehicle?: VehicleType, when?: number) =>
    decodeLine(route(ends, vehicle, when).polyline())
      .map((point) => letters.find((letter) => metresBetween(point, at(letter)) < 2) ?? '?')
      .join('');
  return { roads, at, route, passes };
}
