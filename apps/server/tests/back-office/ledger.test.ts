import { fileRoutes } from '@ride/contract';
import { expect, test } from 'vitest';
import { transact } from '../../src/database/transact';
import { post } from '../../src/features/payments/ledger';
import { addCard, cash, type MoneyScene, refusal, startMoneyScene } from '@ride/test-kit/money';

const { path } = fileRoutes.getLedgerCsv;
const csvOf = async ({ operator }: MoneyScene) => (await operator.fetch(path)).text();

test('a settlement moves what a driver owes or is owed, once for each key', async () => {
  const scene = await startMoneyScene();
  const { api } = scene.operator;
  const userId = scene.driver.id;
  await scene.ride(cash);
  expect((await api.listBalances({})).items).toMatchObject([
    { userId, name: scene.driver.details.name, balance: -200 },
  ]);

  const received = { userId, direction: 'received', amount: 200, key: 'first-key' } as const;
  const replies = await Promise.all([api.recordSettlement(received), api.recordSettlement(received)]);
  expect(replies.map(({ balance }) => balance)).toEqual([0, 0]);
  await scene.ride(await addCard(scene.rider));
  await api.recordSettlement({ userId, direction: 'paid', amount: 500, note: 'March', key: 'second-key' });

  expect(await scene.driverBalance()).toBe(300);
  expect((await api.listActions({})).items.slice(0, 2)).toMatchObject([
    { action: 'settlement.paid', targetId: userId, detail: '5.00 EUR: March' },
    { action: 'settlement.received' },
  ]);
  await expect(api.recordSettlement({ ...received, userId: scene.rider.id })).rejects.toEqual(
    refusal('nothing_due'),
  );
  await scene.expectSoundBooks();
});

test('the CSV has an entry a line, is for operators only, and its export is logged', async () => {
  const scene = await startMoneyScene();
  const ride = await scene.ride(cash);
  const response = await scene.operator.fetch(path);
  const bytes = Buffer.from(await response.arrayBuffer());

  const time = `${new Date(ride.completedAt!).toISOString()},2026-03-04`;
  const rest = `EUR,${ride.id},${scene.rider.id},${scene.driver.id},${scene.driver.details.name},,,car,Car`;
  expect(response.headers.get('content-disposition')).toBe(
    'attachment; filename="ledger-until-2026-03-04.csv"',
  );
  expect(bytes.toString().split('\r\n')).toEqual([
    '\uFEFFentry,time,day,kind,debit,credit,amount,currency,rideId,riderId,driverId,driverName,operatorId,note,optionId,option',
    `1,${time},payout,collecting,driver,8.00,${rest}`,
    `2,${time},commission,collecting,commission,2.00,${rest}`,
    `3,${time},cash_payment,driver,collecting,10.00,${rest}`,
    '',
  ]);
  expect((await scene.operator.api.listActions({})).items[0].action).toBe('ledger.exported');
  expect((await scene.driver.fetch(path)).status).toBe(403);
  expect((await fetch(scene.server.url + path)).status).toBe(401);
});

test('no name or note becomes a formula, wherever a spreadsheet splits the line', async () => {
  const scene = await startMoneyScene();
  await scene.server.rename(scene.driver, '=1+1');
  await scene.ride(cash);
  for (const [index, note] of [
    '@SUM(A1)',
    '-2+3',
    'x;=1+1',
    'x\n+1',
    'x\t "=1',
    'Jörg said "hi", twice',
  ].entries()) {
    await scene.operator.api.recordSettlement({
      userId: scene.driver.id,
      direction: 'paid',
      amount: 1,
      note,
      key: `note-key-${index}`,
    });
  }
  const csv = await csvOf(scene);

  expect(csv).toContain(",'=1+1,");
  expect(csv).toContain('"Jörg said ""hi"", twice"');
  expect(csv).not.toMatch(/[,;\t\n][\s"]*[=+\-@]/);
});

test('a ledger longer than one read is exported whole', async () => {
  const scene = await startMoneyScene();
  await transact(scene.server.ctx, async (tx) => {
    for (let count = 0; count < 260; count++) {
      await post(tx, { at: 0 }, { commission: 1, card_payment: 1, card_refund: 1, cash_refund: 1 });
    }
  });
  const entries = (await csvOf(scene)).trim().split('\r\n').slice(1);
  expect(entries.map((line) => parseInt(line))).toEqual(
    Array.from({ length: 1040 }, (_, index) => index + 1),
  );
});
