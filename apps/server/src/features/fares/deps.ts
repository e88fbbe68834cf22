import type { Core } from '../../core/core';
import type { RidePayments } from '../payments/ride-payments';
import type { RideOptions } from '../ride-options/ride-options';
import type { ServiceDeps } from '../service/deps';
import type { Fleet } from '../tracking/fleet';
import type { LiveRides } from '../tracking/live-rides';

export interface FaresDeps extends ServiceDeps, Pick<Core, 'city' | 'clock' | 'db' | 'secret'> {
  rideOptions: RideOptions;
  fleet: Fleet;
  liveRides: LiveRides;
  payments: RidePayments;
}
