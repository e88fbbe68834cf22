import type { Db } from '../../database/open-database';
import type { DriverRow } from '../../database/tables/drivers';

/** Opens or closes the period of a driver whose row is locked. One who fell silent left when last heard. */
export async function recordOnlineTime(db: Db, driver: DriverRow, now: number): Promise<void> {
  const { userId: driverId, online, offlineReason, lastSeenAt } = driver;
  const open = await db
    .selectFrom('online_periods')
    .select('startedAt')
    .where('driverId', '=', driverId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
  if (online && !open) await db.insertInto('online_periods').values({ driverId, startedAt: now }).execute();
  if (online || !open) return;
  await db
    .updateTable('online_periods')
    .set({ endedAt: offlineReason === 'silence' ? Math.max(open.startedAt, lastSeenAt ?? now) : now })
    .where('driverId', '=', driverId)
    .where('endedAt', 'is', null)
    .execute();
}

/** The seconds online between two moments. */
export async function onlineSeconds(
  db: Db,
  driverId: string,
  { from, until }: { from: number; until: number },
  now: number,
): Promise<number> {
  const periods = db
    .selectFrom('online_periods')
    .select(['startedAt', 'endedAt'])
    .where('driverId', '=', driverId)
    .where('startedAt', '<', until);
  const overlapping = await periods
    .where('endedAt', '>', from)
    .unionAll(periods.where('endedAt', 'is', null))
    .execute();
  const ms = overlapping.map(({ startedAt, endedAt }) =>
    Math.max(0, Math.min(endedAt ?? now, until) - Math.max(startedAt, from)),
  );
  return Math.round(ms.reduce((sum, part) => sum + part, 0) / 1000);
}
