import { screen } from '@testing-library/react-native';

import { launchApp, phone, restartApp, setNetwork } from '../support/app';

test('the app opens without a network for someone who was signed in', async () => {
  await launchApp(phone.server.addUser());
  await setNetwork('down');
  await restartApp();
  expect(screen.getByLabelText('Wallet')).toBeOnTheScreen();
  expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
});
