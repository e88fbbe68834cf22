import { type FoundPlace, type LatLng, limits } from '@ride/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { api } from '@/services/api';

const pauseMs = 150;

/** Searches as the user types. The last results stay until the next arrive. */
export function usePlaceSearch(typed: string, near?: LatLng | null): UseQueryResult<FoundPlace[]> {
  const wanted = typed.trim().slice(0, limits.queryLength);
  const [query, setQuery] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(wanted), pauseMs);
    return () => clearTimeout(timer);
  }, [wanted]);

  // Coarse, so that a wandering GPS fix doesn't repeat the search.
  const input = {
    query,
    ...(near && { lat: Number(near.lat.toFixed(3)), lng: Number(near.lng.toFixed(3)) }),
  };
  return useQuery({
    queryKey: ['place-search', input],
    queryFn: async ({ signal }) => (await api.searchPlaces(input, { signal })).places,
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
  });
}
