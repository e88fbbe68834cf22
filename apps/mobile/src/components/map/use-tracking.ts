import { useSyncExternalStore } from 'react';

import type { TrackingSource } from './map-props';

/** Selects one string from the tracking source. The caller renders again only when that text changes. */
export function useTracking(
  source: TrackingSource,
  pick: (state: ReturnType<TrackingSource['read']>) => string | null,
): string | null {
  return useSyncExternalStore(source.subscribe, () => pick(source.read()));
}
