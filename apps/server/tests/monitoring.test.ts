import { statfs } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HEALTH_WAIT_MS } from '../src/features/monitoring/health';
import { acceptNext, book, driverAt, station, tapOn } from '@ride/test-kit/ride-steps';
import { postgresUrl } from '@ride/test-kit/test-database';
import { eventually, startTestServer } from '@ride/test-kit/test-server';

vi.mock('node:fs/promises', { spy: true });

async function watchedServer() {
  const metricsToken = 'a-long-enough-token';
  const logs: string[] = [];
  const server = await startTestServer({
    config: { metricsToken },
    logTo: { write: (line) => logs.push(line) },
  });
  async function health() {
    const response = await fetch(`${server.url}/health`);
    return { http: response.status, ...(await response.json()) };
  }
  async function metrics() {
    const response = await fetch(`${server.url}/metrics`, {
      headers: { authorization: `Bearer ${metricsToken}` },
    });
    const samples = [...(await response.text()).matchAll(/^(ride_\S+) (\S+)$/gm)];
    return Object.fromEntries(samples.map(([, name, value]) => [name, Number(value)]));
  }
  function breakDatabase(query: () => Promise<never>) {
    const spy = vi.spyOn(server.ctx.db.getExecutor(), 'executeQuery').mockImplementation(query);
    onTestFinished(() => spy.mockRestore());
    return spy;
  }
  return { server, logs, health, metrics, breakDatabase };
}

test('metrics show the load, refusals and an SOS that waits', async () => {
  const { server, health, metrics } = await watchedServer();
  expect(await health()).toEqual({ http: 200, status: 'ok', problems: [] });
  const [driver, rider] = [await driverAt(server, station), await server.rider()];
  expect(await metrics()).toMatchObject({ ride_idle_drivers: 1, ride_connected_users: 1, ride_open_sos: 0 });

  const ride = await book(server, rider);
  await acceptNext(driver);
  await rider.api.raiseSos({ ...tapOn(ride), position: null });
  await expect(rider.api.deleteAccount()).rejects.toThrow();
  expect(await metrics()).toMatchObject({
    ride_active_rides: 1,
    ride_open_sos: 1,
    ride_failures_total: 0,
    ride_health_problems: 0,
    'ride_refusals_total{code="ride_active"}': 1,
    'ride_request_seconds_count{route="bookRide"}': 1,
  });
});

test('with the database gone, health names it, the log has the cause, and metrics still answer', async () => {
  const { server, logs, health, metrics, breakDatabase } = await watchedServer();
  const { api } = await server.rider();
  const spy = breakDatabase(() =>
    Promise.reject(Object.assign(new Error('Nobody listens'), { code: 'ECONNREFUSED' })),
  );

  expect(await health()).toEqual({
    http: 503,
    status: 'failing',
    problems: ['The database does not answer.'],
  });
  expect(logs.join()).toContain('ECONNREFUSED');
  await expect(api.getAccount()).rejects.toMatchObject({ code: 'unavailable' });
  expect(await metrics()).toMatchObject({
    ride_health_problems: 1,
    ride_failures_total: 1,
    ride_open_sos: NaN,
  });

  spy.mockRestore();
  expect(await health()).toMatchObject({ http: 200 });
});

test('health does not hang with a database that hangs', async () => {
  const { server, health, breakDatabase } = await watchedServer();
  // The disk answers at once, or the leap in time could overtake it too.
  vi.mocked(statfs).mockResolvedValueOnce(await statfs(server.dataDir));
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const spy = breakDatabase(() => released.then(() => Promise.reject(new Error('Too late'))));
  const asked = health();
  await eventually(() => expect(spy).toHaveBeenCalled());
  spy.mockRestore();
  await server.time.advance(HEALTH_WAIT_MS);
  expect(await asked).toMatchObject({ http: 503, problems: ['The database does not answer.'] });
  release();
});

test.skipIf(postgresUrl)('health names a disk that is almost full', async () => {
  const { health, metrics } = await watchedServer();
  vi.mocked(statfs).mockResolvedValue({ bavail: 10, bsize: 4096 } as never);
  onTestFinished(() => void vi.mocked(statfs).mockReset());
  expect(await health()).toMatchObject({ http: 503, problems: [expect.stringContaining('almost full')] });
  expect(await metrics()).toMatchObject({ ride_disk_free_bytes: 40_960 });
});
