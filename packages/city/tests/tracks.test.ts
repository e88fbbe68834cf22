import { decodeLine, MeasuredLine, pointBetween, shifted } from '@ride/contract';
import { beforeAll, expect, test } from 'vitest';
import { openBundledCity, type City, type TrackPing } from '../src';
import { drive } from './support/drive';
import { streetPlan } from './support/street-plan';

const STATION = { lat: 53.562, lng: 13.2614 };
const MALL = { lat: 53.5536, lng: 13.2946 };
const SOUTH = { lat: 53.5405, lng: 13.2655 };

let city: City;
beforeAll(async () => {
  city = await openBundledCity();
});

const lineBy = (...stops: (typeof STATION)[]) =>
  stops.slice(1).flatMap((stop, i) => decodeLine(city.route('car', stops[i], stop).polyline()));

function expectMeasured(pings: TrackPing[], drivenM: number, tolerance: number) {
  const { distanceM, polyline, trusted } = city.measure('car', pings);
  expect(trusted).toBe(true);
  expect(Math.abs(distanceM / drivenM - 1)).toBeLessThan(tolerance);
  expect(Math.abs(MeasuredLine.fromPolyline(polyline).lengthM / distanceM - 1)).toBeLessThan(0.01);
}

function expectRouted(pings: TrackPing[], from = STATION, to = MALL) {
  const { distanceM, trusted } = city.measure('car', pings);
  expect(trusted).toBe(false);
  expect(
    Math.abs(distanceM / city.route('car', from, to, { fromVehicle: true, toVehicle: true }).distanceM - 1),
  ).toBeLessThan(0.03);
}

test('two long tracks that are measured in turns, step by step, come out as each does alone', () => {
  const tracks = [lineBy(STATION, MALL, SOUTH, STATION), lineBy(SOUTH, MALL, STATION, SOUTH)].map((line) =>
    drive(line).pings.filter((_, i) => i % 60 < 45),
  );
  const runs = tracks.map((pings) => city.measureInSteps('car', pings));
  const results = [];
  let turns = 0;
  for (; !results[0] || !results[1]; turns++) results[turns % 2] ??= runs[turns % 2].next().value;
  expect(turns).toBeGreaterThan(4);
  expect(results).toEqual(tracks.map((pings) => city.measure('car', pings)));
});

test.each([
  ['open sky', { noiseM: 5 }, 0.01],
  ['tall buildings', { noiseM: 15 }, 0.03],
  ['a crawl', { noiseM: 5, speedMps: 1.5 }, 0.02],
  ['a fast drive', { noiseM: 5, speedMps: 25 }, 0.02],
  ['a stop with jitter that has no memory', { noiseM: 12, memory: 0, stopS: 600 }, 0.03],
])('a detour is billed as driven, in %s', (_, conditions, tolerance) => {
  for (const seed of [1, 2, 3]) {
    const { pings, drivenM } = drive(lineBy(STATION, SOUTH, MALL), { seed, ...conditions });
    expectMeasured(pings, drivenM, tolerance);
  }
});

test('a long stop, a fix at (0, 0), repeats, reordering and a 90 s gap stay within 3% together', () => {
  for (const seed of [1, 2, 3, 4, 5]) {
    const { pings, drivenM } = drive(lineBy(STATION, MALL), { seed, noiseM: 8, stopS: 300 });
    pings.splice(-45, 30);
    pings[20] = { ...pings[20], lat: 0, lng: 0 };
    pings[30] = { ...pings[30], ...shifted(pings[30], 600, 300) };
    pings.splice(40, 0, pings[40], pings[12]);
    pings.splice(50, 5, ...pings.slice(50, 55).reverse());
    expectMeasured(pings, drivenM, 0.03);
  }
});

test('a wild first or last fix adds nothing', () => {
  const { pings, drivenM } = drive(lineBy(STATION, MALL));
  for (const i of [0, pings.length - 1]) pings[i] = { ...pings[i], ...shifted(pings[i], 900, 0) };
  expectMeasured(pings, drivenM, 0.03);
});

test('a round trip is billed in full, though it ends where it began', () => {
  const { pings, drivenM } = drive(lineBy(STATION, MALL, STATION));
  expectMeasured(pings, drivenM, 0.02);
});

test('standing still is no distance', () => {
  const { pings } = drive([STATION, shifted(STATION, 0, 2)], { stopS: 600, noiseM: 8, speedMps: 0.1 });
  expect(city.measure('car', pings).distanceM).toBeLessThan(40);
  expect(city.measure('car', pings.slice(0, 1)).distanceM).toBe(0);
});

test.each([1, 2, 5])(
  'two tracks 2 km apart, interleaved in runs of %d, bill the route and are not trusted',
  (run) => {
    const { pings } = drive(lineBy(STATION, MALL));
    const isFake = (i: number) => Math.floor(i / run) % 2 === 1 && i < pings.length - 1;
    expectRouted(pings.map((ping, i) => (isFake(i) ? { ...ping, ...shifted(ping, -2000, 0) } : ping)));
  },
);

test.each([15, 40, 70])('a track that leaps 2 km after every %d pings is not trusted', (run) => {
  const { pings } = drive(lineBy(STATION, MALL));
  const leaping = pings.map((ping, i) =>
    Math.floor(i / run) % 2 ? { ...ping, ...shifted(ping, -2000, 0) } : ping,
  );
  expect(city.measure('car', leaping).trusted).toBe(false);
});

test('a second track sent at the same instants is not trusted', () => {
  const { pings } = drive(lineBy(STATION, MALL));
  expectRouted(pings.flatMap((ping) => [ping, { ...ping, ...shifted(ping, -2000, 0) }]));
});

test('a track that ignores the roads is not trusted', () => {
  const acrossLake = [
    { lat: 53.5455, lng: 13.2535 },
    { lat: 53.5085, lng: 13.1905 },
  ];
  const pings = Array.from({ length: 201 }, (_, i) => ({
    t: 3 * i,
    ...pointBetween(acrossLake[0], acrossLake[1], i / 200),
    accuracyM: 5,
  }));
  expectRouted(pings, acrossLake[0], acrossLake[1]);
});

test('a track with only its ends is not trusted', () => {
  expectRouted([
    { t: 0, ...STATION, accuracyM: 5 },
    { t: 600, ...MALL, accuracyM: 5 },
  ]);
});

test('a track with no usable ping is refused', () => {
  for (const pings of [[], [{ t: 0, lat: 0, lng: 0, accuracyM: 5 }], [{ t: NaN, ...MALL, accuracyM: 5 }]]) {
    expect(() => city.measure('car', pings)).toThrow(expect.objectContaining({ code: 'no_route' }));
  }
});

test('a drive against a one-way sign is billed as driven, not round the block', () => {
  const { roads, at } = streetPlan({
    drawing: 'a     b\n\nd     c',
    ways: { ab: { oneway: '-1' }, bcda: {} },
  });
  const { pings } = drive([at('d'), at('a'), at('b'), at('c')], { noiseM: 3 });
  expect(roads.measure('car', pings)).toMatchObject({ trusted: true, distanceM: expect.closeTo(700, -1.5) });
});
