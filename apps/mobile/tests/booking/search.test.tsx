import { fakePlaces } from '@ride/client/testing';
import { stopAt } from '@ride/contract';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildSettings } from '@/constants/build-settings';

import { launchApp, pass, phone, setNetwork, tap, type } from '../support/app';

const { station, mall, gym } = fakePlaces;
const quoted = () => phone.server.calls.findLast(({ name }) => name === 'createQuote')?.input;

async function openSearch(rider = phone.server.addUser()) {
  await launchApp(rider);
  await tap('Where to?');
  return rider;
}

function delayNextSearch(ms: number) {
  phone.server.interceptNext(
    'searchPlaces',
    (serve) => new Promise((done) => setTimeout(() => done(serve()), ms)),
  );
}

test('a result shows its distance from the pickup, and leads to the fares', async () => {
  await openSearch();
  await type('Drop-off', ' LINDE ');
  expect(screen.getByText(/^2\.4\skm · Juri-Gagarin-Ring 1$/)).toBeOnTheScreen();

  await tap('Lindetalcenter');
  expect(quoted()).toEqual({ pickup: stopAt(station), dropoff: stopAt(mall) });
});

test('a late answer to an older query never replaces the newer one', async () => {
  await openSearch();
  delayNextSearch(3000);
  await type('Drop-off', 'linde');
  await type('Drop-off', 'sportp');
  await pass(4000);
  expect(screen.getByText('Sportpark')).toBeOnTheScreen();
  expect(screen.queryByText('Lindetalcenter')).toBeNull();
});

test('while an answer is awaited, only results that fit the new text stay', async () => {
  await openSearch();
  await type('Drop-off', 'linde');
  delayNextSearch(3000);
  await type('Drop-off', 'lindetal');
  expect(screen.getByText('Lindetalcenter')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Drop-off'), 'sportp');
  expect(screen.queryByText('Lindetalcenter')).toBeNull();
  expect(screen.queryByText(/Nothing found/)).toBeNull();
});

test('a search with no results says what to try', async () => {
  await openSearch();
  await type('Drop-off', 'xyzzy');
  expect(screen.getByText('Nothing found for “xyzzy”')).toBeOnTheScreen();
});

test('offline, saved places are still found, and results come once the network is back', async () => {
  const rider = phone.server.addUser();
  await rider.api.addPlace({ label: 'Büro', ...stopAt(gym) });
  await openSearch(rider);
  await setNetwork('down');
  await type('Drop-off', 'parkstrasse buro');
  expect(screen.getByText('Büro')).toBeOnTheScreen();

  await type('Drop-off', 'linde');
  expect(screen.getByText('Try again')).toBeOnTheScreen();
  await setNetwork('up');
  await pass(5000);
  expect(screen.getByText('Lindetalcenter')).toBeOnTheScreen();
});

test('swap exchanges pickup and drop-off', async () => {
  await openSearch();
  await type('Drop-off', 'linde');
  await tap('Lindetalcenter');
  await tap(/^From .* Change$/);
  await tap('Swap pickup and drop-off');
  await tap('See fares');
  expect(quoted()).toEqual({ pickup: stopAt(mall), dropoff: stopAt(station) });
});

test('a result is saved under a name without leaving Search', async () => {
  const rider = await openSearch();
  await type('Drop-off', 'sportp');
  await tap('Save Sportpark');
  await type('Name', 'Gym');
  await tap('Save');
  expect(rider.user.places).toMatchObject([{ label: 'Gym', ...stopAt(gym) }]);
  expect(screen.getByText('Gym')).toBeOnTheScreen();
});

test('the place where the rider stands is saved without typing its address', async () => {
  const rider = phone.server.addUser();
  await launchApp(rider);
  await tap('Save a place');
  await type('Name', 'Work');
  await tap('Current location');
  await tap('Save place');
  expect((await rider.api.listPlaces()).saved).toMatchObject([{ label: 'Work', ...stopAt(station) }]);
});

const estimate = {
  ...gym,
  name: 'Parkstraße 99',
  address: 'Oststadt',
  kind: 'address',
  approximate: true,
} as const;

test('without a map, an estimate still says that it is one, and can be booked', async () => {
  phone.server.state.places.push(estimate);
  await openSearch();
  await type('Drop-off', 'parkstraße 99');
  await tap(/^Approximate/);
  expect(quoted().dropoff).toEqual(stopAt(estimate));
});

test('a shortened link is answered with what to paste instead', async () => {
  await openSearch();
  phone.server.interceptNext('searchPlaces', async () => ({
    places: [],
    hint: { code: 'short_link', message: '' },
  }));
  await type('Drop-off', 'https://maps.app.goo.gl/AbC');
  expect(screen.getByText(/paste the coordinates or the plus code/)).toBeOnTheScreen();
  expect(screen.queryByText(/Nothing found/)).toBeNull();
});

test('without a map, Set on map is not offered', async () => {
  await openSearch();
  expect(screen.getByLabelText('Drop-off')).toBeOnTheScreen();
  expect(screen.queryByText('Set on map')).toBeNull();
});

describe('Set on map', () => {
  beforeEach(() => void (buildSettings.hasMapsKey = true));
  afterEach(() => void (buildSettings.hasMapsKey = false));

  async function restMapAt({ lat, lng }: { lat: number; lng: number }) {
    fireEvent(screen.getAllByTestId('google-map').at(-1)!, 'regionChangeComplete', {
      latitude: lat,
      longitude: lng,
      longitudeDelta: 0.005,
    });
    await pass(100);
  }

  test('an estimate leads to the pin, and keeps its number where that is corrected', async () => {
    phone.server.state.places.push(estimate);
    await openSearch();
    await type('Drop-off', 'parkstraße 99');
    await tap(/^Approximate/);
    expect(screen.getByText('Is the pin right?')).toBeOnTheScreen();
    expect(quoted()).toBeUndefined();
    const pin = { lat: gym.lat + 0.0005, lng: gym.lng };
    await restMapAt(pin);
    await tap('Confirm drop-off');
    expect(quoted().dropoff).toEqual({ address: 'Parkstraße 99, Oststadt', ...pin });
  });

  test('a saved place is set on the map, and keeps the name that was typed before', async () => {
    const rider = phone.server.addUser();
    await launchApp(rider);
    await tap('Save a place');
    await type('Name', 'Allotment');
    await tap('Set on map');
    const pin = { lat: 53.5504, lng: 13.2533 };
    await restMapAt(pin);
    await tap('Confirm place');
    await tap('Save place');
    expect(rider.user.places).toMatchObject([{ label: 'Allotment', ...pin }]);
  });

  test('the pin names the address under it, keeps its own point, and is refused outside the city', async () => {
    await openSearch();
    await type('Drop-off', 'x');
    await tap('Clear');
    await tap('Set on map');
    await pass(100);
    expect(screen.getByText('Hauptbahnhof')).toBeOnTheScreen();
    expect(screen.getByText('Move the map to place the pin.')).toBeOnTheScreen();
    await restMapAt({ lat: 48.137, lng: 11.575 });
    await tap('Confirm drop-off');
    expect(quoted()).toBeUndefined();

    const pin = { lat: 53.5504, lng: 13.2533 };
    await restMapAt(pin);
    expect(screen.getByText('Sportpark')).toBeOnTheScreen();
    await tap('Confirm drop-off');
    expect(quoted()).toEqual({ pickup: stopAt(station), dropoff: { ...stopAt(gym), ...pin } });

    await tap('Back');
    expect(screen.getByLabelText('Drop-off')).toHaveDisplayValue('Sportpark');
  });
});
