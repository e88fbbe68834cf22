import { randomUUID } from 'node:crypto';

import { timing } from '@ride/contract';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { launchApp, meanwhile, pass, phone, restartApp, tap } from '../support/app';
import { startRealServer } from '../support/real-server';
import { hospital, station } from './scenes';

/** A rider at the station, with the hospital saved as Work. */
async function riderOnHome({ cards = 1 } = {}) {
  const server = await startRealServer();
  const rider = server.addPerson('rider');
  for (let count = 0; count < cards; count++) rider.addCard();
  await rider.api.addPlace({ label: 'Work', ...hospital });
  phone.position = station;
  await launchApp(rider);
  await pass(1000);
  return { ...server, rider, trips: async () => (await rider.api.listTrips({})).items };
}

async function openOptions() {
  await tap('Work');
  await pass(1000);
}

async function book(label = /^Book/) {
  await tap(label);
  await pass(1000);
}

async function pick(method: RegExp) {
  await tap(/^Payment: /);
  await tap(method);
  await pass(1000);
}

const searching = /^Finding you/;

test('Book, tapped again each time that the gateway’s reply is lost, holds the money once', async () => {
  const scene = await riderOnHome();
  await openOptions();
  scene.loseHoldReplies(100);
  for (let taps = 0; taps < 3; taps++) await book();
  expect(await scene.trips()).toEqual([]);
  scene.loseHoldReplies(0);
  await book();

  expect(screen.getByText(searching)).toBeOnTheScreen();
  expect(scene.gatewayCalls()).toEqual(['authorise']);
  const keys = scene.calls.filter(({ name }) => name === 'bookRide').map(({ input }) => input.key);
  expect([keys.length, new Set(keys).size]).toEqual([4, 1]);
});

describe('after the reply to Book was lost', () => {
  async function bookUnanswered() {
    const scene = await riderOnHome();
    await openOptions();
    scene.link.loseNextReply('bookRide');
    await tap(/^Book/);
    await pass(timing.requestTimeoutMs + 1000);
    await tap('Back');
    await pass(1000);
    return scene;
  }

  test('Book leads to the ride that was booked, and says how that is paid', async () => {
    const scene = await bookUnanswered();
    await openOptions();
    await pick(/^Cash/);
    await book();
    expect(screen.getByText(searching)).toBeOnTheScreen();
    expect(screen.getByText(/had gone through. It is paid by Visa •••• 4242/)).toBeOnTheScreen();
    expect(await scene.trips()).toHaveLength(1);
  });

  test('Book makes a new ride once that one has ended, also after a restart', async () => {
    const scene = await bookUnanswered();
    const [{ id: rideId }] = await scene.trips();
    await meanwhile(() => scene.rider.api.cancelRide({ rideId, key: randomUUID() }));
    await restartApp();
    await pass(1000);
    await openOptions();
    await book();
    expect((await scene.trips()).map(({ status }) => status)).toEqual(['requested', 'cancelled']);
  });
});

describe('the method', () => {
  test('is the new default, though another was picked before', async () => {
    const scene = await riderOnHome({ cards: 2 });
    await openOptions();
    await pick(/^Cash/);
    await tap('Back');
    await tap('Wallet');
    await pass(1000);
    await tap(/^Mastercard/);
    await tap('Home');
    await openOptions();
    await book();
    expect((await scene.rider.api.getSnapshot()).ride!.card).toEqual({ brand: 'Mastercard', last4: '4444' });
  });

  test('is still cash when a cash ride is retried after a restart', async () => {
    const scene = await riderOnHome();
    await openOptions();
    await pick(/^Cash/);
    await book();
    await pass(timing.searchMs + 2000);
    await restartApp();
    await pass(1000);
    await book(/^Retry/);
    expect(await scene.trips()).toMatchObject([
      { status: 'requested', paymentMethod: 'cash' },
      { status: 'no_driver' },
    ]);
    expect(scene.gatewayCalls()).toEqual([]);
  });

  test('is not guessed when the wallet fails to load', async () => {
    const scene = await riderOnHome();
    scene.link.loseNextReply('getWallet');
    await openOptions();
    await pass(timing.requestTimeoutMs);
    expect(screen.getByText(/^Your cards could not be loaded/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Book/ })).toBeDisabled();
    await tap(/^(Try again|Retry)/);
    await pass(1000);
    await book();
    expect(await scene.trips()).toMatchObject([{ paymentMethod: 'card' }]);
  });
});

describe('a card', () => {
  async function enterCard(scene, thenOnThePage = () => {}) {
    jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url) => {
      scene.submitCard(url, '4242424242424242');
      thenOnThePage();
      return { type: 'dismiss' };
    });
    await tap('Wallet');
    await pass(1000);
    await tap('Add a card');
    await pass(1000);
  }

  test('that was entered just before the network dropped reaches the Wallet', async () => {
    const scene = await riderOnHome({ cards: 0 });
    await enterCard(scene, () => scene.link.set('cut'));
    expect(screen.getByText(/^We could not confirm your card yet/)).toBeOnTheScreen();
    await pass(20_000);
    await scene.setLink('up');
    await pass(20_000);
    expect(screen.getByText('Visa •••• 4242')).toBeOnTheScreen();
    expect(screen.queryByText(/^We could not confirm/)).toBeNull();
  });

  test('is not added twice', async () => {
    await enterCard(await riderOnHome());
    expect(screen.getByText('That card is already in your wallet')).toBeOnTheScreen();
    expect(screen.getAllByText('Visa •••• 4242')).toHaveLength(1);
  });
});

test('after three unpaid rides the rider is told before booking, and the Wallet says how to settle', async () => {
  const { rider, addPerson } = await riderOnHome({ cards: 0 });
  const driver = addPerson('driver');
  await meanwhile(async () => {
    await driver.api.goOnline({ fix: { ...station, heading: null, accuracyM: 5, ageMs: 0 } });
    for (let count = 0; count < 3; count++) {
      const quote = await rider.api.createQuote({ pickup: station, dropoff: hospital });
      const payment = { method: 'cash' } as const;
      await rider.api.bookRide({ quoteId: quote.id, vehicleType: 'car', payment, key: randomUUID() });
      const { id } = await driver.api.acceptOffer({ offerId: (await driver.api.getSnapshot()).offer!.id });
      const key = () => ({ rideId: id, key: randomUUID(), confirmed: true });
      await driver.api.markArrived(key());
      await driver.api.startTrip({ ...key(), pin: (await rider.api.getRide(key())).pin! });
      await driver.api.completeTrip(key());
      await driver.api.recordCash({ rideId: id, amount: 0 });
    }
  });
  await restartApp();
  await pass(1000);
  if (screen.queryByText('Done')) await tap('Done');
  await openOptions();
  expect(screen.queryByText(/is collected with this one/)).toBeNull();
  await tap('Settle balance');
  await pass(1000);
  expect(screen.getByText(/^You owe €13\.50/)).toBeOnTheScreen();
  expect(screen.getByText(/^Add a card to pay it here/)).toBeOnTheScreen();
});
