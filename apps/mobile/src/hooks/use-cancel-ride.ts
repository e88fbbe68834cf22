import type { CancelReason } from '@ride/contract';

import { toastFailure } from '@/components/common/toasts';
import { sendTap, usePendingTaps } from '@/services/outbox/taps';

/** Sends the rider's cancel, or queues it while offline. */
export function useCancelRide(rideId: string): { cancel: (reason?: CancelReason) => void; pending: boolean } {
  const pending = usePendingTaps(rideId).some(({ kind }) => kind === 'cancel');
  async function send(reason?: CancelReason): Promise<void> {
    const outcome = await sendTap(rideId, { kind: 'cancel', reason });
    if (outcome.state === 'refused') toastFailure(outcome.refusal);
  }
  return { cancel: (reason) => void send(reason), pending };
}
