import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Vibration } from 'react-native';

import { book, goOnline, onlineSwitch } from '../driver/scenes';
import { launchApp, pass, phone, restartApp, setAppState, tap } from '../support/app';
import { riderAt } from '../trip/scenes';

test('an offer is time-sensitive, and has a channel of its own that rings and vibrates for its 20 s', async () => {
  await goOnline();
  await book();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'offer',
    content: expect.objectContaining({ interruptionLevel: 'timeSensitive', sound: 'ring.wav' }),
    trigger: { channelId: 'offers' },
  });
  const [, channel] = jest
    .mocked(Notifications.setNotificationChannelAsync)
    .mock.calls.find(([id]) => id === 'offers')!;
  expect(channel).toMatchObject({ enableVibrate: true, sound: 'ring.wav' });
  expect(channel.vibrationPattern!.reduce((sum, ms) => sum + ms)).toBe(20_000);
  expect(Notifications.deleteNotificationChannelAsync).toHaveBeenCalledWith('rides');
});

test.each([
  ['it is accepted', () => tap('Accept')],
  ['it is declined', () => tap('Decline')],
  ['the rider cancels', ({ cancel }) => cancel()],
])('a request rings until %s', async (_, finish) => {
  const [vibrate, stopVibrating] = [jest.spyOn(Vibration, 'vibrate'), jest.spyOn(Vibration, 'cancel')];
  await goOnline();
  const booking = await book();
  await pass(18_000);
  expect(phone.ringing).toBe(true);
  expect(vibrate).toHaveBeenCalledTimes(1);
  expect(stopVibrating).not.toHaveBeenCalled();

  await finish(booking);
  expect(phone.ringing).toBe(false);
  expect(stopVibrating).toHaveBeenCalled();
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('offer');
});

test('the app takes the ringing over from the notification when it is opened', async () => {
  await goOnline();
  await setAppState('background');
  await book();
  expect(phone.ringing).toBe(false);
  await setAppState('active');
  expect(phone.ringing).toBe(true);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('offer');
});

test('Driver Home says that notifications are off until they are allowed in the settings', async () => {
  phone.notificationsAllowed = false;
  await goOnline();
  expect(screen.getByText(/Notifications are off. You can miss requests/)).toBeOnTheScreen();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await setAppState('background');
  phone.notificationsAllowed = true;
  await setAppState('active');
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('a rider without notifications is not told to lock the phone', async () => {
  phone.notificationsAllowed = false;
  await riderAt('requested');
  expect(screen.getByText(/Notifications are off. Keep this app open/)).toBeOnTheScreen();
  expect(screen.queryByText(/You can lock your phone/)).toBeNull();
});

test('the first Go online waits for a yes to background location, which is asked for once', async () => {
  phone.storage.clear();
  await launchApp(phone.server.addDriver());
  await tap('Online');
  expect(
    screen.getByText(/location to the service in the background, even when the app is closed/),
  ).toBeOnTheScreen();
  await pass(1000);
  await tap('Not now');
  expect(onlineSwitch()).not.toBeChecked();
  expect(phone.locationTask).toBeNull();

  await pass(1000);
  await tap('Online');
  await pass(1000);
  await tap('Agree and go online');
  expect(onlineSwitch()).toBeChecked();
  await pass(1000);
  await tap('Online');
  await restartApp();
  await tap('Online');
  expect(onlineSwitch()).toBeChecked();
});
