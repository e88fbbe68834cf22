import { Unreachable } from '@ride/client';
import { fakePlaces } from '@ride/client/testing';
import { stopAt } from '@ride/contract';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { launchApp, meanwhile, pass, phone, tap, type } from '../support/app';
import { matchedRide } from '../support/rides';

/** A card ride by car, estimated at €8.75, on the rider's screen and ready for the driver to complete. */
async function cardTrip() {
  const { server } = phone;
  server.state.tripSize = { distanceM: 5000, durationS: 600 };
  const rider = server.addUser();
  const driver = server.addDriver({ onlineAt: fakePlaces.station });
  rider.user.cards.push({ id: 'visa', brand: 'Visa', last4: '4242', isDefault: true, declines: false });
  const quote = await rider.api.createQuote({
    pickup: stopAt(fakePlaces.station),
    dropoff: stopAt(fakePlaces.mall),
  });
  const { id: rideId } = await rider.api.bookRide({
    quoteId: quote.id,
    vehicleType: 'car',
    payment: { method: 'card', cardId: 'visa' },
    key: 'booking-key',
  });
  await jest.advanceTimersByTimeAsync(0);
  await driver.api.acceptOffer({ offerId: (await driver.api.getSnapshot()).offer!.id });
  await driver.api.markArrived({ rideId, key: 'arrive-key', confirmed: true });
  await driver.api.startTrip({ rideId, key: 'start-key', pin: (await rider.api.getRide({ rideId })).pin! });
  await launchApp(rider);

  async function complete(distanceM = 4000) {
    server.state.drivenSize = { distanceM, durationS: 600 };
    await meanwhile(() => driver.api.completeTrip({ rideId, key: 'complete-key', confirmed: true }));
    await pass(100);
  }
  return { complete, rideId, stored: () => rider.api.getReceipt({ rideId }) };
}

function expectLines(...lines: string[]) {
  for (const line of lines) expect(screen.getByLabelText(line, { exact: false })).toBeOnTheScreen();
}

test('AC8 a completed card ride shows the receipt, is captured and can be rated', async () => {
  const { complete, stored } = await cardTrip();
  await complete();

  expect(screen.getByTestId('receipt-total')).toHaveTextContent('€7.80');
  expectLines('Base fare: €2.00', 'Distance: €3.80', 'Time: €2.00', 'Total: €7.80');
  expectLines('Held on the card: €8.75', 'Charged to the card: €7.80', 'Released: €0.95');
  expect(screen.getByText('€0.95 less, as the route was shorter.')).toBeOnTheScreen();
  expect((await stored()).payment).toMatchObject({ state: 'settled', charged: 780 });

  await tap('4 stars');
  await type('Comment (optional)', 'Careful driver');
  await tap('Send rating');
  expect((await stored()).rating).toMatchObject({ stars: 4, comment: 'Careful driver' });
  await tap('Done');
  expect(screen.queryByTestId('receipt-total')).toBeNull();
});

test('a line is what its own figures give', async () => {
  const { complete } = await cardTrip();
  await complete(4886);
  expectLines('Distance: €4.64, 4.886 km at €0.95 per km', 'Time: €2.00, 10:00 min at €0.20 per min');
});

test('a long detour is held to the cap, and the receipt says so', async () => {
  const { complete } = await cardTrip();
  await complete(10_000);
  expectLines('Reduction to your cap: -€3.00', 'Total: €10.50');
  expect(screen.getByText(/€1.75 more, as the route was longer. Your cap took €3.00 off/)).toBeOnTheScreen();
});

test('a pending payment is shown as such until it settles', async () => {
  const { complete, rideId } = await cardTrip();
  const { payment } = phone.server.state.rides.get(rideId)!;
  payment.state = 'pending';
  await complete();
  expect(screen.getByText(/still being confirmed/)).toBeOnTheScreen();
  payment.state = 'settled';
  await pass(3000);
  expect(screen.queryByText(/still being confirmed/)).toBeNull();
});

test('a rating that fails to send is kept, and can be changed once sent', async () => {
  const { complete, stored } = await cardTrip();
  await complete();
  await tap('2 stars');
  await type('Comment (optional)', 'Late');
  phone.server.interceptNext('rateRide', () => {
    throw new Unreachable();
  });
  await tap('Send rating');
  expect((await stored()).rating).toBeNull();

  await tap('Send rating');
  await tap('3 stars');
  await tap('Update rating');
  expect((await stored()).rating).toMatchObject({ stars: 3, comment: 'Late' });
});

test('a rating past its time to edit can be read but not changed', async () => {
  const { complete, rideId } = await cardTrip();
  const { ratings, riderId } = phone.server.state.rides.get(rideId)!;
  ratings.set(riderId, { stars: 5, comment: 'Lovely', editableUntil: Date.now() - 60_000 });
  await complete();
  expect(screen.getByText('Lovely')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 star')).toBeDisabled();
});

test('a driver sees the cash to collect, the commission and the payout', async () => {
  phone.server.state.tripSize = { distanceM: 5000, durationS: 600 };
  const { driver, driveToTheEnd } = await matchedRide();
  await launchApp(driver);
  await meanwhile(driveToTheEnd);
  await pass(100);
  expect(screen.getByText('Cash to collect')).toBeOnTheScreen();
  expect(screen.getByTestId('receipt-total')).toHaveTextContent('€8.75');
  expectLines('Commission: -€1.31', 'Your payout: €7.44');
});

test('a ride cancelled in time shows no charge and asks for no rating', async () => {
  const { rider, rideId } = await matchedRide();
  await launchApp(rider);
  await meanwhile(() => rider.api.cancelRide({ rideId, key: 'cancel-key' }));
  await pass(100);
  expect(screen.getByText('Cancelled by you')).toBeOnTheScreen();
  expect(screen.getByText('You were not charged.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('5 stars')).toBeNull();
});

test('a report from a receipt names its ride, and can dial the emergency number', async () => {
  const { complete } = await cardTrip();
  await complete();
  await tap('Report an issue');
  expect(screen.getByText(/^About your ride of /)).toBeOnTheScreen();
  expect(screen.getByText('Wrong driver or vehicle')).toBeOnTheScreen();
  await tap('Call 112 now');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
});

describe('after a trip, its driver', () => {
  beforeEach(async () => {
    const { driver, driveToTheEnd } = await matchedRide();
    await launchApp(driver);
    await meanwhile(driveToTheEnd);
    await pass(100);
  });

  test('is not asked whether the driver was the wrong one', async () => {
    await tap('Report an issue');
    expect(screen.getByText('Harassment')).toBeOnTheScreen();
    expect(screen.queryByText('Wrong driver or vehicle')).toBeNull();
  });

  test('is told that Trips lists the fare, and Earnings the payout', async () => {
    await tap('Done');
    await tap('Trips');
    expect(screen.getByText('Fare')).toBeOnTheScreen();
    await tap('Wallet');
    await tap('Earnings');
    expect(screen.getByText('Payout')).toBeOnTheScreen();
  });
});
