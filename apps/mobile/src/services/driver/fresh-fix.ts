import { timing } from '@ride/contract';

import { serverNow } from '@/services/server-time';
import { type OwnFix, restartPosition, usePosition } from '@/stores/position';

const timeoutMs = 10_000;

/** The position, if it is recent enough to act on. */
export function recentFix(): OwnFix | null {
  const { fix, overridden } = usePosition.getState();
  if (fix && overridden) return { ...fix, at: serverNow() };
  return fix && serverNow() - fix.at <= timing.reachableMs ? fix : null;
}

/** A recent position, or the next one that a restarted source gives. Null if none comes. */
export async function freshFix(): Promise<OwnFix | null> {
  return (
    recentFix() ??
    new Promise((resolve) => {
      const settle = (fix: OwnFix | null): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve(fix);
      };
      const timer = setTimeout(() => settle(null), timeoutMs);
      const unsubscribe = usePosition.subscribe(({ fix }, before) => fix !== before.fix && settle(fix));
      restartPosition();
    })
  );
}
