import { randomUUID } from 'node:crypto';
import type { Ride } from '@ride/contract';
import { describe, expect, test } from 'vitest';
import {
  addCard,
  cash,
  faults,
  MINUTE,
  type MoneyScene,
  refusal,
  startMoneyScene,
  tapOn,
  fixAt,
  pickup,
} from '@ride/test-kit/money';

async function refund(
  { operator, server }: MoneyScene,
  ride: Ride,
  amount: number,
  key: string = randomUUID(),
) {
  await operator.api.refundRide({ rideId: ride.id, amount, reason: 'A detour', key });
  await server.settle();
}

async function actionsOf({ operator }: MoneyScene) {
  const { items } = await operator.api.listActions({});
  return items.filter(({ action }) => !action.startsWith('fare')).reverse();
}

const queueOf = async ({ operator }: MoneyScene, queue: 'refunds' | 'flagged') =>
  (await operator.api.listRides({ queue })).items.map(({ id }) => id);

describe('a refund', () => {
  test('goes back to the card in parts, never beyond what was paid, and is logged', async () => {
    const scene = await startMoneyScene();
    const ride = await scene.ride(await addCard(scene.rider));
    await refund(scene, ride, 400, 'the-same-key');
    await refund(scene, ride, 400, 'the-same-key');
    await expect(refund(scene, ride, 601)).rejects.toEqual(refusal('refund_too_large'));
    await refund(scene, ride, 600);

    expect(await scene.recordOf(ride)).toMatchObject({
      refundable: 0,
      payment: { charged: 1000, refunded: 1000 },
    });
    expect(await scene.driverBalance()).toBe(800);
    expect(await actionsOf(scene)).toMatchObject([
      {
        action: 'ride.refunded',
        operatorId: scene.operator.id,
        targetId: ride.id,
        detail: '4.00 EUR: A detour',
      },
      { detail: '6.00 EUR: A detour' },
    ]);
    await scene.expectSoundBooks();
  });

  test('sent by several operators at once is paid once', async () => {
    const scene = await startMoneyScene();
    const ride = await scene.ride(await addCard(scene.rider));
    const results = await Promise.allSettled([1, 2, 3, 4].map(() => refund(scene, ride, 1000)));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    await scene.expectSoundBooks();
  });

  test('spans the capture and the extra charge, on a card that has been deleted', async () => {
    const scene = await startMoneyScene();
    await scene.setFares({ perMin: 60 });
    const card = await addCard(scene.rider);
    const ride = await scene.ride(card, { takesMs: 30 * MINUTE });
    await scene.rider.api.deleteCard({ cardId: card.cardId });
    await refund(scene, ride, ride.finalFare!);

    const { payments, payment } = await scene.recordOf(ride);
    expect(payments.map(({ kind }) => kind)).toEqual(['authorise', 'capture', 'charge', 'refund', 'refund']);
    expect(payment!.refunded).toBe(ride.finalFare);
    await scene.expectSoundBooks();
  });

  test('of a cash ride is recorded as paid by the operator', async () => {
    const scene = await startMoneyScene();
    const ride = await scene.ride(cash);
    await refund(scene, ride, 250);

    expect(await scene.recordOf(ride)).toMatchObject({
      refundable: 750,
      payments: [],
      payment: { refunded: 250 },
    });
    await scene.expectSoundBooks();
  });

  test('of a fee that was paid with a later ride goes to the card that paid it', async () => {
    const scene = await startMoneyScene();
    const cancelled = await scene.cancelLate(cash, { afterMs: 10 * MINUTE });
    await expect(refund(scene, cancelled, 300)).rejects.toEqual(refusal('refund_too_large'));
    const later = await scene.ride(await addCard(scene.rider));
    expect(await queueOf(scene, 'refunds')).toEqual([cancelled.id]);
    await refund(scene, cancelled, 300);

    expect(await scene.atGateway()).toEqual(['authorise 1300', 'capture 1300', 'refund 300']);
    expect((await scene.recordOf(later)).refundable).toBe(1000);
    expect(await queueOf(scene, 'refunds')).toEqual([]);
    await scene.expectSoundBooks();
  });

  test('counts only once confirmed, and returns to the queue if it is declined', async () => {
    const scene = await startMoneyScene();
    const ride = await scene.cancelLate(await addCard(scene.rider), { afterMs: 10 * MINUTE });
    scene.broken.refund = faults.down;
    await refund(scene, ride, 300);
    expect(await scene.recordOf(ride)).toMatchObject({
      refundable: 0,
      payment: { state: 'pending', refunded: 0 },
    });

    scene.broken.refund = faults.declines;
    await scene.skip(MINUTE);
    expect(await scene.recordOf(ride)).toMatchObject({
      refundable: 300,
      payment: { state: 'settled', refunded: 0 },
    });
    expect(await queueOf(scene, 'refunds')).toEqual([ride.id]);
    await scene.expectSoundBooks();
  });
});

test('a waived balance is not collected, even by the ride that is under way', async () => {
  const scene = await startMoneyScene();
  const cancelled = await scene.cancelLate(cash, { afterMs: 10 * MINUTE });
  const ride = await scene.start(cash);
  expect(ride.balanceDue).toBe(300);
  await scene.driver.connect();
  const waive = () =>
    scene.operator.api.waiveBalance({ rideId: cancelled.id, reason: 'The driver was late' });

  expect(await waive()).toMatchObject({ riderBalanceDue: 0, payment: { due: 0 } });
  expect((await scene.driver.next('ride.status')).balanceDue).toBe(0);
  await expect(waive()).rejects.toEqual(refusal('nothing_due'));
  expect(await scene.paymentOf(await scene.complete(ride))).toMatchObject({ paidInCash: 1000 });
  expect(await queueOf(scene, 'refunds')).toEqual([]);
  expect(await actionsOf(scene)).toMatchObject([
    { action: 'balance.waived', detail: '3.00 EUR: The driver was late' },
  ]);
  await scene.expectSoundBooks();
});

describe('billing the distance of a trip that was cut short', () => {
  test.each([
    ['card', { charged: 1000, due: 0 }],
    ['cash', { charged: 0, due: 1000 }],
  ])('adds it to the fee of a %s ride, once', async (method, payment) => {
    const scene = await startMoneyScene();
    const ride = await scene.start(method === 'card' ? await addCard(scene.rider) : cash);
    await scene.skip(3 * MINUTE);
    await scene.rider.api.cancelRide(tapOn(ride));
    expect((await scene.recordOf(ride)).billable).toBe(700);
    const bills = await Promise.allSettled(
      [1, 2].map(() => scene.operator.api.billDistance({ rideId: ride.id })),
    );
    await scene.server.settle();

    expect(bills.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'nothing_due' } },
    ]);
    expect(await scene.recordOf(ride)).toMatchObject({
      billable: null,
      ride: { cancelCharge: 1000 },
      payment,
    });
    // The driver shares in the fee only once it is collected.
    const earned = method === 'card' ? { fare: 1000, payout: 800 } : { fare: 700, payout: 560 };
    expect((await scene.driver.api.listEarnings({})).items).toMatchObject([earned]);
    expect(await actionsOf(scene)).toMatchObject([{ action: 'ride.distance_billed', detail: '7.00 EUR' }]);
    await scene.expectSoundBooks();
  });

  test('rounds the commission once, so that the receipt and the earnings agree', async () => {
    const scene = await startMoneyScene();
    await scene.setFares({ cancelFee: 150, commissionBp: 1500 });
    const { id: rideId } = await scene.start(await addCard(scene.rider));
    await scene.skip(3 * MINUTE);
    await scene.rider.api.cancelRide(tapOn({ id: rideId }));
    await scene.server.settle();
    await scene.operator.api.billDistance({ rideId });

    const { api } = scene.driver;
    expect(await api.getReceipt({ rideId })).toMatchObject({ commission: 150, ride: { payout: 850 } });
    expect((await api.listEarnings({})).items).toMatchObject([{ commission: 150, payout: 850 }]);
    expect(await scene.driverBalance()).toBe(850);
    await scene.expectSoundBooks();
  });

  test('leaves the next ride of the same two people undisturbed', async () => {
    const scene = await startMoneyScene();
    const cut = await scene.rider.api.cancelRide(tapOn(await scene.start(cash)));
    const next = await scene.start(cash);
    await scene.operator.api.billDistance({ rideId: cut.id });
    await scene.driver.api.sendPing({ fixes: [fixAt(pickup)] });

    expect(await scene.rider.api.getSnapshot()).toMatchObject({
      ride: { id: next.id },
      location: { rideId: next.id },
    });
    expect((await scene.complete(next)).balanceDue).toBe(0);
    expect(await scene.balanceDue()).toBe(1000);
  });

  test('pays the driver who drove it and then cancelled', async () => {
    const scene = await startMoneyScene();
    const ride = await scene.start(await addCard(scene.rider));
    await scene.driver.api.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' });
    await scene.skip(2 * MINUTE);
    await scene.operator.api.billDistance({ rideId: ride.id });

    expect(await scene.driverBalance()).toBe(800);
    await scene.expectSoundBooks();
  });
});

test.each([
  ['complete', 'completed', { charged: 1000, released: 0 }],
  ['cancel', 'cancelled', { charged: 0, released: 1000 }],
] as const)('an operator can %s a ride whose driver has gone silent', async (outcome, status, payment) => {
  const scene = await startMoneyScene();
  const ride = await scene.start(await addCard(scene.rider));
  await scene.skip(6 * MINUTE);
  expect(await queueOf(scene, 'flagged')).toEqual([ride.id]);
  const end = () => scene.operator.api.endRide({ rideId: ride.id, outcome, reason: 'The phone died' });
  await end();
  await scene.server.settle();

  const record = await scene.recordOf(ride);
  expect(record).toMatchObject({ ride: { status }, payment });
  expect(record.flags).not.toContain('silent_driver');
  await expect(end()).rejects.toEqual(refusal('ride_ended'));
  expect(await actionsOf(scene)).toMatchObject([{ action: `ride.${status}`, detail: 'The phone died' }]);
  await scene.expectSoundBooks();
});
