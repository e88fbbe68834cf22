import type { Core } from '../../core/core';
import type { RidePayments } from '../payments/ride-payments';
import type { Fleet } from '../tracking/fleet';
import type { LiveRides } from '../tracking/live-rides';
import type { FareBook } from './fare-book';

export interface FaresDeps extends Pick<Core, 'city' | 'clock' | 'db' | 'secret'> {
  fareBook: FareBook;
  fleet: Fleet;
  liveRides: LiveRides;
  payments: RidePayments;
}
