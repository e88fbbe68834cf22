import type { Clock } from './clock';

const PAUSE_MS = 20;

/**
 * Runs work that may be long, in small steps with pauses between them, because every SQLite statement
 * holds up the whole server. `step` says whether more is left. When none is, it is asked again `everyMs` later.
 */
export function startBackgroundJob(clock: Clock, everyMs: number, step: () => Promise<boolean>): void {
  const turn = async (): Promise<void> => {
    let isMoreLeft = false;
    try {
      isMoreLeft = await step();
    } finally {
      clock.after(isMoreLeft ? PAUSE_MS : everyMs, turn);
    }
  };
  clock.after(everyMs, turn);
}
