import type { CancelReason, MessageContent, Refusal, TimedPoint } from '@ride/contract';
import { create } from 'zustand';

export type Tap =
  | { kind: 'arrive' | 'complete'; confirmed?: boolean }
  | { kind: 'start'; pin: string }
  | { kind: 'cancel'; reason?: CancelReason };

/** Times are on the server's clock. */
interface Envelope {
  rideId: string;
  /** The idempotency key. */
  key: string;
  /** When it was queued. */
  at: number;
}

/** `firstAt` is earlier than `at` for the repeat of a tap that was discarded. */
export type TapEntry = Envelope & Tap & { firstAt: number };
export type SosEntry = Envelope & { kind: 'sos'; position: TimedPoint | null };
/** The cash that the driver was told to collect while Complete waited. */
export type CashEntry = Envelope & { kind: 'cash'; amount: number };
/** `acceptedAt` tells which driver it was written to or by. */
export type MessageEntry = Envelope & { kind: 'message'; acceptedAt: number | null; content: MessageContent };
export type OutboxEntry = MessageEntry | TapEntry | CashEntry | SosEntry;

export type DiscardedTap = TapEntry & { cause: 'expired' | 'refused' };

export interface OutboxState {
  /** What the server has not confirmed, oldest first. */
  entries: OutboxEntry[];
  /** Remembered, so that a repeat is metered from the first tap. */
  discarded: DiscardedTap[];
}

export const useOutbox = create<OutboxState>(() => ({ entries: [], discarded: [] }));

export function isQueued({ key }: OutboxEntry): boolean {
  return useOutbox.getState().entries.some((entry) => entry.key === key);
}

/** How the outbox delivers one kind of entry. */
export interface Sender<Entry extends OutboxEntry> {
  /** The entries of a lane go one at a time, in order. No lane waits for another. */
  lane: string;
  /** Without it, an entry is tried until the server answers. */
  expiry?: { afterMs: number; onExpired(entry: Entry): void };
  /** An entry that is not ready stays queued, and those behind it go first. */
  isReady?(entry: Entry): boolean;
  /** Is called again after any failure but a final refusal. */
  send(entry: Entry): Promise<void>;
  /** Runs while the entry is still queued. `isAwaited` says that a screen will show the refusal. */
  onRefused(entry: Entry, refusal: Refusal, isAwaited: boolean): void | Promise<void>;
}
