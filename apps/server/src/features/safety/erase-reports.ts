import type { Context } from '../../context';
import { inBatches } from '../../database/batches';
import { lockRows } from '../../database/portable';
import { transact, type Tx } from '../../database/transact';
import type { Erasure } from '../accounts/erasures';
import { tellingParts } from '../accounts/identity';
import { type Blanker, mentionBlanker } from '../accounts/mentions';
import { lockUserRow } from '../accounts/users';
import { rideRoles } from '../rides/history';

// An open report stays whole, for the operator who is dealing with it.

const REPORTS_AT_ONCE = 100;

/** A deleted user's own words and position. */
export async function blankClosedReports({ db }: Tx, reporterId: string): Promise<void> {
  await db
    .updateTable('safety_reports')
    .set({ text: '', lat: null, lng: null })
    .where('reporterId', '=', reporterId)
    .where('status', '=', 'closed')
    .execute();
}

async function blankReport({ db }: Tx, id: string, blank: Blanker): Promise<void> {
  const { status, text, textOnceClosed } = await db
    .selectFrom('safety_reports')
    .selectAll()
    .where('id', '=', id)
    .$call(lockRows(db))
    .executeTakeFirstOrThrow();
  await db
    .updateTable('safety_reports')
    .set(status === 'open' ? { textOnceClosed: blank(textOnceClosed ?? text) } : { text: blank(text) })
    .where('id', '=', id)
    .execute();
}

/** A report need not be about a ride, so every one is read. */
export async function* blankMentionsInReports(
  ctx: Context,
  { userId, identity }: Erasure,
): AsyncGenerator<void> {
  const { country } = ctx.city.info;
  const onTheirRide = mentionBlanker(identity, country);
  const elsewhere = mentionBlanker(await tellingParts(ctx.db, identity), country);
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
      const blank = rideRoles.some((role) => report[role] === userId) ? onTheirRide : elsewhere;
      if (blank(report.text) !== report.text) await transact(ctx, (tx) => blankReport(tx, report.id, blank));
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
  if (reporter?.deletedAt) await blankClosedReports(tx, reporterId);
}
