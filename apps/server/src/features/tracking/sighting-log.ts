import type { Context } from '../../context';
import { transact } from '../../database/transact';
import type { FleetDriver, Sighting } from './fleet';
import { saveSightings } from './ping-storage';

const FLUSH_MS = 1000;
/** How far the stored position of a driver may fall behind. It is read after a restart. */
const SAVE_POSITION_MS = 10_000;

function toSighting({ id, lat, lng, heading, at, seenAt }: FleetDriver): Sighting {
  return { id, lat, lng, heading, at, seenAt };
}

/** Passes drivers' latest positions to the other servers once a second, and to the database less often. */
export class SightingLog {
  private readonly serverId: string;
  private readonly heard = new Set<FleetDriver>();
  private readonly unsaved = new Set<FleetDriver>();

  constructor(private readonly ctx: Context) {
    this.serverId = ctx.random.id();
  }

  start(): void {
    const { bus, clock, fleet } = this.ctx;
    // Apart, so that a slow database does not hold up the other servers.
    clock.every(FLUSH_MS, () => this.tellOthers());
    clock.every(FLUSH_MS, () => this.save(clock.now() - SAVE_POSITION_MS));
    bus.subscribe('drivers.heard', ({ serverId, sightings }) => {
      if (serverId === this.serverId) return;
      for (const sighting of sightings) {
        const driver = fleet.get(sighting.id);
        if (driver) fleet.sight(driver, sighting);
      }
    });
  }

  stop(): Promise<void> {
    this.tellOthers();
    return this.save(Infinity);
  }

  hear(driver: FleetDriver): void {
    this.heard.add(driver);
  }

  private tellOthers(): void {
    if (this.heard.size === 0) return;
    const sightings = Array.from(this.heard, toSighting);
    for (const driver of this.heard) this.unsaved.add(driver);
    this.heard.clear();
    this.ctx.bus.publish('drivers.heard', { serverId: this.serverId, sightings });
  }

  private async save(lastSavedBy: number): Promise<void> {
    const drivers = [...this.unsaved].filter((driver) => driver.savedAt <= lastSavedBy);
    if (drivers.length === 0) return;
    for (const driver of drivers) this.unsaved.delete(driver);
    await transact(this.ctx, ({ db }) => saveSightings(db, drivers.map(toSighting)));
    for (const driver of drivers) driver.savedAt = this.ctx.clock.now();
  }
}
