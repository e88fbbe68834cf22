import { screen } from '@testing-library/react-native';

import { launchApp, pass, phone, tap } from '../support/app';
import { book, onlineSwitch, twoKmAway } from './scenes';

test('an approved driver adds the vehicle’s colour, and stays approved', async () => {
  const driver = phone.server.addDriver({ colour: null });
  await launchApp(driver);
  await tap(/^Add your vehicle’s colour/);
  await pass(1000);
  await tap('Blue');
  await tap('Save');
  expect(driver.user.driver).toMatchObject({ colour: 'blue', status: 'approved' });
  expect(screen.queryByText(/vehicle’s colour/)).toBeNull();
});

test('Driver Home says roughly where riders found nobody, and names no address', async () => {
  await book();
  await book();
  await jest.advanceTimersByTimeAsync(121_000);
  phone.position = twoKmAway;
  await launchApp(phone.server.addDriver());
  expect(screen.getByText(/^2 riders found no driver about [12]\.[05] km north of you/)).toBeOnTheScreen();
  expect(screen.queryByText(/Bahnhof/)).toBeNull();
});

test('a driver who let the only request run out is rung again', async () => {
  await launchApp(phone.server.addDriver());
  await tap('Online');
  expect(onlineSwitch()).toBeChecked();
  const { ride } = await book();
  await pass(20_500);
  expect(phone.ringing).toBe(false);
  await pass(2000);
  expect(phone.ringing).toBe(true);
  await tap('Accept');
  expect(ride().status).toBe('matched');
});
