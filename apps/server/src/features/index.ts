import { clusterFeature } from '../cluster';
import { signInFeature } from '../sign-in/feature';
import type { Feature } from './feature';
import { accountsFeature } from './accounts';
import { actionLogFeature } from './action-log';
import { dispatchFeature } from './dispatch';
import { faresFeature } from './fares';
import { ridesFeature } from './rides';
import { trackingFeature } from './tracking';
import { cityFeature } from './city';
import { monitoringFeature } from './monitoring';
import { pagesFeature } from './pages';
import { driversFeature } from './drivers';
import { backOfficeFeature } from './back-office';
import { paymentsFeature } from './payments';
import { safetyFeature } from './safety';

/** Started in this order. */
// prettier-ignore
export const features: Feature[] = [
  clusterFeature,
  signInFeature,
  accountsFeature,
  driversFeature,
  cityFeature,
  monitoringFeature,
  pagesFeature,
  faresFeature,
  ridesFeature,
  trackingFeature,
  dispatchFeature,
  paymentsFeature,
  safetyFeature,
  backOfficeFeature,
  // Last: its part of a deletion is the longest, and finds the least.
  actionLogFeature,
];
