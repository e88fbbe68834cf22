import { sql } from 'kysely';
import type { Core } from '../../core/core';
import { inBackgroundBatches } from '../../database/batches';
import { Topic } from '../../runtime/bus';
import { rideIsActive } from '../../shared/ride-queries';
import { type Fleet, type Presence, presenceColumns, toPresence } from './fleet';

const RELOAD_MS = 15_000;

const driverOnline = new Topic<Presence>('driver.online');
const driverOffline = new Topic<{ userId: string }>('driver.offline');

type FleetSyncDeps = Pick<Core, 'bus' | 'clock' | 'db' | 'metrics' | 'recovery'> & { fleet: Fleet };

/** Keeps who is online the same in the database and in every server's fleet. */
export class FleetSync {
  constructor(private readonly ctx: FleetSyncDeps) {}

  async start(): Promise<void> {
    const { bus, clock, fleet, metrics, recovery } = this.ctx;
    bus.subscribe(driverOnline, (presence) => fleet.upsert(presence));
    bus.subscribe(driverOffline, ({ userId }) => fleet.setOffline(userId));
    recovery.onCatchUp(() => this.reload());
    await this.reload();
    clock.every(RELOAD_MS, () => this.reload());
    const { bike, car } = fleet.idle;
    metrics.gauge('ride_idle_drivers', 'Drivers who can take a request', () => bike.size + car.size);
  }

  /** After the commit. */
  setOnline(presence: Presence): void {
    this.ctx.bus.publish(driverOnline, presence);
    this.ctx.fleet.upsert(presence);
  }

  /** After the commit. */
  setOffline(userId: string): void {
    this.ctx.bus.publish(driverOffline, { userId });
    this.ctx.fleet.setOffline(userId);
  }

  /** Loads the fleet at the start, and later makes up for messages that were lost. */
  private async reload(): Promise<void> {
    const { clock, db, fleet } = this.ctx;
    const versionsBefore = new Map(Array.from(fleet.all(), (driver) => [driver.id, driver.onlineVersion]));
    const isUntouched = (id: string): boolean => fleet.get(id)?.onlineVersion === versionsBefore.get(id);
    const applyRow = (row: Parameters<typeof toPresence>[0]): void => {
      const known = fleet.get(row.userId);
      const isNewer = !known || known.online !== row.online || known.seenAt < (row.lastSeenAt ?? 0);
      if (isNewer && isUntouched(row.userId)) fleet.upsert(toPresence(row));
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
    for (const id of versionsBefore.keys()) if (isUntouched(id)) fleet.setOffline(id);
  }
}
