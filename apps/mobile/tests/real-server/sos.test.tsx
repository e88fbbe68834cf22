import { metresBetween } from '@ride/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import { navigationRef } from '@/navigation/follow-ride';

import { meanwhile, pass, phone, restartApp, tap, type } from '../support/app';
import { matchedRide } from './scenes';

async function onBoard() {
  const trip = await matchedRide('rider');
  phone.position = null;
  await meanwhile(() => trip.driver.api.markArrived(trip.key()));
  await meanwhile(() => trip.driver.api.startTrip({ ...trip.key(), pin: trip.ride.pin! }));
  return trip;
}

async function hold() {
  fireEvent(screen.getByLabelText('Hold to call 112'), 'longPress');
  await pass(1000);
}

async function textToContact() {
  await tap('Text my emergency contact');
  return decodeURIComponent(jest.mocked(Linking.openURL).mock.lastCall![0]);
}

const reportsOf = async ({ operator }) => (await operator.api.listReports({ status: 'open' })).items;
const written = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

test('a phone that lost its position a minute ago sends the vehicle’s', async () => {
  const trip = await onBoard();
  await trip.driveFor(60_000);
  await tap('SOS');
  await hold();
  const [report] = await reportsOf(trip);
  expect(metresBetween(report.position, trip.vehicle())).toBeLessThan(1);
  expect(report.createdAt - report.positionAt).toBeLessThan(3000);
  expect(await textToContact()).toContain(`: ${written(trip.vehicle())}`);
});

test('without a network the text gives the position’s age, and the operator gets the vehicle’s newer one', async () => {
  const trip = await onBoard();
  await trip.driveFor(15_000);
  const lastSeen = trip.vehicle();
  await trip.setLink('hanging');
  await trip.driveFor(120_000);
  await tap('SOS');
  expect(screen.getByText(/Your last known position is 2 min old/)).toBeVisible();
  await hold();
  expect(await textToContact()).toMatch(new RegExp(`last known position, 2 min ago .*${written(lastSeen)}`));

  await trip.setLink('losing-replies');
  await pass(20_000);
  const reports = await reportsOf(trip);
  expect(reports).toHaveLength(1);
  expect(metresBetween(reports[0].position, trip.vehicle())).toBeLessThan(1);
});

test('before the pickup, an old position goes with its age, and none is not claimed', async () => {
  const trip = await matchedRide('rider');
  const takenAt = trip.now();
  await trip.stand(60_000);
  await tap('SOS');
  await hold();
  expect(Math.abs((await reportsOf(trip))[0].positionAt - takenAt)).toBeLessThan(1000);

  const other = await matchedRide('rider');
  phone.position = null;
  await restartApp();
  await tap('SOS');
  expect(screen.getByText(/Your phone has no position/)).toBeVisible();
  await hold();
  expect(await textToContact()).not.toMatch(/position/);
  expect(await reportsOf(other)).toMatchObject([{ position: null, positionAt: null }]);
});

test.each([
  ['cancels', 'Searching', ({ driver, key }) => driver.api.cancelRide({ ...key(), reason: 'other' })],
  ['completes', 'Receipt', ({ driver, key }) => driver.api.completeTrip({ ...key(), confirmed: true })],
])('the sheet stays when the driver %s, and SOS is still in reach on %s', async (_, next, end) => {
  const trip = await onBoard();
  await trip.driveFor(60_000);
  await tap('SOS');
  const button = screen.getByLabelText('Hold to call 112');
  await meanwhile(() => end(trip));
  await pass(1000);
  expect(navigationRef.getCurrentRoute()!.name).toBe(next);
  expect(screen.getByLabelText('Hold to call 112')).toBe(button);
  await hold();
  const [report] = await reportsOf(trip);
  expect(report.rideId).toBe(trip.rideId);
  expect(metresBetween(report.position, trip.vehicle())).toBeLessThan(1);

  await tap('Close');
  await tap('SOS');
  expect(screen.getByText('The operator has your report.')).toBeVisible();
});

test('a driver who cancelled has SOS on Home, for a quarter of an hour', async () => {
  const trip = await matchedRide('driver');
  await tap('Cancel');
  await tap('I don’t feel safe');
  await tap('Cancel ride');
  await tap('SOS');
  await hold();
  expect(await reportsOf(trip)).toMatchObject([{ rideId: trip.rideId, reporterId: trip.driver.id }]);
  await tap('Close');
  await trip.setLink('cut');
  await pass(16 * 60_000);
  expect(screen.queryByLabelText('SOS')).toBeNull();
});

test('opened again, also after a restart, the sheet shows whether the SOS is sent, and offers the text', async () => {
  const trip = await onBoard();
  await trip.setLink('cut');
  await tap('SOS');
  await hold();
  await tap('Close');
  await tap('SOS');
  expect(screen.getByText(/has not reached the operator yet/)).toBeVisible();
  expect(await textToContact()).toContain('I need help');

  await trip.setLink('up');
  await pass(3000);
  await restartApp();
  await tap('SOS');
  expect(screen.getByText('The operator has your report.')).toBeVisible();
  expect(await textToContact()).toMatch(/Follow it here: http.*\/trip\//);
  expect(await reportsOf(trip)).toHaveLength(1);
});

test('after Stop sharing, an SOS shows and texts the new link, which can be revoked after the ride', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const trip = await onBoard();
  const shownLink = () => screen.getByTestId('trip-link').props.children;
  const open = (url) => trip.operator.api.getSharedTrip({ token: url.split('/').at(-1) });
  await tap('Share trip');
  const dead = shownLink();
  await tap('Stop sharing');
  await tap('SOS');
  await hold();
  const text = await textToContact();
  await tap('Close');
  const live = shownLink();
  expect(text).toContain(live);
  await expect(open(dead)).rejects.toMatchObject({ code: 'not_found' });
  await expect(open(live)).resolves.toMatchObject({ status: 'in_progress' });

  await meanwhile(() => trip.driver.api.completeTrip({ ...trip.key(), confirmed: true }));
  await pass(1000);
  await tap('Stop sharing');
  expect(screen.queryByTestId('trip-link')).toBeNull();
  await expect(open(live)).rejects.toMatchObject({ code: 'not_found' });
});

test('a safety report that is written during a ride is tied to it', async () => {
  const trip = await onBoard();
  await meanwhile(() => navigationRef.navigate('SafetyReport'));
  await tap('Unsafe driving');
  await type('What happened?', 'He is on his phone.');
  await tap('Send report');
  expect(await reportsOf(trip)).toMatchObject([{ rideId: trip.rideId, text: 'He is on his phone.' }]);
});
