import { foundPlaceSchema, limits, metresBetween } from '@ride/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openBundledCity, searchHint } from '../src';
import { buildGazetteer, openGazetteer } from '../src/places';
import { at, Sketch, square } from './support/sketch';

const open = (map) => openGazetteer(buildGazetteer(map));
const road = (map, name, ...spots) => map.way(spots, { highway: 'residential', name });
const house = (map, street, number, spot) =>
  map.node(spot, { 'addr:street': street, 'addr:housenumber': number });

function expectFirst(city, query, name, point, withinM = 5, options = {}) {
  const [first] = city.search(query, options);
  expect(first?.name, query).toBe(name);
  expect(metresBetween(first, point), query).toBeLessThan(withinM);
  return first;
}

describe('a grid as in Colombia', () => {
  const map = new Sketch();
  const calles = { 14: 1000, 15: 1100, '15A': 1150, 16: 1200 };
  const carreras = { 19: 1000, 20: 1100, '20A': 1160, 22: 1300 };
  for (const [number, y] of Object.entries(calles))
    road(map, `Calle ${number}`, ...Object.values(carreras).map((x) => [x, y]), [1500, y]);
  for (const [number, x] of Object.entries(carreras))
    road(map, `Carrera ${number}`, ...Object.values(calles).map((y) => [x, y]));
  road(map, 'Carrera 19', [1000, 1000], [1000, 500], [1000, 400]);
  road(map, 'Calle 15 Oeste', [1000, 500], [1200, 500]);
  road(map, 'Calle 16 W', [1000, 400], [1200, 400]);
  house(map, 'Calle 16', '20-30', [1130, 1210]);
  house(map, 'Calle 15A', '20-30', [1130, 1160]);
  const city = open(map);

  test.each([
    'Calle 15 # 20-30',
    'Cl 15 No. 20-30',
    'cll. 15 N° 20 - 30 apto 301',
    'calle 15 20 30',
    '20-30 Calle 15',
    'Cl15#20-30, piso 2',
  ])('%s is 30 m up Calle 15 from Carrera 20, and no house on another street is offered', (query) => {
    expect(expectFirst(city, query, 'Calle 15 # 20-30', at(1130, 1100)).approximate).toBe(true);
    expect(city.search(query)).toHaveLength(1);
  });

  test.each([
    ['Kr 20 # 14-40', 'Carrera 20 # 14-40', at(1100, 1040)],
    ['Calle 14 # 20 a - 15', 'Calle 14 # 20A-15', at(1175, 1000)],
    ['Kr 19 # 15W-20', 'Carrera 19 # 15 W-20', at(1000, 480)],
    ['Kr 19 # 15-20 oeste', 'Carrera 19 # 15-20 OESTE', at(1000, 480)],
    ['Calle 14 # 22-50', 'Calle 14 # 22-50', at(1350, 1000)],
    ['Calle 14 # 21-10', 'Calle 14 # 21-10', at(1222, 1000)],
    ['Cra 20 con Calle 15', 'Carrera 20 & Calle 15', at(1100, 1100)],
    ['Calle 15 x Carrera 20', 'Calle 15 & Carrera 20', at(1100, 1100)],
    ['calle 15 carrera 20', 'Calle 15 & Carrera 20', at(1100, 1100)],
    ['Cra 20 entre calles 15 y 16', 'Carrera 20 & Calle 15', at(1100, 1100)],
    ['Calle quince con carrera veinte', 'Calle 15 & Carrera 20', at(1100, 1100)],
  ])('finds %s', (query, name, point) => {
    expectFirst(city, query, name, point);
  });

  test("gives the map's own house where there is one, and nothing on a street that it lacks", () => {
    expect(expectFirst(city, 'Cl 16 # 20-30', 'Calle 16 20-30', at(1130, 1210)).approximate).toBeUndefined();
    expect(city.search('Calle 99 # 20-30')).toEqual([]);
  });
});

describe('a town with English names', () => {
  const map = new Sketch();
  road(map, 'West 4th Avenue', [1000, 1000], [1200, 1000], [2000, 1000]);
  road(map, 'West 41st Avenue', [1000, 3000], [1200, 3000], [2000, 3000]);
  road(map, 'East 4th Avenue', [4000, 1000], [5000, 1000]);
  road(map, 'Fifth Street', [4000, 2000], [5000, 2000]);
  road(map, 'Alma Street', [1200, 1000], [1200, 3000]);
  road(map, 'Lions Gate Road', [2000, 1000], [2000, 1980]);
  road(map, 'Oak Street', [2020, 2000], [3000, 2000]);
  house(map, 'Alma Street', '21', [1210, 1500]);
  house(map, 'Alma Street', '305', [1210, 2500]);
  house(map, 'Alma Street', '3', [1210, 1100]);
  house(map, 'West 4th Avenue', '4', [1100, 1010]);
  house(map, 'West 4th Avenue', '120', [1900, 1010]);
  map
    .node([6000, 6000], { railway: 'station', name: 'Waterfront' })
    .node([7000, 6000], { amenity: 'cafe', name: 'The Back Door' })
    .node([7000, 7000], { shop: 'books', name: 'Alma & Oak' })
    .node([8000, 6000], { amenity: 'university', name: 'University of British Columbia' });
  const city = open(map);

  test.each([
    [
      'West 4th Avenue & Alma Street',
      at(1200, 1000),
      [
        'West 4th Avenue and Alma Street',
        'W 4th Ave at Alma',
        'west fourth / alma',
        'corner of 4th & alma st',
        'near W 4th @ Alma',
        'West 4th Ave Alma St',
        'West 4th Avenue between Alma and Oak',
      ],
    ],
    ['Lions Gate Road & Oak Street', at(2010, 1990), ['Lions Gate at Oak']],
    ['West 4th Avenue', at(1500, 1000), ['West Fourth Avenue', 'w 4 ave']],
    ['West 41st Avenue', at(1500, 3000), ['West Forty-First Avenue', 'west forty first']],
    ['Fifth Street', at(4500, 2000), ['5th St']],
    ['4 West 4th Avenue', at(1100, 1010), ['4 West Fourth Avenue', '4 west 4th ave']],
    ['120 West 4th Avenue', at(1900, 1010), ['120 W 4th Ave', '#4-120 W 4th Ave']],
    [
      '21 Alma Street',
      at(1210, 1500),
      [
        '#305-21 Alma Street',
        '305-21 Alma St',
        '3/21 Alma St',
        'Apt 305, 21 Alma Street',
        'Flat 3 21 Alma Street',
        '21 Alma Street Suite 305',
        '21 Alma St #305',
        '3rd floor 21 Alma Street',
        '21 Alma Street opposite the station',
        '21 Alma Street, please ring twice',
      ],
    ],
    [
      'Waterfront',
      at(6000, 6000),
      [
        'near the station',
        'Waterfront main entrance',
        'north exit of Waterfront',
        'in front of Waterfront station',
      ],
    ],
    ['The Back Door', at(7000, 6000), ['the back door', 'outside the Back Door']],
    ['Alma & Oak', at(7000, 7000), ['alma & oak']],
    ['University of British Columbia', at(8000, 6000), ['UBC', 'U.B.C.', 'ubc main entrance']],
  ])('finds %s', (name, point, queries) => {
    for (const query of queries) expectFirst(city, query, name, point);
  });

  test('makes up no crossing of streets that never meet', () => {
    expect(city.search('Fifth Street & Oak Street').map(({ name }) => name)).not.toContain(
      'Fifth Street & Oak Street',
    );
  });
});

describe('houses that the map lacks', () => {
  const map = new Sketch();
  road(map, 'Via Roma', [1000, 1000], [1500, 1000], [1500, 1500]);
  house(map, 'Via Roma', '2', [1000, 1010]);
  house(map, 'Via Roma', '10', [1080, 1010]);
  house(map, 'Via Roma', '5', [1400, 990]);
  house(map, 'Via Roma', '65', [1510, 1300]);
  road(map, 'Via Roma Vecchia', [1000, 2000], [1500, 2000]);
  house(map, 'Via Roma Vecchia', '6', [1100, 2010]);
  road(map, 'Via Lunga', [3000, 1000], [3500, 1000]);
  map.node([3000, 1020], { 'addr:housenumber': '1' }).node([3400, 1120], { 'addr:housenumber': '51' });
  map.way(
    [
      [3000, 1020],
      [3400, 1020],
      [3400, 1120],
    ],
    { 'addr:interpolation': 'odd', 'addr:street': 'Via Lunga' },
  );
  road(map, 'Тверская улица', [7000, 1000], [7500, 1000]);
  house(map, 'Тверская улица', '41', [7100, 1010]);
  house(map, 'Тверская улица', '41 с1', [7300, 1010]);
  const street = road(map, 'Via XXV Aprile', [5000, 1000], [5500, 1000]);
  map.node([5400, 1010], { 'addr:housenumber': '8' });
  map.relations.push({
    id: 1,
    tags: { type: 'associatedStreet' },
    members: [
      { type: 'way', id: street, role: 'street' },
      { type: 'node', id: map.nodes.at(-1).id, role: 'house' },
    ],
  });
  const city = open(map);

  test.each([
    [
      'between its neighbours, before the same number on a street of a like name',
      'Via Roma 6',
      at(1040, 1010),
    ],
    ['on the street, where that bends between its neighbours', 'Via Roma 45', at(1500, 1197)],
    ['by the nearest number, beyond the last', 'Via Roma 91', at(1510, 1300)],
    ['by the house without its letter', 'Via Roma 10b', at(1080, 1010)],
    ['along an interpolation line', 'Via Lunga 41', at(3400, 1020)],
  ])('an estimate lies %s', (_where, query, point) => {
    expect(expectFirst(city, query, query, point).approximate).toBe(true);
  });

  test('a street that is named after a date has no grid', () => {
    const madrid = new Sketch();
    road(madrid, 'Calle 14 de Abril', [1000, 1000], [1500, 1000]);
    house(madrid, 'Calle 14 de Abril', '20', [1100, 1010]);
    expectFirst(open(madrid), 'Calle 14 de Abril 20-3', 'Calle 14 de Abril 20', at(1100, 1010));
  });

  test('a building within a number is not the number', () => {
    for (const query of ['Тверская 41с1', 'Тверская, д. 41, стр. 1, кв. 5', 'Тверская 41 строение 1'])
      expectFirst(city, query, 'Тверская улица 41 с1', at(7300, 1010));
    expect(city.search('Тверская 41 с2')[0]).toMatchObject({
      name: 'Тверская улица 41 с2',
      approximate: true,
    });
  });

  test("a house has its street from a relation, and a street's number may be typed any way", () => {
    for (const query of ['Via XXV Aprile 8', 'via 25 aprile 8', 'via venticinque aprile 8'])
      expect(expectFirst(city, query, 'Via XXV Aprile 8', at(5400, 1010)).approximate).toBeUndefined();
  });
});

describe('large places', () => {
  const map = new Sketch();
  map.way(square(1000, 1000, 3000), { aeroway: 'aerodrome', name: 'Island Airport' });
  map.way(square(1100, 1100, 200), { aeroway: 'terminal', name: 'Cargo' });
  map.node([3900, 1100], { aeroway: 'terminal' });
  map.node([6000, 6000], { railway: 'station', name: 'Central' }).node([6000, 5920], { amenity: 'taxi' });
  map.way(square(8000, 8000, 400), { amenity: 'hospital', name: 'General Hospital' });
  map.node([8400, 8000], { entrance: 'emergency' }).node([8000, 8400], { entrance: 'main' });
  map.way(square(8000, 1000, 20), { shop: 'bakery', name: 'Crumbs' });
  map.node([8000, 1000], { entrance: 'main' });
  const city = open(map);

  test.each([
    ['airport', 'Island Airport', at(3900, 1100)],
    ['station', 'Central', at(6000, 5920)],
    ['hospital', 'General Hospital', at(8000, 8400)],
    ['crumbs', 'Crumbs', at(8010, 1010)],
  ])('"%s" leads to the terminal, rank or entrance, if the place is large', (query, name, point) => {
    expectFirst(city, query, name, point);
    expect(city.reverse(point).name).toBe(name);
  });

  test("the operator's places come first, and replace the map's of the same name", () => {
    const operatorPlaces = [
      { id: 'a', name: 'Arrivals, door 3', otherNames: ['Island Airport', 'ISL'], ...at(3950, 1050) },
      { id: 'b', name: 'Central Market', otherNames: [], ...at(9000, 5000) },
    ];
    const names = (query) => city.search(query, { operatorPlaces }).map(({ name }) => name);
    for (const query of ['airport', 'flughafen', 'isl', 'near the arrivals'])
      expect(names(query)[0], query).toBe('Arrivals, door 3');
    expect(names('airport')).not.toContain('Island Airport');
    expect(names('central')).toEqual(['Central Market', 'Central']);
    expect(names('hospital')).toEqual(['General Hospital']);
    expect(city.reverse(at(3955, 1050), operatorPlaces)).toMatchObject({
      name: 'Arrivals, door 3',
      kind: 'airport',
    });
  });
});

describe('in the bundled city', async () => {
  const city = await openBundledCity();
  const mall = { lat: 53.5536, lng: 13.2946 };

  test.each([
    '53.5536, 13.2946',
    '53,5536 13,2946',
    '53,5536, 13,2946',
    '(13.2946, 53.5536)',
    'I am at 53.55360,13.29460 now',
    'lat: 53.5536, lng: 13.2946',
    '53.5536° N, 13.2946° E',
    '53°33\'13.0"N 13°17\'40.6"E',
    '53° 33′ 13″ N, 13° 17′ 41″ O',
    "N 53° 33.216' E 13° 17.676'",
    "53°33.216', 13°17.676'",
    'geo:53.5536,13.2946?z=17',
    'geo:0,0?q=53.5536,13.2946(Meet%20here)',
    'Look: https://maps.google.com/maps?q=53.5536%2C13.2946&z=17&hl=en',
    `https://www.google.com/maps/place/Some+Place/@53.55,13.28,15z/data=!4m6!3m5!1s0x0:0x0!8m2!3d53.5536!4d13.2946?g=${'x'.repeat(900)}`,
    'https://www.google.com/maps/@53.5536,13.2946,17z',
    'https://www.google.com/maps/search/53.5536,+13.2946?entry=tts',
    'https://www.google.com/maps/dir/53.5620,13.2614/53.5536,13.2946/@53.55,13.27,14z',
    'https://www.google.com/maps/dir/?api=1&origin=53.5620,13.2614&destination=53.5536,13.2946',
    'https://www.google.com/maps/search/?api=1&query=9F5MH73V%2BCR',
    'https://maps.apple.com/?ll=53.5536,13.2946&q=Dropped%20Pin',
    'https://maps.apple.com/place?coordinate=53.5536%2C13.2946&name=Pin',
    'https://www.openstreetmap.org/?mlat=53.5536&mlon=13.2946#map=15/53.5500/13.2800',
    'https://www.openstreetmap.org/#map=18/53.5536/13.2946',
    'https://waze.com/ul?ll=53.5536%2C13.2946&navigate=yes',
    'https://www.bing.com/maps?cp=53.5536~13.2946&lvl=17',
    'https://yandex.ru/maps/?ll=13.28%2C53.55&pt=13.2946,53.5536&z=16',
    'https://plus.codes/9F5MH73V+CR',
    '9F5MH73V+CR',
    'H73V+CRP Neubrandenburg, Germany',
    'h73v+cr',
  ])('the pasted %s is that point, named', (query) => {
    const places = city.search(query);
    expect(places).toEqual([city.reverse(places[0])]);
    expect(metresBetween(places[0], mall)).toBeLessThan(12);
    expect(searchHint(query, city)).toBeUndefined();
  });

  test.each([
    ['https://maps.app.goo.gl/AbCdEf123', 'short_link'],
    ['goo.gl/maps/AbCdEf', 'short_link'],
    ['https://www.openstreetmap.org/node/123', 'link_without_place'],
    ['https://%', 'link_without_place'],
  ])('%s finds nothing, and says what to paste instead', (query, code) => {
    expect(city.search(query)).toEqual([]);
    expect(searchHint(query, city)).toEqual({
      code,
      message: expect.stringMatching(/paste the coordinates/i),
    });
  });

  test.each([
    'Lindetalcenter Eingang Süd',
    'gegenüber vom Lindetalcenter',
    'przy wejściu do Lindetalcenter',
    'geo:0,0?q=Lindetalcenter',
    'https://www.google.com/maps/dir/Am+Bahnhof+1/Lindetalcenter',
    'https://www.google.com/maps/dir//Lindetalcenter/@53.56,13.26,14z',
    'Lindetalcenter\nhttps://maps.app.goo.gl/AbCdEf123',
  ])('%s is the mall', (query) => {
    expectFirst(city, query, 'Lindetalcenter', mall, 150);
  });

  test.each(['48.137, 11.575', 'https://maps.google.com/?q=48.137,11.575'])(
    '%s is not offered, since it is outside the city',
    (query) => {
      expect(city.search(query)).toEqual([]);
      expect(searchHint(query, city).code).toBe('outside_city');
    },
  );

  test('finds a crossing from two names with no word between them, in either order', () => {
    const [corner] = city.search('Dorfstraße Meierei');
    expectFirst(city, 'Meierei Dorfstraße', 'Meierei & Dorfstraße', corner);
    expect(city.search('Große Wollweberstraße').filter(({ name }) => name.includes(' & '))).toEqual([]);
  });

  test('finds a crossing', () => {
    expectFirst(
      city,
      'Stargarder Straße Ecke Turmstraße',
      'Stargarder Straße & Turmstraße',
      { lat: 53.5572, lng: 13.2612 },
      100,
    );
  });

  test.each([
    ['Juri Gagarin Ring 10', 'Juri-Gagarin-Ring 10', { lat: 53.5551, lng: 13.2924 }],
    ['Woldegker Str. 1', 'Woldegker Straße 1', { lat: 53.5565, lng: 13.272 }],
    ['Stargarder Str 10', 'Stargarder Straße 10', { lat: 53.559, lng: 13.2612 }],
  ])('%s keeps its number, on its own street', (query, name, point) => {
    expect(
      expectFirst(city, query, name, point, 600, { near: { lat: 53.5574, lng: 13.264 } }).approximate,
    ).toBe(true);
  });

  test('answers any mix of these with well-formed places', () => {
    const parts = [
      'Calle 1',
      '#',
      '-',
      '&',
      ' ',
      '/',
      '53.5',
      '999.999',
      '°',
      "'",
      'N',
      'E',
      '+',
      'h73v',
      '%',
      'https://',
      'geo:',
      '?q=',
      ',',
      'Turmstr',
      '7',
      '(',
      'near',
      'apt',
    ];
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...parts), { maxLength: 12 }), fc.boolean(), (some, longest) => {
        const text = some.join('');
        foundPlaceSchema.array().parse(city.search(longest ? text.repeat(limits.queryLength) : text));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
