import { fakePlaces } from '@ride/client/testing';
import { standardOptions, startingFareTable, stopAt, timing } from '@ride/contract';
import { screen } from '@testing-library/react-native';

import { upgradeLive } from '@/stores/upgrade-live';

import { launchApp, pass, phone, tap } from '../support/app';

const van = {
  ...standardOptions.car,
  optionId: 'van',
  names: { de: 'Großraum' },
  descriptions: { en: 'For groups' },
  seats: 6,
};

beforeEach(() => {
  const { state } = phone.server;
  state.options.push(van);
  state.fareTables.van = { ...startingFareTable('car', 'EUR'), minimum: 2000 };
});

test('a rider sees what is near, and books an added option at its own price', async () => {
  phone.server.addDriver({ allowedOptionIds: ['van'], onlineAt: fakePlaces.gym });
  const rider = phone.server.addUser();
  rider.user.places = [{ id: 'work', label: 'Work', ...stopAt(fakePlaces.mall) }];
  await launchApp(rider);
  await pass(100);
  expect(screen.getByText(/^Car \d+ min · no bikes$/)).toBeOnTheScreen();
  await tap('Work');
  await pass(100);
  expect(screen.getByRole('radio', { name: /^Bike, .*No driver nearby.*Cheapest$/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Car, .*No driver nearby, \d+ min trip$/ })).toBeOnTheScreen();

  await tap(/^Großraum, €20\.00, 6 seats, .*Quickest, For groups$/);
  await tap('Book Großraum · €20.00');
  expect([...phone.server.state.rides.values()]).toMatchObject([
    { ride: { optionId: 'van', estimate: { total: 2000 } } },
  ]);
  expect(screen.getByText('Finding your Großraum ride')).toBeOnTheScreen();
});

test('a driver chooses among the allowed options, and keeps at least one', async () => {
  const driver = phone.server.addDriver({ allowedOptionIds: ['car', 'van'] });
  await launchApp(driver);
  await pass(100);
  await tap('Car');
  await pass(100);
  expect(screen.getByRole('checkbox', { name: 'Car' })).not.toBeChecked();
  await tap('Großraum');
  await pass(100);
  expect(screen.getByText(/^Keep at least one/)).toBeOnTheScreen();
  expect(driver.user.driver.takenOptionIds).toEqual(['van']);
});

test('an option that is switched off is not swapped for another under the rider’s thumb', async () => {
  const rider = phone.server.addUser();
  rider.user.places = [{ id: 'work', label: 'Work', ...stopAt(fakePlaces.mall) }];
  await launchApp(rider);
  await tap('Work');
  await pass(100);
  await tap(/^Großraum, /);
  phone.server.state.options.pop();
  await pass(timing.quoteMs - timing.requestTimeoutMs);
  expect(screen.getByText('The options on offer have changed, so Car is chosen now.')).toBeOnTheScreen();
  await tap(/^Book car/);
  expect(phone.server.state.rides.size).toBe(0);
  await pass(2000);
  await tap(/^Book car/);
  expect(phone.server.state.rides.size).toBe(1);
});

test('on a slow network a driver’s choices show at once, none is lost, and a paused option is kept', async () => {
  phone.server.state.options.push({ ...van, optionId: 'pets', names: { en: 'Pets' } });
  const driver = phone.server.addDriver({ allowedOptionIds: ['car', 'van', 'pets', 'paused'] });
  await launchApp(driver);
  await pass(100);
  phone.server.interceptNext('takeOptions', async (answer) => {
    await new Promise((resolve) => setTimeout(resolve, 3000));
    return answer();
  });
  await tap('Car');
  expect(screen.getByRole('checkbox', { name: 'Car' })).not.toBeChecked();
  await tap('Pets');
  await pass(4000);
  expect(driver.user.driver.takenOptionIds).toEqual(['van', 'paused']);
});

test('a ride and a profile that 0.2.0 kept on the phone get the standard option', () => {
  expect(upgradeLive({ ride: { vehicleType: 'bike' }, driverProfile: { vehicleType: 'car' } })).toMatchObject(
    {
      ride: { optionId: 'bike', option: { drawing: 'motorbike' } },
      driverProfile: { takenOptionIds: ['car'] },
    },
  );
});
