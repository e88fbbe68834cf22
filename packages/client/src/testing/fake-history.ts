import { limits, Refusal, timing, tripListItemSchema, type Earning } from '@ride/contract';
import { accountOf, balanceAfter, cashOf, statementOf } from './fake-money';
import { fareShares, snapshotOf, viewOf } from './fake-ride-views';
import { found, type FakeHandlers, type FakeState, type FakeUser } from './fake-state';
import { ownRide } from './fake-trip';

const DAY_MS = 86_400_000;

function pageOf<Item>(all: Item[], cursor = '0'): { items: Item[]; nextCursor: string | null } {
  const end = Number(cursor) + limits.pageSize;
  return { items: all.slice(Number(cursor), end), nextCursor: end < all.length ? String(end) : null };
}

function earningsOf(state: FakeState, { account }: FakeUser): Earning[] {
  return state
    .ridesOf(account.id)
    .filter(
      ({ driverId, ride }) => driverId === account.id && (ride.finalFare !== null || ride.cancelCharge > 0),
    )
    .map((held) => {
      const {
        id,
        finalFare,
        cancelCharge,
        completedAt,
        cancelledAt,
        vehicleType,
        optionId,
        option,
        paymentMethod,
        pickup,
        dropoff,
      } = held.ride;
      return {
        ...fareShares(held),
        vehicleType,
        optionId,
        option,
        paymentMethod,
        rideId: id,
        kind: finalFare === null ? 'cancel_fee' : 'fare',
        at: found(completedAt ?? cancelledAt),
        pickupAddress: pickup.address,
        dropoffAddress: dropoff.address,
        fare: finalFare ?? cancelCharge,
      };
    });
}

export const fakeHistory: FakeHandlers<
  | 'getSnapshot'
  | 'getRide'
  | 'listTrips'
  | 'getReceipt'
  | 'rateRide'
  | 'getEarnings'
  | 'listEarnings'
  | 'listStatement'
> = {
  getSnapshot: (state, _, user) => snapshotOf(state, user),
  getRide: (state, { rideId }, user) => viewOf(state, ownRide(state, rideId, user), user.account.id),
  listTrips: (state, { cursor }, { account }) =>
    pageOf(
      state.ridesOf(account.id).map((held) => ({
        ...tripListItemSchema.parse(viewOf(state, held, account.id)),
        account: held.riderId === account.id ? accountOf(held) : null,
      })),
      cursor,
    ),

  getReceipt(state, { rideId }, user) {
    const held = ownRide(state, rideId, user);
    const ride = viewOf(state, held, user.account.id);
    return {
      ride,
      final: held.final,
      actual: held.actual,
      payment: ride.viewer === 'rider' ? held.payment : null,
      account: ride.viewer === 'rider' ? accountOf(held) : null,
      firstPickup: null,
      commission: ride.viewer === 'driver' ? fareShares(held).commission : null,
      feeReview: [],
      rating: held.ratings.get(user.account.id) ?? null,
    };
  },

  rateRide(state, { rideId, stars, comment }, user) {
    const held = ownRide(state, rideId, user);
    const now = state.clock.now();
    const editableUntil = held.ratings.get(user.account.id)?.editableUntil ?? now + timing.ratingEditMs;
    if (viewOf(state, held, user.account.id).status !== 'completed') throw new Refusal('wrong_ride_state');
    if (now > editableUntil) throw new Refusal('rating_closed');
    const rating = { stars, comment: comment || null, editableUntil };
    held.ratings.set(user.account.id, rating);
    return rating;
  },

  getEarnings(state, { date }, user) {
    const earnings = earningsOf(state, user);
    const dayOf = new Intl.DateTimeFormat('en-CA', { timeZone: state.city.timeZone }).format;
    const total = (dates: string[]): { payout: number; rides: number } => {
      const within = earnings.filter(({ at }) => dates.includes(dayOf(at)));
      return {
        payout: within.reduce((sum, { payout }) => sum + payout, 0),
        rides: within.filter(({ kind }) => kind === 'fare').length,
      };
    };
    const work = (dates: string[]): { cash: number; onlineS: number } => ({
      cash: earnings.reduce((sum, one) => sum + (dates.includes(dayOf(one.at)) ? cashOf(one) : 0), 0),
      onlineS: user.onlineS ?? 0,
    });
    const today = dayOf(state.clock.now());
    const asked = new Date(date ?? today);
    const monday = asked.getTime() - ((asked.getUTCDay() + 6) % 7) * DAY_MS;
    const dates = Array.from({ length: 7 }, (_, day) =>
      new Date(monday + day * DAY_MS).toISOString().slice(0, 10),
    );
    return {
      currency: state.city.currency,
      today: { ...total([today]), ...work([today]) },
      week: { ...total(dates), ...work(dates), days: dates.map((day) => ({ date: day, ...total([day]) })) },
      debtLimit: state.debtLimit,
      balance: balanceAfter(earnings),
    };
  },
  listEarnings: (state, { cursor }, user) => pageOf(earningsOf(state, user), cursor),
  listStatement: (state, { cursor }, user) => pageOf(statementOf(earningsOf(state, user)), cursor),
};
