import { timing } from '@ride/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { inTurns } from '../../database/batches';
import { transact } from '../../database/transact';
import { findDriver } from '../drivers/profiles';
import { raiseFlag } from '../rides/flags';
import { rideIsActive } from '../rides/ride-rows';
import type { FleetDriver } from './fleet';
import { lockDriver, presenceColumns, takeOffline, toPresence } from './presence';

const SWEEP_MS = 1000;
const RECHECK_MS = 15_000;
/** When a carrier fails, thousands fall silent at once. They get no offers, so their turn can wait. */
const WRITES_PER_SWEEP = 100;

/** Keeps the fleet in step with the database, and acts on drivers who have gone silent. */
export class RollCall {
  /** The silence, by when it began, for which a driver's ride has been flagged. */
  private readonly flagged = new WeakMap<FleetDriver, number>();
  private graceEndsAt = 0;

  constructor(private readonly ctx: Context) {}

  async start(): Promise<void> {
    const { bus, clock, fleet, metrics } = this.ctx;
    bus.subscribe('driver.online', (presence) => fleet.admit(presence));
    bus.subscribe('driver.offline', ({ userId }) => fleet.setOffline(userId));
    bus.subscribe('driver.barred', ({ userId }) => fleet.setOffline(userId));
    this.ctx.recovery.onCatchUp(() => this.recheck());
    await this.recheck();
    // Drivers could not ping while the service was down, so they get time to reconnect.
    this.graceEndsAt = clock.now() + timing.reachableMs;
    clock.every(SWEEP_MS, () => this.sweep());
    clock.every(RECHECK_MS, () => this.recheck());
    const { bike, car } = fleet.idle;
    metrics.watch('ride_idle_drivers', 'Drivers who can take a request', () => bike.size + car.size);
  }

  /** Loads the fleet at the start, and later makes up for messages that were lost. */
  private async recheck(): Promise<void> {
    const { clock, db, fleet } = this.ctx;
    const togglesBefore = new Map(Array.from(fleet.all(), (driver) => [driver.id, driver.toggles]));
    const isUntouched = (id: string): boolean => fleet.get(id)?.toggles === togglesBefore.get(id);
    const takeIn = (row: Parameters<typeof toPresence>[0]): void => {
      const known = fleet.get(row.userId);
      const isNews = !known || known.online !== row.online || known.seenAt < (row.lastSeenAt ?? 0);
      if (isNews && isUntouched(row.userId)) fleet.admit(toPresence(row));
      togglesBefore.delete(row.userId);
    };
    const profiles = db.selectFrom('driver_profiles').select(presenceColumns);
    const online = profiles.where('online', '=', sql.lit(true)).orderBy('userId');
    const batches = inTurns(clock, (last?: { userId: string }) =>
      online.where('userId', '>', last?.userId ?? ''),
    );
    for await (const rows of batches) rows.forEach(takeIn);
    const driving = db.selectFrom('rides').select('driverId').where(rideIsActive);
    (await profiles.where('online', '=', false).where('userId', 'in', driving).execute()).forEach(takeIn);
    for (const id of togglesBefore.keys()) if (isUntouched(id)) fleet.setOffline(id);
  }

  private async sweep(): Promise<void> {
    const { clock, fleet, liveRides } = this.ctx;
    const now = clock.now();
    if (!this.ctx.recovery.isSound) this.graceEndsAt = now + timing.reachableMs;
    const work: Promise<void>[] = [];
    for (const driver of fleet.all()) {
      const silentMs = now - driver.seenAt;
      if (silentMs <= timing.reachableMs) continue;
      fleet.refresh(driver);
      if (now < this.graceEndsAt || work.length >= WRITES_PER_SWEEP) continue;
      const ride = liveRides.of(driver.id);
      const isDriving = ride?.driverId === driver.id;
      if (!driver.online && !isDriving) fleet.forget(driver);
      if (driver.online && silentMs >= timing.autoOfflineMs) work.push(this.setOffline(driver));
      if (isDriving && silentMs >= timing.silentDriverMs && this.flagged.get(driver) !== driver.seenAt) {
        work.push(this.flagRide(driver, ride.id));
      }
    }
    await Promise.all(work);
  }

  /** Another server may have heard from the driver, so the database has the last word. */
  private setOffline(driver: FleetDriver): Promise<void> {
    const { ctx } = this;
    return transact(ctx, async (tx) => {
      const row = await lockDriver(tx, driver.id);
      const isSilent = ctx.clock.now() - Math.max(driver.seenAt, row.lastSeenAt ?? 0) >= timing.autoOfflineMs;
      if (row.online && isSilent) await takeOffline(ctx, tx, row, 'silence');
      else tx.afterCommit(() => ctx.fleet.admit(toPresence(row)));
    });
  }

  private async flagRide(driver: FleetDriver, rideId: string): Promise<void> {
    const { ctx } = this;
    const row = await findDriver(ctx.db, driver.id);
    if (row && (row.lastSeenAt ?? 0) > driver.seenAt) return void ctx.fleet.admit(toPresence(row));
    await transact(ctx, (tx) => raiseFlag(ctx, tx, rideId, 'silent_driver'));
    this.flagged.set(driver, driver.seenAt);
  }
}
