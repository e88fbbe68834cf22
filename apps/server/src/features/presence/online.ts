import { assertMayGoOnline, Refusal } from '@ride/contract';
import type { Handler } from '../../core/feature';
import { transact } from '../../database/transact';
import { getAccountRow, isBlocked, lockUser, setActiveMode, toAccount } from '../accounts/users';
import { setAvailability, takeOffline } from '../drivers/availability';
import { hasExpired } from '../drivers/licences';
import { findDriver, lockDriver, toDriverProfile } from '../drivers/profiles';
import { isNullIsland, toPresence } from '../tracking/fleet';
import type { PresenceDeps } from './deps';

export const goOnline: Handler<'goOnline', PresenceDeps> = (ctx, { fix }, user) =>
  transact(ctx, async (tx) => {
    const driver = await lockDriver(tx, user.id);
    // A block may have landed since the request was let in.
    if (await isBlocked(tx.db, user.id)) throw new Refusal('account_blocked');
    assertMayGoOnline(driver.status);
    if (hasExpired(ctx, driver)) throw new Refusal('licence_expired');
    if (isNullIsland(fix)) throw Refusal.ofField('fix', 'invalid');
    const now = ctx.clock.now();
    const patch = { online: true, offlineReason: null, lastLat: fix.lat, lastLng: fix.lng, lastSeenAt: now };
    const at = now - Math.round(fix.ageMs);
    const presence = { ...toPresence({ ...driver, ...patch }), heading: (fix.heading ?? 0) % 360, at };
    const profile = await setAvailability(ctx, tx, driver, patch);
    tx.afterCommit(() => {
      ctx.fleetSync.setOnline(presence);
      ctx.dispatcher.findWorkFor(user.id);
    });
    return profile;
  });

export const goOffline: Handler<'goOffline', PresenceDeps> = (ctx, _input, user) =>
  transact(ctx, async (tx) => {
    const driver = await lockDriver(tx, user.id);
    return driver.online ? takeOffline(ctx, tx, driver, null) : toDriverProfile(driver);
  });

export const setMode: Handler<'setMode', PresenceDeps> = (ctx, { mode }, user) =>
  transact(ctx, async (tx) => {
    await lockUser(tx.db, user.id);
    // Rider mode shows no requests, so they would only run out.
    const driver = mode === 'rider' ? await findDriver(tx.db, user.id) : undefined;
    if (driver?.online) await takeOffline(ctx, tx, driver, null);
    await setActiveMode(tx.db, user.id, mode);
    return toAccount(await getAccountRow(tx.db, user.id));
  });
