import type { LatLng } from '@ride/contract';

/** Positions by node id. Sorted columns take a fraction of a Map's memory, and have no size limit. */
export class NodePositions {
  private ids: number[] = [];
  private lats: number[] = [];
  private lngs: number[] = [];
  private sorted = true;
  private lastFound = 0;

  add(id: number, lat: number, lng: number): void {
    if (id < this.ids[this.ids.length - 1]) this.sorted = false;
    this.ids.push(id);
    this.lats.push(lat);
    this.lngs.push(lng);
  }

  get(id: number): LatLng | undefined {
    if (!this.sorted) this.sort();
    // A way's nodes were often made one after another.
    const index = this.ids[this.lastFound + 1] === id ? this.lastFound + 1 : this.search(id);
    if (index < 0) return undefined;
    this.lastFound = index;
    return { lat: this.lats[index], lng: this.lngs[index] };
  }

  private search(id: number): number {
    let low = 0;
    let high = this.ids.length - 1;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    return this.ids[low] === id ? low : -1;
  }

  private sort(): void {
    const { ids, lats, lngs } = this;
    const order = ids.map((_, index) => index).sort((a, b) => ids[a] - ids[b]);
    this.ids = order.map((index) => ids[index]);
    this.lats = order.map((index) => lats[index]);
    this.lngs = order.map((index) => lngs[index]);
    this.sorted = true;
  }
}
