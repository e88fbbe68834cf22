import type { Erasure, Identity } from '../../core/erasure';
import type { Db } from '../../database/open-database';
import { dropOldRowVersions } from '../../database/write-ahead-log';
import { startBackgroundJob } from '../../runtime/background-job';
import type { AccountsDeps } from './deps';
import { readIdentity } from './identity';

/** Enough for the usual account, and little enough to wait for. */
const STEPS_BEFORE_REPLY = 16;
const RESUME_EVERY_MS = 5000;

/** Part of the deletion's transaction, before anything is erased, so that the rest follows even after a crash. */
export async function openErasure(trx: Db, userId: string): Promise<Erasure> {
  const identity = await readIdentity(trx, userId);
  await trx
    .insertInto('erasures')
    .values({ userId, identifiers: JSON.stringify(identity) })
    .execute();
  return { userId, identity };
}

async function* stepsOf(ctx: AccountsDeps, erasure: Erasure): AsyncGenerator<void> {
  yield* ctx.eraseTraces(erasure);
  await ctx.db.deleteFrom('erasures').where('userId', '=', erasure.userId).execute();
  await dropOldRowVersions(ctx.db);
}

/** What is not done after a few steps is left to `resumeErasures`. */
export async function beginErasure(ctx: AccountsDeps, erasure: Erasure): Promise<void> {
  const steps = stepsOf(ctx, erasure);
  try {
    for (let step = 0; step < STEPS_BEFORE_REPLY && !(await steps.next()).done; step++)
      await ctx.clock.pause(0);
  } catch (err) {
    ctx.log.warn({ err }, 'A deleted account’s traces will be erased later');
  }
}

/** Takes each unfinished erasure from its start, whichever server began it. */
export function resumeErasures(ctx: AccountsDeps): void {
  let steps: AsyncGenerator<void> | undefined;
  startBackgroundJob(ctx.clock, RESUME_EVERY_MS, async () => {
    if (steps && !(await steps.next()).done) return true;
    const next = await ctx.db.selectFrom('erasures').selectAll().limit(1).executeTakeFirst();
    steps = next && stepsOf(ctx, { userId: next.userId, identity: JSON.parse(next.identifiers) as Identity });
    return steps !== undefined;
  });
}
