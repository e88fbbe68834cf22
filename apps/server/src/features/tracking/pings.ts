import type { Ping } from '@ride/contract';
import type { Context } from '../../context';
import { findDriver } from '../drivers/profiles';
import type { Handler } from '../feature';
import type { LiveRide } from '../rides/live-rides';
import { findActiveRide } from '../rides/ride-rows';
import { type Engagement, readEngagement } from '../rides/snapshot';
import type { FleetDriver } from './fleet';
import { toPresence } from './presence';
import type { PingRow } from './tables';

type Ack = { online: boolean };

/** The hot path. The rider hears at once; the driver is answered once the ride's fixes are stored. */
function record(ctx: Context, driver: FleetDriver, { fixes }: Ping): Ack | Promise<Ack> {
  const now = ctx.clock.now();
  const engagement = ctx.liveRides.of(driver.id);
  const ride = engagement?.driverId === driver.id ? engagement : undefined;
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
  ctx.sightingLog.hear(driver);
  if (ride) {
    if (hasMoved) ctx.tracker.relay(ride, driver);
  } else if (ctx.fleet.refresh(driver)) {
    ctx.dispatcher.findWorkFor(driver.id);
  }
  if (ofRide.length === 0) return { online: driver.online };
  return ctx.pingLog.store(driver, ofRide).then(() => ({ online: driver.online }));
}

/** A driver who is not working is not tracked. This server may only have missed that they are. */
async function recordIfWorking(ctx: Context, userId: string, ping: Ping): Promise<Ack> {
  const row = await findDriver(ctx.db, userId);
  if (!row) return { online: false };
  const isWorking = row.online || (await findActiveRide(ctx.db, userId))?.driverId === userId;
  return isWorking ? record(ctx, ctx.fleet.admit(toPresence(row)), ping) : { online: false };
}

export function receivePing(ctx: Context, ping: Ping, user: { id: string }): Ack | Promise<Ack> {
  const driver = ctx.fleet.get(user.id);
  const isWorking = driver && (driver.online || ctx.liveRides.of(user.id)?.driverId === user.id);
  return isWorking ? record(ctx, driver, ping) : recordIfWorking(ctx, user.id, ping);
}

/** What its driver was last told of each version of a ride, which saves a read on every later ping. */
const told = new WeakMap<LiveRide, Engagement>();

async function engagementOf(ctx: Context, userId: string): Promise<Engagement> {
  const live = ctx.liveRides.of(userId);
  if (!live) return { ride: null, offer: null };
  if (live.riderId === userId) return readEngagement(ctx, userId);
  const engagement = told.get(live) ?? (await readEngagement(ctx, userId));
  told.set(live, engagement);
  return engagement;
}

export const sendPing: Handler<'sendPing'> = async (ctx, ping, user) => {
  const { online } = await receivePing(ctx, ping, user);
  const { ride, offer } = await engagementOf(ctx, user.id);
  const serverTime = ctx.clock.now();
  return {
    serverTime,
    online,
    ride: ride && { ...ride, serverTime },
    offer: offer && serverTime < offer.expiresAt ? { ...offer, serverTime } : null,
  };
};
