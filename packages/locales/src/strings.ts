import type english from './en';

export type Strings = typeof english;

/** Fills `%{name}` placeholders, for pages and mail. The app has `i18n-js`, which also picks plurals. */
export function interpolate(text: string, values: Record<string, string | number>): string {
  return text.replace(/%\{(\w+)\}/g, (_, name: string) => String(values[name]));
}
