import { type LatLng, METRES_PER_DEGREE } from '@ride/contract';

const CELL_M = 400;
const CELL_LAT = CELL_M / METRES_PER_DEGREE;
/** Up to this many items, looking at each is quicker than looking through cells. */
const FEW = 64;

const eastScaleAt = ({ lat }: LatLng): number => Math.cos((lat * Math.PI) / 180);
// A small integer. Far outside a city keys repeat, which is harmless: what a cell holds is measured.
const keyOf = (row: number, column: number): number => ((row & 0x7fff) << 15) | (column & 0x7fff);

/** Squared metres from one point to many. */
function rulerFrom(origin: LatLng): (point: LatLng) => number {
  const eastM = METRES_PER_DEGREE * eastScaleAt(origin);
  return ({ lat, lng }) => ((lat - origin.lat) * METRES_PER_DEGREE) ** 2 + ((lng - origin.lng) * eastM) ** 2;
}

/** Finds moving things near a point. Call `place` again after an item has moved. */
export class PointGrid<Item extends LatLng> {
  private readonly cells = new Map<number, Item[]>();
  private readonly keys = new Map<Item, number>();
  private readonly cellLng: number;

  constructor(centre: LatLng) {
    this.cellLng = CELL_LAT / eastScaleAt(centre);
  }

  get size(): number {
    return this.keys.size;
  }

  has(item: Item): boolean {
    return this.keys.has(item);
  }

  place(item: Item): void {
    const key = keyOf(Math.floor(item.lat / CELL_LAT), Math.floor(item.lng / this.cellLng));
    if (this.keys.get(item) === key) return;
    this.remove(item);
    this.keys.set(item, key);
    const cell = this.cells.get(key);
    if (cell) cell.push(item);
    else this.cells.set(key, [item]);
  }

  remove(item: Item): void {
    const key = this.keys.get(item);
    if (key === undefined) return;
    this.keys.delete(item);
    const cell = this.cells.get(key) ?? [];
    cell.splice(cell.indexOf(item), 1);
    if (cell.length === 0) this.cells.delete(key);
  }

  /** How many items but `except` are within a straight line of a point. */
  count(origin: LatLng, radiusM: number, except?: Item): number {
    const squaredTo = rulerFrom(origin);
    const limit = radiusM ** 2;
    let count = except && this.has(except) && squaredTo(except) <= limit ? -1 : 0;
    this.visitAround(origin, radiusM, (item) => {
      if (squaredTo(item) <= limit) count++;
    });
    return count;
  }

  /** Up to `wanted` items that `accepts`, nearest first. */
  nearest(origin: LatLng, wanted: number, radiusM: number, accepts: (item: Item) => boolean): Item[] {
    const squaredTo = rulerFrom(origin);
    for (let reachM = this.size <= FEW ? radiusM : CELL_M; ; reachM *= 2) {
      const limit = Math.min(reachM, radiusM);
      const found: { item: Item; squared: number }[] = [];
      this.visitAround(origin, limit, (item) => {
        const squared = squaredTo(item);
        if (squared <= limit ** 2 && accepts(item)) found.push({ item, squared });
      });
      if (found.length < wanted && limit < radiusM) continue;
      return found
        .sort((a, b) => a.squared - b.squared)
        .slice(0, wanted)
        .map(({ item }) => item);
    }
  }

  /** Visits every item within the radius, and some beyond it. */
  private visitAround(origin: LatLng, radiusM: number, visit: (item: Item) => void): void {
    const north = radiusM / METRES_PER_DEGREE;
    const east = north / eastScaleAt(origin);
    const [firstRow, lastRow] = [origin.lat - north, origin.lat + north].map((lat) =>
      Math.floor(lat / CELL_LAT),
    );
    const [first, last] = [origin.lng - east, origin.lng + east].map((lng) => Math.floor(lng / this.cellLng));
    if (this.size <= Math.max(FEW, (lastRow - firstRow + 1) * (last - first + 1))) {
      for (const item of this.keys.keys()) visit(item);
      return;
    }
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = first; column <= last; column++) {
        const cell = this.cells.get(keyOf(row, column));
        if (cell) for (const item of cell) visit(item);
      }
    }
  }
}
