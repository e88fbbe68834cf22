import {
  assertMayGoOnline,
  timing,
  type UnservedArea,
  unservedAreas,
  type VehicleType,
} from '@ride/contract';
import { sql, type SqlBool } from 'kysely';
import type { Handler } from '../../core/feature';
import { findDriver } from '../drivers/profiles';
import type { RidesDeps } from './deps';

/** A rider who cancels a search sooner has changed their mind, not given up. */
const GAVE_UP_MS = 30_000;
const REUSE_MS = 60_000;

async function findAreas({ clock, db }: RidesDeps, vehicleType: VehicleType): Promise<UnservedArea[]> {
  const gaveUp = sql<SqlBool>`status = 'cancelled' and "acceptedAt" is null and "cancelledAt" - "requestedAt" >= ${GAVE_UP_MS}`;
  const pickups = await db
    .selectFrom('rides')
    .select(['riderId', 'pickupLat as lat', 'pickupLng as lng'])
    .where('requestedAt', '>', clock.now() - timing.unservedMs)
    .where('vehicleType', '=', vehicleType)
    .where((where) => where.or([where('status', '=', 'no_driver'), where.parens(gaveUp)]))
    .execute();
  return unservedAreas(pickups);
}

/** Every driver of a server asks the same, so an answer serves for a minute. */
const answers = new WeakMap<RidesDeps['db'], Map<VehicleType, { at: number; areas: UnservedArea[] }>>();

export const listUnservedAreas: Handler<'listUnservedAreas', RidesDeps> = async (ctx, _input, user) => {
  const driver = await findDriver(ctx.db, user.id);
  assertMayGoOnline(driver?.status);
  const vehicleType = driver?.vehicleType as VehicleType;
  const byType = answers.get(ctx.db) ?? new Map<VehicleType, { at: number; areas: UnservedArea[] }>();
  answers.set(ctx.db, byType);
  const now = ctx.clock.now();
  let answer = byType.get(vehicleType);
  if (!answer || now - answer.at >= REUSE_MS) answer = { at: now, areas: await findAreas(ctx, vehicleType) };
  byType.set(vehicleType, answer);
  return { areas: answer.areas };
};
