import { randomUUID } from 'node:crypto';
import { refusalBodySchema } from '@ride/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { headersOf, inputOf } from '../access/rows';
import { type FullServer, newBystanders, openFullServer, setScene } from '../access/scene';
import { accessTable } from '../access/table';
import { rawRequest } from '@ride/test-kit/raw-request';
import { briefly, loggedErrors } from './faults';
import { changesFor, inputSchemaOf, runs, textFields, withValue } from './values';

let full: FullServer;
let bystanders: ReturnType<typeof newBystanders>;
beforeAll(async () => {
  full = await openFullServer();
  bystanders = newBystanders(full);
});
afterAll(() => full.close());

/** One success uses up the scene of these, so that the next request would stop at the handler's first check. */
const MOVES_ON =
  /\/(arrive|start|complete|cancel|end|accept|decline|waive|bill-distance|dropoff)$|POST \/v1\/rides$|POST .*\/messages$|\/blocked$/;

const optionalFields = {
  'GET /auth/oauth2/authorize':
    'prompt nonce max_age resource request request_uri login_hint claims response_mode',
  'POST /auth/oauth2/token':
    'refresh_token scope resource client_secret client_assertion client_assertion_type',
  'POST /test-gateway/cards/:ref': 'cancel',
};

/** A caller who may use the route, and a request of theirs that would succeed, with real ids. */
async function prepare(route: string) {
  const row = accessTable[route];
  const scene = await setScene(full, row.stage, bystanders);
  const [role] = row.allowed;
  const options = { encoding: row.encoding, headers: headersOf(scene, role) };
  return {
    scene,
    goodInput: () => inputOf(row, scene, role),
    send: (input: object, headers = {}) =>
      rawRequest(full.server.url, route, input, { ...options, headers: { ...options.headers, ...headers } }),
  };
}

/** A key that was used before would get its first answer again. */
const withNewKey = (input: object) => ('key' in input ? { ...input, key: randomUUID() } : input);

function faultIn(route: string, { status, json, text }: Awaited<ReturnType<typeof rawRequest>>) {
  const { contract } = accessTable[route];
  if (status >= 500) return `${status} ${text}`;
  if (!contract) return undefined;
  if (status >= 400) return refusalBodySchema.safeParse(json).error?.message;
  return contract.reply.safeParse(json).error?.message;
}

const withFields = Object.keys(accessTable).filter((route) => {
  const { contract, input } = accessTable[route];
  return contract ? Object.keys(contract.input.shape).length > 0 : input;
});

test.each(withFields)('%s', { timeout: 30_000 * runs }, async (route) => {
  const { contract } = accessTable[route];
  let caller = await prepare(route);
  let good = await caller.goodInput();
  const fields = [...Object.keys(good), ...(optionalFields[route]?.split(' ') ?? [])];
  const schema = contract ? inputSchemaOf(contract.input) : textFields(fields);

  const faults: string[] = [];
  for (const { path, value } of changesFor(schema, route)) {
    const reply = await caller.send(withValue(withNewKey(good), path, value));
    const found = [faultIn(route, reply), ...(await loggedErrors(full.server))].filter(Boolean);
    faults.push(...found.map((fault) => `${path.join('.')} = ${briefly(value)}: ${fault}`));
    // A code is spent by a failed try too.
    const isSpent = route.endsWith('/token') || (reply.status < 400 && !route.startsWith('GET'));
    if (!isSpent) continue;
    if (MOVES_ON.test(route)) caller = await caller.scene.clear().then(() => prepare(route));
    good = await caller.goodInput();
  }
  const unchanged = await caller.send(withNewKey(good));
  await caller.scene.clear();
  expect(faults).toEqual([]);
  // Or the changed requests would not have got as far as the handler.
  expect(unchanged.status < 400 || unchanged.json?.code === 'pin_locked', unchanged.text).toBe(true);
});

const withBody = Object.keys(accessTable).filter((route) => /^(POST|PUT|PATCH)/.test(route));

test('no route fails on a body that is of the wrong kind as a whole', async () => {
  const scene = await setScene(full, 'matched');
  const bodies = [
    ['application/json', ''],
    ['application/json', 'null'],
    ['application/json', '"text"'],
    ['application/json', '{"a":'],
    ['application/json; charset=utf-16', Buffer.from([0xff, 0xfe, 0x7b, 0])],
    ['application/x-www-form-urlencoded', 'a=%zz&__proto__=1&=&email[]=1'],
    ['text/plain', 'text'],
    ['multipart/form-data; boundary=x', '--x\r\nbroken'],
    ['not a type', '{}'],
  ] as const;
  const faults: string[] = [];
  for (const route of withBody.filter((each) => each !== 'POST /v1/me/sign-out')) {
    const [method, pattern] = route.split(' ');
    const url = full.server.url + pattern.replace(':kind', 'selfie').replace(/:\w+/, scene.rideId);
    for (const [type, body] of bodies) {
      const headers = { ...headersOf(scene, accessTable[route].allowed[0]), 'content-type': type };
      const response = await fetch(url, { method, headers, body, redirect: 'manual' });
      const text = await response.text();
      if (response.status >= 500) faults.push(`${route} ${type} ${body}: ${text}`);
    }
  }
  await scene.clear();
  expect([...faults, ...(await loggedErrors(full.server))]).toEqual([]);
});

test('no route that anyone may read fails on odd headers', async () => {
  const odd = ['ÿ%zz;=,"', 'Bearer ÿ', 'bytes=9-1', 'bytes=99999-', 'ride.session_token=%00.%zz', '*'];
  const names =
    'accept accept-encoding accept-language authorization cookie if-match if-none-match origin range x-forwarded-for';
  const faults: string[] = [];
  for (const route of Object.keys(accessTable)) {
    const { contract, allowed } = accessTable[route];
    if (!route.startsWith('GET') || (contract && route !== 'GET /v1/me') || !allowed.includes('rider'))
      continue;
    const caller = await prepare(route);
    const good = await caller.goodInput();
    for (const value of odd) {
      for (const some of [names, names.replace(/ if-\S+| authorization| origin/g, '')]) {
        const headers = Object.fromEntries(some.split(' ').map((name) => [name, value]));
        const { status, text } = await caller.send(good, { authorization: '', ...headers });
        if (status >= 500) faults.push(`${route} ${value}: ${text}`);
      }
    }
  }
  expect([...faults, ...(await loggedErrors(full.server))]).toEqual([]);
});
