import { splitAddress } from '@/utils/addresses';

test.each([
  ['Marktplatz 1', 'Marktplatz 1', ''],
  ['Lindetalcenter, Oststadt, Neubrandenburg', 'Lindetalcenter', 'Oststadt, Neubrandenburg'],
  ['Neubrandenburg, Am Bahnhof, Neubrandenburg', 'Neubrandenburg, Am Bahnhof', 'Neubrandenburg'],
])('%s is called %s', (address, name, rest) => {
  expect(splitAddress(address)).toEqual({ name, rest });
});
