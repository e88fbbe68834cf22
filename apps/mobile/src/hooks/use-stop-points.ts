import type { LatLng } from '@ride/contract';
import { useMemo } from 'react';

import { stopsOfRoute } from '@/utils/walks';

/** Where the vehicle stops at each end of a route, and the walks from there to the places that were asked for. */
export function useStopPoints(
  pickup: LatLng | null,
  dropoff: LatLng | null,
  polyline: string | undefined,
): ReturnType<typeof stopsOfRoute> {
  return useMemo(() => stopsOfRoute({ pickup, dropoff }, polyline), [pickup, dropoff, polyline]);
}
