import { testCards } from '@ride/server';
import { expect, test } from 'vitest';
import { expectAccessible } from './support/accessibility';
import { fill, onTop, openDevices, press, see } from './support/browser';
import { completedRide, pickup, readyDriver, readyRider } from './support/ready-people';
import { startService } from './support/service';

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const choose = (page, name) => onTop(page.getByRole('radio', { name })).click();

async function afterOneRide() {
  const server = await startService();
  const [rider, driver] = [await readyRider(server), await readyDriver(server)];
  const ride = await completedRide(server, rider, driver);
  return { server, rider, driver, ride, page: await (await openDevices()).phoneAt(pickup) };
}

test('a rider uses Trips, the Wallet and everything under Account', async () => {
  const { server, rider, ride, page } = await afterOneRide();
  await rider.open(page);
  await expectAccessible(page, 'home');

  await openTab(page, 'Trips');
  await see(page, 'Marktplatz 1');
  await expectAccessible(page, 'trips');
  await press(page, /Marktplatz 1/);
  await choose(page, '4 stars');
  await press(page, 'Send rating');
  await see(page, 'You can change this until');
  await choose(page, '5 stars');
  await press(page, 'Update rating');
  await expect.poll(() => rider.api.getReceipt({ rideId: ride.id })).toMatchObject({ rating: { stars: 5 } });
  await press(page, 'Report an issue');
  await choose(page, 'Lost item');
  await fill(page, 'What happened?', 'A red scarf');
  await expectAccessible(page, 'safety-report');
  await press(page, 'Send report');
  await see(page, 'Report sent');

  await page.reload();
  await openTab(page, 'Wallet');
  for (const { number } of testCards.slice(0, 2)) {
    const [gateway] = await Promise.all([page.waitForEvent('popup'), press(page, 'Add a card')]);
    await gateway.locator(`button[value="${number}"]`).click();
    await see(page, number.slice(-4));
  }
  await expectAccessible(page, 'wallet');
  const second = testCards[1].number.slice(-4);
  await press(page, new RegExp(`^(?!Delete).*${second}`));
  await expect
    .poll(async () => (await rider.api.getWallet()).cards.find((card) => card.isDefault).last4)
    .toBe(second);
  await press(page, new RegExp(`^Delete .*${second}`));
  await press(page, 'Delete');
  await expect.poll(async () => (await rider.api.getWallet()).cards).toHaveLength(1);

  await openTab(page, 'Account');
  await expectAccessible(page, 'account');
  await press(page, /Edit profile/);
  await fill(page, 'Name', 'Mara Lenz');
  await expectAccessible(page, 'profile');
  await press(page, 'Save');
  await expect.poll(() => rider.api.getAccount()).toMatchObject({ name: 'Mara Lenz' });

  await press(page, /^Saved places/);
  await press(page, 'Add a place');
  await fill(page, 'Name', 'Gym');
  await fill(page, 'Address', 'Lindetalcenter');
  await page
    .getByRole('button', { name: /Lindetal/ })
    .first()
    .click();
  await expectAccessible(page, 'add-place');
  await press(page, 'Save place');
  await press(page, 'Rename Gym');
  await fill(page, 'Name', 'Pool');
  await press(page, 'Save');
  await see(page, 'Pool');
  await expectAccessible(page, 'saved-places');
  await press(page, 'Delete Pool');
  await press(page, 'Delete');
  await see(page, 'No saved places');
  await press(page, 'Back');

  await press(page, /^Data we collect/);
  await expectAccessible(page, 'data-collected');
  await press(page, 'Back');
  await press(page, /^Appearance and language/);
  await choose(page, 'Dark');
  await choose(page, 'Deutsch');
  await see(page, 'Sprache');
  await choose(page, 'English');
  await expectAccessible(page, 'display');
  await press(page, 'Back');

  await openTab(page, 'Home');
  await press(page, 'Where to?');
  await fill(page, 'Drop-off', 'Lindetalcenter');
  const result = page.getByRole('button', { name: /^\W*Lindetal/ }).first();
  await result.waitFor();
  await expectAccessible(page, 'search');
  await result.click();
  await page.getByRole('button', { name: /^Book/ }).waitFor();
  await expectAccessible(page, 'ride-options');

  await page.reload();
  await openTab(page, 'Account');
  await press(page, /^Delete account/);
  await press(page, 'Delete for good');
  await see(page, /By signing in you agree/);
  await expectAccessible(page, 'welcome');
  const user = await server.ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', rider.id)
    .executeTakeFirst();
  expect(user).toMatchObject({ name: null, phone: null });
});

test('a driver reads their earnings, switches mode for good and signs out', async () => {
  const { driver, page } = await afterOneRide();
  await driver.open(page);
  await expectAccessible(page, 'driver-home');
  await press(page, /^Today’s earnings: €3\.83/);
  await see(page, 'You owe');
  await see(page, '€0.67');
  await expectAccessible(page, 'earnings');
  await press(page, 'Back');

  await openTab(page, 'Account');
  await press(page, /^Switch to rider/);
  await expect.poll(() => driver.api.getAccount()).toMatchObject({ activeMode: 'rider' });
  await page.reload();
  await see(page, 'Where to?');
  await openTab(page, 'Account');
  await press(page, /^Sign out/);
  await see(page, 'Sign out?');
  await press(page, 'Sign out');
  await see(page, /By signing in you agree/);
});
