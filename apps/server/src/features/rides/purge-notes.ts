import { timing } from '@ride/contract';
import { startBackgroundJob } from '../../runtime/background-job';
import type { RidesDeps } from './deps';

const PURGE_EVERY_MS = 60_000;
const NOTES_AT_ONCE = 200;

/** A rider's note is kept as long as pings and messages. */
export function startPurgingNotes({ clock, db }: RidesDeps): void {
  startBackgroundJob(clock, PURGE_EVERY_MS, async () => {
    const expired = db
      .selectFrom('rides')
      .select('id')
      .where('note', 'is not', null)
      .where('requestedAt', '<', clock.now() - timing.pingRetentionMs)
      .limit(NOTES_AT_ONCE);
    const { numUpdatedRows } = await db
      .updateTable('rides')
      .set({ note: null })
      .where('id', 'in', expired)
      .executeTakeFirst();
    return Number(numUpdatedRows) === NOTES_AT_ONCE;
  });
}
