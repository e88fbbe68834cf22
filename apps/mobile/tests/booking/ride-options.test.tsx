import { Unreachable } from '@ride/client';
import { type FakePerson, fakePlaces } from '@ride/client/testing';
import { Refusal, stopAt, timing } from '@ride/contract';
import { screen } from '@testing-library/react-native';

import { t } from '@/locales/i18n';
import { errorMessage } from '@/utils/error-message';

import {
  launchApp,
  meanwhile,
  pass,
  phone,
  quitApp,
  restartApp,
  setNetwork,
  tap,
  tellNetInfo,
} from '../support/app';

const bookLabel = /^Book/;
const book = () => screen.getByRole('button', { name: bookLabel });
const card = (name: RegExp) => screen.getByRole('radio', { name });
const rides = () => [...phone.server.state.rides.values()].map(({ ride }) => ride);
const visa = { id: 'visa', brand: 'Visa', last4: '4242', isDefault: true, declines: false };
const decliningVisa = { ...visa, last4: '0002', declines: true };

/** A rider with a saved place, 5 km and 12 minutes away: 2.10 by bike and 9.15 by car. */
function returningRider(user: Partial<FakePerson['user']> = {}) {
  const { state } = phone.server;
  Object.assign(state.fareTables.bike, { base: 50, perKm: 20, perMin: 5, minimum: 100, cancelFee: 150 });
  Object.assign(state.fareTables.car, { base: 200, perKm: 95, perMin: 20, minimum: 450 });
  state.tripSize = { distanceM: 5000, durationS: 720 };
  const rider = phone.server.addUser();
  Object.assign(rider.user, { places: [{ id: 'work', label: 'Work', ...stopAt(fakePlaces.mall) }] }, user);
  return rider;
}

async function openOptions(rider = returningRider()) {
  await launchApp(rider);
  await tap('Work');
  await pass(100);
}

function refuseNext(route: 'createQuote' | 'startCardSetup', refusal: Refusal) {
  phone.server.interceptNext(route, () => {
    throw refusal;
  });
  return errorMessage(refusal, t);
}

describe('fares', () => {
  test.each([
    ['JPY', '¥100'],
    ['EUR', '€1.00'],
  ])('AC2 a 1 km, 2 min route shows the minimum of 100 on the bike card, in %s', async (currency, shown) => {
    const rider = returningRider();
    phone.server.state.city.currency = currency;
    phone.server.state.tripSize = { distanceM: 1000, durationS: 120 };
    await openOptions(rider);
    expect(card(/^Bike/)).toHaveTextContent(shown, { exact: false });
    expect(book()).toHaveTextContent(`Book bike · ${shown}`);
  });

  test('each card tells its own wait, and says so when no driver is near', async () => {
    phone.server.addDriver({ vehicleType: 'car', onlineAt: fakePlaces.gym });
    await openOptions();
    expect(card(/^Bike, €2\.10, 1 seat, No driver nearby, 12 min trip, Cheaper$/)).toBeChecked();
    expect(screen.getByText(/^Bike: no driver is near. You can still book/)).toBeOnTheScreen();

    await tap(/^Car, /);
    expect(card(/^Car, €9\.15, \d seats, \d+ min away, arrive .+, Quicker$/)).toBeChecked();
    expect(screen.queryByText(/You can still book/)).toBeNull();
    expect(screen.getByText('Never more than €10.98')).toBeOnTheScreen();
  });

  test('credit from an earlier ride shows before booking', async () => {
    await openOptions(returningRider({ credit: 91 }));
    expect(screen.getByText('Your €0.91 of credit is used for this ride.')).toBeOnTheScreen();
  });

  test('the breakdown shows every line, the surge and its reason, the cap, the fee and a balance due', async () => {
    phone.server.state.demand = { openRequests: 5, idleDrivers: 2 };
    await openOptions(returningRider({ balanceDue: 300 }));
    expect(screen.getByText(/€3\.00 from an earlier ride/)).toBeOnTheScreen();
    await tap('Fare details');
    for (const line of [
      /^Base fare: €0\.50/,
      /^Distance: €1\.00/,
      /^Time: €0\.60/,
      /^Surge ×1\.5: €1\.05/,
      /^Estimate: €3\.15/,
      /^Balance from an earlier ride: €3\.00/,
    ])
      expect(screen.getByLabelText(line)).toBeOnTheScreen();
    expect(screen.getAllByText('Never more than €6.78 with your balance')).not.toHaveLength(0);
    expect(screen.getByText(/waiting \(5\) than drivers are free \(2\)/)).toBeOnTheScreen();
    expect(screen.getByText(/After that it costs €1\.50/)).toBeOnTheScreen();
  });

  test.each([true, false])(
    'the breakdown says whether the time allows for a busy hour: %s',
    async (busyHour) => {
      phone.server.state.busyHour = busyHour;
      await openOptions();
      await tap('Fare details');
      expect(screen.queryAllByText(/allows for a busy hour/)).toHaveLength(Number(busyHour));
    },
  );

  test('the breakdown gives the distance finely enough to check it against the rate', async () => {
    const rider = returningRider();
    phone.server.state.tripSize = { distanceM: 4843, durationS: 720 };
    await openOptions(rider);
    await tap('Fare details');
    expect(screen.getByLabelText('Distance: €0.97, 4.843 km at €0.20 per km')).toBeOnTheScreen();
  });

  test('Book waits while the fares are worked out', async () => {
    phone.server.interceptNext('createQuote', async (serve) => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      return serve();
    });
    await openOptions();
    expect(screen.getByLabelText('Working out your fares')).toBeOnTheScreen();
    expect(book()).toBeDisabled();
    await pass(2000);
    expect(book()).toBeEnabled();
  });

  test('a trip that is refused says why, and offers other places', async () => {
    const reason = refuseNext('createQuote', new Refusal('no_route'));
    await openOptions();
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(book()).toBeDisabled();
    await tap('Change places');
    expect(screen.getByText('Plan your ride')).toBeOnTheScreen();
  });
});

describe('a quote that runs out', () => {
  test('is renewed by itself, and a tap just as the price changes books nothing', async () => {
    await openOptions();
    phone.server.state.demand = { openRequests: 5, idleDrivers: 2 };
    await pass(timing.quoteMs - timing.requestTimeoutMs);
    expect(screen.getByText('The price has changed from €2.10 to €3.15.')).toBeOnTheScreen();
    await tap(bookLabel);
    expect(rides()).toEqual([]);

    await pass(2000);
    await tap(bookLabel);
    expect(rides()).toMatchObject([{ estimate: { total: 315 } }]);
  });

  test('is replaced when the server refuses it, and the new price needs its own tap', async () => {
    await openOptions();
    phone.server.state.quotes.clear();
    phone.server.state.demand = { openRequests: 5, idleDrivers: 2 };
    await tap(bookLabel);
    await pass(2000);
    expect(screen.getByText(/price had expired|price has changed/)).toBeOnTheScreen();
    expect(book()).toHaveTextContent('Book bike · €3.15');
    expect(rides()).toEqual([]);

    await tap(bookLabel);
    expect(rides()).toMatchObject([{ estimate: { total: 315 } }]);
  });

  test('is taken off the screen when it cannot be renewed', async () => {
    await openOptions();
    phone.server.state.quotes.clear();
    const reason = refuseNext('createQuote', new Refusal('too_many_requests'));
    await tap(bookLabel);
    await pass(100);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.queryByText(/€2\.10|price had expired/)).toBeNull();
    expect(book()).toBeDisabled();

    await tap(t('common.retry'));
    expect(book()).toBeEnabled();
  });
});

describe('booking', () => {
  test('a returning rider books a saved place in two taps from Home', async () => {
    await launchApp(returningRider({ cards: [visa] }));
    await tap('Work');
    await tap(bookLabel);
    expect(rides()).toMatchObject([
      { status: 'requested', vehicleType: 'bike', dropoff: stopAt(fakePlaces.mall), card: { last4: '4242' } },
    ]);
    expect(screen.queryByRole('button', { name: bookLabel })).toBeNull();
  });

  test('a build with no map shows the trip as text, and still books', async () => {
    await openOptions();
    expect(screen.getByTestId('map-stand-in')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^From Hauptbahnhof.* to Lindetalcenter/)).toBeOnTheScreen();
    await tap(/^Car, /);
    await tap(bookLabel);
    expect(rides()).toMatchObject([{ vehicleType: 'car', paymentMethod: 'cash', estimate: { total: 915 } }]);
  });

  test('AC11 with the network off, Book is disabled and the offline banner shows', async () => {
    await openOptions();
    await setNetwork('down');
    expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
    expect(book()).toBeDisabled();
    await tap(bookLabel);

    await setNetwork('up');
    await pass(5000);
    expect(rides()).toEqual([]);
    expect(screen.queryByTestId('offline-banner')).toBeNull();
    expect(book()).toBeEnabled();
  });

  test('Book is disabled when only the system says offline, and not when it does not know', async () => {
    await openOptions();
    await tellNetInfo(null);
    expect(book()).toBeEnabled();
    await tellNetInfo(false);
    expect(book()).toBeDisabled();
  });

  test('Book is disabled when only the server is out of reach, until it answers again', async () => {
    await openOptions();
    await meanwhile(() => phone.server.setNetwork('down'));
    await tap(bookLabel);
    expect(screen.getByTestId('offline-banner')).toBeOnTheScreen();
    expect(book()).toBeDisabled();

    await meanwhile(() => phone.server.setNetwork('up'));
    await pass(10_000);
    expect(book()).toBeEnabled();
  });

  test('a booking whose reply was lost is found after a restart', async () => {
    await openOptions();
    phone.server.sockets.at(-1)!.swallowing = true;
    phone.server.interceptNext('bookRide', (serve) => {
      serve();
      throw new Unreachable();
    });
    await tap(bookLabel);
    expect(screen.getByText(/could not confirm your booking/)).toBeOnTheScreen();

    await restartApp();
    expect(screen.queryByLabelText('Work')).toBeNull();
    expect(rides()).toMatchObject([{ status: 'requested' }]);
  });

  test('Book tapped again after a lost reply and a restart gives one ride', async () => {
    await openOptions(returningRider({ cards: [visa] }));
    let arrive = () => {};
    phone.server.interceptNext('bookRide', (serve) => {
      arrive = () => void serve();
      throw new Unreachable();
    });
    await tap(bookLabel);
    await quitApp();
    await launchApp();
    await tap('Work');
    // The first request lands only now, unheard by the app.
    phone.server.sockets.at(-1)!.swallowing = true;
    await meanwhile(arrive);
    await tap(bookLabel);

    const keys = phone.server.calls
      .filter(({ name }) => name === 'bookRide')
      .map(({ input }) => (input as { key: string }).key);
    expect(keys).toEqual([expect.any(String), keys[0]]);
    expect(rides()).toMatchObject([{ status: 'requested' }]);
    expect(screen.queryByRole('button', { name: bookLabel })).toBeNull();
  });
});

describe('paying', () => {
  test('a declined card offers cash, and keeps the trip', async () => {
    await openOptions(returningRider({ cards: [decliningVisa] }));
    await tap(/^Car, /);
    await tap(bookLabel);
    const declined = errorMessage(new Refusal('card_declined'), t);
    expect(screen.getByText(declined)).toBeOnTheScreen();
    expect(rides()).toEqual([]);

    await tap('Pay with cash');
    expect(screen.queryByText(declined)).toBeNull();
    await tap(bookLabel);
    expect(rides()).toMatchObject([
      { vehicleType: 'car', paymentMethod: 'cash', dropoff: stopAt(fakePlaces.mall) },
    ]);
  });

  test('a declined card can be replaced by one added from the picker', async () => {
    await openOptions(returningRider({ cards: [decliningVisa] }));
    await tap(bookLabel);
    await tap('Use another card');
    await tap('Add a card');
    expect(screen.getByLabelText(/^Payment: .*4242/)).toBeOnTheScreen();
    await tap(bookLabel);
    expect(rides()).toMatchObject([{ card: { last4: '4242' } }]);
  });

  test('the picker says why a card could not be added', async () => {
    await openOptions();
    const reason = refuseNext('startCardSetup', new Refusal('too_many_requests'));
    await tap(/^Payment: /);
    await tap('Add a card');
    await pass(20_000);
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });
});
