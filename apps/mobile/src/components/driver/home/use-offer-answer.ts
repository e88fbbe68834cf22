import { isRefusal, type Offer } from '@ride/contract';
import { useMutation } from '@tanstack/react-query';

import { toastFailure } from '@/components/common/toasts';
import { api } from '@/services/api';
import { resync } from '@/services/live-sync';
import { useOnline } from '@/stores/connectivity';
import { applyRide, dropOffer } from '@/stores/live';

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
    onError(error) {
      if (isRefusal(error, 'offer_gone')) dropOffer(offerId, 'answered');
      toastFailure(error);
      // It may have gone through, with only the reply lost.
      void resync();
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
