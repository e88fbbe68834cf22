import { de } from './de';
import { en } from './en';

const wanted = navigator.languages.find((tag) => /^(en|de)\b/i.test(tag));
const isConsole = location.pathname.startsWith('/console');

/** The first of the browser's languages that we have. The operator's console is in English. */
export const locale = !isConsole && wanted?.toLowerCase().startsWith('de') ? 'de' : 'en';
export const messages = { en, de }[locale];

document.documentElement.lang = locale;
