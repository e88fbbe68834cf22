import { fakePlaces } from '@ride/client/testing';
import { standardOptions, startingFareTable, stopAt } from '@ride/contract';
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

test('a ride and a profile that 0.2.0 kept on the phone get the standard option', () => {
  expect(upgradeLive({ ride: { vehicleType: 'bike' }, driverProfile: { vehicleType: 'car' } })).toMatchObject(
    {
      ride: { optionId: 'bike', option: { drawing: 'motorbike' } },
      driverProfile: { takenOptionIds: ['car'] },
    },
  );
});
