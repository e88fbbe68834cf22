import { fakePlaces } from '@ride/client/testing';
import { shifted, stopAt } from '@ride/contract';
import { screen } from '@testing-library/react-native';

import { launchApp, meanwhile, moveTo, pass, phone, tap, type } from '../support/app';
import { matchedRide } from '../support/rides';

const { station, mall, gym, hospital } = fakePlaces;
const quoted = () => phone.server.calls.findLast(({ name }) => name === 'createQuote')?.input;

async function riderWithGym() {
  const rider = phone.server.addUser();
  await rider.api.addPlace({ label: 'Gym', ...stopAt(gym) });
  return rider;
}

test('the pickup is the current position with its address, and holds still while GPS wanders', async () => {
  await launchApp(await riderWithGym());
  expect(screen.getByText(stopAt(station).address)).toBeOnTheScreen();

  await moveTo(shifted(station, 10, 0));
  await tap('Gym');
  expect(quoted()).toEqual({ pickup: stopAt(station), dropoff: stopAt(gym) });
});

test('a position far from the last never shows the last address while its own is loading', async () => {
  await launchApp(phone.server.addUser());
  phone.server.interceptNext(
    'namePoint',
    (serve) => new Promise((done) => setTimeout(() => done(serve()), 2000)),
  );
  await moveTo(mall);
  expect(screen.queryByText(stopAt(station).address)).toBeNull();

  await pass(2100);
  expect(screen.getByText(stopAt(mall).address)).toBeOnTheScreen();
});

test('drivers appear nearby as they go online', async () => {
  await launchApp(phone.server.addUser());
  expect(screen.getByText('No drivers close by right now')).toBeOnTheScreen();

  await meanwhile(() => phone.server.addDriver({ onlineAt: station }));
  await pass(11_000);
  expect(screen.getByText(/^(Bike|Car) \d+ min/)).toBeOnTheScreen();
});

test('the drop-off of an earlier ride is a chip that leads straight to the fares', async () => {
  const { rider, driveToTheEnd } = await matchedRide();
  await driveToTheEnd();
  await launchApp(rider);
  await tap('Lindetalcenter');
  expect(quoted()).toEqual({ pickup: stopAt(station), dropoff: stopAt(mall) });
});

test('with location denied, the rider searches for a pickup and gets fares', async () => {
  phone.locationAccess = 'denied';
  await launchApp(await riderWithGym());
  expect(screen.getByText(/location is off/)).toBeOnTheScreen();

  await tap('Gym');
  expect(screen.queryByText('Current location')).toBeNull();
  await type('Pickup', 'klin');
  await tap('Klinikum');
  expect(quoted()).toEqual({ pickup: stopAt(hospital), dropoff: stopAt(gym) });
});

test('outside the city, "Where to?" asks for the pickup first', async () => {
  phone.position = { lat: 48.137, lng: 11.575 };
  await launchApp(phone.server.addUser());
  expect(screen.getByText(/outside our service area.*Neubrandenburg/)).toBeOnTheScreen();

  await tap('Where to?');
  await type('Pickup', 'klin');
  await tap('Klinikum');
  await type('Drop-off', 'sportp');
  await tap('Sportpark');
  expect(quoted()).toEqual({ pickup: stopAt(hospital), dropoff: stopAt(gym) });
});

test('when no position comes, Home stops waiting and offers a pickup search', async () => {
  phone.position = null;
  await launchApp(phone.server.addUser());
  expect(screen.getByText('Finding your position…')).toBeOnTheScreen();

  await pass(10_000);
  expect(screen.getByText('Search for a pickup')).toBeOnTheScreen();
});

test('an address that could not be looked up is tried again by itself', async () => {
  await launchApp(phone.server.addUser());
  phone.server.interceptNext('namePoint', () => {
    throw new Error('The server failed.');
  });
  await moveTo(mall);
  await pass(100);
  expect(screen.getByText(/look up your address/)).toBeOnTheScreen();

  await pass(5100);
  expect(screen.getByText(stopAt(mall).address)).toBeOnTheScreen();
});

test('recentring gives up a chosen pickup for the current position', async () => {
  await launchApp(phone.server.addUser());
  await tap(/^Pickup: /);
  await type('Pickup', 'klin');
  await tap('Klinikum');
  await tap('Back');
  expect(screen.getByText(stopAt(hospital).address)).toBeOnTheScreen();

  await tap('Show my position');
  expect(screen.getByText(stopAt(station).address)).toBeOnTheScreen();
});
