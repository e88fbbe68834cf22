import { useIsFocused } from '@react-navigation/native';
import { type LatLng, type NearbyVehicle, timing } from '@ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from '@/services/api';

/** Idle vehicles around a point, kept fresh while the screen is on show. Undefined while that is not known. */
export function useNearby(point: LatLng): NearbyVehicle[] | undefined {
  const near = { lat: Number(point.lat.toFixed(3)), lng: Number(point.lng.toFixed(3)) };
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
