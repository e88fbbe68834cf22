import type { Ping } from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { PingRow } from '../../database/tables/tracking';
import { findActiveRide } from '../../shared/ride-queries';
import { findDriver } from '../drivers/profiles';
import { readRideOrOffer, type RideOrOffer } from '../rides/snapshot';
import { type FleetDriver, toPresence } from '../tracking/fleet';
import type { LiveRide } from '../tracking/live-rides';
import type { PresenceDeps } from './deps';

type Ack = { online: boolean };

/** The hot path. The rider hears at once; the driver is answered once the ride's fixes are stored. */
function record(ctx: PresenceDeps, driver: FleetDriver, { fixes }: Ping): Ack | Promise<Ack> {
  const now = ctx.clock.now();
  const current = ctx.liveRides.of(driver.id);
  const ride = current?.driverId === driver.id ? current : undefined;
  const ofRide: PingRow[] = [];
  let hasMoved = false;
  for (const fix of fixes) {
    const at = now - Math.round(fix.ageMs);
    hasMoved = ctx.fleet.move(driver, fix, at) || hasMoved;
    // Where a driver was before the match is no part of the ride.
    if (!ride || at < (ride.acceptedAt ?? now)) continue;
    const { lat, lng, accuracyM } = fix;
    const heading = fix.heading ?? driver.heading;
    ofRide.push({ rideId: ride.id, driverId: driver.id, at, lat, lng, heading, accuracyM });
  }
  driver.seenAt = now;
  ctx.positionLog.record(driver);
  if (ride) {
    if (hasMoved) ctx.tracker.relay(ride, driver);
  } else if (ctx.fleet.refresh(driver)) {
    ctx.dispatcher.findWorkFor(driver.id);
  }
  if (ofRide.length === 0) return { online: driver.online };
  return ctx.pingLog.store(driver, ofRide).then(() => ({ online: driver.online }));
}

/** A driver who is not working is not tracked. The database is asked, in case this server missed their going online. */
async function recordIfWorking(ctx: PresenceDeps, userId: string, ping: Ping): Promise<Ack> {
  const row = await findDriver(ctx.db, userId);
  if (!row) return { online: false };
  const isWorking = row.online || (await findActiveRide(ctx.db, userId))?.driverId === userId;
  return isWorking ? record(ctx, ctx.fleet.upsert(toPresence(row)), ping) : { online: false };
}

export function receivePing(ctx: PresenceDeps, ping: Ping, user: { id: string }): Ack | Promise<Ack> {
  const driver = ctx.fleet.get(user.id);
  const isWorking = driver && (driver.online || ctx.liveRides.of(user.id)?.driverId === user.id);
  return isWorking ? record(ctx, driver, ping) : recordIfWorking(ctx, user.id, ping);
}

/** What its driver was last told of each version of a ride, which saves a read on every later ping. */
const replyCache = new WeakMap<LiveRide, RideOrOffer>();

async function cachedRideOrOffer(ctx: PresenceDeps, userId: string): Promise<RideOrOffer> {
  const live = ctx.liveRides.of(userId);
  if (!live) return { ride: null, offer: null };
  if (live.riderId === userId) return readRideOrOffer(ctx, userId);
  const current = replyCache.get(live) ?? (await readRideOrOffer(ctx, userId));
  replyCache.set(live, current);
  return current;
}

export const sendPing: Handler<'sendPing', PresenceDeps> = async (ctx, ping, user) => {
  const { online } = await receivePing(ctx, ping, user);
  const { ride, offer } = await cachedRideOrOffer(ctx, user.id);
  const serverTime = ctx.clock.now();
  if (ride && ride.id === ping.known?.rideId && ride.version === ping.known.version)
    return { serverTime, online, ride: null, offer: null, rideUnchanged: true };
  return {
    serverTime,
    online,
    ride: ride && { ...ride, serverTime },
    offer: offer && serverTime < offer.expiresAt ? { ...offer, serverTime } : null,
  };
};
