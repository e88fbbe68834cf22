import { isRefusal, type RouteArgs, sosPosition, type TimedPoint } from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { RideRow } from '../../database/tables/rides';
import { transact, type Tx } from '../../database/transact';
import { findRide, lockRide, sideOf } from '../rides/ride-rows';
import type { SafetyDeps } from './deps';
import { findReport, toReports } from './report-view';
import { driverAtTheTime, openReport } from './reports';
import { locateSos } from './sos-position';
import { openLink } from './trip-links';

/** Over all of a person's rides. Beyond it the newest is brought up to date, so nobody can fill the list. */
const MOST_OPEN = 3;
/** A repeat that follows sooner is stored, but sounds no new alarm. */
const ALARM_GAP_MS = 10_000;

const NOBODY = {
  reporterName: null,
  reporterPhone: null,
  emergencyContact: null,
  reporterRole: null,
  rider: null,
  driver: null,
};

interface Sos {
  reporterId: string;
  rideId: string;
  key: string;
  position: TimedPoint | null;
  tappedAt: number;
}

/** Brings an open SOS up to date, and returns its id. Null if this one needs a report of its own. */
async function repeatSos(ctx: SafetyDeps, tx: Tx, ride: RideRow, sos: Sos): Promise<string | null> {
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
  // A repeat keeps the driver that the SOS was first about. The ride's record has any later one.
  const isKnown = report.rideId === rideId && report.driverId !== null;
  await tx.db
    .updateTable('safety_reports')
    .set(isKnown ? {} : await driverAtTheTime(tx.db, ride, sos))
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
  const known = {
    id: ctx.random.id(),
    rideId,
    reporterId,
    category: 'sos',
    text: '',
    positionAt: position?.at ?? null,
    status: 'open',
    createdAt: ctx.clock.now(),
    repeatedAt: null,
    answer: null,
    answeredAt: null,
  } as const;
  const point = position && { lat: position.lat, lng: position.lng };
  const [report] = await driverAtTheTime(ctx.db, ride, sos)
    .then((driver) => toReports(ctx.db, [{ ...known, ...driver, lat: null, lng: null, ...point }]))
    .catch(() => [{ ...known, ...NOBODY, position: point }]);
  ctx.realtime.toOperators('report.raised', { ...report, unsaved: true });
}

function toSos(ctx: SafetyDeps, input: RouteArgs<'raiseSos'>, reporterId: string): Sos {
  const position = input.position && { ...input.position, at: ctx.clock.now() - input.positionAgeMs };
  const { rideId, key, tapAgeMs } = input;
  // With the ride in it, a key that was used on another ride still raises this SOS.
  return { reporterId, rideId, key: `sos:${rideId}:${key}`, position, tappedAt: ctx.clock.now() - tapAgeMs };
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
        (await repeatSos(ctx, tx, ride, sos)) ??
        (await openReport(ctx, tx, { ...sos, category: 'sos', text: '' }));
      return { reportId, tripUrl };
    });
  } catch (error) {
    // The phone is still refused, so that it sends the SOS again until it is stored.
    if (!isRefusal(error)) await announceUnsaved(ctx, sent);
    throw error;
  }
};
