import { randomUUID } from 'node:crypto';
import { isRefusal, type Ride } from '@ride/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitShares } from '../../src/features/payments/claims';
import { sumOf } from '../../src/features/payments/ledger';
import { findMoneyFaults } from '@ride/test-kit/money-audit';
import { addCard, cash, faults, MINUTE, type MoneyCall, startMoneyScene, tapOn } from '@ride/test-kit/money';

const calls: MoneyCall[] = ['authorise', 'capture', 'void', 'charge', 'refund'];

const expectedRefusals = [
  'card_declined',
  'card_unconfirmed',
  'card_owes',
  'balance_unpaid',
  'payment_pending',
  'refund_too_large',
  'nothing_due',
  'wrong_ride_state',
] as const;

const stepArbitrary = fc.record({
  act: fc.constantFrom(
    'ride',
    'long ride',
    'late cancel',
    'cut short',
    'no driver',
    'refund',
    'refund',
    'waive',
    'unpaid',
    'pay',
    'correct',
  ),
  payer: fc.nat(4),
  base: fc.integer({ min: 1, max: 5000 }),
  commissionBp: fc.nat(10_000),
  pick: fc.nat(1000),
  fault: fc.option(fc.tuple(fc.constantFrom(...calls), fc.constantFrom(...Object.values(faults))), {
    freq: 3,
  }),
});

test.each([1, 2, 3])(
  'the books agree after every step of a random history with faults (seed %i)',
  async (seed) => {
    const scene = await startMoneyScene();
    const { rider, operator, broken } = scene;
    const good = await addCard(rider);
    const payers = [
      cash,
      good,
      good,
      await addCard(rider, 'failed_capture'),
      await addCard(rider, 'timeout'),
    ];
    const rides: Ride[] = [await scene.ride(good)];

    for (const { act, payer, base, commissionBp, pick, fault } of fc.sample(stepArbitrary, {
      seed,
      numRuns: 30,
      unbiased: true,
    })) {
      await scene.setFares({ base, commissionBp, perMin: 70, cancelFee: pick * 3 });
      // A declined void would be the gateway's own fault: it leaves the hold to lapse.
      if (fault && !(fault[0] === 'void' && fault[1] === faults.declines)) broken[fault[0]] = fault[1];
      const rideId = rides[pick % rides.length].id;
      try {
        if (act === 'ride') rides.push(await scene.ride(payers[payer]));
        if (act === 'long ride') rides.push(await scene.ride(payers[payer], { takesMs: 40 * MINUTE }));
        if (act === 'late cancel') rides.push(await scene.cancelLate(payers[payer]));
        if (act === 'cut short') {
          const ride = await rider.api.cancelRide(tapOn(await scene.start(payers[payer])));
          rides.push((await operator.api.billDistance({ rideId: ride.id })).ride);
        }
        if (act === 'no driver') await scene.book(payers[payer]).then(() => scene.skip(2 * MINUTE));
        if (act === 'refund')
          await operator.api.refundRide({ rideId, amount: pick + 1, reason: 'Why not', key: randomUUID() });
        if (act === 'unpaid')
          rides.push(await scene.driver.api.recordCash({ rideId: (await scene.ride(cash)).id, amount: 0 }));
        if (act === 'pay') await rider.api.payBalance({ cardId: good.cardId, amount: pick + 1 });
        if (act === 'correct') {
          const { ride, correctableUpTo } = await operator.api.getRideRecord({ rideId });
          const fare = Math.min(pick * 10, correctableUpTo ?? 0);
          await operator.api.correctFare({ rideId, fare, from: ride.finalFare ?? 0, reason: 'Why not' });
        }
        if (act === 'waive') await operator.api.waiveBalance({ rideId, reason: 'Why not' });
      } catch (error) {
        if (!isRefusal(error, ...expectedRefusals)) throw error;
      }
      await scene.expectSoundBooks({ settled: false });
      if (pick % 2 === 0) for (const call of calls) broken[call] = undefined;
    }

    for (const call of calls) broken[call] = undefined;
    for (let round = 0; round < 6; round++) await scene.skip(6 * MINUTE);
    expect(rides.length).toBeGreaterThan(5);
    await scene.expectSoundBooks();
  },
);

test('the audit notices books that disagree', async () => {
  const scene = await startMoneyScene();
  await scene.ride(await addCard(scene.rider));
  const { db } = scene.server.ctx;
  await db.updateTable('balances').set({ amount: 801 }).execute();
  await db.deleteFrom('local_gateway_calls').where('kind', '=', 'capture').execute();

  expect((await findMoneyFaults(db, { settled: true })).join()).toMatch(
    /Balance of driver.*At the gateway.*Holds left open/,
  );
});

test('the database refuses to change or delete a ledger entry', async () => {
  const scene = await startMoneyScene();
  await scene.ride(cash);
  const { db } = scene.server.ctx;

  await expect(db.updateTable('ledger').set({ amount: 1 }).execute()).rejects.toThrow('append-only');
  await expect(db.deleteFrom('ledger').execute()).rejects.toThrow('append-only');
});

test('splitting shares neither makes nor loses a unit for any ride', () => {
  const share = fc.record({ rideId: fc.constantFrom('a', 'b', 'c'), amount: fc.nat(10_000) });
  fc.assert(
    fc.property(fc.array(share), fc.nat(50_000), (shares, amount) => {
      const [front, back] = splitShares(shares, amount);
      expect(sumOf(front)).toBe(Math.min(amount, sumOf(shares)));
      for (const id of 'abc') {
        const own = ({ rideId }: { rideId: string }) => rideId === id;
        expect(sumOf([...front, ...back].filter(own))).toBe(sumOf(shares.filter(own)));
      }
    }),
    { seed: 1 },
  );
});
