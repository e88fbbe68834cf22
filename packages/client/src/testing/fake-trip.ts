import {
  cancelCost,
  freshPinGuard,
  isActive,
  limits,
  metresBetween,
  priceTrip,
  Refusal,
  statusAfter,
  stepForDriverCancel,
  timing,
  tryPin,
  type CancelReason,
  type Mode,
  type Ride,
} from '@ride/contract';
import { newPin } from './fake-booking';
import { beginSearch, makeOffers, withdrawOffer } from './fake-dispatch';
import { changeRide, viewOf } from './fake-ride-views';
import { fakeTrip } from './fake-roads';
import { found, type FakeHandlers, type FakeRide, type FakeState, type FakeUser } from './fake-state';

/** A ride of the user's own. Other people's rides don't exist for them. */
export function ownRide(state: FakeState, rideId: string, { account }: FakeUser, side?: Mode): FakeRide {
  const held = found(state.rides.get(rideId));
  const { viewer } = viewOf(state, held, account.id);
  if (side && viewer !== side) throw new Refusal('forbidden');
  if (side === 'driver' && held.driverId !== account.id) throw new Refusal('ride_ended');
  return held;
}

function tappedAt(state: FakeState, tapAgeMs: number, stepBeforeAt: number | null): number {
  return Math.max(state.clock.now() - tapAgeMs, stepBeforeAt ?? 0);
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

function cancellation(state: FakeState, ride: Ride, by: Mode, reason: CancelReason | null): Partial<Ride> {
  return {
    status: statusAfter(ride.status, 'cancel'),
    cancelledAt: state.clock.now(),
    cancelledBy: by,
    cancelReason: reason,
  };
}

function searchAgain(state: FakeState, held: FakeRide, driverId: string, reason: CancelReason): void {
  const view = viewOf(state, held, driverId);
  const left = {
    ...view,
    ...cancellation(state, view, 'driver', reason),
    version: view.version + 1,
    payout: 0,
  };
  held.formerViews.set(driverId, left);
  held.driverId = null;
  state.emit(driverId, 'ride.status', left);
  changeRide(state, held, {
    ...{
      driver: null,
      acceptedAt: null,
      promisedPickupAt: null,
      arrivedAt: null,
      startedAt: null,
      ...freshPinGuard,
    },
    status: statusAfter(view.status, 'searchAgain'),
    searchedAgain: true,
    searchEndsAt: state.clock.now() + timing.searchMs,
    pin: newPin(state),
  });
  beginSearch(state, held);
}

export const fakeTripSteps: FakeHandlers<
  'markArrived' | 'startTrip' | 'completeTrip' | 'cancelRide' | 'quoteDropoff' | 'changeDropoff'
> = {
  markArrived(state, { rideId, confirmed, tapAgeMs }, user) {
    const held = ownRide(state, rideId, user, 'driver');
    const status = statusAfter(held.ride.status, 'arrive');
    const isFar = metresBetween(found(user.position), held.ride.pickup) > limits.farFromPickupM;
    if (isFar && !confirmed) throw new Refusal('far_from_pickup');
    changeRide(state, held, { status, arrivedAt: tappedAt(state, tapAgeMs, held.ride.acceptedAt) });
    return viewOf(state, held, user.account.id);
  },

  startTrip(state, { rideId, pin, tapAgeMs }, user) {
    const held = ownRide(state, rideId, user, 'driver');
    const startedAt = tappedAt(state, tapAgeMs, held.ride.arrivedAt);
    const status = statusAfter(held.ride.status, 'start');
    const { guard, refusal } = tryPin(held.ride, pin === held.ride.pin, state.clock.now());
    changeRide(state, held, refusal ? guard : { ...guard, status, startedAt });
    if (refusal) throw new Refusal(refusal);
    return viewOf(state, held, user.account.id);
  },

  completeTrip(state, { rideId, confirmed, tapAgeMs }, user) {
    const held = ownRide(state, rideId, user, 'driver');
    const { ride } = held;
    const status = statusAfter(ride.status, 'complete');
    const isFar = metresBetween(found(user.position), ride.dropoff) > limits.farFromDropoffM;
    if (isFar && !confirmed) throw new Refusal('far_from_dropoff');
    held.actual = { ...ride.planned, ...state.drivenSize, trusted: true };
    held.final = priceTrip(ride.rates, held.actual, ride.surgeBp, ride.maxFare);
    collect(state, held, held.final.total + ride.balanceDue);
    state.user(held.riderId).balanceDue -= ride.balanceDue;
    changeRide(state, held, {
      status,
      finalFare: held.final.total,
      completedAt: tappedAt(state, tapAgeMs, ride.startedAt),
    });
    makeOffers(state);
    return viewOf(state, held, user.account.id);
  },

  cancelRide(state, { rideId, reason }, user) {
    const userId = user.account.id;
    const held = ownRide(state, rideId, user);
    const ride = viewOf(state, held, userId);
    const cancelled = cancellation(state, ride, ride.viewer, reason ?? null);
    if (ride.viewer === 'driver' && !reason) throw Refusal.ofField('reason', 'required');
    if (ride.viewer === 'driver' && reason && stepForDriverCancel(ride.searchedAgain) === 'searchAgain') {
      searchAgain(state, held, userId, reason);
    } else {
      const cancelCharge =
        ride.viewer === 'rider' ? cancelCost(ride.acceptedAt, ride.rates.cancelFee, state.clock.now()) : 0;
      withdrawOffer(state, held, 'cancelled');
      collect(state, held, cancelCharge);
      changeRide(state, held, { ...cancelled, cancelCharge });
      makeOffers(state);
    }
    return viewOf(state, held, userId);
  },

  quoteDropoff(state, { rideId, dropoff }, user) {
    const { ride } = ownRide(state, rideId, user, 'rider');
    if (!isActive(ride.status)) throw new Refusal('ride_ended');
    const trip = fakeTrip(state, ride.pickup, dropoff);
    const fare = priceTrip(ride.rates, trip, ride.surgeBp);
    const quote = {
      ...trip,
      dropoff,
      fare,
      id: state.newId('quote'),
      expiresAt: state.clock.now() + timing.quoteMs,
    };
    state.dropoffQuotes.set(quote.id, quote);
    return quote;
  },

  changeDropoff(state, { rideId, quoteId }, user) {
    const held = ownRide(state, rideId, user, 'rider');
    const quote = state.dropoffQuotes.get(quoteId);
    if (!isActive(held.ride.status)) throw new Refusal('ride_ended');
    if (!quote || quote.expiresAt < state.clock.now()) throw new Refusal('quote_expired');
    const { dropoff, fare, distanceM, durationS, polyline } = quote;
    changeRide(state, held, {
      dropoff,
      estimate: fare,
      maxFare: null,
      planned: { distanceM, durationS, polyline },
    });
    return viewOf(state, held, user.account.id);
  },
};
