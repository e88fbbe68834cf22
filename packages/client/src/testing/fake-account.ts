import { metresBetween, profileSchemaFor, Refusal, savedCardSchema, type Wallet } from '@ride/contract';
import { changeDriver } from './fake-driving';
import { inFakeCity } from './fake-roads';
import { found, type FakeHandlers, type FakeUser } from './fake-state';

function walletOf({ cards, balanceDue }: FakeUser): Wallet {
  return { cards: cards.map((card) => savedCardSchema.parse(card)), balanceDue };
}

export const fakeCity: FakeHandlers<'getCity' | 'searchPlaces' | 'namePoint'> = {
  getCity: (state) => state.city,
  searchPlaces: (state, { query }) => ({
    places: state.places.filter(
      ({ name, address }) => query && `${name} ${address}`.toLowerCase().includes(query.toLowerCase()),
    ),
  }),
  namePoint(state, point) {
    const [nearest] = [...state.places].sort((a, b) => metresBetween(a, point) - metresBetween(b, point));
    return { place: { ...nearest, ...point }, inServiceArea: inFakeCity(state, point) };
  },
};

export const fakeAccount: FakeHandlers<
  | 'getAccount'
  | 'saveProfile'
  | 'setMode'
  | 'deleteAccount'
  | 'listPlaces'
  | 'addPlace'
  | 'renamePlace'
  | 'deletePlace'
> = {
  getAccount: (_state, _, { account }) => account,
  saveProfile(state, typed, { account }) {
    const profile = profileSchemaFor(state.city.country).safeParse(typed);
    if (!profile.success) throw Refusal.ofIssues(profile.error.issues);
    return Object.assign(account, profile.data);
  },
  setMode(state, { mode }, user) {
    if (mode === 'rider' && user.driver?.online)
      changeDriver(state, user, { online: false, offlineReason: null });
    return Object.assign(user.account, { activeMode: mode });
  },
  deleteAccount(state, _, { account }) {
    if (state.activeRideOf(account.id)) throw new Refusal('ride_active');
    state.users.delete(account.id);
    return {};
  },

  listPlaces(state, _, { account, places }) {
    const taken = state.ridesOf(account.id).filter(({ riderId, final }) => riderId === account.id && final);
    return {
      saved: places,
      recent: [...new Map(taken.map(({ ride }) => [ride.dropoff.address, ride.dropoff])).values()],
    };
  },
  addPlace(state, place, { places }) {
    const saved = { ...place, id: state.newId('place') };
    places.push(saved);
    return saved;
  },
  renamePlace: (_state, { placeId, label }, { places }) =>
    Object.assign(found(places.find(({ id }) => id === placeId)), { label }),
  deletePlace(_state, { placeId }, user) {
    user.places = user.places.filter(({ id }) => id !== placeId);
    return {};
  },
};

export const fakeWallet: FakeHandlers<
  'getWallet' | 'startCardSetup' | 'finishCardSetup' | 'setDefaultCard' | 'deleteCard'
> = {
  getWallet: (_state, _, user) => walletOf(user),
  startCardSetup(state) {
    if (!state.city.cardsAccepted) throw new Refusal('cards_unavailable');
    return {
      setupId: state.newId('setup'),
      url: 'https://gateway.example/card',
      returnUrl: 'org.bikecarride.app:/card-added',
    };
  },
  finishCardSetup(state, { setupId }, user) {
    const id = `card-${setupId}`;
    if (state.nextCard && !user.cards.some((card) => card.id === id)) {
      user.cards.push({ ...state.nextCard, id, isDefault: user.cards.length === 0 });
    }
    return { ...walletOf(user), addedCardId: state.nextCard && id };
  },
  setDefaultCard(_state, { cardId }, user) {
    const chosen = found(user.cards.find(({ id }) => id === cardId));
    for (const card of user.cards) card.isDefault = card === chosen;
    return walletOf(user);
  },
  deleteCard(state, { cardId }, user) {
    const card = found(user.cards.find(({ id }) => id === cardId));
    if (state.activeRideOf(user.account.id)?.ride.card?.last4 === card.last4)
      throw new Refusal('card_in_use');
    user.cards = user.cards.filter((other) => other !== card);
    if (card.isDefault && user.cards.length > 0) user.cards[0].isDefault = true;
    return walletOf(user);
  },
};
