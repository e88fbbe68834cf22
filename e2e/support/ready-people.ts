import { randomUUID } from 'node:crypto';
import { createApi } from '@ride/client';
import { createAccount, enrolDriver, issueTokens } from '@ride/server';
import { openApp } from './people';

export const pickup = { address: 'Stargarder Straße 2', lat: 53.5596, lng: 13.2611 };
const dropoff = { address: 'Marktplatz 1', lat: 53.5572, lng: 13.2608 };

/** Someone who has signed up already. `open` shows them the app on a page. */
export async function readyRider(server, name = 'Mara Keller', phone = '+4915112340003') {
  const email = `${name.split(' ')[0].toLowerCase()}@example.org`;
  const { id } = await createAccount(server.ctx, { email, profile: { name, phone } });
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
  const driver = await readyRider(server, 'Jonas Weber', '+4915112340004');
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
