import { Unreachable } from '@ride/client';
import { fakePlaces } from '@ride/client/testing';
import { shifted, utcOffsetsOf } from '@ride/contract';
import { fireEvent, screen } from '@testing-library/react-native';

import { book, callsOf, driveTo, goOnline, pickup } from '../driver/scenes';
import { meanwhile, pass, phone, restartApp, setAppState, setNetwork, tap, type } from '../support/app';
import { emit, reading } from '../support/phone';
import { riderAt } from './scenes';

const bubbles = () =>
  screen.queryAllByTestId('message').map(({ props }) => props['aria-label'].replace(/\. \d.*?( · |$)/, '$1'));
const onServer = async (person, rideId) => (await person.api.listMessages({ rideId })).messages;
const alerts = () =>
  phone.notifications.filter(({ title }) => /^(Message|Nachricht) /.test(title)).map(({ body }) => body);

let sent = 0;
const receive = (from, rideId, content) =>
  meanwhile(() => from.api.sendMessage({ rideId, key: `message-${++sent}`, ...content }));

async function open(name: string | RegExp = /^Message(, \d unread)?$/) {
  await pass(1000);
  await tap(name);
  await pass(1000);
}

async function write(text) {
  await type('Your message', text);
  await tap('Send');
}

test('a message shows over the map, is marked as seen when opened, and the answer is seen in turn', async () => {
  const { driver, rideId } = await riderAt('matched');
  await receive(driver, rideId, { text: 'Blue door?' });
  expect(screen.getByLabelText('Message, 1 unread')).toBeOnTheScreen();
  expect(await onServer(driver, rideId)).toMatchObject([{ seenAt: null }]);

  await open('Message from Jonas Weber: Blue door?');
  await write('Yes, ring 0171 2345678');
  expect(bubbles()).toEqual(['Jonas Weber: Blue door?', 'You: Yes, ring ••• · Sent']);
  expect(await onServer(driver, rideId)).toMatchObject([{ seenAt: expect.any(Number) }, { seenAt: null }]);
  await meanwhile(() => driver.api.markMessagesSeen({ rideId, upTo: 9 }));
  expect(bubbles().at(-1)).toBe('You: Yes, ring ••• · Seen');
  expect(alerts()).toEqual(['Blue door?']);
  expect(callsOf('listMessages')).toEqual([]);
});

test('a phrase arrives in the reader’s language', async () => {
  phone.language = 'de';
  const { driver, rideId } = await riderAt('matched');
  await receive(driver, rideId, { phrase: 'where_are_you' });
  expect(screen.getByText('Wo bist du?')).toBeOnTheScreen();
  expect(alerts()).toEqual(['Wo bist du?']);
});

test('messages written offline outlive a restart and a lost reply, and arrive once and in order', async () => {
  const { driver, rideId } = await riderAt('matched');
  await setNetwork('down');
  await open();
  await write('One');
  await tap('I’m coming now');
  await tap('I’m coming now');
  await write('Three');
  expect(bubbles()).toEqual(['One', 'I’m coming now', 'Three'].map((text) => `You: ${text} · Not sent yet`));
  await receive(driver, rideId, { text: 'Meanwhile' });

  await restartApp();
  phone.server.interceptNext('sendMessage', (serve) => {
    serve();
    throw new Unreachable();
  });
  await setNetwork('up');
  await pass(6000);
  expect((await onServer(driver, rideId)).map(({ text }) => text)).toEqual([
    'Meanwhile',
    'One',
    'I’m coming now',
    'Three',
  ]);
  await restartApp();
  await open();
  expect(bubbles()).toHaveLength(4);
  expect(alerts()).toEqual(['Meanwhile']);
});

test('a message that waited offline does not reach the next driver, and the rider is told', async () => {
  const { driver, rideId } = await riderAt('matched');
  await receive(driver, rideId, { text: 'From the first' });
  await setNetwork('down');
  await open();
  await write('For the first');
  const second = phone.server.addDriver({ onlineAt: fakePlaces.station, account: { name: 'Ayla Demir' } });
  await driver.api.cancelRide({ rideId, key: 'cancel-key', reason: 'other' });
  await second.api.acceptOffer({ offerId: (await second.api.getSnapshot()).offer!.id });
  await setNetwork('up');
  await pass(2000);
  expect(screen.getByText('“For the first” could not be delivered.')).toBeOnTheScreen();
  expect(await onServer(second, rideId)).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Ayla Demir' })).toBeOnTheScreen();
  expect(bubbles()).toEqual([]);
});

test('a conversation left open on a locked phone marks nothing as seen, and its notification leads back', async () => {
  const { driver, rideId } = await riderAt('matched');
  await open();
  await setAppState('background');
  await receive(driver, rideId, { phrase: 'at_pickup' });
  expect(await onServer(driver, rideId)).toMatchObject([{ seenAt: null }]);
  await setAppState('active');
  expect(await onServer(driver, rideId)).toMatchObject([{ seenAt: expect.any(Number) }]);

  await tap('Back');
  expect(bubbles()).toEqual([]);
  await meanwhile(() => emit('notificationTap', { notification: { request: { identifier: 'message' } } }));
  expect(bubbles()).toHaveLength(1);
});

test('a moving driver has only the phrases, and gets their typed text back on stopping', async () => {
  const { rider, rideId } = await driveTo('matched');
  const moveAt = (speed) => {
    const { coords, timestamp } = reading(pickup);
    return meanwhile(() => emit('position', { coords: { ...coords, speed }, timestamp }));
  };
  await open();
  await type('Your message', 'Half a sent');
  await moveAt(9);
  expect(screen.queryByLabelText('Your message')).toBeNull();
  await tap('I’m on my way');
  expect(await onServer(rider, rideId)).toMatchObject([{ from: 'driver', phrase: 'on_my_way' }]);
  await moveAt(0);
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Half a sent');
});

test('a driver whose browser reports no speed is moving when their position is, beyond its error', async () => {
  await driveTo('matched');
  await open();
  async function passThrough(metresNorth) {
    for (const metres of metresNorth) {
      await pass(1000);
      const { coords, timestamp } = reading(shifted(pickup, metres, 0));
      await meanwhile(() =>
        emit('position', { coords: { ...coords, accuracy: 15, speed: null }, timestamp }),
      );
    }
  }
  await passThrough([0, 9, -6, 12, 0, -4, 0]);
  expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
  await passThrough([10, 20, 30, 40, 50]);
  expect(screen.queryByLabelText('Your message')).toBeNull();
  await passThrough([50, 50, 50, 50, 50, 50]);
  expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
});

test('without a masked route, Call says so and leads to the messages', async () => {
  await riderAt('matched');
  await open('Call');
  expect(screen.getByText('Call unavailable. Send a message instead.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
});

test('the driver reads the note only after accepting', async () => {
  await goOnline();
  const { ride } = await book();
  ride().note = 'North gate, red jacket';
  expect(screen.queryByText(/North gate/)).toBeNull();
  await tap('Accept');
  expect(screen.getByText('Rider’s note: North gate, red jacket')).toBeOnTheScreen();
});

test('a note goes with the booking, and with its retry', async () => {
  await riderAt('requested', { driverOnline: false });
  for (const label of ['Add a note', 'Note added']) {
    await pass(121_000);
    await open(label);
    if (label === 'Add a note') fireEvent.changeText(screen.getByLabelText('How to find you'), 'North gate');
    await open('Done');
    await open(/^Retry/);
    expect(screen.getByText('Your note: North gate')).toBeOnTheScreen();
  }
});

test('a rider sees the colour and the number of trips, and on a bike is reminded of the helmet', async () => {
  const { ride } = await riderAt('matched');
  expect(screen.getByText('Silver · Toyota Corolla')).toBeOnTheScreen();
  expect(screen.queryByText(/helmet/)).toBeNull();
  Object.assign(ride(), { vehicleType: 'bike', driver: { ...ride().driver, trips: 128 } });
  await restartApp();
  expect(screen.getByText('128 trips')).toBeOnTheScreen();
  expect(screen.getByText(/Wear a helmet/)).toBeOnTheScreen();
});

test('times are the city’s on a phone that does not know its zone', async () => {
  jest.setSystemTime(Date.UTC(2026, 6, 1, 9, 30));
  const { state } = phone.server;
  // This Node knows Kyiv, so the name is one that no system has.
  state.city = {
    ...state.city,
    timeZone: 'Europe/Unheard_Of',
    utcOffsets: utcOffsetsOf('Europe/Kyiv', Date.now()),
  };
  const { driver, rideId, held } = await riderAt('matched');
  await receive(driver, rideId, { text: 'Hello' });
  held().messages.get(driver.id)![0].sentAt = Date.now();
  await open();
  expect(screen.getByText(/^12:30/)).toBeOnTheScreen();
});
