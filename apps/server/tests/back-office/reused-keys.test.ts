import { randomUUID } from 'node:crypto';
import { revisionOf, routes } from '@ride/contract';
import { cash, dropoff, MINUTE, pickup, refusal, startMoneyScene, tapOn } from '@ride/test-kit/money';
import { expect, test } from 'vitest';

const reused = refusal('key_reused');

/** The same request is taken twice, and none of the changed ones. */
async function expectOneBody(send, body, ...changes) {
  await send(body);
  await send(body);
  for (const change of changes) await expect(send({ ...body, ...change })).rejects.toEqual(reused);
}

test('these are all the routes that take a key', () => {
  expect(
    Object.keys(routes)
      .filter((name) => routes[name].input.shape.key)
      .sort(),
  ).toEqual([
    ...['bookRide', 'cancelRide', 'completeTrip', 'markArrived', 'raiseSos', 'recordBalancePaid'],
    ...['recordSettlement', 'refundRide', 'sendMessage', 'sendReport', 'startTrip'],
  ]);
});

test('money moves once under a key, and a corrected amount is refused', async () => {
  const scene = await startMoneyScene();
  const { api } = scene.operator;
  const ride = await scene.ride(cash);
  const seen = revisionOf.ride(await scene.recordOf(ride));
  await expectOneBody(
    api.refundRide,
    { ...tapOn(ride), seen, amount: 500, reason: 'A' },
    { amount: 50 },
    { reason: 'B' },
  );
  expect((await scene.recordOf(ride)).refundable).toBe(500);

  const settlement = { userId: scene.driver.id, key: randomUUID(), direction: 'received', amount: 150 };
  await expectOneBody(api.recordSettlement, settlement, { amount: 15 }, { direction: 'paid' });
  expect(await scene.driverBalance()).toBe(-50);

  const cancelled = await scene.cancelLate(cash);
  const payment = { ...tapOn(cancelled), amount: 100, paidTo: 'operator', reason: 'A' };
  await expectOneBody(api.recordBalancePaid, payment, { amount: 10 }, { paidTo: 'driver' });
  expect(await scene.balanceDue()).toBe(200);
});

test('a booking may be repeated with a renewed or expired quote, but not for another trip or option', async () => {
  const { rider, skip } = await startMoneyScene();
  const quote = async (trip) => ({ quoteId: (await rider.api.createQuote(trip)).id });
  const booking = {
    ...(await quote({ pickup, dropoff })),
    optionId: 'car',
    payment: cash,
    key: randomUUID(),
  };
  const back = await quote({ pickup: dropoff, dropoff: pickup });
  const byCard = { payment: { method: 'card', cardId: 'visa' } };
  await expectOneBody(rider.api.bookRide, booking, back, { optionId: 'bike' }, byCard);
  await skip(3 * MINUTE);
  await rider.api.bookRide(booking);
  await rider.api.bookRide({ ...booking, ...(await quote({ pickup, dropoff })) });
  expect((await rider.api.listTrips({})).items).toHaveLength(1);
});

test('a tap may be repeated older or confirmed, but not as another tap, message or report', async () => {
  const scene = await startMoneyScene();
  const { rider, driver } = scene;
  const ride = await scene.match(cash);
  await expectOneBody(rider.api.sendMessage, { ...tapOn(ride), text: 'Here' }, { text: 'There' });
  const report = { ...tapOn(ride), category: 'other', text: 'A' };
  await expectOneBody(
    rider.api.sendReport,
    report,
    { text: 'B' },
    { category: 'fare' },
    { rideId: undefined },
  );

  const arrival = tapOn(ride);
  await driver.api.markArrived(arrival);
  await driver.api.markArrived({ ...arrival, tapAgeMs: 9000, confirmed: true });
  const { pin } = await rider.api.getRide({ rideId: ride.id });
  await expect(driver.api.startTrip({ ...arrival, pin })).rejects.toEqual(reused);
  const start = { ...tapOn(ride), pin };
  await expectOneBody(driver.api.startTrip, start, { pin: pin === '0000' ? '1111' : '0000' });
  await expect(driver.api.completeTrip(start)).rejects.toEqual(reused);
  await expectOneBody(rider.api.cancelRide, tapOn(ride), { reason: 'driver_mismatch' });
});

test('an SOS is never refused for its key: a new position is a repeat, and another ride a new SOS', async () => {
  const scene = await startMoneyScene();
  const first = await scene.ride(cash);
  const sos = { ...tapOn(first), position: null };
  const { reportId } = await scene.rider.api.raiseSos(sos);
  expect(await scene.rider.api.raiseSos({ ...sos, position: pickup })).toMatchObject({ reportId });
  const second = await scene.start(cash);
  await scene.rider.api.raiseSos({ ...sos, rideId: second.id });
  expect((await scene.recordOf(second)).reports).toMatchObject([{ category: 'sos' }]);
});
