import type { Erasure } from '../../core/erasure';
import { inBatches } from '../../database/batches';
import { lockRows } from '../../database/portable';
import { transact, type Tx } from '../../database/transact';
import { rideRoles } from '../../shared/ride-queries';
import { uniqueIdentifiers } from '../accounts/identity';
import { mentionRedactor, type Redactor } from '../accounts/mentions';
import { lockUserRow } from '../accounts/users';
import type { SafetyDeps } from './deps';

// An open report stays whole, for the operator who is dealing with it.

const REPORTS_AT_ONCE = 100;

/** A deleted user's own words and position. */
export async function clearClosedReports({ db }: Tx, reporterId: string): Promise<void> {
  await db
    .updateTable('safety_reports')
    .set({ text: '', lat: null, lng: null })
    .where('reporterId', '=', reporterId)
    .where('status', '=', 'closed')
    .execute();
}

async function redactReport({ db }: Tx, id: string, redact: Redactor): Promise<void> {
  const { status, text, textOnceClosed } = await db
    .selectFrom('safety_reports')
    .selectAll()
    .where('id', '=', id)
    .$call(lockRows(db))
    .executeTakeFirstOrThrow();
  await db
    .updateTable('safety_reports')
    .set(status === 'open' ? { textOnceClosed: redact(textOnceClosed ?? text) } : { text: redact(text) })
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
      .select(['report.id', 'text', ...rideRoles])
      .where('report.id', '>', last?.id ?? '')
      .orderBy('report.id'),
  );
  for await (const reports of batches) {
    for (const report of reports) {
      const redact = rideRoles.some((role) => report[role] === userId) ? onTheirRide : elsewhere;
      if (redact(report.text) !== report.text)
        await transact(ctx, (tx) => redactReport(tx, report.id, redact));
    }
    yield;
  }
}

/** Carries out what deletions had to leave while the report was open. */
export async function eraseOnClosing(tx: Tx, id: string, reporterId: string): Promise<void> {
  await tx.db
    .updateTable('safety_reports')
    .set(({ fn }) => ({ text: fn.coalesce('textOnceClosed', 'text'), textOnceClosed: null }))
    .where('id', '=', id)
    .execute();
  // Waits for a deletion that is under way, which still sees the report as open.
  const reporter = await lockUserRow(tx.db, reporterId);
  if (reporter?.deletedAt) await clearClosedReports(tx, reporterId);
}
