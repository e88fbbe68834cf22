import { Refusal, type RouteReply, type SafetyReport, type TimedPoint } from '@ride/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Core } from '../../core/core';
import type { Db } from '../../database/open-database';
import { pastCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import type { Tables } from '../../database/tables';
import type { SafetyTables } from '../../database/tables/safety';
import { transact, type Tx } from '../../database/transact';
import { logAction } from '../action-log/log-action';
import type { SafetyDeps } from './deps';
import { eraseOnClosing } from './erase-reports';

/** Above any time, so every SOS outranks every other report. */
export const SOS_RANK = 1e14;

export interface NewReport extends Pick<SafetyReport, 'reporterId' | 'rideId' | 'category' | 'text'> {
  key: string;
  position?: TimedPoint | null;
}

type ReportDeps = Pick<Core, 'clock' | 'random' | 'realtime'>;

type Row = SafetyTables['safety_reports'] & { name: string | null; phone: string | null };

function toReport(row: Row): SafetyReport {
  const { id, rideId, reporterId, category, text, lat, lng, positionAt, status, createdAt } = row;
  const position = lat === null || lng === null ? null : { lat, lng };
  const reporter = { reporterId, reporterName: row.name, reporterPhone: row.phone };
  return {
    id,
    rideId,
    ...reporter,
    category,
    text,
    position,
    positionAt: position && positionAt,
    status,
    createdAt,
    repeatedAt: row.repeatedAt,
  };
}

function selectReports(db: Db): SelectQueryBuilder<Tables, 'safety_reports' | 'users', Row> {
  return db
    .selectFrom('safety_reports')
    .innerJoin('users', 'users.id', 'reporterId')
    .selectAll('safety_reports')
    .select(['name', 'phone']);
}

export async function findReport(db: Db, id: string): Promise<SafetyReport> {
  const row = await selectReports(db)
    .where('safety_reports.id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return toReport(row);
}

/** Returns the report's id. A repeated key gives the first report, and alerts nobody again. */
export async function openReport(
  ctx: ReportDeps,
  tx: Tx,
  { position, ...report }: NewReport,
): Promise<string> {
  const createdAt = ctx.clock.now();
  const rank = createdAt + (report.category === 'sos' ? SOS_RANK : 0);
  const newId = ctx.random.id();
  const { id } = await tx.db
    .insertInto('safety_reports')
    .values({
      ...report,
      id: newId,
      lat: position?.lat,
      lng: position?.lng,
      positionAt: position?.at,
      status: 'open',
      createdAt,
      rank,
    })
    .onConflict((conflict) => conflict.columns(['reporterId', 'key']).doUpdateSet({ key: report.key }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (id === newId) {
    const raised = await findReport(tx.db, id);
    tx.afterCommit(() => ctx.realtime.toOperators('report.raised', raised));
  }
  return id;
}

export async function reportMismatch(
  ctx: ReportDeps,
  tx: Tx,
  rideId: string,
  reporterId: string,
): Promise<void> {
  const text = 'The rider cancelled because the driver or the vehicle did not match.';
  await openReport(ctx, tx, {
    reporterId,
    rideId,
    category: 'driver_mismatch',
    text,
    key: `cancel:${rideId}`,
  });
}

export async function listReports(
  db: Db,
  status: SafetyReport['status'],
  cursor?: string,
): Promise<RouteReply<'listReports'>> {
  const rows = await selectReports(db)
    .where('status', '=', status)
    .where(pastCursor(cursor, ['rank', 'safety_reports.id']))
    .orderBy('rank', 'desc')
    .orderBy('safety_reports.id', 'desc')
    .limit(ROWS_FOR_PAGE)
    .execute();
  const { items, nextCursor } = toPage(rows, ({ rank, id }) => [rank, id]);
  return { items: items.map(toReport), nextCursor };
}

export function setReportStatus(
  ctx: SafetyDeps,
  operatorId: string,
  id: string,
  status: SafetyReport['status'],
): Promise<SafetyReport> {
  return transact(ctx, async (tx) => {
    const changed = await tx.db
      .updateTable('safety_reports')
      .set({ status })
      .where('id', '=', id)
      .where('status', '!=', status)
      .returning('reporterId')
      .executeTakeFirst();
    if (changed) {
      const action = status === 'closed' ? 'report.closed' : 'report.reopened';
      await logAction(ctx, tx.db, { operatorId, action, targetId: id });
      if (status === 'closed') await eraseOnClosing(tx, id, changed.reporterId);
    }
    return findReport(tx.db, id);
  });
}
