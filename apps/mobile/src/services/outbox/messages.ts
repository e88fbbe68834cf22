import type { MessageContent, Ride } from '@ride/contract';
import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { isSameMatch } from '@/stores/conversation';

import { serverNow } from '../server-time';
import { enqueue } from './outbox';
import { type MessageEntry, useOutbox } from './store';

/** Those that the server has not confirmed, oldest first. */
export function useQueuedMessages({ id: rideId, acceptedAt }: Ride): MessageEntry[] {
  return useOutbox(
    useShallow(({ entries }) =>
      entries
        .filter((entry) => entry.kind === 'message')
        .filter((entry) => isSameMatch(entry, { rideId, acceptedAt })),
    ),
  );
}

/** A message never expires: the server refuses it once its ride or its driver has gone. */
export function sendMessage({ id: rideId, acceptedAt }: Ride, content: MessageContent): void {
  void enqueue({ kind: 'message', rideId, acceptedAt, content, key: randomUUID(), at: serverNow() });
}
