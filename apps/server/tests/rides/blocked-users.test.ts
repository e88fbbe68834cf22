import { expect, test, vi } from 'vitest';
import { type Context, createLocalGateway } from '../../src';
import { findDriver } from '../../src/features/drivers/profiles';
import { goOnline } from '../../src/features/presence/online';
import {
  bookingFor,
  driverAt,
  fixAt,
  payByCard,
  refused,
  rideIn,
  startRideServer,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';

test('a rider who is blocked while their card is being authorised gets no ride', async () => {
  function gateway(ctx: Context) {
    const local = createLocalGateway(ctx);
    const block = () => operator.api.setUserBlocked({ userId: rider.id, blocked: true });
    return { ...local, authorise: (request) => block().then(() => local.authorise(request)) };
  }
  const server = await startRideServer({ services: { gateway } });
  const [rider, operator] = [await server.rider(), await server.operator()];
  const booking = await bookingFor(rider, { payment: await payByCard(rider) });
  await expect(rider.api.bookRide(booking)).rejects.toMatchObject(refused('account_blocked'));
  expect((await operator.api.listRides({ queue: 'all' })).items).toEqual([]);
});

test('a trip whose rider was blocked on the way looks for no other driver when its own cancels', async () => {
  const { server, rider, driver, ride } = await rideIn('in_progress');
  const { api } = await server.operator();
  await api.setUserBlocked({ userId: rider.id, blocked: true });
  await server.settle();
  await driver.api.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' });
  expect(await api.getRideRecord({ rideId: ride.id })).toMatchObject({
    ride: { status: 'cancelled', cancelledBy: 'driver', cancelCharge: 0 },
    flags: ['cancelled_after_start'],
  });
});

test.each([
  ['rider', 'cancelled'],
  ['driver', 'requested'],
] as const)('a server that dies right after it blocks the %s leaves the ride %s', async (side, status) => {
  const scene = await rideIn('matched');
  const { server, ride } = scene;
  const { api } = await server.operator();
  scene[side].disconnect();
  // Nothing that follows the commit happens.
  vi.spyOn(server.ctx, 'onDriverOffline').mockResolvedValue();
  vi.spyOn(server.ctx.access, 'invalidate').mockReturnValue();
  vi.spyOn(server.ctx.liveRides, 'update').mockReturnValue();
  await api.setUserBlocked({ userId: scene[side].id, blocked: true });
  await server.restart();
  expect((await api.getRideRecord({ rideId: ride.id })).ride.status).toBe(status);
});

test('a driver whose request was let in just before their block stays offline', async () => {
  const server = await startRideServer();
  const [driver, operator] = [await driverAt(server, station), await server.operator()];
  await operator.api.setUserBlocked({ userId: driver.id, blocked: true });
  await expect(goOnline(server.ctx, { fix: fixAt(station) }, driver)).rejects.toMatchObject(
    refused('account_blocked'),
  );
  expect((await findDriver(server.ctx.db, driver.id))?.online).toBe(false);
});
