import { activeStatuses } from '@ride/contract';
import { sql } from 'kysely';
import type { Crowd, Population } from '@ride/test-kit/load';
import {
  closeContext,
  type ConfigInput,
  createContext,
  loadConfig,
  ManualTime,
  startFeatures,
  withLocalGateway,
} from '../../src';
import { databaseFile } from '../../src/config/data-folder';
import { type Db, openSqlite } from '../../src/database/open-database';
import { findMoneyFaults } from '@ride/test-kit/money-audit';
import { findLostWrites } from './lost-writes';

/** Past the lease on a gateway call, and past the life of a hold that no ride took. */
const SETTLING_MS = 3 * 60_000;

export async function inDatabase<T>(dataDir: string, work: (db: Db) => Promise<T>) {
  const db = openSqlite(databaseFile(dataDir));
  return work(db).finally(() => db.destroy());
}

export async function findDamage(db: Db) {
  const checked = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(db);
  const orphans = await sql<{ table: string }>`pragma foreign_key_check`.execute(db);
  return [
    ...checked.rows.map((row) => row.integrity_check).filter((finding) => finding !== 'ok'),
    ...orphans.rows.map(({ table }) => `A row of ${table} refers to nothing`),
  ];
}

/** A ride that nobody was told of would be one that a repeated request made twice. */
export async function findStrayRides(db: Db, { acknowledged }: Crowd) {
  const booked = new Set(acknowledged.flatMap((call) => (call.name === 'bookRide' ? call.reply.id : [])));
  const rides = await db.selectFrom('rides').select(['id', 'status']).execute();
  return rides.flatMap(({ id, status }) => [
    ...(activeStatuses.some((active) => active === status) ? [`Ride ${id} is still ${status}`] : []),
    ...(booked.has(id) ? [] : [`Nobody was told of ride ${id}`]),
  ]);
}

/** Runs the service on with its clock hurried, so that it repeats the gateway calls that were cut off. */
export async function findUnsettledMoney(place: ConfigInput, { city }: Population) {
  const time = new ManualTime(Date.now());
  const ctx = await createContext(
    loadConfig({ ...place, logLevel: 'error' }),
    city,
    withLocalGateway({ time }),
  );
  try {
    await startFeatures(ctx);
    await time.advance(SETTLING_MS);
    return await findMoneyFaults(ctx.db, { settled: true });
  } finally {
    await closeContext(ctx);
  }
}

export function findWrongRefusals({ refusals }: Crowd) {
  return Object.entries(refusals)
    .filter(([refusal]) => /server_error|signed_out|not_found/.test(refusal))
    .map(([refusal, count]) => `${refusal}, ${count} times`);
}

/** All that is wrong once a crowd has finished and its server is gone. */
export async function inspectFolder(dataDir: string, people: Population, crowd: Crowd) {
  const stored = await inDatabase(dataDir, async (db) => [
    ...(await findDamage(db)),
    ...(await findLostWrites(db, crowd.acknowledged)),
    ...(await findStrayRides(db, crowd)),
  ]);
  return [...stored, ...findWrongRefusals(crowd), ...(await findUnsettledMoney({ dataDir }, people))];
}
