import { acceptNext, book, fixAt, startRideServer, station, tapOn } from '@ride/test-kit/ride-steps';
import { openDevices } from './browser';
import { openApp } from './people';

export const mara = { name: 'Mara Keller', email: 'mara@example.org', phone: '+4915112340003' };

/**
 * A phone at the station, a rider and an online driver. The real server's clock stands still until it is moved,
 * so nothing runs out while a slow machine draws.
 */
export async function appScene({
  phone = {},
  rider: details = {},
  startAt = Date.now(),
  city = undefined,
} = {}) {
  const server = await startRideServer({ startAt, city });
  const rider = await server.rider({ ...mara, ...details });
  const driver = await (await server.driver({ name: 'Jonas Weber' })).connect();
  await driver.api.goOnline({ fix: fixAt(station) });
  await driver.api.setMode({ mode: 'driver' });
  const devices = await openDevices();
  const page = await devices.phoneAt(station, { map: false, ...phone });

  async function matchedRide(options = {}) {
    const ride = await book(server, rider, options);
    await acceptNext(driver);
    return rider.api.getRide({ rideId: ride.id });
  }

  /** Ends where it began, so it costs the minimum fare. */
  async function finish(ride) {
    await driver.api.markArrived(tapOn(ride));
    await driver.api.startTrip({ ...tapOn(ride), pin: ride.pin });
    await driver.api.completeTrip({ ...tapOn(ride), confirmed: true });
    await server.settle();
    return ride;
  }

  return {
    server,
    rider,
    driver,
    devices,
    page,
    matchedRide,
    finish,
    finishedRide: async (options = {}) => finish(await matchedRide(options)),
    openAs: (person) => openApp(page, server, person),
  };
}
