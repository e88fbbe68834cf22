import { limits, Refusal, type ReportAnswer, type RouteReply, type SafetyReport } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { pastCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import type { SafetyTables } from '../../database/tables/safety';

type Row = SafetyTables['safety_reports'];

/** Names and phones are today's, since it is today that the operator must reach these people. */
export async function toReports(
  db: Db,
  rows: Omit<Row, 'key' | 'rank' | 'textOnceClosed'>[],
): Promise<SafetyReport[]> {
  if (rows.length === 0) return [];
  const rideIds = rows.map(({ rideId }) => rideId ?? '');
  const rides = await db.selectFrom('rides').select(['id', 'riderId']).where('id', 'in', rideIds).execute();
  const userIds = [
    ...rows.flatMap(({ reporterId, driverId }) => [reporterId, driverId ?? '']),
    ...rides.map(({ riderId }) => riderId),
  ];
  const users = await db
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'emergencyContact'])
    .where('id', 'in', userIds)
    .execute();

  return rows.map((row) => {
    const { id, rideId, reporterId, category, text, lat, lng, status, createdAt, repeatedAt } = row;
    const riderId = rides.find((ride) => ride.id === rideId)?.riderId;
    const [reporter, rider, driver] = [reporterId, riderId, row.driverId].map((userId) =>
      users.find((user) => user.id === userId),
    );
    const position = lat === null || lng === null ? null : { lat, lng };
    return {
      id,
      rideId,
      reporterId,
      reporterName: reporter?.name ?? null,
      reporterPhone: reporter?.phone ?? null,
      emergencyContact: reporter?.emergencyContact ?? null,
      reporterRole: rider ? (rider === reporter ? 'rider' : 'driver') : null,
      rider: rider ? { id: rider.id, name: rider.name, phone: rider.phone } : null,
      driver: driver ? { id: driver.id, name: driver.name, phone: driver.phone, plate: row.plate } : null,
      category,
      text,
      position,
      positionAt: position && row.positionAt,
      status,
      createdAt,
      repeatedAt,
      answer: row.answer,
      answeredAt: row.answeredAt,
    };
  });
}

export async function findReport(db: Db, id: string): Promise<SafetyReport> {
  const row = await db
    .selectFrom('safety_reports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return (await toReports(db, [row]))[0];
}

export async function readRideReports(db: Db, rideId: string): Promise<SafetyReport[]> {
  const rows = db.selectFrom('safety_reports').selectAll().where('rideId', '=', rideId);
  return toReports(db, await rows.orderBy('createdAt').execute());
}

export async function listReports(
  db: Db,
  status: SafetyReport['status'],
  cursor?: string,
): Promise<RouteReply<'listReports'>> {
  const rows = await db
    .selectFrom('safety_reports')
    .selectAll()
    .where('status', '=', status)
    .where(pastCursor(cursor, ['rank', 'id']))
    .orderBy('rank', 'desc')
    .orderBy('id', 'desc')
    .limit(ROWS_FOR_PAGE)
    .execute();
  const { items, nextCursor } = toPage(rows, ({ rank, id }) => [rank, id]);
  return { items: await toReports(db, items), nextCursor };
}

export function listAnswers(db: Db, reporterId: string): Promise<ReportAnswer[]> {
  return db
    .selectFrom('safety_reports')
    .select(['id', 'rideId', 'category', 'text', 'answer', 'answeredAt'])
    .where('reporterId', '=', reporterId)
    .where('answeredAt', 'is not', null)
    .orderBy('answeredAt', 'desc')
    .limit(limits.pageSize)
    .$narrowType<{ answer: string; answeredAt: number }>()
    .execute();
}
