import { limits, type Ride, rideNumber } from '@ride/contract';
import { describe, expect, test } from 'vitest';
import {
  addCard,
  cash,
  dropoff,
  faults,
  fixAt,
  MINUTE,
  type MoneyScene,
  pickup,
  startMoneyScene,
  tapOn,
} from '@ride/test-kit/money';

const inWords = (lines: { kind: string; amount: number }[]) =>
  lines.map(({ kind, amount }) => `${kind} ${amount}`);

/** Also checks that Trips and the console tell the same story as the receipt. */
async function accountOf({ rider, operator }: MoneyScene, { id: rideId }: Ride) {
  const account = (await rider.api.getReceipt({ rideId })).account!;
  const inList = ({ items }: { items: { id: string; account: unknown }[] }) =>
    items.find(({ id }) => id === rideId)?.account;
  expect(inList(await rider.api.listTrips({}))).toEqual(account);
  expect(inList(await operator.api.listRides({ queue: 'all' }))).toEqual(account);
  expect((await operator.api.getRideRecord({ rideId })).account).toEqual(account);
  return { ...account, charges: inWords(account.charges), payments: inWords(account.payments) };
}

describe("a ride's account", () => {
  test('has both stretches, and the first driver sees only theirs', async () => {
    const scene = await startMoneyScene();
    const halfway = { lat: 53.5579, lng: 13.2801 };
    await scene.setFares({ base: 100, perKm: 100 });
    const ride = await scene.start(await addCard(scene.rider));
    await scene.skip(3 * MINUTE);
    await scene.driver.api.sendPing({ fixes: [fixAt(halfway)] });
    await scene.driver.api.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' });
    await scene.accept(await scene.server.driver());
    await scene.operator.api.endRide({ rideId: ride.id, outcome: 'cancel', reason: 'Stuck' });
    const { billable, ride: moved } = await scene.recordOf(ride);
    await scene.operator.api.billDistance({ rideId: ride.id });
    await scene.server.settle();

    expect(await accountOf(scene, ride)).toMatchObject({
      charges: [`first_stretch ${billable}`],
      payments: [`card ${billable}`],
      total: billable,
    });
    const driven = { pickupAddress: pickup.address, dropoffAddress: moved.pickup.address };
    expect(driven.dropoffAddress).not.toBe(dropoff.address);
    expect((await scene.driver.api.listEarnings({})).items).toMatchObject([driven]);
    expect((await scene.driver.api.listStatement({})).items).toMatchObject([{ ride: driven }]);
    expect((await scene.driver.api.listTrips({})).items).toMatchObject([
      { pickup: { address: pickup.address }, dropoff: moved.pickup, account: null },
    ]);
    expect((await scene.rider.api.getReceipt({ rideId: ride.id })).firstPickup?.address).toBe(pickup.address);
  });

  test('shows a declined capture as owed, and then as paid with the ride that collected it', async () => {
    const scene = await startMoneyScene();
    const declined = await scene.ride(await addCard(scene.rider, 'failed_capture'));
    expect(await accountOf(scene, declined)).toMatchObject({ payments: ['owed 1000'], owed: 1000 });

    const next = await scene.ride(await addCard(scene.rider));
    const { account } = await scene.rider.api.getReceipt({ rideId: declined.id });
    expect(account).toMatchObject({ payments: [{ kind: 'card', amount: 1000, rideId: next.id }], owed: 0 });
    expect(await accountOf(scene, next)).toEqual({
      charges: ['fare 1000', 'earlier_balance 1000'],
      payments: ['card 2000'],
      total: 2000,
      cost: 1000,
      owed: 0,
    });
  });

  test('counts nothing as paid before the gateway has said so', async () => {
    const scene = await startMoneyScene();
    const card = await addCard(scene.rider);
    scene.broken.capture = faults.down;
    expect((await accountOf(scene, await scene.ride(card))).payments).toEqual(['pending 1000']);
  });

  test('takes off refunds and waivers, and the record says who gave each and why', async () => {
    const scene = await startMoneyScene();
    const { api } = scene.operator;
    const paid = await scene.ride(await addCard(scene.rider));
    await api.refundRide({ rideId: paid.id, amount: 400, reason: 'Detour', key: 'first-refund' });
    const cancelled = await scene.cancelLate(cash);
    await api.waiveBalance({ rideId: cancelled.id, reason: 'First time' });

    expect(await accountOf(scene, paid)).toMatchObject({
      charges: ['fare 1000', 'refund -400'],
      payments: ['card 1000', 'returned -400'],
      cost: 600,
    });
    expect(await accountOf(scene, cancelled)).toMatchObject({
      charges: ['cancel_fee 300', 'waiver -300'],
      total: 0,
    });
    const by = { state: 'succeeded', operatorName: expect.any(String) };
    expect((await scene.recordOf(paid)).adjustments).toMatchObject([
      { kind: 'refund', amount: 400, reason: 'Detour', ...by },
    ]);
    expect((await scene.recordOf(cancelled)).adjustments).toMatchObject([
      { kind: 'waiver', amount: 300, reason: 'First time', ...by },
    ]);
  });

  test('follows surplus cash to the ride that uses it', async () => {
    const scene = await startMoneyScene();
    const first = await scene.ride(cash);
    await scene.driver.api.recordCash({ rideId: first.id, amount: 1100 });
    const overpaid = { charges: ['fare 1000', 'credit_given 100'], payments: ['cash 1100'], cost: 1000 };
    expect(await accountOf(scene, first)).toMatchObject(overpaid);

    await scene.skip(MINUTE);
    const second = await scene.ride(cash);
    expect(await accountOf(scene, second)).toMatchObject({
      charges: ['fare 1000', 'credit_used -100'],
      payments: ['cash 900'],
      cost: 1000,
    });
    expect(await accountOf(scene, first)).toMatchObject(overpaid);
  });

  test('does not take a corrected fare off twice', async () => {
    const scene = await startMoneyScene();
    const ride = await scene.ride(cash);
    await scene.driver.api.recordCash({ rideId: ride.id, amount: 900 });
    await scene.operator.api.correctFare({ rideId: ride.id, from: 1000, fare: 700, reason: 'Detour' });
    expect(await accountOf(scene, ride)).toMatchObject({
      charges: ['uncorrected_fare 1000', 'waiver -100', 'refund -200'],
      total: 700,
    });
  });

  test('is found by its number, however that is typed', async () => {
    const scene = await startMoneyScene();
    const { id } = await scene.ride(cash);
    await scene.ride(cash);
    for (const query of [
      rideNumber(id),
      `#${rideNumber(id).toLowerCase().replace('-', ' ').replaceAll('0', 'o')}`,
    ])
      expect((await scene.operator.api.listRides({ queue: 'all', query })).items).toMatchObject([{ id }]);
  });
});

describe("a driver's statement", () => {
  test('explains the balance with fees, collected debts and settlements', async () => {
    const scene = await startMoneyScene();
    await scene.ride(await addCard(scene.rider));
    await scene.cancelLate(cash);
    await scene.ride(cash);
    await scene.operator.api.recordSettlement({
      userId: scene.driver.id,
      direction: 'paid',
      amount: 500,
      key: 'a-settlement',
    });

    const { items } = await scene.driver.api.listStatement({});
    expect(items.map(({ lines, balance }) => [...inWords(lines), balance])).toEqual([
      ['paid_out -500', 40],
      ['fee_share 240', 540],
      ['fare 1000', 'commission -200', 'cash_collected -1000', 'debt_collected -300', 300],
      ['fare 1000', 'commission -200', 800],
    ]);
    expect(await scene.driver.api.getEarnings({})).toMatchObject({ balance: 40, today: { cash: 1300 } });
  });

  test('carries the balance from page to page', async () => {
    const scene = await startMoneyScene();
    const { api, id: userId } = scene.driver;
    await scene.ride(cash);
    for (let count = 0; count < limits.pageSize + 2; count++)
      await scene.operator.api.recordSettlement({
        userId,
        direction: 'received',
        amount: 1,
        key: `payment-${count}`,
      });
    const second = await api.listStatement({ cursor: (await api.listStatement({})).nextCursor! });
    expect(second).toMatchObject({
      items: [{ balance: -198 }, { balance: -199 }, { balance: -200 }],
      nextCursor: null,
    });
  });

  test('counts time online up to the last sign of life', async () => {
    const scene = await startMoneyScene();
    const { api } = scene.driver;
    const onlineS = async () => (await api.getEarnings({})).today.onlineS;
    await api.goOnline({ fix: fixAt(pickup) });
    await scene.skip(30_000);
    expect(await onlineS()).toBe(30);
    await api.goOffline();
    await scene.skip(10 * MINUTE);

    await api.goOnline({ fix: fixAt(pickup) });
    await scene.skip(20_000);
    await api.sendPing({ fixes: [fixAt(pickup)] });
    await scene.server.advance(3 * MINUTE);
    expect(await onlineS()).toBe(50);
  });
});
