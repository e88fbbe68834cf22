import { isActive, type LatLng } from '@ride/contract';
import { LRUCache } from 'lru-cache';
import type { Core } from '../../core/core';
import { inBackgroundBatches } from '../../database/batches';
import { pastCursor } from '../../database/paging';
import type { RideRow } from '../../database/tables/rides';
import { Topic } from '../../runtime/bus';
import { rideIsActive } from '../../shared/ride-queries';
import { OpenRequests } from './open-requests';

const RELOAD_MS = 15_000;

const liveColumns = [
  'id',
  'version',
  'status',
  'vehicleType',
  'optionId',
  'riderId',
  'phoneHash',
  'driverId',
  'offeredDriverId',
  'offersMade',
  'searchEndsAt',
  'acceptedAt',
  'startedAt',
  'pickupLat',
  'pickupLng',
  'dropoffLat',
  'dropoffLng',
] as const;

type LiveColumns = Pick<RideRow, (typeof liveColumns)[number]>;

/** What servers keep in memory of a ride. Its own position is the pickup. Never changed, only replaced. */
export type LiveRide = LiveColumns & LatLng;

export function toLiveRide(row: LiveColumns): LiveRide {
  const columns = liveColumns.map((name) => [name, row[name]]);
  return Object.fromEntries([['lat', row.pickupLat], ['lng', row.pickupLng], ...columns]) as LiveRide;
}

export function peopleIn(ride: LiveColumns | null | undefined): string[] {
  return ride ? [ride.riderId, ride.driverId, ride.offeredDriverId].filter((id) => id !== null) : [];
}

/** `ride` is undefined once it has ended. */
type Listener = (rideId: string, ride: LiveRide | undefined, before: LiveRide | undefined) => void;

const rideChanged = new Topic<LiveRide>('ride.changed');

type LiveRidesDeps = Pick<Core, 'bus' | 'city' | 'clock' | 'db' | 'metrics' | 'recovery'>;

/** This server's copy of the active rides. Changes are applied as they commit, and the database corrects it. */
export class LiveRides {
  readonly requests: OpenRequests;
  private readonly byId = new Map<string, LiveRide>();
  private readonly byUser = new Map<string, LiveRide>();
  /** So that a late message does not bring one back. */
  private readonly ended = new LRUCache<string, true>({ max: 10_000 });
  private readonly listeners: Listener[] = [];

  constructor(private readonly ctx: LiveRidesDeps) {
    this.requests = new OpenRequests(ctx.city.info.centre);
  }

  async start(): Promise<void> {
    this.ctx.bus.subscribe(rideChanged, (ride) => this.apply(ride));
    this.ctx.recovery.onCatchUp(() => this.reload());
    await this.reload();
    this.ctx.clock.every(RELOAD_MS, () => this.reload());
    this.ctx.metrics.gauge('ride_active_rides', 'Rides searching or under way', () => this.byId.size);
  }

  get size(): number {
    return this.byId.size;
  }

  get(rideId: string): LiveRide | undefined {
    return this.byId.get(rideId);
  }

  all(): Iterable<LiveRide> {
    return this.byId.values();
  }

  /** The ride that a user is taking, driving or being offered. */
  of(userId: string): LiveRide | undefined {
    return this.byUser.get(userId);
  }

  onChange(listener: Listener): void {
    this.listeners.push(listener);
  }

  /** Applies a change that this server has committed, and sends it to the others. */
  update(ride: LiveRide): void {
    this.ctx.bus.publish(rideChanged, ride);
    this.apply(ride);
  }

  /** On this server only. An older version than the known one is ignored. */
  apply(ride: LiveRide): void {
    if (!isActive(ride.status)) return this.replace(ride.id, undefined);
    const isNewer = ride.version > (this.byId.get(ride.id)?.version ?? 0) && !this.ended.has(ride.id);
    if (isNewer) this.replace(ride.id, ride);
  }

  private replace(rideId: string, ride: LiveRide | undefined): void {
    const before = this.byId.get(rideId);
    if (before) {
      this.requests.remove(before);
      for (const id of peopleIn(before)) if (this.byUser.get(id) === before) this.byUser.delete(id);
    }
    if (ride) {
      this.byId.set(rideId, ride);
      for (const id of peopleIn(ride)) this.byUser.set(id, ride);
      if (ride.status === 'requested') this.requests.add(ride);
    } else {
      this.byId.delete(rideId);
      this.ended.set(rideId, true);
    }
    for (const listener of this.listeners) listener(rideId, ride, before);
  }

  /** Makes up for messages that were lost. */
  private async reload(): Promise<void> {
    const { clock, db, recovery } = this.ctx;
    const gone = new Set(this.byId.keys());
    const staleUserIds: string[] = [];
    const batches = inBackgroundBatches(clock, (last?: Pick<RideRow, 'id' | 'requestedAt'>) =>
      db
        .selectFrom('rides')
        .select([...liveColumns, 'requestedAt'])
        .where(rideIsActive)
        .where(pastCursor(last && `${last.requestedAt}:${last.id}`, ['requestedAt', 'id'], 'asc'))
        .orderBy('requestedAt')
        .orderBy('id'),
    );
    for await (const rows of batches) {
      for (const row of rows) {
        gone.delete(row.id);
        const held = this.byId.get(row.id);
        if ((held?.version ?? 0) < row.version) staleUserIds.push(...peopleIn(held), ...peopleIn(row));
        if (held?.version !== row.version) this.apply(toLiveRide(row));
        // Messages that crossed may have pointed one of its people at another ride.
        else if (held.driverId && this.byUser.get(held.driverId) !== held) this.replace(row.id, held);
      }
    }
    for (const rideId of gone) {
      staleUserIds.push(...peopleIn(this.byId.get(rideId)));
      this.replace(rideId, undefined);
    }
    recovery.resync(staleUserIds);
  }
}
