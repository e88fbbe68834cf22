import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import type { LatLng } from '@ride/contract';
import type { Position } from 'geojson';
import { PbfReader } from 'pbf';
import { expect, test } from 'vitest';
import { openBundledCity, type Tiles } from '../src';
import { ringContains } from '../src/osm/shapes';
import { buildTiles, openTiles } from '../src/tiles';
import { at, Sketch, square } from './support/sketch';

function featuresAround(tiles: Tiles, { lat, lng }: LatLng, layerName: string, z = 14) {
  const x = Math.floor((lng / 360 + 0.5) * 2 ** z);
  const y = Math.floor((0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** z);
  const bytes = tiles.tile(z, x, y);
  const layer = bytes && new VectorTile(new PbfReader(gunzipSync(bytes))).layers[layerName];
  return layer ? Array.from({ length: layer.length }, (_, i) => layer.feature(i).toGeoJSON(x, y, z)) : [];
}

function isWater(tiles: Tiles, point: LatLng) {
  const holds = (ring: Position[]) =>
    ringContains(
      ring.map(([lng, lat]) => ({ lat, lng })),
      point,
    );
  return featuresAround(tiles, point, 'water').some(({ geometry }) => {
    const rings =
      geometry.type === 'MultiPolygon'
        ? geometry.coordinates.flat()
        : geometry.type === 'Polygon'
          ? geometry.coordinates
          : [];
    return rings.filter(holds).length % 2 === 1;
  });
}

const tilesOf = (map: Sketch) => openTiles(buildTiles(map));

test('main roads show from afar, and side streets and buildings only close up', () => {
  const map = new Sketch();
  map.way(
    [
      [1000, 1000],
      [3000, 1000],
    ],
    { highway: 'primary', name: 'Ring' },
  );
  map.way(
    [
      [1000, 1000],
      [1000, 2000],
    ],
    { highway: 'residential' },
  );
  map.way(square(1010, 1010, 30), { building: 'yes' });
  const tiles = tilesOf(map);
  const drawn = (layer: string, z: number) =>
    featuresAround(tiles, at(1020, 1020), layer, z).map(({ properties }) => properties);

  expect(drawn('road', 10)).toMatchObject([{ class: 'primary', name: 'Ring' }]);
  expect(drawn('road', 14)).toMatchObject([{ class: 'primary' }, { class: 'street' }]);
  expect([drawn('building', 13).length, drawn('building', 14).length]).toEqual([0, 1]);
});

test('no road is drawn across missing nodes', () => {
  const map = new Sketch();
  map.way([[1000, 1000], null, [1200, 1000]], { highway: 'primary' });
  expect(featuresAround(tilesOf(map), at(1100, 1000), 'road')).toEqual([]);
});

test('a lake is joined from ways that run either way, and keeps its island', () => {
  const map = new Sketch();
  const shores = [
    map.way([
      [1000, 1000],
      [4000, 1000],
      [4000, 4000],
    ]),
    map.way([
      [1000, 1000],
      [1000, 4000],
      [4000, 4000],
    ]),
  ];
  map.multipolygon(shores, [map.way(square(2000, 2000, 500))], { natural: 'water' });
  const tiles = tilesOf(map);
  expect([at(1500, 3500), at(2200, 2200), at(4200, 2000)].map((point) => isWater(tiles, point))).toEqual([
    true,
    false,
    false,
  ]);
});

test('a lake is filled when the extract lacks part of its shore', () => {
  const map = new Sketch();
  map.multipolygon(
    [
      map.way([
        [1000, 1000],
        [6000, 1000],
      ]),
      map.way([
        [1000, 2000],
        [6000, 2000],
      ]),
      99,
    ],
    [],
    { natural: 'water' },
  );
  expect(isWater(tilesOf(map), at(3000, 1500))).toBe(true);
});

test('the sea lies to the right of a coast, around islets', () => {
  const map = new Sketch();
  map.way(
    [
      [5000, -500],
      [5000, 5000],
      [5000, 10_500],
    ],
    { natural: 'coastline' },
  );
  map.way(square(7000, 7000, 500), { natural: 'coastline' });
  const tiles = tilesOf(map);
  expect([at(9000, 1000), at(7200, 7200), at(2000, 5000)].map((point) => isWater(tiles, point))).toEqual([
    true,
    false,
    false,
  ]);
});

test('an island has sea all around', () => {
  const map = new Sketch();
  map.way(square(1000, 1000, 8000), { natural: 'coastline' });
  const tiles = tilesOf(map);
  expect([at(-3000, 5000), at(5000, 5000)].map((point) => isWater(tiles, point))).toEqual([true, false]);
});

test('a broken coast floods nothing', () => {
  const map = new Sketch();
  map.way(
    [
      [5000, -500],
      [5000, 5000],
    ],
    { natural: 'coastline' },
  );
  expect(isWater(tilesOf(map), at(8000, 2000))).toBe(false);
});

test('the bundled city has its lake, and no tile out of range', async () => {
  const city = await openBundledCity();
  expect(isWater(city, { lat: 53.52, lng: 13.225 })).toBe(true);
  expect(isWater(city, { lat: 53.5574, lng: 13.2603 })).toBe(false);
  expect([city.tile(14, 0, 0), city.tile(99, 1, 1), city.tile(-1, NaN, 0.5)]).toEqual([null, null, null]);
});
