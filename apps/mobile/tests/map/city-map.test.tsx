import { encodeLine, shifted } from '@ride/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { CityMap } from '@/components/map/city-map';
import type { TrackingSource } from '@/components/map/map-props';
import { buildSettings } from '@/constants/build-settings';

const mockGoogle = { rendered: jest.fn(), moved: jest.fn(), markerRendered: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle, useState } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MapView({ ref, ...props }: { ref: unknown }) {
      mockGoogle.rendered();
      useImperativeHandle(ref, () => ({ animateCamera: mockGoogle.moved, setCamera: mockGoogle.moved }));
      return <View {...props} />;
    },
    Marker: (props: { testID: string }) => {
      mockGoogle.markerRendered(props.testID);
      return <View {...props} />;
    },
    Polyline: function Polyline(props: { coordinates: unknown }) {
      const [firstCoordinates] = useState(props.coordinates);
      return <View testID="stroke" {...props} firstCoordinates={firstCoordinates} />;
    },
  };
});

const station = { lat: 53.562, lng: 13.2614 };
const north = (metres: number, heading = 0) => ({ ...shifted(station, metres, 0), heading });
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const google = () => screen.getByTestId('google-map');
const marker = () => screen.getByTestId('tracked-vehicle').props;
const cameraLatitude = () => mockGoogle.moved.mock.lastCall[0].center.latitude;

function showTrip(first: ReturnType<TrackingSource['read']>) {
  const store = createStore(() => first);
  const source = { subscribe: store.subscribe, read: store.getState };
  render(<CityMap camera={{ frame: [station] }} pickup={station} tracked={{ vehicleType: 'car', source }} />);
  return (fix: ReturnType<typeof north>) => act(() => store.setState({ fix }));
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(mockGoogle).forEach((mock) => mock.mockClear());
  buildSettings.hasMapsKey = true;
});
afterEach(() => jest.useRealTimers());

test('without a Google Maps key the map is never mounted, and positions show as text', async () => {
  buildSettings.hasMapsKey = false;
  const report = showTrip({ fix: north(0), polyline: null });
  report({ lat: 53.57, lng: 13.27, heading: 0 });
  await wait(0);

  expect(mockGoogle.rendered).not.toHaveBeenCalled();
  expect(screen.getByText('53.56200, 13.26140')).toBeTruthy();
  expect(screen.getByTestId('tracked-vehicle')).toHaveTextContent('53.57000, 13.27000');
});

test('fixes that come before the map is ready leave the marker and the camera on the newest', async () => {
  const report = showTrip({ fix: null, polyline: null });
  report(north(300));
  report(north(400));
  await wait(4000);
  expect(mockGoogle.moved).not.toHaveBeenCalled();

  fireEvent(google(), 'mapReady');
  expect(google().props.provider).toBe('google');
  expect(marker().coordinate.latitude).toBeCloseTo(north(400).lat, 7);
  expect(cameraLatitude()).toBeCloseTo(north(200).lat, 3);
});

test('from a heading of 359° to 1° the marker turns 2°', async () => {
  const report = showTrip({ fix: north(0, 359), polyline: null });
  report(north(20, 1));
  for (let frame = 0; frame < 30; frame++) {
    await wait(50);
    expect(Math.abs(marker().rotation - 360)).toBeLessThanOrEqual(1);
  }
  expect(marker().rotation).toBeCloseTo(361);
});

test('a location event renders the marker and the route, and not the map or its pins', async () => {
  const report = showTrip({ fix: north(500), polyline: encodeLine([north(500), station]) });
  fireEvent(google(), 'mapReady');
  await wait(3000);
  mockGoogle.rendered.mockClear();
  mockGoogle.markerRendered.mockClear();

  report(north(450));
  await wait(4000);

  expect(mockGoogle.rendered).not.toHaveBeenCalled();
  expect(new Set(mockGoogle.markerRendered.mock.calls.flat())).toEqual(new Set(['tracked-vehicle']));
  expect(screen.getAllByTestId('stroke')[0].props.coordinates[0].latitude).toBeCloseTo(north(450).lat, 5);
});

test('Android restores a covered map’s lines as they were first drawn, so they are mounted anew', () => {
  const map = (metres: number) => (
    <CityMap camera={{ centre: station }} lines={[{ polyline: encodeLine([station, north(metres)]) }]} />
  );
  const restoredEnd = () => screen.getAllByTestId('stroke')[0].props.firstCoordinates[1].latitude;
  render(map(100));
  screen.rerender(map(900));
  fireEvent(google(), 'mapReady');
  expect(restoredEnd()).toBeCloseTo(north(100).lat, 5);

  fireEvent(google(), 'mapReady');
  expect(restoredEnd()).toBeCloseTo(north(900).lat, 5);
});

test('the camera follows until the user pans, and again with a new key', () => {
  const onUserPan = jest.fn();
  const map = (metres: number, key = 0) => (
    <CityMap camera={{ centre: north(metres), key }} onUserPan={onUserPan} />
  );
  render(map(0));
  fireEvent(google(), 'mapReady');
  fireEvent(google(), 'regionChangeStart', {}, { isGesture: false });
  screen.rerender(map(100));
  expect(cameraLatitude()).toBe(north(100).lat);

  fireEvent(google(), 'regionChangeStart', {}, { isGesture: true });
  screen.rerender(map(200));
  expect(onUserPan).toHaveBeenCalledTimes(1);
  expect(cameraLatitude()).toBe(north(100).lat);

  screen.rerender(map(200, 1));
  expect(cameraLatitude()).toBe(north(200).lat);
});

test('the centre is reported when the map comes to rest', () => {
  const onCentreChange = jest.fn();
  render(<CityMap camera={{ centre: station }} centrePin="pickup" onCentreChange={onCentreChange} />);
  fireEvent(google(), 'regionChangeComplete', { latitude: 53.5, longitude: 13.3, longitudeDelta: 0.01 });
  expect(onCentreChange).toHaveBeenCalledWith({ lat: 53.5, lng: 13.3 });
});

test('nearby vehicles keep their markers, in the same order, when the list comes in another order', async () => {
  const map = (...metres: number[]) => (
    <CityMap
      camera={{ centre: station }}
      nearby={metres.map((m) => ({ ...north(m), vehicleType: 'bike' }))}
    />
  );
  const latitudes = () =>
    screen.getAllByTestId('nearby-vehicle').map(({ props }) => props.coordinate.latitude);
  render(map(0, 1000));
  screen.rerender(map(1050, 50));
  expect(latitudes()).toEqual([north(0).lat, north(1000).lat]);
  await wait(4000);
  expect(latitudes()).toEqual([expect.closeTo(north(50).lat, 7), expect.closeTo(north(1050).lat, 7)]);
});
