import {
  assertMayGoOnline,
  timing,
  type UnservedArea,
  unservedAreas,
  type VehicleType,
} from '@ride/contract';
import type { Handler } from '../../core/feature';
import { rideIsUnserved } from '../../shared/ride-queries';
import { findDriver } from '../drivers/profiles';
import type { RidesDeps } from './deps';

const REUSE_MS = 60_000;

async function findAreas({ clock, db }: RidesDeps, vehicleType: VehicleType): Promise<UnservedArea[]> {
  const pickups = await db
    .selectFrom('rides')
    .select(['riderId', 'pickupLat as lat', 'pickupLng as lng'])
    .where('requestedAt', '>', clock.now() - timing.unservedMs)
    .where('vehicleType', '=', vehicleType)
    .where(rideIsUnserved)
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
