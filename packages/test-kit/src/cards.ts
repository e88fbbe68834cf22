import type { TestCardKind } from '../../../apps/server/src/database/tables/local-gateway';
import { testCards } from '../../../apps/server/src/features/payments/local-gateway';
import type { TestPerson } from './test-server';

export function submitCard(url: string, number: string) {
  return fetch(url, { method: 'POST', body: new URLSearchParams({ number }), redirect: 'manual' });
}

/** Goes through the gateway's page, as a rider would, with a card that they haven't saved if there is one. */
export async function addCard(person: TestPerson, kind: TestCardKind = 'approve') {
  const { setupId, url } = await person.api.startCardSetup({ returnTo: 'web' });
  const ofKind = testCards.filter((card) => card.kind === kind);
  const { cards } = await person.api.getWallet();
  const unsaved = ofKind.find(({ number }) => !cards.some(({ last4 }) => number.endsWith(last4)));
  await submitCard(url, (unsaved ?? ofKind[0]).number);
  const { addedCardId } = await person.api.finishCardSetup({ setupId });
  return { method: 'card', cardId: addedCardId! } as const;
}
