import type { Core } from '../../core/core';
import type { RideOptions } from './ride-options';

export interface RideOptionsDeps extends Pick<Core, 'city' | 'clock' | 'db' | 'random'> {
  rideOptions: RideOptions;
}
