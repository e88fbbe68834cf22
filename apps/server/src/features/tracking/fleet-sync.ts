import { sql } from 'kysely';
import type { Core } from '../../core/core';
import { inBackgroundBatches } from '../../database/batches';
import { Topic } from '../../runtime/bus';
import { rideIsActive } from '../../shared/ride-queries';
import { type Fleet, type Presence, type PresenceChange, presenceColumns, toPresence } from './fleet';

const RELOAD_MS = 15_000;

const driverOnline = new Topic<Presence>('driver.online');
const driverChanged = new Topic<{ userId: string; change: PresenceChange }>('driver.changed');

type FleetSyncDeps = Pick<Core, 'bus' | 'clock' | 'db' | 'metrics' | 'recovery'> & { fleet: Fleet };

/** Keeps who is online the same in the database and in every server's fleet. */
export class FleetSync {
  constructor(private readonly ctx: FleetSyncDeps) {}

  async start(): Promise<void> {
    const { bus, clock, fleet, metrics, recovery } = this.ctx;
    bus.subscribe(driverOnline, (presence) => fleet.upsert(presence));
    bus.subscribe(driverChanged, ({ userId, change }) => fleet.update(userId, change));
    recovery.onCatchUp(() => this.reload());
    await this.reload();
    clock.every(RELOAD_MS, () => this.reload());
    metrics.gauge('ride_idle_drivers', 'Drivers who can take a request', () => fleet.markers.size);
  }

  /** After the commit. */
  setOnline(presence: Presence): void {
    this.ctx.bus.publish(driverOnline, presence);
    this.ctx.fleet.upsert(presence);
  }

  /** After the commit. */
  update(userId: string, change: PresenceChange): void {
    this.ctx.bus.publish(driverChanged, { userId, change });
    this.ctx.fleet.update(userId, change);
  }

  /** Loads the fleet at the start, and later makes up for messages that were lost. */
  private async reload(): Promise<void> {
    const { clock, db, fleet } = this.ctx;
    const versionsBefore = new Map(Array.from(fleet.all(), (driver) => [driver.id, driver.onlineVersion]));
    const isUntouched = (id: string): boolean => fleet.get(id)?.onlineVersion === versionsBefore.get(id);
    const applyRow = (row: Parameters<typeof toPresence>[0]): void => {
      const known = fleet.get(row.userId);
      const stored = toPresence(row);
      const isNewer =
        !known ||
        known.online !== stored.online ||
        known.seenAt < stored.seenAt ||
        String(known.optionIds) !== String(stored.optionIds);
      if (isNewer && isUntouched(row.userId)) fleet.upsert(stored);
      versionsBefore.delete(row.userId);
    };
    const profiles = db.selectFrom('driver_profiles').select(presenceColumns);
    const online = profiles.where('online', '=', sql.lit(true)).orderBy('userId');
    const batches = inBackgroundBatches(clock, (last?: { userId: string }) =>
      online.where('userId', '>', last?.userId ?? ''),
    );
    for await (const rows of batches) rows.forEach(applyRow);
    const driving = db.selectFrom('rides').select('driverId').where(rideIsActive);
    (await profiles.where('online', '=', false).where('userId', 'in', driving).execute()).forEach(applyRow);
    for (const id of versionsBefore.keys()) if (isUntouched(id)) fleet.update(id, { online: false });
  }
}
