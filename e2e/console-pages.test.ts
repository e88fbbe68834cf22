import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cash } from '@ride/test-kit/money';
import { signInSteps } from '@ride/test-kit/sign-in-steps';
import { fill, press, see } from './support/browser';
import { expectUsable, openDesk, operatorLogin, signInToConsole } from './support/console-desk';

const question = 'Discard what you typed?';

test('typed text is lost only after a question, and outlasts its row and the session', async () => {
  const desk = await openDesk();
  const { page, follow, driver, operator } = desk;
  const reason = page.getByLabel('Reason');
  const asked = page.getByRole('dialog', { name: question });

  await desk.open(`drivers/${driver.id}`);
  await press(page, 'Suspend');
  await page.keyboard.press('Escape');
  await desk.dialog.waitFor({ state: 'hidden' });
  expect(await page.locator(':focus').innerText()).toBe('Suspend');

  await press(page, 'Suspend');
  await reason.fill('A long story');
  for (let presses = 0; presses < 3; presses++) await page.keyboard.press('Escape');
  await asked.waitFor();
  await expectUsable(page, 'discard');
  await press(page, 'Keep editing');
  // Another operator is quicker, and a new report makes the console reload.
  await operator.api.suspendDriver({ userId: driver.id, reason: 'First' });
  await desk.rider.api.sendReport({ category: 'other', text: 'Hello', key: randomUUID() });
  await see(page, 'Reinstate');
  expect(await reason.inputValue()).toBe('A long story');
  await press(page, 'Go back');
  await press(page, 'Discard');
  await expect.poll(() => desk.dialog.count()).toBe(0);

  await follow('Fares');
  const base = page.getByRole('form', { name: 'Car fares' }).getByLabel(/^Base/);
  await base.fill('3,30');
  await see(page, 'Not saved yet');
  for (const leave of [
    () => follow('Users'),
    () => page.evaluate('history.back()'),
    () => press(page, 'Sign out'),
  ]) {
    await leave();
    await press(page, 'Keep editing');
  }
  const [browsersQuestion] = await Promise.all([
    page.waitForEvent('dialog').then((prompt) => prompt.dismiss().then(() => prompt.type())),
    page.evaluate('setTimeout(() => location.reload())'),
  ]);
  expect(browsersQuestion).toBe('beforeunload');

  await page.context().clearCookies();
  await press(page, 'Save Car fares');
  await page.getByRole('dialog', { name: 'Your session has ended' }).waitFor();
  await page.keyboard.press('Escape');
  expect(await page.title()).toContain('Signed out');
  await expectUsable(page, 'session-ended');
  await signInToConsole(page);
  await desk.dialog.waitFor({ state: 'hidden' });
  expect(await base.inputValue()).toBe('3,30');
  await press(page, 'Save Car fares');
  await see(page, /^Saved$/);
  expect((await operator.api.listFareTables()).tables[1]).toMatchObject({ vehicleType: 'car', base: 330 });

  await base.fill('9');
  await see(page, 'Not saved yet');
  await follow('Users');
  await press(page, 'Discard');
  await page.getByRole('heading', { name: 'Users' }).waitFor();
  await press(page, 'Sign out');
  await page.getByRole('heading', { name: 'Operator console' }).waitFor();
  await fill(page, 'Email', operatorLogin.email);
  await fill(page, 'Password', 'not the password');
  await press(page, 'Sign in');
  await see(page, 'The email or the password is wrong.');
  await see(page, /^Forgot your password/);
  await expectUsable(page, 'console-sign-in');
  await signInToConsole(page);
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  expect(desk.devices.crashes).toEqual([]);
});

test('an open map turns dark with its page, and keeps its route', async () => {
  const desk = await openDesk();
  const { page } = desk;
  async function look() {
    const picture = sharp(await page.getByTestId('route-map').screenshot()).removeAlpha();
    const pixels = await picture.raw().toBuffer();
    const brightness = pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
    return { isDark: brightness < 128, hasRoute: pixels.includes(Buffer.from('c29d59', 'hex')) };
  }

  await desk.open(`rides/${(await desk.match(cash)).id}`);
  await expect.poll(look).toEqual({ isDark: false, hasRoute: true });
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(look).toEqual({ isDark: true, hasRoute: true });
  expect(desk.devices.crashes).toEqual([]);
});

test('the pages outside the console are accessible, and in the service’s typeface', async () => {
  const desk = await openDesk();
  const { server, page, rider } = desk;
  async function visit(url: string | URL, text: string | RegExp, screen: string) {
    const { pathname, search } = new URL(url, server.url);
    await page.goto(server.url + pathname + search);
    await see(page, text);
    const hasOutfit = () => [...document.fonts].some((font) => font.status === 'loaded');
    await expect.poll(() => page.evaluate(hasOutfit)).toBe(true);
    await expectUsable(page, screen);
  }

  await visit('/', /^A bike or a car/, 'start');
  await visit(await signInSteps(server).authorise(), 'Welcome back', 'sign-in');
  await press(page, 'Forgot password?');
  await see(page, /^Ask the operator/);
  await expectUsable(page, 'forgot-password');
  await press(page, 'Back to sign-in');
  await press(page, 'Create an account');
  await press(page, 'Create account');
  await see(page, /^Enter an email address/);
  await expectUsable(page, 'sign-up');

  await visit((await rider.api.startCardSetup({ returnTo: 'web' })).url, 'Card number', 'card');
  await visit('/trip/unknown', 'This link no longer works', 'trip-gone');
  const { id: rideId } = await desk.start(cash);
  await visit((await rider.api.shareTrip({ rideId })).url, 'NB TE 2', 'shared-trip');
  expect(desk.devices.crashes).toEqual([]);
});
