import { expect, test } from 'vitest';
import {
  acceptNext,
  drive,
  driverAt,
  fixAt,
  market,
  positionsAlong,
  rideIn,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';

test('a driver who left a ride learns nothing of where the rider went afterwards, or with whom', async () => {
  const { server, rider, driver, ride, current } = await rideIn('in_progress');
  const rideId = ride.id;
  await drive(server, driver, positionsAlong(ride.planned.polyline, 60).slice(0, 10));
  await driver.api.cancelRide({ ...tapOn(ride), reason: 'other' });
  await server.settle();
  const heardBefore = driver.events.length;

  const quote = await rider.api.quoteDropoff({ rideId, dropoff: market });
  await rider.api.changeDropoff({ rideId, quoteId: quote.id });
  const next = await driverAt(server, station);
  await acceptNext(next);
  await next.api.markArrived({ ...tapOn(ride), confirmed: true });
  const { pin, planned, driver: shown } = await current();
  const look = () =>
    Promise.all([
      driver.api.getReceipt({ rideId }),
      driver.api.listTrips({}),
      driver.api.getSnapshot(),
      driver.api.sendPing({ fixes: [fixAt(station)] }),
      driver.api.raiseSos({ ...tapOn(ride), position: null }),
    ]);
  const during = await look();
  await next.api.startTrip({ ...tapOn(ride), pin: pin! });
  await drive(server, next, positionsAlong(planned.polyline, 60));
  await next.api.completeTrip(tapOn(ride));
  await (await server.operator()).api.billDistance({ rideId });
  await server.settle();

  const earnings = await driver.api.listEarnings({});
  expect(earnings.items).toHaveLength(1);
  const seen = JSON.stringify([during, await look(), earnings, driver.events.slice(heardBefore)]);
  const secrets = [market.address, market.lat, planned.polyline, pin, shown!.name, shown!.plate];
  expect(secrets.filter((secret) => seen.includes(JSON.stringify(secret)))).toEqual([]);
  expect(seen).not.toContain('/trip/');
  expect((await next.api.listEarnings({})).items[0].dropoffAddress).toBe(market.address);
});
