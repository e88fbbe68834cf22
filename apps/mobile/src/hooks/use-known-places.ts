import { type LatLng, metresBetween, type SavedPlace, type Stop } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';

import { queries } from '@/services/queries';

const samePlaceM = 15;

export interface KnownPlaces {
  saved: SavedPlace[];
  /** Excludes saved places. */
  recent: Stop[];
  isSaved: (point: LatLng) => boolean;
}

export function useKnownPlaces(): KnownPlaces {
  const { saved = [], recent = [] } = useQuery(queries.places).data ?? {};
  const isSaved = (point: LatLng): boolean => saved.some((place) => metresBetween(place, point) < samePlaceM);
  return { saved, recent: recent.filter((stop) => !isSaved(stop)), isSaved };
}
