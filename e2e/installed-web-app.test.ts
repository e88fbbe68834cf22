import { once } from 'node:events';
import { cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { issueTokens } from '@ride/server';
import { launchChromiumProfile } from '@ride/test-kit/chromium';
import { startRideServer, station } from '@ride/test-kit/ride-steps';
import { scratchFolder } from '@ride/test-kit/scratch-folder';
import { expect, onTestFinished, test } from 'vitest';
import { startDemo } from '../apps/server/src/demo/start-demo';
import { writeServiceWorker } from '../scripts/write-service-worker';
import { appScene, mara } from './support/app-scene';
import { onTop, openDevices, openTab, phoneOptions, press, see } from './support/browser';
import { openApp } from './support/people';

const untilCached = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

/** A way to the server that can be cut. The browser's own offline switch misses a service worker's requests. */
async function connectionTo(serverUrl: string) {
  const line = { isCut: false, url: '' };
  const relay = createServer((socket) => {
    if (line.isCut) return socket.destroy();
    const upstream = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    socket.pipe(upstream).pipe(socket);
    for (const end of [socket, upstream]) end.on('error', () => (socket.destroy(), upstream.destroy()));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  return Object.assign(line, { url: `http://127.0.0.1:${relay.address().port}` });
}

async function showsAccount(page, email) {
  await openTab(page, 'Account');
  await see(page, email);
}

test('it can be installed, opens offline to its banner, and takes a new release at the next launch', async () => {
  const appDir = join(scratchFolder(), 'app');
  cpSync(join(import.meta.dirname, '../dist/app'), appDir, { recursive: true });
  const server = await startRideServer({ config: { appDir } });
  const line = await connectionTo(server.url);
  const profile = scratchFolder();
  let browser;
  onTestFinished(() => browser.close());
  async function launch({ offline = false } = {}) {
    await browser?.close();
    line.isCut = offline;
    browser = await launchChromiumProfile(profile, { ...phoneOptions(station), serviceWorkers: 'allow' });
    return browser.newPage();
  }

  let page = await openApp(await launch(), { ctx: server.ctx, url: line.url }, await server.rider(mara));
  await untilCached(page);
  const session = await browser.newCDPSession(page);
  expect(await session.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  page = await launch({ offline: true });
  await page.goto(`${line.url}/app/`);
  await see(page, 'You are offline');
  await showsAccount(page, mara.email);

  const index = readFileSync(join(appDir, 'index.html'), 'utf8');
  const script = /_expo\/static\/js\/web\/index-\w+\.js/.exec(index)![0];
  const next = script.replace(/-\w+\.js/, '-next.js');
  renameSync(join(appDir, script), join(appDir, next));
  writeFileSync(join(appDir, next), '\nwindow.release = "next";', { flag: 'a' });
  writeFileSync(join(appDir, 'index.html'), index.replace(script, next));
  for (const ending of ['', '.br', '.gz']) rmSync(join(appDir, `service-worker.js${ending}`));
  await writeServiceWorker(appDir);

  page = await launch();
  await page.goto(`${line.url}/app/`);
  expect(await page.evaluate('window.release')).toBe('next');
  await expect
    .poll(() => page.evaluate((old) => caches.match(`/app/${old}`).then(Boolean), script))
    .toBe(false);
  page = await launch({ offline: true });
  await page.goto(`${line.url}/app/`);
  expect(await page.evaluate('window.release')).toBe('next');
});

test('tabs share one sign-in, its renewal and its end', async () => {
  const { server, rider, page, openAs } = await appScene();
  await openAs(rider);
  const other = await page.context().newPage();
  await other.goto(`${server.url}/app/`);
  await showsAccount(other, mara.email);

  const renewed = await issueTokens(server.ctx, rider.id);
  await page.evaluate((tokens) => localStorage.setItem('tokens', JSON.stringify(tokens)), renewed);
  const [request] = await Promise.all([other.waitForRequest('**/v1/rides*'), openTab(other, 'Trips')]);
  expect(request.headers().authorization).toBe(`Bearer ${renewed.accessToken}`);

  await openTab(other, 'Account');
  await press(other, /^Sign out/);
  await onTop(other.getByRole('dialog').getByRole('button', { name: 'Sign out' })).click();
  await see(page, /By signing in you agree/);
});

test('Back closes a sheet, a screen and a tab in turn, also after a reload, and only then leaves', async () => {
  const { server, rider, page, openAs } = await appScene();
  await openAs(rider);
  await press(page, 'Where to?');
  await page.reload();
  await openTab(page, 'Account');
  await press(page, /^Sign out/);
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await press(page, /Privacy policy/);
  await page.getByRole('tab', { name: 'Account' }).waitFor({ state: 'hidden' });
  await page.goBack();
  await page.getByRole('tab', { name: 'Account', selected: true }).waitFor();
  await page.goBack();
  await page.getByRole('tab', { name: 'Home', selected: true }).waitFor();
  await page.evaluate('history.back()');
  await page.waitForURL(`${server.url}/health`);
});

test('a double tap selects no text', async () => {
  const { rider, page, openAs } = await appScene();
  await openAs(rider);
  await onTop(page.getByText(/Mara/)).dblclick();
  expect(await page.evaluate('String(getSelection())')).toBe('');
});

test('a tab that release 0.2.0 signed in stays signed in', async () => {
  const { server, rider, page } = await appScene();
  await page.goto(`${server.url}/health`);
  const tokens = JSON.stringify(await issueTokens(server.ctx, rider.id));
  await page.evaluate((text) => sessionStorage.setItem('tokens', text), tokens);
  await page.goto(`${server.url}/app/`);
  await showsAccount(page, mara.email);
});

test('the screen is kept awake while a driver is online', async () => {
  const { driver, page, openAs } = await appScene();
  await page.addInitScript(() => {
    window.locksHeld = 0;
    navigator.wakeLock.request = async () => (window.locksHeld++, { release: () => window.locksHeld-- });
  });
  await openAs(driver);
  await expect.poll(() => page.evaluate('locksHeld')).toBe(1);
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect.poll(() => page.evaluate('locksHeld')).toBe(0);
});

test('the demo keeps a person for each tab', async () => {
  const demo = await startDemo({ port: 0, dataDir: join(scratchFolder(), 'demo'), simulation: false });
  onTestFinished(() => demo.close());
  const rider = await (await openDevices()).phoneAt(station, { map: false });
  await rider.goto(`${demo.url}/app/?demo=rider`);
  await showsAccount(rider, 'rider@demo.example');
  const driver = await rider.context().newPage();
  await driver.goto(`${demo.url}/app/?demo=driver`);
  await showsAccount(driver, 'driver@demo.example');
  await rider.reload();
  await showsAccount(rider, 'rider@demo.example');
});
