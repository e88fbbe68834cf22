import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { dumpDatabase } from '@ride/test-kit/applications';
import { cash, startMoneyScene } from '@ride/test-kit/money';
import { postgresUrl } from '@ride/test-kit/test-database';
import { eventually, startTestServer, type TestPerson, type TestServer } from '@ride/test-kit/test-server';

const report = ({ api }: TestPerson, text: string, rideId?: string) =>
  api.sendReport({ rideId, category: 'other', text, key: randomUUID() });

/** Puts the words in a note and a closed report that concern other people. Returns the function that reads both. */
async function writeElsewhere(server: TestServer, words: string) {
  const [{ api }, other] = [await server.operator(), await server.driver()];
  await api.setReportStatus({ ...(await report(other, words)), status: 'closed' });
  await api.suspendDriver({ userId: other.id, reason: words });
  return async () => [
    (await api.listActions({})).items[0].note,
    (await api.listReports({ status: 'closed' })).items[0].text,
  ];
}

test('the other side’s comment and reports lose a deleted person’s name, an open report once it is closed', async () => {
  const scene = await startMoneyScene();
  const { server, rider, driver, operator } = scene;
  await server.rename(driver, 'Quirin');
  const { id: rideId } = await scene.ride(cash);
  const words = 'Quirin drove fast';
  const reports = async (status) => (await operator.api.listReports({ status })).items;
  await rider.api.rateRide({ rideId, stars: 2, comment: words });
  const [closed, open] = [await report(rider, words, rideId), await report(rider, words, rideId)];
  await operator.api.setReportStatus({ ...closed, status: 'closed' });

  await driver.api.deleteAccount();

  const { rating } = await rider.api.getReceipt({ rideId });
  expect(rating).toMatchObject({ stars: 2, comment: '[deleted] drove fast' });
  expect(await reports('closed')).toMatchObject([{ text: '[deleted] drove fast' }]);
  expect(await reports('open')).toMatchObject([{ text: words }]);

  expect((await operator.api.setReportStatus({ ...open, status: 'closed' })).text).toBe(
    '[deleted] drove fast',
  );
  expect(await dumpDatabase(server)).not.toContain('quirin');
});

test('an open report that names two deleted people loses both when it is closed', async () => {
  const server = await startTestServer();
  const named = [await server.rider({ name: 'Zelda Quarz' }), await server.rider({ name: 'Quirin Zobel' })];
  const open = await report(await server.rider(), 'Zelda Quarz shouted at Quirin Zobel');
  await Promise.all(named.map(({ api }) => api.deleteAccount()));
  const { text } = await (await server.operator()).api.setReportStatus({ ...open, status: 'closed' });
  expect(text).toBe('[deleted] shouted at [deleted]');
});

test('any note or closed report loses their name, phone and plate, however these are typed', async () => {
  const server = await startTestServer();
  const driver = await server.driver({ name: 'Zelda Quarz', phone: '+4917698765432', plate: 'NB XY 123' });
  const read = await writeElsewhere(
    server,
    'ZELDA QUARZ (nb-xy123, not NB XY 1234) has 0176 / 987 654 32 or +49 176 98765432, not 0175 98765432',
  );
  await driver.api.deleteAccount();
  const blanked = '[deleted] ([deleted], not NB XY 1234) has [deleted] or [deleted], not 0175 98765432';
  expect(await read()).toEqual([blanked, blanked]);
});

test.each([
  ['王小明', '昨天王小明开NB XY 123来了', '昨天[deleted]开[deleted]来了'],
  ['김민준', '어제 김민준이 늦었다', '어제 [deleted]이 늦었다'],
])('%s is found in a script that leaves no gap around a name', async (name, words, blanked) => {
  const server = await startTestServer();
  const driver = await server.driver({ name, plate: 'NB XY 123' });
  const read = await writeElsewhere(server, words);
  await driver.api.deleteAccount();
  expect(await read()).toEqual([blanked, blanked]);
});

test.each([
  ['Bill', 'LA TE', 'Paid the bill late'],
  ['น้ำตาล', '1203', 'ซื้อน้ำตาล on 12-03'],
  ['高兴', 'A - 1', '不高兴 about a 1 hour wait'],
])('words about other people stay when %s with the plate %s is deleted', async (name, plate, words) => {
  const server = await startTestServer();
  const driver = await server.driver({ name, plate });
  const read = await writeElsewhere(server, words);
  await driver.api.deleteAccount();
  expect(await read()).toEqual([words, words]);
});

test('words about someone stay when an account with the same name, phone and plate is deleted', async () => {
  const server = await startTestServer();
  const details = { name: 'Zelda Quarz', phone: '+4917698765432', plate: 'NB XY 123' };
  const [driver, double] = [
    await server.driver(details),
    await server.driver({ ...details, status: 'pending' }),
  ];
  const words = Object.values(details).join(', ');
  const read = await writeElsewhere(server, words);
  await double.api.deleteAccount();
  expect(await read()).toEqual([words, words]);

  await driver.api.deleteAccount();
  expect(await dumpDatabase(server)).not.toMatch(/zelda|98765432|nb xy/);
});

// SQLite's transactions never overlap.
test.runIf(postgresUrl)('a report that is closed during its author’s deletion loses its text', async () => {
  let closing: Promise<unknown>;
  async function erase() {
    let isAnswered = false;
    closing = operator.api.setReportStatus({ ...open, status: 'closed' }).then(() => (isAnswered = true));
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await eventually(async () =>
      expect(isAnswered || (await waiting.execute(server.ctx.db)).rows.length > 0).toBe(true),
    );
  }
  const server = await startTestServer({ extraFeatures: [{ erase }] });
  const [rider, operator] = [await server.rider(), await server.operator()];
  const open = await report(rider, 'Something private');
  await rider.api.deleteAccount();
  await closing!;
  expect((await operator.api.listReports({ status: 'closed' })).items).toMatchObject([{ text: '' }]);
});
