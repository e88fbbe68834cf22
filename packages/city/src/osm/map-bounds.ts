import { withinBounds } from '@ride/contract';
import { CityError } from '../city-error';
import type { OsmExtract } from './extract';

type Bounds = OsmExtract['bounds'];

const STRAY_SHARE = 0.01;
const LEAST_REACH_DEGREES = 0.05;

/** The range of some coordinates, without the few that lie far from all the rest. */
function rangeWithoutStrays(values: number[]): [number, number] {
  const sorted = Float64Array.from(values).sort();
  const skipped = Math.floor(sorted.length * STRAY_SHARE);
  const low = sorted[skipped];
  const high = sorted[sorted.length - 1 - skipped];
  const reach = Math.max(high - low, LEAST_REACH_DEGREES);
  const kept = sorted.filter((value) => value >= low - reach && value <= high + reach);
  return [kept[0], kept[kept.length - 1]];
}

/** Where the map's roads are. A file's stated box counts only as a limit, as it is often absent or wrong. */
export function mapBounds(map: Pick<OsmExtract, 'ways' | 'position'>, stated?: Bounds): Bounds {
  const lats: number[] = [];
  const lngs: number[] = [];
  let statedCount = 0;
  for (const way of map.ways) {
    if (way.tags.highway === undefined) continue;
    for (const id of way.nodeIds) {
      const point = map.position(id);
      if (!point) continue;
      lats.push(point.lat);
      lngs.push(point.lng);
      if (stated && withinBounds(point, stated)) statedCount++;
    }
  }
  if (lats.length === 0) throw new CityError('The map has no roads. It may be cut short or filtered.');
  const [west, east] = rangeWithoutStrays(lngs);
  const [south, north] = rangeWithoutStrays(lats);
  if (!stated || statedCount < lats.length / 2) return [west, south, east, north];
  return [
    Math.max(west, stated[0]),
    Math.max(south, stated[1]),
    Math.min(east, stated[2]),
    Math.min(north, stated[3]),
  ];
}
