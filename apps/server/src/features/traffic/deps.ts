import type { Core } from '../../core/core';
import type { RideRow } from '../../database/tables/rides';
import type { PingRow } from '../../database/tables/tracking';
import type { LiveTraffic } from './live-traffic';

export interface TrafficDeps extends Pick<Core, 'city' | 'clock' | 'db' | 'metrics'> {
  traffic: LiveTraffic;
  isDemo: boolean;
  /** The stored fixes of a ride's driver between two moments, in order. */
  trackOf(
    ride: RideRow,
    from: number,
    to: number,
  ): Promise<Pick<PingRow, 'at' | 'lat' | 'lng' | 'accuracyM'>[]>;
}
