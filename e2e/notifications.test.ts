import { expect, test } from 'vitest';
import { book, station, tapOn } from '@ride/test-kit/ride-steps';
import { appScene } from './support/app-scene';
import { press, see } from './support/browser';
import { openApp } from './support/people';

/** A tab in the background. Headless Chromium shows no notifications, so they are written down. */
function hiddenTab() {
  window.notified = [];
  window.Notification = function (title, { body }) {
    window.notified.push([title, body].filter(Boolean).join(': '));
  };
  Notification.requestPermission = async () => (Notification.permission = 'granted');
  Object.defineProperty(document, 'hidden', { value: true });
}

test('local push tells both sides of an offer and of each change, and nothing leaves for another server', async () => {
  const { server, rider, driver, devices, page: driverPage, openAs, finish } = await appScene();
  const riderPage = await devices.phoneAt(station, { map: false });
  const origins = new Set();
  for (const page of [driverPage, riderPage]) {
    await page.addInitScript(hiddenTab);
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
  }
  await openApp(riderPage, server, rider);
  await see(riderPage, /^(Bike|Car) \d+ min/);
  await openAs(driver);
  await see(driverPage, 'You’re online');
  // Without a DSN, even an uncaught error is reported to nobody.
  await riderPage.evaluate(() => reportError(new Error('Uncaught')));

  const cancelled = await book(server, rider);
  await press(driverPage, 'Accept');
  await see(riderPage, 'NB TE 2');
  await rider.api.cancelRide(tapOn(cancelled));
  await expect
    .poll(() => driverPage.evaluate(() => window.notified))
    .toEqual(['New ride request: Am Bahnhof 1', 'Head to the pickup', 'The rider cancelled']);

  await riderPage.evaluate(() => (window.notified = []));
  const ride = await book(server, rider);
  await driver.api.acceptOffer({ offerId: (await driver.api.getSnapshot()).offer.id });
  await finish(await rider.api.getRide({ rideId: ride.id }));
  await expect
    .poll(() => riderPage.evaluate(() => window.notified.slice(-4)))
    .toEqual([
      'Your driver is on the way: Skoda Octavia · NB TE 2',
      'Your driver has arrived: Skoda Octavia · NB TE 2',
      'Your trip has started',
      'You have arrived',
    ]);
  expect([...origins]).toEqual([server.url]);
});
