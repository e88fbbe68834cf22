import { isActive, priceTrip, type Ride, splitFare, type TripListItem } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { RideRow } from '../../database/tables/rides';
import { optionLabelOf } from '../../shared/booked-option';
import { ratesOf } from '../../shared/rates';
import { ratingAvg } from '../accounts/users';
import type { RidesDeps } from './deps';
import { formerDriverRow } from './former-driver-row';
import { plannedOf } from './planned-trip';
import { dropoffOf, pickupOf, type Side } from './ride-rows';
import { tripLinkOf } from './trip-link';

export type Viewer = Side | 'operator';
export type People = Map<string, Ride['rider']>;

const selectPeople = precompiled(
  (db, { riderId, driverId }: Placeholders<Pick<RideRow, 'riderId' | 'driverId'>>) =>
    db
      .selectFrom('users')
      .select(['id', 'name', 'ratingSum', 'ratingCount'])
      .where('id', 'in', [riderId, driverId]),
);

export async function readPeople(db: Db, { riderId, driverId }: RideRow): Promise<People> {
  const rows = await selectPeople(db, { riderId, driverId });
  return new Map(rows.map((row) => [row.id, { name: row.name ?? '', ratingAvg: ratingAvg(row) }]));
}

export function rowFor(ride: RideRow, viewer: Viewer): RideRow {
  return viewer === 'former_driver' ? formerDriverRow(ride) : ride;
}

/** What the current driver's share is taken from: expected while the ride runs, then final. */
export function driverTakings(ride: RideRow): number {
  return isActive(ride.status) ? ride.estFare : (ride.finalFare ?? ride.cancelCharge - ride.unsharedFee);
}

export function noShowOf(ride: RideRow): Ride['noShow'] {
  if (ride.formerCancelReason !== 'rider_no_show') return null;
  return ride.stillWantedAt === null ? 'unanswered' : 'still_wanted';
}

const drives = (viewer: Viewer): boolean => viewer === 'driver' || viewer === 'former_driver';

export function tripListItem(stored: RideRow, viewer: Viewer): TripListItem {
  const ride = rowFor(stored, viewer);
  return {
    id: ride.id,
    viewer: drives(viewer) ? 'driver' : 'rider',
    status: ride.status,
    vehicleType: ride.vehicleType,
    optionId: ride.optionId,
    option: optionLabelOf(ride),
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
    colour: ride.driverColour,
    trips: ride.driverTrips,
  };
}

export function toRide(ctx: RidesDeps, stored: RideRow, viewer: Viewer, people: People): Ride {
  const ride = rowFor(stored, viewer);
  const planned = plannedOf(ride);
  const awaitsStart = ride.status === 'matched' || ride.status === 'driver_arrived';
  const link = tripLinkOf(ctx, ride, drives(viewer) ? 'driver' : 'rider');
  const { cardBrand: brand, cardLast4: last4 } = ride;
  return {
    version: ride.version,
    serverTime: ctx.clock.now(),
    planned,
    rider: people.get(ride.riderId) ?? { name: '', ratingAvg: null },
    driver: driverOf(ride, people),
    note: drives(viewer) && !isActive(ride.status) ? null : ride.note,
    messageRevision: ride.messageRevision,
    rates: ratesOf(ride),
    surgeBp: ride.surgeBp,
    estimate: priceTrip(ride, planned, ride.surgeBp, ride.estFare),
    maxFare: ride.maxFare,
    heldFare: ride.heldFare,
    balanceDue: ride.balanceDue,
    cashCollected: ride.cashCollected,
    pin: viewer === 'rider' && awaitsStart ? ride.pin : null,
    card: !drives(viewer) && brand !== null && last4 !== null ? { brand, last4 } : null,
    shared: isActive(ride.status) && link !== null,
    shareUrl: viewer === 'operator' ? null : link,
    payout: viewer === 'rider' ? null : splitFare(driverTakings(ride), ride.commissionBp).payout,
    pinAttemptsLeft: ride.pinAttemptsLeft,
    pinLockedUntil: ride.pinLockedUntil,
    searchedAgain: ride.formerDriverId !== null,
    noShow: noShowOf(ride),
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

export async function viewRide(ctx: RidesDeps, ride: RideRow, viewer: Viewer): Promise<Ride> {
  return toRide(ctx, ride, viewer, await readPeople(ctx.db, ride));
}
