import { usePosition } from '@/stores/position';

import { useServerNow } from './use-server-now';

/** Faster than a brisk walk, or than a parked phone's GPS wanders. */
const movingMps = 2.5;
/** A parked phone may stop reporting. */
const staleMs = 6000;

export function useIsMoving(): boolean {
  const now = useServerNow();
  return usePosition(({ fix }) => fix !== null && (fix.speedMps ?? 0) > movingMps && now - fix.at < staleMs);
}
