import { openBundledCity } from '@ride/city';
import { decimalsOf, limits } from '@ride/contract';
import { addCard, cash, MINUTE, startMoneyScene, tapOn } from '@ride/test-kit/money';
import { hospital, refused, startRideServer, station } from '@ride/test-kit/ride-steps';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { serviceSettingsMigration } from '../../src/database/migrations/170-service-settings';

const bundled = await openBundledCity();
const cityWith = (money) => ({ ...bundled, info: { ...bundled.info, ...money } });
const trip = { pickup: station, dropoff: hospital };
const sumOf = ({ total, ...lines }) => Object.values(lines).reduce((sum, line) => sum + line);

test.each(['VND', 'COP', 'KWD'])(
  'in %s, for steps from 1 to 100,000, every charge can be paid, the cap holds and the ledger balances',
  async (currency) => {
    const city = cityWith({ currency });
    const scene = await startMoneyScene({ city });
    const { rider, operator } = scene;
    const payers = [cash, await addCard(rider)];
    // The default limit follows the fares, which jump about here.
    await operator.api.saveDebtLimit({ amount: limits.amount });
    const property = fc.asyncProperty(
      fc.integer({ min: 1, max: 100_000 }),
      fc.array(fc.nat(4000), { minLength: 4, maxLength: 4 }),
      fc.nat(10_000),
      fc.constantFrom(...payers),
      async (step, hundredthsOfSteps, commissionBp, payment) => {
        city.info.smallestCoin = step / 10 ** decimalsOf(currency);
        const [base, perKm, perMin, cancelFee] = hundredthsOfSteps.map((each) =>
          Math.ceil((each * step) / 100),
        );
        await scene.setFares({ base, perKm, perMin, cancelFee, commissionBp });

        const cancelled = await scene.cancelLate(payment);
        expect(cancelled.cancelCharge).toBe(cancelFee - (cancelFee % step));
        const cutShort = await rider.api.cancelRide(tapOn(await scene.start(payment)));
        const { billable } = await operator.api.getRideRecord({ rideId: cutShort.id });
        if (billable) await operator.api.billDistance({ rideId: cutShort.id });

        const { id: rideId } = await scene.ride(payment, { takesMs: 40 * MINUTE });
        const { ride, final, payment: paid } = await rider.api.getReceipt({ rideId });
        const amounts = [
          ride.estimate.total,
          ride.maxFare,
          ride.finalFare,
          paid.paidInCash,
          paid.charged,
          billable ?? 0,
        ];
        expect(amounts.map((amount) => amount % step)).toEqual([0, 0, 0, 0, 0, 0]);
        expect([sumOf(ride.estimate), sumOf(final)]).toEqual([ride.estimate.total, ride.finalFare]);
        expect(ride.finalFare).toBeLessThanOrEqual(ride.maxFare);
        expect(ride.maxFare * 5).toBeLessThanOrEqual(ride.estimate.total * 6);
        await scene.expectSoundBooks();
      },
    );
    const ends = [1, 100_000].map((step) => [step, [350, 120, 45, 275], 1500, cash]);
    await fc.assert(property, { seed: 21, numRuns: 8, examples: ends, endOnFailure: true });
  },
);

test('a ride keeps the step that it was booked with', async () => {
  const city = cityWith({ currency: 'COP' });
  const scene = await startMoneyScene({ city });
  await scene.setFares({ base: 424_985 });
  const { id: rideId } = await scene.ride(cash);
  const before = await scene.rider.api.getReceipt({ rideId });
  expect(before.final).toMatchObject({ rounding: -4985, total: 420_000 });
  city.info.smallestCoin = 1000;
  expect(await scene.rider.api.getReceipt({ rideId })).toEqual(before);
});

test('outside the euro an option waits for its fares, also once another has rides', async () => {
  const server = await startRideServer({ city: cityWith({ currency: 'COP' }) });
  const [rider, { api }] = [await server.rider(), await server.operator()];
  await expect(rider.api.createQuote(trip)).rejects.toMatchObject(refused('fares_unconfirmed'));
  expect(await api.getFirstRun()).toMatchObject({ fares: false, startingFaresApply: false });

  await api.saveFareTable({ ...(await api.listFareTables()).tables[1], base: 400_000 });
  const { id: quoteId } = await rider.api.createQuote(trip);
  await rider.api.bookRide({ quoteId, vehicleType: 'car', payment: cash, key: 'a-first-ride' });
  await server.restart();
  expect((await rider.api.createQuote(trip)).options).toMatchObject([{ vehicleType: 'car' }]);

  // The same database as release 0.2.0 would have left it.
  const { db } = server.ctx;
  await sql`drop table service_settings`.execute(db);
  await sql`alter table rides drop column "fareStep"`.execute(db);
  await serviceSettingsMigration.up(db);
  await server.restart();
  expect((await rider.api.createQuote(trip)).options).toHaveLength(2);
});
