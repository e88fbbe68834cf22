import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { startDemo } from '../apps/server/src/demo/start-demo';
import { launchChromium } from '@ride/test-kit/chromium';

const PICTURE = 'docs/images/screens.jpg';
const PHONE = { width: 390, height: 844 };
/** Time for the map's tiles to arrive and its camera to rest. */
const SETTLE_MS = 2500;

const dataDir = await mkdtemp(path.join(tmpdir(), 'ride-screenshots-'));
const demo = await startDemo({ port: 0, dataDir, simulation: true });
const browser = await launchChromium();
const shots: Buffer[] = [];

async function openApp(role: 'rider' | 'driver'): Promise<Page> {
  const { lat: latitude, lng: longitude } = demo.ctx.city.info.centre;
  const page = await browser.newPage({
    viewport: PHONE,
    locale: 'en-GB',
    reducedMotion: 'reduce',
    permissions: ['geolocation'],
    geolocation: { latitude, longitude, accuracy: 5 },
  });
  page.setDefaultTimeout(180_000);
  await page.goto(`${demo.url}/app/?demo=${role}`);
  return page;
}

async function shootWhenShown(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).last().waitFor();
  await page.waitForTimeout(SETTLE_MS);
  shots.push(await page.screenshot());
}

try {
  const rider = await openApp('rider');
  await shootWhenShown(rider, /^(Bike|Car) \d+ min/);
  await rider.getByRole('button', { name: /Work/ }).click();
  await shootWhenShown(rider, 'Fare details');
  await rider.getByRole('button', { name: /^Book/ }).click();
  await shootWhenShown(rider, 'Your PIN');
  await rider.emulateMedia({ colorScheme: 'dark' });
  await shootWhenShown(rider, /min to go/);
  await rider.close();

  const driver = await openApp('driver');
  await driver.getByRole('switch', { name: 'Online' }).click();
  await shootWhenShown(driver, 'Accept');

  await sharp(shots, { join: { across: shots.length, shim: 16, background: '#e4e6ea' } })
    .jpeg({ quality: 82, mozjpeg: true })
    .toFile(PICTURE);
  console.log(`Wrote ${PICTURE}`);
} finally {
  await browser.close();
  await demo.close();
  await rm(dataDir, { recursive: true });
}
