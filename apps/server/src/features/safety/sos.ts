import { isRefusal, type RouteArgs, type SafetyReport, sosPosition, type TimedPoint } from '@ride/contract';
import type { Handler } from '../../core/feature';
import { transact, type Tx } from '../../database/transact';
import { getAccountRow } from '../accounts/users';
import { findRide, lockRide, sideOf } from '../rides/ride-rows';
import type { SafetyDeps } from './deps';
import { findReport, openReport } from './reports';
import { locateSos } from './sos-position';
import { openLink } from './trip-links';

/** Over all of a person's rides. Beyond it the newest is brought up to date, so nobody can fill the list. */
const MOST_OPEN = 3;
/** A repeat that follows sooner is stored, but sounds no new alarm. */
const ALARM_GAP_MS = 10_000;

interface Sos {
  reporterId: string;
  rideId: string;
  key: string;
  position: TimedPoint | null;
}

/** Brings an open SOS up to date, and returns its id. Null if this one needs a report of its own. */
async function repeatSos(ctx: SafetyDeps, tx: Tx, sos: Sos): Promise<string | null> {
  const own = tx.db.selectFrom('safety_reports').selectAll().where('reporterId', '=', sos.reporterId);
  const delivered = await own.where('key', '=', sos.key).executeTakeFirst();
  if (delivered) return delivered.id;
  const open = await own
    .where('category', '=', 'sos')
    .where('status', '=', 'open')
    .orderBy('createdAt', 'desc')
    .limit(MOST_OPEN)
    .execute();
  const report = open.find(({ rideId }) => rideId === sos.rideId) ?? (open.length === MOST_OPEN && open[0]);
  if (!report) return null;

  const now = ctx.clock.now();
  const { position, key, rideId } = sos;
  const fresher = position && position.at >= (report.positionAt ?? 0) ? position : undefined;
  await tx.db
    .updateTable('safety_reports')
    .set({ key, rideId, repeatedAt: now, lat: fresher?.lat, lng: fresher?.lng, positionAt: fresher?.at })
    .where('id', '=', report.id)
    .execute();
  if (now - (report.repeatedAt ?? report.createdAt) >= ALARM_GAP_MS) {
    const repeated = await findReport(tx.db, report.id);
    tx.afterCommit(() => ctx.realtime.toOperators('report.raised', repeated));
  }
  return report.id;
}

/** Tells the open consoles without writing anything. A full disk can still be read; failing that, memory has the ride. */
async function announceUnsaved(ctx: SafetyDeps, sos: Sos): Promise<void> {
  const { reporterId, rideId } = sos;
  const live = ctx.liveRides.get(rideId);
  const ride = live ? { ...live, formerDriverId: null } : await findRide(ctx.db, rideId);
  const isInside = sideOf(ride, reporterId) === 'driver' || ride.startedAt !== null;
  const vehicle = live?.driverId && isInside ? ctx.fleet.get(live.driverId) : undefined;
  const position = sosPosition(sos.position, vehicle ?? null);
  const reporter = await getAccountRow(ctx.db, reporterId).catch(() => undefined);
  const report: SafetyReport = {
    id: ctx.random.id(),
    rideId,
    reporterId,
    reporterName: reporter?.name ?? null,
    reporterPhone: reporter?.phone ?? null,
    category: 'sos',
    text: '',
    position: position && { lat: position.lat, lng: position.lng },
    positionAt: position?.at ?? null,
    status: 'open',
    createdAt: ctx.clock.now(),
    repeatedAt: null,
    unsaved: true,
  };
  ctx.realtime.toOperators('report.raised', report);
}

function toSos(ctx: SafetyDeps, input: RouteArgs<'raiseSos'>, reporterId: string): Sos {
  const position = input.position && { ...input.position, at: ctx.clock.now() - input.positionAgeMs };
  return { reporterId, rideId: input.rideId, key: `sos:${input.key}`, position };
}

/** Taken after the ride's end too: an SOS may have waited for the network. */
export const raiseSos: Handler<'raiseSos', SafetyDeps> = async (ctx, input, user) => {
  const sent = toSos(ctx, input, user.id);
  try {
    return await transact(ctx, async (tx) => {
      const ride = await lockRide(tx, sent.rideId);
      const tripUrl = await openLink(ctx, tx, ride, user.id);
      const sos = { ...sent, position: await locateSos(ctx, tx.db, ride, user.id, sent.position) };
      const reportId =
        (await repeatSos(ctx, tx, sos)) ?? (await openReport(ctx, tx, { ...sos, category: 'sos', text: '' }));
      return { reportId, tripUrl };
    });
  } catch (error) {
    // The phone is still refused, so that it sends the SOS again until it is stored.
    if (!isRefusal(error)) await announceUnsaved(ctx, sent);
    throw error;
  }
};
