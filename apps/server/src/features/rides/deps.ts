import type { Core } from '../../core/core';
import type { Tx } from '../../database/transact';
import type { RidePayments } from '../payments/ride-payments';
import type { RideOptions } from '../ride-options/ride-options';
import type { Fleet } from '../tracking/fleet';
import type { LiveRides } from '../tracking/live-rides';
import type { Tracker } from '../tracking/tracker';
import type { Dispatcher } from './dispatch/dispatcher';

export interface RidesDeps extends Pick<
  Core,
  'city' | 'clock' | 'db' | 'random' | 'realtime' | 'recovery' | 'secret' | 'site'
> {
  dispatcher: Dispatcher;
  fleet: Fleet;
  rideOptions: RideOptions;
  liveRides: LiveRides;
  payments: RidePayments;
  tracker: Tracker;
  /** In the transaction of a cancel whose reason is that the driver or vehicle doesn't match. */
  onDriverMismatch: (tx: Tx, rideId: string, riderId: string) => Promise<void>;
}
