import { metresBetween } from '@ride/contract';
import { createAccount, testCards } from '@ride/server';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { expectAccessible } from './support/accessibility';
import { fill, onTop, openDevices, photograph, press, see } from './support/browser';
import { addPhotos, apiOf, drive, password, signUp } from './support/people';
import { startService } from './support/service';

const riderStart = { lat: 53.5596, lng: 13.2611 };
const driverStart = { lat: 53.5617, lng: 13.2614 };
const operatorEmail = 'operator@example.org';

async function applyToDrive(driver: Page) {
  await driver.getByRole('tab', { name: 'Account' }).click();
  await press(driver, /Switch to driver/);
  await press(driver, 'Apply to drive');
  await driver.getByRole('radio', { name: /^Car/ }).click();
  await fill(driver, 'Make and model', 'Toyota Corolla');
  await fill(driver, 'Plate', 'NB JW 42');
  await driver.getByRole('radio', { name: 'Silver' }).click();
  await press(driver, 'Next');
  await fill(driver, 'Licence number', 'B072RRE2I55');
  await press(driver, 'Next');
  await addPhotos(driver);
  await press(driver, 'Next');
  await press(driver, 'Submit application');
  await press(driver, 'Go to Driver Home');
}

async function approveDriver(operator: Page, serverUrl: string) {
  await operator.goto(`${serverUrl}/console`);
  await fill(operator, 'Email', operatorEmail);
  await fill(operator, 'Password', password);
  await press(operator, 'Sign in');
  await operator
    .getByRole('link', { name: /^Drivers/ })
    .first()
    .click();
  await see(operator, 'B072RRE2I55');
  await expectAccessible(operator, 'console-application');
  await press(operator, 'Approve');
  await press(operator, 'Approve driver');
  await see(operator, 'No applications are waiting');
}

async function addCard(rider: Page) {
  await press(rider, /^Payment: Cash/);
  const [gateway] = await Promise.all([rider.waitForEvent('popup'), press(rider, 'Add a card')]);
  await gateway.locator(`button[value="${testCards[0].number}"]`).click();
  await rider.getByRole('button', { name: /^Payment: .*4242/ }).waitFor();
}

async function markerOn(rider: Page) {
  const marker = onTop(rider.getByTestId('tracked-vehicle'));
  return {
    lat: Number(await marker.getAttribute('data-lat')),
    lng: Number(await marker.getAttribute('data-lng')),
  };
}

function centsIn(text: string | null) {
  return Math.round(Number(text?.match(/€([\d.]+\d)/)?.[1]) * 100);
}

test('a new driver and a new rider complete a paid and rated ride', async () => {
  const server = await startService();
  await createAccount(server.ctx, {
    email: operatorEmail,
    password,
    operator: true,
    profile: { name: 'Olga Berg', phone: '+4915112340001' },
  });
  const devices = await openDevices();

  // The driver applies, and the operator approves.
  const driver = await devices.phoneAt(driverStart);
  await signUp(driver, server.url, {
    name: 'Jonas Weber',
    email: 'jonas@example.org',
    phone: '0151 12340002',
  });
  await applyToDrive(driver);
  const operator = await devices.desktop();
  await approveDriver(operator, server.url);
  await operator.close();
  await see(driver, 'Go online to get requests near you.');
  await driver.getByRole('switch', { name: 'Online' }).click();
  await see(driver, 'Looking for requests near you');

  // The rider searches, compares and books.
  const rider = await devices.phoneAt(riderStart);
  await signUp(rider, server.url, { name: 'Mara Keller', email: 'mara@example.org', phone: '0151 12340003' });
  await see(rider, /^(Bike|Car) \d+ min/);
  await photograph(rider, 'rider-home');
  await press(rider, 'Where to?');
  await fill(rider, 'Drop-off', 'Konzertkirche');
  const result = rider.getByRole('button', { name: /^\W*Konzertkirche/ }).first();
  await result.waitFor();
  await photograph(rider, 'search');
  await result.click();
  const bike = rider.getByRole('radio', { name: /^Bike, .*No driver nearby/ });
  const car = rider.getByRole('radio', { name: /^Car, .* away/ });
  await car.click();
  const estimate = centsIn(await car.getAttribute('aria-label'));
  expect(centsIn(await bike.getAttribute('aria-label'))).toBeLessThan(estimate);
  await addCard(rider);
  await photograph(rider, 'ride-options');
  await press(rider, /^Book car/);

  // The driver accepts and comes, and the rider watches.
  await driver.getByTestId('request-card').waitFor();
  await Promise.all([photograph(rider, 'searching'), photograph(driver, 'request')]);
  await press(driver, 'Accept');
  await see(rider, 'NB JW 42');
  const firstSeen = await markerOn(rider);
  await drive(driver, 'pickup', () => photograph(rider, 'driver-coming'));
  await expect.poll(async () => metresBetween(firstSeen, await markerOn(rider))).toBeGreaterThan(100);
  await expect.poll(async () => metresBetween(riderStart, await markerOn(rider))).toBeLessThan(60);
  await press(driver, 'Arrived');
  await see(rider, 'Your driver is here');
  await photograph(rider, 'driver-arrived');

  // The rider's PIN starts the trip.
  const pin = (await rider.getByTestId('ride-pin').innerText()).replace(/\D/g, '');
  await fill(driver, 'Rider’s PIN', pin);
  await press(driver, 'Start trip');
  await drive(driver, 'dropoff', async () => {
    await Promise.all([photograph(rider, 'rider-trip'), photograph(driver, 'driver-trip')]);
  });
  await see(driver, 'At the drop-off');
  await press(driver, 'Complete trip');

  // Both get a receipt, and the rider rates.
  const total = centsIn(await rider.getByTestId('receipt-total').textContent());
  expect(total).toBeLessThanOrEqual(estimate * 1.2);
  const charged = rider.getByLabel(/^Charged to the card/);
  expect(centsIn(await charged.getAttribute('aria-label'))).toBe(total);
  expect(centsIn(await driver.getByTestId('receipt-payout').textContent())).toBeLessThan(total);
  await photograph(rider, 'rider-receipt');
  await photograph(driver, 'driver-receipt');
  await rider.getByRole('radio', { name: '5 stars' }).click();
  await fill(rider, 'Comment (optional)', 'Smooth and on time');
  await press(rider, 'Send rating');
  await see(rider, 'You can change this until');
  await charged.scrollIntoViewIfNeeded();
  await photograph(rider, 'rated');

  const riderApi = await apiOf(rider);
  const [trip] = (await riderApi.listTrips({})).items;
  expect(await riderApi.getReceipt({ rideId: trip.id })).toMatchObject({
    ride: { status: 'completed', finalFare: total },
    payment: { state: 'settled', held: estimate, charged: total },
    rating: { stars: 5, comment: 'Smooth and on time' },
  });
  expect(devices.crashes).toEqual([]);
});
