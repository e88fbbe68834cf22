import type { Core } from '../../core/core';

export interface DriversDeps extends Pick<Core, 'clock' | 'db' | 'random' | 'realtime' | 'secret'> {
  /** After the commit that took a driver offline, so that they leave the fleet and lose any offer. */
  onDriverOffline: (userId: string) => Promise<void>;
}
