import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createAccount } from '@ride/server';
import { expect, test } from 'vitest';
import { expectAccessible } from './support/accessibility';
import { fill, openDevices, press, see } from './support/browser';
import { password } from './support/people';
import { completedRide, pickup, readyDriver, readyRider, startedRide } from './support/ready-people';
import { startService } from './support/service';

test('an operator uses every page of the console', async () => {
  const server = await startService();
  const [rider, driver] = [await readyRider(server), await readyDriver(server)];
  const paid = await completedRide(server, rider, driver);
  await createAccount(server.ctx, { email: 'olga@example.org', password, operator: true });
  const devices = await openDevices();
  const page = await devices.desktop();
  const follow = (name) => page.getByRole('link', { name }).first().click();
  const openRide = (rideId) => page.goto(`${server.url}/console/rides/${rideId}`);
  async function confirm(button, fields, confirmation) {
    await press(page, button);
    for (const [label, text] of Object.entries(fields)) await fill(page, label, text);
    await page.getByRole('dialog').getByRole('button', { name: confirmation }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  await page.goto(server.url);
  await page.getByRole('heading').first().waitFor();
  await expectAccessible(page, 'start');
  await page.goto(`${server.url}/console`);
  await fill(page, 'Email', 'olga@example.org');
  await fill(page, 'Password', password);
  await expectAccessible(page, 'console-sign-in');
  await press(page, 'Sign in');
  await follow('Approved');
  await see(page, 'NB JW 42');
  await expectAccessible(page, 'console-drivers');

  // An SOS arrives without a reload, and the trip link shows the ride to anyone.
  await follow(/^Safety/);
  await see(page, /^No open reports/);
  const stuck = await startedRide(server, rider, driver);
  const { tripUrl } = await rider.api.raiseSos({ rideId: stuck, key: randomUUID(), position: pickup });
  await see(page, 'An SOS is open.');
  await see(page, '53.55960, 13.26110');
  await expectAccessible(page, 'console-sos');
  await press(page, 'Close report');
  await see(page, /^No open reports/);
  const friend = await devices.desktop();
  await friend.goto(server.url + new URL(tripUrl).pathname);
  await see(friend, 'NB JW 42');
  await expectAccessible(friend, 'shared-trip');

  await openRide(stuck);
  await confirm('Cancel ride', { Reason: 'The phone died' }, 'Cancel it');
  expect(await rider.api.getRide({ rideId: stuck })).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'operator',
  });

  await openRide(paid.id);
  await confirm('Refund', { 'Amount (EUR)': '1,50', Reason: 'Goodwill' }, 'Refund rider');
  expect((await rider.api.getReceipt({ rideId: paid.id })).payment.refunded).toBe(150);
  await expectAccessible(page, 'console-ride');

  const abandoned = await startedRide(server, rider, driver);
  await rider.api.cancelRide({ rideId: abandoned, key: randomUUID() });
  await follow(/^Rides/);
  await follow(/^Flagged/);
  await see(page, 'Cancelled after the start');
  await expectAccessible(page, 'console-rides');
  await openRide(abandoned);
  await confirm('Bill distance', {}, 'Bill rider');
  expect((await rider.api.getWallet()).balanceDue).toBeGreaterThan(0);
  await confirm('Waive balance', { Reason: 'Goodwill' }, 'Waive it');
  expect((await rider.api.getWallet()).balanceDue).toBe(0);

  await follow('Fares');
  const carFares = page.getByRole('form', { name: 'Car fares' });
  await carFares.getByLabel(/^Base/).fill('2,50');
  await carFares.getByText('€10.25').waitFor();
  await expectAccessible(page, 'console-fares');
  await press(page, 'Confirm car fares');
  await carFares.getByText('Saved', { exact: true }).waitFor();

  await follow('Balances');
  await confirm('Record payout', { 'Amount (EUR)': '2.00' }, 'Record settlement');
  await expectAccessible(page, 'console-balances');
  const [download] = await Promise.all([page.waitForEvent('download'), follow(/Download the ledger/)]);
  expect(await readFile(await download.path(), 'utf8')).toContain(paid.id);

  await follow('Users');
  await fill(page, 'Name, email, phone or id', rider.email);
  await press(page, 'Search');
  await page.getByText(driver.email).waitFor({ state: 'hidden' });
  await confirm('Block', {}, 'Block user');
  await expect(rider.api.getAccount()).rejects.toMatchObject({ name: 'Refusal' });
  await press(page, 'Unblock');
  await press(page, 'Reset link');
  const resetLink = new URL(await page.getByLabel(/^Give this link/).inputValue());
  await expectAccessible(page, 'console-users');
  await friend.goto(server.url + resetLink.pathname + resetLink.search);
  await fill(friend, /password/i, 'another long password');
  await expectAccessible(friend, 'reset-password');
  const [reset] = await Promise.all([
    friend.waitForResponse(/reset-password/),
    friend.locator('form button').last().click(),
  ]);
  expect(reset.status()).toBe(200);

  await follow('Action log');
  await see(page, /refunded/i);
  await expectAccessible(page, 'console-log');
  expect(devices.crashes).toEqual([]);
});
