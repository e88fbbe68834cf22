import { createApi, signInWithPassword } from '@ride/client';
import { oauth } from '@ride/contract';
import { getMigrations } from 'better-auth/db/migration';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { issueTokens } from '../src';
import { authOptions } from '../src/features/sign-in/better-auth';
import { PASSWORD, signInSteps } from '@ride/test-kit/sign-in-steps';
import { eventually, startTestServer, TestServer } from '@ride/test-kit/test-server';

let server: TestServer;
let steps: ReturnType<typeof signInSteps>;
beforeAll(async () => {
  server = await TestServer.start();
  steps = signInSteps(server);
});
afterAll(() => server.close());

const signedOut = { code: 'signed_out' };

test('our migration has every table and column that better-auth expects', async () => {
  const { toBeCreated, toBeAdded } = await getMigrations(authOptions(server.ctx));
  expect({ toBeCreated, toBeAdded }).toEqual({ toBeCreated: [], toBeAdded: [] });
});

test('a new person signs up, and signs in again however they type their address', async () => {
  const baseUrl = server.url;
  const first = await signInWithPassword({
    baseUrl,
    email: 'mia@example.org',
    password: PASSWORD,
    signUp: true,
  });
  const account = await createApi({ baseUrl, credentials: first.credentials }).getAccount();
  expect(account).toMatchObject({ email: 'mia@example.org', name: null, roles: ['rider'] });

  const { credentials } = await signInWithPassword({
    baseUrl,
    email: '\u202A Mia@Example.org ',
    password: PASSWORD,
  });
  expect((await createApi({ baseUrl, credentials }).getAccount()).id).toBe(account.id);
  await expect(
    signInWithPassword({ baseUrl, email: 'mia@example.org', password: 'not the one' }),
  ).rejects.toMatchObject({
    code: 'INVALID_EMAIL_OR_PASSWORD',
  });
  expect(server.logs.join()).not.toMatch(new RegExp(`${first.accessToken}|${PASSWORD}|mia@`));
});

test('the web app gets its code and state back, and the browser keeps nothing that would sign it in again', async () => {
  const redirect = `${server.url}/app/`;
  const response = await steps.submit('sign-up', 'web@example.org', PASSWORD, { redirect_uri: redirect });
  const url = new URL((await response.json()).url);
  expect(url.origin + url.pathname).toBe(redirect);
  expect(url.searchParams.get('state')).toBe('the-state');
  expect(response.headers.getSetCookie()).toEqual([]);
  expect((await steps.exchange(url.searchParams.get('code')!, { redirect_uri: redirect })).status).toBe(200);
});

test('a wrong verifier is refused, and a reused code is refused and ends its tokens', async () => {
  const rider = await server.rider({ password: PASSWORD });
  const { email } = rider.details;
  expect((await steps.exchange(await steps.getCode(email), { code_verifier: 'w'.repeat(43) })).status).toBe(
    400,
  );

  const code = await steps.getCode(email);
  const device = await server.signInAgain(rider, (await (await steps.exchange(code)).json()).access_token);
  expect((await device.api.getAccount()).id).toBe(rider.id);
  expect((await steps.exchange(code)).status).toBe(400);
  await expect(device.api.getAccount()).rejects.toMatchObject(signedOut);
});

test('a near-miss redirect or a missing challenge never reaches the form', async () => {
  const nearMisses = [
    `${oauth.phoneRedirect}/`,
    'org.bikecarride.app://signed-in',
    'org.bikecarride.apps:/signed-in',
    `${server.url}/app`,
    `${server.url}/app/?next=1`,
    `${server.url}1/app/`,
  ];
  for (const redirect of nearMisses) {
    const page = await steps.authorise({ redirect_uri: redirect });
    expect([page.pathname, page.searchParams.has('error'), page.searchParams.has('sig')]).toEqual([
      '/sign-in',
      true,
      false,
    ]);
  }
  expect((await steps.authorise({ code_challenge_method: 'plain' })).searchParams.has('sig')).toBe(false);
});

test('a form whose signed query was changed says to start again', async () => {
  const query = (await steps.authorise()).search.slice(1).replace('the-state', 'another');
  const response = await steps.post('/auth/sign-in/email', {
    email: 'a@example.org',
    password: PASSWORD,
    oauth_query: query,
  });
  expect(await response.json()).toMatchObject({ code: 'SIGN_IN_EXPIRED' });
});

test('a refresh whose reply was lost can be repeated, also after the browser session is gone', async () => {
  const rider = await server.rider({ password: PASSWORD });
  const tokens = await (await steps.exchange(await steps.getCode(rider.details.email))).json();
  await server.ctx.db.deleteFrom('auth_sessions').execute();
  await steps.refresh(tokens.refresh_token);
  const again = await (await steps.refresh(tokens.refresh_token)).json();
  expect((await (await server.signInAgain(rider, again.access_token)).api.getAccount()).id).toBe(rider.id);
});

test('an expired token is refreshed by the client, unseen', async () => {
  const { id, details } = await server.rider({ password: PASSWORD });
  const { credentials, accessToken } = await signInWithPassword({
    baseUrl: server.url,
    ...details,
    password: PASSWORD,
  });
  const subject = server.ctx.db.selectFrom('users').select('authSubject').where('id', '=', id);
  const expiresAt = new Date(0).toISOString();
  await server.ctx.db
    .updateTable('oauthAccessToken')
    .set({ expiresAt })
    .where('userId', '=', subject)
    .execute();
  expect((await createApi({ baseUrl: server.url, credentials }).getAccount()).id).toBe(id);
  expect(await credentials.accessToken()).not.toBe(accessToken);
});

test.each(['sign-out', 'revocation'])(
  '%s ends one device at once, socket included, and no other',
  async (way) => {
    const other = await (await server.rider({ password: PASSWORD })).connect();
    const tokens = await (await steps.exchange(await steps.getCode(other.details.email))).json();
    const device = await (await server.signInAgain(other, tokens.access_token)).connect();

    if (way === 'sign-out') await device.api.signOut();
    else
      await steps.postForm(oauth.revokePath, {
        token: tokens.refresh_token,
        token_type_hint: 'refresh_token',
      });

    await expect(device.api.getAccount()).rejects.toMatchObject(signedOut);
    await eventually(() => expect(device.signedOut).toBe(true));
    expect(other.link!.connected).toBe(true);
    expect((await other.api.getAccount()).id).toBe(other.id);
    expect((await steps.refresh(tokens.refresh_token)).status).toBe(400);
  },
);

test('tokens issued without a password refresh like any other', async () => {
  const { refreshToken } = await issueTokens(server.ctx, (await server.rider()).id);
  expect(await (await steps.refresh(refreshToken)).json()).toHaveProperty('access_token');
});

test('an operator’s reset link sets a password once, and signs every device out', async () => {
  const [operator, rider] = [await server.operator(), await server.rider()];
  await rider.connect();
  const { url } = await operator.api.issueResetLink({ userId: rider.id });
  const token = new URL(url).searchParams.get('token');

  expect((await steps.post('/auth/reset-password', { token, newPassword: 'short' })).status).toBe(400);
  expect((await steps.post('/auth/reset-password', { token, newPassword: PASSWORD })).status).toBe(200);
  expect((await steps.post('/auth/reset-password', { token, newPassword: PASSWORD })).status).toBe(400);
  await eventually(() => expect(rider.signedOut).toBe(true));
  expect(await steps.getCode(rider.details.email)).toBeTruthy();
});

test('with mail, an address is confirmed before its first sign-in, and a reset link is sent', async () => {
  const links: URL[] = [];
  const mailer = {
    send: async ({ text }: { text: string }) => links.push(new URL(/http\S+/.exec(text)![0])),
  };
  const mailing = await startTestServer({ mailer });
  const { submit, post, getCode } = signInSteps(mailing);
  const email = 'new@example.org';

  expect(await (await submit('sign-up', email, 'first password')).json()).toEqual({});
  expect(await (await submit('sign-in', email, 'first password')).json()).toMatchObject({
    code: 'EMAIL_NOT_VERIFIED',
  });
  const confirmed = await fetch(mailing.url + links[0].pathname + links[0].search, { redirect: 'manual' });
  expect(confirmed.headers.get('location')).toBe('/sign-in?verified=1&app=phone');
  expect(await (await submit('sign-in', email, 'first password')).json()).toHaveProperty('url');

  links.length = 0;
  expect((await post('/auth/request-password-reset', { email: 'unknown@example.org' })).status).toBe(200);
  await post('/auth/request-password-reset', { email });
  await expect.poll(() => links, { timeout: 10_000 }).toHaveLength(1);
  await post('/auth/reset-password', { token: links[0].searchParams.get('token'), newPassword: PASSWORD });
  expect(await getCode(email)).toBeTruthy();
});

test('guessing at one account is slowed, and others behind the same address still get in', async () => {
  const limited = await startTestServer({ config: { rateLimits: true } });
  const { submit } = signInSteps(limited);
  const neighbour = await limited.rider({ password: PASSWORD });
  const tooLong = 'x'.repeat(200);
  for (let attempt = 0; attempt < 10; attempt++) await submit('sign-in', 'target@example.org', tooLong);
  expect(await (await submit('sign-in', 'Target@example.org')).json()).toMatchObject({
    code: 'TOO_MANY_ATTEMPTS',
  });
  expect((await submit('sign-in', neighbour.details.email)).status).toBe(200);
});

test('malformed sign-in requests get a 4xx', async () => {
  const responses = await Promise.all([
    steps.post('/auth/sign-in/email', { email: 5 }),
    steps.post('/auth/sign-in/email', { email: 'a\0@example.org', password: PASSWORD }),
    steps.post('/auth/reset-password', { token: '\0', newPassword: PASSWORD }),
    steps.post('/auth/update-user', { name: 'x' }),
    steps.post(oauth.tokenPath, { grant_type: 'refresh_token' }),
    steps.postForm(oauth.tokenPath, { grant_type: 'password' }),
    steps.postForm(oauth.tokenPath, { grant_type: 'refresh_token', refresh_token: '\0', client_id: '\0' }),
  ]);
  expect(responses.map(({ status }) => Math.floor(status / 100))).toEqual(responses.map(() => 4));
});

test('people who sign up at the same moment each get their own account', async () => {
  const emails = [1, 2, 3, 4].map((number) => `together${number}@example.org`);
  const accounts = emails.map(async (email) => {
    const { credentials } = await signInWithPassword({
      baseUrl: server.url,
      email,
      password: PASSWORD,
      signUp: true,
    });
    return (await createApi({ baseUrl: server.url, credentials }).getAccount()).email;
  });
  expect(await Promise.all(accounts)).toEqual(emails);
});
