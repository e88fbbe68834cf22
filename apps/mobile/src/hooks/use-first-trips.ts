import { type FoundPlace, type LatLng, metresBetween, type PlaceKind } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';

import { api } from '@/services/api';
import { coarsePoint } from '@/utils/coarse-point';

import { useCity } from './use-account';

/** Words that find a landmark in most cities, with the kind of place that each must turn up. */
const landmarks: [query: string, kind: PlaceKind][] = [
  ['station', 'station'],
  ['hospital', 'hospital'],
  ['university', 'school'],
  ['museum', 'leisure'],
];
/** Long enough to watch, short enough to wait for. */
const goodTripM = { least: 900, most: 3000 };

async function findFirstTrips(from: LatLng): Promise<FoundPlace[]> {
  const found = await Promise.all(
    landmarks.map(async ([query, kind]) => {
      const { places } = await api.searchPlaces({ query, ...from });
      return places.find((place) => {
        const metres = metresBetween(from, place);
        return place.kind === kind && metres >= goodTripM.least && metres <= goodTripM.most;
      });
    }),
  );
  return found.filter((place) => place !== undefined).slice(0, 2);
}

/** In the demo, a drop-off or two for someone who doesn't know the city. */
export function useFirstTrips(near: LatLng, wanted: boolean): FoundPlace[] {
  const from = coarsePoint(near);
  const enabled = useCity().demo && wanted;
  const { data } = useQuery({
    queryKey: ['first-trips', from],
    queryFn: () => findFirstTrips(from),
    enabled,
    staleTime: Infinity,
  });
  return (enabled && data) || [];
}
