import { Unreachable } from '@ride/client';
import { formatMoney } from '@ride/contract';
import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/follow-ride';

import { launchApp, meanwhile, phone, restartApp, tap, type } from '../support/app';
import { matchedRide } from '../support/rides';

async function searchLists(label: string) {
  await meanwhile(() => navigationRef.navigate('Search'));
  const listed = screen.queryAllByText(label).length > 0;
  await meanwhile(() => navigationRef.goBack());
  return listed;
}

test('AC12 a saved place is added, renamed and deleted, and leaves the Search list', async () => {
  await launchApp(phone.server.addUser());
  await tap('Account');
  await tap('Saved places');
  await tap('Add a place');
  await type('Name', 'Gym');
  await tap('Save place');
  expect(screen.getByText('Choose an address from the list.')).toBeOnTheScreen();
  await type('Address', 'sportp');
  await tap('Sportpark');
  await tap('Save place');
  expect(await searchLists('Gym')).toBe(true);

  await tap('Rename Gym');
  await type('Name', 'Climbing');
  await tap('Save');
  expect([await searchLists('Gym'), await searchLists('Climbing')]).toEqual([false, true]);

  await tap('Delete Climbing');
  await tap('Delete');
  expect(await searchLists('Climbing')).toBe(false);
});

test('cards are added, made the default and deleted', async () => {
  const person = phone.server.addUser();
  await launchApp(person);
  await tap('Wallet');
  await tap('Add a card');
  phone.server.state.nextCard = { brand: 'Mastercard', last4: '4444', declines: false };
  await tap('Add a card');
  await tap('Tap to make it the default');
  expect(person.user.cards.filter((card) => card.isDefault)).toHaveLength(1);

  await tap('Delete Visa •••• 4242');
  await tap('Delete');
  expect(screen.queryByText('Visa •••• 4242')).toBeNull();
  expect(person.user.cards.map((card) => card.last4)).toEqual(['4444']);
});

test('a finished ride is in Trips and in Earnings with its payout, and opens its receipt', async () => {
  const { driver, driveToTheEnd } = await matchedRide();
  const { finalFare, payout } = await driveToTheEnd();
  await launchApp(driver);
  await tap('Account');
  await tap('Earnings');
  // Today, the week, its day and the ride.
  expect(screen.getAllByText(formatMoney(payout!, 'EUR', 'en'))).toHaveLength(4);
  expect(screen.getByText('You owe')).toBeOnTheScreen();

  await tap('Back');
  await tap('Trips');
  await tap(formatMoney(finalFare!, 'EUR', 'en'));
  expect(navigationRef.getCurrentRoute()!.name).toBe('Receipt');
});

test('a safety report keeps its text through a lost reply and a step back, and is filed once', async () => {
  await launchApp(phone.server.addUser());
  await tap('Account');
  await tap('Safety report');
  await type('What happened?', 'Ran a red light');
  await tap('Back');
  await tap('Keep editing');
  await tap('Unsafe driving');
  phone.server.interceptNext('sendReport', (serve) => {
    serve();
    throw new Unreachable();
  });
  await tap('Send report');
  expect(screen.getByText(/can’t reach the service/)).toBeOnTheScreen();
  await tap('Send report');

  expect(screen.getByText('Report sent')).toBeOnTheScreen();
  expect(phone.server.state.reports).toMatchObject([{ category: 'unsafe_driving', text: 'Ran a red light' }]);
});

test('the mode and the language are remembered for the next launch', async () => {
  await launchApp(phone.server.addUser());
  await tap('Account');
  await tap('Switch to driver mode');
  await tap('Account');
  await tap('Appearance and language');
  await tap('Deutsch');
  await restartApp();
  await tap('Konto');
  expect(screen.getByText('Zum Fahrgastmodus wechseln')).toBeOnTheScreen();
});

test('the account can be deleted, but not during a ride', async () => {
  const { rider, driveToTheEnd } = await matchedRide();
  const openAccount = () =>
    meanwhile(() => navigationRef.navigate('Tabs', { screen: 'Account' }, { pop: true }));
  await launchApp(rider);
  await openAccount();
  await tap('Delete account');
  expect(screen.getByText('Finish or cancel your current ride first.')).toBeOnTheScreen();

  await meanwhile(driveToTheEnd);
  await openAccount();
  await tap('Delete account');
  await tap('Delete for good');
  expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
  expect(phone.server.calls.filter(({ name }) => name === 'deleteAccount')).toHaveLength(1);
});
