import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { metresBetween, type Ride, timing, type VehicleType } from '@ride/contract';
import { testCards } from '@ride/server';
import { SimulatedDriver, SimulatedRider, StraightMovement } from '@ride/simulator';
import type { CrowdPhone } from './crowd-phone';
import type { SeededRider } from './population';
import type { Scene } from './scene';

/** A rider cancels after searching for this long, and sooner once the crowd is leaving. */
const PATIENCE_MS = 5000;
const CLOSING_PATIENCE_MS = 1000;
const PAUSE_MS = 100;
const PINGS_PER_TRIP = 3;

async function addCard(phone: CrowdPhone): Promise<void> {
  const setup = await phone.call('startCardSetup', { returnTo: 'web' });
  if (!setup) return;
  const body = new URLSearchParams({ number: testCards[0].number });
  // If the page is away, the setup finishes with no card.
  await fetch(setup.url, { method: 'POST', body, redirect: 'manual' }).catch(() => undefined);
  await phone.call('finishCardSetup', { setupId: setup.setupId });
}

async function afterRide(
  scene: Scene,
  phone: CrowdPhone,
  { id: rideId, status, dropoff }: Ride,
): Promise<void> {
  scene.riderOf.delete(rideId);
  if (status !== 'completed') return;
  scene.completedRides++;
  await phone.call('rateRide', { rideId, stars: 1 + (scene.completedRides % 5) });
  if (scene.sometimes(4)) scene.toRefund.push(rideId);
  if (scene.sometimes(6)) await phone.call('addPlace', { ...dropoff, label: rideId.slice(0, 12) });
  if (scene.sometimes(6)) await addCard(phone);
  if (scene.sometimes(6)) {
    await phone.call('sendReport', { rideId, key: randomUUID(), category: 'other', text: 'Under load' });
  }
}

function hasGivenUp({ patient, closing }: Scene, { searchEndsAt }: Ride): boolean {
  const searchedMs = Date.now() - (searchEndsAt ?? Infinity) + timing.searchMs;
  return !patient && searchedMs >= (closing ? CLOSING_PATIENCE_MS : PATIENCE_MS);
}

/** Books one ride after another, by card and in cash in turn. */
export async function keepRiding(
  scene: Scene,
  phone: CrowdPhone,
  { cardId }: SeededRider,
  vehicleType: VehicleType,
): Promise<void> {
  let trips = 0;
  let willCancel = false;
  const rider = new SimulatedRider(phone, {
    nextTrip() {
      if (scene.closing) return null;
      willCancel = scene.sometimes(8);
      return {
        ...scene.trip(),
        choose: (options) => options.find((option) => option.vehicleType === vehicleType),
        payment: trips++ % 2 ? { method: 'cash' } : { method: 'card', cardId },
      };
    },
    cancels: (ride) => (ride.status === 'requested' ? hasGivenUp(scene, ride) : willCancel),
    afterRide: (ride) => afterRide(scene, phone, ride),
  });
  for (;;) {
    if (await rider.takeTurn()) continue;
    if (phone.activeRide) await phone.waitForNews();
    else if (scene.closing) return;
    else await sleep(PAUSE_MS);
  }
}

/** The rider's phone may not have heard of the match yet, and then holds no PIN or an earlier driver's. */
async function hearPin(scene: Scene, phone: CrowdPhone, rideId: string): Promise<string | null> {
  const rider = scene.riderOf.get(rideId);
  if (rider?.ride?.version !== phone.ride?.version) await rider?.refresh();
  return rider?.ride?.id === rideId ? rider.ride.pin : null;
}

/** Takes what is offered, and jumps along instead of driving. Ends only with the scene. */
export async function keepDriving(scene: Scene, phone: CrowdPhone): Promise<void> {
  const town = { now: Date.now, hearPin: (rideId: string) => hearPin(scene, phone, rideId) };
  const movement = new StraightMovement(scene.somewhere(), ({ status, pickup, dropoff }) =>
    status === 'in_progress' ? metresBetween(pickup, dropoff) / PINGS_PER_TRIP + 1 : Infinity,
  );
  const driver = new SimulatedDriver(phone, town, movement, {
    idlePingMs: timing.idlePingMs,
    answer: () => (scene.sometimes(15) ? 'decline' : 'accept'),
    cancelReason: ({ status }) => (status === 'matched' && scene.sometimes(15) ? 'vehicle_problem' : null),
  });
  for (;;) if (!(await driver.takeTurn())) await phone.waitForNews();
}

export async function keepRefunding(scene: Scene, phone: CrowdPhone): Promise<void> {
  while (!scene.closing) {
    await sleep(PAUSE_MS);
    for (const rideId of scene.toRefund.splice(0)) {
      await phone.call('refundRide', { rideId, amount: 7, reason: 'Under load', key: randomUUID() });
    }
  }
}
