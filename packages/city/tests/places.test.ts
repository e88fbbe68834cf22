import { foundPlaceSchema, metresBetween } from '@ride/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { openBundledCity } from '../src';
import { buildGazetteer, openGazetteer } from '../src/places';
import { at, Sketch, square } from './support/sketch';

const map = new Sketch();
const street = (name: string, x: number, y: number, numbers: string[] = []) => {
  map.way(
    [
      [x, y],
      [x + 500, y],
    ],
    { highway: 'residential', name },
  );
  numbers.forEach((number, i) =>
    map.node([x + 100 * (i + 1), y + 15], {
      'addr:street': name,
      'addr:housenumber': number,
      'addr:postcode': '12345',
    }),
  );
};
street('Mühlenstraße', 1000, 1000, ['1', '12', '12a', '20-24']);
street('Otto-Lilienthal-Straße', 1000, 2000, ['26']);
street('Dorfstraße', 1000, 3000, ['5']);
street('Dorfstraße', 8000, 8000, ['5']);
street('Carrera 16', 1000, 4000, ['16-78', '78-16']);
street('Тверская улица', 1000, 5000, ['7к2']);
map
  .node([1500, 1500], { place: 'town', name: 'Altstadt' })
  .node([8200, 8100], { place: 'village', name: 'Kleindorf' })
  .node([3000, 3000], { railway: 'station', name: 'Nordtor' })
  .node([3040, 3000], { highway: 'bus_stop', name: 'Nordtor' })
  .node([3500, 3000], { amenity: 'hospital', name: 'Sankt Georg' })
  .node([4000, 3000], { shop: 'hairdresser', name: 'Peluquería Ñandú' })
  .node([4500, 3000], { amenity: 'pharmacy', name: 'Rats-Apotheke' })
  .node([5000, 3000], { amenity: 'bar', name: "Sant'Ambrogio" })
  .node([5500, 3000], { tourism: 'museum', name: '東京国立博物館', 'name:en': 'Tokyo National Museum' })
  .node([6000, 3000], { amenity: 'marketplace', name: 'سوق الأحد' })
  .node([6500, 3000], { amenity: 'cafe', name: 'Ħamrun Łódź' })
  .node([1000, 6000], { shop: 'supermarket', name: 'Aldi' })
  .node([8300, 8200], { shop: 'supermarket', name: 'Aldi' })
  .node([90_000, 3000], { amenity: 'cafe', name: 'Faraway' });
map.way(square(7000, 3000, 80), { shop: 'mall', name: 'Lindetalcenter' });
map.way([null, [7500, 3000], null, null], { tourism: 'hotel', name: 'Hotel Michelangelo' });
map.way([], { highway: 'residential', name: 'Leerweg' });
const town = openGazetteer(buildGazetteer(map));
const names = (query: string) => town.search(query).map(({ name }) => name);

describe('search', () => {
  test.each([
    [
      'Mühlenstraße 12',
      [
        'mühlenstr. 12',
        ' MUEHLENSTRASSE  12 ',
        '12, Muhlenstrasse',
        'Mühlen Str 12',
        'mühlenstr12',
        'Mühlenstr. Nr. 12',
        'Mülenstraße 12',
        'Mühlenstr 12, 12345 Altstadt',
        'Mu\u0308hlenstraße\u202a 12',
      ],
    ],
    ['Mühlenstraße 12a', ['Mühlenstr. 12 A']],
    ['Mühlenstraße 20-24', ['Mühlenstr. 22']],
    ['Mühlenstraße', ['mühl', 'Mühlenstraße 99999', 'Mühlnest']],
    ['Mühlenstraße 999', ['Mühlenstraße 999']],
    ['Otto-Lilienthal-Straße 26', ['lilienthalstr 26', 'otto lilienthal strasse 26']],
    ['Carrera 16 16-78', ['Cra. 16 # 16-78', '16-78, Carrera 16']],
    ['Тверская улица 7к2', ['ул. ТВЕРСКАЯ, д. 7к2']],
    ['Тверская улица', ['тверск', 'tverskaya']],
    ['Peluquería Ñandú', ['peluqueria nandu', 'nandu', 'pelqueria', 'peluqeuria']],
    ['Rats-Apotheke', ['ratsapotheke', 'rats-apot', 'pharmacy']],
    ["Sant'Ambrogio", ['sant’ambrogio', 'sant ambrogio']],
    ['東京国立博物館', ['国立', 'tokyo national']],
    ['سوق الأحد', ['الاحد']],
    ['Ħamrun Łódź', ['hamrun lodz']],
    ['Lindetalcenter', ['lindetal center', 'mall']],
    ['Nordtor', ['station', 'Bahnhof', 'hbf']],
    ['Sankt Georg', ['hospital', 'Krankenhaus', 'St. Georg']],
    ['Hotel Michelangelo', ['hotel michela']],
    ['Kleindorf', ['kleind']],
  ])('finds %s first, however it is typed', (name, queries) => {
    for (const query of queries) expect(names(query)[0], query).toBe(name);
  });

  test('puts the nearer of two namesakes first, unless the town is named', () => {
    for (const near of [at(1000, 4000), at(8000, 8000)])
      for (const query of ['aldi', 'dorfstr 5'])
        expect(metresBetween(town.search(query, { near })[0], near)).toBeLessThan(2100);
    expect(town.search('dorfstr 5 kleindorf', { near: at(1000, 3000) })[0].address).toBe('12345 Kleindorf');
  });

  test('shows a station and its bus stop once', () => {
    expect(town.search('Nordtor')).toMatchObject([{ kind: 'station' }]);
  });

  test.each(['', '  ', '?!', 'xqzzy', 'Faraway', 'Leerweg', '__proto__'])(
    'finds nothing for "%s"',
    (query) => {
      expect(names(query)).toEqual([]);
    },
  );

  test('answers any text with well-formed places, within the limit', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ maxLength: 3 }),
      fc.constant('a '.repeat(9999)),
    );
    fc.assert(
      fc.property(texts, (query) => {
        expect(foundPlaceSchema.array().parse(town.search(query, { limit: 3 })).length).toBeLessThanOrEqual(
          3,
        );
      }),
      { seed: 1 },
    );
  });

  test('writes the number first where streets are named in English', () => {
    const english = new Sketch().node([100, 100], { 'addr:street': 'High Street', 'addr:housenumber': '12' });
    expect(openGazetteer(buildGazetteer(english)).search('high st 12')[0].name).toBe('12 High Street');
  });
});

describe('reverse geocoding', () => {
  test.each([
    ['a house', at(1203, 1002), 'Mühlenstraße 12'],
    ['a street away from its houses', at(1400, 2010), 'Otto-Lilienthal-Straße'],
    ['a station from its forecourt', at(3000, 3050), 'Nordtor'],
    ['a field by its village', at(9000, 9000), 'Kleindorf'],
    ['anywhere else by its coordinates', { lat: 1, lng: 2 }, '1.00000, 2.00000'],
  ])('names %s, and keeps the pin where it is', (_what, point, name) => {
    expect(town.reverse(point)).toMatchObject({ name, ...point });
  });

  test('works on a map without names', () => {
    const bare = openGazetteer(buildGazetteer(new Sketch()));
    expect(bare.search('a')).toEqual([]);
    expect(bare.reverse({ lat: 50, lng: 10 }).name).toBe('50.00000, 10.00000');
  });
});

test.each([
  ['Bahnhof', { lat: 53.562, lng: 13.2614 }],
  ['station', { lat: 53.562, lng: 13.2614 }],
  ['lindetal', { lat: 53.5536, lng: 13.2946 }],
])('in the bundled city, "%s" leads to the well-known place', async (query, place) => {
  const [first] = (await openBundledCity()).search(query);
  expect(metresBetween(first, place)).toBeLessThan(200);
});
