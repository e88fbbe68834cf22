import { isActive } from '@ride/contract';

import { toast } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { applyRide, useLive } from '@/stores/live';

import { api } from '../api';
import type { CashEntry, Sender } from './store';
import { tapSender } from './tap-sender';

export const cashSender: Sender<CashEntry> = {
  // It follows its Complete at once, but never expires: the money has changed hands.
  lane: tapSender.lane,
  isReady({ rideId }) {
    const { ride } = useLive.getState();
    return ride?.id !== rideId || !isActive(ride.status);
  },
  async send({ rideId, amount }) {
    const ride = await api.recordCash({ rideId, amount });
    if (useLive.getState().ride?.id === rideId) applyRide(ride);
  },
  onRefused: () => toast(t('cash.notRecorded'), 'error'),
};
