import { randomUUID } from 'node:crypto';
import { limits } from '@ride/contract';
import { expect, test } from 'vitest';
import { draftApplication } from '@ride/test-kit/applications';
import { cash, pickup, refusal } from '@ride/test-kit/money';
import { signInSteps } from '@ride/test-kit/sign-in-steps';
import { fill, press, see } from './support/browser';
import { expectUsable, openDesk } from './support/console-desk';

test('an operator rejects, approves, suspends and reinstates a driver', async () => {
  const { server, page, devices, open, follow, answer, expectLogged } = await openDesk();
  const samir = await server.rider({ name: 'Samir Haddad' });
  const profile = async () => (await samir.api.getSnapshot()).driverProfile;
  const card = page.getByRole('article', { name: 'Samir Haddad' });
  await samir.api.applyToDrive(await draftApplication(samir, { plate: 'nb-te 2' }));

  await open('drivers');
  await see(page, 'Jonas Weber (approved) has the same plate.');
  const photoWidths = () => card.locator('img').evaluateAll((all) => all.map((img) => img.naturalWidth));
  await expect.poll(photoWidths).toEqual([60, 60, 60]);
  await press(page, 'Approve');
  await press(page, 'Approve driver');
  await see(page, 'Another approved driver already has this plate.');
  await press(page, 'Go back');
  await expectUsable(page, 'drivers');
  await press(page, 'Reject');
  await press(page, 'Reject application');
  await see(page, 'Give a reason.');
  await answer({ Reason: 'That is <b>not</b> your plate' }, 'Reject application');
  expect(await profile()).toMatchObject({
    status: 'rejected',
    rejectReason: 'That is <b>not</b> your plate',
  });
  await follow('Rejected');
  await follow('Samir Haddad');
  await card.getByText('That is <b>not</b> your plate').waitFor();

  await samir.api.applyToDrive(await draftApplication(samir));
  await open('drivers');
  await press(page, 'Approve');
  await press(page, 'Approve driver');
  await see(page, /^No applications are waiting/);
  expect(await profile()).toMatchObject({ status: 'approved' });

  await follow('Approved');
  await follow('Samir Haddad');
  await card.getByRole('button', { name: 'Suspend' }).click();
  await answer({ Reason: 'No insurance' }, 'Suspend driver');
  expect(await profile()).toMatchObject({ status: 'suspended' });
  await open('drivers?show=suspended');
  await follow('Samir Haddad');
  await press(page, 'Reinstate');
  await card.getByRole('button', { name: 'Suspend' }).waitFor();
  expect(await profile()).toMatchObject({ status: 'approved' });

  await expectLogged([
    'Olga Brandt rejected the application of Samir Haddad. “That is <b>not</b> your plate”',
    'Olga Brandt approved Samir Haddad as a driver.',
    'Olga Brandt suspended Samir Haddad from driving. “No insurance”',
    'Olga Brandt reinstated Samir Haddad as a driver.',
  ]);
  await expectUsable(page, 'action-log');
  await follow('Samir Haddad');
  await see(page, samir.details.email);

  await samir.api.deleteAccount();
  await expectLogged([
    'Olga Brandt suspended a deleted account from driving.',
    'Olga Brandt reinstated a deleted account as a driver.',
  ]);
  expect(devices.crashes).toEqual([]);
});

test('an operator reaches one driver’s record from a ride, the users and the balances', async () => {
  const desk = await openDesk();
  const { page, follow, factOf } = desk;
  await page.route('**/route-canvas-*', (route) => route.abort());
  const ride = await desk.ride(cash);

  await desk.open(`rides/${ride.id}`);
  await follow('Jonas Weber');
  await press(page, 'Suspend');
  await desk.answer({ Reason: 'A rider’s report' }, 'Suspend driver');
  await expect.poll(factOf('Status')).toBe('Suspended');
  await expectUsable(page, 'driver');

  await follow('Their account');
  await follow('Driver’s record');
  await press(page, 'Reinstate');
  await expect.poll(factOf('Status')).toBe('Approved');

  await follow('Balances');
  await follow('Jonas Weber');
  await expect.poll(factOf('Plate')).toBe('NB TE 2');
  expect(desk.devices.crashes).toEqual([]);
});

test('an operator finds, blocks and unblocks a user, and hands out a reset link that works', async () => {
  const desk = await openDesk();
  const { server, page, rider, rowsOf } = desk;
  for (let count = 0; count < limits.pageSize; count++) await server.rider();

  await desk.open('users');
  await expect.poll(rowsOf('Users')).toHaveLength(limits.pageSize);
  await expectUsable(page, 'users');
  await press(page, 'Show more');
  await expect.poll(rowsOf('Users')).toHaveLength(limits.pageSize + 4);
  for (const [query, name] of [
    ['nobody by this name', null],
    ['0151 234 00002', 'Jonas Weber'],
    [' kell ', 'Mara Keller'],
  ]) {
    await fill(page, 'Name, email, phone, plate or id', query);
    await press(page, 'Search');
    if (name) await expect.poll(rowsOf('Users')).toEqual([expect.stringContaining(name)]);
    else await see(page, /^Nobody matches/);
  }

  await press(page, 'Block');
  await desk.answer({}, 'Block user');
  await expect(rider.api.getAccount()).rejects.toEqual(refusal('account_blocked'));
  await press(page, 'Unblock');
  await page.getByRole('button', { name: 'Block', exact: true }).waitFor();
  await expect(rider.api.getAccount()).rejects.toEqual(refusal('signed_out'));

  await press(page, 'Reset link');
  const link = new URL(await page.getByLabel('Link to copy').inputValue());
  await expectUsable(page, 'reset-link');
  await press(page, 'Done');
  await desk.expectLogged([
    'Olga Brandt blocked Mara Keller.',
    'Olga Brandt unblocked Mara Keller.',
    'Olga Brandt issued a password reset link for Mara Keller.',
  ]);
  await page.goto(server.url + link.pathname + link.search);
  await fill(page, 'New password', 'another long password');
  await expectUsable(page, 'reset-password');
  await press(page, 'Save password');
  await see(page, 'Your password is changed');
  await page.getByRole('link', { name: 'Operators: open the console' }).click();
  await page.waitForURL(/\/console/);
  const signIn = await signInSteps(server).submit('sign-in', rider.details.email, 'another long password');
  expect(signIn.status).toBe(200);
  expect(desk.devices.crashes).toEqual([]);
});

test('an SOS sounds and takes over the tab’s title on any page, until its report is closed', async () => {
  const desk = await openDesk();
  const { page, rider } = desk;
  const { id: rideId } = await desk.start(cash);
  await page.addInitScript(() => {
    const { start } = OscillatorNode.prototype;
    window.soundsPlayed = 0;
    OscillatorNode.prototype.start = function (when) {
      window.soundsPlayed++;
      start.call(this, when);
    };
  });
  const soundsPlayed = () => page.evaluate(() => window.soundsPlayed);

  await desk.open('users');
  await desk.follow('Balances');
  await see(page, 'The SOS sound is on');
  await rider.api.sendReport({ rideId, category: 'lost_item', text: 'A red scarf', key: randomUUID() });
  await page.getByRole('link', { name: 'Safety 1' }).waitFor();
  expect([await soundsPlayed(), await page.title()]).toEqual([0, 'Driver balances · Console']);

  await rider.api.raiseSos({ rideId, key: randomUUID(), position: { lat: pickup.lat, lng: pickup.lng } });
  await expect.poll(() => page.title()).toBe('🚨 SOS (1) · Driver balances · Console');
  await expect.poll(soundsPlayed).toBeGreaterThan(0);
  await desk.follow('See who needs help');
  await see(page, '53.55720, 13.26120');
  const reports = page.getByRole('article');
  expect(await reports.getByRole('heading').allInnerTexts()).toEqual(['SOS', 'Lost item']);
  await reports.first().getByRole('link', { name: rider.details.phone }).waitFor();
  await reports.first().getByRole('region', { name: 'Map' }).waitFor();
  await expectUsable(page, 'safety');

  await reports.first().getByRole('button', { name: 'Close report' }).click();
  await desk.answer({ 'What was done': 'She is safe' }, 'Close it');
  await expect.poll(() => page.title()).toBe('Safety reports · Console');
  await desk.follow('Closed');
  await press(page, 'Reopen');
  await see(page, 'An SOS is open.');
  await desk.expectLogged([
    'Olga Brandt closed a safety report from Mara Keller. “She is safe”',
    'Olga Brandt reopened a safety report from Mara Keller.',
  ]);
  expect(desk.devices.crashes).toEqual([]);
});
