import { fakePlaces } from '@ride/client/testing';
import { shifted, stopAt } from '@ride/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { book, callsOf, driveTo, goOnline } from '../driver/scenes';
import { meanwhile, pass, phone, setNetwork, tap, tellNetInfo } from '../support/app';
import { end, life, live, lock, newNotifications, unlock } from '../support/phone-life';
import { riderAt } from '../trip/scenes';

const accept = async (driver) =>
  driver.api.acceptOffer({ offerId: (await driver.api.getSnapshot()).offer.id });

/** Does something on the other side, and returns what the locked phone raised in the next 15 s. */
async function raisedBy(step) {
  newNotifications();
  await meanwhile(step);
  await live(15_000);
  return newNotifications();
}

describe.each([
  ['closed', false],
  ['open', true],
])('locked, with the socket %s', (_, keepsSocket) => {
  beforeEach(() => void (life.keepsSocket = keepsSocket));

  test('a rider hears of each step of a whole ride once, and location stops with it', async () => {
    const { driver, rideId, ride } = await riderAt('requested');
    expect(screen.getByText(/You can lock your phone/)).toBeOnTheScreen();
    await lock();
    expect(await raisedBy(() => accept(driver))).toEqual(['Your driver is on the way']);
    expect(
      await raisedBy(() => driver.api.markArrived({ rideId, key: 'arrive-key', confirmed: true })),
    ).toEqual(['Your driver has arrived']);
    const message = { rideId, key: 'message-1', phrase: 'where_are_you' };
    expect(await raisedBy(() => driver.api.sendMessage(message))).toEqual(['Message from Jonas Weber']);
    expect(
      await raisedBy(() => driver.api.startTrip({ rideId, key: 'start-key', pin: ride().pin! })),
    ).toEqual(['Your trip has started']);
    expect(
      await raisedBy(() => driver.api.completeTrip({ rideId, key: 'complete-key', confirmed: true })),
    ).toEqual(['You have arrived']);

    expect(phone.locationTask).toBeNull();
    await live(300_000);
    await unlock();
    expect(newNotifications()).toEqual([]);
    expect(callsOf('ping', 'sendPing')).toEqual([]);
  });

  test('a rider hears that the driver cancelled, and that nobody else was found', async () => {
    const { driver, rideId } = await riderAt('matched');
    await lock();
    expect(
      await raisedBy(() => driver.api.cancelRide({ rideId, key: 'cancel-key', reason: 'other' })),
    ).toEqual(['Your driver cancelled. Finding you another']);
    await live(120_000);
    expect(newNotifications()).toEqual(['No driver was found']);
  });

  test('a driver hears of the offer, the message and the cancellation once, and stays online', async () => {
    const driver = await goOnline();
    await lock();
    await live(120_000);
    const { rider, rideId } = await book();
    await live(6000);
    expect(newNotifications()).toEqual(['New ride request']);

    await unlock();
    await tap('Accept');
    await lock();
    const message = { rideId, key: 'message-1', text: 'North gate' };
    expect(await raisedBy(() => rider.api.sendMessage(message))).toEqual(['Message from Mara Keller']);
    expect(await raisedBy(() => rider.api.cancelRide({ rideId, key: 'cancel-key' }))).toEqual([
      'The rider cancelled',
    ]);
    await live(120_000);
    await unlock();
    expect(newNotifications()).toEqual([]);
    expect(driver.user.driver!.online).toBe(true);
    // The socket's pings cost a fraction of the data.
    expect(callsOf('sendPing').length > 0).toBe(!keepsSocket);
  });
});

test.each([
  ['rider', () => riderAt('in_progress')],
  ['driver', () => driveTo('in_progress')],
])('a %s’s SOS that failed at first goes out behind the dialler', async (_, begin) => {
  const { rideId } = await begin();
  await meanwhile(() => phone.server.setNetwork('down'));
  await tap('SOS');
  await pass(1000);
  fireEvent(screen.getByLabelText('Hold to call 112'), 'longPress');
  await pass();
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  await lock();
  await live(20_000);
  expect(phone.server.state.reports).toEqual([]);

  await meanwhile(() => phone.server.setNetwork('up'));
  await live(6000);
  expect(phone.server.state.reports).toEqual([expect.objectContaining({ rideId, category: 'sos' })]);
  await live(20_000);
  await unlock();
  expect(phone.server.state.reports).toHaveLength(1);
});

test('a dismissed call prompt is not called a device that can’t call', async () => {
  await riderAt('in_progress');
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL: tel:112'));
  await tap('SOS');
  await pass(1000);
  fireEvent(screen.getByLabelText('Hold to call 112'), 'longPress');
  await pass();
  expect(screen.getByText('The call was not started. Try again, or dial 112 yourself.')).toBeOnTheScreen();
});

describe('a rider who refused location', () => {
  beforeEach(() => void (phone.locationAccess = 'denied'));

  test('is told so, and gets an estimate when the driver is due', async () => {
    const { ride } = await riderAt('matched');
    expect(screen.getByText(/only a reminder at the estimated time/)).toBeOnTheScreen();
    await lock();
    newNotifications();
    expect(life.state).toBe('frozen');
    await live(ride().promisedPickupAt! - phone.server.state.clock.now() - 5000);
    expect(phone.notifications).toEqual([]);
    await live(10_000);
    expect(phone.notifications).toMatchObject([
      { title: 'Your driver is due about now', body: expect.stringMatching(/^This is an estimate/) },
    ]);
  });

  async function holdSos() {
    await tap('SOS');
    await pass(1000);
    fireEvent(screen.getByLabelText('Hold to call 112'), 'longPress');
    await pass();
  }

  test('has an SOS that failed at first go out behind the dialler, once', async () => {
    const { rideId } = await riderAt('in_progress');
    await setNetwork('down');
    await holdSos();
    await lock();
    await live(20_000);
    expect([life.state, phone.server.state.reports]).toEqual(['frozen', []]);

    await meanwhile(() => phone.server.setNetwork('up'));
    if (Platform.OS === 'android') await tellNetInfo(true);
    await live(2000);
    expect(phone.server.state.reports).toEqual([expect.objectContaining({ rideId, category: 'sos' })]);
    await unlock();
    await pass(5000);
    expect([phone.server.state.reports.length, phone.files.size]).toEqual([1, 0]);
  });

  test('leaves nothing with the system when the SOS gets through at once', async () => {
    await riderAt('in_progress');
    await holdSos();
    expect([phone.server.state.reports.length, phone.uploads.size, phone.files.size]).toEqual([1, 0, 0]);
  });

  test('is reminded when the search ends, unless they look first', async () => {
    await riderAt('requested', { driverOnline: false });
    await lock();
    await unlock();
    expect(phone.scheduled.size).toBe(0);
    await lock();
    newNotifications();
    await live(125_000);
    expect(newNotifications()).toEqual(['Your search should be over by now']);
  });
});

test('no job waits for the network, so a slow one costs none of Android’s quota', async () => {
  const { driver } = await driveTo('in_progress');
  await lock();
  life.roundTripMs = 900;
  phone.position = shifted(stopAt(fakePlaces.station), 0, 700);
  phone.server.calls.length = 0;
  await live(300_000);
  expect(life.jobs).toBe(Platform.OS === 'android' ? 100 : 300);
  expect(life.jobMs).toBe(0);
  expect(callsOf('sendPing').length).toBeGreaterThanOrEqual(99);
  expect(driver.user.position).toMatchObject(phone.position);
});

test('a driver whose jobs the system refuses is told, though the app no longer runs', async () => {
  await goOnline();
  await lock();
  await live(200_000);
  life.runsTask = false;
  await live(95_000);
  expect(newNotifications()).toEqual(['Your position is not being sent']);
});

test('an ended app still announces an arrival once on Android, and on iOS asks to be opened', async () => {
  const { driver, rideId } = await riderAt('matched');
  await end();
  newNotifications();
  await driver.api.markArrived({ rideId, key: 'arrive-key', confirmed: true });
  await live(100_000);
  expect(newNotifications()).toEqual([
    Platform.OS === 'android' ? 'Your driver has arrived' : 'Check on your ride',
  ]);
  await unlock();
  expect(screen.getByText(/has arrived|is here/)).toBeOnTheScreen();
});
