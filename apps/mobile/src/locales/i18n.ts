import { type Language, loadStrings, matchLocale, type Strings } from '@ride/locales';
import english from '@ride/locales/en';
import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import { create } from 'zustand';

import type { Preferences } from '@/stores/preferences';

type Leaves<T> = {
  [K in keyof T & string]: T[K] extends string | { one: string; other: string } ? K : `${K}.${Leaves<T[K]>}`;
}[keyof T & string];

export type TranslationKey = Leaves<Strings>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export interface Reader {
  language: Language;
  /** With the device's region, for numbers, money and dates: `es-CO`. */
  locale: string;
  t: Translate;
}

function readerFor(match: Omit<Reader, 't'>, strings: Strings): Reader {
  const i18n = new I18n({ [match.language]: strings }, { locale: match.language });
  return { ...match, t: (key, values) => i18n.t(key, values) };
}

/** English until another language has loaded. */
export const useReader = create<Reader>(() => readerFor({ language: 'en', locale: 'en' }, english));

/** On the web this fetches the language, so it can fail. */
export async function applyLanguage(choice: Preferences['language']): Promise<void> {
  const device = getLocales().map(({ languageCode, regionCode }) => `${languageCode}-${regionCode ?? ''}`);
  const match = matchLocale(
    choice === 'system' ? device : [...device.filter((tag) => tag.startsWith(`${choice}-`)), choice],
  );
  useReader.setState(readerFor(match, await loadStrings(match.language)));
}

/** Translates outside a component, in the current language. */
export const t: Translate = (key, values) => useReader.getState().t(key, values);
