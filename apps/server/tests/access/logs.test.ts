import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createLocalGateway } from '../../src';
import { maskText } from '../../src/runtime/mask-text';
import { submitCard } from '@ride/test-kit/cards';
import {
  acceptNext,
  book,
  driverAt,
  hospital,
  payByCard,
  startRideServer,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';
import { PASSWORD, VERIFIER } from '@ride/test-kit/sign-in-steps';
import { openFullServer, PROXY_NUMBER, SERVICE_TOKEN } from './scene';

function logSink() {
  const lines: string[] = [];
  // Without the time and process id, in whose digits a PIN could turn up by chance.
  const write = (line: string) => lines.push(line.replace(/"time":\d+,"pid":\d+,"hostname":"[^"]*"/, ''));
  return { logTo: { write }, text: () => lines.join('') };
}

test('a whole ride at debug level, with its slips, logs no token, PIN, phone, card or address', async () => {
  const { logTo, text } = logSink();
  const { server, steps, cookie, close } = await openFullServer({ logTo, config: { logLevel: 'debug' } });
  onTestFinished(close);
  const account = await server.rider({ password: PASSWORD });
  const { email, phone } = account.details;
  await steps.submit('sign-in', email, 'a wrong password');
  const code = await steps.getCode(email);
  const tokens = await (await steps.exchange(code)).json();
  await steps.refresh(`${tokens.refresh_token}x`);
  const rider = await (await server.signInAgain(account, tokens.access_token)).connect();
  await submitCard((await rider.api.startCardSetup({ returnTo: 'web' })).url, '4111 1111 1111 1111');

  const driver = await driverAt(server, station);
  const ride = await book(server, rider, { payment: await payByCard(rider) });
  await acceptNext(driver);
  const { pin } = await rider.api.getRide({ rideId: ride.id });
  const link = (await rider.api.shareTrip({ rideId: ride.id })).url.split('/').at(-1)!;
  await server.stranger.getSharedTrip({ token: link });
  await steps.post(
    '/hooks/calls',
    { from: phone, to: PROXY_NUMBER },
    { authorization: `Bearer ${SERVICE_TOKEN}` },
  );
  await driver.api.markArrived(tapOn(ride));
  await expect(driver.api.startTrip({ ...tapOn(ride), pin: `${pin}0` })).rejects.toThrow();
  await driver.api.startTrip({ ...tapOn(ride), pin: pin! });
  await rider.api.raiseSos({ ...tapOn(ride), position: station });
  await driver.api.completeTrip({ ...tapOn(ride), confirmed: true });
  await steps.exchange(code);
  await server.settle();
  server.ctx.log.debug({ pin, user: { phone, token: rider.token } }, 'A careless line');

  expect(text()).toContain('A careless line');
  const secrets = [
    ...[
      PASSWORD,
      'a wrong password',
      VERIFIER,
      code,
      tokens.access_token,
      tokens.refresh_token,
      driver.token,
    ],
    ...[
      cookie.split('=')[1],
      SERVICE_TOKEN,
      link,
      `"${pin}`,
      email,
      phone.slice(3),
      driver.details.phone.slice(3),
    ],
    ...['4242 4242', '42424242', '4111 1111', '41111111', hospital.address, String(station.lat)],
  ];
  expect(secrets.filter((secret) => text().includes(secret))).toEqual([]);
});

test('a failing query is logged with its cause and without its values', async () => {
  const { logTo, text } = logSink();
  const phone = '+4915123456789';
  const failures = [
    // PostgreSQL puts the whole row in the first error, and both engines quote the value in the second.
    ({ db }, id) =>
      db.updateTable('users').set({ phone, name: 'Zelda', createdAt: null }).where('id', '=', id).execute(),
    ({ db, config }) =>
      (config.databaseUrl ? sql`select ${phone}::integer` : sql`select json_extract('{}', ${phone})`).execute(
        db,
      ),
  ];
  const getWallet = (ctx, _input, user) => failures.shift()!(ctx, user.id);
  const server = await startRideServer({ logTo, extraFeatures: [{ routes: { getWallet } }] });
  const { api, token, details } = await server.rider();
  while (failures.length > 0) await expect(api.getWallet()).rejects.toMatchObject({ code: 'server_error' });

  expect(text()).toMatch(/not.null constraint.*GET \/v1\/wallet.*(out of range|JSON path)/is);
  expect(text()).not.toMatch(new RegExp(`15123456789|Zelda|${token}|${details.email}`));
});

test('what a gateway or a mail server says back is logged masked', async () => {
  const { logTo, text } = logSink();
  const said = 'Refused <zelda@example.org> with card 4242 4242 4242 4242';
  const fail = () => Promise.reject(new Error(said));
  const gateway = (ctx) => ({ ...createLocalGateway(ctx), startCardSetup: fail });
  const server = await startRideServer({ logTo, mailer: { send: fail }, services: { gateway } });
  const { api, details } = await server.rider();
  await expect(api.startCardSetup({ returnTo: 'web' })).rejects.toThrow();
  await fetch(`${server.url}/auth/request-password-reset`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: details.email }),
  });
  await server.settle();
  expect(text().match(/Refused <\[masked]> with card \[masked]/g)).toHaveLength(2);
  expect(text()).not.toMatch(/zelda|4242 /);
});

test.each([
  ['invalid input syntax for type integer: "0815"', 'invalid input syntax for type integer: [masked]'],
  [
    'Unexpected token \'x\', "{"pin":x0815}" is not valid JSON',
    "Unexpected token 'x', [masked] is not valid JSON",
  ],
  ['No route to +49 (151) 234-56789.', 'No route to [masked].'],
  ['Card 4242424242424242 failed', 'Card [masked] failed'],
  ['Could not open postgres://rides:hunter2@db/rides', 'Could not open postgres://[masked]/rides'],
  ['Sent Bearer abc.def', 'Sent Bearer [masked]'],
  ['Unknown key sk_live_4eC39HqLyjWDarjtT1zdp7dc', 'Unknown key [masked]'],
])('%s is masked', (said, logged) => expect(maskText(said)).toBe(logged));

test.each([
  'violates unique constraint "oauthAccessToken_token_key"',
  'connect ECONNREFUSED 127.0.0.1:5432',
  'SQLITE_CONSTRAINT_FOREIGNKEY',
  'Ride 12345678-1234-4321-8765-123456789012 is stuck',
])('%s stays readable', (said) => expect(maskText(said)).toBe(said));

test('a very long text is cut short', () => expect(maskText('"'.repeat(16_000))).toHaveLength(1000));
