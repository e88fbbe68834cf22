import { freshPinGuard, isActive, priceTrip, type Ride, splitFare, type TripListItem } from '@ride/contract';
import type { Context } from '../../context';
import type { Db } from '../../database/open-database';
import { precompiled } from '../../database/precompiled';
import { ratingAvg } from '../accounts/users';
import { plannedColumns, plannedOf } from './planned-trip';
import { dropoffColumns, dropoffOf, pickupOf, ratesOf, type Side } from './ride-rows';
import type { RideRow } from './tables';

export type Viewer = Side | 'operator';
export type People = Map<string, Ride['rider']>;

const selectPeople = precompiled((db, { riderId, driverId }: Pick<RideRow, 'riderId' | 'driverId'>) =>
  db
    .selectFrom('users')
    .select(['id', 'name', 'ratingSum', 'ratingCount'])
    .where('id', 'in', [riderId, driverId]),
);

export async function readPeople(db: Db, { riderId, driverId }: RideRow): Promise<People> {
  const rows = await selectPeople(db, { riderId, driverId });
  return new Map(rows.map((row) => [row.id, { name: row.name ?? '', ratingAvg: ratingAvg(row) }]));
}

/** A drop-off that the rider changed may be one that the driver who left was never meant to know. */
function withoutNewDropoff(ride: RideRow): Partial<RideRow> {
  const wasChanged = ride.maxFare === null;
  if (!wasChanged) return {};
  return {
    ...dropoffColumns(pickupOf(ride)),
    ...plannedColumns({ distanceM: 0, durationS: 0, polyline: '' }),
  };
}

/** For the driver who left it, the ride ended there. Nothing of the next driver's trip shows. */
export function rowFor(ride: RideRow, viewer: Viewer): RideRow {
  if (viewer !== 'former_driver') return ride;
  return {
    ...ride,
    ...freshPinGuard,
    ...withoutNewDropoff(ride),
    status: 'cancelled',
    cancelledBy: 'driver',
    cancelledAt: ride.formerCancelledAt,
    cancelReason: ride.formerCancelReason,
    cancelCharge: ride.formerCharge,
    balanceDue: 0,
    finalFare: null,
    driverId: null,
    driverShareToken: null,
    searchEndsAt: null,
    acceptedAt: null,
    promisedPickupAt: null,
    arrivedAt: null,
    startedAt: null,
    completedAt: null,
    actualDistanceM: null,
  };
}

/** What the current driver's share is taken from: expected while the ride runs, then final. */
export function driverTakings(ride: RideRow): number {
  return isActive(ride.status) ? ride.estFare : (ride.finalFare ?? ride.cancelCharge);
}

const drives = (viewer: Viewer): boolean => viewer === 'driver' || viewer === 'former_driver';

export function tripListItem(stored: RideRow, viewer: Viewer): TripListItem {
  const ride = rowFor(stored, viewer);
  return {
    id: ride.id,
    viewer: drives(viewer) ? 'driver' : 'rider',
    status: ride.status,
    vehicleType: ride.vehicleType,
    pickup: pickupOf(ride),
    dropoff: dropoffOf(ride),
    currency: ride.currency,
    finalFare: ride.finalFare,
    cancelCharge: ride.cancelCharge + (drives(viewer) ? 0 : ride.formerCharge),
    paymentMethod: ride.paymentMethod,
    requestedAt: ride.requestedAt,
  };
}

function driverOf(ride: RideRow, people: People): Ride['driver'] {
  const person = ride.driverId && people.get(ride.driverId);
  if (!person) return null;
  return {
    name: person.name,
    ratingAvg: person.ratingAvg,
    photoId: isActive(ride.status) ? ride.driverPhotoId : null,
    make: ride.driverMake ?? '',
    plate: ride.driverPlate ?? '',
  };
}

export function toRide(stored: RideRow, viewer: Viewer, people: People, now: number): Ride {
  const ride = rowFor(stored, viewer);
  const planned = plannedOf(ride);
  const awaitsStart = ride.status === 'matched' || ride.status === 'driver_arrived';
  const { cardBrand: brand, cardLast4: last4 } = ride;
  return {
    version: ride.version,
    serverTime: now,
    planned,
    rider: people.get(ride.riderId) ?? { name: '', ratingAvg: null },
    driver: driverOf(ride, people),
    rates: ratesOf(ride),
    surgeBp: ride.surgeBp,
    estimate: priceTrip(ride, planned, ride.surgeBp, ride.estFare),
    maxFare: ride.maxFare,
    balanceDue: ride.balanceDue,
    pin: viewer === 'rider' && awaitsStart ? ride.pin : null,
    card: !drives(viewer) && brand !== null && last4 !== null ? { brand, last4 } : null,
    shared: isActive(ride.status) && (drives(viewer) ? ride.driverShareToken : ride.riderShareToken) !== null,
    payout: viewer === 'rider' ? null : splitFare(driverTakings(ride), ride.commissionBp).payout,
    pinAttemptsLeft: ride.pinAttemptsLeft,
    pinLockedUntil: ride.pinLockedUntil,
    searchedAgain: ride.formerDriverId !== null,
    searchEndsAt: ride.searchEndsAt,
    acceptedAt: ride.acceptedAt,
    promisedPickupAt: ride.promisedPickupAt,
    arrivedAt: ride.arrivedAt,
    startedAt: ride.startedAt,
    completedAt: ride.completedAt,
    cancelledAt: ride.cancelledAt,
    cancelledBy: ride.cancelledBy,
    cancelReason: ride.cancelReason,
    // Last, because V8 is very slow to add fields after a spread.
    ...tripListItem(stored, viewer),
  };
}

export async function viewRide(ctx: Context, ride: RideRow, viewer: Viewer): Promise<Ride> {
  return toRide(ride, viewer, await readPeople(ctx.db, ride), ctx.clock.now());
}
