import type { LatLng } from '@ride/contract';
import type { ReactNode } from 'react';

import type { MapPadding } from './map-props';

// What Google's map and MapLibre each provide. Everything else in this folder is shared by both.

export interface MapSize {
  width: number;
  height: number;
}

/** The middle of the uncovered area, and a zoom on MapLibre's scale. */
export interface Viewpoint {
  centre: LatLng;
  zoom: number;
}

export interface SurfaceHandle {
  moveTo(viewpoint: Viewpoint, durationMs: number): void;
}

export interface SurfaceProps {
  start: Viewpoint;
  size: MapSize;
  padding: MapPadding;
  interactive: boolean;
  pulseAt?: LatLng | null;
  onReady(surface: SurfaceHandle): void;
  onFail(): void;
  onGesture(): void;
  onMoveStart(): void;
  onRest(centre: LatLng): void;
  children: ReactNode;
}

export interface MarkerProps {
  at: LatLng;
  /** Degrees clockwise. It may run past 360, so that a turn never goes the long way round. */
  heading?: number;
  /** A pin stands on its point; anything else is centred on it. */
  standing?: boolean;
  layer: number;
  testID?: string;
  children: ReactNode;
}

export interface StrokeProps {
  points: readonly LatLng[];
  colour: string;
  width: number;
  /** A stroke's darker edge lies under every stroke, so that two of them join without a seam. */
  isEdge?: boolean;
  isDotted?: boolean;
}
