import { metresBetween } from '@ride/contract';
import { expect, test } from 'vitest';
import { tapOn } from '@ride/test-kit/ride-steps';
import { appScene } from './support/app-scene';
import { choose, fill, onTop, press, see } from './support/browser';
import { expectUsable, openDesk } from './support/console-desk';
import { checkScreen, smallPhone } from './support/screen-check';

const pick = (page, name) => onTop(page.getByRole('button', { name })).click();

async function bookCar({ page, rider }) {
  await choose(page, /^Car/);
  await press(page, /^Book car/i);
  await see(page, 'Finding you a car');
  return (await rider.api.getSnapshot()).ride;
}

test('a rider books from a crossing to a pasted link, and takes it off their recent places', async () => {
  const scene = await appScene({ phone: { viewport: smallPhone } });
  const { page, rider } = scene;
  await scene.openAs(rider);
  await press(page, 'Where to?');
  await fill(page, 'Pickup', 'Stargarder Straße Ecke Turmstraße');
  await pick(page, /^\W*Stargarder Straße & Turmstraße/);

  await fill(page, 'Drop-off', 'https://maps.app.goo.gl/AbCdEf123');
  await checkScreen(page, 'Search with a shortened link', /paste the coordinates or the plus code/);
  const pin = { lat: 53.546629, lng: 13.296006 };
  await fill(
    page,
    'Drop-off',
    `https://www.google.com/maps/place/Some+Place/@53.55,13.28,15z/data=!3m1!4b1!4m6!3m5!1s0x0:0x0!8m2!3d${pin.lat}!4d${pin.lng}?entry=ttu`,
  );
  const { name } = (await rider.api.namePoint(pin)).place;
  await pick(page, new RegExp(`^\\W*${name}`));

  const ride = await bookCar(scene);
  expect(ride.pickup.address).toMatch(/^Stargarder Straße & Turmstraße/);
  expect(metresBetween(ride.pickup, { lat: 53.5572, lng: 13.2612 })).toBeLessThan(100);
  expect(metresBetween(ride.dropoff, pin)).toBeLessThan(50);

  await rider.api.cancelRide({ ...tapOn(ride), reason: 'other' });
  await scene.openAs(rider);
  await press(page, 'Where to?');
  await checkScreen(page, 'Search with a recent place', 'Recent');
  await press(page, /^Remove .* from recent places$/);
  await page.getByRole('heading', { name: 'Recent' }).waitFor({ state: 'hidden' });
  expect((await rider.api.listPlaces()).recent).toEqual([]);
});

test('a house that the map lacks is checked on the map, and the trip keeps its number', async () => {
  const scene = await appScene({ phone: { map: true, viewport: smallPhone } });
  const { page, rider } = scene;
  await scene.openAs(rider);
  await press(page, 'Where to?');
  await fill(page, 'Drop-off', 'Woldegker Str. 1');
  await checkScreen(page, 'Search with an estimate', /^Approximate/);
  await pick(page, /Approximate/);
  await see(page, 'Is the pin right?');
  await checkScreen(page, 'SetOnMap at an estimate', /^Woldegker Straße 1$/);
  await press(page, 'Confirm drop-off');
  expect((await bookCar(scene)).dropoff.address).toMatch(/^Woldegker Straße 1, /);
});

test('an operator adds a place, which riders find first, then changes and deletes it', async () => {
  const desk = await openDesk();
  const { page, rider, dialog } = desk;
  const first = async (query) => (await rider.api.searchPlaces({ query })).places[0];
  await desk.open('places');
  await see(page, 'No places yet');
  await press(page, 'Add a place');
  await fill(page, 'Name', 'Station, north door');
  await fill(page, /^Other names/, 'Bahnhof; Nordausgang;');
  await press(page, 'Save place');
  await see(page, 'click the map to set its pin');
  await fill(page, 'Find on the map', '53.5625, 13.2605');
  await page.keyboard.press('Enter');
  await see(page, /^Found /);
  await desk.answer({}, 'Save place');
  await expect
    .poll(desk.rowsOf('Places'))
    .toEqual(['Station, north door Bahnhof; Nordausgang 53.56250, 13.26050 Change Delete']);
  await expectUsable(page, 'places');
  expect(await first('bahnhof')).toMatchObject({ name: 'Station, north door', lat: 53.5625, lng: 13.2605 });

  await press(page, 'Change');
  await dialog.locator('.route-pin').waitFor();
  await dialog.locator('canvas').click({ position: { x: 60, y: 60 } });
  await press(page, 'Save place');
  await dialog.waitFor({ state: 'hidden' });
  expect((await first('nordausgang')).lng).toBeLessThan(13.2605);

  await press(page, 'Delete');
  await desk.answer({}, 'Delete place');
  await see(page, 'No places yet');
  expect((await first('bahnhof')).name).toBe('Neubrandenburg');
});
