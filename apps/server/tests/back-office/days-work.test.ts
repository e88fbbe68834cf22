import { limits } from '@ride/contract';
import { expect, test } from 'vitest';
import { addCard, cash, fixAt, MINUTE, pickup, refusal, startMoneyScene } from '@ride/test-kit/money';
import { startTestServer } from '@ride/test-kit/test-server';

const idsOf = ({ items }) => items.map((item) => item.userId ?? item.id);

test('a licence holds through its last day in the city, and until an operator records a new one', async () => {
  // 23:58 in Berlin.
  const server = await startTestServer({ startAt: Date.parse('2026-03-04T22:58:00Z') });
  const [{ api }, driver] = [await server.operator(), await server.driver({ status: 'pending' })];
  const userId = driver.id;
  const goOnline = () => driver.api.goOnline({ fix: fixAt(pickup) });
  const { appliedAt } = await api.getDriver({ userId });
  await api.approveDriver({ userId, appliedAt, licenceExpiresOn: '2026-03-04' });
  expect(await goOnline()).toMatchObject({ online: true, licenceExpiresOn: '2026-03-04' });
  expect(await api.getOverview()).toMatchObject({ expiringLicences: 1 });

  for (let pings = 0; pings < 9; pings++) {
    await driver.api.sendPing({ fixes: [fixAt(pickup)] });
    await server.advance(MINUTE / 3);
  }
  expect(await api.getDriver({ userId })).toMatchObject({ online: false, offlineReason: null });
  await expect(goOnline()).rejects.toEqual(refusal('licence_expired'));
  await api.suspendDriver({ userId, reason: 'A complaint' });
  await api.reinstateDriver({ userId });
  await expect(goOnline()).rejects.toEqual(refusal('licence_expired'));

  await api.setLicenceExpiry({ userId, licenceExpiresOn: '2036-03-04' });
  expect(await goOnline()).toMatchObject({ online: true });
  expect(await api.getOverview()).toMatchObject({ expiringLicences: 0 });
  expect(await api.setLicenceExpiry({ userId, licenceExpiresOn: '2026-01-01' })).toMatchObject({
    online: false,
  });
  await expect(api.setLicenceExpiry({ userId, licenceExpiresOn: '2026-02-30' })).rejects.toEqual(
    refusal('invalid_input'),
  );
});

test('licences that end within 30 days are listed soonest first, over several pages', async () => {
  const server = await startTestServer();
  const { api } = await server.operator();
  const expected: string[] = [];
  for (let n = 0; n <= limits.pageSize + 1; n++) {
    const { id: userId } = await server.driver();
    const licenceExpiresOn = n === 0 ? '2026-04-04' : `${2026 - n}-04-03`;
    await api.setLicenceExpiry({ userId, licenceExpiresOn });
    if (n > 0) expected.unshift(userId);
  }
  const first = await api.listDrivers({ status: 'expiring' });
  const second = await api.listDrivers({ status: 'expiring', cursor: first.nextCursor! });
  expect([...idsOf(first), ...idsOf(second)]).toEqual(expected);
});

test('a low rating waits for an operator, and shows on the ride and the driver', async () => {
  const scene = await startMoneyScene();
  const {
    operator: { api },
    rider,
    driver,
  } = scene;
  const liked = await scene.ride(cash);
  await rider.api.rateRide({ rideId: liked.id, stars: 3 });
  const { id: rideId } = await scene.ride(cash, { takesMs: 1000 });
  const complaint = { rideId, stars: 1, comment: 'Driver was drunk' };
  await rider.api.rateRide(complaint);
  await scene.skip(1000);
  await driver.api.rateRide({ rideId, stars: 5 });

  const both = [
    { ...complaint, by: 'rider', authorName: rider.details.name },
    { by: 'driver', stars: 5 },
  ];
  expect(await api.getOverview()).toMatchObject({ lowRatings: 1, feesToRefund: 0 });
  expect((await api.listRides({ queue: 'ratings' })).items).toMatchObject([{ id: rideId, ratings: both }]);
  expect((await api.listRideRatings({ rideId })).ratings).toMatchObject(both);
  expect((await api.listUserRatings({ userId: driver.id })).items).toMatchObject([complaint, { stars: 3 }]);
  expect((await api.listDrivers({ status: 'approved' })).items).toMatchObject([
    { ratingAvg: 2, trips: 2, balance: -400, blocked: false },
  ]);

  await api.clearFlags({ rideId });
  await rider.api.rateRide(complaint);
  expect(await api.getOverview()).toMatchObject({ lowRatings: 0 });
  await rider.api.rateRide({ ...complaint, comment: 'Driver was drunk, and ran a red light' });
  expect(await api.getOverview()).toMatchObject({ lowRatings: 1 });
});

test('every search takes a plate, a number without its plus, and either spelling of an umlaut', async () => {
  const scene = await startMoneyScene();
  const {
    server,
    operator: { api },
    driver,
  } = scene;
  await server.rename(driver, 'Jürgen Müller', '+4915123456789');
  const namesake = await server.rider({ name: 'Anna Mueller' });
  const ride = await scene.ride(cash);

  for (const query of ['NB TE 2', 'nb-te2', '4915123456789', 'Juergen Mueller', 'jurgen mull']) {
    expect(idsOf(await api.listUsers({ query })), query).toEqual([driver.id]);
    expect(idsOf(await api.listRides({ query })), query).toEqual([ride.id]);
  }
  for (const query of ['Mueller', 'Müller', 'NBTE2', '4915123456789']) {
    expect(idsOf(await api.listDrivers({ status: 'pending', query })), query).toEqual([driver.id]);
    expect(idsOf(await api.listBalances({ query })), query).toEqual([driver.id]);
  }
  for (const query of ['Mueller', 'Müller'])
    expect(idsOf(await api.listUsers({ query })).sort()).toEqual([driver.id, namesake.id].sort());
  expect(idsOf(await api.listDrivers({ status: 'approved', query: namesake.details.email }))).toEqual([]);
});

test('rides filter by state and by the city’s day, within a queue and a search', async () => {
  const scene = await startMoneyScene({ startAt: Date.parse('2026-03-04T22:30:00Z') });
  const found = async (input) => idsOf(await scene.operator.api.listRides(input));
  const completed = await scene.ride(cash, { takesMs: 1000 });
  const unserved = await scene.book(cash);
  await scene.skip(40 * MINUTE);
  const cancelled = await scene.cancelLate(cash, { afterMs: 10 * MINUTE });
  const matched = await scene.match(cash);

  for (const [status, { id }] of Object.entries({
    completed,
    unserved,
    no_driver: unserved,
    cancelled,
    matched,
  }))
    expect(await found({ status }), status).toEqual([id]);
  expect(await found({ to: '2026-03-04' })).toEqual([unserved.id, completed.id]);
  expect(await found({ from: '2026-03-05', to: '2026-03-05' })).toEqual([matched.id, cancelled.id]);
  expect(await found({ queue: 'refunds', from: '2026-03-05' })).toEqual([cancelled.id]);
  expect(await found({ queue: 'refunds', to: '2026-03-04' })).toEqual([]);
  expect(await found({ query: 'NB TE 2', status: 'completed' })).toEqual([completed.id]);
});

test('balances sort both ways, and add up', async () => {
  const scene = await startMoneyScene();
  const { api } = scene.operator;
  await scene.ride(await addCard(scene.rider));
  const others = [await scene.server.driver(), await scene.server.driver()];
  const debts = others.map(
    ({ id }, n) => ({ account: 'driver', userId: id, amount: -300 * (n + 1) }) as const,
  );
  await scene.server.ctx.db.insertInto('balances').values(debts).execute();

  const amounts = async (input) => (await api.listBalances(input)).items.map(({ balance }) => balance);
  expect(await amounts({ sort: 'owes_most' })).toEqual([-600, -300, 800]);
  expect(await amounts({ sort: 'owed_most' })).toEqual([800, -300, -600]);
  expect(await amounts({ sort: 'owes_most', cursor: `-600:${others[1].id}` })).toEqual([-300, 800]);
  expect(await api.getBalanceTotals()).toEqual({ owedToDrivers: 800, owedByDrivers: 900 });
});
