import { serverNow } from '@/services/server-time';

import { dropScreens, launchApp, pass, phone, reopenScreens, tap } from '../support/app';

const mockWindow = { staysOn: false };

// As on Android: the flag belongs to the activity's window, and only the first tag sets it.
jest.mock('expo-keep-awake', () => {
  const tags = new Set();
  return {
    async activateKeepAwakeAsync(tag: string) {
      if (tags.size === 0) mockWindow.staysOn = true;
      tags.add(tag);
    },
    async deactivateKeepAwake(tag: string) {
      if (tags.delete(tag) && tags.size === 0) mockWindow.staysOn = false;
    },
  };
});

test('a driver who reopens the app while online has a screen that stays on until they go offline', async () => {
  await launchApp(phone.server.addDriver());
  await tap('Online');
  await dropScreens();
  mockWindow.staysOn = false;

  await reopenScreens();
  expect(mockWindow.staysOn).toBe(true);
  await tap('Online');
  expect(mockWindow.staysOn).toBe(false);
});

test('a reopened app goes on renewing what it shows', async () => {
  await launchApp(phone.server.addUser());
  await dropScreens();
  await reopenScreens();
  await pass(1000);

  phone.server.calls.length = 0;
  await pass(15_000);
  expect(phone.server.calls.filter(({ name }) => name === 'listNearby')).toHaveLength(3);
});

test('a reopened app counts the time that the phone slept without its screens', async () => {
  await launchApp(phone.server.addUser());
  await dropScreens();
  phone.server.setNetwork('down');
  const before = serverNow();
  jest.setSystemTime(Date.now() + 60_000);

  await reopenScreens();
  expect(serverNow() - before).toBeGreaterThanOrEqual(60_000);
});
