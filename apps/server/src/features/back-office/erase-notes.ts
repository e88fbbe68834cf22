import type { Erasure } from '../../core/erasure';
import { transact } from '../../database/transact';
import { allRidesOf } from '../../shared/ride-queries';
import { uniqueIdentifiers } from '../accounts/identity';
import { mentionRedactor } from '../accounts/mentions';
import { eraseLoggedNotes, redactLoggedNotes } from '../action-log/erase-notes';
import { redactRejectReasons } from '../drivers/review-handlers';
import { eraseAdjustmentNotes, redactAdjustmentNotes } from '../payments/adjustments';
import { reportIdsOf } from '../safety/erase-reports';
import type { BackOfficeDeps } from './deps';

const RIDES_AT_ONCE = 100;

/** What operators typed about a person or their rides goes. Who did what, and the amounts, stay. */
export async function* eraseNotes(ctx: BackOfficeDeps, { userId, identity }: Erasure): AsyncGenerator<void> {
  await transact(ctx, async ({ db }) =>
    eraseLoggedNotes(db, [userId, ...(await reportIdsOf(db, 'reporterId', [userId]))]),
  );
  for await (const { rideIds } of allRidesOf(ctx.db, userId, RIDES_AT_ONCE)) {
    await transact(ctx, async ({ db }) =>
      eraseAdjustmentNotes(
        db,
        rideIds,
        await eraseLoggedNotes(db, [...rideIds, ...(await reportIdsOf(db, 'rideId', rideIds))]),
      ),
    );
    yield;
  }
  // A note about someone else may name this person too.
  const redact = mentionRedactor(await uniqueIdentifiers(ctx.db, identity), ctx.city.info.country);
  yield* redactLoggedNotes(ctx, redact);
  yield* redactAdjustmentNotes(ctx, redact);
  yield* redactRejectReasons(ctx, redact);
}
