import {
  assertSeen,
  daysAfter,
  LICENCE_WARNING_DAYS,
  licenceState,
  Refusal,
  revisionOf,
} from '@ride/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Core } from '../../core/core';
import type { Handler } from '../../core/feature';
import type { Tables } from '../../database/tables';
import type { DriverRow } from '../../database/tables/drivers';
import { transact } from '../../database/transact';
import { dayIn } from '../../shared/city-days';
import { lockUser } from '../accounts/users';
import { logAction } from '../action-log/log-action';
import { setAvailability, takeOffline } from './availability';
import type { DriversDeps } from './deps';
import { toDriverRecords } from './driver-records';
import { findDriver, lockDriver, toDriverProfile } from './profiles';

type Calendar = Pick<Core, 'city' | 'clock'>;

const today = ({ city, clock }: Calendar): string => dayIn(city.info.timeZone, clock.now());

export function hasExpired(
  ctx: Calendar,
  { licenceExpiresOn }: Pick<DriverRow, 'licenceExpiresOn'>,
): boolean {
  return licenceState(licenceExpiresOn, today(ctx)) === 'expired';
}

/** Approved drivers whose licence's last day is at most so many days away, or past. */
export function expiringLicences(
  ctx: Calendar & Pick<Core, 'db'>,
  withinDays = LICENCE_WARNING_DAYS,
): SelectQueryBuilder<Tables, 'driver_profiles', object> {
  return ctx.db
    .selectFrom('driver_profiles')
    .where('status', '=', 'approved')
    .where('licenceExpiresOn', '<=', daysAfter(today(ctx), withinDays));
}

/** For those who are online as their last day ends. A ride under way goes on. */
export async function endExpiredShifts(ctx: DriversDeps): Promise<void> {
  const drivers = await expiringLicences(ctx, -1).select('userId').where('online', '=', true).execute();
  for (const { userId } of drivers) {
    await transact(ctx, async (tx) => {
      const driver = await lockDriver(tx, userId);
      if (driver.online && hasExpired(ctx, driver)) await takeOffline(ctx, tx, driver, null);
    });
  }
}

export const setLicenceExpiry: Handler<'setLicenceExpiry', DriversDeps> = async (ctx, input, operator) => {
  const { userId, licenceExpiresOn } = input;
  const saved = await transact(ctx, async (tx) => {
    const { name } = await lockUser(tx.db, userId);
    const driver = await findDriver(tx.db, userId);
    if (!driver) throw new Refusal('not_found');
    assertSeen(input.seen, revisionOf.driver({ ...toDriverProfile(driver), name }));
    if (driver.licenceExpiresOn === licenceExpiresOn) return driver;
    const online = driver.online && !hasExpired(ctx, input);
    const patch = { licenceExpiresOn, online, offlineReason: driver.offlineReason };
    await setAvailability(ctx, tx, driver, patch);
    await logAction(ctx, tx.db, {
      operatorId: operator.id,
      action: 'driver.licence_dated',
      targetId: userId,
      detail: licenceExpiresOn ?? undefined,
    });
    return { ...driver, ...patch };
  });
  return (await toDriverRecords(ctx.db, [saved]))[0];
};
