import { type RideApi, createApi } from '@ride/client';
import { MeasuredLine } from '@ride/contract';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { expectAccessible } from './accessibility';
import { fill, press } from './browser';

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

/** The API as whoever is signed in on this page, to read what the server holds. */
export async function apiOf(page: Page): Promise<RideApi> {
  const { accessToken } = JSON.parse(await page.evaluate(() => sessionStorage.tokens));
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
