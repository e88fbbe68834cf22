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
  'ride.changed': LiveRide;
  'leg.planned': PlannedLeg;
  'fares.changed': Record<string, never>;
  /** A server may have committed something that it told nobody of, so every server catches up. */
  'hints.lost': Record<string, never>;
  /** Asks every server to introduce itself. */
  'servers.wanted': Record<string, never>;
  'server.introduced': { serverId: string; userIds: string[] };
  'server.user': { serverId: string; userId: string; isConnected: boolean };
  'server.beat': { serverId: string };
  'server.left': { serverId: string };
}
