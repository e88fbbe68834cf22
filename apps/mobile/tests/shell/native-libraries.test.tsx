import { fakePlaces } from '@ride/client/testing';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { restoreSession } from '@/services/session-flow';
import { toOwnFix, usePosition } from '@/stores/position';
import { useSession } from '@/stores/session';

import { launchApp, meanwhile, pass, phone, quitApp, setAppState, tap } from '../support/app';
import { reading } from '../support/phone';

// Each test plays something that a library's Kotlin or Swift does, and that the usual mocks leave out.

const [[notificationHandler]] = jest.mocked(Notifications.setNotificationHandler).mock.calls;
const watch = jest.mocked(Location.watchPositionAsync);

beforeEach(() => watch.mockClear());

test('started without a screen, the app restores its session though Android withholds the first link', async () => {
  await launchApp(phone.server.addDriver());
  await quitApp();
  Object.assign(Linking, { getInitialURL: () => new Promise(() => undefined) });
  void restoreSession();
  await pass(100);
  expect(useSession.getState().status).toBe('signed-in');
  await launchApp();
});

test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'an approximate position (%j) is no pickup, and leads to the settings',
  async (details) => {
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockResolvedValueOnce({ status: 'granted', granted: true, ...details });
    await launchApp(phone.server.addUser());
    expect(usePosition.getState().fix).toBeNull();
    expect(screen.getByText(/Precise location is off/)).toBeOnTheScreen();
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  },
);

test('after a no to Android’s location services, GPS alone is watched and the question is not repeated', async () => {
  watch.mockRejectedValueOnce(new Error('Location request failed due to unsatisfied device settings'));
  await launchApp(phone.server.addDriver());
  expect(usePosition.getState()).toMatchObject({ failed: false, fix: { lat: fakePlaces.station.lat } });

  await tap('Online');
  await pass(16_000);
  expect(watch.mock.calls.map(([options]) => options.mayShowUserSettingsDialog)).toEqual([
    true,
    false,
    false,
  ]);
});

test('a watch that iOS ended with an error starts again when the app comes back', async () => {
  await launchApp(phone.server.addUser());
  const [[, , onError]] = watch.mock.calls;
  await meanwhile(() => onError('Location services are disabled'));
  phone.position = fakePlaces.mall;
  await setAppState('background');
  await setAppState('active');
  expect(usePosition.getState()).toMatchObject({ failed: false, fix: { lat: fakePlaces.mall.lat } });
});

test.each([
  { heading: 0, speed: 0, expected: null },
  { heading: -1, speed: -1, expected: null },
  { heading: NaN, speed: null, expected: null },
  { heading: 0, speed: 8, expected: 0 },
  { heading: 90, speed: 0, expected: 90 },
])('a heading of $heading at a speed of $speed reads as $expected', ({ heading, speed, expected }) => {
  const { coords, timestamp } = reading(fakePlaces.station);
  expect(toOwnFix({ coords: { ...coords, heading, speed }, timestamp }).heading).toBe(expected);
});

test('with the app open, news sounds and covers nothing', async () => {
  const handle = (identifier) => notificationHandler.handleNotification({ request: { identifier } });
  expect(await handle('offer')).toMatchObject({ shouldPlaySound: false });
  expect(await handle('ride')).toMatchObject({
    shouldPlaySound: true,
    shouldShowBanner: false,
    shouldShowList: false,
  });
});
