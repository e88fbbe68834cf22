import { Unreachable } from '@ride/client';
import { fakePlaces } from '@ride/client/testing';
import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { navigationRef } from '@/navigation/follow-ride';
import { type Tap, useOutbox } from '@/services/outbox/store';
import { sendTap } from '@/services/outbox/taps';
import { pushService } from '@/services/push-service';
import { serverNow } from '@/services/server-time';

import {
  launchApp,
  meanwhile,
  pass,
  phone,
  quitApp,
  restartApp,
  setNetwork,
  tap,
  tellNetInfo,
} from '../support/app';
import { matchedRide } from '../support/rides';

const shown = () => navigationRef.getCurrentRoute()!.name;
const banner = () => screen.queryByTestId('offline-banner');
const pending = () => useOutbox.getState().entries.map(({ kind }) => kind);

async function queue(rideId: string, ...taps: Tap[]) {
  for (const one of taps) expect(await meanwhile(() => sendTap(rideId, one))).toEqual({ state: 'queued' });
}

test('the banner shows when either the system or the server says offline, and clears when the server answers', async () => {
  await launchApp(phone.server.addUser());
  await tellNetInfo(null);
  expect(banner()).toBeNull();
  await tellNetInfo(false);
  expect(banner()).toBeOnTheScreen();
  await pass(3000);
  expect(banner()).toBeNull();

  await meanwhile(() => phone.server.setNetwork('down'));
  await tellNetInfo(true);
  await pass(10_000);
  expect(banner()).toBeOnTheScreen();
  await meanwhile(() => phone.server.setNetwork('up'));
  expect(banner()).toBeNull();
});

test('a ride that ended while the socket swallowed frames leads to its receipt once the heartbeat drops it', async () => {
  const { rider, driveToTheEnd } = await matchedRide();
  await launchApp(rider);
  const socket = phone.server.sockets.at(-1)!;
  socket.swallowing = true;
  await meanwhile(driveToTheEnd);
  expect(shown()).toBe('LiveTrip');
  await meanwhile(() => socket.drop());
  expect(shown()).toBe('Receipt');
});

test('a cold start shows the held ride offline, and its receipt when it ended meanwhile', async () => {
  const { rider, driveToTheEnd } = await matchedRide();
  await launchApp(rider);
  await setNetwork('down');
  await restartApp();
  expect(shown()).toBe('LiveTrip');

  await quitApp();
  await driveToTheEnd();
  phone.server.setNetwork('up');
  await launchApp();
  expect(shown()).toBe('Receipt');
});

test('from another screen a pill leads back to the ride', async () => {
  await launchApp((await matchedRide()).driver);
  expect(screen.queryByText('Back to your ride')).toBeNull();
  await meanwhile(() => navigationRef.goBack());
  await tap('Back to your ride');
  expect(shown()).toBe('DriverTrip');
});

test('a change of state gives one haptic, one notification and one announcement', async () => {
  const { rider, driver, rideId } = await matchedRide();
  await launchApp(rider);
  const heard = jest.fn();
  const stop = pushService.onMessage(heard);
  jest.clearAllMocks();
  await meanwhile(() => driver.api.markArrived({ rideId, key: 'arrive-key' }));
  await setNetwork('down');
  await setNetwork('up');
  stop();

  expect(heard.mock.calls).toEqual([
    [{ kind: 'ride', title: 'Your driver has arrived', body: 'Silver · Toyota Corolla · NB JW 42' }],
  ]);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Your driver has arrived'),
  );
});

test('a rider who missed the search for another driver is told of the new plate', async () => {
  const { rider, driver, rideId } = await matchedRide();
  await launchApp(rider);
  const other = phone.server.addDriver({ plate: 'NB XY 7', onlineAt: fakePlaces.station });
  const heard = jest.fn();
  const stop = pushService.onMessage(heard);
  await setNetwork('down');
  await driver.api.cancelRide({ rideId, key: 'cancel-key', reason: 'vehicle_problem' });
  await other.api.acceptOffer({ offerId: (await other.api.getSnapshot()).offer!.id });
  await setNetwork('up');
  stop();

  expect(heard.mock.calls).toEqual([
    [{ kind: 'ride', title: 'Your driver is on the way', body: 'Silver · Toyota Corolla · NB XY 7' }],
  ]);
});

test('the time stays the server’s when the phone’s clock is changed, also over an offline restart', async () => {
  const error = () => Math.abs(serverNow() - phone.server.state.clock.now());
  jest.setSystemTime(Date.now() + 600_000);
  await launchApp(phone.server.addUser());
  await setNetwork('down');
  await restartApp();
  expect(error()).toBeLessThan(1000);
  jest.setSystemTime(Date.now() - 1_200_000);
  expect(error()).toBeLessThan(1000);
});

describe('taps made offline', () => {
  async function offlineDriver() {
    const ride = await matchedRide();
    await launchApp(ride.driver);
    await setNetwork('down');
    return ride;
  }

  test('survive a restart, and go out in order with their age, once each', async () => {
    const { rideId, pin, status } = await offlineDriver();
    await queue(
      rideId,
      { kind: 'arrive' },
      { kind: 'arrive' },
      { kind: 'start', pin },
      { kind: 'complete', confirmed: true },
    );
    await restartApp();
    await pass(20_000);
    expect(pending()).toEqual(['arrive', 'start', 'complete', 'cash']);

    phone.server.interceptNext('startTrip', (serve) => {
      serve();
      throw new Unreachable();
    });
    await setNetwork('up');
    await pass(6000);
    expect([status(), shown(), pending()]).toEqual(['completed', 'Receipt', []]);
    const sent = phone.server.calls.findLast(({ name }) => name === 'completeTrip')!.input as {
      tapAgeMs: number;
    };
    expect(sent.tapAgeMs).toBeGreaterThan(20_000);
  });

  test('are held back behind one that is refused, with the reason', async () => {
    const { rideId, pin, status } = await offlineDriver();
    await queue(
      rideId,
      { kind: 'arrive' },
      { kind: 'start', pin: pin === '0000' ? '1111' : '0000' },
      { kind: 'complete', confirmed: true },
    );
    await setNetwork('up');
    await pass(2000);
    expect([status(), pending()]).toEqual(['driver_arrived', ['complete', 'cash']]);
    expect(screen.getByText(/“Start” did not go through. That PIN is wrong/)).toBeOnTheScreen();

    await meanwhile(() => sendTap(rideId, { kind: 'start', pin }));
    expect([status(), pending()]).toEqual(['completed', []]);
  });

  test('are discarded with an error after two minutes', async () => {
    const { rideId, status } = await offlineDriver();
    await queue(rideId, { kind: 'arrive' });
    await pass(123_000);
    expect(screen.getByText(/“Arrived” was not sent/)).toBeOnTheScreen();
    await setNetwork('up');
    await pass(3000);
    expect([status(), pending()]).toEqual(['matched', []]);
  });
});

test('a tap and an SOS that release 0.2.0 left queued are sent, once each', async () => {
  const { driver, rideId, status } = await matchedRide();
  const { id } = await driver.api.getAccount();
  const arrived = { kind: 'arrive', confirmed: true, rideId, key: 'old-tap-key', at: Date.now() - 5000 };
  const sos = { rideId, key: 'old-sos-key', position: { lat: 53.56, lng: 13.26 } };
  phone.storage.set(`taps.${id}`, JSON.stringify({ pending: [arrived] }));
  phone.storage.set(`sos.${id}`, JSON.stringify({ reports: [sos] }));
  phone.position = null;
  await launchApp(driver);
  await restartApp();

  expect(status()).toBe('driver_arrived');
  const sent = (name) => phone.server.calls.filter((call) => call.name === name).map(({ input }) => input);
  expect(sent('markArrived')).toMatchObject([{ key: 'old-tap-key' }]);
  expect(sent('raiseSos')).toMatchObject([sos]);
});
