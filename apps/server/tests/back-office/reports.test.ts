import { randomUUID } from 'node:crypto';
import { decodeLine, revisionOf } from '@ride/contract';
import { dumpDatabase } from '@ride/test-kit/applications';
import {
  addCard,
  cash,
  faults,
  fixAt,
  MINUTE,
  pickup,
  refusal,
  startMoneyScene,
  tapOn,
} from '@ride/test-kit/money';
import { expect, test } from 'vitest';

test('an SOS keeps the driver and plate of its moment, also when it arrives after the next has accepted', async () => {
  const scene = await startMoneyScene();
  const { server, rider, driver, operator } = scene;
  await rider.api.saveProfile({ ...rider.details, emergencyContact: '+4915123456789' });
  const ride = await scene.start(cash);
  const own = await driver.api.raiseSos({ ...tapOn(ride), position: null });
  await driver.api.cancelRide({ ...tapOn(ride), reason: 'other' });
  await server.advance(10_000);
  const next = await server.driver();
  await scene.accept(next);
  const late = await rider.api.raiseSos({ ...tapOn(ride), position: pickup, tapAgeMs: MINUTE });

  const record = await scene.recordOf(ride);
  const sides = {
    rider: { id: rider.id, phone: rider.details.phone },
    driver: { id: driver.id, phone: driver.details.phone, plate: ride.driver.plate },
  };
  expect(record).toMatchObject({
    driverId: next.id,
    reports: [
      { id: own.reportId, reporterRole: 'driver', emergencyContact: null, ...sides },
      { id: late.reportId, reporterRole: 'rider', emergencyContact: '+4915123456789', ...sides },
    ],
  });

  await server.advance(20_000);
  await rider.api.raiseSos({ ...tapOn(ride), position: pickup });
  const closing = { reportId: late.reportId, status: 'closed', seen: revisionOf.report(record.reports[1]) };
  await expect(operator.api.setReportStatus(closing)).rejects.toEqual(refusal('changed_meanwhile'));
  expect(await operator.api.getReport(late)).toMatchObject({ status: 'open', ...sides });
});

test('the record of a ride under way has its vehicle, the trail and the time of its position', async () => {
  const scene = await startMoneyScene();
  const ride = await scene.start(cash);
  const path = [1, 2, 3].map((step) => ({ lat: pickup.lat, lng: pickup.lng + step / 1000 }));
  for (const point of path) {
    await scene.server.advance(10_000);
    await scene.driver.api.sendPing({ fixes: [fixAt(point)] });
  }
  const at = scene.server.now();
  await scene.server.advance(40_000);
  const { vehicle } = await scene.recordOf(ride);
  expect(vehicle).toMatchObject({ ...path[2], at });
  expect(decodeLine(vehicle.trail).map(({ lng }) => lng.toFixed(4))).toEqual(
    expect.arrayContaining(['13.2622', '13.2632', '13.2642']),
  );
  expect((await scene.recordOf(await scene.complete(ride))).vehicle).toBeNull();
});

test('only the reporter reads an answer; the log links and filters; deletion takes answer, note and plate', async () => {
  const scene = await startMoneyScene();
  const { rider, driver, operator } = scene;
  const ride = await scene.ride(cash);
  const { reportId } = await rider.api.sendReport({ ...tapOn(ride), category: 'lost_item', text: 'A bag' });
  const answer = 'It waits at our office';
  await operator.api.answerReport({ reportId, answer });
  const colleague = await scene.server.operator();
  await colleague.api.setReportStatus({ reportId, status: 'closed', note: 'Handed over on Friday' });
  expect((await rider.api.listReportAnswers()).answers).toMatchObject([
    { rideId: ride.id, text: 'A bag', answer },
  ]);
  expect((await driver.api.listReportAnswers()).answers).toEqual([]);

  const logged = async (filter) => (await operator.api.listActions(filter)).items;
  const closed = { action: 'report.closed', reportId, note: 'Handed over on Friday' };
  expect(await logged({ targetId: reportId })).toMatchObject([closed, { action: 'report.answered' }]);
  expect(await logged({ operatorId: colleague.id })).toMatchObject([closed]);
  expect(await logged({ action: 'fares.saved' })).toMatchObject([{ reportId: null }]);

  await rider.api.deleteAccount();
  await driver.api.deleteAccount();
  await scene.server.advance(MINUTE);
  const stored = await dumpDatabase(scene.server);
  for (const text of [answer, closed.note, ride.driver.plate])
    expect(stored).not.toContain(text.toLowerCase());
});

test('a refund that the gateway declines says so in the log, and flags the ride until one is tried again', async () => {
  const scene = await startMoneyScene();
  const { api } = scene.operator;
  const card = await addCard(scene.rider);
  const ride = await scene.ride(card);
  const refund = async () => {
    await api.refundRide({ rideId: ride.id, amount: 400, reason: 'A detour', key: randomUUID() });
    await scene.server.settle();
  };
  scene.broken.refund = faults.declines;
  await refund();
  expect((await api.listRides({ queue: 'flagged' })).items[0].flags).toContain('refund_declined');
  delete scene.broken.refund;
  await refund();
  expect((await scene.recordOf(ride)).flags).not.toContain('refund_declined');
  expect((await api.listActions({ action: 'ride.refunded' })).items).toMatchObject([
    { unpaid: null },
    { unpaid: { declined: 400, pending: 0 } },
  ]);
});
