import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { dumpDatabase } from '@ride/test-kit/applications';
import { addCard, cash, startMoneyScene } from '@ride/test-kit/money';

test('an entry names its operator, the person and the ride, and gives its amount apart from its note', async () => {
  const scene = await startMoneyScene();
  const { operator, rider, driver } = scene;
  const { id: rideId } = await scene.ride(cash);
  await operator.api.refundRide({ rideId, amount: 150, reason: 'Late: 2.00 EUR', key: randomUUID() });
  await rider.api.sendReport({ rideId, category: 'fare', text: 'Too dear', key: randomUUID() });
  const [report] = (await operator.api.listReports({ status: 'open' })).items;
  await operator.api.setReportStatus({ reportId: report.id, status: 'closed' });
  await operator.api.suspendDriver({ userId: driver.id, reason: '5.00 EUR: not handed over' });

  const riderNamed = { id: rider.id, name: rider.details.name };
  expect((await operator.api.listActions({})).items).toMatchObject([
    { person: { id: driver.id }, rideId: null, money: null, note: '5.00 EUR: not handed over' },
    { action: 'report.closed', person: riderNamed, rideId },
    {
      operatorName: operator.details.name,
      person: riderNamed,
      rideId,
      money: { amount: 150, currency: 'EUR' },
      note: 'Late: 2.00 EUR',
    },
    { person: null, note: null, fares: { base: 1000, cancelFee: 300, surgeCap: 1, commissionBp: 2000 } },
  ]);
});

test('stored entries are read in the currency that they were written in, whatever its decimals', async () => {
  const { server, operator, driver } = await startMoneyScene();
  const entry = { at: 1, operatorId: operator.id, action: 'settlement.paid', targetId: driver.id };
  const details = ['1500 JPY', '1.500 KWD: two\nlines', null];
  await server.ctx.db
    .insertInto('operator_actions')
    .values(details.map((detail) => ({ ...entry, detail })))
    .execute();

  expect((await operator.api.listActions({})).items.slice(0, 3)).toMatchObject([
    { money: null, note: null },
    { money: { amount: 1500, currency: 'KWD' }, note: 'two\nlines' },
    { money: { amount: 1500, currency: 'JPY' }, note: null },
  ]);
});

test('a deleted person is named in no operator’s note, and the amounts stay', async () => {
  const scene = await startMoneyScene();
  const { server, operator, driver } = scene;
  await server.rename(driver, 'Özlem Şahin (Oz)', '+4915123400077');
  const other = await server.driver();
  const { id: rideId } = await scene.ride(await addCard(scene.rider));
  await operator.api.refundRide({ rideId, amount: 150, reason: 'Özlem got lost', key: randomUUID() });
  const reason = `Hit nb te 2, says özlem şahin (oz): ${driver.details.email}, +4915123400077. Not NB TE 22`;
  await operator.api.suspendDriver({ userId: other.id, reason });

  await driver.api.deleteAccount();

  expect((await operator.api.listActions({})).items.slice(0, 2)).toMatchObject([
    { note: 'Hit [deleted], says [deleted]: [deleted], [deleted]. Not NB TE 22' },
    { money: { amount: 150 }, note: null },
  ]);
  expect(await dumpDatabase(server)).not.toMatch(/özlem|4915123400077/);
});
