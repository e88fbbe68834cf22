import { describe, expect, test } from 'vitest';
import {
  addCard,
  cash,
  dropoff,
  faults,
  MINUTE,
  pickup,
  refusal,
  startMoneyScene,
} from '@ride/test-kit/money';

const nothing = { state: 'settled', held: 0, charged: 0, released: 0, paidInCash: 0, refunded: 0, due: 0 };

describe('a card ride', () => {
  test('holds the estimate, captures a lower fare and releases the rest', async () => {
    const scene = await startMoneyScene();
    await scene.setFares({ perMin: 60 });
    const ride = await scene.ride(await addCard(scene.rider), { takesMs: MINUTE });

    const held = ride.estimate.total;
    expect(held).toBeGreaterThan(1060);
    expect(await scene.paymentOf(ride)).toEqual({ ...nothing, held, charged: 1060, released: held - 1060 });
    expect(await scene.driverBalance()).toBe(848);
    await scene.expectSoundBooks();
  });

  test('captures the hold and charges the difference of a higher fare', async () => {
    const scene = await startMoneyScene();
    await scene.setFares({ perMin: 60 });
    const ride = await scene.ride(await addCard(scene.rider), { takesMs: 30 * MINUTE });

    const [held, fare] = [ride.estimate.total, ride.maxFare!];
    expect(await scene.paymentOf(ride)).toEqual({ ...nothing, held, charged: fare });
    expect(await scene.atGateway()).toEqual([
      `authorise ${held}`,
      `capture ${held}`,
      `charge ${fare - held}`,
    ]);
    await scene.expectSoundBooks();
  });

  test('takes a cancel fee from the hold, and shares it like a fare', async () => {
    const scene = await startMoneyScene();
    const ride = await scene.cancelLate(await addCard(scene.rider));

    expect(await scene.paymentOf(ride)).toEqual({ ...nothing, held: 1000, charged: 300, released: 700 });
    const { items } = await scene.driver.api.listEarnings({});
    expect(items).toMatchObject([{ kind: 'cancel_fee', fare: 300, commission: 60, payout: 240 }]);
    expect((await scene.driver.api.getEarnings({})).today).toEqual({
      payout: 240,
      rides: 0,
      cash: 0,
      onlineS: 0,
    });
    await scene.expectSoundBooks();
  });

  test('voids the hold of a free cancel, and of a free ride', async () => {
    const scene = await startMoneyScene();
    const card = await addCard(scene.rider);
    const ride = await scene.cancelLate(card, { afterMs: MINUTE });
    expect(await scene.paymentOf(ride)).toEqual({ ...nothing, held: 1000, released: 1000 });

    await scene.setFares({ base: 0 });
    expect(await scene.paymentOf(await scene.ride(card))).toMatchObject({ charged: 0, state: 'settled' });
    await scene.expectSoundBooks();
  });

  test('three searches without a driver and then a ride give three voids and one capture', async () => {
    const scene = await startMoneyScene();
    const card = await addCard(scene.rider);
    for (let retry = 0; retry < 3; retry++) {
      const { id } = await scene.book(card);
      await scene.skip(2 * MINUTE);
      expect((await scene.rider.api.getRide({ rideId: id })).status).toBe('no_driver');
    }
    await scene.ride(card);

    expect((await scene.atGateway()).slice(4)).toEqual(['capture 1000', 'void', 'void', 'void']);
    await scene.expectSoundBooks();
  });

  test('a fare of 999 at 20% is split 199 and 800, whatever the rate becomes', async () => {
    const scene = await startMoneyScene();
    await scene.setFares({ base: 999 });
    const card = await addCard(scene.rider);
    const past = await scene.ride(card);
    const underWay = await scene.start(card);
    await scene.setFares({ base: 999, commissionBp: 5000 });
    await scene.complete(underWay);
    await scene.skip(1000);
    await scene.ride(card);

    const { items } = await scene.driver.api.listEarnings({});
    expect(items.map(({ commission, payout }) => [commission, payout])).toEqual([
      [499, 500],
      [199, 800],
      [199, 800],
    ]);
    expect(await scene.driver.api.getReceipt({ rideId: past.id })).toMatchObject({
      commission: 199,
      ride: { payout: 800 },
    });
    expect(await scene.driverBalance()).toBe(2100);
  });
});

describe('holding a card', () => {
  test('a decline books nothing, and the same key then works with another card', async () => {
    const scene = await startMoneyScene();
    await expect(scene.book(await addCard(scene.rider, 'decline'), 'one-booking')).rejects.toEqual(
      refusal('card_declined'),
    );
    expect((await scene.rider.api.getSnapshot()).ride).toBeNull();

    const ride = await scene.book(await addCard(scene.rider), 'one-booking');
    expect(ride.card).toEqual({ brand: 'Visa', last4: '4242' });
    expect(await scene.atGateway()).toEqual(['authorise 1000']);
  });

  test('one booking sent five times at once holds once', async () => {
    const scene = await startMoneyScene();
    const card = await addCard(scene.rider);
    const rides = await Promise.all([1, 2, 3, 4, 5].map(() => scene.book(card, 'one-booking')));

    expect(new Set(rides.map(({ id }) => id)).size).toBe(1);
    expect(await scene.atGateway()).toEqual(['authorise 1000']);
  });

  test('a hold whose answer was lost serves the next try of that booking', async () => {
    const scene = await startMoneyScene();
    const card = await addCard(scene.rider);
    scene.broken.authorise = faults.answerLost;
    await expect(scene.book(card, 'one-booking')).rejects.toEqual(refusal('card_unconfirmed'));
    delete scene.broken.authorise;

    const ride = await scene.book(card, 'one-booking');
    await scene.server.advance(1.5 * MINUTE);
    expect(await scene.paymentOf(ride)).toEqual({ ...nothing, held: 1000 });
    expect(await scene.atGateway()).toEqual(['authorise 1000']);
  });

  test.each([
    ['before', 0],
    ['after', 2 * MINUTE],
  ])('a hold without a ride is voided when its answer comes %s it is given up', async (_, downMs) => {
    const scene = await startMoneyScene();
    const card = await addCard(scene.rider);
    scene.broken.authorise = faults.answerLost;
    await expect(scene.book(card)).rejects.toEqual(refusal('card_unconfirmed'));
    await scene.skip(downMs);
    delete scene.broken.authorise;
    await scene.server.advance(1.5 * MINUTE);

    expect(await scene.atGateway()).toEqual(['authorise 1000', 'void']);
    await scene.expectSoundBooks();
  });

  test('a gateway that never answers is given up on before the app gives up on us', async () => {
    const scene = await startMoneyScene();
    const card = await addCard(scene.rider);
    const { promise: asked, resolve } = withResolver();
    scene.broken.authorise = () => (resolve(), new Promise(() => undefined));
    const refused = expect(scene.book(card)).rejects.toEqual(refusal('card_unconfirmed'));
    await asked;
    await scene.server.advance(7000);
    await refused;
  });

  test("another rider's card is not found", async () => {
    const scene = await startMoneyScene();
    await expect(scene.book(await addCard(await scene.server.rider()))).rejects.toEqual(refusal('not_found'));
  });
});

function withResolver() {
  let resolve = () => {};
  const promise = new Promise<void>((done) => (resolve = done));
  return { promise, resolve };
}

describe('an unclear gateway', () => {
  test('an unknown code is never paid and never blocks Complete', async () => {
    const scene = await startMoneyScene();
    scene.broken.capture = faults.unknownCode;
    const ride = await scene.ride(await addCard(scene.rider));
    await scene.server.advance(MINUTE);

    expect(ride.status).toBe('completed');
    expect(await scene.paymentOf(ride)).toEqual({ ...nothing, state: 'pending', held: 1000 });
    expect(await scene.recordOf(ride)).toMatchObject({ refundable: 0, riderBalanceDue: 0 });
    await scene.expectSoundBooks({ settled: false });

    delete scene.broken.capture;
    await scene.skip(5 * MINUTE);
    expect(await scene.paymentOf(ride)).toEqual({ ...nothing, held: 1000, charged: 1000 });
    await scene.expectSoundBooks();
  });

  test('a capture that succeeds and then times out is made exactly once, across a restart', async () => {
    const scene = await startMoneyScene();
    const ride = await scene.ride(await addCard(scene.rider, 'timeout'));
    expect(await scene.paymentOf(ride)).toMatchObject({ state: 'pending', charged: 0 });

    await scene.server.restart();
    await scene.server.advance(10_000);
    expect(await scene.paymentOf(ride)).toMatchObject({ state: 'settled', charged: 1000 });
    expect(await scene.atGateway()).toEqual(['authorise 1000', 'capture 1000']);
    await scene.expectSoundBooks();
  });

  test('servers that take over the same call at once book it once', async () => {
    const scene = await startMoneyScene();
    await scene.ride(await addCard(scene.rider, 'timeout'));
    const { db, gatewayCalls } = scene.server.ctx;
    const [pending] = await db
      .selectFrom('payment_operations')
      .selectAll()
      .where('state', '=', 'pending')
      .execute();

    await Promise.all([1, 2, 3].map(() => gatewayCalls.attempt(pending)));
    await scene.expectSoundBooks();
  });
});

describe('a balance due', () => {
  test('comes of a failed capture, whose hold is voided, and is paid with the next card ride', async () => {
    const scene = await startMoneyScene();
    const failed = await scene.ride(await addCard(scene.rider, 'failed_capture'));
    expect(await scene.paymentOf(failed)).toEqual({ ...nothing, held: 1000, released: 1000, due: 1000 });
    expect((await scene.rider.api.createQuote({ pickup, dropoff })).balanceDue).toBe(1000);

    const next = await scene.ride(await addCard(scene.rider));
    expect(next).toMatchObject({ finalFare: 1000, maxFare: 1200, balanceDue: 1000, payout: 800 });
    expect(await scene.paymentOf(next)).toEqual({ ...nothing, held: 2000, charged: 2000 });
    expect(await scene.balanceDue()).toBe(0);
    expect(await scene.driverBalance()).toBe(1600);
    await scene.expectSoundBooks();
  });

  test('comes of a cancel fee on a cash ride, and the driver who collects it owes it on', async () => {
    const scene = await startMoneyScene();
    await scene.cancelLate(cash);
    expect(await scene.balanceDue()).toBe(300);

    const next = await scene.ride(cash);
    expect(await scene.paymentOf(next)).toEqual({ ...nothing, paidInCash: 1300 });
    expect(await scene.balanceDue()).toBe(0);
    expect(await scene.driverBalance()).toBe(240 + 800 - 1300);
    await scene.expectSoundBooks();
  });

  test('stays as it is when the next ride is cancelled', async () => {
    const scene = await startMoneyScene();
    await scene.cancelLate(cash);
    const cancelled = await scene.cancelLate(await addCard(scene.rider));

    expect(await scene.paymentOf(cancelled)).toEqual({
      ...nothing,
      held: 1300,
      charged: 300,
      released: 1000,
    });
    expect(await scene.balanceDue()).toBe(300);
    await scene.expectSoundBooks();
  });

  test('is not asked for again while its payment is unconfirmed, and returns if that fails', async () => {
    const scene = await startMoneyScene();
    await scene.cancelLate(cash);
    scene.broken.capture = faults.down;
    await scene.ride(await addCard(scene.rider));
    expect((await scene.ride(cash)).balanceDue).toBe(0);

    scene.broken.capture = faults.declines;
    await scene.skip(MINUTE);
    expect(await scene.balanceDue()).toBe(1300);
    await scene.expectSoundBooks();
  });

  test('that arises during a ride waits for the next, since the rider has not seen it', async () => {
    const scene = await startMoneyScene();
    scene.broken.capture = faults.down;
    await scene.ride(await addCard(scene.rider));
    const ride = await scene.start(cash);
    scene.broken.capture = faults.declines;
    await scene.skip(MINUTE);

    expect((await scene.complete(ride)).balanceDue).toBe(0);
    expect(await scene.balanceDue()).toBe(1000);
    await scene.expectSoundBooks();
  });
});
