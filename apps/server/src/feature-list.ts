import { clusterFeature } from './cluster';
import type { Context } from './context';
import type { Feature } from './core/feature';
import { accountsFeature } from './features/accounts';
import { actionLogFeature } from './features/action-log';
import { backOfficeFeature } from './features/back-office';
import { cityFeature } from './features/city';
import { closuresFeature } from './features/closures';
import { driversFeature } from './features/drivers';
import { faresFeature } from './features/fares';
import { messagesFeature } from './features/messages';
import { monitoringFeature } from './features/monitoring';
import { operatorPlacesFeature } from './features/operator-places';
import { pagesFeature } from './features/pages';
import { paymentsFeature } from './features/payments';
import { presenceFeature } from './features/presence';
import { rideOptionsFeature } from './features/ride-options';
import { ridesFeature } from './features/rides';
import { safetyFeature } from './features/safety';
import { serviceFeature } from './features/service';
import { signInFeature } from './features/sign-in';
import { standingFeature } from './features/standing';
import { totalsFeature } from './features/totals';
import { trackingFeature } from './features/tracking';
import { trafficFeature } from './features/traffic';

/**
 * Started in this order. A feature may import only those before it: the lint reads this list to hold that.
 * Where one must call a later one, its `deps.ts` names a callback, and `create-context.ts` supplies it.
 */
// prettier-ignore
export const features: Feature<Context>[] = [
  clusterFeature,
  serviceFeature,
  cityFeature,
  trafficFeature,
  signInFeature,
  accountsFeature,
  actionLogFeature,
  operatorPlacesFeature,
  closuresFeature,
  rideOptionsFeature,
  driversFeature,
  totalsFeature,
  paymentsFeature,
  standingFeature,
  trackingFeature,
  faresFeature,
  ridesFeature,
  messagesFeature,
  presenceFeature,
  safetyFeature,
  backOfficeFeature,
  monitoringFeature,
  pagesFeature,
];
