import type { Stop } from '@ride/contract';
import type { Db } from '../../database/open-database';

const RECENT_PLACES = 5;
const RIDES_TO_RECALL = 30;

/** The drop-offs of a rider's latest rides, without those that the rider has removed. */
async function recalledDropoffs(db: Db, userId: string): Promise<{ rideId: string; stop: Stop }[]> {
  const rides = await db
    .selectFrom('rides')
    .leftJoin('hidden_dropoffs as hidden', (join) =>
      join.on('hidden.userId', '=', userId).onRef('hidden.rideId', '=', 'rides.id'),
    )
    .select([
      'id',
      'dropoffAddress as address',
      'dropoffLat as lat',
      'dropoffLng as lng',
      'hidden.rideId as hidden',
    ])
    .where('riderId', '=', userId)
    .orderBy('requestedAt', 'desc')
    .limit(RIDES_TO_RECALL)
    .execute();
  return rides
    .filter(({ hidden }) => hidden === null)
    .map(({ id, address, lat, lng }) => ({ rideId: id, stop: { address, lat, lng } }));
}

export async function recentPlaces(db: Db, userId: string): Promise<Stop[]> {
  const stops = (await recalledDropoffs(db, userId)).map(({ stop }) => stop);
  return stops
    .filter((stop, index) => stops.findIndex(({ address }) => address === stop.address) === index)
    .slice(0, RECENT_PLACES);
}

/** It marks rides and not the place, so nothing of the place is kept, and a new ride there makes it recent again. */
export async function hideRecentPlaces(
  db: Db,
  userId: string,
  isMeant: (stop: Stop) => boolean,
): Promise<void> {
  const rides = (await recalledDropoffs(db, userId)).filter(({ stop }) => isMeant(stop));
  if (rides.length === 0) return;
  await db
    .insertInto('hidden_dropoffs')
    .values(rides.map(({ rideId }) => ({ userId, rideId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
