import { shifted } from '@ride/contract';
import { describe, expect, test } from 'vitest';
import { streetPlan } from './support/street-plan';

const BLOCK = `
s a m b t

  c   d`;
const [DIRECT, AROUND] = ['sambt', 'sacdbt'];

/** A short way from a to b that carries the tags, and a plain long one. */
const block = (wayTags = {}, nodeTags = {}) =>
  streetPlan({ drawing: BLOCK, ways: { sa: {}, amb: wayTags, bt: {}, acdb: {} }, nodes: { m: nodeTags } });

describe('way tags', () => {
  test.each([
    [{}, DIRECT, DIRECT],
    [{ access: 'no' }, AROUND, AROUND],
    [{ vehicle: 'no' }, AROUND, AROUND],
    [{ motor_vehicle: 'agricultural;forestry' }, AROUND, AROUND],
    [{ motorcar: 'no' }, AROUND, DIRECT],
    [{ motorcycle: 'no' }, DIRECT, AROUND],
    [{ access: 'no', motorcycle: 'yes' }, AROUND, DIRECT],
    [{ access: 'no', motor_vehicle: 'yes' }, DIRECT, DIRECT],
    [{ access: 'private' }, AROUND, AROUND],
    [{ motor_vehicle: 'destination' }, AROUND, AROUND],
    [{ 'motor_vehicle:forward': 'no' }, AROUND, AROUND],
    [{ 'motor_vehicle:backward': 'no' }, DIRECT, DIRECT],
    [{ highway: 'footway' }, AROUND, AROUND],
    [{ highway: 'footway', access: 'yes', maxspeed: '30' }, AROUND, AROUND],
    [{ highway: 'pedestrian', access: 'permissive', maxspeed: '30' }, AROUND, AROUND],
    [{ highway: 'pedestrian', access: 'yes', motor_vehicle: 'yes', maxspeed: '30' }, DIRECT, DIRECT],
    [{ highway: 'track' }, AROUND, AROUND],
    [{ highway: 'path', motorcycle: 'yes', maxspeed: '30' }, AROUND, DIRECT],
    [{ highway: 'steps', access: 'yes' }, AROUND, AROUND],
    [{ highway: 'construction' }, AROUND, AROUND],
    [{ area: 'yes' }, AROUND, AROUND],
    [{ oneway: 'reversible' }, AROUND, AROUND],
    [{ smoothness: 'impassable' }, AROUND, AROUND],
    [{ surface: 'gravel' }, DIRECT, AROUND],
    [{ maxwidth: '1,5' }, AROUND, DIRECT],
    [{ maxheight: `5'0"` }, AROUND, AROUND],
    [{ maxheight: 'default' }, DIRECT, DIRECT],
    [{ maxweight: '1.5' }, AROUND, DIRECT],
    [{ oneway: '-1', 'oneway:motorcycle': 'no' }, AROUND, DIRECT],
    [{ surface: 'constructor', maxspeed: 'toString' }, DIRECT, DIRECT],
  ])('%j sends a car by %s and a bike by %s', (tags, car, bike) => {
    const { passes } = block(tags);
    expect([passes('st', 'car'), passes('st', 'bike')]).toEqual([car, bike]);
  });

  test.each([
    [{ oneway: 'yes' }, DIRECT, 'tbdcas'],
    [{ oneway: '-1' }, AROUND, 'tbmas'],
    [{ junction: 'roundabout' }, DIRECT, 'tbdcas'],
    [{ highway: 'motorway' }, DIRECT, 'tbdcas'],
    [{ highway: 'motorway', oneway: 'no' }, DIRECT, 'tbmas'],
  ])('%j is driven %s and back %s', (tags, there, back) => {
    const { passes } = block(tags);
    expect([passes('st'), passes('ts')]).toEqual([there, back]);
  });

  test('an access-only road serves its own addresses', () => {
    expect(block({ access: 'destination' }).passes('sm')).toBe('sam');
  });

  test.each([
    [{}, 25],
    [{ highway: 'primary' }, 65],
    [{ maxspeed: '50' }, 40],
    [{ maxspeed: '25 mph' }, 32.2],
    [{ maxspeed: 'DE:rural' }, 80],
    [{ maxspeed: 'IT:urban' }, 40],
    [{ maxspeed: 'DE:zone30' }, 24],
    [{ maxspeed: '0' }, 25],
    [{ 'maxspeed:forward': '100', 'maxspeed:backward': '10' }, 80],
    [{ highway: 'primary', surface: 'cobblestone' }, 30],
  ])('%j is driven at %d km/h', (tags, speed) => {
    const { distanceM, freeFlowS } = streetPlan({ drawing: `a${' '.repeat(99)}b`, ways: { ab: tags } }).route(
      'ab',
    );
    expect(distanceM).toBe(5000);
    expect(freeFlowS).toBeCloseTo((5000 * 3.6) / speed, -0.5);
  });

  test('a traffic factor multiplies free flow, in place of the default', () => {
    const plan = { drawing: 'a         b', ways: { ab: {} } };
    expect(streetPlan(plan).route('ab')).toMatchObject({ distanceM: 500, freeFlowS: 72 });
    expect(streetPlan({ ...plan, trafficFactor: 1.5 }).route('ab')).toMatchObject({
      distanceM: 500,
      durationS: 108,
    });
  });
});

describe('node tags', () => {
  test.each([
    [{ barrier: 'bollard' }, AROUND, AROUND],
    [{ barrier: 'bollard', motorcycle: 'yes' }, AROUND, DIRECT],
    [{ barrier: 'bollard', bollard: 'rising' }, DIRECT, DIRECT],
    [{ barrier: 'toll_booth' }, DIRECT, DIRECT],
    [{ barrier: 'gate', access: 'no' }, AROUND, AROUND],
    [{ barrier: 'gate' }, DIRECT, DIRECT],
    [{ barrier: 'gate', access: 'private' }, AROUND, AROUND],
    [{ barrier: 'lift_gate', access: 'customers' }, AROUND, AROUND],
    [{ barrier: 'gate', locked: 'yes' }, AROUND, AROUND],
    [{ barrier: 'block', access: 'private' }, AROUND, AROUND],
    [{ barrier: 'block', access: 'yes' }, AROUND, AROUND],
    [{ barrier: 'bollard', motor_vehicle: 'destination' }, AROUND, AROUND],
    [{ barrier: 'height_restrictor', maxheight: '1.7', access: 'yes' }, AROUND, DIRECT],
    [{ barrier: 'toll_booth', access: 'no', motor_vehicle: 'yes' }, DIRECT, DIRECT],
    [{ barrier: 'bus_trap' }, AROUND, DIRECT],
    [{ barrier: 'kerb', kerb: 'flush' }, DIRECT, DIRECT],
    [{ barrier: 'height_restrictor', maxheight: '1.9' }, AROUND, DIRECT],
  ])('%j sends a car by %s and a bike by %s', (tags, car, bike) => {
    const { passes } = block({}, tags);
    expect([passes('st', 'car'), passes('st', 'bike')]).toEqual([car, bike]);
  });

  test('traffic lights add a wait', () => {
    expect(
      block({}, { highway: 'traffic_signals' }).route('st').freeFlowS - block().route('st').freeFlowS,
    ).toBe(2);
  });
});

describe('turn costs', () => {
  const crossing = { drawing: '  n\nw x e\n  s', ways: { wxe: {}, nxs: {} } };

  test('a turn across the traffic takes longest, on whichever side that is', () => {
    const seconds = (drivesOnLeft: boolean) =>
      ['sn', 'se', 'sw'].map((ends) => streetPlan({ ...crossing, drivesOnLeft }).route(ends).freeFlowS);
    const [straight, right, left] = seconds(false);
    expect(straight).toBeLessThan(right);
    expect(right).toBeLessThan(left);
    expect(seconds(true)).toEqual([straight, left, right]);
  });
});

describe('ends', () => {
  test('snap to a point along the road, not to its junctions', () => {
    const { roads, at } = streetPlan({ drawing: 'a         b', ways: { ab: {} } });
    expect(roads.route('car', shifted(at('a'), 30, 120), shifted(at('a'), -10, 300)).distanceM).toBe(180);
  });

  test('a point behind the start on a one-way street is reached round the block', () => {
    const { passes } = streetPlan({ drawing: 'a p q b\nd     c', ways: { apqbcda: { oneway: 'yes' } } });
    expect([passes('pq'), passes('qp')]).toEqual(['pq', 'qbcdap']);
  });

  test('the same point twice is a route of nothing, with a line that can be drawn', () => {
    expect(block().route('mm')).toMatchObject({ distanceM: 0, durationS: 0 });
    expect(block().passes('mm')).toBe('mm');
  });

  test.each([
    ['a road that joins nothing', { xy: {} }],
    ['a one-way road with no way out', { bxy: { oneway: 'yes' } }],
    ['a private yard', { bxy: { highway: 'service', access: 'private' } }],
  ])('skip %s', (_, nearer) => {
    const ways = { ab: {}, bc: {}, cd: {}, de: {}, ef: {}, ...nearer };
    expect(streetPlan({ drawing: 'a b c d e f\n  x y', ways }).passes('ay')).toBe('abc');
  });

  test('islands have routes of their own, and none between them', () => {
    const { roads, at, route } = streetPlan({ drawing: `a b${' '.repeat(40)}c d`, ways: { ab: {}, cd: {} } });
    expect(route('cd').distanceM).toBe(100);
    expect(() => route('ad')).toThrow(expect.objectContaining({ code: 'no_route' }));
    expect(roads.table('car', [at('a'), at('c')], at('d'))).toEqual([
      null,
      { distanceM: 100, durationS: route('cd').durationS },
    ]);
  });

  test.each([
    { lat: 0, lng: 0 },
    { lat: 10, lng: 50 },
    { lat: 90, lng: 10 },
    { lat: NaN, lng: 10 },
  ])('%j is outside the city', (point) => {
    const { roads, at } = block();
    expect(() => roads.route('car', at('s'), point)).toThrow(
      expect.objectContaining({ code: 'outside_city' }),
    );
    expect(roads.table('car', [point], at('s'))).toEqual([null]);
    expect(roads.table('car', [at('s')], point)).toEqual([null]);
  });
});

test('broken ways are left out or cut, never joined across a missing node', () => {
  const ways = { sa: {}, aZb: {}, bt: {}, accdb: {}, m: {}, YX: {}, '': {} };
  expect(streetPlan({ drawing: BLOCK, ways }).passes('st')).toBe(AROUND);
});
