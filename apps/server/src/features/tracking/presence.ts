import { assertMayGoOnline, type DriverProfile, Refusal } from '@ride/contract';
import type { Context } from '../../context';
import { transact, type Tx } from '../../database/transact';
import { isBlocked, lockUser } from '../accounts/users';
import { withdrawOfferFrom } from '../dispatch/end-offer';
import { findDriver, toDriverProfile } from '../drivers/profiles';
import type { DriverRow } from '../drivers/tables';
import type { Handler } from '../feature';
import { isNowhere, type Presence } from './fleet';

export const presenceColumns = [
  'userId',
  'vehicleType',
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
    online,
    lat: row.lastLat ?? 0,
    lng: row.lastLng ?? 0,
    heading: 0,
    at: seenAt,
    seenAt,
  };
}

export async function lockDriver(tx: Tx, userId: string): Promise<DriverRow> {
  await lockUser(tx.db, userId);
  const driver = await findDriver(tx.db, userId);
  if (!driver) throw new Refusal('not_a_driver');
  return driver;
}

async function save(
  ctx: Context,
  tx: Tx,
  driver: DriverRow,
  patch: Partial<DriverRow>,
): Promise<DriverProfile> {
  await tx.db.updateTable('driver_profiles').set(patch).where('userId', '=', driver.userId).execute();
  const profile = toDriverProfile({ ...driver, ...patch });
  tx.afterCommit(() => ctx.realtime.toUser(driver.userId, 'driver.profile', profile));
  return profile;
}

/** Stops offers. A ride under way goes on. */
export function takeOffline(
  ctx: Context,
  tx: Tx,
  driver: DriverRow,
  offlineReason: DriverRow['offlineReason'],
): Promise<DriverProfile> {
  tx.afterCommit(() => {
    ctx.bus.publish('driver.offline', { userId: driver.userId });
    return withdrawOfferFrom(ctx, driver.userId);
  });
  return save(ctx, tx, driver, { online: false, offlineReason });
}

export const goOnline: Handler<'goOnline'> = (ctx, { fix }, user) =>
  transact(ctx, async (tx) => {
    const driver = await lockDriver(tx, user.id);
    // A block may have landed since the request was let in.
    if (await isBlocked(tx.db, user.id)) throw new Refusal('account_blocked');
    assertMayGoOnline(driver.status);
    if (isNowhere(fix)) throw Refusal.ofField('fix', 'invalid');
    const now = ctx.clock.now();
    const patch = { online: true, offlineReason: null, lastLat: fix.lat, lastLng: fix.lng, lastSeenAt: now };
    const at = now - Math.round(fix.ageMs);
    const presence = { ...toPresence({ ...driver, ...patch }), heading: (fix.heading ?? 0) % 360, at };
    const profile = await save(ctx, tx, driver, patch);
    tx.afterCommit(() => {
      ctx.bus.publish('driver.online', presence);
      ctx.dispatcher.findWorkFor(user.id);
    });
    return profile;
  });

export const goOffline: Handler<'goOffline'> = (ctx, _input, user) =>
  transact(ctx, async (tx) => {
    const driver = await lockDriver(tx, user.id);
    return driver.online ? takeOffline(ctx, tx, driver, null) : toDriverProfile(driver);
  });
