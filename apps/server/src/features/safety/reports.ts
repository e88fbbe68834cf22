import {
  assertSameRequest,
  assertSeen,
  digestOf,
  Refusal,
  revisionOf,
  type SafetyReport,
  type TimedPoint,
} from '@ride/contract';
import type { Core } from '../../core/core';
import type { Handler } from '../../core/feature';
import type { Db } from '../../database/open-database';
import { lockRows } from '../../database/portable';
import type { RideRow } from '../../database/tables/rides';
import type { SafetyTables } from '../../database/tables/safety';
import { transact, type Tx } from '../../database/transact';
import { lockUser } from '../accounts/users';
import { logAction } from '../action-log/log-action';
import { findDriver } from '../drivers/profiles';
import { findRide } from '../rides/ride-rows';
import type { SafetyDeps } from './deps';
import { eraseOnClosing } from './erase-reports';
import { findReport } from './report-view';

/** Above any time, so every SOS outranks every other report. */
export const SOS_RANK = 1e14;

export interface NewReport extends Pick<SafetyReport, 'reporterId' | 'rideId' | 'category' | 'text'> {
  key: string;
  position?: TimedPoint | null;
  /** When it was raised, if it may have waited for the network since. */
  tappedAt?: number;
}

type ReportDeps = Pick<Core, 'clock' | 'random' | 'realtime'>;

type Row = SafetyTables['safety_reports'];

/** The driver whom a report is from or about, who may have left the ride since. */
export async function driverAtTheTime(
  db: Db,
  ride: Pick<RideRow, 'riderId' | 'driverId' | 'formerDriverId' | 'acceptedAt'>,
  { reporterId, tappedAt = Infinity }: Pick<NewReport, 'reporterId' | 'tappedAt'>,
): Promise<Pick<Row, 'driverId' | 'plate'>> {
  const hadAccepted = ride.driverId !== null && tappedAt >= (ride.acceptedAt ?? 0);
  const ridersDriver = hadAccepted ? ride.driverId : (ride.formerDriverId ?? ride.driverId);
  const driverId = reporterId === ride.riderId ? ridersDriver : reporterId;
  const driver = driverId ? await findDriver(db, driverId) : undefined;
  return { driverId, plate: driver?.plate ?? null };
}

/** Returns the report's id. A repeated key gives the first report, and alerts nobody again. */
export async function openReport(
  ctx: ReportDeps,
  tx: Tx,
  { position, tappedAt, ...report }: NewReport,
): Promise<string> {
  const createdAt = ctx.clock.now();
  const rank = createdAt + (report.category === 'sos' ? SOS_RANK : 0);
  const newId = ctx.random.id();
  const ride = report.rideId ? await findRide(tx.db, report.rideId) : null;
  const { id, ...stored } = await tx.db
    .insertInto('safety_reports')
    .values({
      ...report,
      ...(ride && (await driverAtTheTime(tx.db, ride, { ...report, tappedAt }))),
      id: newId,
      lat: position?.lat,
      lng: position?.lng,
      positionAt: position?.at,
      status: 'open',
      createdAt,
      rank,
    })
    .onConflict((conflict) => conflict.columns(['reporterId', 'key']).doUpdateSet({ key: report.key }))
    .returning(['id', 'rideId', 'category', 'text'])
    .executeTakeFirstOrThrow();
  const asked = ({ rideId, category, text }: typeof stored): string => digestOf(rideId, category, text);
  if (report.category !== 'sos') assertSameRequest(asked(stored), asked(report));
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

async function lockSeenReport({ db }: Tx, id: string, seen: string | undefined): Promise<Row> {
  const report = await db
    .selectFrom('safety_reports')
    .selectAll()
    .where('id', '=', id)
    .$call(lockRows(db))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  assertSeen(seen, revisionOf.report(report));
  return report;
}

export const setReportStatus: Handler<'setReportStatus', SafetyDeps> = (
  ctx,
  { reportId: id, status, note, seen },
  operator,
) =>
  transact(ctx, async (tx) => {
    const report = await lockSeenReport(tx, id, seen);
    if (report.status !== status) {
      await tx.db.updateTable('safety_reports').set({ status }).where('id', '=', id).execute();
      const action = status === 'closed' ? 'report.closed' : 'report.reopened';
      await logAction(ctx, tx.db, {
        operatorId: operator.id,
        action,
        targetId: id,
        detail: note || undefined,
      });
      if (status === 'closed') await eraseOnClosing(tx, report);
    }
    return findReport(tx.db, id);
  });

export const answerReport: Handler<'answerReport', SafetyDeps> = (
  ctx,
  { reportId: id, answer, seen },
  operator,
) =>
  transact(ctx, async (tx) => {
    const report = await lockSeenReport(tx, id, seen);
    // A deleted account could not read it, and nothing would erase it.
    await lockUser(tx.db, report.reporterId);
    if (report.answer !== answer) {
      await tx.db
        .updateTable('safety_reports')
        .set({ answer, answeredAt: ctx.clock.now() })
        .where('id', '=', id)
        .execute();
      await logAction(ctx, tx.db, { operatorId: operator.id, action: 'report.answered', targetId: id });
    }
    return findReport(tx.db, id);
  });
