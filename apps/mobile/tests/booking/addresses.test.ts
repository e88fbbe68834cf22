import { splitAddress, withoutTown } from '@/utils/addresses';

test.each([
  ['Marktplatz 1', 'Marktplatz 1', ''],
  ['Lindetalcenter, Oststadt, Neubrandenburg', 'Lindetalcenter', 'Oststadt, Neubrandenburg'],
  ['Neubrandenburg, Am Bahnhof, Neubrandenburg', 'Neubrandenburg, Am Bahnhof', 'Neubrandenburg'],
])('%s is called %s', (address, name, rest) => {
  expect(splitAddress(address)).toEqual({ name, rest });
});

test.each([
  ['Marktplatz 1, 17033 Neubrandenburg', 'Marktplatz 1'],
  ['Lindetalcenter, Oststadt, Neubrandenburg', 'Lindetalcenter, Oststadt'],
  ['Marktstraße 1, 17094 Burg Stargard', 'Marktstraße 1, 17094 Burg Stargard'],
  ['Aula, Hochschule Neubrandenburg', 'Aula, Hochschule Neubrandenburg'],
  ['17033 Neubrandenburg', '17033 Neubrandenburg'],
])('in Neubrandenburg, %s is said as %s', (address, said) => {
  expect(withoutTown(address, 'Neubrandenburg')).toBe(said);
});
