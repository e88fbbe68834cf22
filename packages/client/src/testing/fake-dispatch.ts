import {
  afterSearchExpires,
  limits,
  mayOffer,
  metresBetween,
  timing,
  type LatLng,
  type ServerEventPayload,
} from '@ride/contract';
import { changeRide, fareShares } from './fake-ride-views';
import { straightRoad } from './fake-roads';
import { found, type FakeRide, type FakeState, type FakeUser } from './fake-state';

/** The real server asks a driver again at its next poll. */
const ASK_AGAIN_MS = 1000;

/** Nearest first. */
export function idleDrivers(
  state: FakeState,
  near: LatLng,
  optionId?: string,
  withinM: number = limits.matchRadiiM[1],
): FakeUser[] {
  const away = (user: FakeUser): number => (user.position ? metresBetween(user.position, near) : Infinity);
  return [...state.users.values()]
    .filter(({ driver, account }) => driver?.online && !state.activeRideOf(account.id))
    .filter((user) => away(user) <= withinM && (!optionId || user.driver?.takenOptionIds.includes(optionId)))
    .sort((a, b) => away(a) - away(b));
}

export function beginSearch(state: FakeState, held: FakeRide): void {
  const { searchEndsAt } = held.ride;
  held.offersMade = 0;
  state.clock.after(timing.searchMs, () => {
    if (held.ride.status !== 'requested' || held.ride.searchEndsAt !== searchEndsAt) return;
    withdrawOffer(state, held, 'expired');
    held.payment.released = held.payment.held;
    changeRide(state, held, afterSearchExpires(held.ride));
  });
  makeOffers(state);
}

export function withdrawOffer(
  state: FakeState,
  held: FakeRide,
  reason: ServerEventPayload<'offer.withdrawn'>['reason'],
): void {
  if (held.offer) state.emit(held.offer.driverId, 'offer.withdrawn', { offerId: held.offer.card.id, reason });
  if (held.offer && reason === 'answered') held.answeredBy.add(held.offer.driverId);
  if (held.offer) state.clock.after(ASK_AGAIN_MS, () => makeOffers(state, true));
  held.offer = null;
}

export function makeOffers(state: FakeState, mayAskAgain = false): void {
  for (const held of state.rides.values()) {
    const { status, searchEndsAt, pickup, optionId } = held.ride;
    if (
      status !== 'requested' ||
      held.offer ||
      !mayOffer(held.offersMade, searchEndsAt ?? 0, state.clock.now())
    )
      continue;
    const turnOf = ({ account }: FakeUser): number => held.offeredTo.lastIndexOf(account.id);
    const [driver] = idleDrivers(state, pickup, optionId)
      .filter(({ account }) => !held.answeredBy.has(account.id) && !state.offerTo(account.id))
      .filter((user) => mayAskAgain || turnOf(user) < 0)
      .sort((a, b) => turnOf(a) - turnOf(b));
    if (driver) sendOffer(state, held, driver);
  }
}

function sendOffer(state: FakeState, held: FakeRide, { account, position }: FakeUser): void {
  const {
    id: rideId,
    vehicleType,
    optionId,
    option,
    pickup,
    dropoff,
    planned,
    rider,
    currency,
    estimate,
    surgeBp,
    paymentMethod,
  } = held.ride;
  const serverTime = state.clock.now();
  const card = {
    ...{
      rideId,
      serverTime,
      vehicleType,
      optionId,
      option,
      pickup,
      dropoff,
      currency,
      surgeBp,
      paymentMethod,
    },
    id: state.newId('offer'),
    expiresAt: serverTime + timing.offerMs,
    toPickup: straightRoad(found(position), pickup),
    trip: planned,
    noShow: held.ride.noShow,
    riderRatingAvg: rider.ratingAvg,
    fare: estimate.total,
    payout: fareShares(held).payout,
  };
  held.offer = { driverId: account.id, card };
  held.offeredTo.push(account.id);
  held.offersMade++;
  state.emit(account.id, 'offer', card);
  state.clock.after(timing.offerMs, () => {
    if (held.offer?.card !== card) return;
    withdrawOffer(state, held, 'expired');
    makeOffers(state);
  });
}
