import { useIsFocused } from '@react-navigation/native';
import { type LatLng, type NearbyVehicle, timing } from '@ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from '@/services/api';
import { coarsePoint } from '@/utils/coarse-point';

/** The caller renders again only when what it picks changes. */
function usePickedNearby<Picked>(
  point: LatLng,
  pick: (vehicles: NearbyVehicle[]) => Picked,
): Picked | undefined {
  const near = coarsePoint(point);
  const { data, isError } = useQuery({
    queryKey: ['nearby', near],
    queryFn: ({ signal }) => api.listNearby(near, { signal }),
    select: ({ vehicles }) => pick(vehicles),
    enabled: useIsFocused(),
    refetchInterval: timing.idlePingMs,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  return isError ? undefined : data;
}

/** Idle vehicles around a point, kept fresh while the screen is on show. Undefined while that is not known. */
export function useNearby(point: LatLng): NearbyVehicle[] | undefined {
  return usePickedNearby(point, (vehicles) => vehicles);
}

export function useAnyNearby(point: LatLng): boolean | undefined {
  return usePickedNearby(point, (vehicles) => vehicles.length > 0);
}
