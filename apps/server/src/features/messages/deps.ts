import type { RidesDeps } from '../rides/deps';

/** A message changes its ride's revision, under the ride's lock. */
export type MessagesDeps = RidesDeps;
