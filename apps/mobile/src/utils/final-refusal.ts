import type { Refusal } from '@ride/contract';
import { isRefusal } from '@ride/contract';

const undecided = ['too_many_requests', 'card_unconfirmed', 'payment_pending'] as const;

/** A refusal that a retry can't change. After any other failure the call may have taken effect, and is worth repeating. */
export function isFinalRefusal(error: unknown): error is Refusal {
  return isRefusal(error) && error.status < 500 && !isRefusal(error, ...undecided);
}
