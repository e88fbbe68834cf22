import type { LatLng } from '@ride/contract';
import { PointGrid } from './point-grid';

/** A grid for each ride option. An item may be in several. */
export class OptionGrids<Item extends LatLng> {
  private readonly grids = new Map<string, PointGrid<Item>>();

  constructor(private readonly centre: LatLng) {}

  of(optionId: string): PointGrid<Item> {
    let grid = this.grids.get(optionId);
    if (!grid) this.grids.set(optionId, (grid = new PointGrid(this.centre)));
    return grid;
  }

  place(item: Item, optionIds: readonly string[]): void {
    for (const optionId of optionIds) this.of(optionId).place(item);
  }

  remove(item: Item): void {
    for (const grid of this.grids.values()) grid.remove(item);
  }
}
