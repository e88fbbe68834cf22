import { limits, shifted } from '@ride/contract';
import { expect, test } from 'vitest';
import { driverAt, fixAt, hospital, market, startRideServer, station } from '@ride/test-kit/ride-steps';

const marker = { lat: 53.57, lng: 13.261 };
/** On its south and north side, 80 m apart. */
const behindMarker = [shifted(marker, -40, -20), shifted(marker, 40, 20)];

test('no quote or list of markers tells where behind their marker an idle driver is', async () => {
  const server = await startRideServer();
  const driver = await driverAt(server, marker);
  const { api } = await server.rider();
  // The last two have the marker just inside the radius of the surge, and of the list.
  const onEdges = [limits.surgeRadiusM, limits.matchRadiiM[0]].map((radiusM) =>
    shifted(marker, 10 - radiusM, 0),
  );
  const askFrom = async ({ lat, lng }) => ({
    ...(await api.listNearby({ lat, lng })),
    options: (await api.createQuote({ pickup: { address: 'Here', lat, lng }, dropoff: hospital })).options,
  });

  const answers = [];
  for (const position of behindMarker) {
    await driver.link!.ping({ fixes: [fixAt(position, { heading: 0 })] });
    answers.push(await Promise.all([station, market, ...onEdges].map(askFrom)));
  }
  expect(answers[1]).toEqual(answers[0]);
  expect(answers[0].map(({ vehicles }) => vehicles.length)).toEqual([1, 1, 1, 1]);
  expect(answers[0].map(({ options }) => options[1].idleDrivers)).toEqual([1, 1, 1, 0]);
});

test('a marker follows its driver, is hidden from them, and goes when they do', async () => {
  const server = await startRideServer();
  const driver = await driverAt(server, hospital);
  const { api } = await server.rider();
  await driver.link!.ping({ fixes: [fixAt(behindMarker[0])] });
  expect((await api.listNearby(marker)).vehicles).toMatchObject([marker]);
  expect((await driver.api.listNearby(marker)).vehicles).toEqual([]);
  const own = await driver.api.createQuote({ pickup: station, dropoff: hospital });
  expect(own.options[1]).toMatchObject({ idleDrivers: 0, pickupEtaS: null });

  await driver.api.goOffline();
  await server.settle();
  expect((await api.listNearby(marker)).vehicles).toEqual([]);
});
