import { Refusal, timing } from '@ride/contract';
import type { Core } from '../../core/core';
import type { PingRow } from '../../database/tables/tracking';
import { transact } from '../../database/transact';
import { GroupCommit } from '../../runtime/group-commit';
import type { FleetDriver } from './fleet';
import type { LiveRides } from './live-rides';
import { insertPings, readTrack, type StoredFix } from './ping-storage';

/** The more rides there are, the more pings a short wait saves a commit. Riders never wait for it. */
const WINDOW_MS_PER_RIDE = 0.02;
const LONGEST_WINDOW_MS = 100;
/** While the database stalls, more pings than this are refused. Phones keep theirs and send them again. */
const MOST_WAITING = 20_000;
/** After a longer silence, the driver may have pinged another server. */
const CONTINUOUS_MS = 1.5 * timing.tripPingMs;
/** A fix's time is worked out on arrival, so two copies differ by as much as one was held up. */
const REPEAT_MS = timing.requestTimeoutMs;

/** The fixes of one ping, which are all of one ride. */
interface Delivery {
  driver: FleetDriver;
  fixes: PingRow[];
  receivedAt: number;
}

interface StoredPing {
  rideId: string;
  fixes: StoredFix[];
  /** The gap to the next ping counts from the answer. Otherwise one slow write would make the next read every track. */
  commit: { answeredAt: number };
}

const isSameFix = (a: StoredFix, b: StoredFix): boolean =>
  a.lat === b.lat && a.lng === b.lng && a.accuracyM === b.accuracyM && Math.abs(a.at - b.at) <= REPEAT_MS;

type PingLogDeps = Pick<Core, 'clock' | 'db' | 'metrics'> & { liveRides: LiveRides };

/** Stores the fixes that fares are measured from: each once, and before its ping is acknowledged. */
export class PingLog {
  private readonly commits: GroupCommit<Delivery>;
  /** Each driver's previous ping as it was stored. A phone that missed its answer sends those fixes again. */
  private previous = new WeakMap<FleetDriver, StoredPing>();

  constructor(private readonly ctx: PingLogDeps) {
    const windowMs = (): number => Math.min(LONGEST_WINDOW_MS, ctx.liveRides.size * WINDOW_MS_PER_RIDE);
    this.commits = new GroupCommit(ctx.clock, windowMs, (deliveries) => this.write(deliveries));
    ctx.metrics.gauge('ride_pings_waiting', 'Pings not yet stored', () => this.commits.waiting.length);
  }

  store(driver: FleetDriver, fixes: PingRow[]): Promise<void> {
    if (this.commits.waiting.length >= MOST_WAITING) return Promise.reject(new Refusal('unavailable'));
    return this.commits.add({ driver, fixes, receivedAt: this.ctx.clock.now() });
  }

  discard(isUnwanted: (fix: PingRow) => boolean): void {
    for (const delivery of this.commits.waiting) if (delivery.fixes.some(isUnwanted)) delivery.fixes = [];
  }

  private async write(deliveries: Delivery[]): Promise<void> {
    const commit = { answeredAt: Infinity };
    const unstored: PingRow[] = [];
    try {
      for (const { driver, fixes, receivedAt } of deliveries) {
        if (fixes.length === 0) continue;
        const { rideId } = fixes[0];
        const last = this.previous.get(driver);
        const isContinuous = last?.rideId === rideId && receivedAt - last.commit.answeredAt <= CONTINUOUS_MS;
        const known = isContinuous ? last.fixes : await this.readAround(fixes);
        const stored = fixes.map((fix) => {
          const original = known.find((other) => isSameFix(fix, other));
          if (!original) unstored.push(fix);
          return original ?? fix;
        });
        this.previous.set(driver, { rideId, fixes: stored, commit });
      }
      await transact(this.ctx, ({ db }) => insertPings(db, unstored));
      commit.answeredAt = this.ctx.clock.now();
    } catch (error) {
      this.previous = new WeakMap();
      throw error;
    }
  }

  private readAround(fixes: PingRow[]): Promise<StoredFix[]> {
    const [{ rideId: id, driverId }] = fixes;
    const times = fixes.map(({ at }) => at);
    return readTrack(
      this.ctx.db,
      { id, driverId },
      Math.min(...times) - REPEAT_MS,
      Math.max(...times) + REPEAT_MS,
    );
  }
}
