import { type Refusal, timing } from '@ride/contract';

import { useConnectivity } from '@/stores/connectivity';
import { isFinalRefusal } from '@/utils/final-refusal';

import { serverNow } from '../server-time';
import { cashSender } from './cash-sender';
import { messageSender } from './message-sender';
import { sosSender } from './sos-sender';
import { isQueued, type OutboxEntry, type Sender, useOutbox } from './store';
import { tapSender } from './tap-sender';

export type Outcome = { state: 'done' | 'queued' } | { state: 'refused'; refusal: Refusal };

const retryMs = 2000;
/** Timeouts don't fire while the system freezes timers, so an attempt this old no longer blocks its lane. */
const stalledMs = 3 * timing.requestTimeoutMs;

const senders: { [Kind in OutboxEntry['kind']]: Sender<OutboxEntry & { kind: Kind }> } = {
  arrive: tapSender,
  start: tapSender,
  complete: tapSender,
  cancel: tapSender,
  cash: cashSender,
  sos: sosSender,
  message: messageSender,
};
const senderOf = (entry: OutboxEntry): Sender<OutboxEntry> => senders[entry.kind];

/** The screens that wait for an outcome, by the entry's key. */
const waiting = new Map<string, (outcome: Outcome) => void>();
const running = new Map<string, { done: Promise<void>; startedAt: number }>();

function notify({ key }: OutboxEntry, outcome: Outcome): void {
  waiting.get(key)?.(outcome);
  waiting.delete(key);
}

function remove(entry: OutboxEntry, outcome: Outcome): void {
  useOutbox.setState(({ entries }) => ({ entries: entries.filter(({ key }) => key !== entry.key) }));
  notify(entry, outcome);
}

function entriesIn(lane: string): OutboxEntry[] {
  return useOutbox.getState().entries.filter((entry) => senderOf(entry).lane === lane);
}

/** Drops the lane's expired entries, and returns the first that is ready. */
function nextIn(lane: string): OutboxEntry | undefined {
  for (const entry of entriesIn(lane)) {
    const { expiry } = senderOf(entry);
    if (!expiry || serverNow() - entry.at <= expiry.afterMs) continue;
    expiry.onExpired(entry);
    remove(entry, { state: 'queued' });
  }
  return entriesIn(lane).find((entry) => senderOf(entry).isReady?.(entry) ?? true);
}

/** False when the entry has to be tried again. */
async function attempt(entry: OutboxEntry): Promise<boolean> {
  const sender = senderOf(entry);
  try {
    await sender.send(entry);
    remove(entry, { state: 'done' });
  } catch (error) {
    if (!isFinalRefusal(error)) return false;
    if (isQueued(entry)) await sender.onRefused(entry, error, waiting.has(entry.key));
    remove(entry, { state: 'refused', refusal: error });
  }
  return true;
}

async function drain(lane: string): Promise<void> {
  let next = nextIn(lane);
  while (next && (await attempt(next))) next = nextIn(lane);
  for (const entry of entriesIn(lane)) notify(entry, { state: 'queued' });
}

function flushLane(lane: string): Promise<void> {
  const current = running.get(lane);
  if (current && Math.abs(Date.now() - current.startedAt) < stalledMs) return current.done;
  const done: Promise<void> = drain(lane).finally(() => {
    if (running.get(lane)?.done === done) running.delete(lane);
  });
  running.set(lane, { done, startedAt: Date.now() });
  return done;
}

/** Tries everything that is queued, once. It needs no timer, so a background task can call it. Never throws. */
export async function flushOutbox(): Promise<void> {
  const lanes = new Set(useOutbox.getState().entries.map((entry) => senderOf(entry).lane));
  await Promise.all([...lanes].map(flushLane));
}

/** Resolves after the first attempt, or at once while offline. A later refusal is shown by the entry's sender. */
export function enqueue(entry: OutboxEntry): Promise<Outcome> {
  useOutbox.setState(({ entries }) => ({ entries: [...entries, entry] }));
  return new Promise((resolve) => {
    if (useConnectivity.getState().online) waiting.set(entry.key, resolve);
    else resolve({ state: 'queued' });
    void flushOutbox();
  });
}

/** Returns a function that stops. */
export function startOutbox(): () => void {
  void flushOutbox();
  const timer = setInterval(() => void flushOutbox(), retryMs);
  return () => {
    clearInterval(timer);
    running.clear();
    waiting.clear();
  };
}
