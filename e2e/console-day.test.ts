import { shifted } from '@ride/contract';
import { expect, test } from 'vitest';
import { addCard, cash, fixAt, MINUTE, pickup } from '@ride/test-kit/money';
import { fill, photograph, press, see } from './support/browser';
import { expectUsable, openDesk } from './support/console-desk';

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff'.repeat(2).slice(0, 60);
const surnames = ['Schmidt', 'Haddad', 'Nguyen', 'Kowalski', 'Öztürk', 'Becker'];

/** Six rides, and 60 drivers of whom half are online. */
async function openBusyDesk() {
  const desk = await openDesk();
  const { server, operator, rider } = desk;
  await server.rename(desk.driver, 'Jonas Müller');
  const card = await addCard(rider);
  for (let n = 0; n < 4; n++) {
    await desk.skip(MINUTE);
    await desk.ride(n % 2 ? card : cash);
  }
  const drunk = await desk.ride(cash, { takesMs: MINUTE });
  await rider.api.rateRide({ rideId: drunk.id, stars: 1, comment: 'Driver was drunk' });
  await desk.book(cash);
  await desk.skip(10 * MINUTE);
  for (let n = 1; n < 60; n++) {
    const name =
      n === 59 ? LONG_NAME : `${['Anna', 'Samir', 'Minh', 'Olena', 'Emre'][n % 5]} ${surnames[n % 6]}`;
    await server.time.jump(10);
    const driver = await server.driver({
      name,
      ...(n === 59 && { email: `${LONG_NAME.toLowerCase()}@example.org` }),
    });
    await server.ctx.db
      .insertInto('balances')
      .values({ account: 'driver', userId: driver.id, amount: n === 59 ? -9000 : (n - 30) * 137 })
      .execute();
    await operator.api.setLicenceExpiry({
      userId: driver.id,
      licenceExpiresOn: `${n % 20 === 16 ? 2025 : 2040 + (n % 7)}-05-31`,
    });
    if (n % 2)
      await driver.api.goOnline({
        fix: fixAt(shifted(pickup, ((n * 379) % 2400) - 900, ((n * 733) % 3600) - 900)),
      });
    if (n === 58) await operator.api.setUserBlocked({ userId: driver.id, blocked: true });
  }
  return { ...desk, drunk };
}

test('an operator’s day: Today, a low rating, searches, filters and a licence', async () => {
  const desk = await openBusyDesk();
  const { page, follow, rowsOf, factOf } = desk;

  await desk.open('');
  await see(page, '30 drivers online');
  await see(page, 'Before you open');
  expect([await factOf('Fares')(), await factOf('Commission')(), await factOf('Unserved')()]).toEqual([
    '€50.00',
    '€10.00',
    '16.7%',
  ]);
  await press(page, '7 days');
  await page.getByRole('img', { name: '4 Mar 2026: 6 requested, 5 completed, 1 unserved' }).waitFor();
  await expectUsable(page, 'today');

  await follow('Low ratings 1');
  await expect.poll(rowsOf('Rides')).toEqual([expect.stringContaining('Driver was drunk')]);
  await page.getByRole('searchbox').fill('nb-te 2');
  await press(page, 'Search');
  await expect.poll(() => new URL(page.url()).search).toBe('?show=ratings&query=nb-te+2');
  await follow('All');
  await expect.poll(rowsOf('Rides')).toHaveLength(5);
  await desk.open('rides');
  await page.getByLabel('State').selectOption('Unserved');
  await expect.poll(rowsOf('Rides')).toEqual([expect.stringContaining('No driver')]);
  await fill(page, 'First day', '2026-03-05');
  await see(page, /^No ride on this tab matches/);

  await desk.open('drivers');
  await page.getByRole('searchbox').fill('Mueller');
  await press(page, 'Search');
  await expect
    .poll(rowsOf('Drivers'))
    .toEqual(['Jonas Müller NB TE 2 · Skoda Octavia Offline 1.0 5 €10.00 Not recorded']);
  await follow('Jonas Müller');
  await expect.poll(rowsOf('Ratings')).toEqual([expect.stringContaining('Driver was drunk')]);
  await press(page, 'Licence expiry');
  await desk.answer({ 'Licence valid until': '2026-03-01' }, 'Save expiry');
  await see(page, 'Expired 1 Mar 2026');

  const applicant = await desk.server.driver({ status: 'pending' });
  await desk.open('drivers');
  await press(page, 'Approve');
  await desk.answer({ 'Licence valid until': '2041-08-31' }, 'Approve driver');
  expect((await applicant.api.getDriverProfile()).profile).toMatchObject({ licenceExpiresOn: '2041-08-31' });

  await follow('Balances');
  await expect.poll(async () => (await rowsOf('Driver balances')())[0]).toContain('Owes you €90.00');
  expect(await factOf('Net, to you')()).toBe('€119.73');
  await fill(page, 'First day', '2026-03-01');
  const [download] = await Promise.all([page.waitForEvent('download'), follow('Download the spreadsheet')]);
  expect(download.suggestedFilename()).toBe('ledger-2026-03-01-to-2026-03-04.xlsx');
  expect(desk.devices.crashes).toEqual([]);
});

test('with 60 drivers and a long name, every page fits 1280 px and a phone', async () => {
  const desk = await openBusyDesk();
  const { page } = desk;
  const paths =
    `today?from=2026-02-26 drivers?show=approved drivers/${desk.driver.id} reports rides rides/${desk.drunk.id}
    users fares places closures balances service log`.split(/\s+/);
  const widestOverflow = () =>
    page
      .locator('html, .op-table')
      .evaluateAll((all) => Math.max(...all.map((box) => box.scrollWidth - box.clientWidth)));

  for (const path of paths) {
    await desk.open(path);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await expect.poll(() => page.getByText('Loading…').count()).toBe(0);
    for (const [width, height] of [
      [1280, 800],
      [320, 568],
    ]) {
      await page.setViewportSize({ width, height });
      await expect.poll(widestOverflow, { message: `${path} at ${width}`, timeout: 5000 }).toBe(0);
      await photograph(page, `${path.split(/\W/)[0]}-${width}`);
    }
    expect((await page.locator('.op-side').boundingBox())!.height).toBeLessThan(90);
  }

  await press(page, /^Menu/);
  await photograph(page, 'menu');
  await desk.follow('Balances');
  const balance = page.locator('td[data-label="Balance"]').first();
  expect(await balance.evaluate((cell) => getComputedStyle(cell, '::before').content)).toContain('Balance');
  expect(await page.getByRole('navigation', { name: 'Console' }).isVisible()).toBe(false);
});
