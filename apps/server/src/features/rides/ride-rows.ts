import { Refusal, type Stop } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { lockRows } from '../../database/portable';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';

export type Side = 'rider' | 'driver' | 'former_driver';

const notFound = (): Refusal => new Refusal('not_found');

const selectRide = precompiled((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('rides').selectAll().where('id', '=', id),
);

const selectLocked = precompiled((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('rides').selectAll().where('id', '=', id).$call(lockRows(db)),
);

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
