import { encodeLine, pointBetween, shifted } from '@ride/contract';
import { describe, expect, test } from 'vitest';
import { buildNetwork } from '../src/network/build-network';
import { bundledMapFile } from '../src/bundled-city';
import { readExtract } from '../src/osm/read-extract';
import { RoadIndex } from '../src/routing/road-index';
import { roadsAlong } from '../src/routing/stretches';
import { seededRandom } from './support/random';
import { openPlanRoads, streetPlan } from './support/street-plan';

const town = () =>
  streetPlan({
    drawing: `
    n
s a m b t
    o
  c e d`,
    ways: { sambt: { name: 'High Street' }, nmoe: {}, ace: {}, edb: {} },
  });
const middle = ({ at }, [a, b]) => pointBetween(at(a), at(b), 0.5);
const stretch = (plan, ...blocks) => plan.roads.stretchThrough(blocks.map((block) => middle(plan, block)));
const close = (plan, ...blocks) => plan.roads.setClosures([{ ...stretch(plan, ...blocks), endsAt: null }]);

describe('a closure', () => {
  test('is avoided in both directions by routes and tables, until it is lifted', () => {
    const plan = town();
    close(plan, 'am', 'mb');
    expect([plan.passes('st'), plan.passes('ts', 'bike')]).toEqual(['sacedbt', 'tbdecas']);
    const { distanceM, durationS } = plan.route('st');
    expect(plan.roads.table('car', [plan.at('s')], plan.at('t'))).toEqual([{ distanceM, durationS }]);
    plan.roads.setClosures([]);
    expect(plan.passes('st')).toBe('sambt');
  });

  test('leaves the streets that cross it open', () => {
    const plan = town();
    close(plan, 'am', 'mb');
    expect(plan.passes('ne')).toBe('nmoe');
  });

  test('ends by itself, to the millisecond', () => {
    const plan = town();
    plan.roads.setClosures([{ ...stretch(plan, 'am'), endsAt: 5000 }]);
    expect([4999, 5000].map((at) => plan.passes('sm', 'car', at))).toEqual(['saceom', 'sam']);
  });

  test('moves a stop on it to the nearest open street', () => {
    const plan = town();
    close(plan, 'am');
    expect(plan.roads.route('car', plan.at('s'), shifted(plan.at('a'), 0, 30)).distanceM).toBe(100);
  });

  test('leaves the street that now ends at it in service, and not the one that it cuts off', () => {
    const ways = { ab: {}, bc: {}, cd: {}, de: {}, ef: {}, fg: {} };
    const plan = streetPlan({ drawing: 'a b c d e f g', ways });
    close(plan, 'ef');
    expect([plan.passes('ag'), plan.passes('ea')]).toEqual(['abcde', 'edcba']);
  });
});

describe('a stretch', () => {
  test('takes whole blocks, in whatever order they are chosen', () => {
    expect(stretch(town(), 'am', 'bt', 'sa', 'mb')).toMatchObject({ lengthM: 400, names: ['High Street'] });
  });

  test('needs a street under each point', () => {
    const { roads, at } = town();
    expect(() => roads.stretchThrough([shifted(at('s'), -90, 0)])).toThrow(
      expect.objectContaining({ code: 'no_street_there' }),
    );
  });
});

describe('in the bundled city', async () => {
  const extract = await readExtract(bundledMapFile);
  const { network, ways } = buildNetwork(extract);
  const roads = openPlanRoads(extract);
  const roadIndex = new RoadIndex(network);

  test('detours are as good as the routes of a map without the closed streets', () => {
    const random = seededRandom(7);
    const pointNearCentre = () =>
      shifted({ lat: 53.5574, lng: 13.2603 }, (random() - 0.5) * 3000, (random() - 0.5) * 3000);
    const closed = extract.ways
      .filter(({ tags }) => tags.highway === 'secondary' || tags.highway === 'tertiary')
      .filter(() => random() < 0.1);
    const lines = closed.map(({ nodeIds }) =>
      encodeLine(nodeIds.flatMap((id) => extract.position(id) ?? [])),
    );
    const matched = new Set(lines.flatMap((line) => roadsAlong(roadIndex, line)).map((road) => ways[road]));
    expect([...matched].filter((way) => !closed.includes(way))).toEqual([]);

    const rebuilt = openPlanRoads({
      ...extract,
      // Motorbikes keep the road in the network, so turns cost the same.
      ways: extract.ways.map((way) =>
        closed.includes(way) ? { ...way, tags: { ...way.tags, motorcar: 'no' } } : way,
      ),
    });
    const pairs = Array.from({ length: 300 }, () => [pointNearCentre(), pointNearCentre()]).filter((pair) =>
      pair.every((point) => rebuilt.nearestStop(point)),
    );
    const lengths = (city) => pairs.map(([from, to]) => city.table('car', [from], to)[0]?.distanceM);
    const before = lengths(roads);
    roads.setClosures(lines.map((polyline) => ({ polyline, endsAt: null })));
    const [detours, expected] = [lengths(roads), lengths(rebuilt)];
    expect(detours.filter((length, i) => length !== before[i]).length).toBeGreaterThan(20);
    expect(
      detours.filter((length, i) => !(Math.abs(length - expected[i]) <= 1) && length !== expected[i]),
    ).toEqual([]);
  }, 60_000);
});
