import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect } from 'vitest';
import { expectAccessible } from './accessibility';
import { photograph, see } from './browser';

export const smallPhone = { width: 320, height: 568 };
const largePhone = { width: 430, height: 932 };
const grounds = { light: 'rgb(247, 247, 247)', dark: 'rgb(9, 17, 28)' };
const source = join(import.meta.dirname, '../../apps/mobile/src');

export const checked = new Set<string>();

/** The navigators' screens by their names, and by their files' names everything that opens a sheet. */
export function screensAndSheets(): string[] {
  return readdirSync(source, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx'))
    .flatMap((file) => {
      const code = readFileSync(join(source, file), 'utf8');
      const screens = Array.from(code.matchAll(/\.Screen\s+name="(\w+)"/g), ([, name]) => name);
      return code.includes('<ModalSheet') ? [basename(file, '.tsx')] : screens;
    })
    .filter((name) => name !== 'Tabs');
}

/** As when the device's language is changed while the app is open. */
async function setLanguage(page, tag: string) {
  await page.evaluate((value) => {
    Object.defineProperty(navigator, 'languages', { value: [value], configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, tag);
  await page.waitForFunction((code) => document.documentElement.lang === code, tag.slice(0, 2));
}

/**
 * Runs axe in light and in dark. `name` starts with one of `screensAndSheets`, and `shown` is a text on it or a
 * function that brings it up.
 */
export async function checkScreen(page, name: string, shown: string | RegExp | (() => Promise<void>)) {
  // Each change draws the map anew, so the present scheme goes first.
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const colorScheme of isDark ? ['dark', 'light'] : ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(
      (colour) =>
        getComputedStyle(document.querySelector('[role=main]') ?? document.body).backgroundColor === colour,
      grounds[colorScheme],
    );
    await (typeof shown === 'function' ? shown() : see(page, shown));
    await expectAccessible(page, `${name} ${colorScheme}`);
    if (!process.env.SCREENSHOTS) continue;
    await page.setViewportSize(largePhone);
    await photograph(page, `${name} ${colorScheme} large`);
    await page.setViewportSize(smallPhone);
  }
  if (process.env.SCREENSHOTS) {
    await setLanguage(page, 'es-CO');
    await photograph(page, `${name} es`);
    await setLanguage(page, 'en-GB');
  }
  checked.add(name.split(' ')[0]);
}

/** Fails if any part of it is scrolled out of sight or clipped. */
export async function expectWhole(locator) {
  const shareShown = () =>
    locator.evaluate(
      (element) =>
        new Promise((resolve) =>
          new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio)).observe(element),
        ),
    );
  await expect.soft(shareShown(), String(locator)).resolves.toBeGreaterThan(0.99);
}
