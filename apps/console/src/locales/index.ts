import { loadStrings, matchLocale } from '@ride/locales';

// The operator's console is in English.
const reader = matchLocale(location.pathname.startsWith('/console') ? [] : navigator.languages);

export const { language, locale } = reader;
export const strings = await loadStrings(language);
export const messages = strings.pages;

document.documentElement.lang = language;
