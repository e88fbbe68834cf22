import type { Db } from '../../database/open-database';
import { findActiveRide } from '../../shared/ride-queries';

/** Long enough to see the fare, take the cash, and deliver an SOS that waited for the network. */
const AFTER_TRIP_MS = 10 * 60_000;

/** Whether a blocked user is on the trip that the block found them on, or has only just ended it. */
export async function isFinishingTrip(
  db: Db,
  userId: string,
  blockedAt: number,
  now: number,
): Promise<boolean> {
  if ((await findActiveRide(db, userId))?.status === 'in_progress') return true;
  for (const role of ['riderId', 'driverId'] as const) {
    const last = await db
      .selectFrom('rides')
      .select(['startedAt', 'completedAt', 'cancelledAt'])
      .where(role, '=', userId)
      .orderBy('requestedAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    const endedAt = last?.startedAt && (last.completedAt ?? last.cancelledAt);
    if (endedAt && endedAt > blockedAt && now - endedAt <= AFTER_TRIP_MS) return true;
  }
  return false;
}
