import { type FoundPlace, type LatLng, limits, type SearchHint } from '@ride/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { api } from '@/services/api';
import { matchesAllWords } from '@/utils/addresses';
import { coarsePoint } from '@/utils/coarse-point';

const pauseMs = 150;

export interface PlaceSearch {
  places: FoundPlace[];
  /** Why a pasted link is of no use. */
  hint?: SearchHint;
  /** The server has answered for exactly what is typed. */
  answered: boolean;
  error: Error | null;
  retry: () => void;
}

/** Searches as the user types. Until the answer comes, only those earlier results stay that fit the new text. */
export function usePlaceSearch(typed: string, near?: LatLng | null): PlaceSearch {
  const wanted = typed.trim().slice(0, limits.queryLength);
  const [query, setQuery] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(wanted), pauseMs);
    return () => clearTimeout(timer);
  }, [wanted]);

  const input = { query, ...(near && coarsePoint(near)) };
  const { data, isSuccess, isPlaceholderData, error, refetch } = useQuery({
    queryKey: ['place-search', input],
    queryFn: ({ signal }) => api.searchPlaces(input, { signal }),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepPreviousData,
  });

  const answered = query === wanted && isSuccess && !isPlaceholderData;
  const stillFits = ({ name, address }: FoundPlace): boolean =>
    wanted !== '' && matchesAllWords(`${name} ${address}`, wanted);
  return {
    places: (data?.places ?? []).filter((place) => answered || stillFits(place)),
    hint: answered ? data?.hint?.code : undefined,
    answered,
    error: query === wanted ? error : null,
    retry: () => void refetch(),
  };
}
