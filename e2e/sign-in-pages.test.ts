import { defaultServiceDetails } from '@ride/contract';
import { acceptNext, book, fixAt, startRideServer, station } from '@ride/test-kit/ride-steps';
import { expect, test } from 'vitest';
import { expectAccessible } from './support/accessibility';
import { fill, openDevices, press } from './support/browser';
import { password } from './support/people';
import { smallPhone } from './support/screen-check';
import { es, seeInSpanish } from './support/spanish';

const { account, refusals } = es.pages;

async function scene() {
  const mail = { isDown: false, links: [] as string[] };
  async function send({ text }) {
    if (mail.isDown) throw new Error('Connection refused');
    mail.links.push(/http\S+/.exec(text)![0]);
  }
  const server = await startRideServer({ mailer: { send } });
  const { api } = await server.operator();
  const details = {
    name: 'Motos <i>Ya</i>',
    supportEmail: 'ayuda@motos.example',
    terms: 'Uno.\n\n<b>Dos.</b>',
  };
  await api.saveServiceDetails({ ...defaultServiceDetails, ...details });
  const page = await (
    await openDevices()
  ).phoneAt(station, { map: false, locale: 'es-CO', viewport: smallPhone });
  async function check(text: string) {
    await seeInSpanish(page, text);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page, `page ${colorScheme}`);
    }
  }
  return { server, api, page, mail, check };
}

test('signing up says what is wrong with an address or the mail, and leads back to the app', async () => {
  const { server, page, mail, check } = await scene();
  await page.goto(`${server.url}/app/`);
  await press(page, es.account.welcome.signIn);
  await press(page, account.toSignUp);
  await fill(page, account.password, password);
  await fill(page, account.email, 'jörg@müller.de');
  await press(page, account.signUp);
  await check(refusals.EMAIL_NOT_ASCII);

  mail.isDown = true;
  await fill(page, account.email, 'info@müller.de');
  await press(page, account.signUp);
  await check(refusals.MAIL_FAILED);
  mail.isDown = false;
  await press(page, account.signUp);
  await check(account.confirmEmail);

  await page.goto(mail.links[0]);
  await check(account.verified);
  await page.getByRole('link', { name: account.openApp }).click();
  await seeInSpanish(page, es.account.welcome.newHere);
});

test('a reset leads to the app, and a used link says so before a password is typed', async () => {
  const { server, api, page, check } = await scene();
  const { url } = await api.issueResetLink({ userId: (await server.rider()).id });
  await page.goto(`${url}&app=phone`);
  await fill(page, account.newPassword, password);
  await press(page, account.savePassword);
  await check(account.passwordSaved);
  const toApp = page.getByRole('link', { name: account.openApp });
  await expect.poll(() => toApp.getAttribute('href')).toBe('org.bikecarride.app:/signed-in');

  await page.goto(url);
  await check(refusals.INVALID_TOKEN);
  expect(await page.getByLabel(account.newPassword).count()).toBe(0);
});

test('a reset whose reply was lost is not called a used link', async () => {
  const { server, api, page, check } = await scene();
  await page.goto((await api.issueResetLink({ userId: (await server.rider()).id })).url);
  await page.route('**/auth/reset-password', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await fill(page, account.newPassword, password);
  await press(page, account.savePassword);
  await check(es.pages.unreachable);
  await press(page, account.savePassword);
  await check(account.probablySaved);
});

test('the service’s own pages show its texts as text, and an unknown address is a page', async () => {
  const { server, page, check } = await scene();
  const pages = {
    '/': 'Motos <i>Ya</i>',
    '/help': 'ayuda@motos.example',
    '/terms': '<b>Dos.</b>',
    '/privacy': es.account.data.intro,
    '/no/such/page': es.pages.notFound,
  };
  for (const [path, text] of Object.entries(pages)) {
    await page.goto(server.url + path);
    await check(text);
  }
});

test('a shared trip and the card page are in the reader’s language', async () => {
  const { server, page, check } = await scene();
  const rider = await server.rider({ name: 'María Peña' });
  const driver = await (await server.driver({ name: 'José Niño' })).connect();
  await driver.api.goOnline({ fix: fixAt(station) });
  const { id: rideId } = await book(server, rider);
  await acceptNext(driver);
  await page.goto((await rider.api.shareTrip({ rideId })).url);
  await check(es.pages.trip.statuses.matched);
  await page.goto((await rider.api.startCardSetup({ returnTo: 'web' })).url);
  await seeInSpanish(page, es.cards.notice);
});
