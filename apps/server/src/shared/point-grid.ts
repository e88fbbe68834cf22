import { type LatLng, METRES_PER_DEGREE } from '@ride/contract';

const CELL_M = 400;
const CELL_LAT = CELL_M / METRES_PER_DEGREE;
/** Up to this many, looking at each is quicker than looking them up. */
const FEW = 64;

const eastScaleAt = ({ lat }: LatLng): number => Math.cos((lat * Math.PI) / 180);
// A small integer. Keys repeat only thousands of kilometres apart.
const keyOf = (row: number, column: number): number => ((row & 0x7fff) << 15) | (column & 0x7fff);

/** Measures in degrees of latitude, on a flat projection around its centre. */
class Circle {
  readonly lat: number;
  readonly lng: number;
  readonly radiusLat: number;
  private readonly eastScale: number;

  constructor(centre: LatLng, radiusM: number) {
    this.lat = centre.lat;
    this.lng = centre.lng;
    this.radiusLat = radiusM / METRES_PER_DEGREE;
    this.eastScale = eastScaleAt(centre);
  }

  squaredTo(point: LatLng): number {
    const north = point.lat - this.lat;
    const east = (point.lng - this.lng) * this.eastScale;
    return north * north + east * east;
  }

  holds(point: LatLng): boolean {
    return this.squaredTo(point) <= this.radiusLat * this.radiusLat;
  }

  /** In degrees of longitude, that far north or south of the centre. */
  halfWidthAt(offsetLat: number): number {
    return Math.sqrt(Math.max(0, this.radiusLat * this.radiusLat - offsetLat * offsetLat)) / this.eastScale;
  }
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
    const circle = new Circle(origin, radiusM);
    const { inside, onEdge } = this.cellsOf(circle);
    let count = except && this.has(except) && circle.holds(except) ? -1 : 0;
    for (const cell of inside) count += cell.length;
    for (const cell of onEdge) for (const item of cell) if (circle.holds(item)) count++;
    return count;
  }

  /** Up to `wanted` items that `accepts`, nearest first. */
  nearest(origin: LatLng, wanted: number, radiusM: number, accepts: (item: Item) => boolean): Item[] {
    for (let reachM = this.size <= FEW ? radiusM : CELL_M / 2; ; reachM *= 2) {
      const circle = new Circle(origin, Math.min(reachM, radiusM));
      const { inside, onEdge } = this.cellsOf(circle);
      const found: { item: Item; squared: number }[] = [];
      for (const cell of inside.concat(onEdge)) {
        for (const item of cell) {
          if (circle.holds(item) && accepts(item)) found.push({ item, squared: circle.squaredTo(item) });
        }
      }
      if (found.length < wanted && reachM < radiusM) continue;
      return found
        .sort((a, b) => a.squared - b.squared)
        .slice(0, wanted)
        .map(({ item }) => item);
    }
  }

  /** The cells that lie wholly in a circle, and those whose items must be measured. */
  private cellsOf(circle: Circle): { inside: Item[][]; onEdge: Item[][] } {
    if (this.cells.size <= FEW) return { inside: [], onEdge: [...this.cells.values()] };
    const { lat, lng, radiusLat } = circle;
    const inside: Item[][] = [];
    const onEdge: Item[][] = [];
    for (let row = Math.floor((lat - radiusLat) / CELL_LAT); row * CELL_LAT <= lat + radiusLat; row++) {
      const toMiddle = Math.abs((row + 0.5) * CELL_LAT - lat);
      // No wider than a city, however near a pole the point is.
      const widest = Math.min(1, circle.halfWidthAt(Math.max(0, toMiddle - CELL_LAT / 2)));
      const narrowest = circle.halfWidthAt(toMiddle + CELL_LAT / 2);
      for (
        let column = Math.floor((lng - widest) / this.cellLng);
        column * this.cellLng <= lng + widest;
        column++
      ) {
        const cell = this.cells.get(keyOf(row, column));
        const farSide = Math.abs((column + 0.5) * this.cellLng - lng) + this.cellLng / 2;
        if (cell) (farSide <= narrowest ? inside : onEdge).push(cell);
      }
    }
    return { inside, onEdge };
  }
}
