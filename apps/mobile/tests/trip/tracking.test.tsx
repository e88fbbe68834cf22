import { screen } from '@testing-library/react-native';

import * as appText from '@/components/common/app-text';
import * as mapPanel from '@/components/common/map-panel';
import * as cityMap from '@/components/map/city-map';

import { pass, restartApp, setNetwork, tap } from '../support/app';
import { activeStatuses, northOfPickup, riderAt } from './scenes';

const headlines = {
  requested: 'Finding you a car',
  matched: /^Pickup in /,
  driver_arrived: 'Your driver is here',
  in_progress: / to go$/,
};
const shownAs = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
const minutesToPickup = () => Number(/\d+/.exec(screen.getByText(headlines.matched).props.children)![0]);

test('AC6 the marker follows each move of the driver, and the ETA shrinks', async () => {
  const { ride, ping } = await riderAt('matched');
  expect(screen.getByText(ride().driver!.name)).toBeVisible();
  expect(screen.getByText(ride().driver!.plate)).toBeVisible();

  let before = Infinity;
  for (const metres of [2000, 1200, 400]) {
    await pass(3000);
    await ping(northOfPickup(metres));
    expect(screen.getByTestId('tracked-vehicle')).toHaveTextContent(shownAs(northOfPickup(metres)));
    expect(minutesToPickup()).toBeLessThan(before);
    before = minutesToPickup();
  }
});

test('a driver at the door is arriving now, not 0 m away', async () => {
  const { ping } = await riderAt('matched');
  await ping(northOfPickup(0));
  expect(screen.getByText('Arriving now')).toBeVisible();
  expect(screen.getByText('Meet at Hauptbahnhof')).toBeVisible();
});

test('a position older than 10 s shows its age, and stays on the map while offline', async () => {
  const { ping } = await riderAt('matched');
  await ping(northOfPickup(1500));
  await pass(9000);
  expect(screen.queryByText(/position is from/)).toBeNull();
  await setNetwork('down');
  await pass(6000);
  expect(screen.getByText(/^Driver’s position is from 1[45] s ago$/)).toBeVisible();
  expect(screen.getByTestId('tracked-vehicle')).toHaveTextContent(shownAs(northOfPickup(1500)));

  await setNetwork('up');
  await pass(5000);
  await ping(northOfPickup(1300));
  expect(screen.queryByText(/position is from/)).toBeNull();
});

test('a location event draws only the vehicle and the ETA again', async () => {
  const texts = jest.spyOn(appText, 'AppText');
  const frames = [jest.spyOn(cityMap, 'CityMap'), jest.spyOn(mapPanel, 'MapPanel')];
  const { ping } = await riderAt('matched');
  for (const spy of [texts, ...frames]) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }

  await ping(northOfPickup(1000));
  for (const spy of frames) expect(spy).not.toHaveBeenCalled();
  expect(new Set(texts.mock.calls.map(([{ children }]) => children))).toEqual(
    new Set([
      'Car',
      shownAs(northOfPickup(1000)),
      expect.stringMatching(headlines.matched),
      expect.stringMatching(/ · Meet at /),
    ]),
  );
});

test.each(activeStatuses)('a %s ride and its PIN come back after leaving it or a restart', async (status) => {
  const { ride } = await riderAt(status);
  function expectTheRide() {
    expect(screen.getByText(headlines[status])).toBeVisible();
    if (status === 'matched' || status === 'driver_arrived')
      expect(screen.getByLabelText(`Your PIN is ${[...ride().pin!].join(' ')}`)).toBeVisible();
    else expect(screen.queryByTestId('ride-pin')).toBeNull();
  }
  expectTheRide();

  await tap('Back');
  await tap(/^Wallet/);
  expect(screen.queryByText(/^Cancel · /)).toBeNull();
  await tap(/Back to your ride/);
  expectTheRide();

  await pass(2000);
  await restartApp();
  expectTheRide();
});
