import { timing } from '@ride/contract';
import { transact } from '../../database/transact';
import { takeOffline } from '../drivers/availability';
import { findDriver, lockDriver } from '../drivers/profiles';
import { raiseFlag } from '../rides/flags';
import { type FleetDriver, toPresence } from '../tracking/fleet';
import type { PresenceDeps } from './deps';

const SWEEP_MS = 1000;
/** When a carrier fails, thousands fall silent at once. They get no offers, so their turn can wait. */
const WRITES_PER_SWEEP = 100;

/** Takes drivers offline who have stopped pinging, and flags the rides that they are on. */
export class PresenceMonitor {
  /** Each driver's `seenAt` when their ride was flagged, so that one silence raises one flag. */
  private readonly flagged = new WeakMap<FleetDriver, number>();
  private graceEndsAt = 0;

  constructor(private readonly ctx: PresenceDeps) {}

  start(): void {
    const { clock } = this.ctx;
    // Drivers could not ping while the service was down, so they get time to reconnect.
    this.graceEndsAt = clock.now() + timing.reachableMs;
    clock.every(SWEEP_MS, () => this.sweep());
  }

  private async sweep(): Promise<void> {
    const { clock, fleet, liveRides } = this.ctx;
    const now = clock.now();
    if (!this.ctx.recovery.isHealthy) this.graceEndsAt = now + timing.reachableMs;
    const work: Promise<void>[] = [];
    for (const driver of fleet.all()) {
      const silentMs = now - driver.seenAt;
      if (silentMs <= timing.reachableMs) continue;
      fleet.refresh(driver);
      if (now < this.graceEndsAt || work.length >= WRITES_PER_SWEEP) continue;
      const ride = liveRides.of(driver.id);
      const isDriving = ride?.driverId === driver.id;
      if (!driver.online && !isDriving) fleet.remove(driver);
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
      else tx.afterCommit(() => ctx.fleet.upsert(toPresence(row)));
    });
  }

  private async flagRide(driver: FleetDriver, rideId: string): Promise<void> {
    const { ctx } = this;
    const row = await findDriver(ctx.db, driver.id);
    if (row && (row.lastSeenAt ?? 0) > driver.seenAt) return void ctx.fleet.upsert(toPresence(row));
    await transact(ctx, (tx) => raiseFlag(ctx, tx, rideId, 'silent_driver'));
    this.flagged.set(driver, driver.seenAt);
  }
}
