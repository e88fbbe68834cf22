import { fakePlaces } from '@ride/client/testing';
import { formatMoney, shifted, stopAt } from '@ride/contract';

import { launchApp, meanwhile, pass, phone } from '../support/app';

export const activeStatuses = ['requested', 'matched', 'driver_arrived', 'in_progress'] as const;

export const euros = (cents) => formatMoney(cents, 'EUR', 'en');

export const northOfPickup = (metres) => shifted(fakePlaces.station, 0, metres);

/** The rider's app, open on a cash ride by car that has been driven to `status` behind its back. */
export async function riderAt(status: (typeof activeStatuses)[number], { driverOnline = true } = {}) {
  const rider = phone.server.addUser();
  await launchApp(rider);
  const driver = phone.server.addDriver({ onlineAt: driverOnline ? northOfPickup(2000) : undefined });
  const { id: rideId } = await meanwhile(async () => {
    const quote = await rider.api.createQuote({
      pickup: stopAt(fakePlaces.station),
      dropoff: stopAt(fakePlaces.mall),
    });
    const payment = { method: 'cash' } as const;
    return rider.api.bookRide({ quoteId: quote.id, vehicleType: 'car', payment, key: 'booking-key' });
  });
  const held = () => phone.server.state.rides.get(rideId)!;
  const ride = () => held().ride;
  const steps = [
    async () => driver.api.acceptOffer({ offerId: (await driver.api.getSnapshot()).offer!.id }),
    () => driver.api.markArrived({ rideId, key: 'arrive-key', confirmed: true }),
    () => driver.api.startTrip({ rideId, key: 'start-key', pin: ride().pin! }),
  ];
  for (const step of steps.slice(0, activeStatuses.indexOf(status))) await meanwhile(step);
  await pass(500);

  const ping = ({ lat, lng }) =>
    meanwhile(() => driver.api.sendPing({ fixes: [{ lat, lng, heading: 180, accuracyM: 5, ageMs: 0 }] }));
  return { rider, driver, rideId, held, ride, ping };
}
