import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decodeLine, liveEtaS } from '@ride/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openBundledCity, openCity, prepareBundledCity, SpeedModel, writeSpeeds } from '../src';
import { finishSteps } from '../src/finish-steps';
import { termOf } from '../src/travel-times/terms';
import { drive } from './support/drive';
import { OLD_TOWN_TRIP, oldCityFolder } from './support/old-city-folder';
import { seededRandom } from './support/random';
import { streetPlan } from './support/street-plan';

const city = await openBundledCity();
const STATION = { lat: 53.562, lng: 13.2614 };
const MALL = { lat: 53.5536, lng: 13.2946 };
const [EAST, WEST] = [
  [STATION, MALL],
  [MALL, STATION],
];
const SOUTH = [
  { lat: 53.548, lng: 13.2615 },
  { lat: 53.531, lng: 13.2545 },
];
const DAY_MS = 86_400_000;
const wednesday = (time: string) => Date.parse(`2026-03-04T${time}+01:00`);
const NOON = wednesday('12:30');

/** Drives along a route that take a multiple of the default time, give or take a tenth. */
function drives(ends, multiple: number, { count = 30, at = NOON, driver = '', days = 0 } = {}) {
  const route = city.route('car', ends[0], ends[1], { at });
  const { pings } = drive(decodeLine(route.polyline()), { speedMps: route.distanceM / route.durationS });
  const sample = finishSteps(city.sampleDrive({ vehicle: 'car', leg: 'dropoff', startedAt: at, pings }));
  const random = seededRandom(count);
  return Array.from({ length: count }, (_, i) => {
    const scale = (multiple * (0.9 + 0.2 * random()) * route.durationS) / sample.durationS;
    return {
      ...sample,
      driver: driver || `driver ${i % 10}`,
      startedAt: at - 7 * DAY_MS * Math.floor((days / 7) * random()),
      durationS: sample.durationS * scale,
      track: sample.track.map(([cell, defaultS, actualS]) => [cell, defaultS, actualS * scale]),
    };
  });
}

const learn = (samples, prior = SpeedModel.empty) => finishSteps(city.learnSpeeds(prior, samples.flat()));

/** The time under these speeds, as a multiple of the default's. */
function multipleOf(speeds: SpeedModel, [from, to], { at = NOON, vehicle = 'car', map = city } = {}) {
  return (
    map.route(vehicle, from, to, { at, speeds }).durationS / map.route(vehicle, from, to, { at }).durationS
  );
}

describe('with no history', () => {
  const at = (moment: number) => city.route('car', STATION, MALL, { at: moment });

  test('a drive is quickest at night and slowest in the evening rush, by the city’s own clock', () => {
    const [night, noon, rush] = ['04:00', '12:30', '18:00'].map((time) => at(wednesday(time)));
    expect(night.durationS).toBeLessThan(0.85 * noon.durationS);
    expect(rush.durationS).toBeGreaterThan(1.1 * noon.durationS);
    expect(noon.durationS).toBeGreaterThan(1.5 * noon.freeFlowS);
    expect([night, noon, rush].map(({ busyHour }) => busyHour)).toEqual([false, false, true]);
    expect(at(Date.parse('2026-07-01T18:00+02:00')).durationS).toBe(rush.durationS);
    expect(at(Date.parse('2026-03-08T18:00+01:00')).busyHour).toBe(false);
  });

  test('Sunday has a rush hour where the weekend begins on Friday', () => {
    const plan = streetPlan({ drawing: 'a         b', ways: { ab: {} }, country: 'EG' });
    const isBusy = (day: string) => plan.route('ab', 'car', Date.parse(`${day}T18:00+01:00`)).busyHour;
    expect([isBusy('2026-03-06'), isBusy('2026-03-08')]).toEqual([false, true]);
  });

  test('side streets slow a road, and driveways do not', () => {
    const seconds = (tags) =>
      streetPlan({
        drawing: 'a c d e b\n  f g h',
        ways: { acdeb: {}, ...(tags && { cf: tags, dg: tags, eh: tags }) },
      }).route('ab', 'car', NOON).durationS;
    expect(seconds({}) - seconds(undefined)).toBeCloseTo(12, -0.5);
    expect(seconds({ highway: 'service' })).toBe(seconds(undefined));
  });

  test('a driver next door is less than a minute away', () => {
    expect(streetPlan({ drawing: 'a b', ways: { ab: {} } }).route('ab', 'car', NOON).durationS).toBeLessThan(
      60,
    );
  });
});

describe('learning', () => {
  test('slow drives slow their own roads, direction and vehicle', () => {
    const speeds = learn([drives(EAST, 1.6), drives(WEST, 1), drives(SOUTH, 1)]);
    expect(multipleOf(speeds, EAST)).toBeGreaterThan(1.5);
    expect(multipleOf(speeds, WEST)).toBeCloseTo(1, 1);
    expect(multipleOf(speeds, SOUTH)).toBeCloseTo(1, 1);
    expect(multipleOf(speeds, EAST, { vehicle: 'bike' })).toBe(1);
  });

  test('a road that jams only in the morning is slow only then', () => {
    const at = wednesday('08:15');
    const speeds = learn([
      drives(EAST, 1.6, { at }),
      drives(EAST, 1),
      drives(SOUTH, 1, { at }),
      drives(SOUTH, 1),
    ]);
    expect(multipleOf(speeds, EAST, { at })).toBeGreaterThan(1.45);
    expect(multipleOf(speeds, EAST)).toBeLessThan(1.1);
    expect(multipleOf(speeds, SOUTH, { at })).toBeLessThan(1.1);
  });

  test('a city that changes is followed', () => {
    const before = learn([drives(EAST, 1, { count: 300, days: 28, at: NOON - 28 * DAY_MS })]);
    const after = learn([drives(EAST, 1.5, { count: 100, days: 28 })], before);
    expect(multipleOf(after, EAST)).toBeGreaterThan(1.4);
    expect(multipleOf(after, EAST, { at: NOON + 364 * DAY_MS })).toBeGreaterThan(1.35);
  });

  test.each([0.3, 1.3, 3.5])(
    'one driver who takes %d times as long on 300 trips moves nothing',
    (multiple) => {
      const faked = drives(EAST, multiple, { count: 300, driver: 'cheat' });
      expect(learn([faked])).toBe(SpeedModel.empty);
      expect(multipleOf(learn([faked, drives(EAST, 1), drives(SOUTH, 1)]), EAST)).toBeCloseTo(1, 1);
      const two = ['a', 'b'].flatMap((driver) => drives(EAST, 1, { driver }));
      expect(multipleOf(learn([faked, two]), EAST)).toBeCloseTo(1, 1);
      // Nobody else drives there, and the cheat drives nowhere else.
      const honest = drives(SOUTH, 1);
      expect(multipleOf(learn([faked, honest]), EAST) / multipleOf(learn([honest]), EAST)).toBeCloseTo(1, 1);
    },
  );

  test('a street that fewer than three drivers took leaves no trace', () => {
    const few = ['a', 'b'].flatMap((driver) => drives(SOUTH, 1.5, { driver }));
    const many = drives(EAST, 1.5);
    const stored = new Set(new Float64Array(learn([few, many]).toBytes().buffer));
    const isKept = ([cell]) =>
      stored.has(termOf('cell', 'car', cell)) || stored.has(termOf('routeCell', 'car', cell));
    expect([...few[0].track, ...few[0].route].filter(isKept)).toEqual([]);
    expect(many[0].track.every(isKept)).toBe(true);
  });

  test('what was learned holds on another map of the same streets', async () => {
    const back = OLD_TOWN_TRIP.toReversed();
    const speeds = learn([drives(OLD_TOWN_TRIP, 1.6), drives(back, 1), drives(SOUTH, 1)]);
    const map = await openCity(await oldCityFolder());
    expect(multipleOf(speeds, OLD_TOWN_TRIP, { map })).toBeGreaterThan(1.45);
    expect(multipleOf(speeds, back, { map })).toBeLessThan(1.15);
  });

  test('a traffic factor gives way to trips, and is never applied on top of them', async () => {
    const dir = await mkdtemp(join(tmpdir(), 'city-speeds-'));
    onTestFinished(() => rm(dir, { recursive: true }));
    await cp(await prepareBundledCity(), dir, { recursive: true });
    const { bounds, credit, ...settings } = city.info;
    await writeFile(join(dir, 'settings.json'), JSON.stringify({ ...settings, trafficFactor: 4 }));
    const speeds = learn([drives(EAST, 1.2)]);
    await writeSpeeds(dir, speeds);
    const seconds = (await openCity(dir)).route('car', STATION, MALL, { at: NOON }).durationS;
    expect(seconds / city.route('car', STATION, MALL, { at: NOON, speeds }).durationS).toBeCloseTo(1, 1);

    await writeFile(join(dir, 'speeds.bin.gz'), 'not speeds');
    await expect(openCity(dir)).rejects.toThrow(/speeds.bin.gz.*city learn/);
  });

  test('two models merge into one that knows both', () => {
    const [east, south] = [learn([drives(EAST, 1.4)]), learn([drives(SOUTH, 1.4)])];
    expect(multipleOf(SpeedModel.empty.mergedWith(east), EAST)).toBe(multipleOf(east, EAST));
    expect(multipleOf(east.mergedWith(south), EAST)).toBeGreaterThan(1.25);
    expect(multipleOf(east.mergedWith(south), SOUTH)).toBeGreaterThan(1.25);
  });

  test('a slowdown needs several drivers, and more than chance', () => {
    const slowdown = (samples) => finishSteps(city.slowdownOf(SpeedModel.empty, samples.flat()));
    expect(slowdown([drives(EAST, 1.5)])).toBeGreaterThan(1.3);
    expect(slowdown([drives(EAST, 1.1)])).toBe(1);
    expect(slowdown([drives(EAST, 3, { driver: 'cheat' }), drives(EAST, 1, { count: 2 })])).toBe(1);
  });
});

describe('the live ETA', () => {
  const route = city.route('car', STATION, MALL, { at: NOON });
  const schedule = route.schedule();
  const timing = { beganAt: 0, settingOffS: route.durationS - schedule[0], drivingS: schedule[0], schedule };

  test('starts at the estimate, and falls to nothing', () => {
    expect(schedule).toEqual(schedule.toSorted((a, b) => b - a));
    expect(liveEtaS(timing, 0, 0)).toBe(route.durationS);
    expect(liveEtaS(timing, 1, 600_000)).toBe(0);
  });

  test('grows for a drive that has been slow so far', () => {
    const onTimeMs = (route.durationS - schedule[12]) * 1000;
    expect(liveEtaS(timing, 0.5, onTimeMs)).toBe(schedule[12]);
    expect(liveEtaS(timing, 0.5, onTimeMs + 600_000)).toBeGreaterThan(1.2 * schedule[12]);
  });
});
