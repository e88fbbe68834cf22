import type { LiveRide } from './rides/live-rides';
import type { Presence, Sighting } from './tracking/fleet';
import type { PlannedLeg } from './tracking/tracker';

/** The messages that servers pass each other over the bus. */
export interface Topics {
  /** A sign-in ended, or the account was blocked, deleted or given a role. */
  'access.changed': { userId: string };
  /** The driver was suspended, blocked or deleted, or applied again. The database already has them offline. */
  'driver.barred': { userId: string };
  'driver.online': Presence;
  'driver.offline': { userId: string };
  /** The drivers who pinged one server in the last second. */
  'drivers.heard': { serverId: string; sightings: Sighting[] };
  /** Asks one server to store the pings that it holds. */
  'pings.wanted': { serverId: string; requestId: string };
  'pings.stored': { requestId: string };
  'ride.changed': LiveRide;
  'leg.planned': PlannedLeg;
  'fares.changed': Record<string, never>;
}
