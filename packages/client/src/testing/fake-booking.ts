import {
  fareCap,
  findOption,
  limits,
  metresBetween,
  newSearch,
  noteBody,
  priceTrip,
  ratesSchema,
  Refusal,
  surgeBpFor,
  tariffOf,
  timing,
  vehicleTypes,
  type Quote,
  type Ride,
  type RouteArgs,
  type QuotedOption,
  type RideOption,
} from '@ride/contract';
import { beginSearch, idleDrivers } from './fake-dispatch';
import { changeRide, viewOf } from './fake-ride-views';
import { fakeTrip, straightRoad } from './fake-roads';
import { found, type FakeHandlers, type FakeRide, type FakeState, type FakeUser } from './fake-state';

function quoteOption(
  state: FakeState,
  { pickup, dropoff }: RouteArgs<'createQuote'>,
  option: RideOption,
): QuotedOption {
  const { optionId } = option;
  const table = state.fareTables[optionId];
  const trip = fakeTrip(state, pickup, dropoff);
  const demand = state.demand ?? {
    idleDrivers: idleDrivers(state, pickup, optionId, limits.surgeRadiusM).length,
    openRequests: [...state.rides.values()].filter(
      ({ ride }) =>
        ride.status === 'requested' &&
        ride.optionId === optionId &&
        metresBetween(ride.pickup, pickup) <= limits.surgeRadiusM,
    ).length,
  };
  const surgeBp = surgeBpFor(demand.openRequests, demand.idleDrivers, table.surgeCap);
  const tariff = tariffOf(table, state.city.currency, state.city.fareStep);
  const fare = priceTrip(tariff, trip, surgeBp);
  const nearest = idleDrivers(state, pickup, optionId)[0]?.position;
  return {
    ...trip,
    ...demand,
    ...option,
    fare,
    surgeBp,
    pickupEtaS: nearest ? straightRoad(nearest, pickup).durationS : null,
    busyHour: state.busyHour,
    maxFare: fareCap(fare.total, tariff.fareStep),
    rates: ratesSchema.parse(tariff),
  };
}

export function newPin(state: FakeState): string {
  return String(1000 + ((Number(state.newId('').slice(1)) * 7919) % 9000));
}

function requestedRide(
  state: FakeState,
  quote: Quote,
  option: QuotedOption,
  user: FakeUser,
  card: Ride['card'],
): Ride {
  const now = state.clock.now();
  const {
    vehicleType,
    optionId,
    names,
    drawing,
    distanceM,
    durationS,
    polyline,
    rates,
    surgeBp,
    fare,
    maxFare,
  } = option;
  const { pickup, dropoff, currency, balanceDue } = quote;
  return {
    ...{
      vehicleType,
      pickup,
      dropoff,
      currency,
      rates,
      surgeBp,
      maxFare,
      balanceDue,
      card,
    },
    ...{
      driver: null,
      finalFare: null,
      payout: null,
      acceptedAt: null,
      promisedPickupAt: null,
      arrivedAt: null,
    },
    ...{ startedAt: null, completedAt: null, cancelledAt: null, cancelledBy: null, cancelReason: null },
    optionId,
    option: { names, drawing },
    id: state.newId('ride'),
    version: 0,
    serverTime: now,
    viewer: 'rider',
    status: 'requested',
    planned: { distanceM, durationS, polyline },
    rider: { name: user.account.name ?? '', ratingAvg: user.account.ratingAvg },
    estimate: fare,
    cancelCharge: 0,
    paymentMethod: card ? 'card' : 'cash',
    ...newSearch(now, newPin(state)),
    note: null,
    messageRevision: 0,
    shared: false,
    shareUrl: null,
    cashCollected: null,
    heldFare: 0,
    noShow: null,
    searchedAgain: false,
    requestedAt: now,
  };
}

export const fakeBooking: FakeHandlers<'listRideOptions' | 'listNearby' | 'createQuote' | 'bookRide'> = {
  listRideOptions: ({ options }) => ({ options }),

  listNearby: (state, near) => ({
    vehicles: idleDrivers(state, near).map(({ driver, position }) => {
      const { lat, lng, heading } = found(position);
      return { vehicleType: found(driver).vehicleType, lat, lng, heading };
    }),
    pickupEtas: vehicleTypes.map((vehicleType) => {
      const nearest = idleDrivers(state, near).find(
        ({ driver }) => driver?.vehicleType === vehicleType,
      )?.position;
      return { vehicleType, etaS: nearest ? straightRoad(nearest, near).durationS : null };
    }),
  }),

  createQuote(state, stops, { balanceDue }) {
    const serverTime = state.clock.now();
    const quote = {
      ...stops,
      serverTime,
      balanceDue,
      id: state.newId('quote'),
      expiresAt: serverTime + timing.quoteMs,
      currency: state.city.currency,
      options: state.options.map((option) => quoteOption(state, stops, option)),
      unroutable: [],
    };
    state.quotes.set(quote.id, quote);
    return quote;
  },

  bookRide(state, { quoteId, payment, note, ...choice }, user) {
    const riderId = user.account.id;
    const quote = state.quotes.get(quoteId);
    if (!user.account.name) throw new Refusal('profile_incomplete');
    if (state.activeRideOf(riderId)) throw new Refusal('ride_active');
    if (!quote || quote.expiresAt < state.clock.now()) throw new Refusal('quote_expired');
    const card = payment.method === 'card' ? found(user.cards.find(({ id }) => id === payment.cardId)) : null;
    if (card?.declines) throw new Refusal('card_declined');

    const option = found(findOption(quote.options, choice));
    const held: FakeRide = {
      ...{ driverId: null, offer: null, route: null, location: null, final: null, actual: null },
      ride: requestedRide(state, quote, option, user, card && { brand: card.brand, last4: card.last4 }),
      riderId,
      commissionBp: state.fareTables[option.optionId].commissionBp,
      track: [],
      offeredTo: [],
      answeredBy: new Set(),
      messages: new Map(),
      offersMade: 0,
      formerViews: new Map(),
      ratings: new Map(),
      sharedBy: new Map(),
      payment: {
        state: 'settled',
        held: card ? option.fare.total : 0,
        charged: 0,
        released: 0,
        paidInCash: 0,
        refunded: 0,
        due: 0,
      },
    };
    state.rides.set(held.ride.id, held);
    changeRide(state, held, { note: noteBody(note) });
    beginSearch(state, held);
    return viewOf(state, held, riderId);
  },
};
