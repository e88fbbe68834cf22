import { toast, toastFailure } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { freshestPosition, useSos } from '@/stores/sos';

import { api } from '../api';
import type { Sender, SosEntry } from './store';

export const sosSender: Sender<SosEntry> = {
  lane: 'sos',
  async send({ rideId, key, position: whenRaised }) {
    const known = freshestPosition(rideId, whenRaised);
    const position = known && { lat: known.lat, lng: known.lng };
    const { tripUrl } = await api.raiseSos({ rideId, key, position });
    useSos.setState({ delivered: { rideId, tripUrl } });
    if (useSos.getState().openFor !== rideId) toast(t('trip.sos.sent'));
  },
  onRefused({ rideId }, refusal) {
    if (useSos.getState().openFor === rideId) useSos.setState({ refusal });
    else toastFailure(refusal);
  },
};
