import type { Handler } from '../../core/feature';
import { readCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import type { ActionLogDeps } from './deps';
import { readDetail } from './detail';

/** Names are joined in and never stored, so the log follows a change of name and a deletion. */
export const listActions: Handler<'listActions', ActionLogDeps> = async ({ db }, { cursor }) => {
  let page = db.selectFrom('operator_actions').selectAll().orderBy('id', 'desc').limit(ROWS_FOR_PAGE);
  if (cursor) page = page.where('id', '<', readCursor(cursor).rank);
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
    .select(['person.id as personId', 'person.name', 'person.email'])
    .select((eb) => eb.fn.coalesce('rides.id', 'report.rideId').as('rideId'))
    .orderBy('entry.id', 'desc')
    .execute();
  const { items, nextCursor } = toPage(rows, (row) => [row.id, '']);
  return {
    items: items.map(({ id, operatorEmail, personId, name, email, ...entry }) => ({
      ...entry,
      ...readDetail(entry.action, entry.detail),
      id: String(id),
      operatorEmail: operatorEmail ?? '',
      person: personId === null ? null : { id: personId, name, email },
    })),
    nextCursor,
  };
};
