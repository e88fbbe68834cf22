import type { Erasure } from '../../core/erasure';
import { inBatches } from '../../database/batches';
import type { Db } from '../../database/open-database';
import { lockRows } from '../../database/portable';
import type { SafetyTables } from '../../database/tables/safety';
import { transact, type Tx } from '../../database/transact';
import { rideRoles } from '../../shared/ride-queries';
import { uniqueIdentifiers } from '../accounts/identity';
import { mentionRedactor, type Redactor } from '../accounts/mentions';
import { lockUserRow } from '../accounts/users';
import type { SafetyDeps } from './deps';

// An open report stays whole, for the operator who is dealing with it.

const REPORTS_AT_ONCE = 100;

/** A deleted user's own words, position and plate, and what they were answered. */
export async function clearClosedReports({ db }: Tx, userId: string): Promise<void> {
  const closed = db.updateTable('safety_reports').where('status', '=', 'closed');
  await closed
    .set({ text: '', lat: null, lng: null, answer: null, answeredAt: null })
    .where('reporterId', '=', userId)
    .execute();
  await closed.set({ plate: null }).where('driverId', '=', userId).execute();
}

export async function reportIdsOf(db: Db, column: 'reporterId' | 'rideId', ids: string[]): Promise<string[]> {
  const reports = await db.selectFrom('safety_reports').select('id').where(column, 'in', ids).execute();
  return reports.map(({ id }) => id);
}

async function redactReport({ db }: Tx, id: string, redact: Redactor): Promise<void> {
  const { status, text, textOnceClosed, answer } = await db
    .selectFrom('safety_reports')
    .selectAll()
    .where('id', '=', id)
    .$call(lockRows(db))
    .executeTakeFirstOrThrow();
  await db
    .updateTable('safety_reports')
    .set(status === 'open' ? { textOnceClosed: redact(textOnceClosed ?? text) } : { text: redact(text) })
    .set({ answer: answer && redact(answer) })
    .where('id', '=', id)
    .execute();
}

/** A report need not be about a ride, so every one is read. */
export async function* redactReports(ctx: SafetyDeps, { userId, identity }: Erasure): AsyncGenerator<void> {
  const { country } = ctx.city.info;
  const onTheirRide = mentionRedactor(identity, country);
  const elsewhere = mentionRedactor(await uniqueIdentifiers(ctx.db, identity), country);
  const batches = inBatches(REPORTS_AT_ONCE, (last?: { id: string }) =>
    ctx.db
      .selectFrom('safety_reports as report')
      .leftJoin('rides', 'rides.id', 'rideId')
      .select(['report.id', 'text', 'answer', ...rideRoles.map((role) => `rides.${role}` as const)])
      .where('report.id', '>', last?.id ?? '')
      .orderBy('report.id'),
  );
  for await (const reports of batches) {
    for (const report of reports) {
      const redact = rideRoles.some((role) => report[role] === userId) ? onTheirRide : elsewhere;
      if ([report.text, report.answer ?? ''].some((text) => redact(text) !== text))
        await transact(ctx, (tx) => redactReport(tx, report.id, redact));
    }
    yield;
  }
}

/** Carries out what deletions had to leave while the report was open. */
export async function eraseOnClosing(
  tx: Tx,
  { id, reporterId, driverId }: SafetyTables['safety_reports'],
): Promise<void> {
  await tx.db
    .updateTable('safety_reports')
    .set(({ fn }) => ({ text: fn.coalesce('textOnceClosed', 'text'), textOnceClosed: null }))
    .where('id', '=', id)
    .execute();
  // Waits for a deletion that is under way, which still sees the report as open.
  for (const userId of new Set([reporterId, driverId ?? reporterId])) {
    if ((await lockUserRow(tx.db, userId))?.deletedAt) await clearClosedReports(tx, userId);
  }
}
