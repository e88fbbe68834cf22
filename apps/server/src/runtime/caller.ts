import { Refusal, type RouteAccess } from '@ride/contract';

export interface Caller {
  id: string;
  isOperator: boolean;
  /** Names one device's sign-in, across all its refreshed tokens. */
  signInId: string;
}

export const anonymous: Caller = { id: '', isOperator: false, signInId: '' };

export function assertAccess(access: RouteAccess, user: Caller): void {
  if (access !== 'public' && user === anonymous) throw new Refusal('signed_out');
  if (access === 'operator' && !user.isOperator) throw new Refusal('forbidden');
}
