import { useIsFocused } from '@react-navigation/native';
import { type LatLng, type NearbyVehicle, type RouteReply, timing } from '@ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from '@/services/api';
import { coarsePoint } from '@/utils/coarse-point';

type Nearby = RouteReply<'listNearby'>;

/** The caller renders again only when what it picks changes. */
function usePickedNearby<Picked>(point: LatLng, pick: (nearby: Nearby) => Picked): Picked | undefined {
  const near = coarsePoint(point);
  const { data, isError } = useQuery({
    queryKey: ['nearby', near],
    queryFn: ({ signal }) => api.listNearby(near, { signal }),
    select: pick,
    enabled: useIsFocused(),
    refetchInterval: timing.idlePingMs,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  return isError ? undefined : data;
}

/** Idle vehicles around a point, kept fresh while the screen is on show. Undefined while that is not known. */
export function useNearby(point: LatLng): NearbyVehicle[] | undefined {
  return usePickedNearby(point, ({ vehicles }) => vehicles);
}

export function usePickupEtas(point: LatLng): Nearby['pickupEtas'] | undefined {
  return usePickedNearby(point, ({ pickupEtas }) => pickupEtas);
}
