import { BATCH_SIZE, SLOWDOWN_WINDOW_MS } from '@ride/city';
import { timing } from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { TrafficRow } from '../../database/tables/traffic';
import { transact } from '../../database/transact';
import { inSteps } from '../../runtime/in-steps';
import type { TrafficDeps } from './deps';
import { lastEventId, readSamples, sampleDrives } from './drive-samples';
import { readSpeeds, readTraffic, saveSpeeds } from './stored-speeds';

export const TURN_MS = 60_000;
/** A batch that is still filling is learned afresh this often. */
const RELEARN_MS = 5 * 60_000;
/** A batch is settled by then, however small, so that no sample outlives its pings. */
const LONGEST_FILLING_MS = timing.pingRetentionMs - 24 * 60 * 60_000;
/** The latest drives tell the slowdown well enough. */
const SLOWDOWN_DRIVES = 300;

interface Entry {
  id: number;
  endedAt: number;
  settled: boolean;
}

interface Batch {
  ids: number[];
  signature: string;
  isFinal: boolean;
}

const idsOf = (entries: Entry[]): number[] => entries.map(({ id }) => id);

function listSamples(db: Db): Promise<Entry[]> {
  return db.selectFrom('drive_samples').select(['id', 'endedAt', 'settled']).orderBy('id').execute();
}

function dueBatch(row: TrafficRow, entries: Entry[], now: number): Batch | undefined {
  const filling = entries.filter(({ settled }) => !settled).slice(0, BATCH_SIZE);
  const signature = filling.length > 0 ? `${filling.length} to ${filling[filling.length - 1].id}` : '';
  const isFinal =
    filling.length === BATCH_SIZE || filling.some(({ endedAt }) => now - endedAt > LONGEST_FILLING_MS);
  const isDue = isFinal || (signature !== row.learnedBatch && now - row.learnedAt >= RELEARN_MS);
  return isDue ? { ids: idsOf(filling), signature, isFinal } : undefined;
}

async function learnBatch(
  ctx: TrafficDeps,
  row: TrafficRow,
  { ids, signature, isFinal }: Batch,
): Promise<void> {
  const { city, clock, db } = ctx;
  const current = await inSteps(
    clock,
    city.learnSpeeds(await readSpeeds(db, 'settled'), await readSamples(ctx, ids)),
  );
  const patch = { learnedAt: clock.now(), learnedBatch: isFinal ? '' : signature };
  await transact(ctx, async (tx) => {
    const isSaved = await saveSpeeds(
      tx.db,
      row,
      isFinal ? { current, settled: current } : { current },
      patch,
    );
    if (isSaved && isFinal)
      await tx.db.updateTable('drive_samples').set({ settled: true }).where('id', 'in', ids).execute();
  });
}

async function updateSlowdown(ctx: TrafficDeps, entries: Entry[]): Promise<void> {
  const { city, clock, db } = ctx;
  const slowdownAt = clock.now();
  const since = slowdownAt - SLOWDOWN_WINDOW_MS;
  const recent = entries.filter(({ endedAt }) => endedAt >= since).slice(-SLOWDOWN_DRIVES);
  const samples = await readSamples(ctx, idsOf(recent));
  const slowdown = await inSteps(clock, city.slowdownOf(await readSpeeds(db, 'current'), samples));
  await db.updateTable('traffic').set({ slowdown, slowdownAt }).execute();
  await db.deleteFrom('drive_samples').where('settled', '=', true).where('endedAt', '<', since).execute();
}

/** Every server tries this each minute, and one gets to do it. While nobody rides, it only reads. */
export async function takeLearningTurn(ctx: TrafficDeps): Promise<void> {
  const { clock, db } = ctx;
  const now = clock.now();
  const row = await readTraffic(db);
  // A time far ahead was written by a clock that was wrong.
  if (now < row.nextTurnAt && row.nextTurnAt <= now + TURN_MS) return;
  const [lastId, waiting] = [await lastEventId(db), await listSamples(db)];
  const isIdle = lastId === row.lastEventId && row.slowdown === 1 && !waiting.some(({ settled }) => settled);
  if (isIdle && !dueBatch(row, waiting, now)) return;
  const claim = await db
    .updateTable('traffic')
    .set({ nextTurnAt: now + 0.9 * TURN_MS, lastEventId: lastId })
    .where('nextTurnAt', '=', row.nextTurnAt)
    .executeTakeFirst();
  if (Number(claim.numUpdatedRows) === 0) return;

  await sampleDrives(ctx, row.lastEventId, lastId);
  const entries = await listSamples(db);
  const batch = dueBatch(row, entries, now);
  if (batch) await learnBatch(ctx, row, batch);
  await updateSlowdown(ctx, entries);
  await ctx.traffic.refresh();
}
