import { expect, test } from 'vitest';
import { draftApplication, dumpDatabase } from '@ride/test-kit/applications';
import { hospital, market, payByCard, station } from '@ride/test-kit/ride-steps';
import { appScene, mara } from './support/app-scene';
import { choose, fill, openTab, press, see } from './support/browser';
import { apiOf, launchWith, password } from './support/people';

const welcome = /By signing in you agree/;

test('a rider edits their profile and places, and sets the look and language for good', async () => {
  const { rider, page, openAs } = await appScene();
  await openAs(rider);
  await openTab(page, 'Account');
  await press(page, /Edit profile/);
  await fill(page, 'Name', 'Mara Lenz');
  await fill(page, 'Phone number', '12345');
  await press(page, 'Save');
  await see(page, /phone number/);
  await fill(page, 'Phone number', '+49 030 12345678');
  await press(page, 'Save');
  await see(page, 'Profile saved');
  const [toast, title] = [page.getByRole('alert').last(), page.getByRole('heading', { name: 'Account' })];
  const { y, height } = await title.boundingBox();
  await expect.poll(async () => (await toast.boundingBox()).y).toBeGreaterThan(y + height);
  expect(await rider.api.getAccount()).toMatchObject({ name: 'Mara Lenz', phone: '+493012345678' });

  await press(page, /^Saved places/);
  await press(page, 'Add a place');
  await fill(page, 'Name', 'Gym');
  await fill(page, 'Address', 'Lindetalcenter');
  await page
    .getByRole('button', { name: /Lindetal/ })
    .first()
    .click();
  await press(page, 'Save place');
  await press(page, 'Rename Gym');
  await fill(page, 'Name', 'Pool');
  await press(page, 'Save');
  await press(page, 'Delete Pool');
  await press(page, 'Delete');
  await see(page, 'No saved places');
  expect((await rider.api.listPlaces()).saved).toEqual([]);
  await press(page, 'Back');

  await press(page, /^Privacy policy/);
  for (const kind of ['Location', 'Contact info', 'What you send', 'Identifiers', 'Usage', 'Diagnostics'])
    await see(page, new RegExp(`^${kind}$`));
  await press(page, 'Back');
  await press(page, /^Appearance and language/);
  await choose(page, 'Dark');
  await choose(page, 'Deutsch');
  await see(page, 'Sprache');
  await page.reload();
  await see(page, 'Hallo, Mara');
  const ground = await page.getByRole('main').evaluate((main) => getComputedStyle(main).backgroundColor);
  expect(ground).toBe('rgb(9, 17, 28)');
});

test('the mode is remembered on the next launch and on a new phone, and rider mode ends the shift', async () => {
  const { driver, page, openAs } = await appScene();
  const newLaunches = [
    () => page.reload(),
    async () => {
      await page.evaluate(() => localStorage.clear());
      await openAs(driver);
    },
  ];
  await openAs(driver);
  await see(page, 'You’re online');
  for (const [mode, home] of [
    ['rider', 'Where to?'],
    ['driver', 'You’re offline'],
  ]) {
    await openTab(page, 'Account');
    await press(page, new RegExp(`^Switch to ${mode}`));
    await see(page, home);
    expect((await driver.api.getDriverProfile()).profile.online).toBe(false);
    for (const launch of newLaunches) {
      await launch();
      await see(page, home);
    }
  }

  const session = await apiOf(page);
  await openTab(page, 'Account');
  await press(page, /^Sign out/);
  await see(page, 'Sign out?');
  await press(page, 'Sign out');
  await see(page, welcome);
  await expect(session.getAccount()).rejects.toMatchObject({ status: 401 });
});

test('a 401 is mended by the refresh token, and leads to Welcome when it can’t be', async () => {
  const { server, rider, page, openAs } = await appScene();
  await openAs(rider);
  const tokens = JSON.parse(await page.evaluate(() => localStorage.tokens));
  await launchWith(page, server.url, { ...tokens, accessToken: 'run-out' });
  await openTab(page, 'Trips');
  await see(page, 'No trips yet');

  await launchWith(page, server.url, { accessToken: 'run-out', refreshToken: 'run-out' });
  await see(page, 'Your session has ended');
  await see(page, welcome);
  expect(await page.evaluate(() => localStorage.tokens)).toBeUndefined();
});

test('a reset link sets a new password, which signs the app out and lets it in again', async () => {
  const { server, rider, page, devices, openAs } = await appScene({ rider: { password } });
  await openAs(rider);
  const { url } = await (await server.operator()).api.issueResetLink({ userId: rider.id });
  const browser = await devices.desktop();
  await browser.goto(url);
  await fill(browser, 'New password', 'another long password');
  await press(browser, 'Save password');
  await see(browser, 'Your password is changed');

  await see(page, 'Your session has ended');
  await press(page, 'Sign in');
  await press(page, 'Forgot password?');
  await see(page, /operator/);
  await press(page, 'Back to sign-in');
  await fill(page, 'Email', mara.email);
  await fill(page, 'Password', password);
  await press(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await fill(page, 'Password', 'another long password');
  await press(page, 'Sign in');
  await see(page, 'Hello, Mara');
});

test('deletion is blocked during a ride, and afterwards leaves nothing of the person', async () => {
  const { server, rider, page, openAs, matchedRide, finish } = await appScene();
  const application = await draftApplication(rider);
  await rider.api.applyToDrive(application);
  await rider.api.addPlace({ ...market, label: 'Gym' });
  const ride = await matchedRide({ payment: await payByCard(rider) });
  await openAs(rider);
  await press(page, 'Back');
  await openTab(page, 'Account');
  await press(page, /^Delete account/);
  await see(page, 'Finish or cancel your current ride first.');

  const traces = [
    ...Object.values(mara),
    ...[application.plate, 'NBXY123', application.licenceNo, ...Object.values(application.photos)],
    ...[station, hospital, market].map(({ address }) => address),
  ].map((text) => text.toLowerCase());
  const tracesLeft = () => dumpDatabase(server).then((dump) => traces.filter((text) => dump.includes(text)));
  expect(await tracesLeft()).toEqual(traces);

  await finish(ride);
  await page.getByTestId('receipt-total').waitFor();
  await press(page, 'Close');
  await openTab(page, 'Account');
  await press(page, /^Delete account/);
  await press(page, 'Delete for good');
  await see(page, welcome);
  expect(await tracesLeft()).toEqual([]);
  const onPhone = () => page.evaluate(() => JSON.stringify({ ...localStorage }).toLowerCase());
  await expect.poll(() => onPhone().then((kept) => traces.filter((text) => kept.includes(text)))).toEqual([]);
});
