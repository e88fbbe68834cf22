import { expect, test, vi } from 'vitest';
import { createLocalGateway, type Context } from '../../src';
import { book, payByCard, startRideServer, tapOn } from '@ride/test-kit/ride-steps';
import { eventually } from '@ride/test-kit/test-server';

test('a shutdown waits 20 s for a gateway that hangs, and the call is repeated after the restart', async () => {
  const hangOnce = vi.fn().mockReturnValueOnce(new Promise(() => undefined));
  function gateway(ctx: Context) {
    const local = createLocalGateway(ctx);
    return { ...local, void: (request) => hangOnce() ?? local.void(request) };
  }
  const server = await startRideServer({ services: { gateway } });
  const rider = await server.rider();
  const ride = await book(server, rider, { payment: await payByCard(rider) });
  await rider.api.cancelRide(tapOn(ride));
  await eventually(() => expect(hangOnce).toHaveBeenCalled());

  const stop = vi.spyOn(server.ctx.clock, 'stop');
  const restarted = server.restart();
  await eventually(() => expect(stop).toHaveBeenCalled());
  await server.time.advance(20_000);
  await restarted;

  await server.advance(10_000);
  const { payment } = await rider.api.getReceipt({ rideId: ride.id });
  expect(payment).toMatchObject({ state: 'settled', released: ride.estimate.total });
});
