import { expect, test } from 'vitest';
import {
  addCard,
  faults,
  MINUTE,
  type MoneyScene,
  refusal,
  startMoneyScene,
  submitCard,
} from '@ride/test-kit/money';

async function keptAtGateway({ server }: MoneyScene) {
  await server.settle();
  const cards = server.ctx.db
    .selectFrom('local_gateway_cards')
    .select('last4')
    .where('last4', 'is not', null);
  return (await cards.execute()).map(({ last4 }) => last4);
}

async function enterCardAndVanish({ rider }: MoneyScene) {
  await submitCard((await rider.api.startCardSetup({ returnTo: 'phone' })).url, '4242424242424242');
}

test('booking again under new keys, while the gateway loses its replies, holds the money once', async () => {
  const scene = await startMoneyScene();
  const card = await addCard(scene.rider);
  scene.broken.authorise = faults.answerLost;
  for (let tap = 0; tap < 3; tap++)
    await expect(scene.book(card)).rejects.toEqual(refusal('card_unconfirmed'));
  delete scene.broken.authorise;

  await scene.ride(card);
  await scene.skip(2 * MINUTE);
  expect(await scene.atGateway()).toEqual(['authorise 1000', 'capture 1000']);
  await scene.expectSoundBooks();
});

test('a hold that no ride took is let go as soon as another card is tried', async () => {
  const scene = await startMoneyScene();
  const [first, second] = [await addCard(scene.rider), await addCard(scene.rider)];
  scene.broken.authorise = faults.answerLost;
  await expect(scene.book(first)).rejects.toEqual(refusal('card_unconfirmed'));
  delete scene.broken.authorise;
  await scene.skip(10_000);

  await scene.book(second);
  expect(await scene.atGateway()).toEqual(['authorise 1000', 'authorise 1000', 'void']);
});

test('a card reaches the wallet though the phone never comes back', async () => {
  const scene = await startMoneyScene();
  await enterCardAndVanish(scene);
  await scene.skip(15_000);
  expect((await scene.rider.api.getWallet()).cards).toMatchObject([{ last4: '4242', isDefault: true }]);
});

test('a card that turns up after a day is dropped at the gateway', async () => {
  const scene = await startMoneyScene();
  await enterCardAndVanish(scene);
  await scene.server.ctx.db.updateTable('card_setups').set({ createdAt: 1 }).execute();
  await scene.skip(15_000);
  expect((await scene.rider.api.getWallet()).cards).toEqual([]);
  expect(await keptAtGateway(scene)).toEqual([]);
});

test('so is the unfinished card of a deleted account', async () => {
  const scene = await startMoneyScene();
  await enterCardAndVanish(scene);
  await scene.rider.api.deleteAccount();
  await scene.skip(15_000);
  expect(await keptAtGateway(scene)).toEqual([]);
  expect(await scene.server.ctx.db.selectFrom('card_setups').selectAll().execute()).toEqual([]);
});

test('the same card is saved once, even during a ride that it is paying', async () => {
  const scene = await startMoneyScene();
  const card = await addCard(scene.rider);
  const ride = await scene.start(card);
  await enterCardAndVanish(scene);
  await scene.skip(15_000);
  await scene.complete(ride);
  await scene.skip(MINUTE);

  expect((await scene.rider.api.getWallet()).cards).toMatchObject([{ id: card.cardId }]);
  expect(await keptAtGateway(scene)).toEqual(['4242']);
  expect(await scene.paymentOf(await scene.ride(card))).toMatchObject({ charged: 1000 });
  await scene.expectSoundBooks();
});
