import { startingFareTable } from '@ride/contract';
import { expect, test } from 'vitest';
import { asTypedFares, typedFaresSchema } from '../src/operator/fares/typed-fares';
import { typedAmount, typedReason } from '../src/operator/typed-values';

const typed = asTypedFares(startingFareTable('car', 'EUR'));

test.each(['EUR', 'JPY', 'KWD'])('an untouched fare form saves the same table in %s', (currency) => {
  const table = startingFareTable('bike', currency);
  const saved = typedFaresSchema(currency).parse(asTypedFares(table));
  expect({ ...saved, vehicleType: 'bike', currency }).toEqual(table);
});

test('fares are read as people type them', () => {
  const read = typedFaresSchema('EUR').parse({
    ...typed,
    base: '€ 1,50',
    surgeCap: '1,5x',
    commission: '8.2 %',
  });
  expect(read).toMatchObject({ base: 150, surgeCap: 1.5, commissionBp: 820 });
});

test.each([
  ['2X', '%20', { surgeCap: 2, commissionBp: 2000 }],
  ['× 1,5', '.5', { surgeCap: 1.5, commissionBp: 50 }],
])('a surge of "%s" and a commission of "%s" are read', (surgeCap, commission, expected) => {
  expect(typedFaresSchema('EUR').parse({ ...typed, surgeCap, commission })).toMatchObject(expected);
});

test.each([
  ['base', ''],
  ['perKm', '-1'],
  ['minimum', '99999999'],
  ['surgeCap', '0.9'],
  ['surgeCap', '2%'],
  ['commission', '101'],
  ['commission', '2x'],
])('%s of "%s" is refused at its own field', (field, text) => {
  const { error } = typedFaresSchema('EUR').safeParse({ ...typed, [field]: text });
  expect(error?.issues.map(({ path }) => path)).toEqual([[field]]);
});

test('an amount over the limit is refused with the range', () => {
  expect(typedAmount('EUR', 1, 450).safeParse('4,51').error?.issues[0].message).toBe(
    'Enter an amount from €0.01 to €4.50.',
  );
});

test('a blank reason is refused', () => {
  expect(typedReason.safeParse('  ').error?.issues[0].message).toBe('Give a reason.');
});
