import { randomUUID } from 'node:crypto';
import { debtLevel } from '@ride/contract';
import {
  addCard,
  cash,
  faults,
  fixAt,
  MINUTE,
  pickup,
  refusal,
  startMoneyScene,
  tapOn,
} from '@ride/test-kit/money';
import { applicationOf } from '@ride/test-kit/sample-application';
import { flagsOf } from '@ride/test-kit/ride-steps';
import { describe, expect, test } from 'vitest';
import { enrolDriver } from '../../src';

const recordPaid = ({ operator }, ride, amount, paidTo = 'operator', key = randomUUID()) =>
  operator.api.recordBalancePaid({ rideId: ride.id, amount, paidTo, reason: 'Seen', key });

const settleUp = ({ operator, driver }, amount) =>
  operator.api.recordSettlement({ userId: driver.id, direction: 'received', amount, key: randomUUID() });

describe('cancel fees on cash rides', () => {
  test('earn the driver nothing until they are paid, and three of them stop booking', async () => {
    const scene = await startMoneyScene();
    const rides = [await scene.cancelLate(cash), await scene.cancelLate(cash), await scene.cancelLate(cash)];
    await expect(scene.book(cash)).rejects.toEqual(refusal('balance_unpaid'));
    await expect(scene.book(await addCard(scene.rider))).rejects.toEqual(refusal('balance_unpaid'));
    expect(await scene.atGateway()).toEqual([]);
    expect(await scene.rider.api.getWallet()).toMatchObject({ balanceDue: 900, bookingPaused: true });
    expect(await scene.driverBalance()).toBe(0);

    const key = randomUUID();
    for (let times = 0; times < 2; times++) await recordPaid(scene, rides[2], 450, 'operator', key);
    expect([await scene.balanceDue(), await scene.driverBalance()]).toEqual([450, 240]);
    await scene.operator.api.waiveBalance({ rideId: rides[2].id, reason: 'Goodwill' });
    expect(await scene.driverBalance()).toBe(240);
    expect((await scene.book(cash)).status).toBe('requested');
    await scene.expectSoundBooks({ settled: false });
  });

  test('are shared when the rider pays from the Wallet, once however often they tap', async () => {
    const scene = await startMoneyScene();
    await scene.cancelLate(cash);
    const pay = async (kind) => ({ cardId: (await addCard(scene.rider, kind)).cardId, amount: 300 });
    await expect(scene.rider.api.payBalance(await pay('decline'))).rejects.toEqual(refusal('card_declined'));
    expect([await scene.balanceDue(), await scene.driverBalance()]).toEqual([300, 0]);

    const payment = await pay('approve');
    await Promise.all([1, 2, 3].map(() => scene.rider.api.payBalance(payment)));
    expect(await scene.atGateway()).toEqual(['charge 300']);
    expect([await scene.balanceDue(), await scene.driverBalance()]).toEqual([0, 240]);
    await scene.expectSoundBooks();
  });
});

test('a card that failed at capture is refused until it has paid, also when it is added again', async () => {
  const scene = await startMoneyScene();
  const { api } = scene.rider;
  const first = await addCard(scene.rider);
  scene.broken.capture = faults.declines;
  await scene.ride(first);
  scene.broken.capture = undefined;
  await expect(scene.book(first)).rejects.toEqual(refusal('card_owes'));

  await api.deleteCard(first);
  const again = await addCard(scene.rider);
  await expect(scene.book(again)).rejects.toEqual(refusal('card_owes'));
  await api.payBalance({ cardId: again.cardId, amount: 1000 });
  expect((await scene.ride(again)).status).toBe('completed');
  await scene.expectSoundBooks();
});

describe('a cash rider who leaves without paying', () => {
  test('owes the fare, is flagged, and costs the driver no commission', async () => {
    const scene = await startMoneyScene();
    const ride = await scene.ride(cash);
    expect(await scene.driverBalance()).toBe(-200);
    for (let times = 0; times < 2; times++) await scene.driver.api.recordCash({ rideId: ride.id, amount: 0 });
    expect([await scene.balanceDue(), await scene.driverBalance()]).toEqual([1000, 800]);
    expect(await flagsOf(scene.server, ride)).toContain('cash_unpaid');

    // The driver had the cash after all.
    await recordPaid(scene, ride, 1000, 'driver');
    expect([await scene.balanceDue(), await scene.driverBalance()]).toEqual([0, -200]);
    await scene.expectSoundBooks();
  });

  test('keeps no credit from the amount that an offline phone had named', async () => {
    const scene = await startMoneyScene();
    const { id: rideId } = await scene.ride(cash);
    for (const amount of [1100, 0]) await scene.driver.api.recordCash({ rideId, amount });
    expect(await scene.rider.api.getWallet()).toMatchObject({ balanceDue: 1000, credit: 0 });
    expect(await scene.driverBalance()).toBe(800);
    await scene.expectSoundBooks();
  });

  test('can be reported for a day', async () => {
    const scene = await startMoneyScene();
    const { id: rideId } = await scene.ride(cash);
    await scene.skip(25 * 60 * MINUTE);
    const { api } = await scene.server.signInAgain(scene.driver);
    await expect(api.recordCash({ rideId, amount: 0 })).rejects.toEqual(refusal('unpaid_report_closed'));
  });
});

describe('a driver’s debt', () => {
  async function isOffered(scene, payment) {
    const ride = await scene.book(payment);
    await scene.driver.api.goOnline({ fix: fixAt(pickup) });
    await scene.server.advance(2000);
    const { offer } = await scene.driver.api.getSnapshot();
    await scene.rider.api.cancelRide(tapOn(ride));
    return offer !== null;
  }
  const levelOf = async ({ driver }) => debtLevel(await driver.api.getEarnings({}));

  test('has a default limit that follows the fares', async () => {
    const { operator, setFares } = await startMoneyScene();
    expect(await operator.api.getDebtLimit()).toEqual({ amount: 10_000, isDefault: true });
    await setFares({ base: 1_234_500 });
    expect(await operator.api.getDebtLimit()).toEqual({ amount: 12_000_000, isDefault: true });
    expect(await operator.api.saveDebtLimit({ amount: 500 })).toEqual({ amount: 500, isDefault: false });
    expect((await operator.api.saveDebtLimit({ amount: null })).isDefault).toBe(true);
  });

  test('brings a warning, then stops cash requests but not card ones, until they settle up', async () => {
    const scene = await startMoneyScene();
    await scene.operator.api.saveDebtLimit({ amount: 550 });
    const levels = [];
    for (let rides = 0; rides < 3; rides++) levels.push(await scene.ride(cash).then(() => levelOf(scene)));
    expect(levels).toEqual(['low', 'near', 'reached']);
    expect(await isOffered(scene, cash)).toBe(false);
    expect(await isOffered(scene, await addCard(scene.rider))).toBe(true);
    await settleUp(scene, 100);
    expect(await isOffered(scene, cash)).toBe(true);
  });

  test('from before there was a limit does not count, until it has been paid off', async () => {
    const scene = await startMoneyScene();
    await scene.ride(cash);
    // As the migration leaves it.
    await scene.server.ctx.db.updateTable('balances').set({ exemptDebt: 200 }).execute();
    await scene.operator.api.saveDebtLimit({ amount: 50 });
    expect(await isOffered(scene, cash)).toBe(true);
    await settleUp(scene, 150);
    expect(await scene.driver.api.getEarnings({})).toMatchObject({ balance: -50, debtLimit: 100 });
  });
});

describe('someone who comes back under a new account', () => {
  const linkedTo = async ({ operator }, { id }) =>
    (await operator.api.listLinkedAccounts({ userId: id })).accounts;
  const keptHashes = ({ server }) => server.ctx.db.selectFrom('departed_identifiers').selectAll().execute();

  async function bookAndCancel(person, like) {
    const quote = await person.api.createQuote({ pickup: like.pickup, dropoff: like.dropoff });
    const ride = await person.api.bookRide({
      quoteId: quote.id,
      vehicleType: 'car',
      payment: cash,
      key: randomUUID(),
    });
    return person.api.cancelRide(tapOn(ride));
  }

  test('as a rider in debt may book, flags their first ride, and is forgotten once it is settled', async () => {
    const scene = await startMoneyScene();
    const { server, rider } = scene;
    const unpaid = await scene.cancelLate(cash);
    await rider.api.deleteAccount();
    expect(JSON.stringify(await keptHashes(scene))).not.toMatch(/example|\+49/);

    const back = await server.rider({
      phone: rider.details.phone,
      email: rider.details.email.replace('@', '+2@'),
    });
    expect(await linkedTo(scene, back)).toEqual([
      {
        userId: rider.id,
        matchedBy: ['email', 'phone'],
        deleted: true,
        blocked: false,
        suspended: false,
        owes: 300,
      },
    ]);
    expect(await flagsOf(server, await bookAndCancel(back, unpaid))).toEqual(['returning_user']);
    expect(await flagsOf(server, await bookAndCancel(back, unpaid))).toEqual([]);

    await recordPaid(scene, unpaid, 300);
    expect(await linkedTo(scene, back)).toEqual([]);
    await scene.skip(61 * MINUTE);
    expect(await keptHashes(scene)).toEqual([]);
  });

  test('as a driver in debt is known by their licence, however it is typed', async () => {
    const scene = await startMoneyScene();
    const { server, driver } = scene;
    await scene.ride(cash);
    const { licenceNo } = (await driver.api.getDriverProfile()).profile;
    await driver.api.deleteAccount();
    const back = await server.rider();
    const application = {
      ...applicationOf('car', 'NB XY 9'),
      licenceNo: [...licenceNo.toLowerCase()].join('-'),
    };
    await enrolDriver(server.ctx, server.ctx.db, back.id, application, { status: 'pending' });
    expect(await linkedTo(scene, back)).toMatchObject([{ matchedBy: ['licence'], deleted: true, owes: 200 }]);
  });

  test('after a block is known too, while nothing stays of someone who left owing nothing', async () => {
    const scene = await startMoneyScene();
    const { server, rider, driver, operator } = scene;
    await operator.api.setUserBlocked({ userId: driver.id, blocked: true });
    const back = await server.rider({ phone: driver.details.phone });
    expect(await linkedTo(scene, back)).toMatchObject([
      { matchedBy: ['phone'], deleted: false, blocked: true },
    ]);
    await rider.api.deleteAccount();
    expect(await keptHashes(scene)).toEqual([]);
  });
});
