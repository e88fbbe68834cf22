import { useIsFocused } from '@react-navigation/native';
import { type LatLng, type NearbyVehicle, timing } from '@ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from '@/services/api';
import { coarsePoint } from '@/utils/coarse-point';

/** Idle vehicles around a point, kept fresh while the screen is on show. Undefined while that is not known. */
export function useNearby(point: LatLng): NearbyVehicle[] | undefined {
  const near = coarsePoint(point);
  const { data, isError } = useQuery({
    queryKey: ['nearby', near],
    queryFn: ({ signal }) => api.listNearby(near, { signal }),
    enabled: useIsFocused(),
    refetchInterval: timing.idlePingMs,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  return isError ? undefined : data?.vehicles;
}
