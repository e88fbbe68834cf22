import { shifted } from '@ride/contract';
import { screen } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import '@/services/background/task';

import {
  meanwhile,
  moveTo,
  pass,
  phone,
  quitApp,
  restartApp,
  setAppState,
  setNetwork,
  tap,
} from '../support/app';
import { reading } from '../support/phone';
import { book, callsOf, driveTo, goOnline, notified, onlineSwitch, pickup, twoKmAway } from './scenes';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const [[taskName, task]] = jest.mocked(TaskManager.defineTask).mock.calls;
const north = (metres) => shifted(twoKmAway, metres, 0);
const pings = () => callsOf('ping', 'sendPing');
const sentFixes = () => pings().flatMap(({ input }) => input.fixes);
const forgetCalls = () => void (phone.server.calls.length = 0);

/** The system wakes the task with a fix, `afterMs` later, and no timer has fired meanwhile. */
function wake(position, afterMs = 5000) {
  jest.setSystemTime(Date.now() + afterMs);
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + afterMs);
  return meanwhile(() => task({ data: { locations: [reading(position)] }, error: null }));
}

async function driveNorth(seconds) {
  for (let second = 1; second <= seconds; second++) {
    await pass(1000);
    await moveTo(north(second * 10));
  }
}

afterEach(() => jest.mocked(performance.now).mockRestore?.());

test('pings go every 5 s while idle and every 3 s on a trip, and bursts of fixes are thinned', async () => {
  await goOnline();
  await pass(1000);
  forgetCalls();
  await driveNorth(30);
  expect(pings()).toHaveLength(6);
  expect(sentFixes()).toHaveLength(6);

  await book();
  await tap('Accept');
  await pass(3000);
  forgetCalls();
  await driveNorth(30);
  expect(pings()).toHaveLength(10);
  expect(sentFixes().length).toBeLessThanOrEqual(20);
  expect(callsOf('sendPing')).toEqual([]);
});

test('going offline stops the pings, the location task and the wake lock', async () => {
  await goOnline();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({ pausesUpdatesAutomatically: false, foregroundService: expect.anything() }),
  );
  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalled();

  await tap('Online');
  forgetCalls();
  await pass(20_000);
  await wake(north(50));
  expect(pings()).toEqual([]);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalled();
});

test('a driver who goes offline during a trip goes on pinging for its rider', async () => {
  const { driver } = await driveTo('matched');
  await tap('Back to Home');
  await tap('Online');
  await moveTo(north(300));
  await pass(3000);
  expect(driver.user).toMatchObject({ driver: { online: false }, position: north(300) });
});

test('a driver parked for 5 minutes with no new fix stays online', async () => {
  const driver = await goOnline();
  phone.position = null;
  await pass(300_000);
  expect(driver.user.driver!.online).toBe(true);
  expect(onlineSwitch()).toBeChecked();
});

test('a silent location source is restarted, and the driver is warned only if that does not help', async () => {
  await driveTo('matched');
  jest.mocked(Location.watchPositionAsync).mockClear();
  await pass(40_000);
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/No GPS signal/)).toBeNull();

  phone.position = null;
  await pass(30_000);
  expect(screen.getByText(/No GPS signal/)).toBeVisible();
  expect(notified()).toContainEqual(expect.stringMatching(/No GPS signal/));

  await moveTo(north(20));
  expect(screen.queryByText(/No GPS signal/)).toBeNull();
});

test('a location task that cannot start is reported', async () => {
  jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(new Error('Not allowed'));
  await goOnline();
  expect(screen.getByText(/Keep this app open/)).toBeVisible();
});

test("a trip's fixes wait out a lost connection, and arrive once, in order, with their ages", async () => {
  await driveTo('matched');
  await pass(3000);
  await setNetwork('down');
  await driveNorth(30);
  forgetCalls();
  await setNetwork('up');
  await pass(6000);
  const ages = sentFixes().map(({ ageMs }) => ageMs);
  expect(ages.length).toBeGreaterThanOrEqual(10);
  expect(ages[0]).toBeGreaterThan(27_000);
  expect(ages).toEqual([...new Set(ages)].sort((a, b) => b - a));
  expect(sentFixes().at(-1)).toMatchObject(north(300));
});

test("a trip's fixes outlive an app that is ended while offline", async () => {
  await driveTo('in_progress');
  await pass(3000);
  await setNetwork('down');
  await driveNorth(30);
  phone.position = null;
  await restartApp();
  forgetCalls();
  await setNetwork('up');
  await pass(9000);
  expect(sentFixes().length).toBeGreaterThanOrEqual(10);
  expect(sentFixes()[0].ageMs).toBeGreaterThan(27_000);
  expect(sentFixes().at(-1)).toMatchObject(north(300));

  await restartApp();
  forgetCalls();
  await pass(9000);
  expect(sentFixes()).toEqual([]);
});

test('switching to rider mode ends the shift', async () => {
  const driver = await goOnline();
  await tap('Account');
  await tap(/^Switch to rider mode/);
  expect(driver.user.driver!.online).toBe(false);
  forgetCalls();
  await pass(10_000);
  expect(pings()).toEqual([]);
});

describe('behind another app, with timers frozen and a dead socket', () => {
  async function leaveApp() {
    await setAppState('background');
    phone.server.sockets.at(-1)!.swallowing = true;
    forgetCalls();
  }

  test('the task posts over HTTP and raises a notification for an offer', async () => {
    const driver = await goOnline();
    await leaveApp();
    await book();
    expect(notified()).not.toContain('New ride request');
    await wake(north(100));
    expect(pings().map(({ name }) => name)).toEqual(['sendPing']);
    expect(driver.user.position).toMatchObject(north(100));
    expect(notified()).toContain('New ride request');
  });

  test('the task thins a fix a second, and learns of a cancel', async () => {
    const { cancel } = await driveTo('matched');
    await leaveApp();
    for (let second = 1; second <= 9; second++) await wake(north(second * 10), 1000);
    expect(pings()).toHaveLength(3);
    await cancel();
    await wake(north(120), 3000);
    expect(notified()).toContain('The rider cancelled');
  });
});

test('started for the task alone on a locked phone, the app keeps its session and every fix', async () => {
  const { driver } = await driveTo('in_progress');
  await quitApp();
  AppState.currentState = 'background';
  phone.keychainLocked = true;
  const track = [100, 200, 300].map((metres) => shifted(pickup, 0, metres));
  await wake(track[0]);
  await wake(track[1]);
  expect(driver.user.position).not.toMatchObject(track[1]);

  phone.keychainLocked = false;
  forgetCalls();
  await wake(track[2]);
  expect(sentFixes()).toMatchObject(track);
  expect(phone.keychain.has('tokens')).toBe(true);
});
