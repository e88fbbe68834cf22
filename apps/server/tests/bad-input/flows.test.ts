import { isRefusal, oauth, pingSchema, type RouteName, routes } from '@ride/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { issueTokens } from '../../src';
import { type FullServer, openFullServer, setScene } from '../access/scene';
import { asFile, picture } from '@ride/test-kit/applications';
import { rawRequest, Verbatim } from '@ride/test-kit/raw-request';
import { rawSocket } from '@ride/test-kit/raw-socket';
import { acceptNext, bookingFor, fixAt, payByCard, station, tapOn } from '@ride/test-kit/ride-steps';
import { PASSWORD } from '@ride/test-kit/sign-in-steps';
import { eventually } from '@ride/test-kit/test-server';
import { briefly, loggedErrors } from './faults';
import { alwaysTried, changesFor, fitting, inputSchemaOf, runs, seed, textFields, withValue } from './values';

let full: FullServer;
beforeAll(async () => void (full = await openFullServer()));
afterAll(() => full.close());

const long = { timeout: 30_000 * runs };
const extreme = (name: RouteName) => fitting(inputSchemaOf(routes[name].input)) as fc.Arbitrary<never>;

/** A refusal is a fine answer, unless it owns up to a fault of ours. */
const mayBeRefused = <T>(call: Promise<T>) =>
  call.catch((error) => (isRefusal(error) && error.status < 500 ? undefined : Promise.reject(error)));

test(
  'a ride whose every value is allowed but extreme is priced, driven, paid and exported',
  long,
  async () => {
    const { server } = full;
    const [west, south, east, north] = server.ctx.city.info.bounds;
    const inCity = fc.record({
      lat: fc.nat(1000).map((step) => south + ((north - south) * step) / 1000),
      lng: fc.nat(1000).map((step) => west + ((east - west) * step) / 1000),
    });
    const values = fc.record({
      table: extreme('saveFareTable'),
      stops: extreme('createQuote'),
      pings: fc.array(extreme('sendPing'), { maxLength: 3 }),
      track: fc.array(inCity),
      dropoff: inCity,
      // One that was sent long ago is rightly refused, which would end the ride here.
      taps: extreme('completeTrip').map(({ sentAt: _, ...tap }) => tap),
      rating: extreme('rateRide'),
      refund: extreme('refundRide'),
      byCard: fc.boolean(),
      tripMs: fc.constantFrom(0, 60_000, 400 * 24 * 3_600_000),
    });
    const playRide = async ({
      table,
      stops,
      pings,
      track,
      dropoff,
      taps,
      rating,
      refund,
      byCard,
      tripMs,
    }) => {
      const { rider, driver, operator, clear } = await setScene(full);
      await operator.api.saveFareTable({ ...table, vehicleType: 'car' });
      await (await driver.connect()).api.goOnline({ fix: fixAt(station) });
      const pickup = { ...station, address: `A ${stops.pickup.address}`.slice(0, 100) };
      const payment = byCard ? await payByCard(rider) : undefined;
      const ride = await rider.api.bookRide(await bookingFor(rider, { pickup, payment }));
      const rideId = ride.id;
      await acceptNext(driver);
      await driver.api.markArrived({ ...taps, ...tapOn(ride) });
      await driver.api.startTrip({
        ...taps,
        ...tapOn(ride),
        pin: (await rider.api.getRide({ rideId })).pin!,
      });
      await server.time.jump(tripMs);
      for (const ping of pings) await driver.api.sendPing(ping);
      await driver.api.sendPing({ fixes: track.map((point, age) => fixAt(point, { ageMs: age * 1000 })) });
      const quote = await mayBeRefused(
        rider.api.quoteDropoff({ rideId, dropoff: { ...stops.dropoff, ...dropoff } }),
      );
      if (quote) await rider.api.changeDropoff({ rideId, quoteId: quote.id });
      await driver.api.completeTrip({ ...taps, ...tapOn(ride), confirmed: true });
      await server.settle();

      await mayBeRefused(rider.api.rateRide({ ...rating, rideId }));
      await mayBeRefused(operator.api.refundRide({ ...refund, rideId }));
      await Promise.all([
        driver.api.getEarnings({}),
        operator.api.getRideRecord({ rideId }),
        rider.api.getReceipt({ rideId }),
      ]);
      expect(await (await operator.fetch('/v1/operator/ledger.csv')).text()).toContain('rideId');
      await clear();
      await rider.api.deleteAccount();
      expect(await loggedErrors(server)).toEqual([]);
    };
    await fc.assert(fc.asyncProperty(values, playRide), { seed, numRuns: runs, endOnFailure: true });
  },
);

test(
  'a socket answers every ping, however odd, and outlives events that it does not know',
  long,
  async () => {
    const scene = await setScene(full, 'started');
    const { socket } = rawSocket(full.server.url, { auth: { token: scene.driver.token } });
    const good = { fixes: [fixAt(station)] };
    const changed = changesFor(inputSchemaOf(pingSchema), 'ping').filter(
      ({ value }) => !(value instanceof Verbatim),
    );
    const pings = [
      ...changed.map(({ path, value }) => withValue(good, path, value)),
      null,
      5,
      'text',
      [],
      Buffer.alloc(9),
    ];
    for (const ping of pings) {
      const answer = await socket.emitWithAck('ping', ping);
      expect(answer.code ?? 'taken', briefly(ping)).toMatch(/^(taken|invalid_input)$/);
    }
    for (const event of ['error', 'message', '__proto__', '', 7]) socket.emit(event as string, good);
    socket.emit('ping');
    socket.emit('ping', good, 'no callback');
    expect(await socket.emitWithAck('ping', good)).toEqual({ online: true });
    await scene.driver.api.completeTrip({ ...tapOn({ id: scene.rideId }), confirmed: true });
    await scene.clear();
    expect(await loggedErrors(full.server)).toEqual([]);
  },
);

test('broken frames and handshakes cost their sender the socket at most', async () => {
  const { server } = full;
  const driver = await server.driver();
  const nested = '['.repeat(20_000) + ']'.repeat(20_000);
  const frames = [
    '',
    '9',
    '2',
    '2{',
    '2[]',
    '2[{}]',
    '2["disconnect"]',
    '399[]',
    '59999-["ping"]',
    '0/other,',
    `21["ping",${nested}]`,
    `21["ping",{"fixes":[${nested}]}]`,
    Buffer.alloc(5),
  ];
  for (const frame of frames) {
    const { socket, opened } = rawSocket(server.url, { auth: { token: driver.token } });
    await opened;
    socket.io.engine.write(frame);
    await socket
      .timeout(15_000)
      .emitWithAck('ping', { fixes: [] })
      .catch(() => expect(socket.connected).toBe(false));
    socket.close();
  }
  for (const token of [...alwaysTried, '', {}, [driver.token], 'x'.repeat(9000)]) {
    expect(await rawSocket(server.url, { auth: { token } }).opened).toBe('signed_out');
  }
  await eventually(() => expect(server.ctx.realtime.isConnected(driver.id)).toBe(false));
  expect(await loggedErrors(server)).toEqual([]);
});

test('a damaged photo is stored or refused', long, async () => {
  const { api } = await full.server.rider();
  const originals = await Promise.all(
    [picture().jpeg(), picture().png(), picture().webp()].map((each) => each.toBuffer()),
  );
  const damage = fc.record({
    original: fc.constantFrom(...originals),
    writes: fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 1, 0x7f, 0xff)), { minLength: 1, maxLength: 4 }),
    cut: fc.nat(20),
  });
  const upload = async ({ original, writes, cut }) => {
    const bytes = Buffer.from(original);
    for (const [at, byte] of writes) bytes[at % bytes.length] = byte;
    await mayBeRefused(api.uploadPhoto('selfie', asFile(bytes.subarray(0, bytes.length - cut))));
  };
  await fc.assert(fc.asyncProperty(damage, upload), { seed, numRuns: 10 * runs });
  expect(await loggedErrors(full.server)).toEqual([]);
});

test('odd refreshes, and sign-ins that began with an odd request, are answered', long, async () => {
  const { server, steps, email } = full;
  const { id } = await server.rider();
  const statuses: [string, number][] = [];
  for (const { path, value } of changesFor(textFields(['refresh_token', 'scope', 'resource']), 'refresh')) {
    const { refreshToken } = await issueTokens(server.ctx, id);
    const good = { client_id: oauth.clientId, grant_type: 'refresh_token', refresh_token: refreshToken };
    const reply = await rawRequest(server.url, `POST ${oauth.tokenPath}`, withValue(good, path, value), {
      encoding: 'form',
    });
    statuses.push([`${path} = ${briefly(value)}`, reply.status]);
  }
  const beginnings = [
    ...['login', 'consent', 'create', 'select_account', 'none'].map((prompt) => ({ prompt })),
    { scope: 'email', max_age: '0', nonce: '\uFFFF'.repeat(200), state: '"<\n>' },
  ];
  for (const changes of beginnings) {
    statuses.push([briefly(changes), (await steps.submit('sign-in', email, PASSWORD, changes)).status]);
  }
  expect(statuses.filter(([, status]) => status >= 500)).toEqual([]);
  expect(await loggedErrors(server)).toEqual([]);
});
