import { standardOptions, startingFareTable } from '@ride/contract';
import { driverAt, hospital, northOfStation, station, tapOn } from '@ride/test-kit/ride-steps';
import { expect, test } from 'vitest';
import { appScene } from './support/app-scene';
import { choose, fill, onTop, openTab, press, see } from './support/browser';
import { expectUsable, operatorLogin } from './support/console-desk';
import { openApp } from './support/people';
import { checkScreen, expectWhole, smallPhone } from './support/screen-check';

test('an operator adds a six-seat option for one driver, who alone is asked for it', async () => {
  const { server, rider, driver: carDriver, devices, page, openAs } = await appScene();
  const vanDriver = await driverAt(server, northOfStation(600));
  await vanDriver.api.setMode({ mode: 'driver' });
  await rider.api.addPlace({ label: 'Clinic', ...hospital });
  await server.operator(operatorLogin);

  const desk = await devices.desktop();
  await desk.request.post(`${server.url}/auth/sign-in/email`, { data: operatorLogin });
  await desk.goto(`${server.url}/console/fares`);
  await press(desk, 'Add a ride option');
  await fill(desk, 'Seats', '6');
  await press(desk, 'Add option');
  await see(desk, 'Give a name in at least one language.');
  await desk.getByLabel('Vehicle and drawing').selectOption('van');
  await fill(desk, 'Name (English)', 'Van');
  await fill(desk, 'Description (English)', 'For groups and luggage');
  await expectUsable(desk, 'dialog-add-option');
  await press(desk, 'Add option');
  await desk.getByRole('form', { name: 'Van fares' }).getByLabel('Minimum fare (EUR)').fill('21,50');
  await press(desk, 'Confirm Van fares');
  await see(desk, 'Save Van fares');
  await expectUsable(desk, 'fares-with-option');
  await desk.goto(`${server.url}/console/drivers/${vanDriver.id}`);
  await press(desk, 'Ride options');
  await desk.getByLabel('Van (6 seats)').check();
  await expectUsable(desk, 'dialog-driver-options');
  await press(desk, 'Save options');
  await see(desk, 'Car, Van');

  const driverPage = await openApp(
    await devices.phoneAt(northOfStation(600), { map: false }),
    server,
    vanDriver,
  );
  await checkScreen(driverPage, 'Home taken-options', 'Requests that you take');
  await openAs(rider);
  await see(page, /^Car \d+ min · no bikes$/);
  await press(page, 'Clinic');
  await choose(page, /^Van, €21\.50, 6 seats/);
  await press(page, 'Book Van · €21.50');
  await see(driverPage.getByTestId('request-card'), /^Van$/);
  expect((await carDriver.api.getSnapshot()).offer).toBeNull();

  const ride = await vanDriver.api.acceptOffer({ offerId: (await vanDriver.api.getSnapshot()).offer.id });
  await vanDriver.api.markArrived({ ...tapOn(ride), confirmed: true });
  await vanDriver.api.startTrip({ ...tapOn(ride), pin: (await rider.api.getRide({ rideId: ride.id })).pin });
  await vanDriver.api.completeTrip({ ...tapOn(ride), confirmed: true });
  await expect.poll(() => onTop(page.getByTestId('receipt-total')).innerText()).toBe('€21.50');
  await checkScreen(page, 'Receipt added-option', /^Van · /);
  await see(driverPage, /^Van · /);
  await press(driverPage, 'Done');
  await openTab(driverPage, 'Account');
  await press(driverPage, /^Earnings/);
  await checkScreen(driverPage, 'Earnings added-option', /^Van · Cash$/);
  expect(devices.crashes).toEqual([]);
});

test('with six options, each can be chosen and Book stays in view on a small phone', async () => {
  const { server, rider, driver, page, openAs } = await appScene({ phone: { viewport: smallPhone } });
  const { api } = await server.operator();
  const added = { scooter: 'Scooter', premium: 'Comfort', van: 'XL', saloon: 'Wheelchair access' };
  for (const [index, [drawing, name]] of Object.entries(added).entries()) {
    const vehicleType = drawing === 'scooter' ? 'bike' : 'car';
    const option = { ...standardOptions[vehicleType], optionId: drawing, drawing, names: { en: name } };
    await api.saveRideOption({
      ...option,
      descriptions: { en: 'With room for a folded chair' },
      enabled: true,
    });
    await api.saveOptionFares({
      ...startingFareTable(vehicleType, 'EUR'),
      optionId: drawing,
      base: 300 + index * 200,
    });
  }
  await api.allowOptions({ userId: driver.id, optionIds: ['car', 'premium', 'saloon'] });
  await driverAt(server, station, 'bike');
  await rider.api.addPlace({ label: 'Clinic', ...hospital });
  await openAs(rider);
  await press(page, 'Clinic');
  await checkScreen(page, 'RideOptions six', 'Scooter');
  for (const name of Object.values(added)) {
    await choose(page, new RegExp(`^${name}, `));
    await expectWhole(onTop(page.getByRole('button', { name: `Book ${name} · ` })));
  }
  await checkScreen(page, 'RideOptions six last', 'Wheelchair access');
  for (const viewport of [smallPhone, { width: 390, height: 844 }]) {
    await press(page, 'Back');
    await page.setViewportSize(viewport);
    await press(page, 'Clinic');
    await checkScreen(page, 'RideOptions six again', /^Book Wheelchair access/);
    await expectWhole(onTop(page.getByRole('radio', { checked: true })));
  }
});
