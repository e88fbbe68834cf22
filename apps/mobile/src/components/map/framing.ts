import type { LatLng } from '@ride/contract';

import type { MapPadding } from './map-props';
import type { MapSize, Viewpoint } from './surface-props';

export const STREET_ZOOM = 15;
export const ZOOM_RANGE = { least: 8, most: 18.5 };
const CLOSEST_FRAME_ZOOM = 16.2;
const WORLD_PX = 512;
/** Room for the markers at a frame's edge. A pin stands above its point, so the top needs most. */
const MARGIN = { side: 44, top: 56, bottom: 40 };
const MIN_FRAME_PX = 40;

function project({ lat, lng }: LatLng): { x: number; y: number } {
  return { x: lng / 360, y: -Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI) };
}

/** Pixels right and down from the middle of the uncovered area. */
export function offsetOnScreen(point: LatLng, { centre, zoom }: Viewpoint): { x: number; y: number } {
  const [at, middle] = [project(point), project(centre)];
  return { x: (at.x - middle.x) * WORLD_PX * 2 ** zoom, y: (at.y - middle.y) * WORLD_PX * 2 ** zoom };
}

export function zoomAcross(degreesOfLongitude: number, widthPx: number): number {
  return Math.log2((widthPx * 360) / (degreesOfLongitude * WORLD_PX));
}

/** The closest view that shows every point clear of the cards and the panel. */
export function viewpointAround(
  points: readonly LatLng[],
  size: MapSize,
  padding: MapPadding,
  closestZoom = CLOSEST_FRAME_ZOOM,
): Viewpoint {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points.map(project))
    [left, top, right, bottom] = [
      Math.min(left, x),
      Math.min(top, y),
      Math.max(right, x),
      Math.max(bottom, y),
    ];

  const width = Math.max(MIN_FRAME_PX, size.width - 2 * MARGIN.side);
  const height = Math.max(
    MIN_FRAME_PX,
    size.height - padding.top - padding.bottom - MARGIN.top - MARGIN.bottom,
  );
  const fitting = Math.log2(Math.min(width / (right - left), height / (bottom - top)) / WORLD_PX);
  const zoom = Math.max(ZOOM_RANGE.least, Math.min(closestZoom, fitting));
  const y = (top + bottom) / 2 - (MARGIN.top - MARGIN.bottom) / 2 / (WORLD_PX * 2 ** zoom);
  return {
    centre: { lat: (Math.atan(Math.sinh(-y * 2 * Math.PI)) * 180) / Math.PI, lng: (left + right) * 180 },
    zoom,
  };
}

/** Too small a change to be worth moving the camera for. */
export function isNearlySame(a: Viewpoint, b: Viewpoint): boolean {
  const { x, y } = offsetOnScreen(a.centre, b);
  return Math.abs(a.zoom - b.zoom) < 0.12 && Math.hypot(x, y) < 12;
}
