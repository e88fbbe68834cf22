import { book } from '@ride/test-kit/ride-steps';
import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { appScene } from './support/app-scene';
import { choose, fill, onTop, press, see } from './support/browser';

const phone = { hasTouch: true };
const button = (page: Page, name: string | RegExp) => onTop(page.getByRole('button', { name, exact: true }));

/** Returns the names of the controls that the taps reached. */
async function tapTwice(page: Page, control: Locator, gapMs: number): Promise<string[]> {
  await control.tap({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.evaluate(() => {
    window.reached = [];
    window.noteClick ??= ({ target }) =>
      window.reached.push(
        target.closest('[role=button], [role=switch], [role=tab], [role=radio]')?.ariaLabel,
      );
    document.addEventListener('click', window.noteClick, true);
  });
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await new Promise((resolve) => setTimeout(resolve, gapMs));
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.getByTestId('tap-shield').first().waitFor({ state: 'detached' });
  return page.evaluate(() => window.reached.filter(Boolean));
}

test.each([200, 350])('a driver’s second tap, %i ms later, lands on nothing', async (gapMs) => {
  const { server, rider, driver, page, openAs } = await appScene({ phone });
  await openAs(driver);
  const twice = async (name: string) =>
    expect(await tapTwice(page, button(page, name), gapMs)).toEqual([name]);
  await page.getByRole('switch', { name: 'Online' }).waitFor();

  await book(server, await server.rider());
  await twice('Decline');
  expect((await driver.api.getSnapshot()).driverProfile).toMatchObject({ online: true });

  const { id: rideId } = await book(server, rider);
  const ride = () => rider.api.getRide({ rideId });
  await twice('Accept');
  await twice('Arrived');
  await fill(page, 'Rider’s PIN', (await ride()).pin!);
  await twice('Start trip');
  await button(page, 'Complete trip').waitFor();
  expect((await ride()).status).toBe('in_progress');

  await twice('Complete trip');
  await twice('End trip here');
  await page.getByTestId('receipt-total').waitFor();
});

test('a rider’s second tap on Cancel does not share the trip', async () => {
  const { rider, page, openAs, matchedRide } = await appScene({ phone });
  const { id: rideId } = await matchedRide();
  await openAs(rider);
  await press(page, /^Cancel/);
  await choose(page, /plans/);
  expect(await tapTwice(page, button(page, 'Cancel ride for free'), 200)).toEqual(['Cancel ride for free']);
  await see(page, 'Receipt');
  expect(await rider.api.getRide({ rideId })).toMatchObject({ status: 'cancelled', shareUrl: null });
});
