import { bearing, type Fix, type LatLng, metresBetween, timing, type VehicleType } from '@ride/contract';
import type { Core } from '../../core/core';
import type { DriverRow } from '../../database/tables/drivers';
import { OptionGrids } from '../../shared/option-grids';
import { takenOptionsOf } from '../drivers/profiles';
import { type LiveRides, peopleIn } from './live-rides';
import { Markers } from './markers';

/** A fix rougher than this does not replace a position from the last half minute. */
export const ROUGH_FIX_M = 150;
const GOOD_FIX_LASTS_MS = 30_000;
/** A shorter move is jitter, and says nothing about the heading. */
const HEADING_MOVE_M = 8;

export interface DriverPosition extends LatLng {
  id: string;
  heading: number;
  /** When the position was taken. */
  at: number;
  /** When the driver was last heard from, with or without a position. */
  seenAt: number;
}

export interface Presence extends DriverPosition {
  vehicleType: VehicleType;
  /** The ride options that the driver takes. */
  optionIds: string[];
  online: boolean;
}

export type PresenceChange = Partial<Pick<Presence, 'online' | 'optionIds'>>;

export interface FleetDriver extends Presence {
  /** Counts changes of `online`, so that a slow read of the database can't undo one. */
  onlineVersion: number;
  /** The `seenAt` that the database has. */
  savedAt: number;
}

/** Field by field, so that every driver has one shape and the grid's loops stay fast. */
function toFleetDriver({
  id,
  vehicleType,
  optionIds,
  online,
  lat,
  lng,
  heading,
  at,
  seenAt,
}: Presence): FleetDriver {
  return { id, vehicleType, optionIds, online, lat, lng, heading, at, seenAt, onlineVersion: 0, savedAt: 0 };
}

/** Phones without a position report latitude 0, longitude 0. */
export const isNullIsland = ({ lat, lng }: LatLng): boolean => Math.abs(lat) < 0.001 && Math.abs(lng) < 0.001;

/** Whether a fix, taken at a moment, is too rough to replace a position that is known. */
export function isTooInaccurate(
  { accuracyM }: Pick<Fix, 'accuracyM'>,
  at: number,
  known: { at: number },
): boolean {
  return accuracyM > ROUGH_FIX_M && at - known.at < GOOD_FIX_LASTS_MS;
}

type FleetDeps = Pick<Core, 'city' | 'clock' | 'realtime'> & { liveRides: LiveRides };

/** Where every working driver is: those online, and those who went offline during a ride. */
export class Fleet {
  /** Online, reachable, in the city and on no ride. A driver with an offer still counts. */
  readonly idle: OptionGrids<FleetDriver>;
  readonly markers: Markers;
  private readonly drivers = new Map<string, FleetDriver>();

  constructor(private readonly ctx: FleetDeps) {
    this.idle = new OptionGrids(ctx.city.info.centre);
    this.markers = new Markers(ctx.city.info.centre);
    ctx.liveRides.onChange((_rideId, ride, before) => {
      for (const id of [...peopleIn(before), ...peopleIn(ride)]) {
        const driver = this.drivers.get(id);
        if (driver) this.refresh(driver);
      }
    });
  }

  get(id: string): FleetDriver | undefined {
    return this.drivers.get(id);
  }

  all(): Iterable<FleetDriver> {
    return this.drivers.values();
  }

  isIdle(driver: FleetDriver): boolean {
    const { liveRides, realtime, clock, city } = this.ctx;
    const ride = liveRides.of(driver.id);
    if (!driver.online || (ride && ride.offeredDriverId !== driver.id)) return false;
    const isReachable = clock.now() - driver.seenAt <= timing.reachableMs || realtime.isConnected(driver.id);
    return isReachable && city.contains(driver);
  }

  /** Call it after anything that `isIdle` reads has changed. True if the driver has just become idle. */
  refresh(driver: FleetDriver): boolean {
    const wasIdle = this.markers.of(driver.id) !== undefined;
    const isIdle = this.isIdle(driver);
    if (isIdle) {
      this.idle.place(driver, driver.optionIds);
      this.markers.place(driver);
    } else if (wasIdle) this.removeFromIdle(driver);
    return isIdle && !wasIdle;
  }

  /** Adds or updates a driver as the database has them. */
  upsert(presence: Presence): FleetDriver {
    const driver = this.drivers.get(presence.id) ?? toFleetDriver(presence);
    this.drivers.set(driver.id, driver);
    this.removeFromIdle(driver);
    driver.optionIds = presence.optionIds;
    driver.vehicleType = presence.vehicleType;
    driver.online = presence.online;
    driver.onlineVersion++;
    driver.savedAt = Math.max(driver.savedAt, presence.seenAt);
    this.updatePosition(driver, presence);
    return driver;
  }

  update(id: string, change: PresenceChange): void {
    const driver = this.drivers.get(id);
    if (driver) this.upsert({ ...driver, ...change, seenAt: driver.savedAt });
  }

  remove(driver: FleetDriver): void {
    this.removeFromIdle(driver);
    this.drivers.delete(driver.id);
  }

  /** Applies a position from another server or the database. True if it is newer than the known one. */
  updatePosition(driver: FleetDriver, { lat, lng, heading, at, seenAt }: DriverPosition): boolean {
    const isNewer = at >= driver.at;
    if (isNewer) Object.assign(driver, { lat, lng, heading, at });
    driver.seenAt = Math.max(driver.seenAt, seenAt);
    this.refresh(driver);
    return isNewer;
  }

  /** Moves a driver to a fix, unless it is older or worse than what is known. */
  move(driver: FleetDriver, fix: Fix, at: number): boolean {
    if (at < driver.at || isTooInaccurate(fix, at, driver) || isNullIsland(fix)) return false;
    if (fix.heading !== null) driver.heading = fix.heading % 360;
    else if (metresBetween(driver, fix) >= HEADING_MOVE_M) driver.heading = bearing(driver, fix);
    driver.lat = fix.lat;
    driver.lng = fix.lng;
    driver.at = at;
    return true;
  }

  private removeFromIdle(driver: FleetDriver): void {
    this.idle.remove(driver);
    this.markers.remove(driver);
  }
}

export const presenceColumns = [
  'userId',
  'vehicleType',
  'allowedOptions',
  'skippedOptions',
  'online',
  'lastLat',
  'lastLng',
  'lastSeenAt',
] as const;

/** A stored position counts as taken when the driver was last heard from. */
export function toPresence(row: Pick<DriverRow, (typeof presenceColumns)[number]>): Presence {
  const { userId: id, vehicleType, online } = row;
  const seenAt = row.lastSeenAt ?? 0;
  return {
    id,
    vehicleType,
    optionIds: takenOptionsOf(row),
    online,
    lat: row.lastLat ?? 0,
    lng: row.lastLng ?? 0,
    heading: 0,
    at: seenAt,
    seenAt,
  };
}
