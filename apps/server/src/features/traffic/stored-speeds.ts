import { createHash } from 'node:crypto';
import { SpeedModel } from '@ride/city';
import type { Core } from '../../core/core';
import type { Db } from '../../database/open-database';
import type { SpeedsName, TrafficRow } from '../../database/tables/traffic';
import { transact } from '../../database/transact';

const untaught: TrafficRow = {
  ...{ id: 1, nextTurnAt: 0, lastEventId: 0, slowdown: 1, slowdownAt: 0 },
  ...{ speedsVersion: 0, learnedAt: 0, learnedBatch: '', folderHash: '' },
};

export async function readTraffic(db: Db): Promise<TrafficRow> {
  return (await db.selectFrom('traffic').selectAll().executeTakeFirst()) ?? untaught;
}

export async function readSpeeds(db: Db, name: SpeedsName): Promise<SpeedModel> {
  const row = await db.selectFrom('speed_models').select('bytes').where('name', '=', name).executeTakeFirst();
  return row ? SpeedModel.fromBytes(row.bytes) : SpeedModel.empty;
}

/** False, with nothing written, if another server has saved since `before` was read. */
export async function saveSpeeds(
  trx: Db,
  before: TrafficRow,
  models: Partial<Record<SpeedsName, SpeedModel>>,
  patch: Partial<TrafficRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('traffic')
    .set({ ...patch, speedsVersion: before.speedsVersion + 1 })
    .where('speedsVersion', '=', before.speedsVersion)
    .executeTakeFirst();
  if (Number(numUpdatedRows) === 0) return false;
  for (const [name, model] of Object.entries(models) as [SpeedsName, SpeedModel][]) {
    await trx
      .insertInto('speed_models')
      .values({ name, bytes: Buffer.from(model.toBytes()) })
      .onConflict((row) => row.column('name').doUpdateSet((set) => ({ bytes: set.ref('excluded.bytes') })))
      .execute();
  }
  return true;
}

/** Makes the table's row, and adds what `city learn` has left in the city's folder since the last start. */
export async function prepareSpeeds(ctx: Pick<Core, 'city' | 'clock' | 'db'>): Promise<void> {
  const { city, db } = ctx;
  await db
    .insertInto('traffic')
    .values(untaught)
    .onConflict((row) => row.doNothing())
    .execute();
  if (city.speeds.size === 0) return;
  const folderHash = createHash('sha256').update(city.speeds.toBytes()).digest('hex');
  for (let row = await readTraffic(db); row.folderHash !== folderHash; row = await readTraffic(db)) {
    const settled = (await readSpeeds(db, 'settled')).mergedWith(city.speeds);
    const current = (await readSpeeds(db, 'current')).mergedWith(city.speeds);
    await transact(ctx, (tx) => saveSpeeds(tx.db, row, { settled, current }, { folderHash }));
  }
}
