import type { RouteReply } from '@ride/contract';
import { infiniteQueryOptions, QueryClient, queryOptions } from '@tanstack/react-query';

import { api } from './api';

// Calls are always tried, since trying is how the app learns that it is back online. What failed is fetched again then.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: 15_000 },
    mutations: { networkMode: 'always' },
  },
});

const paged = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Pick<RouteReply<'listTrips'>, 'nextCursor'>) => page.nextCursor,
};

/** What a ride changes. Every query whose key starts with this is fetched again when a ride begins or ends. */
export const rideDataKey = 'ride-data';

export const queries = {
  serviceDetails: queryOptions({ queryKey: ['service-details'], queryFn: () => api.getServiceDetails() }),
  reportAnswers: queryOptions({
    queryKey: ['report-answers'],
    queryFn: () => api.listReportAnswers(),
    staleTime: 0,
  }),
  places: queryOptions({ queryKey: [rideDataKey, 'places'], queryFn: () => api.listPlaces() }),
  wallet: queryOptions({ queryKey: [rideDataKey, 'wallet'], queryFn: () => api.getWallet() }),
  trips: infiniteQueryOptions({
    queryKey: [rideDataKey, 'trips'],
    queryFn: ({ pageParam }) => api.listTrips({ cursor: pageParam }),
    ...paged,
  }),
  statement: infiniteQueryOptions({
    queryKey: [rideDataKey, 'statement'],
    queryFn: ({ pageParam }) => api.listStatement({ cursor: pageParam }),
    ...paged,
  }),
  earnings: (date?: string) =>
    queryOptions({ queryKey: [rideDataKey, 'earnings', date], queryFn: () => api.getEarnings({ date }) }),
  receipt: (rideId: string) =>
    queryOptions({ queryKey: [rideDataKey, 'receipt', rideId], queryFn: () => api.getReceipt({ rideId }) }),
};

export function refreshPlaces(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queries.places.queryKey });
}
