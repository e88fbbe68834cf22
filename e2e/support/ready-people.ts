import { randomUUID } from 'node:crypto';
import { createApi } from '@ride/client';
import { createAccount, enrolDriver, issueTokens } from '@ride/server';
import { fixAt, tapOn } from '../../apps/server/tests/support/ride-steps';
import { openApp } from './people';

export const pickup = { address: 'Stargarder Straße 2', lat: 53.5596, lng: 13.2611 };
export const dropoff = { address: 'Marktplatz 1', lat: 53.5572, lng: 13.2608 };

/** Someone who has signed up already. `open` shows them the app on a page. */
export async function readyRider(server, name = 'Mara Keller') {
  const email = `${name.split(' ')[0].toLowerCase()}@example.org`;
  const { id } = await createAccount(server.ctx, { email, profile: { name, phone: '+4915112340003' } });
  const { accessToken } = await issueTokens(server.ctx, id);
  return {
    id,
    email,
    api: createApi({
      baseUrl: server.url,
      credentials: { accessToken: () => accessToken, refresh: async () => null },
    }),
    open: (page) => openApp(page, server, { id }),
  };
}

export async function readyDriver(server) {
  const driver = await readyRider(server, 'Jonas Weber');
  const photos = { licence: 'none', registration: 'none', selfie: 'none' };
  const application = {
    vehicleType: 'car',
    make: 'Toyota Corolla',
    plate: 'NB JW 42',
    licenceNo: 'B072',
    photos,
  };
  await enrolDriver(server.ctx, server.ctx.db, driver.id, application, { status: 'approved' });
  await driver.api.setMode({ mode: 'driver' });
  return driver;
}

export async function bookCar(rider) {
  const quote = await rider.api.createQuote({ pickup, dropoff });
  return rider.api.bookRide({
    quoteId: quote.id,
    vehicleType: 'car',
    payment: { method: 'cash' },
    key: randomUUID(),
  });
}

/** A cash ride, made through the API and brought as far as `in_progress`. */
export async function startedRide(server, rider, driver) {
  await driver.api.goOnline({ fix: fixAt(pickup) });
  const { id: rideId } = await bookCar(rider);
  await server.ctx.clock.idle();
  await driver.api.acceptOffer({ offerId: (await driver.api.getSnapshot()).offer.id });
  await driver.api.markArrived(tapOn({ id: rideId }));
  await driver.api.startTrip({ ...tapOn({ id: rideId }), pin: (await rider.api.getRide({ rideId })).pin });
  return rideId;
}

export async function completedRide(server, rider, driver) {
  const rideId = await startedRide(server, rider, driver);
  return driver.api.completeTrip(tapOn({ id: rideId }));
}
