import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { interpolate, languageCodes, loadStrings, matchLocale } from '../src';

/** Each key with its placeholders. A plural's `one` may spell its count out. */
function placeholders(strings, path = '') {
  if (typeof strings !== 'string') {
    return Object.entries(strings).flatMap(([key, value]) => placeholders(value, `${path}.${key}`));
  }
  const names = [...new Set(strings.match(/%\{\w+\}/g))].filter(
    (name) => name !== '%{count}' || !path.endsWith('.one'),
  );
  return strings.trim() ? [`${path} ${names.sort().join(' ')}`] : [];
}

async function everyString(language) {
  const permissions = readFileSync(
    new URL(`../src/${language}/ios-permissions.json`, import.meta.url),
    'utf8',
  );
  return { ...(await loadStrings(language)), permissions: JSON.parse(permissions) };
}

test('every folder is in the list of languages', () => {
  const entries = readdirSync(new URL('../src', import.meta.url), { withFileTypes: true });
  const folders = entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);
  expect(folders.sort()).toEqual(languageCodes.toSorted());
});

test.each(languageCodes.slice(1))(
  '%s has every English key, with the same placeholders',
  async (language) => {
    const [english, translated] = await Promise.all([everyString('en'), everyString(language)]);
    expect(placeholders(translated).sort()).toEqual(placeholders(english).sort());
  },
);

test.each([
  [['es-CO', 'en'], 'es', 'es-CO'],
  [['fr-FR', ' es-419;q=0.8', 'en;q=0.5'], 'es', 'es-419'],
  [['DE_at'], 'de', 'de-at'],
  [['en-US@posix'], 'en', 'en-US'],
  [['es-Latn'], 'es', 'es'],
  [['est', 'constructor', ''], 'en', 'en'],
])('a reader of %j gets %s, formatted as %s', (tags, language, locale) => {
  expect(matchLocale(tags)).toEqual({ language, locale });
});

test('a value is put in as it is', () => {
  expect(interpolate('%{a} and %{b}', { a: '$& %{b}', b: 2 })).toBe('$& %{b} and 2');
});
