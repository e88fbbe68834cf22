import { randomUUID } from 'node:crypto';
import { defaultServiceDetails, revisionOf, routes } from '@ride/contract';
import { draftApplication } from '@ride/test-kit/applications';
import { cash, MINUTE, pickup, refusal, startMoneyScene } from '@ride/test-kit/money';
import { expect, test } from 'vitest';

const changed = refusal('changed_meanwhile');
const reason = 'A reason';

const exempt = {
  findStretch: 'It changes nothing.',
  issueResetLink: 'It adds a link and replaces nothing that is shown.',
  confirmEmergencyNumber: 'It names the number that was seen.',
};

test('every operator route that changes something takes `seen`, or is exempt for a reason', () => {
  const unchecked = Object.entries(routes)
    .filter(([, { access, method, input }]) => access === 'operator' && method !== 'GET' && !input.shape.seen)
    .map(([name]) => name);
  expect(unchecked.sort()).toEqual(Object.keys(exempt).sort());
});

test('and each of those refuses a revision that is not the current one, and logs nothing', async () => {
  const scene = await startMoneyScene();
  const { api } = scene.operator;
  const userId = scene.driver.id;
  const { id: rideId } = await scene.ride(cash);
  const { reportId } = await scene.rider.api.sendReport({ category: 'other', text: 'x', key: randomUUID() });
  await api.recordSettlement({ userId, direction: 'received', amount: 50, key: randomUUID() });
  const [{ id: settlementId }] = (await api.listSettlements({ userId })).settlements;
  const { fares, ...option } = (await api.listRideOptionRecords()).options[0];
  const everything = {
    ...defaultServiceDetails,
    ...fares,
    ...option,
    ...pickup,
    ...{ userId, rideId, reportId, settlementId, reason, placeId: 'rank', closureId: 'works' },
    ...{ appliedAt: 0, optionIds: ['car'], blocked: true, amount: 1, fare: 1, from: 1, paidTo: 'operator' },
    ...{ outcome: 'cancel', status: 'closed', answer: 'Yes', direction: 'paid', points: [pickup] },
    licenceExpiresOn: '2030-01-01',
    key: randomUUID(),
    seen: 'outdated',
  };
  const log = await api.listActions({});
  for (const [name, { input }] of Object.entries(routes)) {
    if (!input.shape.seen) continue;
    const sent = Object.fromEntries(Object.keys(input.shape).map((field) => [field, everything[field]]));
    await expect.soft(api[name](sent), name).rejects.toEqual(changed);
  }
  expect(await api.listActions({})).toEqual(log);
});

test('the revision of what the API shows is the one that the server works out', async () => {
  const scene = await startMoneyScene();
  const { api } = scene.operator;
  const { fares, ...option } = (await api.listRideOptionRecords()).options[0];
  await api.saveRideOption({ ...option, seats: 2, seen: revisionOf.option(option) });
  await api.saveOptionFares({ ...fares, optionId: 'bike', seen: revisionOf.fares(fares) });
  const details = await api.getServiceDetails();
  await api.saveServiceDetails({ ...details, name: 'Taxi', seen: revisionOf.service(details) });
  const limit = await api.saveDebtLimit({
    amount: 5000,
    seen: revisionOf.debtLimit(await api.getDebtLimit()),
  });
  await api.saveDebtLimit({ amount: null, seen: revisionOf.debtLimit(limit) });
  const place = await api.saveOperatorPlace({ ...pickup, placeId: 'rank', name: 'Rank' });
  await api.deleteOperatorPlace({ placeId: 'rank', seen: revisionOf.place(place) });
  const closure = await api.closeStreet({ closureId: 'works', points: [pickup] });
  await api.reopenStreet({ closureId: 'works', seen: revisionOf.closure(closure) });
  const ride = await scene.cancelLate(cash, { afterMs: 10 * MINUTE });
  await api.waiveBalance({ rideId: ride.id, reason, seen: revisionOf.ride(await scene.recordOf(ride)) });
  const [user] = (await api.listUsers({ query: scene.rider.id })).items;
  await api.setUserBlocked({ userId: user.id, blocked: true, seen: revisionOf.user(user) });
  expect(await scene.balanceDue().catch((error) => error.code)).toBe('account_blocked');
});

test('Reject misses an application that was corrected, and either decision can be taken back', async () => {
  const { server, operator } = await startMoneyScene();
  const applicant = await server.rider();
  const userId = applicant.id;
  const look = async () => ({ userId, seen: revisionOf.driver(await operator.api.getDriver({ userId })) });
  const application = await draftApplication(applicant);
  await applicant.api.applyToDrive(application);
  const before = await look();
  await applicant.api.applyToDrive({ ...application, plate: 'NB XY 124' });
  await expect(operator.api.rejectDriver({ ...before, reason })).rejects.toEqual(changed);

  await operator.api.rejectDriver({ ...(await look()), reason });
  const { appliedAt, ...again } = await operator.api.reconsiderDriver(await look());
  expect(again).toMatchObject({ status: 'pending', rejectReason: null });
  await operator.api.approveDriver({ ...(await look()), appliedAt });
  const fix = { ...pickup, heading: null, accuracyM: 5, ageMs: 0 };
  await applicant.api.goOnline({ fix });
  expect(await operator.api.reconsiderDriver(await look())).toMatchObject({
    status: 'pending',
    online: false,
  });
  await expect(applicant.api.goOnline({ fix })).rejects.toEqual(refusal('awaiting_verification'));
});

test('of operators who settle one debt at once, one does, and a settlement is reversed once', async () => {
  const scene = await startMoneyScene();
  const { api } = scene.operator;
  const userId = scene.driver.id;
  await scene.ride(cash);
  const seen = revisionOf.balance({ balance: -200 });
  const settle = () =>
    api.recordSettlement({ userId, direction: 'received', amount: 200, seen, key: randomUUID() });
  const outcomes = await Promise.allSettled([settle(), settle(), settle()]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
  expect(await scene.driverBalance()).toBe(0);

  const [{ id: settlementId }] = (await api.listSettlements({ userId })).settlements;
  await Promise.all([1, 2].map(() => api.reverseSettlement({ userId, settlementId, reason })));
  expect((await api.listSettlements({ userId })).settlements).toEqual([]);
  expect((await scene.driver.api.listStatement({})).items[0]).toMatchObject({
    lines: [{ kind: 'settlement_reversed', amount: -200 }],
    balance: -200,
  });
  await scene.expectSoundBooks();
});
