import type { LatLng } from '@ride/contract';

/** A point to about 100 m, so that a wandering GPS fix doesn't repeat a query. */
export function coarsePoint({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
