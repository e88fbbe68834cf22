import type { RouteReply } from '@ride/contract';
import { expiringLicences } from '../drivers/licences';
import { SOS_RANK } from '../safety/reports';
import type { BackOfficeDeps } from './deps';
import { queuedRides } from './ride-list';

const COUNT_LIMIT = 100;

async function countOf(query: { limit(rows: number): { execute(): Promise<unknown[]> } }): Promise<number> {
  return (await query.limit(COUNT_LIMIT).execute()).length;
}

export async function readOverview(
  ctx: Pick<BackOfficeDeps, 'city' | 'clock' | 'db' | 'rideOptions'>,
): Promise<RouteReply<'getOverview'>> {
  const { db, rideOptions } = ctx;
  const openReports = db.selectFrom('safety_reports').select('id').where('status', '=', 'open');
  return {
    pendingDrivers: await countOf(
      db.selectFrom('driver_profiles').select('userId').where('status', '=', 'pending'),
    ),
    openReports: await countOf(openReports),
    openSos: await countOf(openReports.where('rank', '>=', SOS_RANK)),
    flaggedRides: await countOf(queuedRides(db, 'flagged')),
    feesToRefund: await countOf(queuedRides(db, 'refunds')),
    lowRatings: await countOf(queuedRides(db, 'ratings')),
    expiringLicences: await countOf(expiringLicences(ctx).select('userId')),
    faresConfirmed: rideOptions.areFaresConfirmed,
  };
}
