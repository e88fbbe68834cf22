import { type LatLng, metresBetween, type Stop, stopAt } from '@ride/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { api } from '@/services/api';
import { usePosition } from '@/stores/position';

import { usePositionDoubt } from './use-position-doubt';

/** GPS wanders by about this much, which must not rename the pickup. */
const wanderM = 25;
/** While a walking rider's new address loads, the last one serves up to this far away. */
const sameBlockM = 75;
const timeoutMs = 10_000;
const renameAfterMs = 5000;

export type CurrentLocation =
  | { state: 'locating' | 'denied' | 'unknown' | 'unnamed' | 'outside' | 'vague' | 'old'; stop: null }
  | { state: 'ready'; stop: Stop };

const useAnchor = create<{ point: LatLng | null }>(() => ({ point: null }));

usePosition.subscribe(({ fix }) => {
  const { point } = useAnchor.getState();
  if (fix && point && metresBetween(point, fix) < wanderM) return;
  useAnchor.setState({ point: fix && { lat: fix.lat, lng: fix.lng } });
});

/** The rider's position, ignoring GPS jitter. */
export function useSteadyPosition(): LatLng | null {
  return useAnchor((state) => state.point);
}

interface NamedPoint {
  stop: Stop;
  inServiceArea: boolean;
  stopPoint: LatLng | null;
}

/** A point as a stop with its address. The stop keeps the point itself, not the address's. */
export function useNamedPoint(point: LatLng | null): UseQueryResult<NamedPoint> {
  return useQuery({
    queryKey: ['point-name', point],
    queryFn: point
      ? async ({ signal }) => {
          const { place, ...rest } = await api.namePoint(point, { signal });
          return { stop: stopAt({ ...place, ...point }), ...rest };
        }
      : skipToken,
    placeholderData: (last) =>
      point && last && metresBetween(last.stop, point) < sameBlockM ? last : undefined,
    refetchInterval: ({ state }) => state.status === 'error' && renameAfterMs,
    staleTime: Infinity,
  });
}

/** Where the rider is, as a pickup, or why that is not known. */
export function useCurrentLocation(): CurrentLocation {
  const point = useSteadyPosition();
  const denied = usePosition((state) => state.permission === 'denied');
  const doubt = usePositionDoubt();
  const failed = usePosition((state) => state.failed);
  const { data, errorUpdateCount } = useNamedPoint(point);
  const [waitedLong, setWaitedLong] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaitedLong(true), timeoutMs);
    return () => clearTimeout(timer);
  }, []);

  if (data && !data.inServiceArea) return { state: 'outside', stop: null };
  if (doubt) return { state: doubt, stop: null };
  if (data) return { state: 'ready', stop: data.stop };
  if (denied) return { state: 'denied', stop: null };
  if (point) return { state: errorUpdateCount > 0 ? 'unnamed' : 'locating', stop: null };
  return { state: failed || waitedLong ? 'unknown' : 'locating', stop: null };
}
