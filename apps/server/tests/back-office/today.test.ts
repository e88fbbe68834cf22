import { randomUUID } from 'node:crypto';
import { shifted } from '@ride/contract';
import { expect, test } from 'vitest';
import { addCard, cash, fixAt, MINUTE, pickup, refusal, startMoneyScene, tapOn } from '@ride/test-kit/money';
import { countHistory } from '../../src/database/migrations/185-days-work';
import { toDots } from '../../src/features/back-office/map-dots';

const march = { from: '2026-03-01', to: '2026-03-31' };

test('totals follow the city’s days, and are the same before and after adding up, and counted afresh', async () => {
  // 23:30 in Berlin.
  const scene = await startMoneyScene({ startAt: Date.parse('2026-03-04T22:30:00Z') });
  const { server, operator, driver, rider } = scene;
  const slow = await scene.match(cash);
  await scene.skip(4 * MINUTE);
  await driver.api.sendPing({ fixes: [fixAt(pickup)] });
  await driver.api.markArrived(tapOn(slow));
  await driver.api.startTrip({ ...tapOn(slow), pin: (await rider.api.getRide({ rideId: slow.id })).pin! });
  await scene.complete(slow);
  await scene.book(cash);
  await server.advance(10 * MINUTE);
  await rider.api.cancelRide(tapOn(await scene.book(cash)));
  await scene.skip(30 * MINUTE);
  const card = await addCard(rider);
  await scene.ride(card);
  await scene.cancelLate(card);

  const expected = {
    today: '2026-03-05',
    total: { rides: 5, completed: 2, unserved: 1, pickupWaitS: 120, fares: 2300, commission: 460 },
    days: [
      {
        day: '2026-03-04',
        rides: 3,
        completed: 1,
        unserved: 1,
        pickupWaitS: 240,
        fares: 1000,
        commission: 200,
      },
      {
        day: '2026-03-05',
        rides: 2,
        completed: 1,
        unserved: 0,
        pickupWaitS: 0,
        fares: 1300,
        commission: 260,
      },
    ],
    map: { unserved: [{ count: 1 }] },
  };
  expect(await operator.api.getToday(march)).toMatchObject(expected);
  await server.advance(MINUTE);
  expect(await server.ctx.db.selectFrom('pending_totals').selectAll().execute()).toEqual([]);
  expect(await operator.api.getToday(march)).toMatchObject(expected);
  expect(await operator.api.getToday({})).toMatchObject({ total: { rides: 2 }, map: { unserved: [] } });

  await server.ctx.db.deleteFrom('day_totals').execute();
  await countHistory(server.ctx.db);
  await server.restart();
  expect(await operator.api.getToday(march)).toMatchObject(expected);
  await expect(operator.api.getToday({ from: march.to, to: march.from })).rejects.toEqual(
    refusal('invalid_input'),
  );
});

test('a lowered fare lowers the totals', async () => {
  const scene = await startMoneyScene();
  const { id: rideId } = await scene.ride(cash);
  await scene.rider.api.rateRide({ rideId, stars: 1 });
  await scene.operator.api.correctFare({ rideId, from: 1000, fare: 600, reason: 'A detour' });
  expect((await scene.operator.api.getToday({})).total).toMatchObject({ fares: 600, commission: 120 });
});

test('the map has free drivers, vehicles on a ride and riders who are searching', async () => {
  const scene = await startMoneyScene();
  const ride = await scene.start(cash);
  const free = await scene.server.driver({ vehicleType: 'bike' });
  await free.api.goOnline({ fix: fixAt(pickup) });
  const other = await scene.server.rider();
  const quote = await other.api.createQuote({ pickup, dropoff: ride.dropoff });
  const booking = { quoteId: quote.id, vehicleType: 'car', payment: cash, key: randomUUID() } as const;
  const searching = await other.api.bookRide(booking);
  await scene.server.driver({ status: 'pending' });
  await scene.server.settle();

  expect(await scene.operator.api.getToday({})).toMatchObject({
    driversOnline: 1,
    map: {
      free: [{ id: free.id, lat: pickup.lat, lng: pickup.lng }],
      underWay: [{ id: ride.id }],
      searching: [{ id: searching.id }],
    },
    waiting: { pendingDrivers: 1 },
  });
});

test('5,000 drivers make few dots, and none is lost', () => {
  const fleet = Array.from({ length: 5000 }, (_, n) => ({
    id: `${n}`,
    ...shifted(pickup, n, (n * 7919) % 5000),
  }));
  const dots = toDots(fleet);
  expect(dots).toHaveLength(256);
  expect(dots.reduce((sum, { count }) => sum + count, 0)).toBe(5000);
});
