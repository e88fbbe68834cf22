import type { Feature } from './feature';
import { accountsFeature } from './accounts';
import { actionLogFeature } from './action-log';

/** Started in this order. */
// prettier-ignore
export const features: Feature[] = [
  accountsFeature,
  actionLogFeature,
];
