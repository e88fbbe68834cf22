import { metresBetween, METRES_PER_DEGREE, type LatLng } from '@ride/contract';
import type { OsmExtract, OsmWay, Tags } from './extract';

export type Ring = LatLng[];

/** A closed way or a multipolygon. Each polygon is an outer ring followed by its holes. */
export interface Area {
  tags: Tags;
  polygons: Ring[][];
}

export function isClosed(nodeIds: readonly number[]): boolean {
  return nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);
}

export function knownPoints(extract: OsmExtract, nodeIds: readonly number[]): LatLng[] {
  return nodeIds.map((id) => extract.position(id)).filter((point) => point !== undefined);
}

/** A way's line, cut where nodes are missing so that no stretch is made up. */
export function unbrokenRuns(extract: OsmExtract, way: OsmWay): LatLng[][] {
  const runs: LatLng[][] = [[]];
  for (const id of way.nodeIds) {
    const point = extract.position(id);
    if (point) runs[runs.length - 1].push(point);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 1);
}

export function meanPoint(points: readonly LatLng[]): LatLng {
  let lat = 0;
  let lng = 0;
  for (const point of points) {
    lat += point.lat;
    lng += point.lng;
  }
  return { lat: lat / points.length, lng: lng / points.length };
}

export function nearestOf<T extends LatLng>(points: readonly T[], to: LatLng): T {
  return points.reduce((best, next) => (metresBetween(next, to) < metresBetween(best, to) ? next : best));
}

/** Square metres, positive for a ring that runs anticlockwise. */
function signedArea(ring: Ring): number {
  let sum = 0;
  for (let i = 0, j = ring.length - 1; i < ring.length; j = i++)
    sum += (ring[j].lng - ring[i].lng) * (ring[j].lat + ring[i].lat - 2 * ring[0].lat);
  return (sum / 2) * METRES_PER_DEGREE ** 2 * Math.cos((ring[0].lat * Math.PI) / 180);
}

export function ringContains(ring: Ring, { lat, lng }: LatLng): boolean {
  let inside = false;
  for (let i = 0, j = ring.length - 1; i < ring.length; j = i++) {
    const [a, b] = [ring[i], ring[j]];
    if (a.lat > lat !== b.lat > lat && lng < a.lng + ((b.lng - a.lng) * (lat - a.lat)) / (b.lat - a.lat))
      inside = !inside;
  }
  return inside;
}

export function withHoles(outers: readonly Ring[], holes: readonly Ring[]): Ring[][] {
  return outers.map((outer) => [outer, ...holes.filter((hole) => ringContains(outer, hole[0]))]);
}

/** Joins ways that share an end into the longest chains. A chain runs the way of its first member. */
export function joinWays(ways: readonly OsmWay[]): number[][] {
  const loose = new Set(ways.map((way) => way.nodeIds).filter((ids) => ids.length > 1));
  const byEnd = new Map<number, (readonly number[])[]>();
  for (const ids of loose)
    for (const end of [ids[0], ids[ids.length - 1]]) byEnd.set(end, [...(byEnd.get(end) ?? []), ids]);

  const grow = (chain: number[]): number[] => {
    while (!isClosed(chain)) {
      const end = chain[chain.length - 1];
      const next = byEnd.get(end)?.find((ids) => loose.has(ids));
      if (!next) break;
      loose.delete(next);
      chain.push(...(next[0] === end ? next : next.toReversed()).slice(1));
    }
    return chain;
  };
  const chains: number[][] = [];
  for (const ids of loose) {
    loose.delete(ids);
    chains.push(grow(grow([...ids]).reverse()).reverse());
  }
  return chains;
}

/** Closes the pieces of an outline that the extract cuts off, by bridging the shortest gaps. */
function closeGaps(pieces: LatLng[][]): Ring[] {
  const rings: Ring[] = [];
  for (let ring = pieces.pop(); ring; ring = pieces.pop()) {
    for (;;) {
      const starts = pieces.flatMap((piece) => [
        { ...piece[0], piece, reversed: false },
        { ...piece[piece.length - 1], piece, reversed: true },
      ]);
      const end: LatLng = ring[ring.length - 1];
      const next = starts.length > 0 ? nearestOf(starts, end) : undefined;
      if (!next || metresBetween(end, next) >= metresBetween(end, ring[0])) break;
      pieces.splice(pieces.indexOf(next.piece), 1);
      ring = ring.concat(next.reversed ? next.piece.toReversed() : next.piece);
    }
    rings.push([...ring, ring[0]]);
  }
  return rings;
}

function ringsOf(extract: OsmExtract, ways: readonly OsmWay[]): Ring[] {
  const chains = joinWays(ways)
    .map((ids) => knownPoints(extract, ids))
    .filter((points) => points.length > 1);
  const isRing = (points: LatLng[]): boolean => metresBetween(points[0], points[points.length - 1]) === 0;
  const rings = [...chains.filter(isRing), ...closeGaps(chains.filter((points) => !isRing(points)))];
  return rings.filter((ring) => ring.length > 3);
}

/** The closed ways and multipolygons whose tags are wanted. */
export function* areasOf(extract: OsmExtract, wanted: (tags: Tags) => boolean): Generator<Area> {
  for (const way of extract.ways) {
    if (!isClosed(way.nodeIds) || !wanted(way.tags)) continue;
    const [ring] = ringsOf(extract, [way]);
    if (ring) yield { tags: way.tags, polygons: [[ring]] };
  }
  yield* multipolygonsOf(extract, wanted);
}

export function* multipolygonsOf(extract: OsmExtract, wanted: (tags: Tags) => boolean): Generator<Area> {
  const waysById = new Map(extract.ways.map((way) => [way.id, way]));
  for (const relation of extract.relations) {
    if (relation.tags.type !== 'multipolygon') continue;
    const members = (inner: boolean): OsmWay[] =>
      relation.members
        .filter((member) => member.type === 'way' && (member.role === 'inner') === inner)
        .flatMap((member) => waysById.get(member.id) ?? []);
    const outers = members(false);
    // Maps from before 2017 may describe a multipolygon on its outer way alone.
    const tags = Object.keys(relation.tags).length > 1 ? relation.tags : outers[0]?.tags;
    if (!tags || !wanted(tags)) continue;
    const polygons = withHoles(ringsOf(extract, outers), ringsOf(extract, members(true)));
    if (polygons.length > 0) yield { tags, polygons };
  }
}

/** The middle of an area's largest part, and that part's size. */
export function middleOf(area: Area): LatLng & { squareM: number } {
  const parts = area.polygons.map(([outer]) => ({
    ...meanPoint(outer.slice(1)),
    squareM: Math.abs(signedArea(outer)),
  }));
  return parts.reduce((largest, part) => (part.squareM > largest.squareM ? part : largest));
}
