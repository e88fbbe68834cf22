import type { Core } from '../../core/core';
import { transact } from '../../database/transact';
import { Topic } from '../../runtime/bus';
import { saveLastPositions } from '../drivers/last-positions';
import type { DriverPosition, Fleet, FleetDriver } from './fleet';

const FLUSH_MS = 1000;
/** How far the stored position of a driver may fall behind. It is read after a restart. */
const SAVE_POSITION_MS = 10_000;

function toPosition({ id, lat, lng, heading, at, seenAt }: FleetDriver): DriverPosition {
  return { id, lat, lng, heading, at, seenAt };
}

/** The drivers who pinged one server in the last second. */
const driversMoved = new Topic<DriverPosition[]>('drivers.moved');

type PositionLogDeps = Pick<Core, 'bus' | 'clock' | 'db'> & { fleet: Fleet };

/** Passes drivers' latest positions to the other servers once a second, and to the database less often. */
export class PositionLog {
  private readonly unpublished = new Set<FleetDriver>();
  private readonly unsaved = new Set<FleetDriver>();

  constructor(private readonly ctx: PositionLogDeps) {}

  start(): void {
    const { bus, clock, fleet } = this.ctx;
    // Two timers, so that a slow database does not hold up the other servers.
    clock.every(FLUSH_MS, () => this.publish());
    clock.every(FLUSH_MS, () => this.save(clock.now() - SAVE_POSITION_MS));
    bus.subscribe(driversMoved, (positions) => {
      for (const position of positions) {
        const driver = fleet.get(position.id);
        if (driver) fleet.updatePosition(driver, position);
      }
    });
  }

  stop(): Promise<void> {
    this.publish();
    return this.save(Infinity);
  }

  record(driver: FleetDriver): void {
    this.unpublished.add(driver);
  }

  private publish(): void {
    if (this.unpublished.size === 0) return;
    const positions = Array.from(this.unpublished, toPosition);
    for (const driver of this.unpublished) this.unsaved.add(driver);
    this.unpublished.clear();
    this.ctx.bus.publish(driversMoved, positions);
  }

  private async save(lastSavedBy: number): Promise<void> {
    const drivers = [...this.unsaved].filter((driver) => driver.savedAt <= lastSavedBy);
    if (drivers.length === 0) return;
    for (const driver of drivers) this.unsaved.delete(driver);
    await transact(this.ctx, ({ db }) => saveLastPositions(db, drivers.map(toPosition)));
    for (const driver of drivers) driver.savedAt = this.ctx.clock.now();
  }
}
