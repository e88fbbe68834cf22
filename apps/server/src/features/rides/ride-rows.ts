import { activeStatuses, type Rates, Refusal, type Stop } from '@ride/contract';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../database/open-database';
import { lockRows } from '../../database/portable';
import { precompiled } from '../../database/precompiled';
import type { Tx } from '../../database/transact';
import type { RideRow } from './tables';

export type Side = 'rider' | 'driver' | 'former_driver';

/** Written with literals, or the databases would not match it to their partial indexes. */
export const rideIsActive = sql<SqlBool>`rides.status in (${sql.join(activeStatuses.map((status) => sql.lit(status)))})`;

const notFound = (): Refusal => new Refusal('not_found');

const selectRide = precompiled((db, { id }: { id: string }) =>
  db.selectFrom('rides').selectAll().where('id', '=', id),
);

const selectLocked = precompiled((db, { id }: { id: string }) =>
  db.selectFrom('rides').selectAll().where('id', '=', id).$call(lockRows(db)),
);

const selectEngagement = precompiled((db, { userId }: { userId: string }) => {
  const active = db.selectFrom('rides').selectAll().where(rideIsActive);
  return active
    .where('riderId', '=', userId)
    .unionAll(active.where(sql`coalesce("driverId", "offeredDriverId")`, '=', userId));
});

function onlyRide([ride]: RideRow[]): RideRow {
  if (!ride) throw notFound();
  return ride;
}

export async function findRide(db: Db, id: string): Promise<RideRow> {
  return onlyRide(await selectRide(db, { id }));
}

/** Every change to a ride, its offers or its ratings holds this lock. */
export async function lockRide({ db }: Tx, id: string): Promise<RideRow> {
  return onlyRide(await selectLocked(db, { id }));
}

/** The active ride that a user is taking, driving or being offered. */
export async function findEngagement(db: Db, userId: string): Promise<RideRow | undefined> {
  return (await selectEngagement(db, { userId })).at(0);
}

export async function findActiveRide(db: Db, userId: string): Promise<RideRow | undefined> {
  const ride = await findEngagement(db, userId);
  return ride?.offeredDriverId === userId ? undefined : ride;
}

/** To anyone else, the ride does not exist. */
export function sideOf(ride: Pick<RideRow, 'riderId' | 'driverId' | 'formerDriverId'>, userId: string): Side {
  if (userId === ride.riderId) return 'rider';
  if (userId === ride.driverId) return 'driver';
  if (userId === ride.formerDriverId) return 'former_driver';
  throw notFound();
}

export function assertSide(side: Side, wanted: 'rider' | 'driver'): void {
  if (side === wanted) return;
  throw new Refusal(side === 'former_driver' && wanted === 'driver' ? 'ride_ended' : 'forbidden');
}

export type PickupColumns = Pick<RideRow, 'pickupAddress' | 'pickupLat' | 'pickupLng'>;
export type DropoffColumns = Pick<RideRow, 'dropoffAddress' | 'dropoffLat' | 'dropoffLng'>;

export function pickupOf(ride: PickupColumns): Stop {
  return { address: ride.pickupAddress, lat: ride.pickupLat, lng: ride.pickupLng };
}

export function dropoffOf(ride: DropoffColumns): Stop {
  return { address: ride.dropoffAddress, lat: ride.dropoffLat, lng: ride.dropoffLng };
}

export function pickupColumns({ address, lat, lng }: Stop): PickupColumns {
  return { pickupAddress: address, pickupLat: lat, pickupLng: lng };
}

export function dropoffColumns({ address, lat, lng }: Stop): DropoffColumns {
  return { dropoffAddress: address, dropoffLat: lat, dropoffLng: lng };
}

export function ratesOf({ base, perKm, perMin, minimum, cancelFee }: Rates): Rates {
  return { base, perKm, perMin, minimum, cancelFee };
}
