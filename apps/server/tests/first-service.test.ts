import path from 'node:path';
import { openBundledCity } from '@ride/city';
import { startingFareTable, vehicleTypes } from '@ride/contract';
import { expect, test } from 'vitest';
import { stepsLeft } from '../src/cli/steps-left';
import { book, startRideServer } from '@ride/test-kit/ride-steps';
import { scratchFolder } from '@ride/test-kit/scratch-folder';
import { startTestServer } from '@ride/test-kit/test-server';

const bundled = await openBundledCity();
const inPesos = { ...bundled, info: { ...bundled.info, currency: 'COP' } };
const withoutThePickup = { ...bundled, contains: () => false };
const milan = {
  ...withoutThePickup,
  info: { ...bundled.info, name: 'Milan', centre: { lat: 45.46, lng: 9.19 } },
};

async function restarterAfter({ rides }) {
  const city = { ...bundled };
  const server = await startRideServer({ city });
  if (rides) await book(server, await server.rider());
  return (next) => {
    Object.assign(city, next);
    return server.restart();
  };
}

test('data with rides is refused in another city or currency, and still opens in its own', async () => {
  const restartIn = await restarterAfter({ rides: true });
  await expect(restartIn(milan)).rejects.toThrow('holds rides of another city than Milan');
  await expect(restartIn(inPesos)).rejects.toThrow('holds rides in EUR, and Neubrandenburg is set to COP');
  await expect(restartIn({ ...withoutThePickup })).resolves.toBeUndefined();
});

test('before the first ride, the city and the currency can change', async () => {
  const restartIn = await restarterAfter({ rides: false });
  for (const city of [milan, inPesos]) await expect(restartIn(city)).resolves.toBeUndefined();
});

test('fares that were saved in another currency are neither used nor confirmed', async () => {
  const city = { ...bundled };
  const server = await startTestServer({ city });
  const { api } = await server.operator();
  for (const table of (await api.listFareTables()).tables) await api.saveFareTable({ ...table, base: 7 });
  expect((await api.getOverview()).faresConfirmed).toBe(true);

  Object.assign(city, inPesos);
  await server.restart();
  expect((await api.listFareTables()).tables).toEqual(
    vehicleTypes.map((type) => ({ ...startingFareTable(type, 'COP'), confirmed: false })),
  );
  expect((await api.getOverview()).faresConfirmed).toBe(false);
  expect(await stepsLeft(server.ctx)).toContainEqual(expect.stringContaining('in COP are not confirmed'));
});

test('a new service names the steps that are left, and its data folder', async () => {
  const pages = scratchFolder();
  const appDir = path.join(pages, 'app');
  const server = await startTestServer({ config: { appDir, consoleDir: pages } });
  const noPages = `There are no pages in ${appDir}. In a checkout, run "npm run build".`;
  expect(await stepsLeft(server.ctx)).toEqual([
    noPages,
    expect.stringContaining(server.ctx.config.databaseUrl ? 'at DATABASE_URL' : server.dataDir),
    expect.stringContaining('fares in EUR are not confirmed'),
  ]);

  const { api } = await server.operator();
  for (const table of (await api.listFareTables()).tables) await api.saveFareTable(table);
  await server.settle();
  expect(await stepsLeft(server.ctx)).toEqual([noPages]);
});
