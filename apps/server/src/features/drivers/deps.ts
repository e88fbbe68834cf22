import type { Core } from '../../core/core';
import type { RideOptions } from '../ride-options/ride-options';

export interface DriversDeps extends Pick<Core, 'city' | 'clock' | 'db' | 'random' | 'realtime' | 'secret'> {
  rideOptions: RideOptions;
  /** After the commit that changed which options a driver takes. */
  onDriverOptionsChanged: (userId: string, optionIds: string[]) => Promise<void>;
  /** After the commit that took a driver offline, so that they leave the fleet and lose any offer. */
  onDriverOffline: (userId: string) => Promise<void>;
}
