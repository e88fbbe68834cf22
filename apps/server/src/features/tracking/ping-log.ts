import { Refusal, timing } from '@ride/contract';
import type { Core } from '../../core/core';
import type { PingRow } from '../../database/tables/tracking';
import { transact } from '../../database/transact';
import { GroupCommit } from '../../runtime/group-commit';
import type { FleetDriver } from './fleet';
import type { LiveRides } from './live-rides';
import { insertPings, readTrack, type StoredFix } from './ping-storage';
import { SLOT_MS, thinner } from './thinning';

/** The more rides there are, the more pings a short wait saves a commit. Riders never wait for it. */
const WINDOW_MS_PER_RIDE = 0.02;
const LONGEST_WINDOW_MS = 100;
/** While the database stalls, more pings than this are refused. Phones keep theirs and send them again. */
const MOST_WAITING = 20_000;
/** After a longer silence, the driver may have pinged another server. */
const CONTINUOUS_MS = 1.5 * timing.tripPingMs;
/** A fix's time is worked out on arrival, so two copies differ by as much as one was held up. */
const REPEAT_MS = timing.requestTimeoutMs;
/** A stored fix this near in time may be the original of a new one, or share its slot. */
const NEAR_MS = Math.max(REPEAT_MS, SLOT_MS);

/** The fixes of one ping, which are all of one ride. */
interface Delivery {
  driver: FleetDriver;
  fixes: PingRow[];
  receivedAt: number;
}

interface RecentFixes {
  rideId: string;
  /** All that is stored of the ride from `since` on. */
  fixes: StoredFix[];
  since: number;
  /** The gap to the next ping counts from the answer. Otherwise one slow write would make the next read every track. */
  commit: { answeredAt: number };
}

const isSameFix = (a: StoredFix, b: StoredFix): boolean =>
  Math.abs(a.at - b.at) <= REPEAT_MS && a.lat === b.lat && a.lng === b.lng && a.accuracyM === b.accuracyM;

/** The stretches of time within reach of any of the moments. */
function spansAround(moments: number[]): [from: number, to: number][] {
  const spans: [number, number][] = [];
  for (const at of moments.toSorted((a, b) => a - b)) {
    const last = spans.at(-1);
    if (last && at - NEAR_MS <= last[1] + 1) last[1] = at + NEAR_MS;
    else spans.push([at - NEAR_MS, at + NEAR_MS]);
  }
  return spans;
}

type PingLogDeps = Pick<Core, 'clock' | 'db' | 'metrics'> & { liveRides: LiveRides };

/** Stores the fixes that fares are measured from: each once, thinned by time, and before its ping is acknowledged. */
export class PingLog {
  private readonly commits: GroupCommit<Delivery>;
  /** Saves a read on each ping that follows on from the last. */
  private previous = new WeakMap<FleetDriver, RecentFixes>();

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
        const since = receivedAt - 2 * NEAR_MS;
        const known =
          isContinuous && fixes.every(({ at }) => at - NEAR_MS >= last.since)
            ? last.fixes
            : [
                ...(await this.readAround(fixes, receivedAt)),
                ...unstored.filter((fix) => fix.rideId === rideId),
              ];
        // A phone that missed its answer sends the same fixes again.
        const added = fixes
          .filter((fix) => !known.some((other) => isSameFix(fix, other)))
          .filter(thinner(known));
        unstored.push(...added);
        const recent = [...known, ...added].filter(({ at }) => at >= since);
        this.previous.set(driver, { rideId, fixes: recent, since, commit });
      }
      await transact(this.ctx, ({ db }) => insertPings(db, unstored));
      commit.answeredAt = this.ctx.clock.now();
    } catch (error) {
      this.previous = new WeakMap();
      throw error;
    }
  }

  /** What is stored near the fixes, and in the last seconds. Fixes may be hours apart, with the whole trip between. */
  private async readAround(fixes: PingRow[], receivedAt: number): Promise<StoredFix[]> {
    const [{ rideId: id, driverId }] = fixes;
    const stored: StoredFix[] = [];
    for (const span of spansAround([...fixes.map(({ at }) => at), receivedAt - NEAR_MS, receivedAt])) {
      if (stored.length > 0) await this.ctx.clock.pause(0);
      stored.push(...(await readTrack(this.ctx.db, { id, driverId }, ...span)));
    }
    return stored;
  }
}
