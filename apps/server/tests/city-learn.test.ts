import { spawnSync } from 'node:child_process';
import { cp, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import { openBundledCity, openCity, prepareBundledCity } from '@ride/city';
import { MeasuredLine } from '@ride/contract';
import { startTestServer } from '@ride/test-kit/test-server';
import { expect, onTestFinished, test } from 'vitest';

const MAIN = fileURLToPath(new URL('../src/cli/main.ts', import.meta.url));
const [from, to] = [
  { lat: 53.562, lng: 13.2614 },
  { lat: 53.5536, lng: 13.2946 },
];
const startedAt = Date.parse('2026-03-04T12:00+01:00');
const usual = (await openBundledCity()).route('car', from, to, { at: startedAt });
const line = MeasuredLine.fromPolyline(usual.polyline());
const pings = Array.from({ length: 41 }, (_, i) => ({
  ...line.pointAt((line.lengthM * i) / 40),
  t: (1.5 * usual.durationS * i) / 40,
}));
const slowTrips = Array.from({ length: 20 }, () => ({ startedAt, pings }));

const jsonLines = (lines) =>
  lines.map((each) => (typeof each === 'string' ? each : JSON.stringify(each))).join('\r\n');
const run = (args: string[], lines = []) =>
  spawnSync(process.execPath, ['--import', 'tsx', MAIN, 'city', ...args], {
    input: Buffer.isBuffer(lines) ? lines : jsonLines(lines),
    encoding: 'utf8',
  });

async function cityFolder() {
  const dir = await mkdtemp(join(tmpdir(), 'city-learn-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  await cp(await prepareBundledCity(), dir, { recursive: true });
  return dir;
}

test('city learn teaches city route, and explains each line that it skips', async () => {
  const dir = await cityFolder();
  const learned = run(
    ['learn', '--city', dir],
    [
      ...slowTrips,
      'not json',
      '',
      { startedAt, pings: [] },
      { startedAt, pings: pings.slice(0, 2) },
      { startedAt: startedAt / 1000, pings },
      { startedAt, pings: pings.map((ping) => ({ ...ping, t: ping.t * 1000 })) },
      { startedAt, pings: pings.map((ping) => ({ ...ping, lat: ping.lng, lng: ping.lat })) },
    ],
  );
  expect(learned.status).toBe(0);
  expect(learned.stderr).toMatch(/Learning .*27 lines/);
  expect(learned.stdout.trim().split('\n')).toEqual([
    'Skipped 1, first at line 21. This line is not JSON.',
    expect.stringMatching(/^Skipped 2, first at line 23\. The trip took under a minute/),
    expect.stringMatching(/line 25\. startedAt: must be epoch milliseconds/),
    expect.stringMatching(/line 26\. .*Is t in seconds\?/),
    expect.stringMatching(/line 27\. .*outside the map/),
    expect.stringMatching(/^Learned from 20 car trips/),
  ]);

  const moments = [startedAt, '2026-03-04T12:00:00+01:00', '2026-03-04T04:00:00+01:00', 'noon'];
  const { stdout } = run(
    ['route', '--city', dir],
    moments.map((at) => ({ from, to, at })),
  );
  const [noon, typed, night, unclear] = stdout
    .trim()
    .split('\n')
    .map((answer) => JSON.parse(answer));
  expect(noon.durationS / usual.durationS).toBeCloseTo(1.5, 1);
  expect(typed).toEqual(noon);
  expect(night.durationS).toBeLessThan(0.85 * noon.durationS);
  expect(unclear.error).toMatch(/^at: must be epoch milliseconds/);
}, 120_000);

test('city route answers as the service would, given its data folder', async () => {
  const dir = await cityFolder();
  run(['learn', '--city', dir], slowTrips);
  const server = await startTestServer({
    city: await openCity(dir),
    config: { databaseUrl: undefined, redisUrl: undefined },
  });
  const { stdout } = run(['route', '--data', server.dataDir], [{ from, to, at: startedAt }]);
  expect(JSON.parse(stdout).durationS / usual.durationS).toBeCloseTo(1.5, 1);
}, 120_000);

test.each([
  ['gzipped', gzipSync(jsonLines(slowTrips))],
  ['as UTF-16', Buffer.from(`\ufeff${jsonLines(slowTrips)}`, 'utf16le')],
])('trips that are piped in %s are all learned', { timeout: 120_000 }, async (_, bytes) => {
  expect(run(['learn', '--city', await cityFolder()], bytes).stdout).toMatch(/^Learned from 20 car trips/);
});

test('a run that fails leaves the folder as it was', async () => {
  const dir = await cityFolder();
  const file = join(dir, 'trips.jsonl.gz');
  await writeFile(file, gzipSync(jsonLines(slowTrips)).subarray(0, -40));
  const before = await readdir(dir);
  expect(run(['learn', file, '--city', dir])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("Can't read the trips: unexpected end of file"),
  });
  expect(
    run(
      ['learn', '--city', dir],
      slowTrips.map((trip) => ({ ...trip, driver: 7 })),
    ),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Nothing was learned'),
  });
  expect(run(['learn', `${file}.missing`, '--city', dir]).stderr).toContain("Can't read the trips");
  expect(run(['learn', '--city', dir]).stderr).toContain('Usable trips: 0');
  expect(await readdir(dir)).toEqual(before);
}, 120_000);
