import type { Earnings } from '../models/payment';

const WARN_AT_SHARE = 0.7;

/** How a driver's debt stands against their limit. */
export function debtLevel({
  balance,
  debtLimit,
}: Pick<Earnings, 'balance' | 'debtLimit'>): 'low' | 'near' | 'reached' {
  if (debtLimit === null || -balance < debtLimit * WARN_AT_SHARE) return 'low';
  return -balance < debtLimit ? 'near' : 'reached';
}
