import type { LatLng } from '@ride/contract';

/** In a tab of its own, so that this one goes on sending the position. */
export async function openDirections({ lat, lng }: LatLng): Promise<void> {
  window.open(
    `https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=${lat.toFixed(6)},${lng.toFixed(6)}`,
    '_blank',
    'noopener',
  );
}
