import { decodeLine, type LatLng, MeasuredLine } from '@ride/contract';
import { hospital } from '@ride/test-kit/ride-steps';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { onTop, photograph, press, see } from './support/browser';
import { expectUsable, openDesk } from './support/console-desk';
import { openApp } from './support/people';

const inThePark = { lat: 53.5495, lng: 13.252 };

/** Where a point is on the console's map as it opens: around the city's centre, at zoom 14. */
async function pixelOf(page: Page, centre: LatLng, point: LatLng) {
  const { x, y, width, height } = await page.getByTestId('route-map').boundingBox();
  const perDegree = (512 * 2 ** 14) / 360;
  const north = (point.lat - centre.lat) / Math.cos((centre.lat * Math.PI) / 180);
  return { x: x + width / 2 + (point.lng - centre.lng) * perDegree, y: y + height / 2 - north * perDegree };
}

test('a rider in a park sees the walk to the pickup, and a street closed in the console changes the fare', async () => {
  const desk = await openDesk();
  const { server, rider, devices, page } = desk;
  await rider.api.addPlace({ ...hospital, label: 'Work' });
  const phone = await devices.phoneAt(inThePark);
  await openApp(phone, server, rider);
  const book = onTop(phone.getByRole('button', { name: /^Book bike/ }));

  await press(phone, 'Work');
  await see(phone, /^\d+ m walk to the pickup$/);
  const fare = await book.innerText();
  await photograph(phone, 'walk');
  await press(phone, /m walk to the pickup$/);
  const boxOf = (name: string) => onTop(phone.getByTestId(name)).boundingBox();
  async function lineLength() {
    const [ring, pin] = [await boxOf('pickup-walk'), await boxOf('pickup-pin')];
    return Math.hypot(ring.x - pin.x, ring.y - pin.y);
  }
  await expect.poll(lineLength).toBeGreaterThan(80);
  await photograph(phone, 'walk-close-up');

  const { options } = await rider.api.createQuote({
    pickup: { ...inThePark, address: 'Park' },
    dropoff: hospital,
  });
  const route = new MeasuredLine(decodeLine(options[0].polyline));
  await desk.open('closures');
  await see(page, 'No street is closed.');
  await page.locator('.maplibregl-ctrl-zoom-in').waitFor();
  for (const alongM of [1500, 1700]) {
    const { x, y } = await pixelOf(page, server.ctx.city.info.centre, route.pointAt(alongM));
    const answered = page.waitForResponse('**/operator/stretches');
    await page.mouse.click(x, y);
    await answered;
    await see(page, /, \d+ m$/);
  }
  await expectUsable(page, 'closures-chosen');
  await press(page, 'Close this stretch');
  await desk.answer({}, 'Close street');
  await expect.poll(desk.rowsOf('Closed streets')).toEqual([expect.stringContaining('Until reopened')]);
  await expectUsable(page, 'closures');

  async function fareAgain() {
    await press(phone, 'Back');
    await press(phone, 'Work');
    return book.innerText();
  }
  expect(await fareAgain()).not.toBe(fare);
  await photograph(phone, 'detour');

  await press(page, 'Reopen');
  await see(page, 'No street is closed.');
  expect(await fareAgain()).toBe(fare);
  expect(devices.crashes).toEqual([]);
});
