import {
  afterArrive,
  afterCancel,
  afterComplete,
  afterDriverLeaves,
  afterStart,
  assertCancelReason,
  cancelCost,
  type CancelReason,
  confirmDistance,
  type DrawnTrip,
  estimateForNewDropoff,
  estimateForRest,
  type FareTerms,
  isActive,
  joinTrips,
  type Mode,
  type NewEstimate,
  noShowFrom,
  priceTrip,
  Refusal,
  type Ride,
  stepForDriverCancel,
  type Stop,
  stopAt,
  timing,
} from '@ride/contract';
import { newPin } from './fake-booking';
import { placeAt } from './fake-city';
import { beginSearch, makeOffers, withdrawOffer } from './fake-dispatch';
import { changeRide, viewOf } from './fake-ride-views';
import { drivenSoFar, fakeTrip, straightRoad } from './fake-roads';
import { found, type FakeHandlers, type FakeRide, type FakeState, type FakeUser } from './fake-state';

/** A ride of the user's own. Other people's rides don't exist for them. */
export function ownRide(state: FakeState, rideId: string, { account }: FakeUser, side?: Mode): FakeRide {
  const held = found(state.rides.get(rideId));
  const { viewer } = viewOf(state, held, account.id);
  if (side && viewer !== side) throw new Refusal('forbidden');
  if (side === 'driver' && held.driverId !== account.id) throw new Refusal('ride_ended');
  return held;
}

function collect(state: FakeState, held: FakeRide, amount: number): void {
  const { payment, ride } = held;
  if (ride.paymentMethod === 'card') {
    Object.assign(payment, { charged: amount, released: Math.max(0, payment.held - amount) });
  } else if (held.final) {
    payment.paidInCash = amount;
  } else {
    payment.due = amount;
    state.user(held.riderId).balanceDue += amount;
  }
}

function termsOf(
  { city: { fareStep } }: FakeState,
  { rates, currency, surgeBp, estimate, maxFare }: Ride,
): FareTerms {
  return { ...rates, currency, fareStep, surgeBp, maxFare, estFare: estimate.total };
}

function replanned(
  state: FakeState,
  ride: Ride,
  planned: DrawnTrip,
  { estFare, maxFare }: NewEstimate,
): Partial<Ride> {
  return { planned, maxFare, estimate: priceTrip(termsOf(state, ride), planned, ride.surgeBp, estFare) };
}

function restOfTrip(state: FakeState, held: FakeRide): Partial<Ride> {
  const { ride } = held;
  const { end } = drivenSoFar(state, held);
  const rest = straightRoad(end, ride.dropoff);
  return {
    pickup: stopAt(placeAt(state, end)),
    ...replanned(state, ride, rest, estimateForRest(termsOf(state, ride), rest)),
  };
}

function wholeTrip(state: FakeState, held: FakeRide, dropoff: Stop): DrawnTrip {
  if (held.ride.status !== 'in_progress') return fakeTrip(state, held.ride.pickup, dropoff);
  const driven = drivenSoFar(state, held);
  return { ...joinTrips(driven, fakeTrip(state, driven.end, dropoff)), ...state.tripSize };
}

function searchAgain(state: FakeState, held: FakeRide, driverId: string, reason: CancelReason | null): void {
  const now = state.clock.now();
  const view = viewOf(state, held, driverId);
  const left = {
    ...view,
    ...afterCancel(view, { by: 'driver', reason, fee: 0 }, now),
    version: view.version + 1,
    payout: 0,
  };
  held.formerViews.set(driverId, left);
  held.driverId = null;
  state.emit(driverId, 'ride.status', left);
  changeRide(state, held, {
    ...afterDriverLeaves(held.ride, now, () => newPin(state)),
    ...(held.ride.status === 'in_progress' && restOfTrip(state, held)),
    driver: null,
    searchedAgain: true,
    noShow: reason === 'rider_no_show' ? 'unanswered' : null,
  });
  beginSearch(state, held);
}

export const fakeTripSteps: FakeHandlers<
  | 'markArrived'
  | 'startTrip'
  | 'completeTrip'
  | 'recordCash'
  | 'cancelRide'
  | 'keepRide'
  | 'quoteDropoff'
  | 'changeDropoff'
> = {
  markArrived(state, { rideId, confirmed, tapAgeMs }, user) {
    const held = ownRide(state, rideId, user, 'driver');
    const change = afterArrive(held.ride, state.clock.now() - tapAgeMs);
    confirmDistance('pickup', { position: user.position, stop: held.ride.pickup, confirmed });
    changeRide(state, held, change);
    return viewOf(state, held, user.account.id);
  },

  startTrip(state, { rideId, pin, tapAgeMs }, user) {
    const held = ownRide(state, rideId, user, 'driver');
    const now = state.clock.now();
    const { change, refusal } = afterStart(held.ride, pin, now - tapAgeMs, now);
    if (change) changeRide(state, held, change);
    if (refusal) throw new Refusal(refusal);
    held.track = [user.position ?? held.ride.pickup];
    return viewOf(state, held, user.account.id);
  },

  completeTrip(state, { rideId, confirmed, tapAgeMs }, user) {
    const held = ownRide(state, rideId, user, 'driver');
    const { ride } = held;
    const change = afterComplete(ride, state.clock.now() - tapAgeMs);
    confirmDistance('dropoff', { position: user.position, stop: ride.dropoff, confirmed });
    held.actual = { ...ride.planned, ...state.drivenSize, trusted: true };
    held.final = priceTrip(termsOf(state, ride), held.actual, ride.surgeBp, ride.maxFare);
    collect(state, held, held.final.total + ride.balanceDue);
    state.user(held.riderId).balanceDue -= ride.balanceDue;
    changeRide(state, held, { ...change, finalFare: held.final.total });
    makeOffers(state);
    return viewOf(state, held, user.account.id);
  },

  recordCash(state, { rideId, amount }, user) {
    const held = ownRide(state, rideId, user, 'driver');
    const { finalFare, balanceDue, paymentMethod, cashCollected } = held.ride;
    if (cashCollected === amount) return viewOf(state, held, user.account.id);
    if (finalFare === null || paymentMethod !== 'cash' || (cashCollected !== null && amount > 0))
      throw new Refusal('wrong_ride_state');
    const rider = state.user(held.riderId);
    const difference = amount - (cashCollected ?? finalFare + balanceDue);
    if (difference < 0) rider.balanceDue -= difference;
    else rider.credit = (rider.credit ?? 0) + difference;
    changeRide(state, held, { cashCollected: amount });
    return viewOf(state, held, user.account.id);
  },

  cancelRide(state, { rideId, reason = null }, user) {
    const userId = user.account.id;
    const now = state.clock.now();
    const held = ownRide(state, rideId, user);
    const ride = viewOf(state, held, userId);
    const by = ride.viewer;
    assertCancelReason(by, reason);
    if (reason === 'rider_no_show' && now < (noShowFrom(ride) ?? Infinity))
      throw new Refusal('no_show_too_soon');
    const fee = by === 'rider' ? cancelCost(ride.acceptedAt, ride.rates.cancelFee, now) : 0;
    const change = afterCancel(ride, { by, reason, fee }, now);
    if (by === 'driver' && stepForDriverCancel(ride.searchedAgain) === 'searchAgain') {
      searchAgain(state, held, userId, reason);
    } else {
      withdrawOffer(state, held, 'cancelled');
      collect(state, held, fee);
      changeRide(state, held, change);
      makeOffers(state);
    }
    return viewOf(state, held, userId);
  },

  keepRide(state, { rideId }, user) {
    const held = ownRide(state, rideId, user, 'rider');
    if (!isActive(held.ride.status)) throw new Refusal('ride_ended');
    if (held.ride.noShow === 'unanswered') changeRide(state, held, { noShow: 'still_wanted' });
    return viewOf(state, held, user.account.id);
  },

  quoteDropoff(state, { rideId, dropoff }, user) {
    const held = ownRide(state, rideId, user, 'rider');
    if (!isActive(held.ride.status)) throw new Refusal('ride_ended');
    const trip = wholeTrip(state, held, dropoff);
    const quote = {
      ...trip,
      dropoff,
      fare: priceTrip(termsOf(state, held.ride), trip, held.ride.surgeBp),
      isCurrent: dropoff.lat === held.ride.dropoff.lat && dropoff.lng === held.ride.dropoff.lng,
      id: state.newId('quote'),
      expiresAt: state.clock.now() + timing.quoteMs,
    };
    state.dropoffQuotes.set(quote.id, quote);
    return quote;
  },

  changeDropoff(state, { rideId, quoteId }, user) {
    const held = ownRide(state, rideId, user, 'rider');
    const { ride } = held;
    const quote = state.dropoffQuotes.get(quoteId);
    if (!isActive(ride.status)) throw new Refusal('ride_ended');
    if (!quote || quote.expiresAt < state.clock.now()) throw new Refusal('quote_expired');
    if (quote.isCurrent) return viewOf(state, held, user.account.id);
    const { dropoff, distanceM, durationS, polyline } = quote;
    const planned = { distanceM, durationS, polyline };
    changeRide(state, held, {
      dropoff,
      ...replanned(state, ride, planned, estimateForNewDropoff(termsOf(state, ride), planned)),
    });
    return viewOf(state, held, user.account.id);
  },
};
