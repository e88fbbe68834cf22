import { randomUUID } from 'node:crypto';

import { rideNumber } from '@ride/contract';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { meanwhile, pass, restartApp, tap, type } from '../support/app';
import { enterPin, euros, matchedRide } from './scenes';

const total = () => screen.getByTestId('receipt-total');
const line = (text: string) => screen.getByLabelText(text, { exact: false });

async function finish({ driver, rider }, rideId: string) {
  const key = () => ({ rideId, key: randomUUID(), confirmed: true });
  await meanwhile(async () => {
    await driver.api.markArrived(key());
    await driver.api.startTrip({ ...key(), pin: (await rider.api.getRide({ rideId })).pin });
    await driver.api.completeTrip(key());
  });
  await pass(3000);
  return (await rider.api.getRide({ rideId })).finalFare;
}

test('a declined capture is shown as unpaid, then as paid with the ride that collects it', async () => {
  const trip = await matchedRide('rider');
  await meanwhile(() => trip.rider.api.cancelRide(trip.key()));
  const first = await meanwhile(() => trip.book(trip.rider.addCard('failed_capture')));
  const fare = await finish(trip, first.id);
  expect(screen.getByText('Not paid')).toBeOnTheScreen();
  expect(line(`Still due: ${euros(fare)}`)).toBeOnTheScreen();

  const second = await meanwhile(() => trip.book({ method: 'cash' }));
  const next = await finish(trip, second.id);
  expect(total()).toHaveTextContent(euros(next + fare));
  expect(screen.getByText(`Includes ${euros(fare)} from an earlier ride`)).toBeOnTheScreen();
  await tap('Done');
  await tap('Trips');
  await pass(1000);
  await tap('Paid later');
  await pass(1000);
  expect(line(`Paid in cash: ${euros(fare)}, With ride ${rideNumber(second.id)}`)).toBeOnTheScreen();
});

test('the receipt has both drivers’ stretches, and billing the first opens nothing', async () => {
  const trip = await matchedRide('rider');
  const { rideId, driver, rider, operator } = trip;
  await driver.api.markArrived(trip.key());
  await meanwhile(() => driver.api.startTrip({ ...trip.key(), pin: trip.ride.pin! }));
  await trip.driveFor(90_000);
  await meanwhile(() => driver.api.cancelRide({ ...trip.key(), reason: 'vehicle_problem' }));
  const next = trip.addPerson('driver');
  await next.api.goOnline({ fix: { ...trip.vehicle(), heading: null, accuracyM: 5, ageMs: 0 } });
  await pass(2000);
  await next.api.acceptOffer({ offerId: (await next.api.getSnapshot()).offer!.id });
  await finish({ driver: next, rider }, rideId);
  await restartApp();
  await tap('Trips');
  await meanwhile(() => operator.api.billDistance({ rideId }));
  await pass(1000);
  expect(screen.queryByText('Receipt')).toBeNull();

  const { payment, ride } = await trip.receipt();
  expect(payment!.charged).toBeGreaterThan(ride.finalFare!);
  await tap(euros(payment!.charged));
  await pass(1000);
  expect(total()).toHaveTextContent(euros(payment!.charged));
  expect(
    line(`First driver’s stretch: ${euros(payment!.charged - ride.finalFare!)}, Am Bahnhof 1 to`),
  ).toBeOnTheScreen();
});

test('a refund shows in Trips, and in the receipt that is shared', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const trip = await matchedRide('rider');
  const { rideId } = trip;
  const fare = await finish(trip, rideId);
  await trip.operator.api.refundRide({ rideId, amount: 100, reason: 'Detour', key: randomUUID() });
  await restartApp();
  await tap('Trips');
  await pass(1000);
  expect(screen.getByText(euros(fare - 100))).toBeOnTheScreen();
  await tap('€1.00 refunded');
  await pass(1000);
  await tap('Share receipt');
  const { message } = share.mock.calls.at(-1)![0];
  expect(message).toContain(`Ride ${rideNumber(rideId)}`);
  expect(message).toContain(`Refund: -€1.00\nTotal: ${euros(fare - 100)}`);
});

test('a free cancel on a link that has died warns of the fee, which is then under review', async () => {
  const trip = await matchedRide('rider');
  await trip.driveFor(90_000);
  await trip.setLink('hanging');
  await tap(/^Cancel · free/);
  expect(screen.getByText(/^Your cancel counts once it reaches us/)).toBeOnTheScreen();
  await tap('Cancel ride for free');
  await trip.driveFor(12_000);
  expect(screen.getByText(/too late to be free, €3.00 is charged/)).toBeOnTheScreen();
  await trip.driveFor(30_000);
  await trip.setLink('up');
  await pass(15_000);
  expect(total()).toHaveTextContent('€3.00');
  expect(screen.getByText(/This fee is under review/)).toBeOnTheScreen();
});

test('the cash to collect stays until it is dismissed, also after a restart offline', async () => {
  const trip = await matchedRide('driver', 'cash');
  await tap('Arrived');
  await enterPin(trip.ride.pin);
  await trip.driveUntil();
  await tap('Complete trip');
  const { ride, commission } = await trip.driver.api.getReceipt({ rideId: trip.rideId });
  await trip.setLink('cut');
  await restartApp();
  expect(screen.getByText('Cash to collect')).toBeOnTheScreen();
  expect(total()).toHaveTextContent(euros(ride.finalFare));

  await trip.setLink('up');
  await pass(5000);
  await tap('Done');
  await restartApp();
  expect(screen.queryByText('Cash to collect')).toBeNull();

  await tap(/^Today’s earnings/);
  await pass(1000);
  expect(line(`Cash you took: -${euros(ride.finalFare)}`)).toBeOnTheScreen();
  expect(line(`Balance: -${euros(commission)}`)).toBeOnTheScreen();
});

test('a report that is being typed when the ride ends is kept, with the receipt behind it', async () => {
  const trip = await matchedRide('rider');
  await tap('Back');
  await tap('Account');
  await tap('Safety report');
  await type('What happened?', 'He is on his phone');
  const fare = await finish(trip, trip.rideId);
  expect(screen.getByDisplayValue('He is on his phone')).toBeOnTheScreen();
  await tap('Unsafe driving');
  await tap('Send report');
  await tap('Done');
  await pass(1000);
  expect(total()).toHaveTextContent(euros(fare));
});

test('choosing the current drop-off claims no change', async () => {
  const trip = await matchedRide('rider');
  const { address, lat, lng } = trip.ride.dropoff;
  await trip.rider.api.addPlace({ label: 'Clinic', address, lat, lng });
  await restartApp();
  await tap(/^Change drop-off/);
  await pass(1000);
  await tap(/^Clinic/);
  await pass(1000);
  expect(screen.getByText(/^That is already your drop-off/)).toBeOnTheScreen();
  expect(screen.queryByText(/lifts your cap/)).toBeNull();
});

test('a driver who signs out is offline', async () => {
  const trip = await matchedRide('driver');
  await meanwhile(() => trip.rider.api.cancelRide(trip.key()));
  const online = async () => (await trip.operator.api.getDriver({ userId: trip.driver.id })).online;
  expect(await online()).toBe(true);
  await tap('Account');
  await tap('Sign out');
  await pass(1000);
  await tap('Sign out');
  await pass(1000);
  expect(await online()).toBe(false);
});

test('what an operator adds to a cash fare goes to the rider’s balance, not to the cash to collect', async () => {
  const trip = await matchedRide('driver', 'cash');
  const from = await finish(trip, trip.rideId);
  await meanwhile(() =>
    trip.operator.api.correctFare({ rideId: trip.rideId, from, fare: from + 200, reason: 'Waited' }),
  );
  await pass(3000);
  expect(line(`Fare: ${euros(from + 200)}`)).toBeOnTheScreen();
  expect(total()).toHaveTextContent(euros(from));
  expect((await trip.rider.api.getWallet()).balanceDue).toBe(200);
});

test('Trips says where cash beyond the fare went, and which ride used it', async () => {
  const trip = await matchedRide('rider', 'cash');
  const fare = await finish(trip, trip.rideId);
  await meanwhile(() => trip.driver.api.recordCash({ rideId: trip.rideId, amount: fare + 91 }));
  await tap('Done');
  const next = await meanwhile(() => trip.book({ method: 'cash' }));
  await finish(trip, next.id);
  await tap('Done');
  await tap('Trips');
  await pass(1000);
  expect(screen.getByText('€0.91 more was kept as credit')).toBeOnTheScreen();
  expect(screen.getByText('€0.91 paid from your credit')).toBeOnTheScreen();
});
