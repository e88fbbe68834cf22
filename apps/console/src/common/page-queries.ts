import { isRefusal } from '@ride/contract';
import { QueryClient, queryOptions } from '@tanstack/react-query';

import { publicApi } from './public-api';

export const pageQueries = new QueryClient({
  defaultOptions: {
    // A refusal is an answer, and asking again gets the same one.
    queries: { networkMode: 'always', retry: (failures, error) => !isRefusal(error) && failures < 2 },
    // Without a network a save fails at once, where it would otherwise wait unseen.
    mutations: { networkMode: 'always' },
  },
});

export const demoQuery = queryOptions({ queryKey: ['demo'], queryFn: () => publicApi.getDemo({}) });

export const cityQuery = queryOptions({
  queryKey: ['city'],
  queryFn: () => publicApi.getCity({}),
  staleTime: Infinity,
});
