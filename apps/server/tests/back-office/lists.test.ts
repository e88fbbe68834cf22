import { limits, type RouteInput } from '@ride/contract';
import { expect, test } from 'vitest';
import { cash, MINUTE, type MoneyScene, refusal, startMoneyScene, tapOn } from '@ride/test-kit/money';

async function allRides({ operator }: MoneyScene, input: RouteInput<'listRides'>) {
  const ids = [];
  let cursor: string | undefined;
  do {
    const page = await operator.api.listRides({ ...input, cursor });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

test('rides are paged newest first, in queues, and by what an operator types', async () => {
  const scene = await startMoneyScene();
  const { rider, driver } = scene;
  const ended: string[] = [];
  for (let count = 0; count <= limits.pageSize; count++) {
    // Ten minutes of silence and a cancel after Start put two flags on each.
    const ride = await scene.start(cash);
    await scene.skip(10 * MINUTE);
    ended.unshift((await rider.api.cancelRide(tapOn(ride))).id);
    await scene.operator.api.waiveBalance({ rideId: ride.id, reason: 'So that they can book again' });
  }
  const active = await scene.book(cash);
  const all = [active.id, ...ended];

  expect(await allRides(scene, {})).toEqual(all);
  expect(await allRides(scene, { queue: 'active' })).toEqual([active.id]);
  expect(await allRides(scene, { queue: 'flagged' })).toEqual(ended);
  expect(await allRides(scene, { queue: 'flagged', query: rider.id })).toEqual(ended);
  expect(await allRides(scene, { query: ` ${rider.details.email.toUpperCase()} ` })).toEqual(all);
  expect(await allRides(scene, { query: driver.details.phone.replace('+49151', '0151 / ') })).toEqual(ended);
  expect(await allRides(scene, { query: ended[3] })).toEqual([ended[3]]);
  expect(await allRides(scene, { query: "x%' or 1=1" })).toEqual([]);
  expect((await scene.operator.api.getOverview()).flaggedRides).toBe(ended.length);
  await expect(scene.operator.api.listRides({ cursor: 'nonsense' })).rejects.toEqual(
    refusal('invalid_input'),
  );
});

test("a ride's record has both sides and no PIN", async () => {
  const scene = await startMoneyScene();
  const record = await scene.recordOf(await scene.match(cash));

  expect(record).toMatchObject({
    riderId: scene.rider.id,
    ride: { pin: null, payout: 800 },
    offers: [{ driverId: scene.driver.id, driverName: scene.driver.details.name, response: 'accepted' }],
  });
  expect(record.timeline[0].event).toBe('requested');
  await expect(scene.operator.api.getRideRecord({ rideId: 'none' })).rejects.toEqual(refusal('not_found'));
});

test('the overview counts what waits, until it is dealt with', async () => {
  const scene = await startMoneyScene();
  const { api } = scene.operator;
  await scene.server.driver({ status: 'pending' });
  const ride = await scene.cancelLate(cash, { afterMs: 10 * MINUTE });
  await scene.rider.api.raiseSos({ rideId: ride.id, key: 'an-sos-key', position: null });
  await scene.rider.api.sendReport({ category: 'fare', text: 'Too much', key: 'a-report' });
  const waiting = { pendingDrivers: 1, openReports: 2, openSos: 1, lowRatings: 0, expiringLicences: 0 };
  expect(await api.getOverview()).toEqual({
    ...waiting,
    flaggedRides: 1,
    feesToRefund: 1,
    faresConfirmed: false,
  });

  expect((await api.clearFlags({ rideId: ride.id })).flags).toEqual([]);
  expect((await api.listActions({})).items[0]).toMatchObject({
    action: 'ride.flags_cleared',
    targetId: ride.id,
  });
  for (const table of (await api.listFareTables()).tables) await api.saveFareTable(table);
  expect(await api.getOverview()).toEqual({
    ...waiting,
    flaggedRides: 0,
    feesToRefund: 0,
    faresConfirmed: true,
  });
});
