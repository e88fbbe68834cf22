import { createApi } from '@ride/client';
import { isRefusal, type RouteReply } from '@ride/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { pageQueries } from '../common/page-queries';

const OVERVIEW_POLL_MS = 15_000;

/** The operator's cookie authenticates every call. */
export const operatorApi = createApi({
  baseUrl: location.origin,
  onSignedOut: () => pageQueries.setQueryData(operatorQuery('overview').queryKey, null),
});

export type Overview = RouteReply<'getOverview'>;

export function operatorQuery(...key: string[]): {
  queryKey: string[];
  retry: false;
  staleTime: 0;
} {
  return { queryKey: ['operator', ...key], retry: false, staleTime: 0 };
}

/** What waits for an operator, or null when nobody is signed in. */
export function useOverview(): UseQueryResult<Overview | null> {
  return useQuery({
    ...operatorQuery('overview'),
    queryFn: () =>
      operatorApi.getOverview().catch((error: unknown) => {
        if (isRefusal(error) && [401, 403].includes(error.status)) return null;
        throw error;
      }),
    refetchInterval: (query) => (query.state.data === null ? false : OVERVIEW_POLL_MS),
    refetchIntervalInBackground: true,
  });
}

export function reloadAll(): Promise<void> {
  return pageQueries.invalidateQueries({ queryKey: operatorQuery().queryKey });
}

/** Whether a change was refused because the page was behind. Sending it again can't succeed. */
export function isOutdated(error: unknown): boolean {
  return isRefusal(error, 'changed_meanwhile', 'application_changed', 'key_reused');
}

/** A change on the server. It stays pending until the page shows its result, or what stood in its way. */
export function useChange<Input = void, Reply = unknown>(
  send: (input: Input) => Promise<Reply>,
): UseMutationResult<Reply, Error, Input> {
  return useMutation({
    mutationFn: send,
    onSuccess: reloadAll,
    onError: (error) => (isOutdated(error) ? reloadAll() : undefined),
  });
}
