import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { openLiveLink } from '@ride/client';
import { expect, onTestFinished, test } from 'vitest';
import { issueTokens } from '../../src';
import { rideIn, tapOn } from '@ride/test-kit/ride-steps';

test('a socket that swallows frames without closing is noticed, and the client catches up', async () => {
  const { server, rider, driver, ride } = await rideIn('in_progress');
  const lines = [];
  let handshake = '';
  const relay = createServer((phoneSide) => {
    const serverSide = connect(Number(new URL(server.url).port), '127.0.0.1');
    for (const end of [phoneSide, serverSide]) end.on('error', () => undefined);
    serverSide.on('data', (bytes) => (handshake += bytes));
    phoneSide.pipe(serverSide).pipe(phoneSide);
    lines.push(phoneSide, serverSide);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const { accessToken } = await issueTokens(server.ctx, rider.id);
  const heard = [];
  const link = openLiveLink(
    {
      baseUrl: `http://127.0.0.1:${relay.address().port}`,
      credentials: { accessToken: () => accessToken, refresh: async () => null },
    },
    {
      snapshot: (snapshot) => heard.push(snapshot.ride?.status ?? 'no active ride'),
      'ride.status': ({ status }) => heard.push(status),
      connection: (connected) => connected || heard.push('dropped'),
    },
  );
  onTestFinished(() => {
    link.close();
    for (const end of lines) end.destroy();
    relay.close();
  });
  await expect.poll(() => heard, { timeout: 20_000 }).toEqual(['in_progress']);
  // The client gives up after the sum of these two.
  expect(handshake).toContain('"pingInterval":5000,"pingTimeout":5000');

  for (const end of lines) end.unpipe().resume();
  await driver.api.completeTrip({ ...tapOn(ride), confirmed: true });

  await expect.poll(() => heard, { timeout: 40_000 }).toEqual(['in_progress', 'dropped', 'no active ride']);
});
