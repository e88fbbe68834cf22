import { limits } from '@ride/contract';
import { expect, test } from 'vitest';
import {
  addCard,
  cash,
  dropoff,
  faults,
  MINUTE,
  pickup,
  refusal,
  startMoneyScene,
  submitCard,
} from '@ride/test-kit/money';
import { startTestServer } from '@ride/test-kit/test-server';

test('a server without a gateway takes cash only, and has no card page', async () => {
  const server = await startTestServer();
  const { api } = await server.rider();
  const { id: quoteId } = await api.createQuote({ pickup, dropoff });
  const payment = { method: 'card', cardId: 'any' } as const;

  expect((await api.getCity()).cardsAccepted).toBe(false);
  await expect(api.startCardSetup({ returnTo: 'web' })).rejects.toEqual(refusal('cards_unavailable'));
  await expect(api.bookRide({ quoteId, vehicleType: 'car', payment, key: 'a-booking' })).rejects.toEqual(
    refusal('cards_unavailable'),
  );
  expect(
    (await submitCard(`${server.url}/test-gateway/cards/any`, '4242424242424242')).status,
  ).toBeGreaterThanOrEqual(400);
});

test("a card is saved once, after it was entered on the gateway's page", async () => {
  const { server, rider } = await startMoneyScene();
  const { setupId, url, returnUrl } = await rider.api.startCardSetup({ returnTo: 'phone' });
  expect(await rider.api.finishCardSetup({ setupId })).toMatchObject({ addedCardId: null, cards: [] });

  const sent = await submitCard(url, '\u202A5555-5555 5555\u00A04444 ');
  expect([sent.status, sent.headers.get('location')]).toEqual([303, 'org.bikecarride.app:/card-added']);
  expect(returnUrl).toBe('org.bikecarride.app:/card-added');

  await expect((await server.rider()).api.finishCardSetup({ setupId })).rejects.toEqual(refusal('not_found'));
  const wallets = await Promise.all([1, 2, 3].map(() => rider.api.finishCardSetup({ setupId })));
  const card = { id: wallets[0].addedCardId, brand: 'Mastercard', last4: '4444', isDefault: true };
  expect(wallets).toEqual(
    Array(3).fill({ addedCardId: card.id, cards: [card], balanceDue: 0, credit: 0, bookingPaused: false }),
  );
});

test('the card page takes only test cards, and keeps and logs no other number', async () => {
  const { server, rider } = await startMoneyScene();
  const { setupId, url } = await rider.api.startCardSetup({ returnTo: 'web' });
  const refused = await submitCard(url, '4111111111111111"><b>');
  const page = await refused.text();

  expect(refused.status).toBe(422);
  expect(page).toContain('not one of the test cards');
  expect(page).not.toMatch(/<b>|<script/);
  expect((await rider.api.finishCardSetup({ setupId })).addedCardId).toBeNull();
  const stored = await server.ctx.db.selectFrom('local_gateway_cards').selectAll().execute();
  expect(JSON.stringify([stored, server.logs])).not.toContain('1111111');
});

test("the card page speaks the browser's language, can be cancelled, and knows no other link", async () => {
  const { rider } = await startMoneyScene();
  const { url, returnUrl } = await rider.api.startCardSetup({ returnTo: 'web' });
  const read = async (languages: string) =>
    (await fetch(url, { headers: { 'accept-language': languages } })).text();

  expect(await read('fr-FR, de-AT;q=0.9, en;q=0.8')).toContain('Kartennummer');
  expect(await read('en-GB,de;q=0.5')).toContain('Card number');
  const cancelled = await fetch(url, { method: 'POST', body: new URLSearchParams({ cancel: 'yes' }) });
  expect([cancelled.status, cancelled.url]).toEqual([200, returnUrl]);
  expect((await fetch(`${url}%00`)).status).toBe(404);
});

test('one card is always the default', async () => {
  const { rider } = await startMoneyScene();
  const [first, second] = [await addCard(rider), await addCard(rider)];
  const defaults = (wallet: { cards: { id: string; isDefault: boolean }[] }) =>
    wallet.cards.filter((card) => card.isDefault).map(({ id }) => id);

  expect(defaults(await rider.api.getWallet())).toEqual([first.cardId]);
  expect(defaults(await rider.api.setDefaultCard(second))).toEqual([second.cardId]);
  expect(defaults(await rider.api.deleteCard({ cardId: second.cardId }))).toEqual([first.cardId]);
});

test("nobody changes another's cards, or saves more than the limit", async () => {
  const { server, rider, driver } = await startMoneyScene();
  const { cardId } = await addCard(rider);
  await expect(driver.api.deleteCard({ cardId })).rejects.toEqual(refusal('not_found'));
  await expect(driver.api.setDefaultCard({ cardId })).rejects.toEqual(refusal('not_found'));

  const begunEarly = await rider.api.startCardSetup({ returnTo: 'web' });
  // The limit is more than there are test cards.
  const other = { userId: rider.id, providerRef: 'ref', brand: 'Amex', isDefault: false, createdAt: 0 };
  const others = Array.from({ length: limits.cards - 1 }, (_, n) => ({
    ...other,
    id: `${n}`,
    last4: `000${n}`,
  }));
  await server.ctx.db.insertInto('cards').values(others).execute();
  await submitCard(begunEarly.url, '5555555555554444');
  await expect(rider.api.finishCardSetup({ setupId: begunEarly.setupId })).rejects.toEqual(
    refusal('too_many_cards'),
  );
  await expect(addCard(rider)).rejects.toEqual(refusal('too_many_cards'));
});

test("a card can't be deleted until its hold is settled", async () => {
  const scene = await startMoneyScene();
  const card = await addCard(scene.rider, 'timeout');
  const remove = () => scene.rider.api.deleteCard({ cardId: card.cardId });
  const ride = await scene.start(card);
  await expect(remove()).rejects.toEqual(refusal('card_in_use'));
  await scene.complete(ride);
  await expect(remove()).rejects.toEqual(refusal('card_in_use'));

  await scene.skip(MINUTE);
  expect((await remove()).cards).toEqual([]);
});

test("deleting an account removes its cards and operators' notes, once its last fare is paid", async () => {
  const scene = await startMoneyScene();
  const { db } = scene.server.ctx;
  const refunded = await scene.ride(cash);
  await scene.operator.api.refundRide({
    rideId: refunded.id,
    amount: 100,
    reason: 'Ms Private rang',
    key: 'a-refund',
  });
  await scene.setFares({ perMin: 60 });
  scene.broken.charge = faults.down;
  const ride = await scene.ride(await addCard(scene.rider), { takesMs: 30 * MINUTE });
  await scene.rider.api.deleteAccount();
  await scene.skip(MINUTE);
  delete scene.broken.charge;
  await scene.server.advance(MINUTE);

  expect((await scene.recordOf(ride)).payment).toMatchObject({ state: 'settled', charged: ride.finalFare });
  expect(await db.selectFrom('cards').selectAll().execute()).toEqual([]);
  expect(await db.selectFrom('local_gateway_cards').selectAll().execute()).toMatchObject([
    { forgotten: true, last4: null },
  ]);
  const csv = await (await scene.operator.fetch('/v1/operator/ledger.csv')).text();
  expect(csv).toContain('cash_refund');
  expect(csv + JSON.stringify(await scene.operator.api.listActions({}))).not.toContain('Private');
  await scene.expectSoundBooks();
});
