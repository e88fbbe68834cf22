import type * as MapLibre from 'maplibre-gl';
import { createContext, use } from 'react';

export interface LoadedMap {
  map: MapLibre.Map;
  Marker: typeof MapLibre.Marker;
  /** Clean-ups of markers and strokes run after the map's own, when it has no style left to change. */
  isRemoved(): boolean;
}

export const MapLibreContext = createContext<LoadedMap | null>(null);

export function useLoadedMap(): LoadedMap {
  const loaded = use(MapLibreContext);
  if (!loaded) throw new Error('Markers and strokes belong inside a MapSurface.');
  return loaded;
}
