import { decodeLine, MeasuredLine, metresBetween } from '@ride/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { openBundledCity, prepareBundledCity, type City } from '../src';
import { linkLength, type Spot } from '../src/network/network';
import { linkOfState, type TurnGraph } from '../src/network/turn-graph';
import { buildRoads, type RoadData } from '../src/roads';
import { MinHeap } from '../src/routing/min-heap';
import { PathFinder } from '../src/routing/path-finder';
import { readCityData } from '../src/store/city-folder';
import { planExtract } from './support/street-plan';

/** Plain Dijkstra, from the end of one link to the start of another. */
function leastEffort(graph: TurnGraph, from: number, to: number) {
  const settled = new Set<number>();
  const heap = new MinHeap();
  const leave = (state: number, effort: number) => {
    for (let turn = graph.firstTurn[state]; turn < graph.firstTurn[state + 1]; turn++) {
      heap.push(graph.turnStates[turn], effort + graph.turnEfforts[turn]);
    }
  };
  for (leave(from, 0); heap.size > 0;) {
    const [effort, state] = [heap.leastKey, heap.pop()];
    if (linkOfState(graph, state) === to) return effort;
    if (!settled.has(state)) leave(state, effort + graph.linkEfforts[linkOfState(graph, state)]);
    settled.add(state);
  }
  return undefined;
}

/** Checks the paths from some links to one, all from a single search, as a table does. */
function expectSameAsDijkstra(data: RoadData, vehicle: 'car' | 'bike', picks: number[]) {
  const { network } = data;
  const { graph, hierarchy } = data[vehicle];
  const open = [...graph.linkEfforts.keys()].filter(
    (link) => graph.linkEfforts[link] > 0 && linkLength(network, link) > 0,
  );
  const [to, ...sources] = picks.map((pick) => open[pick % open.length]);
  const paths = new PathFinder(network, graph, hierarchy);
  paths.aimAt([{ link: to, alongM: 0 }]);
  for (const from of sources) {
    const start: Spot = { link: from, alongM: linkLength(network, from) };
    const path = paths.pathFrom([start]);
    expect(path?.effort).toBe(leastEffort(graph, from, to));
    if (!path) continue;
    const links = paths.linksOf(path);
    expect([links[0], links.at(-1)]).toEqual([from, to]);
    expect(links.slice(1).every((link, i) => network.tails[link] === network.tails[links[i] ^ 1])).toBe(true);
    expect(path.metres).toBeCloseTo(
      links.slice(1, -1).reduce((sum, link) => sum + linkLength(network, link), 0),
      0,
    );
  }
}

const vehicles = fc.constantFrom('car' as const, 'bike' as const);
const picks = fc.array(fc.nat(), { minLength: 4, maxLength: 6 });

describe('the fast router equals plain Dijkstra', () => {
  test('in the bundled city', async () => {
    const { roads } = await readCityData(await prepareBundledCity());
    fc.assert(
      fc.property(vehicles, picks, (vehicle, links) => expectSameAsDijkstra(roads, vehicle, links)),
      { seed: 1, numRuns: 60 },
    );
  });

  test('on random grids with one-way streets and restrictions', () => {
    const rows = ['abcd', 'efgh', 'ijkl', 'mnop'];
    const columns = [0, 1, 2, 3].map((x) => rows.map((row) => row[x]).join(''));
    const names = [...rows, ...columns].flatMap((line) => [0, 1, 2].map((i) => line.slice(i, i + 2)));
    const tags = fc.record({
      highway: fc.constantFrom('primary', 'residential', 'service'),
      oneway: fc.constantFrom('no', 'no', 'yes', '-1'),
      access: fc.constantFrom('yes', 'yes', 'yes', 'destination'),
    });
    const restriction = fc
      .tuple(fc.constantFrom(...names), fc.array(fc.nat(), { minLength: 1, maxLength: 3 }), fc.boolean())
      .map(([from, steps, only]) => {
        const run = [from];
        let end = from[1];
        for (const step of steps) {
          const onward = names.filter((name) => name.includes(end) && name !== run.at(-1));
          run.push(onward[step % onward.length]);
          end = run.at(-1)!.replace(end, '');
        }
        const via = run.length === 2 ? from[1] : run.slice(1, -1);
        return {
          from,
          via,
          to: run.at(-1)!,
          tags: { restriction: only ? 'only_left_turn' : 'no_left_turn' },
        };
      });
    const allTags = fc.array(tags, { minLength: names.length, maxLength: names.length });
    fc.assert(
      fc.property(
        allTags,
        fc.array(restriction),
        vehicles,
        picks,
        (wayTags, restrictions, vehicle, links) => {
          const ways = Object.fromEntries(names.map((name, i) => [name, wayTags[i]]));
          const roads = buildRoads(planExtract({ drawing: rows.join('\n'), ways, restrictions }), false);
          expectSameAsDijkstra(roads, vehicle, links);
        },
      ),
      { seed: 2, numRuns: 150 },
    );
  });
});

describe('in the bundled city', () => {
  let city: City;
  beforeAll(async () => {
    city = await openBundledCity();
  });
  const point = fc
    .record({
      lat: fc.integer({ min: 535_400, max: 535_750 }),
      lng: fc.integer({ min: 132_500, max: 133_000 }),
    })
    .map(({ lat, lng }) => ({ lat: lat / 1e4, lng: lng / 1e4 }));

  test('the line runs from end to end and is as long as the route', () => {
    fc.assert(
      fc.property(vehicles, point, point, (vehicle, from, to) => {
        const route = city.route(vehicle, from, to);
        // A line is drawn on demand, so it must survive later searches.
        city.route(vehicle, to, from).polyline();
        const line = decodeLine(route.polyline());
        expect(Math.abs(new MeasuredLine(line).lengthM - route.distanceM)).toBeLessThan(
          3 + route.distanceM / 100,
        );
        expect(Math.max(metresBetween(line[0], from), metresBetween(line.at(-1)!, to))).toBeLessThan(1500);
      }),
      { seed: 3 },
    );
  });

  test('a table agrees with single routes', () => {
    fc.assert(
      fc.property(vehicles, fc.array(point), point, (vehicle, sources, to) => {
        const routes = sources.map((from) => city.route(vehicle, from, to));
        expect(city.table(vehicle, sources, to)).toEqual(
          routes.map(({ distanceM, durationS }) => ({ distanceM, durationS })),
        );
      }),
      { seed: 4, numRuns: 40 },
    );
  });
});
