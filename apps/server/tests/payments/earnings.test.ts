import { limits } from '@ride/contract';
import { openBundledCity } from '@ride/city';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { cash, type MoneyScene, startMoneyScene } from '@ride/test-kit/money';

afterEach(() => vi.unstubAllEnvs());

async function rideEndingAt(scene: MoneyScene, time: string) {
  await scene.skip(Date.parse(time) - 60_000 - scene.server.now());
  const ride = await scene.start(cash);
  await scene.skip(Date.parse(time) - scene.server.now());
  await scene.complete(ride);
}

describe.each([
  ['UTC', 0],
  ['America/Los_Angeles', 480],
  ['Pacific/Kiritimati', -840],
])('on a server in %s', (serverZone, offset) => {
  function moveServer() {
    vi.stubEnv('TZ', serverZone);
    expect(new Date('2026-01-01').getTimezoneOffset()).toBe(offset);
  }

  test("rides on either side of the city's midnight fall on different days", async () => {
    moveServer();
    const bundled = await openBundledCity();
    const scene = await startMoneyScene({
      city: { ...bundled, info: { ...bundled.info, timeZone: 'Asia/Kolkata' } },
      startAt: Date.parse('2026-03-04T18:00:00Z'),
    });
    await rideEndingAt(scene, '2026-03-04T18:29:00Z');
    await rideEndingAt(scene, '2026-03-04T18:31:00Z');

    const { today, week } = await scene.driver.api.getEarnings({});
    expect(today).toEqual({ payout: 800, rides: 1, cash: 1000, onlineS: 0 });
    expect(week.days.filter(({ rides }) => rides > 0)).toEqual([
      { date: '2026-03-04', payout: 800, rides: 1 },
      { date: '2026-03-05', payout: 800, rides: 1 },
    ]);
  });

  test('the days of a week with a clock change add up to the week', async () => {
    moveServer();
    const scene = await startMoneyScene({ startAt: Date.parse('2026-03-22T22:00:00Z') });
    for (const time of ['22T22:59', '22T23:01', '28T23:01', '29T21:59', '29T22:01']) {
      await rideEndingAt(scene, `2026-03-${time}:00Z`);
    }

    const { today, week } = await scene.driver.api.getEarnings({ date: '2026-03-29' });
    expect(week.days.map(({ date }) => date.slice(-2)).join()).toBe('23,24,25,26,27,28,29');
    expect(week.days.map(({ payout }) => payout)).toEqual([800, 0, 0, 0, 0, 0, 1600]);
    expect(week).toMatchObject({ payout: 2400, rides: 3, cash: 3000 });
    expect(today).toEqual({ payout: 800, rides: 1, cash: 1000, onlineS: 0 });
  });
});

test('the list of earnings pages through rides that ended at the same moment', async () => {
  const scene = await startMoneyScene();
  const ids = [];
  for (let count = 0; count <= limits.pageSize; count++) ids.push((await scene.ride(cash)).id);

  const first = await scene.driver.api.listEarnings({});
  const second = await scene.driver.api.listEarnings({ cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map(({ rideId }) => rideId).sort()).toEqual(ids.sort());
  expect(second.nextCursor).toBeNull();
  expect((await scene.rider.api.listEarnings({})).items).toEqual([]);
});

test('the furthest dates give an empty week', async () => {
  const { driver } = await startMoneyScene();
  for (const date of ['0000-01-01', '9999-12-31']) {
    expect((await driver.api.getEarnings({ date })).week).toMatchObject({ payout: 0, rides: 0 });
  }
});
