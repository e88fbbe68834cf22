import { de } from '@/locales/de';
import { en } from '@/locales/en';
import { formatsFor } from '@/utils/formats';

function placeholders(words: object | string): unknown {
  if (typeof words === 'string') return [...new Set(words.match(/%\{(?!count)\w+\}/g))].sort();
  return Object.fromEntries(Object.entries(words).map(([key, value]) => [key, placeholders(value)]));
}

test('German has every English sentence, with the same placeholders', () => {
  expect(placeholders(de)).toEqual(placeholders(en));
});

test('times are the city’s, and numbers the language’s', () => {
  const format = formatsFor('de', { currency: 'INR', timeZone: 'Asia/Kolkata' });
  expect(format.dateTime(Date.UTC(2026, 2, 1, 18, 31))).toBe('2. März 2026, 00:01');
  expect([994, 996, 12_340].map(format.distance)).toEqual(['990 m', '1,0 km', '12,3 km']);
  expect([5, 3590].map(format.duration)).toEqual(['1 Min.', '1 Std. 0 Min.']);
  expect([-5, 59_001].map(format.stopwatch)).toEqual(['0:00', '1:00']);
});
