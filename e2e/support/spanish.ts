import { interpolate, loadStrings } from '@ride/locales';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { photograph, see } from './browser';

export const es = await loadStrings('es');

const textsIn = (strings): string[] =>
  typeof strings === 'string' ? [strings] : Object.values(strings).flatMap(textsIn);
const wordsIn = (text: string) =>
  text
    .replace(/%\{\w+\}/g, '')
    .toLowerCase()
    .match(/\p{L}{2,}/gu) ?? [];

const spanishWords = new Set(textsIn(es).flatMap(wordsIn));
const englishWords = new Set(
  textsIn(await loadStrings('en'))
    .flatMap(wordsIn)
    .filter((word) => !spanishWords.has(word)),
);

/** Matches a string whatever its placeholders hold. */
export function like(text: string): RegExp {
  const escaped = text.replace(/[.?()*+]/g, '\\$&');
  return new RegExp(interpolate(escaped, new Proxy({}, { get: () => '.*' })));
}

/** Waits for a text. Then no word of the app's English may show, or be read out by a screen reader. */
export async function seeInSpanish(page: Page, text: string): Promise<void> {
  await see(page, like(text));
  const shown = await page.evaluate(() => [
    document.title,
    document.body.innerText,
    ...Array.from(
      document.querySelectorAll('[aria-label]:not([aria-hidden=true]), [placeholder]'),
      (element) => ['aria-label', 'placeholder'].map((name) => element.getAttribute(name) ?? '').join(' '),
    ),
  ]);
  expect
    .soft(
      shown.flatMap(wordsIn).filter((word) => englishWords.has(word)),
      text,
    )
    .toEqual([]);
  await photograph(page, `es ${wordsIn(text).slice(0, 4).join(' ')}`);
}
