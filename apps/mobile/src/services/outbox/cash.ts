import { randomUUID } from 'expo-crypto';

import { serverNow } from '../server-time';
import { enqueue } from './outbox';
import { type CashEntry, type OutboxState, useOutbox } from './store';

function cashOf({ entries }: OutboxState, rideId: string): CashEntry | undefined {
  return entries.filter((entry) => entry.kind === 'cash').find((entry) => entry.rideId === rideId);
}

/** The amount that was named for a ride, until the server has it. */
export function useUnsentCash(rideId: string): number | undefined {
  return useOutbox((state) => cashOf(state, rideId)?.amount);
}

/** Reports the amount as collected once the ride is completed. A ride's first amount stands. */
export function sendCash(rideId: string, amount: number): void {
  if (cashOf(useOutbox.getState(), rideId)) return;
  void enqueue({ kind: 'cash', rideId, key: randomUUID(), at: serverNow(), amount });
}

/** For a Complete that the driver takes back. */
export function forgetCash(rideId: string): void {
  useOutbox.setState((state) => ({
    entries: state.entries.filter((entry) => entry !== cashOf(state, rideId)),
  }));
}
