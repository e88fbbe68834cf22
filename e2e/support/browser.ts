import { join } from 'node:path';
import type { LatLng } from '@ride/contract';
import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { onTestFinished } from 'vitest';
import { launchChromium } from '@ride/test-kit/chromium';

let shotsTaken = 0;

/** Saves a numbered picture if SCREENSHOTS names a folder. */
export async function photograph(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  // Lets the map's tiles arrive.
  await page.waitForTimeout(700);
  await page.screenshot({ path: join(folder, `${String(++shotsTaken).padStart(2, '0')}-${name}.png`) });
}

function withoutWebGl(): void {
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (kind, options) {
    return kind.startsWith('webgl') ? null : getContext.call(this, kind, options);
  };
}

const anyDevice = { locale: 'en-GB', reducedMotion: 'reduce', serviceWorkers: 'block' } as const;

export function phoneOptions({ lat, lng }: LatLng): BrowserContextOptions {
  return {
    ...anyDevice,
    viewport: { width: 390, height: 844 },
    permissions: ['geolocation'],
    geolocation: { latitude: lat, longitude: lng, accuracy: 5 },
  };
}

export interface Devices {
  /** A phone without a map is much quicker here, where maps are drawn in software. */
  phoneAt: (position: LatLng, options?: BrowserContextOptions & { map?: boolean }) => Promise<Page>;
  desktop: () => Promise<Page>;
  /** Exceptions that no page caught. */
  crashes: string[];
}

/** One browser for the length of one test, in which each device has its own cookies and storage. */
export async function openDevices(): Promise<Devices> {
  const browser = await launchChromium();
  const crashes: string[] = [];
  onTestFinished(async ({ task }) => {
    const pages = browser.contexts().flatMap((context) => context.pages());
    if (task.result?.state === 'fail')
      for (const page of pages) {
        console.error(`${page.url()} showed:\n${await page.locator('body').innerText()}`);
        await photograph(page, 'failure');
      }
    await browser.close();
  });

  async function open(options: BrowserContextOptions): Promise<Page> {
    const context = await browser.newContext({ ...anyDevice, ...options });
    context.setDefaultTimeout(60_000);
    context.on('weberror', (failure) => crashes.push(failure.error().message));
    return context.newPage();
  }

  return {
    crashes,
    desktop: () => open({ viewport: { width: 1280, height: 800 } }),
    async phoneAt(position, { map = true, ...options } = {}) {
      const page = await open({ ...phoneOptions(position), ...options });
      if (!map) await page.addInitScript(withoutWebGl);
      return page;
    },
  };
}

/** Screens lower in the stack stay in the page, so the last match is the one on top. */
export function onTop(matches: Locator): Locator {
  return matches.filter({ visible: true }).last();
}

export function press(page: Page, name: string | RegExp): Promise<void> {
  return onTop(page.getByRole('button', { name, exact: true })).click();
}

export function fill(page: Page, label: string | RegExp, text: string): Promise<void> {
  return onTop(page.getByLabel(label, { exact: true })).fill(text);
}

export function see(page: Page, text: string | RegExp): Promise<void> {
  return onTop(page.getByText(text)).waitFor();
}

export function choose(page: Page, name: string | RegExp): Promise<void> {
  return onTop(page.getByRole('radio', { name })).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
