import type { Core } from '../../core/core';
import type { Fleet } from './fleet';
import type { FleetSync } from './fleet-sync';
import type { LiveRides } from './live-rides';
import type { PingLog } from './ping-log';
import type { PositionLog } from './position-log';
import type { Tracker } from './tracker';

export interface TrackingDeps extends Pick<Core, 'clock' | 'db'> {
  liveRides: LiveRides;
  fleet: Fleet;
  fleetSync: FleetSync;
  tracker: Tracker;
  pingLog: PingLog;
  positionLog: PositionLog;
}
