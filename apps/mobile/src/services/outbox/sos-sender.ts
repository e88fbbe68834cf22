import type { RouteInput } from '@ride/contract';

import { toast, toastFailure } from '@/components/common/toasts';
import { t } from '@/locales/i18n';
import { freshestPosition, useSos } from '@/stores/sos';

import { api } from '../api';
import { resync } from '../live-sync';
import { serverNow } from '../server-time';
import type { Sender, SosEntry } from './store';

/** The request for an SOS, were it sent now. */
export function sosRequest({ rideId, key, at, position: whenRaised }: SosEntry): RouteInput<'raiseSos'> {
  const known = freshestPosition(rideId, whenRaised);
  const position = known && { lat: known.lat, lng: known.lng };
  const positionAgeMs = known ? Math.max(0, serverNow() - known.at) : 0;
  return { rideId, key, position, positionAgeMs, tapAgeMs: Math.max(0, serverNow() - at) };
}

export const sosSender: Sender<SosEntry> = {
  lane: 'sos',
  async send(entry) {
    const { rideId } = entry;
    await api.raiseSos(sosRequest(entry));
    useSos.setState({ deliveredFor: rideId });
    // An SOS opens a trip link, which the text to the contact needs even if the socket is down.
    void resync();
    if (useSos.getState().openFor !== rideId) toast(t('trip.sos.sent'));
  },
  onRefused({ rideId }, refusal) {
    if (useSos.getState().openFor === rideId) useSos.setState({ refusal });
    else toastFailure(refusal);
  },
};
