import type { Core } from '../../core/core';
import type { RideOptions } from '../ride-options/ride-options';

export interface MonitoringDeps extends Pick<
  Core,
  'clock' | 'config' | 'db' | 'log' | 'metrics' | 'recovery'
> {
  rideOptions: RideOptions;
}
