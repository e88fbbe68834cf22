import { cash, refusal, tapOn } from '@ride/test-kit/money';
import { expect, test, vi } from 'vitest';
import { fill, press, see } from './support/browser';
import { expectUsable, openDesk } from './support/console-desk';

test('an operator hears an SOS that was not stored, blocks the driver on the trip, and reviews a new name', async () => {
  const desk = await openDesk();
  const { server, page, rider } = desk;
  const ride = await desk.start(cash);
  await desk.open('reports');
  await see(page, /^No open reports/);
  await expect.poll(() => server.ctx.realtime.operatorPeers().length).toBeGreaterThan(0);

  const full = Object.assign(new Error('The disk is full'), { code: 'SQLITE_FULL' });
  const disk = vi.spyOn(server.ctx.db, 'transaction').mockImplementation(() => {
    throw full;
  });
  const sos = () => rider.api.raiseSos({ ...tapOn(ride), position: ride.pickup });
  await expect(sos()).rejects.toEqual(refusal('unavailable'));
  disk.mockRestore();
  await see(page, 'SOS from Mara Keller');
  await expect.poll(() => page.title()).toContain('SOS (1)');
  await expectUsable(page, 'unsaved-sos');

  await sos();
  await server.advance(20_000);
  await sos();
  await see(page, 'Sent again');
  expect(await page.getByText('SOS from Mara Keller').count()).toBe(0);
  expect(await page.getByRole('article').count()).toBe(1);

  await desk.open('users');
  await fill(page, 'Name, email, phone, plate or id', 'Jonas');
  await press(page, 'Search');
  await expect.poll(desk.rowsOf('Users')).toEqual([expect.stringContaining('On a trip')]);
  await press(page, 'Block');
  await see(page, /^A trip is under way/);
  await desk.answer({}, 'Block user');

  const renamed = await server.driver({ name: 'Ali Demir' });
  await renamed.api.saveProfile({ ...renamed.details, name: 'Bruno Lang' });
  await desk.open('drivers');
  await see(page, /^They were approved as Ali Demir/);
  await expectUsable(page, 'new-name');
});
