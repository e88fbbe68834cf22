import type { LatLng } from '@ride/contract';
import { OptionGrids } from '../../shared/option-grids';
import type { FleetDriver } from './fleet';

const STEPS_PER_DEGREE = 1000;

const coarse = (degrees: number): number => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

/** Where an idle driver is, to about a hundred metres. */
export interface Marker extends LatLng {
  driver: FleetDriver;
}

/**
 * Idle drivers as other users may know them. Whatever a stranger is told is worked out from here: asked from
 * several points, even a count or a rounded ETA would give away an exact position that went into it.
 */
export class Markers {
  readonly grids: OptionGrids<Marker>;
  private readonly byDriver = new Map<string, Marker>();

  constructor(centre: LatLng) {
    this.grids = new OptionGrids(centre);
  }

  get size(): number {
    return this.byDriver.size;
  }

  of(driverId: string): Marker | undefined {
    return this.byDriver.get(driverId);
  }

  place(driver: FleetDriver): void {
    const marker = this.of(driver.id) ?? { lat: NaN, lng: NaN, driver };
    marker.lat = coarse(driver.lat);
    marker.lng = coarse(driver.lng);
    this.byDriver.set(driver.id, marker);
    this.grids.place(marker, driver.optionIds);
  }

  remove(driver: FleetDriver): void {
    const marker = this.of(driver.id);
    if (marker) this.grids.remove(marker);
    this.byDriver.delete(driver.id);
  }
}
