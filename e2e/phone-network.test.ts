import { createHash } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApi, openLiveLink } from '@ride/client';
import { oauth } from '@ride/contract';
import { expect, onTestFinished, test } from 'vitest';
import { chooseAddress, ownAddresses, startDemoOnNetwork } from '../scripts/demo-on-network';
import { fill, openDevices, press } from './support/browser';

const [address] = ownAddresses();
const verifier = 'v'.repeat(64);

/** Signs in on the server's page as the phone's browser does, and returns where that sends the phone. */
async function signInFromPhone(page, origin) {
  const query = new URLSearchParams({
    client_id: oauth.clientId,
    redirect_uri: oauth.phoneRedirect,
    response_type: 'code',
    scope: oauth.scopes.join(' '),
    state: 'the-state',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  await page.goto(`${origin}${oauth.authorizePath}?${query}`);
  await fill(page, 'Email', 'rider@demo.example');
  await fill(page, 'Password', 'demo-password');
  const leaving = page.waitForRequest((request) => request.url().startsWith(oauth.phoneRedirect));
  await press(page, 'Sign in');
  return new URL((await leaving).url());
}

test('a public address is used only when it is asked for, and a stranger’s never', () => {
  expect(chooseAddress(['203.0.113.5', '192.168.1.20'])).toBe('192.168.1.20');
  expect(chooseAddress(['203.0.113.5', '192.168.1.20'], '203.0.113.5')).toBe('203.0.113.5');
  expect(() => chooseAddress(['203.0.113.5', '172.32.0.1'])).toThrow('no private network');
  expect(() => chooseAddress(['192.168.1.20'], '0.0.0.0')).toThrow('not an address of this machine');
});

test.skipIf(!address)('a phone signs in, goes live and adds a card at this machine’s address', async () => {
  const dataDir = await mkdtemp(join(tmpdir(), 'ride-phone-'));
  const demo = await startDemoOnNetwork(address, { port: 0, dataDir, simulation: false });
  onTestFinished(async () => {
    await demo.close();
    await rm(dataDir, { recursive: true, force: true });
  });
  const origin = `http://${address}:${demo.port}`;
  expect(demo.url).toBe(`http://127.0.0.1:${demo.port}`);
  const devices = await openDevices();

  const link = await signInFromPhone(await devices.phoneAt(demo.ctx.city.info.centre), origin);
  expect(link.searchParams.get('state')).toBe('the-state');
  const exchange = await fetch(origin + oauth.tokenPath, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'authorization_code',
      client_id: oauth.clientId,
      redirect_uri: oauth.phoneRedirect,
      code: link.searchParams.get('code')!,
      code_verifier: verifier,
    }),
  });
  const { access_token } = await exchange.json();
  const connection = {
    baseUrl: origin,
    credentials: { accessToken: () => access_token, refresh: async () => null },
  };

  const live = openLiveLink(connection, {});
  onTestFinished(() => live.close());
  await expect.poll(() => live.connected).toBe(true);
  const cardPage = await createApi(connection).startCardSetup({ returnTo: 'phone' });
  expect(new URL(cardPage.url).origin).toBe(origin);
  expect((await fetch(cardPage.url)).status).toBe(200);

  // The other side of the ride is played in this machine's browser, which needs localhost for its location.
  const here = await devices.desktop();
  await here.goto(`http://localhost:${demo.port}/app/`);
  await press(here, 'Sign in');
  await here.waitForURL(/\/sign-in/);
  await fill(here, 'Email', 'driver@demo.example');
  await fill(here, 'Password', 'demo-password');
  await press(here, 'Sign in');
  await here.getByRole('tab', { name: 'Home' }).waitFor();
  expect(devices.crashes).toEqual([]);
});
