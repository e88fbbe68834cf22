import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type LatLng, pointBetween, type Ride, timing, type VehicleType } from '@ride/contract';
import { testCards } from '@ride/server';
import { fixAt } from '../fix-at';
import type { CrowdPhone } from './crowd-phone';
import type { SeededRider } from './population';
import type { Scene } from './scene';

/** A rider cancels after this many seconds of searching. */
const PATIENCE_S = 5;
const PAUSE_MS = 100;
const SHARES_OF_TRIP = [0.3, 0.6, 1];

async function addCard(phone: CrowdPhone): Promise<void> {
  const setup = await phone.call('startCardSetup', { returnTo: 'web' });
  if (!setup) return;
  const body = new URLSearchParams({ number: testCards[0].number });
  // If the page is away, the setup finishes with no card.
  await fetch(setup.url, { method: 'POST', body, redirect: 'manual' }).catch(() => undefined);
  await phone.call('finishCardSetup', { setupId: setup.setupId });
}

async function afterRide(scene: Scene, phone: CrowdPhone, { id: rideId, dropoff }: Ride): Promise<void> {
  scene.completedRides++;
  await phone.call('rateRide', { rideId, stars: 1 + (scene.completedRides % 5) });
  if (scene.sometimes(4)) scene.toRefund.push(rideId);
  if (scene.sometimes(6)) await phone.call('addPlace', { ...dropoff, label: rideId.slice(0, 12) });
  if (scene.sometimes(6)) await addCard(phone);
  if (scene.sometimes(6)) {
    await phone.call('sendReport', { rideId, key: randomUUID(), category: 'other', text: 'Under load' });
  }
}

async function sitThrough(scene: Scene, phone: CrowdPhone): Promise<void> {
  let willCancel = scene.sometimes(8);
  for (let quietS = 0, ride = phone.activeRide; ride; ride = phone.activeRide) {
    const hasGivenUp = ride.status === 'requested' && quietS >= (scene.closing ? 1 : PATIENCE_S);
    if ((hasGivenUp && !scene.patient) || (willCancel && ride.status !== 'requested')) {
      willCancel = false;
      await phone.tap('cancelRide', ride);
    } else if (!(await phone.waitForNews())) quietS++;
  }
}

/** Books one ride after another, by card and in cash in turn. */
export async function keepRiding(
  scene: Scene,
  phone: CrowdPhone,
  { cardId }: SeededRider,
  vehicleType: VehicleType,
): Promise<void> {
  for (let turn = 0; !scene.closing; turn++) {
    const quote = await phone.call('createQuote', scene.trip());
    const payment = turn % 2 ? ({ method: 'cash' } as const) : ({ method: 'card', cardId } as const);
    const booked =
      quote && (await phone.call('bookRide', { quoteId: quote.id, vehicleType, payment, key: randomUUID() }));
    if (!booked) await sleep(PAUSE_MS);
    phone.learn(booked);
    await sitThrough(scene, phone);
    if (!booked || phone.ride?.id !== booked.id) continue;
    scene.riderOf.delete(booked.id);
    if (phone.ride.status === 'completed') await afterRide(scene, phone, phone.ride);
  }
}

async function startWithPin(scene: Scene, phone: CrowdPhone, ride: Ride): Promise<void> {
  const rider = scene.riderOf.get(ride.id);
  if (rider?.ride?.version !== ride.version) await rider?.refresh();
  const pin = rider?.ride?.id === ride.id && rider.ride.pin;
  if (pin) await phone.tap('startTrip', ride, { pin });
  else await phone.waitForNews();
}

/** Takes a ride one step on, and returns where that leaves the driver. */
async function advance(scene: Scene, phone: CrowdPhone, ride: Ride): Promise<LatLng> {
  const { pickup, dropoff, status } = ride;
  if (status === 'in_progress') {
    for (const share of SHARES_OF_TRIP) await phone.ping(fixAt(pointBetween(pickup, dropoff, share)));
    await phone.tap('completeTrip', ride, { confirmed: true });
    return dropoff;
  }
  if (status === 'driver_arrived') await startWithPin(scene, phone, ride);
  else if (scene.sometimes(15)) await phone.tap('cancelRide', ride, { reason: 'vehicle_problem' });
  else {
    await phone.ping(fixAt(pickup));
    await phone.tap('markArrived', ride, { confirmed: true });
  }
  return pickup;
}

/** Takes what is offered, and jumps from stop to stop instead of driving. Ends only with the scene. */
export async function keepDriving(scene: Scene, phone: CrowdPhone): Promise<void> {
  let position = scene.somewhere();
  for (let pingAt = 0; ;) {
    const { activeRide, offer } = phone;
    if (!activeRide) phone.offer = null;
    if (activeRide) position = await advance(scene, phone, activeRide);
    else if (offer && scene.sometimes(15)) await phone.call('declineOffer', { offerId: offer.id });
    else if (offer) phone.learn(await phone.call('acceptOffer', { offerId: offer.id }));
    else if (Date.now() < pingAt) await phone.waitForNews();
    else {
      pingAt = Date.now() + timing.idlePingMs;
      if (!(await phone.ping(fixAt(position)))) await phone.call('goOnline', { fix: fixAt(position) });
    }
  }
}

export async function keepRefunding(scene: Scene, phone: CrowdPhone): Promise<void> {
  while (!scene.closing) {
    await sleep(PAUSE_MS);
    for (const rideId of scene.toRefund.splice(0)) {
      await phone.call('refundRide', { rideId, amount: 7, reason: 'Under load', key: randomUUID() });
    }
  }
}
