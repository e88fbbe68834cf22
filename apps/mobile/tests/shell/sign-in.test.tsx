import { createHash } from 'node:crypto';
import { oauth } from '@ride/contract';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';

import {
  dropScreens,
  launchApp,
  meanwhile,
  pass,
  phone,
  quitApp,
  reopenScreens,
  restartApp,
  setNetwork,
  tap,
  type,
} from '../support/app';
import { emit } from '../support/phone';

const browser = jest.mocked(openAuthSessionAsync);
const asked = () => new URL(browser.mock.lastCall![0]).searchParams;
const linkBack = (state = asked().get('state')) => `${oauth.phoneRedirect}?code=the-code&state=${state}`;
const exchanges = () =>
  jest.mocked(fetch).mock.calls.map(([, request]) => new URLSearchParams(String(request!.body)));

function tokenEndpointAnswers(body: object) {
  jest.mocked(fetch).mockResolvedValue({ headers: new Map(), json: async () => body } as never);
}

function grants({ accessToken }: { accessToken: string }) {
  tokenEndpointAnswers({ access_token: accessToken, refresh_token: 'refresh-2' });
}

test('AC1 a fresh install signs in, completes Profile setup and lands on the map with "Where to?"', async () => {
  const person = phone.server.addUser({ name: null, phone: null });
  grants(person);
  browser.mockImplementationOnce(async () => ({ type: 'success', url: linkBack() }));
  await launchApp();
  expect(screen.getByText(/uses your location/)).toBeOnTheScreen();

  await tap('Sign in');
  await type('Name', ' Mara  Keller ');
  await type('Phone number', '0151 12345678');
  await tap('Save and continue');

  expect(screen.getByText('Where to?')).toBeOnTheScreen();
  expect(screen.getByTestId(/^(city-map|map-stand-in)$/)).toBeOnTheScreen();
  expect(person.user.account).toMatchObject({ name: 'Mara Keller', phone: '+4915112345678' });
  const challenge = createHash('sha256').update(exchanges()[0].get('code_verifier')!).digest('base64url');
  expect(asked().get('code_challenge')).toBe(challenge);
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('tokens', expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

test('"I want to drive" leads through sign-in and the profile to the application', async () => {
  grants(phone.server.addUser({ name: null, phone: null }));
  await launchApp();
  await tap('I want to drive');
  phone.launchUrl = linkBack();
  await restartApp();
  await type('Name', 'Jonas Weber');
  await type('Phone number', '0151 12345678');
  await tap('Save and continue');
  expect(screen.getByText('Apply to drive')).toBeOnTheScreen();
});

test('"I want to drive" is remembered while the address is confirmed', async () => {
  grants(phone.server.addUser());
  await launchApp();
  await tap('I want to drive');
  await restartApp();
  await tap('Sign in');
  phone.launchUrl = linkBack();
  await restartApp();
  expect(screen.getByText('Apply to drive')).toBeOnTheScreen();
});

test('a code that arrives twice by deep link after a dismissed prompt is exchanged once, and a wrong state never', async () => {
  grants(phone.server.addUser());
  await launchApp();
  await tap('Sign in');

  await meanwhile(() => emit('link', { url: linkBack('someone-elses') }));
  expect(exchanges()).toHaveLength(0);
  await meanwhile(() => [1, 2].forEach(() => emit('link', { url: linkBack() })));
  await meanwhile(() => emit('link', { url: linkBack() }));

  expect(exchanges()).toHaveLength(1);
  expect(screen.getByLabelText('Home')).toBeOnTheScreen();
});

test('signing in finishes when the system ended the app behind the browser', async () => {
  grants(phone.server.addUser());
  await launchApp();
  await tap('Sign in');
  phone.launchUrl = linkBack();
  await restartApp();
  expect(screen.getByLabelText('Home')).toBeOnTheScreen();
});

test('signing in finishes when the link opens a new activity in the old process, which raises no event', async () => {
  grants(phone.server.addUser());
  await launchApp();
  await tap('Sign in');
  await dropScreens();
  phone.launchUrl = linkBack();
  await reopenScreens();
  expect(screen.getByLabelText('Home')).toBeOnTheScreen();
});

test('an expired token is renewed once, silently', async () => {
  const person = phone.server.addUser();
  grants(person);
  await launchApp({ ...person, accessToken: 'expired' });
  expect(screen.getByLabelText('Home')).toBeOnTheScreen();
  expect(exchanges().map((sent) => sent.get('refresh_token'))).toEqual(['refresh-1']);
  expect(phone.keychain.get('tokens')).toContain('refresh-2');
});

test('a renewal that fails on the network keeps the session, and a refused one leads to Welcome', async () => {
  const person = phone.server.addUser();
  await launchApp(person);
  phone.server.tokens.delete(person.accessToken);
  await tap('Wallet');
  expect(screen.queryByLabelText('Sign in')).toBeNull();

  tokenEndpointAnswers({ error: 'invalid_grant' });
  await pass(4000);
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  expect(phone.keychain.has('tokens')).toBe(false);
});

test('a locked keychain signs nobody out, and calls go through once it opens', async () => {
  await launchApp(phone.server.addUser());
  await quitApp();
  phone.keychainLocked = true;
  await launchApp();
  await pass(5000);
  expect(screen.getByLabelText('Home')).toBeOnTheScreen();

  phone.keychainLocked = false;
  await pass(6000);
  expect(screen.queryByTestId('offline-banner')).toBeNull();
  expect(phone.server.sockets.at(-1)!.connected).toBe(true);
});

test('the app opens without a network, and signing out there leaves nothing of the user behind', async () => {
  const person = phone.server.addUser();
  await launchApp(person);
  await setNetwork('down');
  await restartApp();
  await tap('Account');
  await tap('Sign out');
  await tap('Sign out');

  expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
  expect(JSON.stringify([...phone.storage, ...phone.keychain])).not.toContain(person.id);
});

test('phone numbers are read as people type them, and a short one is refused beside its field', async () => {
  const person = phone.server.addUser();
  await launchApp(person);
  await tap('Account');
  for (const [typed, stored] of [
    ['+39 06 1234 5678', '+390612345678'],
    ['+49 030 12345678', '+493012345678'],
    ['\u202A+49 151 12345678\u202C', '+4915112345678'],
  ]) {
    await tap(/^Edit profile/);
    await type('Phone number', typed);
    await tap('Save');
    expect(person.user.account.phone).toBe(stored);
  }
  await tap(/^Edit profile/);
  await type('Phone number', '12345');
  await tap('Save');
  expect(screen.getByText(/Enter a full phone number/)).toBeOnTheScreen();
  expect(person.user.account.phone).toBe('+4915112345678');
});

test('an approved driver is told, before saving a new name, that it needs a review', async () => {
  const person = phone.server.addDriver();
  await launchApp(person);
  await tap('Account');
  await tap(/^Edit profile/);
  expect(screen.queryByText(/needs a new review/)).toBeNull();
  await type('Name', 'Someone Else');
  expect(screen.getByText(/needs a new review/)).toBeOnTheScreen();
  await tap('Save');
  expect(person.user.driver.status).toBe('pending');
});
