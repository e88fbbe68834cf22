import { fakePlaces } from '@ride/client/testing';
import { shifted, stopAt } from '@ride/contract';
import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { launchApp, meanwhile, moveTo, phone, tap, type } from '../support/app';

export const pickup = stopAt(fakePlaces.station);
export const dropoff = stopAt(fakePlaces.mall);
export const twoKmAway = shifted(pickup, -2000, 0);

export const card = () => screen.queryByTestId('request-card');
export const onlineSwitch = () => screen.getByRole('switch', { name: 'Online' });
export const button = (name) => screen.getByRole('button', { name });
export const callsOf = (...names) => phone.server.calls.filter(({ name }) => names.includes(name));
export const notified = () =>
  jest.mocked(Notifications.scheduleNotificationAsync).mock.calls.map(([{ content }]) => content.title);

beforeEach(() => jest.clearAllMocks());

/** An approved car driver, 2 km from the pickup, who has just gone online in the app. */
export async function goOnline() {
  phone.position = twoKmAway;
  const driver = phone.server.addDriver();
  await launchApp(driver);
  await tap('Online');
  return driver;
}

/** A new rider books a car. */
export async function book() {
  const rider = phone.server.addUser({ ratingAvg: 4.8 });
  const { id: rideId } = await meanwhile(async () => {
    const quote = await rider.api.createQuote({ pickup, dropoff });
    return rider.api.bookRide({
      quoteId: quote.id,
      vehicleType: 'car',
      payment: { method: 'cash' },
      key: 'booking-1',
    });
  });
  return {
    rider,
    rideId,
    /** As the server has it now, with the PIN. */
    ride: () => phone.server.state.rides.get(rideId)!.ride,
    cancel: () => meanwhile(() => rider.api.cancelRide({ rideId, key: 'cancel-1' })),
  };
}

export async function enterPin(pin) {
  await type('Rider’s PIN', pin);
  await tap('Start trip');
}

/** Drives a new ride through the app's screens as far as a status. */
export async function driveTo(status: 'matched' | 'driver_arrived' | 'in_progress') {
  const driver = await goOnline();
  const booking = await book();
  await tap('Accept');
  if (status !== 'matched') {
    await moveTo(pickup);
    await tap('Arrived');
  }
  if (status === 'in_progress') await enterPin(booking.ride().pin);
  return { driver, ...booking };
}
