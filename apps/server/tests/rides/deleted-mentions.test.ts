import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cash, startMoneyScene } from '../support/money';

test('the other side’s comment and closed report lose a deleted person’s name, and an open report keeps it', async () => {
  const scene = await startMoneyScene();
  const { rider, driver, operator } = scene;
  const { id: rideId } = await scene.ride(cash);
  const words = `${driver.details.name} drove fast`;
  const reports = async (status) => (await operator.api.listReports({ status })).items;
  await rider.api.rateRide({ rideId, stars: 2, comment: words });
  for (const key of [randomUUID(), randomUUID()])
    await rider.api.sendReport({ rideId, category: 'unsafe_driving', text: words, key });
  await operator.api.setReportStatus({ reportId: (await reports('open'))[0].id, status: 'closed' });

  await driver.api.deleteAccount();

  const { rating } = await rider.api.getReceipt({ rideId });
  expect(rating).toMatchObject({ stars: 2, comment: '[deleted] drove fast' });
  expect(await reports('closed')).toMatchObject([{ text: '[deleted] drove fast' }]);
  expect(await reports('open')).toMatchObject([{ text: words }]);
});
