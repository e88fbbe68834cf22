import { fakePlaces } from '@ride/client/testing';
import { encodeLine, shifted, stopAt } from '@ride/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-maps';

import { buildSettings } from '@/constants/build-settings';

import { launchApp, moveTo, pass, phone, tap } from '../support/app';
import { emit, reading } from '../support/phone';

const { station, gym, mall } = fakePlaces;
const quoted = () => phone.server.calls.findLast(({ name }) => name === 'createQuote')?.input;
const map = () => screen.getAllByTestId('google-map').at(-1)!;
const regionAt = ({ lat, lng }) => ({ latitude: lat, longitude: lng, longitudeDelta: 0.005 });
const dottedLines = () => screen.UNSAFE_queryAllByType(Polyline).filter(({ props }) => props.lineDashPattern);

beforeEach(() => void (buildSettings.hasMapsKey = true));
afterEach(() => void (buildSettings.hasMapsKey = false));

async function openHome() {
  const rider = phone.server.addUser();
  await rider.api.addPlace({ label: 'Gym', ...stopAt(gym) });
  await launchApp(rider);
}

async function restAt(point) {
  fireEvent(map(), 'regionChangeComplete', regionAt(point));
  await pass(100);
}

async function openPin() {
  await openHome();
  await tap('Where to?');
  await tap('Set on map');
  await pass(100);
}

test('a position that is 3 km vague is no pickup, and the rider places the pin', async () => {
  await openHome();
  const { coords, timestamp } = reading(station);
  await act(async () => emit('position', { coords: { ...coords, accuracy: 3000 }, timestamp }));
  expect(screen.queryByText(stopAt(station).address)).toBeNull();
  expect(screen.getByText(/only roughly where you are/)).toBeOnTheScreen();

  await tap('Place the pin');
  await restAt(mall);
  await tap('Confirm pickup');
  expect(screen.getByLabelText('Pickup')).toHaveDisplayValue(/Lindetalcenter/);
});

test('a phone that stands still keeps its pickup, and one that has lost its position does not', async () => {
  await openHome();
  await pass(200_000);
  expect(screen.getByText(stopAt(station).address)).toBeOnTheScreen();

  phone.position = null;
  await pass(140_000);
  expect(screen.queryByText(stopAt(station).address)).toBeNull();
  expect(screen.getByText(/a few minutes old/)).toBeOnTheScreen();

  await moveTo(station);
  expect(screen.getByText(stopAt(station).address)).toBeOnTheScreen();
});

test('Confirm waits while the map glides, and then takes the point under the pin', async () => {
  await openPin();
  await restAt(gym);
  fireEvent(map(), 'regionChangeStart', regionAt(gym), { isGesture: true });
  await pass(100);
  await tap('Confirm drop-off');
  expect(quoted()).toBeUndefined();

  await restAt(mall);
  await tap('Confirm drop-off');
  expect(quoted()).toMatchObject({ dropoff: { lat: mall.lat, lng: mall.lng } });
});

test('a pin says how far it is from a road, and can’t be confirmed too far from one', async () => {
  await openPin();
  phone.server.interceptNext('namePoint', async (serve) => ({
    ...(await serve()),
    stopPoint: shifted(gym, 120, 0),
  }));
  await restAt(gym);
  expect(screen.getByText('120 m walk from the drop-off')).toBeOnTheScreen();
  expect(dottedLines()).toHaveLength(1);

  phone.server.interceptNext('namePoint', async (serve) => ({ ...(await serve()), stopPoint: null }));
  await restAt(mall);
  expect(screen.getByText(/No driver can stop near here/)).toBeOnTheScreen();
  await tap('Confirm drop-off');
  expect(quoted()).toBeUndefined();
});

test('the fares show the walk to where the route begins, and none where it ends at the door', async () => {
  await openHome();
  const polyline = encodeLine([shifted(station, 80, 0), gym]);
  phone.server.interceptNext('createQuote', async (serve) => {
    const quote = await serve();
    return { ...quote, options: quote.options.map((option) => ({ ...option, polyline })) };
  });
  await tap('Gym');
  expect(screen.getByRole('button', { name: '80 m walk to the pickup' })).toBeOnTheScreen();
  expect(screen.queryByText(/walk from the drop-off/)).toBeNull();
  expect(dottedLines()).toHaveLength(1);
});
