import { Unreachable } from '@ride/client';
import { isRefusal, type Offer } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';

import { toastFailure } from '@/components/common/toasts';
import { api } from '@/services/api';
import { resync } from '@/services/live-sync';
import { useOnline } from '@/stores/connectivity';
import { drivenRide } from '@/stores/duty';
import { applyRide, dropOffer, useLive } from '@/stores/live';

interface OfferAnswer {
  accept: () => void;
  decline: () => void;
  accepting: boolean;
  /** Accepting is never queued: a request taken late is someone else's by then. */
  connected: boolean;
}

export function useOfferAnswer({ id: offerId }: Offer): OfferAnswer {
  const accepting = useMutation({
    mutationFn: () => api.acceptOffer({ offerId }),
    onSuccess: (ride) => applyRide(ride),
    async onError(error) {
      if (isRefusal(error, 'offer_gone')) dropOffer(offerId, 'answered');
      // It may have gone through, with only the reply lost.
      const resynced = resync();
      if (error instanceof Unreachable) await resynced;
      if (!drivenRide(useLive.getState())) toastFailure(error);
    },
  });
  function decline(): void {
    dropOffer(offerId, 'answered');
    // If this is lost, the offer runs out by itself.
    api.declineOffer({ offerId }).catch(() => undefined);
  }
  return {
    accept: () => accepting.mutate(),
    decline,
    accepting: accepting.isPending,
    connected: useOnline(),
  };
}
