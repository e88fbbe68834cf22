import { useSyncExternalStore } from 'react';

import { serverNow } from '@/services/server-time';

function everyTick(notify: () => void): () => void {
  const timer = setInterval(notify, 100);
  return () => clearInterval(timer);
}

const never = (): (() => void) => () => undefined;

/** Whole seconds until a deadline on the server's clock. It re-renders only when the number changes. */
export function useSecondsLeft(deadline: number | null): number {
  return useSyncExternalStore(deadline === null ? never : everyTick, () =>
    Math.max(0, Math.ceil(((deadline ?? 0) - serverNow()) / 1000)),
  );
}
