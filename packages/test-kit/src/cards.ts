import type { TestCardKind } from '../../../apps/server/src/database/tables/local-gateway';
import { testCards } from '../../../apps/server/src/features/payments/local-gateway';
import type { TestPerson } from './test-server';

export function submitCard(url: string, number: string) {
  return fetch(url, { method: 'POST', body: new URLSearchParams({ number }), redirect: 'manual' });
}

/** Goes through the gateway's page, as a rider would. */
export async function addCard(person: TestPerson, kind: TestCardKind = 'approve') {
  const { setupId, url } = await person.api.startCardSetup({ returnTo: 'web' });
  await submitCard(url, testCards.find((card) => card.kind === kind)!.number);
  const { addedCardId } = await person.api.finishCardSetup({ setupId });
  return { method: 'card', cardId: addedCardId! } as const;
}
