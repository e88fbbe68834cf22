import type { DriverRecord } from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { DriverRow } from '../../database/tables/drivers';
import { ratingAvg } from '../accounts/users';
import { toDriverProfile } from './profiles';

/** What an operator needs in order to decide on each driver. */
export async function toDriverRecords(db: Db, drivers: DriverRow[]): Promise<DriverRecord[]> {
  if (drivers.length === 0) return [];
  const licences = drivers.map((driver) => driver.licenceHash);
  const plates = drivers.map((driver) => driver.plateKey);
  // The drivers themselves are among these.
  const related = await db
    .selectFrom('driver_profiles')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'name', 'email', 'phone', 'status', 'plateKey', 'licenceHash'])
    .select(['blockedAt', 'ratingSum', 'ratingCount'])
    .select(({ selectFrom }) =>
      selectFrom('balances')
        .select('amount')
        .where('account', '=', 'driver')
        .whereRef('balances.userId', '=', 'users.id')
        .as('balance'),
    )
    .where((eb) => eb('plateKey', 'in', plates).or('licenceHash', 'in', licences))
    .execute();
  const departed = await db
    .selectFrom('suspended_licences')
    .selectAll()
    .where('licenceHash', 'in', licences)
    .execute();

  return drivers.map((driver) => {
    const person = related.find(({ userId }) => userId === driver.userId);
    const others = related.filter((other) => other !== person);
    const suspended = [...departed, ...others.filter(({ status }) => status === 'suspended')];
    return {
      ...toDriverProfile(driver),
      userId: driver.userId,
      name: person?.name ?? null,
      formerName: driver.formerName,
      email: person?.email ?? '',
      phone: person?.phone ?? null,
      blocked: Boolean(person?.blockedAt),
      ratingAvg: person ? ratingAvg(person) : null,
      trips: driver.trips,
      balance: person?.balance ?? 0,
      plateClashes: others
        .filter(({ plateKey }) => plateKey === driver.plateKey)
        .map(({ userId, name, status }) => ({ userId, name, status })),
      licenceWasSuspended: suspended.some(({ licenceHash }) => licenceHash === driver.licenceHash),
    };
  });
}
