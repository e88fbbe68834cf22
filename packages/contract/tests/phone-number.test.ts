import { expect, test } from 'vitest';
import { rideIdPrefix, rideNumber, toE164 } from '../src';

test.each([
  ['49 171 2345678', 'DE', '+491712345678'],
  ['491712345678', 'DE', '+491712345678'],
  ['49 395 5550123', 'DE', '+493955550123'],
  ['0049 171 2345678', 'DE', '+491712345678'],
  ['+49 (0)171 2345678', 'DE', '+491712345678'],
  ['171 2345678', 'DE', '+491712345678'],
  ['0395 5550123', 'DE', '+493955550123'],
  ['0491 712345', 'DE', '+49491712345'],
  ['5550123', 'DE', null],
  ['4921 12345', 'DE', null],
  ['43 664 1234567', 'AT', '+436641234567'],
  ['57 300 1234567', 'CO', '+573001234567'],
  ['3931234567', 'IT', '+393931234567'],
  ['02 1234 5678', 'IT', '+390212345678'],
  ['212 555 0123', 'US', '+12125550123'],
  ['20 7946 0000', 'GB', '+442079460000'],
])('%s, typed in %s, is %s', (typed, country, number) => {
  expect(toE164(typed, country)).toBe(number);
});

test('a ride number leads back to its id, also with letters for digits', () => {
  expect(rideNumber('3f0a12c4-0000-4000-8000-000000000000')).toBe('3F0A-12C4');
  expect(['3F0A-12C4', '#3foa l2c4', 'mara@example.org'].map(rideIdPrefix)).toEqual([
    '3f0a12c4',
    '3f0a12c4',
    null,
  ]);
});
