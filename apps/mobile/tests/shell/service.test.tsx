import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { useSession } from '@/stores/session';

import { launchApp, phone, quitApp, tap } from '../support/app';
import { matchedRide } from '../support/rides';

const service = {
  name: 'Rad & Auto',
  supportPhone: '+49 30 23125000',
  supportEmail: 'hilfe@example.org',
  settlingUp: 'Mondays at the office.',
};

test('Welcome has the service’s name, and leads to help, terms and what is collected', async () => {
  phone.server.state.city.service = service;
  phone.server.state.legalTexts.terms = 'First.\n\n<b>Second.</b>';
  await launchApp();
  expect(screen.getByText(service.name)).toBeOnTheScreen();

  await tap('Help');
  await tap('Call support');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+493023125000');
  await tap('Back');
  await tap('Terms');
  expect(screen.getByText('<b>Second.</b>')).toBeOnTheScreen();
  await tap('Back');
  await tap('Privacy');
  expect(screen.getByText('Data we collect')).toBeOnTheScreen();
});

test.each([
  [service.settlingUp, service.settlingUp],
  ['', 'Support: +49 30 23125000 · hilfe@example.org'],
])('a driver who owes is told how to pay, or whom to ask', async (settlingUp, shown) => {
  phone.server.state.city.service = { ...service, settlingUp };
  const { driver, driveToTheEnd } = await matchedRide();
  await driveToTheEnd();
  await launchApp(driver);
  await tap('Account');
  await tap(/^Earnings/);
  expect(screen.getByText(shown)).toBeOnTheScreen();
});

test('a city that release 0.2.0 stored opens offline', async () => {
  const { rider } = await matchedRide();
  await launchApp(rider);
  await quitApp();
  const session = JSON.parse(phone.storage.get('session'));
  delete session.state.city.service;
  delete session.state.city.fareStep;
  phone.storage.set('session', JSON.stringify(session));
  phone.server.setNetwork('down');
  await launchApp();
  expect(screen.getByText('Your PIN')).toBeOnTheScreen();
  expect(useSession.getState().city).toMatchObject({ fareStep: 1, service: { name: 'Bike Car Ride' } });
});
