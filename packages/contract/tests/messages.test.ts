import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import { hidePhoneNumbers, metresBetween, shifted, unservedAreas } from '../src';

test('every country’s example mobile number is hidden, in each of its usual forms', () => {
  for (const country of getCountries()) {
    const number = getExampleNumber(country, examples)!;
    const forms = [number.number, number.formatInternational()];
    // A few islands have local numbers of five or six digits, which can't be told from a door code.
    if (number.nationalNumber.length >= 7) forms.push(number.formatNational());
    for (const form of forms) expect(hidePhoneNumbers(`Ring ${form}, ok?`), form).toBe('Ring •••, ok?');
  }
});

test.each([
  '+49 (0)171 / 234-56-78',
  '0 1 7 1 2 3 4 5 6 7 8',
  '555-0123',
  '406 12345',
  '555 01-23',
  '٠١٠٠١٢٣٤٥٦٧',
  '０９０−１２３４−５６７８',
])('%s is hidden', (typed) => expect(hidePhoneNumbers(`ruf ${typed} an`)).toBe('ruf ••• an'));

test.each([
  'Calle 15 # 20-30, apto 1204',
  'Calle 100 15-30',
  'Calle 15 16-47 150461 Duitama',
  'estoy en la cra. 17 105 - 45',
  'Hauptstraße 14 17033 Neubrandenburg',
  'Woldegker Str. 112 17033, Neubrandenburg',
  'Gate code 123456, flat 12',
  'There 12:30-12:45',
  'Zwischen 12.30 - 12.45',
  'Booked on 10.01.2027',
  'Tengo un billete de 100.000',
  'Plate NB JW 4242',
])('%s stays as typed', (typed) => expect(hidePhoneNumbers(typed)).toBe(typed));

test('a phone number stays hidden among an address’s words', () => {
  expect(hidePhoneNumbers('Calle 310 555-0123')).toBe('Calle •••');
  expect(hidePhoneNumbers('Cel 310 5550123 María')).toBe('Cel ••• María');
  expect(hidePhoneNumbers('Hauptstraße 14 0171 2345678 Anna')).toBe('Hauptstraße ••• Anna');
});

test('an unserved area needs two riders, and does not move with their pickups', () => {
  const point = fc.record({
    lat: fc.double({ min: -70, max: 70, noNaN: true }),
    lng: fc.double({ min: -179, max: 179, noNaN: true }),
  });
  const offset = fc.integer({ min: -450, max: 450 });
  fc.assert(
    fc.property(point, offset, offset, (pickup, north, east) => {
      const by = (riderIds, at = pickup) => unservedAreas(riderIds.map((riderId) => ({ ...at, riderId })));
      expect(by(['a', 'a', 'a'])).toEqual([]);
      const [area] = by(['a', 'b', 'a']);
      expect(area.riders).toBe(2);
      expect(metresBetween(area, pickup)).toBeLessThan(710);
      expect(by(['a', 'b'], shifted(area, north, east))).toEqual([area]);
    }),
    { seed: 1 },
  );
});
