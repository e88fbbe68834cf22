import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fareStepOf } from '@ride/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { bundledMapFile, importCity, openCity, SpeedModel, writeSpeeds, type ImportReport } from '../src';
import { mapBounds } from '../src/osm/map-bounds';
import { NodePositions } from '../src/osm/node-positions';
import { checkChoices } from '../src/settings/city-settings';
import { inferSettings } from '../src/settings/infer-settings';
import { planExtract } from './support/street-plan';

const TRIP = [
  { lat: 53.562, lng: 13.2614 },
  { lat: 53.5536, lng: 13.2946 },
] as const;
const steps: string[] = [];
let scratch: string;
let cityDir: string;
let report: ImportReport;

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'city-import-'));
  cityDir = join(scratch, 'city');
  report = await importCity(bundledMapFile, cityDir, { emergencyNumber: '110' }, (step) => steps.push(step));
});
afterAll(() => rm(scratch, { recursive: true }));

async function changedCopy(file: string, change: (bytes: Buffer) => Buffer | string) {
  const dir = await mkdtemp(join(scratch, 'copy-'));
  await cp(cityDir, dir, { recursive: true });
  await writeFile(join(dir, file), change(await readFile(join(dir, file))));
  return dir;
}
const withSettings = (changes: object) =>
  changedCopy('settings.json', () => JSON.stringify({ ...report.settings, ...changes }));

test('an import reports its progress and the defaults that it took', async () => {
  expect(steps).toContain('Preparing bike routes');
  expect(report.inferred).toEqual(['name', 'country', 'currency', 'timeZone', 'centre', 'trafficFactor']);
  expect((await openCity(cityDir)).info).toMatchObject({
    ...{ name: 'Neubrandenburg', country: 'DE', currency: 'EUR', timeZone: 'Europe/Berlin' },
    emergencyNumber: '110',
    credit: expect.stringContaining('OpenStreetMap'),
  });
});

test.each<[string, (map: Buffer) => Buffer | string, RegExp]>([
  ['truncated', (map) => map.subarray(0, map.length - 1000), /truncated/],
  ['cut inside its header', (map) => map.subarray(0, 30), /truncated/],
  ['damaged', (map) => map.fill(7, 50_000, 50_100), /damaged/],
  ['XML', () => '<?xml version="1.0"?><osm></osm>', /not an OpenStreetMap PBF/],
  ['empty', () => '', /not an OpenStreetMap PBF/],
])('a file that is %s is refused with the cause, and the city stays as it was', async (_, spoil, cause) => {
  const contents = async () =>
    Promise.all((await readdir(cityDir)).map((name) => readFile(join(cityDir, name), 'base64')));
  const before = await contents();
  const file = join(scratch, 'bad.osm.pbf');
  await writeFile(file, spoil(await readFile(bundledMapFile)));
  await expect(importCity(file, cityDir)).rejects.toThrow(cause);
  expect(await contents()).toEqual(before);
});

test('the folder keeps the map that it was built from', async () => {
  expect((await readFile(join(cityDir, 'map.osm.pbf'))).equals(await readFile(bundledMapFile))).toBe(true);
});

test('a missing file is refused', async () => {
  await expect(importCity(join(scratch, 'none.pbf'), cityDir)).rejects.toThrow(/no such file/);
});

test("a newer map of the same city keeps the operator's settings and the learned speeds", async () => {
  const dir = await withSettings({ trafficFactor: 1.4 });
  await writeSpeeds(dir, SpeedModel.empty);
  const { settings } = await importCity(bundledMapFile, dir, { name: 'Vier Tore' });
  expect(await readdir(dir)).toContain('speeds.bin.gz');
  expect(settings).toMatchObject({ name: 'Vier Tore', trafficFactor: 1.4, emergencyNumber: '110' });
});

test("a map of another city keeps none of the folder's speeds", async () => {
  const dir = await withSettings({ centre: { lat: 41.15, lng: -8.61 } });
  await writeSpeeds(dir, SpeedModel.empty);
  await importCity(bundledMapFile, dir);
  expect(await readdir(dir)).not.toContain('speeds.bin.gz');
});

test('an edited traffic factor takes effect without an import', async () => {
  const city = await openCity(await withSettings({ trafficFactor: 2 }));
  const { durationS, freeFlowS } = city.route('car', ...TRIP);
  expect(durationS / freeFlowS).toBeCloseTo(2, 1);
  expect(city.notices).toEqual([expect.stringContaining('trafficFactor')]);
});

test('a city may name its smallest coin, within the decimals of its currency', async () => {
  expect(fareStepOf((await openCity(await withSettings({ currency: 'COP' }))).info)).toBe(5000);
  expect(fareStepOf((await openCity(await withSettings({ smallestCoin: 0.1 }))).info)).toBe(10);
  await expect(openCity(await withSettings({ smallestCoin: 0.005 }))).rejects.toThrow(
    /smallestCoin.*decimals/,
  );
});

test('a folder that is missing, damaged, of another format or wrongly set up says so', async () => {
  const opening = async (dir: Promise<string> | string) => openCity(await dir);
  await expect(opening(join(scratch, 'none'))).rejects.toThrow(/city import/);
  await expect(opening(changedCopy('city.bin', (bytes) => bytes.subarray(0, 9999)))).rejects.toThrow(
    /damaged/,
  );
  await expect(opening(changedCopy('city.bin', (bytes) => bytes.fill(99, 8, 9)))).rejects.toThrow(
    /format 99/,
  );
  await expect(opening(withSettings({ trafficFactor: 0 }))).rejects.toThrow(/trafficFactor/);
  await expect(opening(withSettings({ traficFactor: 2 }))).rejects.toThrow(/traficFactor/);
});

describe('settings', () => {
  test('are tidied as people type them', () => {
    expect(
      checkChoices({ country: ' de', currency: 'eur', timeZone: 'europe/berlin', name: undefined }),
    ).toEqual({
      country: 'DE',
      currency: 'EUR',
      timeZone: 'Europe/Berlin',
    });
    expect(checkChoices({ timeZone: 'Asia/Kolkata' })).toEqual({ timeZone: 'Asia/Kolkata' });
  });

  test.each([
    { country: 'Germany' },
    { currency: 'EURO' },
    { timeZone: 'Mars/Olympus' },
    { emergencyNumber: 'help' },
  ])('%j is refused by name', (choice) => expect(() => checkChoices(choice)).toThrow(Object.keys(choice)[0]));

  test("default to those of the map's country", () => {
    const extract = planExtract({ drawing: 'a b', ways: { ab: {} }, origin: { lat: 5.82, lng: -73.03 } });
    expect(inferSettings(extract, '/maps/duitama-latest.osm.pbf', {})).toMatchObject({
      ...{ name: 'Duitama', country: 'CO', currency: 'COP' },
      ...{ timeZone: 'America/Bogota', emergencyNumber: '123' },
    });
  });
});

test('bounds ignore a far-off object and a wrong box, in a file whose nodes are out of order', () => {
  const positions = new NodePositions();
  for (let id = 200; id > 0; id--) positions.add(id, 50 + id / 1000, 10 + id / 1000);
  positions.add(0, 0, 0);
  const ways = [{ id: 1, nodeIds: Array.from({ length: 202 }, (_, id) => id), tags: { highway: 'primary' } }];
  expect(mapBounds({ ways, position: (id) => positions.get(id) }, [1, 1, 2, 2])).toEqual([
    10.001, 50.001, 10.2, 50.2,
  ]);
});
