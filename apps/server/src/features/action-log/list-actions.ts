import type { OperatorAction } from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { Db } from '../../database/open-database';
import { readCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import type { ActionLogDeps } from './deps';
import { readDetail } from './detail';

/** The calls to the gateway behind these refunds that have not gone through. */
async function readUnpaid(
  db: Db,
  entries: { targetId: string | null; adjustmentId: string | null }[],
): Promise<(adjustmentId: string | null) => OperatorAction['unpaid']> {
  const rideIds = entries.flatMap(({ targetId, adjustmentId }) => (adjustmentId && targetId) || []);
  if (rideIds.length === 0) return () => null;
  const calls = await db
    .selectFrom('payment_operations')
    .select(['adjustmentId', 'state', 'amount'])
    .where('rideId', 'in', rideIds)
    .execute();
  return (id) => {
    const own = calls.filter(({ adjustmentId, state }) => id && adjustmentId === id && state !== 'succeeded');
    const total = (state: string): number =>
      own.reduce((sum, call) => sum + (call.state === state ? call.amount : 0), 0);
    return own.length > 0 ? { pending: total('pending'), declined: total('failed') } : null;
  };
}

/** Names are joined in and never stored, so the log follows a change of name and a deletion. */
export const listActions: Handler<'listActions', ActionLogDeps> = async ({ db }, { cursor, ...filters }) => {
  let page = db.selectFrom('operator_actions').selectAll().orderBy('id', 'desc').limit(ROWS_FOR_PAGE);
  if (cursor) page = page.where('id', '<', readCursor(cursor).rank);
  for (const column of ['action', 'operatorId', 'targetId'] as const) {
    const wanted = filters[column];
    if (wanted) page = page.where(column, '=', wanted);
  }
  const rows = await db
    .selectFrom(page.as('entry'))
    .leftJoin('users as operator', 'operator.id', 'entry.operatorId')
    .leftJoin('rides', 'rides.id', 'entry.targetId')
    .leftJoin('safety_reports as report', 'report.id', 'entry.targetId')
    .leftJoin('users as person', (join) =>
      join.on((eb) =>
        eb('person.id', '=', eb.fn.coalesce('rides.riderId', 'report.reporterId', 'entry.targetId')),
      ),
    )
    .selectAll('entry')
    .select(['operator.email as operatorEmail', 'operator.name as operatorName'])
    .select(['person.id as personId', 'person.name', 'person.email', 'report.id as reportId'])
    .select((eb) => eb.fn.coalesce('rides.id', 'report.rideId').as('rideId'))
    .orderBy('entry.id', 'desc')
    .execute();
  const { items, nextCursor } = toPage(rows, (row) => [row.id, '']);
  const unpaidOf = await readUnpaid(db, items);
  return {
    items: items.map(({ id, operatorEmail, personId, name, email, adjustmentId, ...entry }) => ({
      ...entry,
      ...readDetail(entry.action, entry.detail),
      id: String(id),
      unpaid: unpaidOf(adjustmentId),
      operatorEmail: operatorEmail ?? '',
      person: personId === null ? null : { id: personId, name, email },
    })),
    nextCursor,
  };
};
