import { isRefusal, type Ride, type RideStatus, timing } from '@ride/contract';

import { toast } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { applyRide, useLive } from '@/stores/live';
import { errorMessage } from '@/utils/error-message';

import { api } from '../api';
import { flushFixes } from '../driver/pinger';
import { resync } from '../live-sync';
import { serverNow } from '../server-time';
import { type DiscardedTap, isQueued, type Sender, type TapEntry, useOutbox } from './store';

/** The statuses in which a tap still waits for an earlier step. */
const tooEarly: Partial<Record<TapEntry['kind'], RideStatus[]>> = {
  start: ['matched'],
  complete: ['matched', 'driver_arrived'],
};

function call(tap: TapEntry, sentAt?: number): Promise<Ride> {
  const tapAgeMs = Math.max(0, serverNow() - tap.firstAt);
  const sent = { rideId: tap.rideId, key: tap.key, tapAgeMs, sentAt };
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

function remember(tap: TapEntry, cause: DiscardedTap['cause']): void {
  useOutbox.setState(({ discarded }) => ({
    discarded: [...discarded.filter(({ rideId }) => rideId === tap.rideId), { ...tap, cause }],
  }));
}

export const tapSender: Sender<TapEntry> = {
  lane: 'taps',
  expiry: {
    afterMs: timing.tapQueueMs,
    onExpired(tap) {
      remember(tap, 'expired');
      toast(t('common.taps.expired', { tap: t(`common.taps.${tap.kind}`) }), 'error');
    },
  },
  isReady({ rideId, kind }) {
    const { ride } = useLive.getState();
    return ride?.id !== rideId || !tooEarly[kind]?.includes(ride.status);
  },
  async send(tap) {
    await flushFixes();
    const ride = await call(tap, serverNow()).catch((error: unknown) => {
      // An answer came in time, so the request was not delayed: our clock is behind.
      if (isRefusal(error, 'request_delayed')) return call(tap);
      throw error;
    });
    if (isQueued(tap)) applyRide(ride);
  },
  async onRefused(tap, refusal, isAwaited) {
    // A refusal can change the ride, as a wrong PIN does, or show that the app is behind.
    await resync();
    if (!isQueued(tap)) return;
    // After these the user means the same tap, with another PIN or a confirmation.
    if (isRefusal(refusal, 'wrong_pin', 'pin_locked', 'far_from_pickup', 'far_from_dropoff'))
      remember(tap, 'refused');
    if (isAwaited) return;
    const reason = errorMessage(refusal, t);
    toast(t('common.taps.refused', { tap: t(`common.taps.${tap.kind}`), reason }), 'error');
  },
};
