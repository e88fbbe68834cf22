import { fakePlaces } from '@ride/client/testing';
import { screen } from '@testing-library/react-native';

import { givenName } from '@/utils/given-name';

import { launchApp, meanwhile, moveTo, pass, phone, quitApp, restartApp, tap, type } from '../support/app';
import { matchedRide } from '../support/rides';
import { riderAt } from '../trip/scenes';

test.each([
  ['Dr. Zoe Winter', 'Zoe'],
  ['Prof Dr. med. Zoe Winter', 'Zoe'],
  ['Dr. Winter', 'Dr. Winter'],
  ['Sra. Ana María Ruiz', 'Ana'],
  ['Mara Keller', 'Mara'],
  ['Dr.', 'Dr.'],
  ['山田太郎', '山田太郎'],
])('%s is called %s', (name, called) => expect(givenName(name)).toBe(called));

test('a phone number is shown as it was understood', async () => {
  await launchApp(phone.server.addUser());
  await tap('Account');
  await tap(/Edit profile/);
  await type('Emergency contact (optional)', '49 171 2345678');
  expect(screen.getByText('Read as +49 171 2345678')).toBeOnTheScreen();
});

test('a driver outside the service area is told so', async () => {
  phone.position = fakePlaces.station;
  await launchApp(phone.server.addDriver({ onlineAt: fakePlaces.station }));
  expect(screen.getByText(/^Looking for requests/)).toBeOnTheScreen();
  await moveTo({ lat: 52.52, lng: 13.4 });
  expect(screen.getByText('Outside the service area')).toBeOnTheScreen();
  expect(screen.queryByText(/^Looking for requests/)).toBeNull();
});

test('the cap that a rider is shown includes what they owe', async () => {
  const { held, driver, rideId, ride } = await riderAt('driver_arrived');
  Object.assign(held().ride, { maxFare: 540, balanceDue: 450 });
  await meanwhile(() => driver.api.startTrip({ rideId, key: 'start-key', pin: ride().pin! }));
  expect(screen.getByText('Never more than €9.90 with your balance')).toBeOnTheScreen();
});

test('a receipt says that its driver is gone', async () => {
  const { held, driver, rideId } = await riderAt('in_progress');
  Object.assign(held().ride.driver!, { name: '', make: '', plate: '' });
  await meanwhile(() => driver.api.completeTrip({ rideId, key: 'complete-key', confirmed: true }));
  await pass(100);
  expect(screen.getByText('The driver has deleted their account.')).toBeOnTheScreen();
});

test('Retry outlasts a restart, but not the hour', async () => {
  await riderAt('requested', { driverOnline: false });
  await pass(121_000);
  await restartApp();
  expect(screen.getByText('No drivers nearby')).toBeOnTheScreen();
  await quitApp();
  await jest.advanceTimersByTimeAsync(3_600_000);
  await launchApp();
  expect(screen.queryByText('No drivers nearby')).toBeNull();
});

test('a week’s title never stands over another week’s figures', async () => {
  const { driver, driveToTheEnd } = await matchedRide();
  await driveToTheEnd();
  await launchApp(driver);
  await tap(/^Today’s earnings/);
  expect(screen.getAllByText('1 ride').length).toBeGreaterThanOrEqual(2);
  const shown = screen.getAllByText('1 ride').length;
  phone.server.interceptNext('getEarnings', () => new Promise(() => {}));
  await tap('Earlier week');
  expect(screen.getByText(/^Week of/)).toBeOnTheScreen();
  expect(screen.getAllByText('1 ride')).toHaveLength(shown - 1);
});

test('an abandoned change of vehicle can be discarded', async () => {
  const driver = phone.server.addDriver();
  await launchApp(driver);
  await tap('Account');
  await tap(/^Vehicle and documents/);
  await tap('Change vehicle or documents');
  await tap('Edit: Vehicle');
  await type('Make and model', 'Half typed');
  await tap('Discard changes');
  await tap('Discard');
  await tap('Change vehicle or documents');
  expect(screen.queryByText(/Half typed/)).toBeNull();
  expect(screen.getByText(driver.user.driver!.make, { exact: false })).toBeOnTheScreen();
});
