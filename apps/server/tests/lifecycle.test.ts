import { expect, test } from 'vitest';
import { startTestServer } from './support/test-server';

test('a restart keeps accounts and sign-ins, and sockets come back', async () => {
  const server = await startTestServer({ city: {} as never });
  const rider = await (await server.driver()).connect();
  await server.restart({ downMs: 5000 });
  expect(await rider.api.getAccount()).toMatchObject({ id: rider.id, email: rider.details.email });
  expect(server.ctx.realtime.isConnected(rider.id)).toBe(true);
});
