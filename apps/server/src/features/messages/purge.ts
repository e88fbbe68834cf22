import { timing } from '@ride/contract';
import type { Erasure } from '../../core/erasure';
import { startBackgroundJob } from '../../runtime/background-job';
import { allRidesOf } from '../../shared/ride-queries';
import type { MessagesDeps } from './deps';

const PURGE_EVERY_MS = 60_000;
const ROWS_AT_ONCE = 200;
const RIDES_AT_ONCE = 100;

/** Messages are kept as long as pings. A ride's go together, so that no half of a conversation is left. */
export function startPurgingMessages({ clock, db }: MessagesDeps): void {
  startBackgroundJob(clock, PURGE_EVERY_MS, async () => {
    const expired = db
      .selectFrom('ride_messages')
      .select('rideId')
      .where('sentAt', '<', clock.now() - timing.pingRetentionMs)
      .orderBy('sentAt')
      .limit(ROWS_AT_ONCE);
    const { numDeletedRows } = await db
      .deleteFrom('ride_messages')
      .where('rideId', 'in', expired)
      .executeTakeFirst();
    return Number(numDeletedRows) >= ROWS_AT_ONCE;
  });
}

/** Both sides of the user's conversations, since what was written to them is about them too. */
export async function* eraseMessages({ db }: MessagesDeps, { userId }: Erasure): AsyncGenerator<void> {
  for await (const { role, rideIds } of allRidesOf(db, userId, RIDES_AT_ONCE)) {
    const ofRides = db.deleteFrom('ride_messages').where('rideId', 'in', rideIds);
    await (role === 'riderId' ? ofRides : ofRides.where('driverId', '=', userId)).execute();
    yield;
  }
}
