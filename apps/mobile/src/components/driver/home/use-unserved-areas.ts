import { useIsFocused } from '@react-navigation/native';
import { limits, metresBetween, type UnservedArea } from '@ride/contract';
import { useQuery } from '@tanstack/react-query';

import { api } from '@/services/api';
import { drivenRide } from '@/stores/duty';
import { useLive } from '@/stores/live';
import { usePosition } from '@/stores/position';

/** They cover an hour, and each fetch costs the driver data. */
const refetchMs = 3 * 60_000;
const none: UnservedArea[] = [];

/** Where riders lately found nobody, for an approved driver between trips, and the nearest that is within reach. */
export function useUnservedAreas(): { areas: UnservedArea[]; nearest: UnservedArea | undefined } {
  const isFocused = useIsFocused();
  const isFree = useLive((live) => live.driverProfile?.status === 'approved' && !drivenRide(live));
  const { data } = useQuery({
    queryKey: ['unserved-areas'],
    queryFn: () => api.listUnservedAreas(),
    enabled: isFree && isFocused,
    staleTime: refetchMs,
    refetchInterval: refetchMs,
  });
  const areas = (isFree && data?.areas) || none;
  const nearest = usePosition(({ fix }) => {
    if (!fix) return undefined;
    const inReach = areas.filter((area) => metresBetween(fix, area) <= 2 * limits.matchRadiiM[1]);
    return inReach.sort((a, b) => metresBetween(fix, a) - metresBetween(fix, b)).at(0);
  });
  return { areas, nearest };
}
