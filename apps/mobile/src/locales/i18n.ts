import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import { type Preferences, usePreferences } from '@/stores/preferences';

import { de } from './de';
import { en } from './en';

type Leaves<T> = {
  [K in keyof T & string]: T[K] extends string | { one: string; other: string } ? K : `${K}.${Leaves<T[K]>}`;
}[keyof T & string];

export type TranslationKey = Leaves<typeof en>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;
export type Locale = 'en' | 'de';

const i18n = new I18n({ en, de });

export const translators: Record<Locale, Translate> = {
  en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
  de: (key, values) => i18n.t(key, { ...values, locale: 'de' }),
};

export function resolveLocale(choice: Preferences['language']): Locale {
  if (choice !== 'system') return choice;
  const known = getLocales().find(({ languageCode }) => languageCode === 'en' || languageCode === 'de');
  return known?.languageCode === 'de' ? 'de' : 'en';
}

/** Translates outside a component, in the current locale. */
export const t: Translate = (key, values) =>
  translators[resolveLocale(usePreferences.getState().language)](key, values);
