import { de } from './de';
import { en } from './en';

const wanted = navigator.languages.find((tag) => /^(en|de)\b/i.test(tag));
const isConsole = location.pathname.startsWith('/console');

/** The first of the browser's languages that we have. The operator's console is in English. */
export const pageLanguage = !isConsole && wanted?.toLowerCase().startsWith('de') ? 'de' : 'en';
export const pageWords = { en, de }[pageLanguage];

document.documentElement.lang = pageLanguage;
