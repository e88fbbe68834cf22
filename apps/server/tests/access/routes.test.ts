import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dumpDatabase } from '@ride/test-kit/applications';
import { rawRequest } from '@ride/test-kit/raw-request';
import { startTestServer } from '@ride/test-kit/test-server';
import { headersOf, inputOf, type Role, roles, type Row, users } from './rows';
import { type FullServer, openFullServer, type Scene, setScene } from './scene';
import { accessTable } from './table';

/** The routes that Fastify is given while `start` runs. HEAD runs the hooks and handler of its GET. */
async function routesAddedBy(start: () => Promise<unknown>) {
  const added: string[] = [];
  const listen = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) =>
      added.push(...[method].flat().map((verb) => `${verb} ${url}`)),
    );
  subscribe('fastify.initialization', listen);
  await start().finally(() => unsubscribe('fastify.initialization', listen));
  return [...new Set(added.map((route) => route.replace(/^HEAD/, 'GET')))].sort();
}

let full: FullServer;
let served: string[];
beforeAll(async () => {
  served = await routesAddedBy(async () => (full = await openFullServer()));
});
afterAll(() => full.close());

test('the table lists every route that the server has, and no other', () => {
  expect(Object.keys(accessTable).sort()).toEqual(served);
});

test('a server with no settings has no demo, test cards, call hook or metrics', async () => {
  const plain = await routesAddedBy(startTestServer);
  expect(served.filter((route) => !plain.includes(route))).toEqual([
    'GET /metrics',
    'GET /test-gateway/cards/:ref',
    'GET /v1/demo',
    'GET /v1/demo/rides/:rideId/pin',
    'POST /hooks/calls',
    'POST /test-gateway/cards/:ref',
    'POST /v1/demo/sign-in',
  ]);
});

const isUser = (role: Role) => users.some((user) => user === role);

function refusalsFor({ allowed, othersGet }: Row, role: Role) {
  if (role === 'otherSite' || allowed.includes('tokenHolder')) return ['forbidden'];
  if (!isUser(role)) return ['signed_out'];
  if (allowed.join() === 'operator') return ['forbidden'];
  if (othersGet) return [othersGet];
  // Only the ride's other side learns that it exists.
  return role === 'rider' || role === 'driver' ? ['forbidden', 'not_found'] : ['not_found'];
}

/** What of other people must be in no reply to this role. */
function secretsFrom(scene: Scene, role: Role, pin?: string | null) {
  const others = users.filter((user) => user !== role).map((user) => scene[user]);
  const contacts = others.flatMap(({ details }) => [details.phone.slice(3), details.email]);
  const isOutsider = !['rider', 'driver', 'operator'].includes(role);
  return [
    ...(role === 'operator' || role === 'tokenHolder' ? [] : contacts),
    ...(role !== 'rider' && pin ? [`"${pin}"`] : []),
    ...(isOutsider && scene.rideId ? [scene.rideId, scene.rider.id, scene.driver.id] : []),
  ];
}

async function callAs(role: Role, route: string, scene: Scene, input: object) {
  const { encoding } = accessTable[route];
  const pin = scene.rideId && (await scene.ride()).pin;
  const reply = await rawRequest(full.server.url, route, input, {
    encoding,
    headers: headersOf(scene, role),
  });
  expect(
    secretsFrom(scene, role, pin).filter((secret) => reply.text.includes(secret)),
    role,
  ).toEqual([]);
  return reply;
}

test.each(Object.keys(accessTable))('%s', async (route) => {
  const row = accessTable[route];
  let scene = await setScene(full, row.stage);

  const refused = roles.filter((role) => !row.allowed.includes(role));
  if (refused.length > 0) {
    const input = await inputOf(row, scene, row.allowed[0]);
    await full.server.settle();
    const before = await dumpDatabase(full.server);
    for (const role of refused) {
      const { status, json } = await callAs(role, route, scene, input);
      expect(refusalsFor(row, role), role).toContain(status === 200 ? 'nothing' : json.code);
    }
    await full.server.settle();
    expect((await dumpDatabase(full.server)) === before, 'nothing is changed').toBe(true);
  }

  // Hashing a password is slow, and these routes never look at who is signed in.
  for (const role of route.includes(' /auth/') ? (['stranger'] as const) : row.allowed) {
    const { status, text } = await callAs(role, route, scene, await inputOf(row, scene, role));
    expect(status, `${role}: ${text}`).toBeLessThan(400);
    if (route.endsWith('/cancel')) scene = await scene.clear().then(() => setScene(full, row.stage));
  }
  await scene.clear();
});
