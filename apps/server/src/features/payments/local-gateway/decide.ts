import type { LocalCall, LocalCard } from '../../../database/tables/local-gateway';
import { sumOf } from '../ledger';

export type LocalRequest = Omit<LocalCall, 'cardRef' | 'declinedFor'>;

export interface Situation {
  card: LocalCard | undefined;
  /** The approved hold or payment that the request names. */
  target: LocalCall | undefined;
  /** The approved calls on that hold or payment so far. */
  earlier: LocalCall[];
}

/** Why a real gateway would decline the request, or null. */
export function reasonToDecline(request: LocalRequest, { card, target, earlier }: Situation): string | null {
  const { kind, amount, currency } = request;
  if (kind !== 'void' && !(Number.isSafeInteger(amount) && amount > 0)) return 'invalid_amount';

  if (kind === 'authorise' || kind === 'charge') {
    if (!card?.kind || card.forgotten) return 'unknown_card';
    const refuses = card.kind === 'decline' || (card.kind === 'failed_capture' && kind === 'charge');
    return refuses ? 'card_declined' : null;
  }

  if (kind === 'refund') {
    if (target?.kind !== 'capture' && target?.kind !== 'charge') return 'unknown_payment';
    if (currency !== target.currency) return 'wrong_currency';
    return sumOf(earlier) + amount > target.amount ? 'more_than_paid' : null;
  }

  if (target?.kind !== 'authorise') return 'unknown_hold';
  if (earlier.length > 0) return 'hold_closed';
  if (kind === 'void') return null;
  if (currency !== target.currency) return 'wrong_currency';
  if (amount > target.amount) return 'more_than_held';
  return card?.kind === 'failed_capture' ? 'capture_failed' : null;
}
