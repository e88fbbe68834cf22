import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { hideToast } from '@/components/common/toasts';

import { serverNow } from '../server-time';
import { enqueue, type Outcome } from './outbox';
import { type DiscardedTap, type OutboxEntry, type Tap, type TapEntry, useOutbox } from './store';

function isTap(entry: OutboxEntry): entry is TapEntry {
  return 'firstAt' in entry;
}

/** The ride's taps that the server has not confirmed, oldest first. */
export function usePendingTaps(rideId: string): TapEntry[] {
  return useOutbox(useShallow(({ entries }) => entries.filter(isTap).filter((tap) => tap.rideId === rideId)));
}

/** The ride's taps that expired or were refused, and have not been repeated. */
export function useDiscardedTaps(rideId: string): DiscardedTap[] {
  return useOutbox(useShallow(({ discarded }) => discarded.filter((tap) => tap.rideId === rideId)));
}

/** For a tap that the user takes back, so that the next of its kind is not dated to it. */
export function forgetTap(rideId: string, kind: Tap['kind']): void {
  useOutbox.setState(({ discarded }) => ({
    discarded: discarded.filter((tap) => tap.rideId !== rideId || tap.kind !== kind),
  }));
}

/** Queues a tap, unless it is pending already. The repeat of a discarded tap keeps the time of the first. */
export async function sendTap(rideId: string, tap: Tap): Promise<Outcome> {
  const { entries, discarded } = useOutbox.getState();
  const isSame = (other: OutboxEntry): boolean => other.rideId === rideId && other.kind === tap.kind;
  if (entries.some(isSame)) return { state: 'queued' };
  const at = serverNow();
  const first = discarded.find(isSame);
  // It says that the first tap failed, and would be read as the answer to this one.
  if (first) hideToast();
  forgetTap(rideId, tap.kind);
  // Whoever goes on with the ride no longer wants to cancel it.
  forgetTap(rideId, 'cancel');
  return enqueue({ ...tap, rideId, key: randomUUID(), at, firstAt: first?.firstAt ?? at });
}
