import { formatMoney } from '@ride/contract';
import { expect, test } from 'vitest';
import { fill, openDevices, press, see } from './support/browser';
import { bookCar, pickup, readyDriver, readyRider } from './support/ready-people';
import { startService } from './support/service';

test('a ride survives the loss of each side’s network in every state', async () => {
  const server = await startService();
  const devices = await openDevices();
  const [rider, driver] = [await readyRider(server), await readyDriver(server)];
  rider.page = await rider.open(await devices.phoneAt(pickup));
  driver.page = await driver.open(await devices.phoneAt(pickup));

  async function cutOff({ id, page }, meanwhile) {
    await page.context().setOffline(true);
    // The browser's offline switch may leave an open socket alone.
    for (const peer of server.ctx.realtime.peersOf(id)) peer.close();
    await page.getByTestId('offline-banner').waitFor();
    await meanwhile();
    await page.context().setOffline(false);
    await page.getByTestId('offline-banner').waitFor({ state: 'hidden' });
  }

  const { id: rideId } = await bookCar(rider);
  const status = async () => (await rider.api.getRide({ rideId })).status;

  /** With both cut off, the driver's tap waits, and the rider learns of it only afterwards. */
  async function tapWhileCutOff(button, before, after) {
    await cutOff(rider, async () => {
      await cutOff(driver, async () => {
        await press(driver.page, button);
        await see(driver.page, /^Pending: /);
        expect(await status()).toBe(before);
      });
      await expect.poll(status).toBe(after);
    });
  }

  await see(rider.page, 'Finding you a car');
  await cutOff(rider, async () => {
    await cutOff(driver, async () => expect(await status()).toBe('requested'));
    await driver.page.getByRole('switch', { name: 'Online' }).click();
    await press(driver.page, 'Accept');
    await expect.poll(status).toBe('matched');
  });
  await see(rider.page, 'NB JW 42');

  await tapWhileCutOff('Arrived', 'matched', 'driver_arrived');
  await see(rider.page, 'Your driver is here');
  await fill(driver.page, 'Rider’s PIN', (await rider.api.getRide({ rideId })).pin);
  await tapWhileCutOff('Start trip', 'driver_arrived', 'in_progress');
  await rider.page.getByTestId('ride-pin').waitFor({ state: 'hidden' });
  await tapWhileCutOff('Complete trip', 'in_progress', 'completed');

  // So short a trip costs the minimum.
  expect((await rider.api.getRide({ rideId })).finalFare).toBe(450);
  for (const { page } of [rider, driver]) {
    await page.getByTestId('receipt-total').waitFor();
    await see(page, formatMoney(450, 'EUR', 'en'));
  }
  expect(devices.crashes).toEqual([]);
});
