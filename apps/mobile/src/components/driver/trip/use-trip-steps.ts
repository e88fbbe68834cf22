import { type CancelReason, isRefusal, limits, metresBetween, type Refusal, type Ride } from '@ride/contract';
import { useEffect, useState } from 'react';

import { askToConfirm, dismissConfirm } from '@/components/common/confirm-dialog';
import { toastFailure } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { recentFix } from '@/services/driver/fresh-fix';
import { type PendingTap, sendTap, type Tap, usePendingTaps } from '@/services/tap-queue';

export type TripStep = 'arrive' | 'start' | 'complete';

const stops = {
  arrive: { stop: 'pickup', farM: limits.farFromPickupM },
  complete: { stop: 'dropoff', farM: limits.farFromDropoffM },
} as const;

export interface TripSteps {
  /** What the large button does. Taps that wait for a connection count, so that a trip can go on without one. */
  step: TripStep;
  /** A tap is on its way. */
  busy: boolean;
  /** Taps that wait for a connection, oldest first. */
  queued: PendingTap[];
  /** Complete or Cancel is among them, so nothing is left to tap. */
  ending: boolean;
  /** A tap that waited, and was then discarded or refused. */
  dropped: Tap['kind'] | undefined;
  reachStop: (kind: keyof typeof stops) => Promise<void>;
  /** Resolves to false if the PIN was refused. */
  start: (pin: string) => Promise<boolean>;
  cancel: (reason: CancelReason) => Promise<void>;
}

function stepOf({ status }: Ride, queued: PendingTap[]): TripStep {
  const has = (kind: Tap['kind']): boolean => queued.some((tap) => tap.kind === kind);
  if (status === 'in_progress' || has('start')) return 'complete';
  return status === 'driver_arrived' || has('arrive') ? 'start' : 'arrive';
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
  const [everQueued, setEverQueued] = useState<Tap['kind'][]>([]);
  const queued = usePendingTaps(ride.id).filter((tap) => tap.kind !== sending);
  const step = stepOf(ride, queued);

  // A question about this ride makes no sense once it has ended.
  useEffect(() => dismissConfirm, []);

  async function send(tap: Tap): Promise<Refusal | null> {
    if (queued.length === 0) setEverQueued([]);
    setSending(tap.kind);
    const outcome = await sendTap(ride.id, tap);
    setSending(undefined);
    if (outcome.state === 'queued') setEverQueued((kinds) => [...kinds, tap.kind]);
    if (outcome.state !== 'refused') return null;
    const { refusal } = outcome;
    // The screen shows these errors inline.
    if (!isRefusal(refusal, 'wrong_pin', 'pin_locked', 'far_from_pickup', 'far_from_dropoff'))
      toastFailure(refusal);
    return refusal;
  }

  // Check the distance on the phone when possible: offline, the server's refusal would come too late.
  async function reachStop(kind: keyof typeof stops): Promise<void> {
    const fix = recentFix();
    const { stop, farM } = stops[kind];
    if (fix && metresBetween(fix, ride[stop]) > farM && !(await confirmFar(kind))) return;
    const refusal = await send({ kind, confirmed: fix !== null });
    if (isRefusal(refusal, 'far_from_pickup', 'far_from_dropoff') && (await confirmFar(kind)))
      await send({ kind, confirmed: true });
  }

  return {
    step,
    busy: sending !== undefined,
    queued,
    ending: queued.some(({ kind }) => kind === 'complete' || kind === 'cancel'),
    dropped: queued.length === 0 ? everQueued.find((kind) => kind === step || kind === 'cancel') : undefined,
    reachStop,
    start: async (pin) => (await send({ kind: 'start', pin })) === null,
    cancel: async (reason) => void (await send({ kind: 'cancel', reason })),
  };
}
