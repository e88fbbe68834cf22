import { Unreachable } from '@ride/client';
import { Refusal } from '@ride/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import { launchApp, pass, phone, quitApp, restartApp, setNetwork, tap, type } from '../support/app';
import { euros, northOfPickup, riderAt } from './scenes';

beforeEach(() => jest.mocked(Linking.openURL).mockClear());

test('Call dials the masked number, or says that it is unavailable', async () => {
  await riderAt('matched');
  await tap('Call');
  expect(screen.getByText(/Call unavailable/)).toBeOnTheScreen();
  expect(Linking.openURL).not.toHaveBeenCalled();
  await tap('Back');

  phone.server.state.maskedNumber = '+493012345678';
  await tap('Call');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+493012345678');
});

test('a shared link goes to the share sheet, and can be revoked', async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { held } = await riderAt('in_progress');
  await tap('Share trip');
  expect(sheet).toHaveBeenCalledWith({ message: expect.stringMatching(/^Follow my ride live: .*\/trip\//) });
  expect(held().sharedBy.size).toBe(1);
  expect(screen.getByTestId('trip-link')).toHaveProp('numberOfLines', 1);

  await tap('Stop sharing');
  expect(held().sharedBy.size).toBe(0);
  expect(screen.queryByText('Stop sharing')).toBeNull();
});

test('SOS needs a hold, dials while offline, and delivers one report later', async () => {
  const { rideId } = await riderAt('in_progress');
  await setNetwork('down');
  await tap('SOS');
  await tap('Hold to call 112');
  expect(Linking.openURL).not.toHaveBeenCalled();

  fireEvent(screen.getByLabelText('Hold to call 112'), 'longPress');
  await pass(4000);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  expect(screen.getByText(/has not reached the operator yet/)).toBeVisible();

  await setNetwork('up');
  await pass(4000);
  expect(screen.getByText('The operator has your report.')).toBeVisible();
  await tap('Call 112 now');
  expect(phone.server.state.reports).toEqual([expect.objectContaining({ rideId })]);
});

test('an SOS raised offline outlives the app, the tap queue’s 2 minutes and the ride, and is sent once', async () => {
  const { rideId, driver } = await riderAt('in_progress');
  await setNetwork('down');
  for (let times = 0; times < 2; times++) {
    await tap('SOS');
    if (times === 0) fireEvent(screen.getByLabelText('Hold to call 112'), 'longPress');
    else await tap('Call 112 now');
    await pass(100);
    phone.position = northOfPickup(500);
    await restartApp();
  }
  await tap('SOS');
  expect(screen.getByText(/has not reached the operator yet/)).toBeVisible();
  await quitApp();
  await jest.advanceTimersByTimeAsync(180_000);
  phone.server.setNetwork('up');
  await driver.api.completeTrip({ rideId, key: 'complete-key', confirmed: true });
  phone.server.calls.length = 0;

  await launchApp();
  expect(screen.getByText('The operator has your report.')).toBeOnTheScreen();
  await restartApp();
  expect(phone.server.calls.filter(({ name }) => name === 'raiseSos')).toMatchObject([
    { input: { rideId, position: northOfPickup(500) } },
  ]);
});

test('the drop-off changes only once the rider has seen the new estimate and the lifted cap', async () => {
  const { ride } = await riderAt('in_progress');
  const { maxFare, dropoff } = ride();
  await tap(/^Change drop-off/);
  expect(screen.queryByText('Back to your ride')).toBeNull();
  await type('New drop-off', 'klinik');
  await pass(500);
  await tap(/^Klinikum/);
  await pass(500);
  expect(screen.getByText(`This lifts your cap of ${euros(maxFare)}.`, { exact: false })).toBeVisible();
  expect(ride().dropoff).toEqual(dropoff);

  await tap(/^Confirm · about/);
  await pass(500);
  expect(ride()).toMatchObject({ maxFare: null, dropoff: { address: expect.stringContaining('Klinikum') } });
  expect(screen.getByText('By distance and time')).toBeVisible();
  expect(screen.getByText(euros(ride().estimate.total))).toBeVisible();
});

test('a new drop-off’s estimate that failed can be asked for again', async () => {
  await riderAt('in_progress');
  await tap(/^Change drop-off/);
  await type('New drop-off', 'klinik');
  await pass(500);
  phone.server.interceptNext('quoteDropoff', () => {
    throw new Refusal('too_many_requests');
  });
  await tap(/^Klinikum/);
  await pass(500);
  await tap('Try again');
  await pass(500);
  expect(screen.getByText('New estimate')).toBeVisible();
});

test('a new drop-off whose reply was lost is shown as made', async () => {
  await riderAt('in_progress');
  await tap(/^Change drop-off/);
  await type('New drop-off', 'klinik');
  await pass(500);
  await tap(/^Klinikum/);
  await pass(500);
  phone.server.interceptNext('changeDropoff', async (serve) => {
    await serve();
    throw new Unreachable();
  });
  await tap(/^Confirm · about/);
  await pass(5000);
  expect(screen.getByText(/already/)).toBeVisible();
  expect(screen.queryByText(/can’t reach/)).toBeNull();
});
