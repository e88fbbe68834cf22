import { timing } from '@ride/contract';
import type { Core } from '../../core/core';
import type { Db } from '../../database/open-database';
import type { RidesDeps } from './deps';

const BEAT_MS = 5000;
/** Phones retry through anything shorter. */
const SHORTEST_OUTAGE_MS = timing.reachableMs;

type Deps = Pick<Core, 'clock' | 'db' | 'recovery'> & Pick<RidesDeps, 'liveRides'>;

async function beat({ db, clock }: Deps): Promise<void> {
  const at = clock.now();
  await db
    .insertInto('heartbeat')
    .values({ id: 1, at })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ at }))
    .execute();
}

/** Any server that kept serving has kept the beat going, so only a gap in all of them counts. */
async function noteGap(ctx: Deps): Promise<void> {
  if (ctx.liveRides.size === 0) return;
  const endedAt = ctx.clock.now();
  const { at: startedAt = 0 } = (await ctx.db.selectFrom('heartbeat').select('at').executeTakeFirst()) ?? {};
  if (endedAt - startedAt >= SHORTEST_OUTAGE_MS) {
    const outage = ctx.db.insertInto('outages').values({ startedAt, endedAt });
    await outage.onConflict((conflict) => conflict.doNothing()).execute();
  }
  await beat(ctx);
}

/** Records the times when rides were under way and nobody could reach the service. */
export async function watchForOutages(ctx: Deps): Promise<void> {
  await noteGap(ctx);
  ctx.recovery.onCatchUp(() => noteGap(ctx));
  ctx.clock.every(BEAT_MS, async () => {
    if (ctx.recovery.isHealthy && ctx.liveRides.size > 0) await beat(ctx);
  });
}

export async function wasDownBetween(db: Db, from: number, to: number): Promise<boolean> {
  const outages = await db.selectFrom('outages').selectAll().where('endedAt', '>', from).execute();
  return outages.some(
    ({ startedAt, endedAt }) => Math.min(endedAt, to) - Math.max(startedAt, from) >= SHORTEST_OUTAGE_MS,
  );
}
