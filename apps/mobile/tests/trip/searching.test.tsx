import { screen } from '@testing-library/react-native';

import { meanwhile, pass, phone, tap } from '../support/app';
import { riderAt } from './scenes';

test('AC5 with no driver online, the search ends after 120 s and Retry starts a new one', async () => {
  const { rider, ride, rideId } = await riderAt('requested', { driverOnline: false });
  expect(screen.getByText('Finding you a car')).toBeVisible();
  await pass(118_000);
  expect(screen.getByText(/^0:0[12] left$/)).toBeVisible();
  await pass(3000);
  expect(ride().status).toBe('no_driver');
  expect(screen.getByText('No drivers nearby')).toBeVisible();

  await tap(/^Retry · /);
  await pass(500);
  const again = phone.server.state.activeRideOf(rider.id)!.ride;
  expect(again.id).not.toBe(rideId);
  expect(again).toMatchObject({ pickup: ride().pickup, dropoff: ride().dropoff, vehicleType: 'car' });
  expect(screen.getByText('Finding you a car')).toBeVisible();

  await pass(121_000);
  await tap('See other options');
  await pass(500);
  expect(screen.getByLabelText(/^Bike/)).toBeVisible();
  expect(screen.getByText(ride().dropoff.address)).toBeVisible();
});

test('cancelling a search is free, takes one tap and leads Home', async () => {
  const { rider, ride } = await riderAt('requested');
  await tap('Cancel · free');
  expect(ride().status).toBe('cancelled');
  expect(rider.user.balanceDue).toBe(0);
  expect(screen.getByText('Where to?')).toBeVisible();
});

test('when the driver cancels, the rider is told and the search starts again', async () => {
  const { driver, rideId } = await riderAt('matched');
  await meanwhile(() => driver.api.cancelRide({ rideId, key: 'cancel-key', reason: 'vehicle_problem' }));
  expect(screen.getByText(/^Your driver cancelled\. We are finding you another, at no/)).toBeVisible();
  expect(screen.getByText(/^(2:00|1:59) left$/)).toBeVisible();
  expect(screen.queryByTestId('ride-pin')).toBeNull();
});
