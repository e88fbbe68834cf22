import { metresBetween, shifted } from '@ride/contract';
import { describe, expect, test } from 'vitest';
import { at, Sketch } from './support/sketch';
import { openPlanRoads, streetPlan } from './support/street-plan';

/** A street along y = 1,000, and 67 m north of it a road with the tags, which joins it at both ends. */
function beside(tags) {
  const map = new Sketch();
  map.way(
    [
      [1000, 1000],
      [3000, 1000],
    ],
    { highway: 'residential', name: 'Lindenstraße' },
  );
  map.way(
    [
      [1000, 1000],
      [1000, 1067],
      [3000, 1067],
      [3000, 1000],
    ],
    { highway: 'primary', ...tags },
  );
  return openPlanRoads(map);
}
const BETWEEN = at(2000, 1039);

describe('a stop', () => {
  test.each([
    { highway: 'motorway' },
    { highway: 'motorway_link' },
    { highway: 'trunk_link' },
    { highway: 'trunk', motorroad: 'yes' },
    { tunnel: 'yes' },
  ])(
    '28 m from %j and 39 m from a street is on the street, and a driver there is routed from there',
    (tags) => {
      const roads = beside(tags);
      for (const vehicle of ['car', 'bike']) {
        expect(roads.route(vehicle, BETWEEN, at(2500, 1000)).distanceM).toBe(500);
        expect(roads.route(vehicle, at(2500, 1000), BETWEEN).distanceM).toBe(500);
        expect(roads.route(vehicle, BETWEEN, at(2500, 1000), { fromVehicle: true }).distanceM).toBe(1567);
        expect(roads.table(vehicle, [BETWEEN], at(2500, 1000))[0].distanceM).toBe(1567);
      }
      expect(metresBetween(roads.nearestStop(BETWEEN), at(2000, 1000))).toBeLessThan(1);
    },
  );

  test.each([
    [undefined, 1067],
    ['Lindenstraße 4, 17033 Neubrandenburg', 1000],
    ['Apotheke, LINDENSTRASSE 4', 1000],
    ['Alte Lindenstraße 4', 1067],
    ['Poststraße 4', 1067],
  ])('with the address %s is at y = %d', (address, y) => {
    const roads = beside({ name: 'Alte Lindenstraße', tunnel: 'no' });
    const { start } = roads.route('car', { ...BETWEEN, address }, at(2500, 1000));
    expect(metresBetween(start, at(2000, y))).toBeLessThan(1);
  });

  test('that was put on a road stays there, whatever its address', () => {
    const onRoad = { ...at(2000, 1065), address: 'Lindenstraße 4' };
    expect(metresBetween(beside({}).nearestStop(onRoad), onRoad)).toBeLessThan(3);
  });

  test('more than 500 m from a road is refused, though a driver there is still found', () => {
    const roads = beside({});
    const [far, street] = [at(2000, 1600), at(2500, 1000)];
    expect(roads.nearestStop(far)).toBeNull();
    expect(roads.nearestStop(at(2000, 1550))).not.toBeNull();
    expect(() => roads.route('car', street, far)).toThrow(expect.objectContaining({ code: 'far_from_road' }));
    expect(roads.table('car', [far], street)[0]).not.toBeNull();
  });

  test('behind a private gate is reached through it', () => {
    const plan = { drawing: 'a b g c', ways: { ab: {}, bgc: {} } };
    const { roads, at } = streetPlan({ ...plan, nodes: { g: { barrier: 'gate', access: 'private' } } });
    expect(roads.route('car', at('a'), shifted(at('c'), 10, 0)).distanceM).toBe(300);
  });
});
