import { Refusal, savedCardSchema, type Wallet } from '@ride/contract';
import { found, type FakeHandlers, type FakeUser } from './fake-state';

function walletOf({ cards, balanceDue, credit = 0 }: FakeUser): Wallet {
  return {
    cards: cards.map((card) => savedCardSchema.parse(card)),
    balanceDue,
    credit,
    bookingPaused: false,
  };
}

export const fakeWallet: FakeHandlers<
  'getWallet' | 'startCardSetup' | 'finishCardSetup' | 'setDefaultCard' | 'deleteCard' | 'payBalance'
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
    const id = user.cards.find(({ last4 }) => last4 === state.nextCard?.last4)?.id ?? `card-${setupId}`;
    if (state.nextCard && !user.cards.some((card) => card.id === id)) {
      user.cards.push({ ...state.nextCard, id, isDefault: user.cards.length === 0 });
    }
    return { ...walletOf(user), addedCardId: state.nextCard && id };
  },
  payBalance(_state, { cardId, amount }, user) {
    if (found(user.cards.find(({ id }) => id === cardId)).declines) throw new Refusal('card_declined');
    user.balanceDue = Math.max(0, user.balanceDue - amount);
    return walletOf(user);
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
