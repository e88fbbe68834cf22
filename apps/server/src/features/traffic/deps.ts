import type { Core } from '../../core/core';
import type { LiveTraffic } from './live-traffic';

export interface TrafficDeps extends Pick<Core, 'city' | 'clock' | 'db' | 'metrics'> {
  traffic: LiveTraffic;
  isDemo: boolean;
}
