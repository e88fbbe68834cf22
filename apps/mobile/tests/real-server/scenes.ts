import { randomUUID } from 'node:crypto';

import { formatMoney, MeasuredLine } from '@ride/contract';

import { launchApp, meanwhile, moveTo, pass, phone, tap, type } from '../support/app';
import { startRealServer } from '../support/real-server';

export const station = { address: 'Am Bahnhof 1', lat: 53.5615, lng: 13.2614 };
export const hospital = { address: 'Salvador-Allende-Straße 30', lat: 53.546629, lng: 13.296006 };
export const euros = (cents) => formatMoney(cents, 'EUR', 'en');
export const wrongFor = (pin) => (pin === '0000' ? '1111' : '0000');

export const stepMs = 3000;
export const metresPerStep = 45;

export async function enterPin(pin) {
  await type('Rider’s PIN', pin);
  await tap('Start trip');
}

/** A car ride from the station to the hospital that its driver has accepted, with one side's app open. */
export async function matchedRide(side: 'rider' | 'driver', method: 'card' | 'cash' = 'card') {
  const server = await startRealServer();
  const [rider, driver, operator] = (['rider', 'driver', 'operator'] as const).map(server.addPerson);
  const fixAt = ({ lat, lng }) => ({ lat, lng, heading: null, accuracyM: 5, ageMs: 0 });
  await driver.api.setMode({ mode: 'driver' });
  await rider.api.saveProfile({
    name: 'Mara Keller',
    phone: rider.phone,
    emergencyContact: '+4915112340099',
  });

  async function book(payment) {
    await driver.api.goOnline({ fix: fixAt(station) });
    const quote = await rider.api.createQuote({ pickup: station, dropoff: hospital });
    await rider.api.bookRide({ quoteId: quote.id, vehicleType: 'car', payment, key: randomUUID() });
    const { id } = await driver.api.acceptOffer({ offerId: (await driver.api.getSnapshot()).offer!.id });
    return rider.api.getRide({ rideId: id });
  }

  const ride = await book(method === 'card' ? rider.addCard() : { method });
  const rideId = ride.id;
  const road = MeasuredLine.fromPolyline(ride.planned.polyline);
  let alongM = 0;
  phone.position = road.pointAt(0);
  await launchApp(side === 'rider' ? rider : driver);

  /** One fix of the vehicle, from whichever phone is the driver's. */
  async function step(metres: number) {
    await pass(stepMs);
    alongM = Math.max(0, Math.min(road.lengthM, alongM + metres));
    const point = road.pointAt(alongM);
    if (side === 'driver') await moveTo(point);
    else await meanwhile(() => driver.api.sendPing({ fixes: [fixAt(point)] }));
  }

  async function keepUp(metres: number, ms: number) {
    for (let left = ms; left > 0; left -= stepMs) await step(metres);
  }

  return {
    ...server,
    rider,
    driver,
    operator,
    ride,
    rideId,
    book,
    step,
    key: () => ({ rideId, key: randomUUID() }),
    vehicle: () => road.pointAt(alongM),
    isThere: () => alongM >= road.lengthM,
    stand: (ms: number) => keepUp(0, ms),
    driveFor: (ms: number) => keepUp(metresPerStep, ms),
    driveBackFor: (ms: number) => keepUp(-metresPerStep, ms),
    async driveUntil(metresLeft = 0) {
      while (alongM < road.lengthM - metresLeft) await step(metresPerStep);
    },
    receipt: () => rider.api.getReceipt({ rideId }),
    flags: async () => (await operator.api.getRideRecord({ rideId })).flags,
  };
}

/** What the trip costs when the network holds. */
export async function uncutFare() {
  const trip = await matchedRide('driver');
  await tap('Arrived');
  await enterPin(trip.ride.pin);
  await trip.driveUntil();
  await tap('Complete trip');
  return (await trip.receipt()).ride.finalFare!;
}
