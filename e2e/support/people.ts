import { type RideApi, createApi } from '@ride/client';
import { MeasuredLine } from '@ride/contract';
import { issueTokens } from '@ride/server';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { expectAccessible } from './accessibility';
import { fill, onTop, press } from './browser';

export const password = 'a long enough password';

interface Person {
  name: string;
  email: string;
  phone: string;
}

export async function signUp(page: Page, serverUrl: string, { name, email, phone }: Person): Promise<void> {
  await page.goto(`${serverUrl}/app/`);
  await press(page, 'Sign in');
  await page.waitForURL(/\/sign-in/);
  await press(page, 'Create an account');
  await fill(page, 'Email', email);
  await fill(page, 'Password', password);
  await expectAccessible(page, 'sign-up');
  await press(page, 'Create account');
  await page.waitForURL(/\/app\//);
  await fill(page, 'Name', name);
  await fill(page, 'Phone number', phone);
  await press(page, 'Save and continue');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

export async function launchWith(page: Page, serverUrl: string, tokens: object): Promise<void> {
  await page.goto(`${serverUrl}/health`);
  await page.evaluate((text) => localStorage.setItem('tokens', text), JSON.stringify(tokens));
  await page.goto(`${serverUrl}/app/`);
}

/** Starts the app afresh as someone who has an account, past the sign-in pages. */
export async function openApp(page: Page, server, { id }): Promise<Page> {
  await launchWith(page, server.url, await issueTokens(server.ctx, id));
  await onTop(page.getByRole('button')).waitFor();
  return page;
}

export async function addPhotos(page: Page): Promise<void> {
  for (const [done, photo] of ['Driving licence', 'Vehicle registration', 'Selfie'].entries()) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, `Choose: ${photo}`)]);
    await chooser.setFiles(`${import.meta.dirname}/../../apps/mobile/assets/icon.png`);
    await page.getByText('Uploaded', { exact: true }).nth(done).waitFor();
  }
}

/** The API as whoever is signed in on this page, to read what the server holds. */
export async function apiOf(page: Page): Promise<RideApi> {
  const { accessToken } = JSON.parse(await page.evaluate(() => localStorage.tokens ?? sessionStorage.tokens));
  return createApi({
    baseUrl: new URL(page.url()).origin,
    credentials: { accessToken: () => accessToken, refresh: async () => null },
  });
}

/** Fast, yet slow enough for the server to believe the track. */
const metresPerSecond = 25;

/** Moves the driver's GPS to the end of the route that the server gave for this leg. */
export async function drive(
  page: Page,
  leg: 'pickup' | 'dropoff',
  halfway: () => Promise<void>,
): Promise<void> {
  const api = await apiOf(page);
  const route = async () => (await api.getSnapshot()).route;
  await expect.poll(route).toMatchObject({ leg });
  const line = MeasuredLine.fromPolyline((await route())!.polyline);
  const steps = Math.ceil(line.lengthM / metresPerSecond);
  for (let step = 1; step <= steps; step++) {
    const { lat, lng } = line.pointAt((line.lengthM * step) / steps);
    await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: 5 });
    await page.waitForTimeout(1000);
    if (step === Math.ceil(steps / 2)) await halfway();
  }
}
