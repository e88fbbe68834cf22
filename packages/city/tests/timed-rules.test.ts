import { describe, expect, test } from 'vitest';
import { streetPlan } from './support/street-plan';

const BLOCK = `
s a m b t

  c   d`;
const [DIRECT, AROUND] = ['sambt', 'sacdbt'];
const block = (wayTags = {}, nodeTags = {}, country = 'DE') =>
  streetPlan({
    drawing: BLOCK,
    ways: { sa: {}, amb: wayTags, bt: {}, acdb: {} },
    nodes: { m: nodeTags },
    country,
  });

// A Wednesday, by the city's clocks.
const NOON = Date.parse('2026-07-15T12:00+02:00');
const NIGHT = Date.parse('2026-07-15T23:00+02:00');

describe('conditional tags', () => {
  test.each([
    [{ 'motor_vehicle:conditional': 'no @ (Mo-Su 06:00-22:00)' }, AROUND, DIRECT],
    [{ 'access:conditional': 'no @ 22:00-06:00' }, DIRECT, AROUND],
    [{ 'access:conditional': 'no @ (Tu 06:00-17:00; We 22:30:00-23:30:00)' }, DIRECT, AROUND],
    [{ 'access:conditional': 'no @ (06:00-24:00); yes @ (11:00-13:00); yes @ disabled' }, DIRECT, AROUND],
    [{ 'vehicle:conditional': 'destination @ (22:00-06:00)' }, DIRECT, AROUND],
    [{ 'vehicle:conditional': 'no @ (Jun-Aug AND 11:00-13:00)' }, AROUND, DIRECT],
    [{ 'vehicle:conditional': 'no @ (Nov 01-Mar 31)' }, DIRECT, DIRECT],
    [{ 'vehicle:conditional': 'no @ (Mo-Fr 11:00-13:00; SH off)' }, AROUND, DIRECT],
    [{ 'vehicle:conditional': 'no @ (weight>7.5 AND 06:00-22:00)' }, DIRECT, DIRECT],
    [{ 'vehicle:conditional': 'no @ (weight>1,5)' }, AROUND, AROUND],
    [{ 'vehicle:conditional': 'no @ wet' }, DIRECT, DIRECT],
    [{ 'vehicle:conditional': 'delivery' }, DIRECT, DIRECT],
    [{ 'vehicle:backward:conditional': 'no @ (06:00-22:00)' }, DIRECT, DIRECT],
    [{ 'oneway:conditional': '-1 @ (06:00-22:00)' }, AROUND, DIRECT],
    [{ access: 'no', 'access:conditional': 'yes @ (20:00-24:00)' }, AROUND, DIRECT],
    [{ motorcar: 'yes', 'access:conditional': 'no @ (06:00-22:00)' }, DIRECT, DIRECT],
    [
      { highway: 'pedestrian', maxspeed: '30', 'motor_vehicle:conditional': 'yes @ (20:00-06:00)' },
      AROUND,
      DIRECT,
    ],
  ])('%j sends a car by %s at noon and by %s at night', (tags, noon, night) => {
    const { passes } = block(tags);
    expect([NOON, NIGHT, NOON].map((at) => passes('st', 'car', at))).toEqual([noon, night, noon]);
  });

  test('a rule for cars leaves motorbikes alone', () => {
    const { passes } = block({ 'motorcar:conditional': 'no @ (Mo-Su 06:00-22:00)' });
    expect([passes('st', 'car', NOON), passes('st', 'bike', NOON)]).toEqual([AROUND, DIRECT]);
  });

  test("hours are the city's, to the minute, in summer and winter", () => {
    const { passes } = block({ 'access:conditional': 'no @ (06:00-22:00)' });
    const times = ['07-15T05:59:59+02:00', '07-15T06:00+02:00', '01-15T05:59+01:00', '01-15T21:59+01:00'];
    expect(times.map((time) => passes('st', 'car', Date.parse(`2026-${time}`)))).toEqual([
      DIRECT,
      AROUND,
      DIRECT,
      AROUND,
    ]);
  });

  test('public holidays count where they are known, and the other days hold anywhere', () => {
    const tags = { 'access:conditional': 'no @ (Mo-Fr 06:00-22:00; PH off)' };
    expect(block(tags).passes('st', 'car', Date.parse('2026-12-25T12:00+01:00'))).toBe(DIRECT);
    expect(block(tags).passes('st', 'car', NOON)).toBe(AROUND);
    expect(block(tags, {}, 'AQ').passes('st', 'car', NOON)).toBe(AROUND);
  });

  test('a gate that shuts at night', () => {
    const { passes } = block({}, { barrier: 'gate', 'access:conditional': 'no @ (22:00-06:00)' });
    expect([passes('st', 'car', NOON), passes('st', 'car', NIGHT)]).toEqual([DIRECT, AROUND]);
  });

  test('a street for access only at night still serves its addresses then, and a closed one does not', () => {
    expect(block({ 'access:conditional': 'destination @ (22:00-06:00)' }).passes('sm', 'car', NIGHT)).toBe(
      'sam',
    );
    expect(block({ 'access:conditional': 'no @ (22:00-06:00)' }).passes('sm', 'car', NIGHT)).toMatch(
      /^sa(cdb)?$/,
    );
  });

  test.each([
    ['a node', 'a', 'amb'],
    ['a way', ['amb'], 'bt'],
  ])('a turn by way of %s that is banned by day', (_, via, to) => {
    const tags = { 'restriction:conditional': 'no_straight_on @ (06:00-22:00)' };
    const ways = { sa: {}, amb: {}, bt: {}, acdb: {} };
    const { passes } = streetPlan({ drawing: BLOCK, ways, restrictions: [{ from: 'sa', via, to, tags }] });
    expect([passes('st', 'car', NOON), passes('st', 'car', NIGHT)]).toEqual([AROUND, DIRECT]);
  });
});
