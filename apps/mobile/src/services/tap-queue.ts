import { type CancelReason, type Refusal, type Ride, timing } from '@ride/contract';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { toast } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { useConnectivity } from '@/stores/connectivity';
import { applyRide } from '@/stores/live';
import { errorMessage } from '@/utils/error-message';
import { isFinalRefusal } from '@/utils/final-refusal';

import { api } from './api';
import { flushFixes } from './driver/pinger';
import { resync } from './live-sync';
import { serverNow } from './server-time';

export type Tap =
  | { kind: 'arrive' | 'complete'; confirmed?: boolean }
  | { kind: 'start'; pin: string }
  | { kind: 'cancel'; reason?: CancelReason };
export type PendingTap = Tap & { rideId: string; key: string; at: number };
export type TapOutcome = { state: 'done' | 'queued' } | { state: 'refused'; refusal: Refusal };

const retryMs = 2000;

export const useTaps = create<{ pending: PendingTap[] }>(() => ({ pending: [] }));

/** The screens that still wait for an outcome, by the tap's key. */
const waiting = new Map<string, (outcome: TapOutcome) => void>();
let sending = false;

/** The ride's taps that the server has not confirmed, oldest first. */
export function usePendingTaps(rideId: string | undefined): PendingTap[] {
  return useTaps(useShallow(({ pending }) => pending.filter((tap) => tap.rideId === rideId)));
}

function send(tap: PendingTap): Promise<Ride> {
  const sent = { rideId: tap.rideId, key: tap.key, tapAgeMs: Math.max(0, serverNow() - tap.at) };
  switch (tap.kind) {
    case 'arrive':
      return api.markArrived({ ...sent, confirmed: tap.confirmed });
    case 'start':
      return api.startTrip({ ...sent, pin: tap.pin });
    case 'complete':
      return api.completeTrip({ ...sent, confirmed: tap.confirmed });
    case 'cancel':
      return api.cancelRide({ ...sent, reason: tap.reason });
  }
}

function remove(isGone: (tap: PendingTap) => boolean): void {
  useTaps.setState(({ pending }) => ({ pending: pending.filter((tap) => !isGone(tap)) }));
}

function isPending({ key }: PendingTap): boolean {
  return useTaps.getState().pending.some((tap) => tap.key === key);
}

/** False when no screen is waiting any more. */
function tell(key: string, outcome: TapOutcome): boolean {
  waiting.get(key)?.(outcome);
  return waiting.delete(key);
}

/** False when the tap has to be tried again. */
async function settle(tap: PendingTap): Promise<boolean> {
  const name = t(`common.taps.${tap.kind}`);
  const dropWithThoseBehind = (): void => remove(({ rideId }) => rideId === tap.rideId);
  if (serverNow() - tap.at > timing.tapQueueMs) {
    dropWithThoseBehind();
    toast(t('common.taps.expired', { tap: name }), 'error');
    return true;
  }
  try {
    await flushFixes();
    const ride = await send(tap);
    if (isPending(tap)) applyRide(ride);
    remove(({ key }) => key === tap.key);
    tell(tap.key, { state: 'done' });
    return true;
  } catch (error) {
    if (!isFinalRefusal(error)) return false;
    // A refusal can change the ride, as a wrong PIN does, or show that the app is behind.
    await resync();
    dropWithThoseBehind();
    if (!tell(tap.key, { state: 'refused', refusal: error })) {
      toast(t('common.taps.refused', { tap: name, reason: errorMessage(error, t) }), 'error');
    }
    return true;
  }
}

async function flush(): Promise<void> {
  if (sending) return;
  sending = true;
  let next = useTaps.getState().pending.at(0);
  while (next && (await settle(next))) next = useTaps.getState().pending.at(0);
  for (const key of [...waiting.keys()]) tell(key, { state: 'queued' });
  sending = false;
}

/**
 * Sends a tap, behind any that are pending. A refusal that comes at once is returned for the screen to show;
 * one that comes after `queued` is shown here.
 */
export function sendTap(rideId: string, tap: Tap): Promise<TapOutcome> {
  const { pending } = useTaps.getState();
  if (pending.some((other) => other.rideId === rideId && other.kind === tap.kind))
    return Promise.resolve({ state: 'queued' });
  const key = randomUUID();
  useTaps.setState({ pending: [...pending, { ...tap, rideId, key, at: serverNow() }] });
  return new Promise((resolve) => {
    if (useConnectivity.getState().online) waiting.set(key, resolve);
    else resolve({ state: 'queued' });
    void flush();
  });
}

/** Returns a function that stops. */
export function startTapQueue(): () => void {
  void flush();
  const timer = setInterval(() => void flush(), retryMs);
  return () => {
    clearInterval(timer);
    sending = false;
  };
}
