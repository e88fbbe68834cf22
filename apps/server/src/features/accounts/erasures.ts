import type { Context } from '../../context';
import type { Db } from '../../database/open-database';
import { dropOldRowVersions } from '../../database/write-ahead-log';
import { startChore } from '../../runtime/chore';
import { type Identity, readIdentity } from './identity';

/** Enough for the usual account, and little enough to wait for. */
const STEPS_BEFORE_REPLY = 16;
const RESUME_EVERY_MS = 5000;

/** A deleted user whose traces are still being removed. */
export interface Erasure {
  userId: string;
  identity: Identity;
}

/** Part of the deletion's transaction, before anything is erased, so that the rest follows even after a crash. */
export async function openErasure(trx: Db, userId: string): Promise<Erasure> {
  const identity = await readIdentity(trx, userId);
  await trx
    .insertInto('erasures')
    .values({ userId, identifiers: JSON.stringify(identity) })
    .execute();
  return { userId, identity };
}

async function* stepsOf(ctx: Context, erasure: Erasure): AsyncGenerator<void> {
  for (const feature of ctx.features) yield* feature.eraseTraces?.(ctx, erasure) ?? [];
  await ctx.db.deleteFrom('erasures').where('userId', '=', erasure.userId).execute();
  await dropOldRowVersions(ctx.db);
}

/** What is not done after a few steps is left to `keepErasing`. */
export async function beginErasure(ctx: Context, erasure: Erasure): Promise<void> {
  const steps = stepsOf(ctx, erasure);
  try {
    for (let step = 0; step < STEPS_BEFORE_REPLY && !(await steps.next()).done; step++)
      await ctx.clock.pause(0);
  } catch (err) {
    ctx.log.warn({ err }, 'A deleted account’s traces will be erased later');
  }
}

/** Takes each unfinished erasure from its start, whichever server began it. */
export function keepErasing(ctx: Context): void {
  let steps: AsyncGenerator<void> | undefined;
  startChore(ctx.clock, RESUME_EVERY_MS, async () => {
    if (steps && !(await steps.next()).done) return true;
    const next = await ctx.db.selectFrom('erasures').selectAll().limit(1).executeTakeFirst();
    steps = next && stepsOf(ctx, { userId: next.userId, identity: JSON.parse(next.identifiers) as Identity });
    return steps !== undefined;
  });
}
