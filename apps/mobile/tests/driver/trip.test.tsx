import { fakePlaces } from '@ride/client/testing';
import { formatMoney, metresBetween, shifted, stopAt } from '@ride/contract';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { overridePosition } from '@/stores/position';

import { meanwhile, moveTo, pass, phone, restartApp, setNetwork, tap } from '../support/app';
import {
  button,
  callsOf,
  driveTo,
  dropoff,
  enterPin,
  notified,
  onlineSwitch,
  pickup,
  twoKmAway,
} from './scenes';

const wrongFor = (pin) => (pin === '0000' ? '1111' : '0000');
const nextTap = { matched: 'Arrived', driver_arrived: 'Start trip', in_progress: 'Complete trip' };
const statuses = ['matched', 'driver_arrived', 'in_progress'] as const;

test('a cash trip takes one tap a step, with directions, waiting time and the cash to collect', async () => {
  const { ride } = await driveTo('matched');
  expect(screen.getByText('Mara Keller')).toBeVisible();
  expect(screen.getByText(/min · 2\.0 km/)).toBeVisible();
  await tap('Navigate');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('53.562000,13.261400'));

  await moveTo(pickup);
  await tap('Arrived');
  await pass(65_000);
  expect(screen.getByText('Waiting 1:05')).toBeVisible();
  expect(screen.queryByTestId('demo-pin')).toBeNull();

  await enterPin([...ride().pin!].join(' '));
  expect(
    screen.getByText(`Collect about ${formatMoney(ride().estimate.total, 'EUR', 'en')} in cash`, {
      exact: false,
    }),
  ).toBeVisible();
  await tap('Navigate');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining('53.553600,13.294600'));

  await moveTo(dropoff);
  await tap('Complete trip');
  expect(ride().status).toBe('completed');
  expect(screen.queryByText('Complete trip')).toBeNull();
});

test('AC7 three wrong PINs lock Start for 60 s', async () => {
  const { ride } = await driveTo('driver_arrived');
  const wrong = wrongFor(ride().pin);
  await enterPin(wrong);
  expect(screen.getByText('Wrong PIN. 2 tries left.')).toBeVisible();
  await enterPin(wrong);
  expect(screen.getByText('Wrong PIN. 1 try left.')).toBeVisible();
  await enterPin(wrong);
  expect(screen.getByText(/Try again in 60 s/)).toBeVisible();
  expect(button('Start trip')).toBeDisabled();

  await pass(30_000);
  await restartApp();
  await pass(29_000);
  expect(screen.getByText(/Try again in 1 s/)).toBeVisible();
  expect(button('Start trip')).toBeDisabled();

  await pass(1000);
  await enterPin(ride().pin);
  expect(ride().status).toBe('in_progress');
});

test('an incomplete PIN costs no try', async () => {
  await driveTo('driver_arrived');
  await enterPin('12');
  expect(screen.getByText('Enter all 4 digits of the PIN.')).toBeVisible();
  expect(callsOf('startTrip')).toEqual([]);
});

test.each([
  ['matched', 'I have arrived', 'driver_arrived', 0],
  ['in_progress', 'End trip here', 'completed', 0],
  // With only an old fix, the question is the server's.
  ['matched', 'I have arrived', 'driver_arrived', 20_000],
] as const)(
  'far from the stop while %s, "%s" must be confirmed',
  async (status, confirm, after, silentMs) => {
    const { ride } = await driveTo(status);
    phone.position = null;
    await pass(silentMs);
    await tap(nextTap[status]);
    await tap('Keep driving');
    expect(ride().status).toBe(status);
    await tap(nextTap[status]);
    await tap(confirm);
    expect(ride().status).toBe(after);
  },
);

test('cancelling needs a reason, and leaves the driver online', async () => {
  const { ride } = await driveTo('driver_arrived');
  await tap('Cancel');
  expect(button('Cancel ride')).toBeDisabled();
  expect(screen.getByText(/^Wait another [45]:\d\d at the pickup$/)).toBeOnTheScreen();
  await pass(5 * 60_000);
  await tap('Rider didn’t come');
  await tap('Cancel ride');
  expect(callsOf('cancelRide')[0].input).toMatchObject({ reason: 'rider_no_show' });
  expect(ride().status).toBe('requested');
  expect(onlineSwitch()).toBeChecked();
});

test("a rider's late cancel closes an open question, and Home says what the driver gets", async () => {
  const { cancel } = await driveTo('matched');
  await pass(121_000);
  await tap('Arrived');
  await cancel();
  expect(screen.queryByText('I have arrived')).toBeNull();
  expect(screen.getByText(/Mara Keller cancelled the ride.*€2\.55/)).toBeVisible();
});

test('a changed drop-off is shown and announced', async () => {
  const { rider, rideId } = await driveTo('in_progress');
  const hospital = stopAt(fakePlaces.hospital);
  await meanwhile(async () => {
    const quote = await rider.api.quoteDropoff({ rideId, dropoff: hospital });
    await rider.api.changeDropoff({ rideId, quoteId: quote.id });
  });
  expect(screen.getByText(hospital.address)).toBeVisible();
  expect(screen.getByText('The rider changed the drop-off')).toBeVisible();
  expect(notified()).toContain('The rider changed the drop-off');
});

test.each(statuses)(
  'while %s, the ride survives another tab and a restart, and an offline cancel is pending',
  async (status) => {
    const { ride } = await driveTo(status);
    await tap('Back to Home');
    await tap('Trips');
    await tap(/^Back to your ride/);
    expect(button(nextTap[status])).toBeEnabled();

    await setNetwork('down');
    await restartApp();
    expect(button(nextTap[status])).toBeEnabled();
    await tap('Cancel');
    await tap('Problem with my vehicle');
    await tap('Cancel ride');
    await restartApp();
    expect(screen.getByText(/^Pending: Cancel\./)).toBeVisible();
    expect(ride().status).toBe(status);

    await setNetwork('up');
    await pass(2000);
    expect(ride().status).toBe('requested');
    expect(onlineSwitch()).toBeVisible();
  },
);

describe('taps without a connection', () => {
  test('a whole trip queues in order, and its track is delivered before them', async () => {
    const { ride } = await driveTo('matched');
    await setNetwork('down');
    await moveTo(pickup);
    await tap('Arrived');
    await enterPin(ride().pin);
    await pass(5000);
    await moveTo(dropoff);
    await tap('Complete trip');
    expect(screen.getByText(/^Pending: Arrived, Start, Complete\./)).toBeVisible();
    expect(button('Waiting for a connection')).toBeDisabled();
    expect(ride().status).toBe('matched');

    await pass(10_000);
    phone.server.calls.length = 0;
    await setNetwork('up');
    await pass(2000);
    const sent = callsOf('ping', 'sendPing', 'markArrived', 'startTrip', 'completeTrip');
    expect(sent[0].input.fixes.at(-1)).toMatchObject({ lat: dropoff.lat, lng: dropoff.lng });
    expect(sent.map(({ name }) => name).filter((name) => !/ping/i.test(name))).toEqual([
      'markArrived',
      'startTrip',
      'completeTrip',
    ]);
    expect(callsOf('completeTrip')[0].input.tapAgeMs).toBeGreaterThan(10_000);
    expect(ride().status).toBe('completed');
  });

  test('after 2 minutes they are discarded, and the panel goes back and says so', async () => {
    const { ride } = await driveTo('matched');
    await setNetwork('down');
    await moveTo(pickup);
    await tap('Arrived');
    await pass(119_000);
    expect(screen.getByText('Pending: Arrived. We keep trying for 0:01.')).toBeVisible();
    await pass(4000);
    await setNetwork('up');
    await pass(10_000);
    expect(screen.getByText(/“Arrived” did not reach us/)).toBeVisible();
    expect(ride().status).toBe('matched');

    await tap('Arrived');
    expect(ride().status).toBe('driver_arrived');
    expect(screen.queryByText(/did not reach us/)).toBeNull();
  });

  test('a wrong PIN holds back the Complete behind it', async () => {
    const { ride } = await driveTo('driver_arrived');
    await setNetwork('down');
    await enterPin(wrongFor(ride().pin));
    await moveTo(dropoff);
    await tap('Complete trip');
    await setNetwork('up');
    await pass(2000);
    expect(screen.getByText('Wrong PIN. 2 tries left.')).toBeVisible();
    expect(callsOf('completeTrip')).toEqual([]);
  });
});

describe('in the demo', () => {
  beforeEach(() => void (phone.server.state.city.demo = true));

  test("a position that the demo set drives along the route, and a simulated rider's PIN is told", async () => {
    const { driver, ride } = await driveTo('matched');
    await meanwhile(() => overridePosition(twoKmAway));
    await pass(40_000);
    expect(metresBetween(driver.user.position!, shifted(pickup, -1000, 0))).toBeLessThan(100);
    await pass(45_000);
    phone.server.interceptNext('getDemoPin', () => ({ pin: ride().pin }));
    await tap('Arrived');
    await pass(50);
    expect(screen.getByText(`The simulated rider says ${ride().pin}`)).toBeVisible();
  });

  test('a real position inside the city is left alone', async () => {
    const { driver } = await driveTo('matched');
    await pass(20_000);
    expect(driver.user.position).toMatchObject(twoKmAway);
  });
});
