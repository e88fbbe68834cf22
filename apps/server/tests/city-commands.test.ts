import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { prepareBundledCity } from '@ride/city';
import { beforeAll, expect, test } from 'vitest';

const MAIN = fileURLToPath(new URL('../src/cli/main.ts', import.meta.url));
const STATION = { lat: 53.562, lng: 13.2614 };
const MALL = { lat: 53.5536, lng: 13.2946 };

let cityDir: string;
beforeAll(async () => {
  cityDir = await prepareBundledCity();
});

const run = (args: string[], input = '', env = {}) =>
  spawnSync(process.execPath, ['--import', 'tsx', MAIN, 'city', ...args], { input, env, encoding: 'utf8' });

function ask(command: string[], lines: unknown[]) {
  const input = lines.map((line) => (typeof line === 'string' ? line : JSON.stringify(line))).join('\r\n');
  const { stdout, status } = run([...command, '--city', cityDir], input);
  expect(status).toBe(0);
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test('city route answers every line in order, and goes on after one that it cannot serve', () => {
  const trip = { from: STATION, to: MALL, unknown: 1 };
  const [first, ...rest] = ask(
    ['route', '--vehicle', 'bike'],
    [trip, '{', { from: STATION }, { ...trip, to: { lat: 0, lng: 0 } }, trip],
  );
  expect(first).toEqual({ distanceM: expect.any(Number), durationS: expect.any(Number) });
  expect(rest).toEqual([
    { error: expect.stringContaining('JSON') },
    { error: expect.stringMatching(/^to: /) },
    { error: expect.any(String) },
    first,
  ]);
});

test('city search names places', () => {
  const [{ places }] = ask(['search'], [{ query: 'lindetalcenter' }]);
  expect(places[0]).toEqual({
    name: expect.stringMatching(/lindetal/i),
    address: expect.any(String),
    lat: expect.closeTo(MALL.lat, 2),
    lng: expect.closeTo(MALL.lng, 2),
  });
});

test('without --city, a check reads the city that serve would', () => {
  const question = JSON.stringify({ query: 'lindetalcenter' });
  expect(run(['search'], question).stdout).toMatch(/"name":"Lindetal/);
  expect(run(['search'], question, { CITY_DIR: 'elsewhere' }).stderr).toContain('elsewhere');
});

test('city measure gives the distance that a fare would use', () => {
  const pings = [
    { t: 0, ...STATION, accuracyM: 5 },
    { t: 600, ...MALL },
  ];
  const [measured, empty] = ask(['measure'], [{ pings }, { pings: [] }]);
  expect(measured.distanceM).toBeGreaterThan(2500);
  expect(empty).toEqual({ error: expect.any(String) });
});

test('city import refuses a wrong file in one line', () => {
  const { status, stderr } = run(['import', MAIN, '--out', `${cityDir}-unused`]);
  expect(status).toBe(1);
  expect(stderr).toMatch(/error: .* is not an OpenStreetMap PBF file.*\n$/);
});
