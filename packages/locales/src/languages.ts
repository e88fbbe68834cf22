import type { Strings } from './strings';

interface LanguageEntry {
  /** In the language itself, so that it can be found from any other. */
  name: string;
  load(): Promise<{ default: Strings }>;
}

/** Every language of the app, the pages and the mail. To add one, copy `en` and add its line here. */
export const languages = {
  en: { name: 'English', load: () => import('./en') },
  de: { name: 'Deutsch', load: () => import('./de') },
  es: { name: 'Español', load: () => import('./es') },
} satisfies Record<string, LanguageEntry>;

export type Language = keyof typeof languages;
export const languageCodes = Object.keys(languages) as Language[];

export function isLanguage(code: unknown): code is Language {
  return languageCodes.includes(code as Language);
}

/** The first of a reader's language tags that we have, whole, so that `es-CO` formats numbers in its own way. */
export function matchLocale(tags: readonly string[]): { language: Language; locale: string } {
  for (const tag of tags) {
    const [, code, region] = /^\s*([a-z]{2,3})(?![a-z])(?:[-_]([a-z]{2}|\d{3})\b)?/i.exec(tag) ?? [];
    const language = code?.toLowerCase();
    if (isLanguage(language)) return { language, locale: region ? `${language}-${region}` : language };
  }
  return { language: 'en', locale: 'en' };
}

/** A web build fetches each language as a file of its own. */
export async function loadStrings(language: Language): Promise<Strings> {
  return (await languages[language].load()).default;
}
