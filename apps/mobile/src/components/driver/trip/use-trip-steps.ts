import { type CancelReason, isRefusal, limits, metresBetween, type Refusal, type Ride } from '@ride/contract';
import { useEffect, useState } from 'react';

import { askToConfirm, dismissConfirm } from '@/components/common/confirm-dialog';
import { toastFailure } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { recentFix } from '@/services/driver/fresh-fix';
import { forgetCash, sendCash, useUnsentCash } from '@/services/outbox/cash';
import type { DiscardedTap, Tap, TapEntry } from '@/services/outbox/store';
import { forgetTap, sendTap, useDiscardedTaps, usePendingTaps } from '@/services/outbox/taps';

export type TripStep = 'arrive' | 'start' | 'complete';

const stops = {
  arrive: { stop: 'pickup', farM: limits.farFromPickupM },
  complete: { stop: 'dropoff', farM: limits.farFromDropoffM },
} as const;

export interface TripSteps {
  /** What the large button does. Taps that wait for a connection count, so that a trip can go on without one. */
  step: TripStep;
  /** The rider is on board, even if Start has to be sent again. */
  carrying: boolean;
  /** A tap is on its way. */
  busy: boolean;
  /** Taps that wait for a connection, oldest first. */
  queued: TapEntry[];
  /** Complete or Cancel is among them, so nothing is left to tap. */
  ending: boolean;
  /** A tap that expired in the outbox, and has to be made again. */
  expired: DiscardedTap | undefined;
  /** What to collect in cash, once Complete has to wait and the final fare can't be known. */
  offlineCash: number | undefined;
  reachStop: (kind: keyof typeof stops) => Promise<void>;
  /** Resolves to false if the PIN was refused. */
  start: (pin: string) => Promise<boolean>;
  cancel: (reason: CancelReason) => Promise<void>;
}

function has(taps: Tap[], kind: Tap['kind']): boolean {
  return taps.some((tap) => tap.kind === kind);
}

/** The first step that is neither done nor queued. Taps behind it wait for it. */
function stepOf({ status }: Ride, queued: TapEntry[]): TripStep {
  if (status === 'matched' && !has(queued, 'arrive')) return 'arrive';
  return status === 'in_progress' || has(queued, 'start') ? 'complete' : 'start';
}

function confirmFar(kind: keyof typeof stops): Promise<boolean> {
  return askToConfirm({
    title: t(`driver.trip.far.${kind}.title`),
    body: t(`driver.trip.far.${kind}.body`),
    confirm: t(`driver.trip.far.${kind}.confirm`),
    decline: t('driver.trip.far.decline'),
  });
}

export function useTripSteps(ride: Ride): TripSteps {
  const [sending, setSending] = useState<Tap['kind']>();
  const queued = usePendingTaps(ride.id).filter((tap) => tap.kind !== sending);
  const discarded = useDiscardedTaps(ride.id);
  const expired = discarded.filter(({ cause }) => cause === 'expired');
  const step = stepOf(ride, queued);

  const offlineCash = useUnsentCash(ride.id);
  const needsCashAmount = ride.paymentMethod === 'cash' && has(queued, 'complete');
  const estimatedCash = ride.estimate.total + ride.balanceDue;

  useEffect(() => {
    if (needsCashAmount) sendCash(ride.id, estimatedCash);
  }, [needsCashAmount, ride.id, estimatedCash]);
  // A question about this ride makes no sense once it has ended.
  useEffect(() => dismissConfirm, []);

  async function send(tap: Tap): Promise<Refusal | null> {
    setSending(tap.kind);
    const outcome = await sendTap(ride.id, tap);
    setSending(undefined);
    if (outcome.state !== 'refused') return null;
    const { refusal } = outcome;
    // The screen shows these errors inline.
    if (!isRefusal(refusal, 'wrong_pin', 'pin_locked', 'far_from_pickup', 'far_from_dropoff'))
      toastFailure(refusal);
    return refusal;
  }

  /** Whether the tap goes out as confirmed. Null if the driver takes it back. */
  async function checkDistance(kind: keyof typeof stops): Promise<boolean | null> {
    // A repeat is judged by where the driver was at the first tap.
    const first = discarded.find((tap) => tap.kind === kind);
    if (first) return 'confirmed' in first && first.confirmed === true;
    // Ask on the phone when possible: offline, the server's refusal would come too late.
    const fix = recentFix();
    if (!fix) return false;
    const { stop, farM } = stops[kind];
    return metresBetween(fix, ride[stop]) <= farM || (await confirmFar(kind)) || null;
  }

  async function reachStop(kind: keyof typeof stops): Promise<void> {
    const confirmed = await checkDistance(kind);
    if (confirmed === null) return;
    const refusal = await send({ kind, confirmed });
    if (!isRefusal(refusal, 'far_from_pickup', 'far_from_dropoff')) return;
    if (await confirmFar(kind)) await send({ kind, confirmed: true });
    else {
      forgetTap(ride.id, kind);
      forgetCash(ride.id);
    }
  }

  return {
    step,
    carrying: step === 'complete' || has(queued, 'start') || has(expired, 'start'),
    busy: sending !== undefined,
    queued,
    ending: has(queued, 'cancel') || (step === 'complete' && has(queued, 'complete')),
    expired: expired.find(({ kind }) => kind === 'cancel' || (kind === step && kind !== sending)),
    offlineCash,
    reachStop,
    start: async (pin) => (await send({ kind: 'start', pin })) === null,
    cancel: async (reason) => void (await send({ kind: 'cancel', reason })),
  };
}
