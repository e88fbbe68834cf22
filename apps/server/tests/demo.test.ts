import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { openBundledCity } from '@ride/city';
import { createApi, type RideApi, signInWithPassword } from '@ride/client';
import { type Mode, stopAt, type VehicleType } from '@ride/contract';
import { TURN_MS } from '@ride/simulator';
import { expect, onTestFinished, test } from 'vitest';
import { ManualTime, seededRandom } from '../src';
import { startDemo } from '../src/demo/start-demo';
import { startTestServer } from '@ride/test-kit/test-server';

const city = await openBundledCity();
const atCentre = { ...city.info.centre, heading: 0, accuracyM: 5, ageMs: 0 };

async function openDemo({ simulation = true } = {}) {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'ride-demo-'));
  const time = new ManualTime(Date.parse('2026-03-04T10:00:00Z'));
  const overrides = { city, time, random: seededRandom(1) };
  let server = await startDemo({ port: 0, dataDir, simulation }, overrides);
  onTestFinished(async () => {
    await server.close();
    rmSync(dataDir, { recursive: true });
  });
  const baseUrl = server.url;
  return {
    baseUrl,
    dataDir,
    async signIn(role: Mode) {
      const { accessToken } = await createApi({ baseUrl }).demoSignIn({ role });
      return createApi({
        baseUrl,
        credentials: { accessToken: () => accessToken, refresh: async () => null },
      });
    },
    async restart() {
      await server.close();
      // Lets this process notice that its kept-alive connections have closed.
      await setTimeout(100);
      server = await startDemo({ port: server.port, dataDir, simulation }, overrides);
    },
    async until<Found>(look: () => Promise<Found | null | false>) {
      for (let turn = 0; turn < 200; turn++) {
        await server.ctx.clock.idle();
        const found = await look();
        if (found) return found;
        await time.advance(TURN_MS);
      }
      throw new Error('It did not happen within 200 turns.');
    },
  };
}

async function bookToSavedPlace(rider: RideApi, vehicleType: VehicleType) {
  const pickup = stopAt((await rider.namePoint(city.info.centre)).place);
  const { saved } = await rider.listPlaces();
  const dropoff = saved.find(({ address }) => /Lindetal/.test(address))!;
  const quote = await rider.createQuote({ pickup, dropoff });
  const payment = { method: 'card', cardId: (await rider.getWallet()).cards[0].id } as const;
  const ride = await rider.bookRide({ quoteId: quote.id, vehicleType, payment, key: randomUUID() });
  return { rideId: ride.id };
}

test.each(['car', 'bike'] as const)(
  'a simulated %s carries a booked ride to a paid receipt, across a restart',
  async (vehicleType) => {
    const demo = await openDemo();
    const rider = await demo.signIn('rider');
    const ride = await bookToSavedPlace(rider, vehicleType);
    await demo.until(async () => (await rider.getRide(ride)).status === 'in_progress');
    await demo.until(async () => ((await rider.getSnapshot()).location?.remainingM ?? Infinity) < 1200);
    await demo.restart();
    await demo.until(async () => (await rider.getRide(ride)).status === 'completed');
    await demo.until(async () => (await rider.getReceipt(ride)).payment?.state === 'settled');

    const receipt = await rider.getReceipt(ride);
    expect(receipt.payment?.charged).toBe(receipt.final?.total);
    expect(receipt.actual?.trusted).toBe(true);
    expect(receipt.actual!.distanceM / receipt.ride.planned.distanceM).toBeCloseTo(1, 1);
    expect((await rider.listPlaces()).saved).toHaveLength(2);
    expect((await rider.getWallet()).cards).toHaveLength(1);
  },
);

test("a person who drives gets a simulated rider's request and PIN, and simulated drivers leave it alone", async () => {
  const demo = await openDemo();
  const driver = await demo.signIn('driver');
  await driver.goOnline({ fix: atCentre });
  const nextOffer = () => demo.until(async () => (await driver.sendPing({ fixes: [atCentre] })).offer);
  await driver.declineOffer({ offerId: (await nextOffer()).id });

  const { id: rideId } = await driver.acceptOffer({ offerId: (await nextOffer()).id });
  await driver.markArrived({ rideId, key: randomUUID(), confirmed: true });
  const { pin } = await driver.getDemoPin({ rideId });
  expect((await driver.startTrip({ rideId, key: randomUUID(), pin: pin! })).status).toBe('in_progress');

  const { baseUrl } = demo;
  const { accounts } = await driver.getDemo();
  const account = accounts.find(({ role }) => role === 'operator')!;
  const operator = createApi({ baseUrl, ...(await signInWithPassword({ baseUrl, ...account })) });
  const statuses = (await operator.listRides()).items.map(({ status }) => status);
  // The declined request was given up, so the next one did not wait for its search to end.
  expect(statuses).toEqual(['in_progress', 'cancelled']);
});

test("a real rider's PIN is not told, and a deleted demo account comes back", async () => {
  const demo = await openDemo({ simulation: false });
  await (await demo.signIn('rider')).deleteAccount();
  const [rider, driver] = [await demo.signIn('rider'), await demo.signIn('driver')];
  await driver.goOnline({ fix: atCentre });
  const ride = await bookToSavedPlace(rider, 'car');
  await expect(driver.getDemoPin(ride)).rejects.toMatchObject({ code: 'not_found' });
  const offer = await demo.until(async () => (await driver.getSnapshot()).offer);
  await driver.acceptOffer({ offerId: offer.id });
  expect(await driver.getDemoPin(ride)).toEqual({ pin: null });
});

test('the real service has no demo routes', async () => {
  const { api } = await (await startTestServer({ city })).rider();
  const notFound = { code: 'not_found' };
  await expect(api.getDemo()).rejects.toMatchObject(notFound);
  await expect(api.demoSignIn({ role: 'rider' })).rejects.toMatchObject(notFound);
  await expect(api.getDemoPin({ rideId: 'any' })).rejects.toMatchObject(notFound);
});

test("the demo and the real service refuse each other's data folder", async () => {
  const { dataDir } = await startTestServer({
    city,
    config: { databaseUrl: undefined, redisUrl: undefined },
  });
  await expect(startDemo({ port: 0, dataDir, simulation: false })).rejects.toThrow("a real service's data");

  const demo = await openDemo({ simulation: false });
  const main = path.join(import.meta.dirname, '../src/cli/main.ts');
  const args = ['--import', 'tsx', main, 'serve', '--port', '0', '--data', demo.dataDir];
  const serve = promisify(execFile)(process.execPath, args, { env: { PATH: process.env.PATH } });
  await expect(serve).rejects.toThrow("a demo's data");
});
