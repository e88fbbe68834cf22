import { timing } from '@ride/contract';
import { drive, positionsAlong, rideIn, tapOn } from '@ride/test-kit/ride-steps';
import { startTestServer } from '@ride/test-kit/test-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { requestRates } from '../../src/http/server-limits';
import { Clock } from '../../src/runtime/clock';
import { ManualTime } from '../../src/runtime/manual-time';

const STEP_MS = 600_000;

test.each([
  ['runs', false],
  ['restarts', true],
])('a trip carries on when the clock is set back while the server %s', async (_, restarts) => {
  const { server, rider, driver, ride, receipt } = await rideIn('in_progress');
  const positions = positionsAlong(ride.planned.polyline, 60);
  await drive(server, driver, positions.slice(0, 10));
  await server.time.jump(-STEP_MS);
  if (restarts) await server.restart();
  await drive(server, driver, positions.slice(10));
  expect(rider.received('driver.location').at(-1)).toMatchObject({ lat: positions.at(-1).lat });

  await driver.api.completeTrip(tapOn(ride));
  const { actual } = await receipt();
  expect(actual.distanceM / ride.planned.distanceM).toBeCloseTo(1, 1);
  expect((actual.durationS * 1000) / (positions.length * timing.tripPingMs)).toBeCloseTo(1, 1);
});

test('the time comes back to the machine’s, and follows a step forward or of days at once', async () => {
  const time = new ManualTime(Date.parse('2026-03-04T10:00:00Z'));
  const clock = new Clock(time, console.error);
  const before = clock.now();
  await time.jump(-STEP_MS);
  expect(clock.now()).toBe(before);
  for (const stepMs of [100 * STEP_MS, STEP_MS, -3 * 86_400_000]) {
    await time.jump(stepMs);
    expect(clock.now()).toBe(time.now());
  }
});

test('a minute’s limit of requests does not last as long as the clock was set back', async () => {
  const { api } = await (await startTestServer({ config: { rateLimits: true } })).rider();
  const report = (count) => api.sendReport({ category: 'other', text: 'Hello', key: `report-${count}` });
  for (let count = 0; count < requestRates.byRoute.sendReport; count++) await report(count);
  await expect(report('over')).rejects.toMatchObject({ status: 429 });
  const { now } = Date;
  const setBack = vi.spyOn(Date, 'now').mockImplementation(() => now() - STEP_MS);
  onTestFinished(() => setBack.mockRestore());
  await report('later');
});
