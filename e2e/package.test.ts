import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { bundledMapFile } from '@ride/city';
import { createApi } from '@ride/client';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { fill, openDevices, press, see } from './support/browser';
import { installPackage } from './support/installed-package';
import { apiOf, password } from './support/people';

const pickup = { lat: 53.5596, lng: 13.2611 };
let installed;

beforeAll(async () => {
  installed = await installPackage();
}, 1_200_000);
afterAll(() => installed?.remove());

test('the package brings no phone toolchain', async () => {
  const libraries = await readdir(join(installed.folder, 'node_modules'));
  expect(libraries).toContain('better-sqlite3');
  expect(libraries.filter((name) => /expo$|^expo|react|metro|tsx|@ride/.test(name))).toEqual([]);
});

test('the installed demo carries a ride from booking to its receipt', async () => {
  const url = await installed.start(['demo', '--no-simulation']);
  const { accessToken } = await createApi({ baseUrl: url }).demoSignIn({ role: 'driver' });
  const credentials = { accessToken: () => accessToken, refresh: async () => null };
  const driver = createApi({ baseUrl: url, credentials });

  const devices = await openDevices();
  const rider = await devices.phoneAt(pickup);
  const failedRequests = [];
  rider.on('response', (response) => response.status() >= 400 && failedRequests.push(response.url()));
  await rider.goto(`${url}/app/?demo=rider`);
  await press(rider, 'Where to?');
  await fill(rider, 'Drop-off', 'Konzertkirche');
  await rider
    .getByRole('button', { name: /^\W*Konzertkirche/ })
    .first()
    .click();
  await rider.getByRole('radio', { name: /^Car/ }).click();
  await press(rider, /^Book car/);

  const fix = { ...pickup, heading: null, accuracyM: 5, ageMs: 0 };
  await driver.goOnline({ fix });
  const offer = async () => (await driver.sendPing({ fixes: [fix] })).offer;
  await expect.poll(offer).not.toBeNull();
  const { id: rideId } = await driver.acceptOffer({ offerId: (await offer()).id });
  const tap = () => ({ rideId, key: randomUUID(), confirmed: true });
  await driver.markArrived(tap());
  const { pin } = await (await apiOf(rider)).getRide({ rideId });
  await driver.startTrip({ rideId, key: randomUUID(), pin });
  const { finalFare } = await driver.completeTrip(tap());

  expect(await rider.getByTestId('receipt-total').textContent()).toContain((finalFare / 100).toFixed(2));
  expect(failedRequests).toEqual([]);

  await rider.goto(`${url}/console`);
  await see(rider, 'sign in as operator@demo.example with demo-password');
  expect(devices.crashes).toEqual([]);
});

test('the installed service lets its first operator into the console of an imported city', async () => {
  await installed.run(['city', 'import', bundledMapFile, '--out', 'town', '--name', 'Vierlinden']);
  await installed.run(['operator', 'add', 'olga@example.org', '--password-stdin'], `${password}\n`);
  const url = await installed.start(['serve', '--city', 'town']);

  const operator = await (await openDevices()).desktop();
  await operator.goto(`${url}/console`);
  await fill(operator, 'Email', 'olga@example.org');
  await fill(operator, 'Password', password);
  await press(operator, 'Sign in');
  await see(operator, 'Vierlinden');
  expect((await fetch(`${url}/v1/demo`)).status).toBe(404);
});
