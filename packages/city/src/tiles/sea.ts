import { type LatLng, withinBounds } from '@ride/contract';
import type { OsmExtract } from '../osm/extract';
import { isClosed, joinWays, knownPoints, withHoles, type Ring } from '../osm/shapes';

/** A loose end further than this from the map's edge, as a share of the map's size, is a hole in the data. */
const EDGE_REACH = 0.2;
/** How far past its roads the map goes on, so that an island has sea around it. */
export const SURROUND_DEGREES = 0.15;

/**
 * The map has no sea, only coastlines with the water on their right. Coasts that leave the map are
 * closed clockwise along its edge, and closed ones are islands. A broken coast gives no sea at all,
 * which is better than a flooded city.
 */
export function seaPolygons(extract: OsmExtract): Ring[][] {
  const [west, south, east, north] = extract.bounds;
  const corners: Ring = [
    { lat: north, lng: west },
    { lat: north, lng: east },
    { lat: south, lng: east },
    { lat: south, lng: west },
  ];
  const clamp = ({ lat, lng }: LatLng): LatLng => ({
    lat: Math.min(north, Math.max(south, lat)),
    lng: Math.min(east, Math.max(west, lng)),
  });
  // `around` counts sides clockwise from the north-west corner, from 0 to 4.
  const toEdge = ({ lat, lng }: LatLng): { point: LatLng; gap: number; around: number } => {
    const x = (lng - west) / (east - west);
    const y = (north - lat) / (north - south);
    return [
      { point: { lat: north, lng }, gap: y, around: x },
      { point: { lat, lng: east }, gap: 1 - x, around: 1 + y },
      { point: { lat: south, lng }, gap: 1 - y, around: 3 - x },
      { point: { lat, lng: west }, gap: x, around: 4 - y },
    ].reduce((nearest, side) => (side.gap < nearest.gap ? side : nearest));
  };

  const chains = joinWays(extract.ways.filter((way) => way.tags.natural === 'coastline'))
    .map((ids) => ({ closed: isClosed(ids), points: knownPoints(extract, ids) }))
    .filter(({ points }) => points.length > 1 && points.some((point) => withinBounds(point, extract.bounds)));
  const islands = chains.filter(({ closed }) => closed).map(({ points }) => [...points, points[0]]);
  const coasts = chains
    .filter(({ closed }) => !closed)
    .map(({ points }) => points.map(clamp))
    .map((points) => ({ points, start: toEdge(points[0]), end: toEdge(points[points.length - 1]) }));

  if (coasts.some(({ start, end }) => Math.max(start.gap, end.gap) > EDGE_REACH)) return [];
  if (coasts.length === 0) {
    // Islets in a city that reaches no open coast must not put the city under water.
    const span = (pick: (point: LatLng) => number): number => {
      const values = islands
        .flat()
        .map(pick)
        .sort((a, b) => a - b);
      return values[values.length - 1] - values[0];
    };
    const fillsMap =
      span(({ lng }) => lng) > (east - west) / 2 || span(({ lat }) => lat) > (north - south) / 2;
    const ocean = corners.map(({ lat, lng }) => ({
      lat: lat + (lat === north ? SURROUND_DEGREES : -SURROUND_DEGREES),
      lng: lng + (lng === east ? SURROUND_DEGREES : -SURROUND_DEGREES),
    }));
    return fillsMap ? [[[...ocean, ocean[0]], ...islands]] : [];
  }

  const outers: Ring[] = [];
  const left = new Set(coasts);
  for (const first of left) {
    let ring: Ring = [];
    for (let coast = first; left.delete(coast);) {
      const from = coast.end.around;
      const walkTo = (around: number): number => (around - from + 4) % 4;
      ring = ring.concat(coast.start.point, coast.points, coast.end.point);
      coast = coasts.reduce((a, b) => (walkTo(b.start.around) < walkTo(a.start.around) ? b : a));
      for (let corner = Math.floor(from) + 1; corner < from + walkTo(coast.start.around); corner++)
        ring.push(corners[corner % 4]);
    }
    outers.push([...ring, ring[0]]);
  }
  return withHoles(outers, islands);
}
