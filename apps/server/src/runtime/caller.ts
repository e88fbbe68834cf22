import { Refusal, type RouteAccess, type RouteName } from '@ride/contract';

export interface Caller {
  id: string;
  isOperator: boolean;
  /** Names one device's sign-in, across all its refreshed tokens. */
  signInId: string;
  /** Blocked during a trip, and let in only to see it through. */
  isBlocked?: boolean;
}

export const anonymous: Caller = { id: '', isOperator: false, signInId: '' };

/** What it takes to open the app, be tracked, call for help and end the trip. None of it reaches the other side's phone. */
const tripRoutes: ReadonlySet<string> = new Set<RouteName | 'getPhoto'>([
  'getAccount',
  'getDriverProfile',
  'getSnapshot',
  'getRide',
  'getReceipt',
  'getPhoto',
  'listMessages',
  'markMessagesSeen',
  'namePoint',
  'sendPing',
  'completeTrip',
  'recordCash',
  'cancelRide',
  'raiseSos',
  'sendReport',
  'shareTrip',
  'stopSharing',
  'goOffline',
  'signOut',
]);

export function assertAccess(access: RouteAccess, user: Caller, routeName = ''): void {
  if (user.isBlocked && !tripRoutes.has(routeName)) throw new Refusal('account_blocked');
  if (access !== 'public' && user === anonymous) throw new Refusal('signed_out');
  if (access === 'operator' && !user.isOperator) throw new Refusal('forbidden');
}
