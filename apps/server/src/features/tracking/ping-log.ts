import type { Context } from '../../context';
import type { Db } from '../../database/open-database';
import { transact } from '../../database/transact';
import type { RideRow } from '../rides/tables';
import type { FleetDriver, Sighting } from './fleet';
import { insertPings, saveSightings } from './ping-storage';
import type { PingRow } from './tables';

const FLUSH_MS = 1000;
/** How far the stored position of a driver may fall behind. It is read after a restart. */
const SAVE_POSITION_MS = 10_000;
/** What is held while the database is away: two minutes of 5,000 trips. */
const MAX_WAITING = 200_000;

export type StoredFix = Pick<PingRow, 'at' | 'lat' | 'lng' | 'accuracyM'>;

function toSighting({ id, lat, lng, heading, at, seenAt }: FleetDriver): Sighting {
  return { id, lat, lng, heading, at, seenAt };
}

/** Collects what pings say and, once a second, stores it and passes it to the other servers. */
export class PingLog {
  private readonly serverId: string;
  private waiting: PingRow[] = [];
  private writing: PingRow[] = [];
  private readonly heard = new Set<FleetDriver>();
  private readonly unsaved = new Set<FleetDriver>();
  private readonly asked = new Map<string, () => void>();
  private lastFlush = Promise.resolve();

  constructor(private readonly ctx: Context) {
    this.serverId = ctx.random.id();
  }

  start(): void {
    const { bus, clock, fleet, metrics } = this.ctx;
    clock.every(FLUSH_MS, () => this.flush());
    metrics.watch('ride_pings_waiting', 'Pings not yet stored', () => this.waiting.length);
    bus.subscribe('drivers.heard', ({ serverId, sightings }) => {
      if (serverId === this.serverId) return;
      for (const sighting of sightings) {
        const driver = fleet.get(sighting.id);
        if (!driver) continue;
        fleet.sight(driver, sighting);
        driver.heardBy = serverId;
      }
    });
    bus.subscribe('pings.wanted', async ({ serverId, requestId }) => {
      if (serverId !== this.serverId) return;
      await this.flush();
      bus.publish('pings.stored', { requestId });
    });
    bus.subscribe('pings.stored', ({ requestId }) => this.asked.get(requestId)?.());
  }

  hear(driver: FleetDriver): void {
    this.heard.add(driver);
  }

  add(ping: PingRow): void {
    if (this.waiting.length < MAX_WAITING) this.waiting.push(ping);
  }

  discard(isUnwanted: (ping: PingRow) => boolean): void {
    this.waiting = this.waiting.filter((ping) => !isUnwanted(ping));
  }

  /** Has the server that hears a driver store their pings, if that is another one. A dead one is not waited for. */
  async gather(driverId: string | null | undefined): Promise<void> {
    const driver = driverId ? this.ctx.fleet.get(driverId) : undefined;
    if (!driver?.heardBy) return;
    const request = { serverId: driver.heardBy, requestId: this.ctx.random.id() };
    await new Promise<void>((resolve) => {
      const giveUp = this.ctx.clock.after(FLUSH_MS, resolve);
      this.asked.set(request.requestId, () => resolve(giveUp()));
      this.ctx.bus.publish('pings.wanted', request);
    });
    this.asked.delete(request.requestId);
  }

  /** The fixes of a ride's current driver between two moments, in order, whether stored yet or not. */
  async track(
    db: Db,
    ride: Pick<RideRow, 'id' | 'driverId'>,
    from: number,
    to: number,
  ): Promise<StoredFix[]> {
    const fits = ({ rideId, driverId, at }: PingRow): boolean =>
      rideId === ride.id && driverId === ride.driverId && at >= from && at <= to;
    const unstored = [...this.writing.filter(fits), ...this.waiting.filter(fits)];
    const stored = await db
      .selectFrom('location_pings')
      .select(['at', 'lat', 'lng', 'accuracyM'])
      .where('rideId', '=', ride.id)
      .where('driverId', '=', ride.driverId)
      .where((where) => where.between('at', from, to))
      .orderBy('id')
      .execute();
    const isNew = (fix: StoredFix): boolean =>
      !stored.some(({ at, lat, lng }) => at === fix.at && lat === fix.lat && lng === fix.lng);
    return [...stored, ...unstored.filter(isNew)].sort((a, b) => a.at - b.at);
  }

  /** Resolves once all that was heard before the call is stored. `everything` includes each latest position. */
  flush({ everything = false } = {}): Promise<void> {
    this.tellOthers();
    const write = (): Promise<void> => this.write(everything);
    this.lastFlush = this.lastFlush.then(write, write);
    return this.lastFlush;
  }

  private tellOthers(): void {
    if (this.heard.size === 0) return;
    const sightings = Array.from(this.heard, toSighting);
    for (const driver of this.heard) this.unsaved.add(driver);
    this.heard.clear();
    this.ctx.bus.publish('drivers.heard', { serverId: this.serverId, sightings });
  }

  private async write(everything: boolean): Promise<void> {
    const savedBefore = this.ctx.clock.now() - SAVE_POSITION_MS;
    const drivers = [...this.unsaved].filter((driver) => everything || driver.savedAt <= savedBefore);
    if (drivers.length === 0 && this.waiting.length === 0) return;
    const sightings = drivers.map(toSighting);
    for (const driver of drivers) this.unsaved.delete(driver);
    [this.writing, this.waiting] = [this.waiting, []];
    try {
      await transact(this.ctx, async ({ db }) => {
        await insertPings(db, this.writing);
        await saveSightings(db, sightings);
      });
      for (const driver of drivers) driver.savedAt = this.ctx.clock.now();
    } catch (error) {
      this.waiting = this.writing.concat(this.waiting).slice(0, MAX_WAITING);
      throw error;
    } finally {
      this.writing = [];
    }
  }
}
