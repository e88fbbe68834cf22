import { type Quote, type Stop, timing } from '@ride/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/services/api';

/** Leaves a booking time to reach the server before its quote runs out. */
const marginMs = timing.requestTimeoutMs;

export interface Trip {
  pickup: Stop;
  dropoff: Stop;
}

/** Both vehicles' fares for a trip, renewed just before they run out. */
export function useQuote(trip: Trip | null): UseQueryResult<Quote> {
  return useQuery({
    queryKey: ['quote', trip],
    queryFn: trip ? ({ signal }) => api.createQuote(trip, { signal }) : skipToken,
    staleTime: timing.quoteMs - marginMs,
    refetchInterval: timing.quoteMs - marginMs,
    // A fare from an earlier visit would flash up and then change.
    gcTime: 0,
  });
}
