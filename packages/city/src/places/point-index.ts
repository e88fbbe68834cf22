import { METRES_PER_DEGREE, type LatLng } from '@ride/contract';
import Flatbush from 'flatbush';

/** Finds items by distance to the box around their points. */
export class PointIndex<T> {
  private readonly tree?: Flatbush;
  private readonly eastScale: number = METRES_PER_DEGREE;

  constructor(
    private readonly items: readonly T[],
    pointsOf: (item: T) => readonly LatLng[],
  ) {
    if (items.length === 0) return;
    this.eastScale *= Math.cos((pointsOf(items[0])[0].lat * Math.PI) / 180);
    this.tree = new Flatbush(items.length);
    for (const item of items) {
      const points = pointsOf(item);
      const xs = points.map(({ lng }) => lng * this.eastScale);
      const ys = points.map(({ lat }) => lat * METRES_PER_DEGREE);
      this.tree.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
    }
    this.tree.finish();
  }

  /** Nearest first. */
  near({ lat, lng }: LatLng, withinM: number, most = Infinity): T[] {
    const found = this.tree?.neighbors(lng * this.eastScale, lat * METRES_PER_DEGREE, most, withinM);
    return found?.map((index) => this.items[index]) ?? [];
  }
}

/** Groups items that are linked by hops of at most `gapM`. */
export function clusters<T>(
  items: readonly T[],
  pointsOf: (item: T) => readonly LatLng[],
  gapM: number,
): T[][] {
  if (items.length === 1) return [[items[0]]];
  const index = new PointIndex(items, pointsOf);
  const left = new Set(items);
  const groups: T[][] = [];
  for (const seed of left) {
    left.delete(seed);
    const group = [seed];
    for (const member of group) {
      if (left.size === 0) break;
      const points = pointsOf(member);
      for (const end of new Set([points[0], points[points.length - 1]]))
        for (const other of index.near(end, gapM)) if (left.delete(other)) group.push(other);
    }
    groups.push(group);
  }
  return groups;
}

export function groupBy<T>(items: Iterable<T>, keyOf: (item: T) => string): T[][] {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}
