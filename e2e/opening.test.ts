import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { launchChromiumProfile } from '@ride/test-kit/chromium';
import { scratchFolder } from '@ride/test-kit/scratch-folder';
import type { Page } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';
import { expectAccessible } from './support/accessibility';
import { choose, fill, onTop, openDevices, openTab, phoneOptions, press, see } from './support/browser';
import { drive, password } from './support/people';
import { smallPhone } from './support/screen-check';
import { crossing, writeSmallMap } from './support/small-map';
import { es, like, seeInSpanish } from './support/spanish';

const program = ['--import', 'tsx', join(import.meta.dirname, '../apps/server/src/cli/main.ts')];
const inColombia = { locale: 'es-CO', viewport: smallPhone };
const service = {
  'Service name': 'Motos del Tundama',
  'Support phone': '310 5550123',
  'Support email': 'ayuda@tundama.example',
  'How drivers settle up': 'Paga la comisión los lunes en la oficina de la Calle 5.',
  'Privacy policy': 'Guardamos tus datos en Colombia. <b>No los vendemos.</b>',
};
const pesosIn = (text: string | null) => Number(/\$\s([\d.,]+\d)/.exec(text ?? '')?.[1].replaceAll('.', ''));

/** The three commands of "A first service" in the manual. */
async function install() {
  const folder = scratchFolder();
  const [map, city, data] = ['villa-nueva.osm.pbf', 'city', 'data'].map((name) => join(folder, name));
  const run = async (...args) => (await promisify(execFile)(process.execPath, [...program, ...args])).stdout;
  writeSmallMap(map);
  expect(await run('city', 'import', map, '--out', city)).toMatch(/Smallest coin +COP\s50 \(default\)/);
  const link = new URL(
    /http\S+/.exec(await run('operator', 'add', 'luz@tundama.example', '--data', data))![0],
  );

  const serve = [...program, 'serve', '--city', city, '--data', data, '--port', '0'];
  const child = spawn(process.execPath, serve, { stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  onTestFinished(() => (child.kill(), exited));
  const [line] = await once(createInterface(child.stdout), 'line');
  const url = /http:\/\/localhost:\d+/.exec(line)![0];
  return { url, passwordLink: url + link.pathname + link.search };
}

async function signInToConsole(operator: Page, passwordLink: string) {
  await operator.goto(passwordLink);
  await fill(operator, 'New password', password);
  await press(operator, 'Save password');
  await operator.getByRole('link', { name: /open the console/ }).click();
  await fill(operator, 'Email', 'luz@tundama.example');
  await fill(operator, 'Password', password);
  await press(operator, 'Sign in');
}

const openSection = (operator: Page, name: string) =>
  operator
    .getByRole('navigation')
    .getByRole('link', { name: new RegExp(`^${name}`) })
    .click();

async function describeService(operator: Page) {
  await openSection(operator, 'Service');
  await see(operator, 'Nobody can book an option');
  await expectAccessible(operator, 'console-first-run');
  await press(operator, '123 is right');
  for (const [label, text] of Object.entries(service)) await fill(operator, label, text);
  await press(operator, 'Save');
  await see(operator, /^Saved$/);
}

async function setFares(operator: Page) {
  await openSection(operator, 'Fares');
  await press(operator, 'Confirm Bike fares');
  await see(operator, 'would cost nothing');
  await expectAccessible(operator, 'console-zero-fares');
  await press(operator, 'Go back');
  const rates = {
    'Base fare': '2.300',
    'Per kilometre': '955',
    'Per minute': '117',
    'Minimum fare': '2000',
    'Cancel fee': '1520',
  };
  for (const name of ['Bike', 'Car']) {
    const form = operator.getByRole('form', { name: `${name} fares` });
    for (const [label, pesos] of Object.entries(rates)) await form.getByLabel(`${label} (COP)`).fill(pesos);
    await press(operator, `Confirm ${name} fares`);
    await form.getByText(/^Saved$/).waitFor();
  }
}

async function signUp(page: Page, url: string, name: string, email: string, phone: string) {
  const { account } = es.pages;
  await page.goto(`${url}/app/`);
  await seeInSpanish(page, service['Service name']);
  await press(page, es.account.welcome.signIn);
  await press(page, account.toSignUp);
  await seeInSpanish(page, service['Support email']);
  await fill(page, account.email, email);
  await fill(page, account.password, password);
  await press(page, account.signUp);
  await seeInSpanish(page, es.account.profile.setupTitle);
  await fill(page, es.account.profile.name, name);
  await fill(page, es.account.profile.phone, phone);
  await press(page, es.account.profile.continue);
}

async function applyToDrive(driver: Page) {
  const { apply, photo, standing } = es.driver;
  await openTab(driver, es.common.tabs.Account);
  await press(driver, like(es.account.menu.toDriver));
  await press(driver, apply.title);
  await choose(driver, /^Moto/);
  await fill(driver, apply.make, 'Bajaj Boxer');
  await fill(driver, apply.plate, 'KLM 42F');
  await choose(driver, 'Rojo');
  await seeInSpanish(driver, apply.steps.vehicle.title);
  await press(driver, apply.next);
  await fill(driver, apply.licenceNo, '1052400123');
  await press(driver, apply.next);
  for (const [done, { name }] of [photo.licence, photo.registration, photo.selfie].entries()) {
    const [chooser] = await Promise.all([
      driver.waitForEvent('filechooser'),
      press(driver, `${photo.choose}: ${name}`),
    ]);
    await chooser.setFiles(join(import.meta.dirname, '../apps/mobile/assets/icon.png'));
    await driver.getByText(photo.uploaded, { exact: true }).nth(done).waitFor();
  }
  await press(driver, apply.next);
  await seeInSpanish(driver, apply.steps.review.title);
  await press(driver, apply.submit);
  await press(driver, standing.toHome);
}

test('an operator opens in pesos, and a rider and a driver ride in Spanish for an amount that coins can pay', async () => {
  const { url, passwordLink } = await install();
  const devices = await openDevices();
  const operator = await devices.desktop();
  await signInToConsole(operator, passwordLink);
  await describeService(operator);

  // Until the fares are set, the rider is told why there are none, and whom to ask.
  const profile = scratchFolder();
  const riderPhone = { ...phoneOptions(crossing(4, 2)), ...inColombia };
  let browser = await launchChromiumProfile(profile, riderPhone);
  onTestFinished(() => browser.close());
  let rider = await browser.newPage();
  await signUp(rider, url, 'María Peña', 'maria@tundama.example', '311 5550111');
  await seeInSpanish(rider, es.booking.home.whereTo);
  await press(rider, es.booking.home.whereTo);
  await fill(rider, es.common.dropoff, 'biblioteca');
  await seeInSpanish(rider, 'Biblioteca Municipal');
  await rider
    .getByRole('button', { name: /^\W*Biblioteca Municipal/ })
    .first()
    .click();
  await seeInSpanish(rider, `${es.problems.refusal.fares_unconfirmed} Soporte: +57 310 5550123`);
  await setFares(operator);

  const driver = await devices.phoneAt(crossing(3, 2), { ...inColombia, map: false });
  await signUp(driver, url, 'José Niño', 'jose@tundama.example', '312 5550122');
  await applyToDrive(driver);
  await openSection(operator, 'Drivers');
  await press(operator, 'Approve');
  await press(operator, 'Approve driver');
  await see(operator, 'No applications are waiting');
  await openSection(operator, 'Service');
  await see(operator, 'Ready to open');
  await expectAccessible(operator, 'console-ready');
  await operator.close();
  await seeInSpanish(driver, es.driver.home.offline.body);
  await driver.getByRole('switch', { name: es.driver.home.toggle }).click();
  await seeInSpanish(driver, es.driver.home.online.body);

  await press(rider, es.common.retry);
  await choose(rider, /^Moto/);
  await seeInSpanish(rider, es.booking.options.cap);
  await press(rider, like(es.booking.options.details));
  await seeInSpanish(rider, es.booking.fare.rounding);
  await press(rider, es.common.close);
  await press(rider, /^Pedir Moto/i);
  await seeInSpanish(driver, es.driver.request.decline);
  await press(driver, es.driver.request.accept);
  await drive(driver, 'pickup', () => seeInSpanish(rider, es.trip.live.pin));
  await press(driver, es.driver.trip.arrive);
  await seeInSpanish(rider, es.trip.live.arrived);
  await fill(
    driver,
    es.driver.pin.label,
    (await rider.getByTestId('ride-pin').innerText()).replace(/\D/g, ''),
  );
  await press(driver, es.driver.trip.start);
  await drive(driver, 'dropoff', () => seeInSpanish(driver, es.driver.trip.cash));
  await press(driver, es.driver.trip.complete);

  await seeInSpanish(rider, es.trip.receipt.cashToPay);
  const fare = pesosIn(await rider.getByTestId('receipt-total').textContent());
  expect([fare > 2300, fare % 50]).toEqual([true, 0]);
  await seeInSpanish(driver, es.trip.receipt.cashToCollect);
  await onTop(driver.getByText(new RegExp(`^\\$\\s${fare.toLocaleString('es-CO')}$`))).waitFor();

  await browser.close();
  browser = await launchChromiumProfile(profile, riderPhone);
  rider = await browser.newPage();
  await rider.goto(`${url}/app/`);
  await openTab(rider, es.common.tabs.Account);
  await seeInSpanish(rider, 'maria@tundama.example');
  await press(rider, like(es.service.privacyTitle));
  await seeInSpanish(rider, service['Privacy policy']);
  await press(rider, es.common.back);
  await press(rider, like(es.service.help));
  await seeInSpanish(rider, service['How drivers settle up']);
  expect(devices.crashes).toEqual([]);
});
