import { fakePlaces } from '@ride/client/testing';
import { stopAt } from '@ride/contract';

import { phone } from './phone';

/** A cash ride by car that a driver has accepted, set up behind the app's back. */
export async function matchedRide() {
  const rider = phone.server.addUser();
  const driver = phone.server.addDriver({ onlineAt: fakePlaces.station });
  const quote = await rider.api.createQuote({
    pickup: stopAt(fakePlaces.station),
    dropoff: stopAt(fakePlaces.mall),
  });
  const { id: rideId } = await rider.api.bookRide({
    quoteId: quote.id,
    vehicleType: 'car',
    payment: { method: 'cash' },
    key: 'booking-key',
  });
  await jest.advanceTimersByTimeAsync(0);
  await driver.api.acceptOffer({ offerId: (await driver.api.getSnapshot()).offer!.id });
  const pin = (await rider.api.getRide({ rideId })).pin!;

  async function driveToTheEnd() {
    await driver.api.markArrived({ rideId, key: 'arrive-key', confirmed: true });
    await driver.api.startTrip({ rideId, key: 'start-key', pin });
    return driver.api.completeTrip({ rideId, key: 'complete-key', confirmed: true });
  }

  const status = () => phone.server.state.rides.get(rideId)!.ride.status;
  return { rider, driver, rideId, pin, driveToTheEnd, status };
}
