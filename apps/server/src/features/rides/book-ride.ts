import {
  assertSameRequest,
  digestOf,
  fareCap,
  newSearch,
  type NewSearch,
  noteBody,
  priceTrip,
  Refusal,
  type RouteArgs,
} from '@ride/contract';
import type { Insertable } from 'kysely';
import type { Handler } from '../../core/feature';
import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { RideRow } from '../../database/tables/rides';
import { transact, type Tx } from '../../database/transact';
import { keyedHash } from '../../shared/keyed-hash';
import { findActiveRide, findRideOrOffer } from '../../shared/ride-queries';
import { stopForDriver } from '../../shared/routing';
import { assertProfileComplete, lockUser } from '../accounts/users';
import { chosenOption, quotedTrip, readQuote } from '../fares/quotes';
import { announceRide } from './change-ride';
import type { RidesDeps } from './deps';
import { dropOffer } from './dispatch/end-offer';
import { plannedColumns } from './planned-trip';
import { flagBooking } from './repeat-offences';
import { dropoffColumns, lockRide, pickupColumns } from './ride-rows';
import { viewRide } from './ride-view';

type Booking = RouteArgs<'bookRide'>;
type NullableColumn = { [Name in keyof RideRow]: null extends RideRow[Name] ? Name : never }[keyof RideRow];
type Search = NewSearch & Pick<RideRow, 'dueAt' | 'offersMade'>;
type Draft = Omit<RideRow, NullableColumn | keyof Search | 'requestedAt'> & {
  note: string | null;
  maxFare: number;
  fareStep: number;
  optionLabel: string;
};

/** The columns that start a search, at booking and again after a driver cancels. */
export function searchColumns(search: NewSearch): Search {
  return { ...search, dueAt: search.searchEndsAt, offersMade: 0 };
}

const selectBooked = precompiled((db, { riderId, key }: Placeholders<{ riderId: string; key: string }>) =>
  db.selectFrom('rides').selectAll().where('riderId', '=', riderId).where('bookingKey', '=', key),
);
const selectProfile = precompiled((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('users').select(['name', 'phone']).where('id', '=', id),
);
const insertRide = precompiled((db, ride: Placeholders<Insertable<RideRow>>) =>
  db.insertInto('rides').values(ride).returningAll(),
);

/** A retry may well bring a renewed quote, so it is the trip that must agree. */
function bookingDigest(ctx: RidesDeps, riderId: string, booking: Booking): string {
  const { quoteId, optionId, vehicleType, payment } = booking;
  return digestOf(quotedTrip(ctx, quoteId, riderId), optionId ?? vehicleType, payment);
}

async function findBooked(
  ctx: RidesDeps,
  db: Db,
  riderId: string,
  booking: Booking,
): Promise<RideRow | undefined> {
  const ride = (await selectBooked(db, { riderId, key: booking.key })).at(0);
  if (!ride) return undefined;
  const request = await db
    .selectFrom('ride_events')
    .select('requestDigest')
    .where('rideId', '=', ride.id)
    .where('event', '=', 'requested')
    .executeTakeFirst();
  if (request?.requestDigest) assertSameRequest(request.requestDigest, bookingDigest(ctx, riderId, booking));
  return ride;
}

/** Freezes the quote onto a ride. */
async function draftRide(
  ctx: RidesDeps,
  riderId: string,
  { quoteId, payment, key, note, ...choice }: Booking,
): Promise<Draft> {
  const terms = readQuote(ctx, quoteId, riderId);
  const { pickup, dropoff, balanceDue } = terms;
  const { price, label } = chosenOption(ctx, terms, choice);
  const { optionId, vehicleType, rates, fareStep, surgeBp, commissionBp, distanceM, durationS } = price;
  const { currency } = ctx.city.info;
  const estFare = priceTrip({ ...rates, currency, fareStep }, price, surgeBp).total;
  const at = ctx.clock.now();
  const route = ctx.city.route(vehicleType, pickup, dropoff, { at });
  return {
    id: ctx.random.id(),
    version: 1,
    status: 'requested',
    vehicleType,
    optionId,
    optionLabel: JSON.stringify(label),
    riderId,
    bookingKey: key,
    note: noteBody(note),
    messageRevision: 0,
    ...pickupColumns(stopForDriver(ctx.city, vehicleType, pickup, route.start, at)),
    ...dropoffColumns(stopForDriver(ctx.city, vehicleType, dropoff, route.end, at)),
    ...plannedColumns({ distanceM, durationS, polyline: route.polyline() }),
    ...rates,
    currency,
    fareStep,
    surgeBp,
    commissionBp,
    estFare,
    maxFare: fareCap(estFare, fareStep),
    dropoffChanged: false,
    cancelCharge: 0,
    unsharedFee: 0,
    heldFare: 0,
    formerCharge: 0,
    balanceDue: balanceDue && Math.min(balanceDue, await ctx.payments.balanceDue(riderId)),
    paymentMethod: payment.method,
  };
}

/** A driver who books a ride gives up the offer that they hold. */
async function freeForBooking(ctx: RidesDeps, tx: Tx, userId: string): Promise<void> {
  const current = await findRideOrOffer(tx.db, userId);
  if (!current) return;
  if (current.offeredDriverId === userId) {
    await dropOffer(ctx, tx, await lockRide(tx, current.id), userId);
  }
  if (await findActiveRide(tx.db, userId)) throw new Refusal('ride_active');
}

/** Spares the card a hold for a booking that would be refused anyway. */
async function assertMayBook(ctx: RidesDeps, riderId: string, key: string): Promise<void> {
  const { db } = ctx;
  const [profile] = await selectProfile(db, { id: riderId });
  assertProfileComplete(profile);
  const active = await findActiveRide(db, riderId);
  if (active && active.bookingKey !== key) throw new Refusal('ride_active');
  await ctx.payments.assertMayBook(db, riderId);
}

async function createRide(ctx: RidesDeps, riderId: string, booking: Booking): Promise<RideRow> {
  const { payment, key: bookingKey } = booking;
  const draft = await draftRide(ctx, riderId, booking);
  const amount = draft.estFare + draft.balanceDue;
  if (payment.method === 'card') await assertMayBook(ctx, riderId, bookingKey);
  const hold =
    payment.method === 'card'
      ? await ctx.payments.holdCard({ riderId, bookingKey, cardId: payment.cardId, amount })
      : null;

  return transact(ctx, async (tx) => {
    const rider = await lockUser(tx.db, riderId);
    // Their access was checked before the card was, which may have taken seconds.
    if (rider.blockedAt !== null) throw new Refusal('account_blocked');
    assertProfileComplete(rider);
    const repeated = await findBooked(ctx, tx.db, riderId, booking);
    if (repeated) return repeated;
    await ctx.payments.assertMayBook(tx.db, riderId);
    await freeForBooking(ctx, tx, riderId);
    const now = ctx.clock.now();
    const [ride] = await insertRide(tx.db, {
      ...draft,
      ...searchColumns(newSearch(now, ctx.random.pin())),
      requestedAt: now,
      phoneHash: rider.phone && keyedHash(ctx, 'phone', rider.phone),
      cardBrand: hold?.card.brand,
      cardLast4: hold?.card.last4,
    });
    if (hold) await ctx.payments.attachHold(tx, hold.id, ride.id);
    await flagBooking(ctx, tx, ride, rider);
    const requestDigest = bookingDigest(ctx, riderId, booking);
    await announceRide(ctx, tx, ride, null, { event: 'requested', actorId: riderId, requestDigest });
    return ride;
  });
}

/** The same key gives the same ride, even after its quote has expired. */
export const bookRide: Handler<'bookRide', RidesDeps> = async (ctx, booking, user) => {
  const ride = (await findBooked(ctx, ctx.db, user.id, booking)) ?? (await createRide(ctx, user.id, booking));
  return viewRide(ctx, ride, 'rider');
};
