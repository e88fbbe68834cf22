import { useCallback, useSyncExternalStore } from 'react';

import { serverNow } from '@/services/server-time';

const tickMs = 100;

function secondsUntil(deadline: number | null): number {
  return deadline === null ? 0 : Math.max(0, Math.ceil((deadline - serverNow()) / 1000));
}

/** Whole seconds until a deadline on the server's clock. It re-renders only when the number changes. */
export function useSecondsLeft(deadline: number | null): number {
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = setInterval(() => {
        if (secondsUntil(deadline) === 0) clearInterval(timer);
        notify();
      }, tickMs);
      return () => clearInterval(timer);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribe, () => secondsUntil(deadline));
}
