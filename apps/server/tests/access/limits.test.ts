import { readFileSync } from 'node:fs';
import { limits, routes, timing } from '@ride/contract';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { ConfigInput } from '../../src';
import { requestRates, serverLimits } from '../../src/http/server-limits';
import { rawRequest } from '@ride/test-kit/raw-request';
import { rawSocket } from '@ride/test-kit/raw-socket';
import { bookingFor, fixAt, station } from '@ride/test-kit/ride-steps';
import { eventually, startTestServer } from '@ride/test-kit/test-server';

/** A server with some rates turned down, so that a few requests reach them. */
async function limitedServer(
  rates: Partial<Record<keyof typeof requestRates, unknown>>,
  config: ConfigInput = {},
) {
  const real = { ...requestRates };
  onTestFinished(() => void Object.assign(requestRates, real));
  Object.assign(requestRates, rates);
  const server = await startTestServer({ config: { rateLimits: true, ...config } });
  const send = (route: string, input = {}, headers = {}) => rawRequest(server.url, route, input, { headers });
  return { server, send };
}

async function allowedBeforeRefusal(send: (count: number) => ReturnType<typeof rawRequest>) {
  for (let count = 0; count < 50; count++) {
    const { status, headers } = await send(count);
    if (status !== 429) continue;
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    return count;
  }
  return Infinity;
}

const from = (address: string) => ({ 'x-forwarded-for': address });
const behindProxy = { trustedProxies: 'loopback' };
/** Too long to be hashed, which keeps these tests quick. */
const guess = (email: string) => ({ email, password: 'x'.repeat(200) });
const SIGN_IN = 'POST /auth/sign-in/email';

describe('rates', () => {
  test('each route has its own, for each user, whoever shares their address', async () => {
    const named = Object.keys(requestRates.byRoute);
    const byRoute = Object.fromEntries(named.map((name, index) => [name, index + 3]));
    const { server, send } = await limitedServer({ byRoute, perUser: 1, photoUploads: 2 });
    const expected = {
      ...Object.fromEntries(
        named.map((name) => [`${routes[name].method} ${routes[name].path}`, byRoute[name]]),
      ),
      'GET /v1/me': 1,
      'GET /v1/wallet': 1,
      'POST /v1/photos/:kind': 2,
    };
    for (const { token } of [await server.rider(), await server.rider()]) {
      const allowed = {};
      for (const route of Object.keys(expected)) {
        allowed[route] = await allowedBeforeRefusal(() =>
          send(route, {}, { authorization: `Bearer ${token}` }),
        );
      }
      expect(allowed).toEqual(expected);
    }
  });

  test('public routes and tiles are counted by address, and a signed-in user there is unaffected', async () => {
    const { server, send } = await limitedServer({ perAddress: 3, tilesPerAddress: 5 });
    expect(await allowedBeforeRefusal(() => send('GET /v1/city'))).toBe(3);
    expect(await allowedBeforeRefusal(() => send('POST /auth/oauth2/token'))).toBe(3);
    expect(await allowedBeforeRefusal(() => send('GET /v1/tiles/14/0/0.pbf'))).toBe(5);
    expect(await bookingFor(await server.rider())).toHaveProperty('quoteId');
    expect((await send('GET /health')).status).toBe(200);
  });

  test('guesses are counted for an account at an address, for an account, and for an address', async () => {
    const rates = { signInPerAccountAndAddress: 2, signInPerAccount: 4, signInPerAddress: 6 };
    const { send } = await limitedServer(rates, behindProxy);
    const counts = [
      await allowedBeforeRefusal(() => send(SIGN_IN, guess('a@example.org'), from('192.0.2.1'))),
      await allowedBeforeRefusal((count) =>
        send(SIGN_IN, guess('b@example.org'), from(`198.51.100.${count}`)),
      ),
      await allowedBeforeRefusal((count) => send(SIGN_IN, guess(`c${count}@example.org`), from('192.0.2.2'))),
    ];
    expect(counts).toEqual([2, 4, 6]);
  });

  test('guesses at an account from all over one IPv6 network count as from one address', async () => {
    const { send } = await limitedServer({ signInPerAccountAndAddress: 2, signInPerAccount: 4 }, behindProxy);
    const tryFrom = (count: number) => send(SIGN_IN, guess('a@example.org'), from(`2001:db8::${count}`));
    expect(await allowedBeforeRefusal(tryFrom)).toBe(2);
  });

  test('one device that keeps trying does not use up the sign-ins of its carrier’s address', async () => {
    const { send } = await limitedServer({ signInPerAccountAndAddress: 2, signInPerAddress: 6 });
    for (let count = 0; count < 10; count++) await send(SIGN_IN, guess('eager@example.org'));
    expect(await allowedBeforeRefusal((count) => send(SIGN_IN, guess(`neighbour${count}@example.org`)))).toBe(
      4,
    );
  });

  test('reset mails are counted for an account, from any address', async () => {
    const { send } = await limitedServer({}, behindProxy);
    const ask = (count: number) =>
      send('POST /auth/request-password-reset', { email: 'a@example.org' }, from(`192.0.2.${count}`));
    expect(await allowedBeforeRefusal(ask)).toBe(requestRates.resetMailsPerAccount);
  });

  test.each([
    ['no proxy is named', {}, (count) => `192.0.2.${count}`, 3],
    ['another proxy is named', { trustedProxies: '10.0.0.0/8' }, (count) => `192.0.2.${count}`, 3],
    ['it comes from the named proxy', behindProxy, (count) => `192.0.2.${count}`, Infinity],
    [
      'the client put addresses before the proxy’s',
      behindProxy,
      (count) => `192.0.2.${count}, 198.51.100.1`,
      3,
    ],
    ['it moves within one IPv6 network', behindProxy, (count) => `2001:db8::${count}`, 3],
  ])('a changing forwarded address, when %s', async (_case, config, address, allowed) => {
    const { send } = await limitedServer({ perAddress: 3 }, config);
    expect(await allowedBeforeRefusal((count) => send('GET /v1/city', {}, from(address(count))))).toBe(
      allowed,
    );
  });
});

describe('sizes', () => {
  test('the most that the app can send fits in a body and in a frame', async () => {
    const server = await startTestServer();
    const { api, link } = await (await server.driver()).connect();
    const wordy = { heading: 1e-3 / 3, accuracyM: 1e-3 / 3, ageMs: 1e-3 / 3 };
    const fix = fixAt({ lat: -1e-3 / 3, lng: -1e-3 / 3 }, wordy);
    const fixes = Array(limits.fixesPerPing).fill(fix);
    expect(await link!.ping({ fixes })).toEqual({ online: false });
    expect(await api.sendPing({ fixes })).toMatchObject({ online: false });
    await expect(api.sendPing({ fixes: [...fixes, fix] })).rejects.toMatchObject({
      fields: [{ field: 'fixes' }],
    });

    const pickup = { ...station, address: '界'.repeat(limits.addressLength) };
    expect((await api.bookRide(await bookingFor({ api } as never, { pickup }))).pickup).toEqual(pickup);
  });

  test('each text is taken at its limit, and refused by its field past it', async () => {
    const { api, details } = await (await startTestServer()).rider();
    const texts = [
      ['name', limits.nameLength, (name) => api.saveProfile({ ...details, name })],
      ['label', limits.labelLength, (label) => api.addPlace({ ...station, label })],
      ['address', limits.addressLength, (address) => api.addPlace({ ...station, label: 'Home', address })],
      ['query', limits.queryLength, (query) => api.searchPlaces({ query })],
      ['text', limits.reportLength, (text) => api.sendReport({ text, category: 'other', key: 'some-key' })],
    ] as const;
    for (const [field, length, send] of texts) {
      await send('界'.repeat(length));
      await expect(send('界'.repeat(length + 1))).rejects.toMatchObject({
        fields: [{ field, problem: 'too_long' }],
      });
    }
  });

  test('one socket too many closes the user’s oldest', async () => {
    const server = await startTestServer();
    const auth = { token: (await server.rider()).token };
    const sockets = [];
    while (sockets.length <= serverLimits.socketsPerUser) {
      const { socket, opened } = rawSocket(server.url, { auth });
      await opened;
      sockets.push(socket);
    }
    await eventually(() => expect(sockets[0].connected).toBe(false));
    expect(sockets.filter((socket) => socket.connected)).toHaveLength(serverLimits.socketsPerUser);
  });
});

test('pings and renewed quotes are allowed ten times as often as the app sends them', () => {
  const tenfold = (intervalMs: number) => (10 * 60_000) / intervalMs;
  expect(serverLimits.socketPingsPerMinute).toBeGreaterThanOrEqual(tenfold(timing.tripPingMs));
  expect(requestRates.byRoute.sendPing).toBeGreaterThanOrEqual(tenfold(timing.tripPingMs));
  expect(requestRates.byRoute.createQuote).toBeGreaterThanOrEqual(tenfold(timing.quoteMs));
});

test('the docs state the limits that the server has', () => {
  const docs = readFileSync(new URL('../../../../docs/running/configuration.md', import.meta.url), 'utf8');
  const { byRoute: rate, ...rates } = requestRates;
  const stated = {
    'JSON body': [serverLimits.bodyBytes / 1024],
    'Socket frame': [serverLimits.frameBytes / 1024],
    Photo: [limits.photoBytes / 1024 ** 2, limits.photoPixels / 1e6],
    'Name; saved place’s label; address; search': [
      limits.nameLength,
      limits.labelLength,
      limits.addressLength,
      limits.queryLength,
    ],
    'Comment or reason; report': [limits.commentLength, limits.reportLength],
    'Positions in one ping': [limits.fixesPerPing],
    'Saved places; cards': [limits.savedPlaces, limits.cards],
    Sockets: [serverLimits.socketsPerUser],
    'Place search': [rate.searchPlaces],
    Pings: [rate.sendPing, serverLimits.socketPingsPerMinute],
    'Quotes; new drop-offs and their quotes': [rate.createQuote, rate.quoteDropoff],
    Bookings: [rate.bookRide],
    'Photo uploads': [rates.photoUploads],
    'Applications; reports; new cards': [rate.applyToDrive, rate.sendReport, rate.startCardSetup],
    'Any other signed-in route': [rates.perUser],
    'Sign-in and sign-up': [rates.signInPerAccountAndAddress, rates.signInPerAccount, rates.signInPerAddress],
    'Reset mails': [rates.resetMailsPerAccount],
    'Public routes and tokens; map tiles': [rates.perAddress, rates.tilesPerAddress],
  };
  for (const [row, numbers] of Object.entries(stated)) {
    const cell = new RegExp(`^\\| ${row} +\\|([^|]*)`, 'm').exec(docs)?.[1] ?? '';
    expect(cell.replaceAll(',', '').match(/\d+/g)?.slice(0, numbers.length).map(Number), row).toEqual(
      numbers,
    );
  }
});
