import { draftApplication } from '@ride/test-kit/applications';
import { cash, fixAt, pickup, tapOn } from '@ride/test-kit/money';
import { expect, test } from 'vitest';
import { fill, press, see } from './support/browser';
import { expectUsable, openDesk } from './support/console-desk';

const CHANGED = /has changed/;
const button = (scope, name) => scope.getByRole('button', { name, exact: true }).first();

/** A second operator, in a browser of their own. */
async function colleagueAt({ server, devices }, path) {
  const data = { email: 'paul@example.org', password: 'another long password' };
  await server.operator({ ...data, name: 'Paul Roth' });
  const page = await devices.desktop();
  await page.request.post(`${server.url}/auth/sign-in/email`, { data });
  await page.goto(`${server.url}/console/${path}`);
  return page;
}

/** The second click lands once the first has had its effect, as on a quick server. */
async function doubleClick(page, target, firstIsDone) {
  await target.click();
  await firstIsDone();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

test('an SOS moves nothing under the pointer, is landed on, and is closed alone and by name', async () => {
  const desk = await openDesk();
  const { server, page, rider, driver, operator, dialog } = desk;
  await rider.api.saveProfile({
    name: 'Mara Keller',
    phone: rider.details.phone,
    emergencyContact: '+4915123456789',
  });
  const ride = await desk.start(cash);
  for (const [step, text] of ['A scarf', 'A bag', 'A hat', 'A key'].entries()) {
    await server.advance(20_000);
    await rider.api.sendReport({ ...tapOn(ride), category: 'lost_item', text });
    await driver.api.sendPing({
      fixes: [fixAt({ lat: pickup.lat + 0.002 * (step + 1), lng: pickup.lng + 0.001 * step ** 2 })],
    });
  }
  await desk.open('reports');
  const cards = page.getByRole('article');
  const close = button(cards.filter({ hasText: 'A key' }), 'Close report');
  await close.hover();
  const place = await close.boundingBox();
  await expect.poll(() => server.ctx.realtime.operatorPeers().length).toBeGreaterThan(0);
  await server.advance(40_000);
  await rider.api.raiseSos({ ...tapOn(ride), position: pickup });
  await see(page, 'An SOS is open.');
  await expect.poll(() => cards.count()).toBe(5);
  expect(await close.boundingBox()).toEqual(place);

  await page.evaluate(() => scrollTo(0, 900));
  await desk.follow('See who needs help');
  await expect.poll(() => page.evaluate(() => scrollY)).toBe(0);
  await cards
    .first()
    .getByText(/was last seen at .*, 40 seconds ago/)
    .waitFor();
  const shown = await cards.first().innerText();
  for (const fact of [
    'From the rider',
    'Jonas Weber',
    ride.driver.plate,
    driver.details.phone,
    '+4915123456789',
  ])
    expect(shown).toContain(fact);
  await expectUsable(page, 'sos');

  await button(cards.first(), 'Close report').dblclick();
  await see(page, 'Close the SOS from Mara Keller?');
  await press(page, 'Close it');
  await see(page, 'Say what was done.');
  await fill(page, 'What was done', 'Called her, she is safe');
  await doubleClick(page, button(dialog, 'Close it'), () => dialog.waitFor({ state: 'hidden' }));
  expect([await dialog.count(), await cards.count()]).toEqual([0, 4]);

  await button(cards.first(), 'Answer').click();
  await desk.answer({ 'Your answer': 'It waits at our office.' }, 'Send answer');
  expect((await rider.api.listReportAnswers()).answers).toMatchObject([{ text: 'A key' }]);
  await desk.follow('Open the ride');
  await expect
    .poll(desk.rowsOf('Timeline'))
    .toContainEqual(expect.stringContaining('SOS raised By the rider'));
  await expectUsable(page, 'ride-with-sos');

  await desk.follow('Action log');
  await page.getByLabel('Kind of action').selectOption('report.closed');
  await expect.poll(desk.rowsOf('Action log')).toEqual([expect.stringContaining('she is safe')]);
  await expectUsable(page, 'filtered-log');
  await desk.follow('a safety report');
  await page.getByRole('heading', { name: 'SOS Closed' }).waitFor();
  expect((await operator.api.listReports({ status: 'closed' })).items).toHaveLength(1);
  expect(desk.devices.crashes).toEqual([]);
});

test('a console that loses the server sounds and changes its title', async () => {
  const desk = await openDesk();
  const { page } = desk;
  await page.addInitScript(() => {
    OscillatorNode.prototype.start = OscillatorNode.prototype.stop = () => (window.hasSounded = true);
  });
  await desk.open('users');
  await desk.follow('Balances');
  await page.context().setOffline(true);
  await expect.poll(() => page.title()).toContain('No connection');
  await expect.poll(() => page.evaluate(() => window.hasSounded)).toBe(true);
  await page.context().setOffline(false);
  await expect.poll(() => page.title()).not.toContain('No connection');
});

test('a double click approves one applicant, and Reject shows a corrected application instead', async () => {
  const desk = await openDesk();
  const { server, page, operator, dialog } = desk;
  await server.driver({ name: 'Ali Demir', status: 'pending' });
  await server.advance(1000);
  const second = await server.rider({ name: 'Bea Lang' });
  const application = await draftApplication(second);
  await second.api.applyToDrive(application);
  await desk.open('drivers?show=pending');
  await button(page, 'Approve').dblclick();
  await see(page, 'Approve Ali Demir?');
  await dialog.getByLabel(/^Licence/).fill('2030-01-01');
  await doubleClick(page, button(dialog, 'Approve driver'), () => dialog.waitFor({ state: 'hidden' }));
  expect(await dialog.count()).toBe(0);

  await press(page, 'Reject');
  await second.api.applyToDrive({ ...application, plate: 'NB XY 124' });
  await fill(page, 'Reason', 'The plate is wrong');
  await press(page, 'Reject application');
  await see(page, CHANGED);
  await press(page, 'Look again');
  await see(page, 'NB XY 124');
  expect((await operator.api.listDrivers({ status: 'pending' })).items).toMatchObject([{ name: 'Bea Lang' }]);

  await desk.open(`drivers/${desk.driver.id}`);
  await press(page, 'Take back approval');
  await desk.answer({}, 'Take it back');
  await expect.poll(desk.factOf('Status')).toBe('Pending');
});

test('two operators neither undo each other’s fares nor settle one debt twice', async () => {
  const desk = await openDesk();
  const { page, operator, dialog } = desk;
  await desk.ride(cash);
  const other = await colleagueAt(desk, 'fares');
  await desk.open('fares');
  const [mine, theirs] = [page, other].map((tab) => tab.getByRole('form', { name: 'Car fares' }));
  await mine.getByLabel(/^Commission/).fill('25');
  await theirs.getByLabel(/^Base/).fill('11');
  await press(other, 'Save Car fares');
  await theirs.getByText('Saved', { exact: true }).waitFor();
  await press(page, 'Save Car fares');
  await see(page, CHANGED);
  await expect.poll(() => mine.getByLabel(/^Base/).inputValue()).toBe('11.00');
  await mine.getByText(CHANGED).scrollIntoViewIfNeeded();
  await expectUsable(page, 'outdated-fares');
  await press(page, 'Save Car fares');
  await mine.getByText('Saved', { exact: true }).waitFor();
  expect((await operator.api.listFareTables()).tables[1]).toMatchObject({ base: 1100, commissionBp: 2500 });

  for (const tab of [page, other]) {
    await tab.getByRole('link', { name: 'Balances' }).click();
    await press(tab, 'Record receipt');
  }
  await fill(other, 'Amount (EUR)', '200');
  await button(other, 'Record settlement').dblclick();
  await see(other, 'You would owe Jonas Weber €198.00.');
  expect(await desk.driverBalance()).toBe(-200);
  await expectUsable(other, 'too-much');
  await press(other, 'Record settlement anyway');
  await expect.poll(desk.driverBalance).toBe(19_800);
  await press(page, 'Record settlement');
  await see(page, CHANGED);
  await expectUsable(page, 'outdated-dialog');
  await press(page, 'Look again');
  await press(page, 'Reverse');
  await dialog.getByLabel('Settlement', { exact: true }).selectOption({ index: 1 });
  await desk.answer({ Reason: 'Meant 2.00' }, 'Reverse settlement');
  expect(await desk.driverBalance()).toBe(-200);
});

test('after a lost reply, a corrected refund is refused and the first one is shown', async () => {
  const desk = await openDesk();
  const { page } = desk;
  const ride = await desk.ride(cash);
  await desk.open(`rides/${ride.id}`);
  await page.route('**/refunds', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Refund');
  await fill(page, 'Amount (EUR)', '5');
  await fill(page, 'Reason', 'A detour');
  await press(page, 'Refund rider');
  await desk.dialog.getByRole('alert').waitFor();
  await fill(page, 'Amount (EUR)', '0.50');
  await press(page, 'Refund rider');
  await see(page, /^Your first try went through/);
  await press(page, 'Look again');
  await see(page, 'A detour');
  expect((await desk.recordOf(ride)).refundable).toBe(500);
});
