import { randomUUID } from 'node:crypto';
import { shifted, timing } from '@ride/contract';
import { fixAt } from '../fix-at';
import { HOOK_TOKEN } from '../instrumented/instrumented-server';
import { addCard, RideScene, tripOf } from './ride-scene';
import type { Tour, TourUser } from './tour';

async function staySafe(tour: Tour, scene: RideScene, operator: TourUser): Promise<void> {
  const { rider, id } = scene;
  const { url } = await rider.call('shareTrip', id);
  await rider.call('getSharedTrip', { token: url.slice(url.lastIndexOf('/') + 1) });
  await rider.call('stopSharing', id);
  const { number } = await rider.call('getCallRoute', id);
  await tour.fetch('POST /hooks/calls', '/hooks/calls', {
    method: 'POST',
    headers: { authorization: `Bearer ${HOOK_TOKEN}` },
    body: new URLSearchParams({ from: rider.account.phone, to: number }),
  });
  const { reportId } = await rider.call('raiseSos', { ...scene.tap(), position: null });
  await operator.call('getReport', { reportId });
  await operator.call('answerReport', { reportId, answer: 'We have called you.' });
  await rider.call('listReportAnswers', {});
  await operator.call('setReportStatus', { reportId, status: 'closed' });
  const report = { category: 'other', text: 'The seat belt is broken.' } as const;
  await rider.call('sendReport', { ...scene.tap(), ...report });
  await operator.hears('report.raised', () => rider.api.sendReport({ ...scene.tap(), ...report }));
}

async function rideByCard(tour: Tour, scene: RideScene, operator: TourUser): Promise<void> {
  const { rider, driver, driverLink } = scene;
  const { pickup, dropoff } = tripOf(tour);
  await rider.call('listNearby', { lat: pickup.lat, lng: pickup.lng });
  const start = await scene.bookAndArrive('card');
  const { id } = scene;
  await tour.server.skip(timing.tripPingMs);
  await rider.hears('ride.route', () => driver.api.startTrip(start));
  await tour.server.skip(timing.tripPingMs);
  await rider.hears('driver.location', () => driverLink.ping({ fixes: [fixAt(shifted(pickup, 3, 0))] }));
  await rider.call('getSnapshot', {});
  await driver.call('getDemoPin', id);
  const { position } = await rider.call('sendMessage', {
    ...scene.tap(),
    text: 'By the kiosk, in a red jacket',
  });
  await driver.call('listMessages', id);
  await driver.call('markMessagesSeen', { ...id, upTo: position });
  await rider.hears('ride.messages', () => driver.api.sendMessage({ ...scene.tap(), phrase: 'ok' }));
  await staySafe(tour, scene, operator);
  const { id: quoteId } = await rider.call('quoteDropoff', { ...id, dropoff }, 'trip length*');
  await rider.call('changeDropoff', { ...id, quoteId }, 'trip length*');
  await scene.complete();
  await rider.call('getReceipt', id);
  await operator.call('getRideRecord', id);
  await operator.call('refundRide', { ...scene.tap(), amount: 100, reason: 'A detour' });
  const settlement = {
    userId: driver.account.id,
    direction: 'paid',
    amount: 100,
    key: randomUUID(),
  } as const;
  await operator.call('recordSettlement', settlement);
  const { userId } = settlement;
  const { settlements } = await operator.call('listSettlements', { userId });
  await operator.call('reverseSettlement', { userId, settlementId: settlements[0].id, reason: 'Mistyped' });
  await rider.call('deleteAccount', {});
}

export async function tourRides(tour: Tour, operator: TourUser): Promise<void> {
  await RideScene.play(tour, (scene) => rideByCard(tour, scene, operator));

  await RideScene.play(tour, async (scene) => {
    await scene.driver.call('startTrip', await scene.bookAndArrive('cash'));
    await scene.complete();
    await scene.driver.call('recordCash', { ...scene.id, amount: scene.ride.estimate.total });
    const { finalFare } = await scene.driver.api.recordCash({ ...scene.id, amount: 0 });
    await operator.call('correctFare', {
      ...scene.id,
      from: finalFare ?? 0,
      fare: 100,
      reason: 'The track was poor',
    });
  });

  await RideScene.play(tour, async (scene) => {
    await scene.cancelOnTheWay();
    await operator.call('billDistance', scene.id);
    await scene.rider.call('payBalance', { cardId: await addCard(tour, scene.rider), amount: 1 });
    await operator.call('recordBalancePaid', {
      ...scene.tap(),
      amount: 1,
      paidTo: 'operator',
      reason: 'At the office',
    });
    await operator.call('listLinkedAccounts', { userId: scene.driver.account.id });
    await operator.call('waiveBalance', { ...scene.id, reason: 'The wrong driver came' });
    await operator.call('clearFlags', scene.id);
  });

  await RideScene.play(tour, async (scene) => {
    const { rider, driver } = scene;
    await scene.book('cash');
    await driver.hears('offer.withdrawn', () => rider.api.cancelRide(scene.tap()));

    await driver.call('declineOffer', { offerId: (await scene.book('cash')).id });
    await rider.call('cancelRide', scene.tap(), 'while searching');

    await driver.api.acceptOffer({ offerId: (await scene.book('cash')).id });
    await driver.call('cancelRide', { ...scene.tap(), reason: 'vehicle_problem' }, 'by the driver');
    await rider.call('keepRide', scene.id);
    await rider.api.cancelRide(scene.tap());

    await driver.api.acceptOffer({ offerId: (await scene.book('cash')).id });
    await tour.server.skip(0);
    await rider.hears('ride.status', () => driver.api.markArrived(scene.tap()));
    await operator.call('endRide', { ...scene.id, outcome: 'cancel', reason: 'Both asked' });

    await driver.call('listUnservedAreas', {});
    await driver.call('setVehicleColour', { colour: 'red' });
    await driver.hears('driver.profile', () => driver.api.goOffline());
  });
}
