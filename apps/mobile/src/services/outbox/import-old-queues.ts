import type { LatLng } from '@ride/contract';

import { deviceStorage } from '../device-storage';
import { serverNow } from '../server-time';
import { isQueued, type OutboxEntry, type Tap, useOutbox } from './store';

interface OldQueue {
  pending?: (Tap & { rideId: string; key: string; at: number })[];
  reports?: { rideId: string; key: string; position: LatLng | null }[];
}

function toEntries({ pending = [], reports = [] }: OldQueue): OutboxEntry[] {
  return [
    ...pending.map((tap) => ({ ...tap, firstAt: tap.at })),
    // Its position has no time, so any other counts as fresher.
    ...reports.map(({ position, ...sos }) => ({
      ...sos,
      kind: 'sos' as const,
      at: serverNow(),
      position: position && { ...position, at: 0 },
    })),
  ];
}

/** Releases up to 0.2.0 kept taps and SOS reports in two queues. Moves them into the outbox. */
export async function importOldQueues(userId: string): Promise<void> {
  for (const key of [`taps.${userId}`, `sos.${userId}`]) {
    const stored = await deviceStorage.getItem(key);
    if (!stored) continue;
    const old = toEntries(JSON.parse(stored) as OldQueue).filter((entry) => !isQueued(entry));
    useOutbox.setState(({ entries }) => ({ entries: [...old, ...entries] }));
    await deviceStorage.removeItem(key);
  }
}
