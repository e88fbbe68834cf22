import { LIVE_PATH } from '@ride/contract';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { PASSWORD, signInSteps } from '@ride/test-kit/sign-in-steps';
import { eventually, startTestServer } from '@ride/test-kit/test-server';

async function signedInConsole() {
  const server = await startTestServer();
  const steps = signInSteps(server);
  const operator = await server.operator({ password: PASSWORD });
  const cookie = await steps.consoleCookie(operator.details.email);
  const openSocket = (origin: string) => {
    const extraHeaders = { cookie, origin };
    const socket = io(server.url, {
      path: LIVE_PATH,
      transports: ['websocket'],
      reconnection: false,
      extraHeaders,
    });
    onTestFinished(() => void socket.close());
    return socket;
  };
  return { server, steps, operator, cookie, openSocket };
}

test('only an operator gets a cookie, which scripts and other sites can’t use', async () => {
  const { server, steps, operator } = await signedInConsole();
  const rider = await server.rider({ password: PASSWORD });
  const signIn = (email: string) => steps.post('/auth/sign-in/email', { email, password: PASSWORD });

  expect((await signIn(operator.details.email)).headers.get('set-cookie')).toMatch(
    /HttpOnly.*SameSite=Strict/,
  );
  const refused = await signIn(rider.details.email);
  expect(await refused.json()).toMatchObject({ code: 'NOT_AN_OPERATOR' });
  expect(refused.headers.get('set-cookie')).toBeNull();
});

test('the cookie works from our own pages and from no other origin', async () => {
  const { server, steps, cookie, openSocket } = await signedInConsole();
  const rider = await server.rider();
  const path = `/v1/operator/users/${rider.id}/reset-link`;
  const status = async (headers: object) => (await steps.post(path, {}, { cookie, ...headers })).status;

  expect(await status({ origin: server.url, 'sec-fetch-site': 'same-origin' })).toBe(200);
  expect(await status({ origin: 'https://other.example' })).toBe(403);
  expect(await status({ origin: 'null' })).toBe(403);
  expect(await status({ 'sec-fetch-site': 'same-site' })).toBe(403);
  expect((await steps.post('/auth/sign-out', {}, { cookie, origin: 'https://other.example' })).status).toBe(
    403,
  );
  const refusal = await new Promise((resolve) =>
    openSocket('https://other.example').on('connect_error', resolve),
  );
  expect(refusal).toMatchObject({ data: { code: 'forbidden' } });
});

test('the console’s cookie never signs the app in', async () => {
  const { steps, cookie } = await signedInConsole();
  expect((await steps.authorise({}, { cookie })).pathname).toBe('/sign-in');
});

test('signing out of the console ends its cookie and its socket', async () => {
  const { server, steps, cookie, openSocket } = await signedInConsole();
  const socket = openSocket(server.url);
  await eventually(() => expect(socket.connected).toBe(true));
  await server.advance(6 * 60_000);
  expect(socket.connected).toBe(true);

  expect((await steps.post('/auth/sign-out', {}, { cookie })).status).toBe(200);
  await eventually(() => expect(socket.connected).toBe(false));
  expect((await fetch(`${server.url}/v1/me`, { headers: { cookie } })).status).toBe(401);
});
