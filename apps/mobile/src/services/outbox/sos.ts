import type { TimedPoint } from '@ride/contract';
import { randomUUID } from 'expo-crypto';

import { serverNow } from '../server-time';
import { enqueue } from './outbox';
import { type OutboxEntry, useOutbox } from './store';

function isSosOf(rideId: string, entry: OutboxEntry): boolean {
  return entry.kind === 'sos' && entry.rideId === rideId;
}

export function useHasUnsentSos(rideId: string): boolean {
  return useOutbox(({ entries }) => entries.some((entry) => isSosOf(rideId, entry)));
}

/** Queues an SOS, or updates the position of the one that waits. Unlike a tap, it never expires. */
export function sendSos(rideId: string, position: TimedPoint | null): void {
  const { entries } = useOutbox.getState();
  const unsent = entries.find((entry) => isSosOf(rideId, entry));
  if (!unsent) void enqueue({ kind: 'sos', rideId, key: randomUUID(), at: serverNow(), position });
  else if (position)
    useOutbox.setState({
      entries: entries.map((entry) => (entry === unsent ? { ...entry, position } : entry)),
    });
}
