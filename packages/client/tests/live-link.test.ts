import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LIVE_PATH } from '@ride/contract';
import { Server } from 'socket.io';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openLiveLink } from '../src/live-link';

async function openOnSlowServer() {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const io = new Server(http, { path: LIVE_PATH });
  /** One for each handshake, which waits until it is called. */
  const admit: ((refusal?: Error) => void)[] = [];
  const lines: { close(): void }[] = [];
  io.use((socket, next) => {
    admit.push(next);
    lines.push(socket.conn);
  });
  io.on('connection', (socket) => socket.on('ping', (_ping, reply) => reply({ online: true })));
  const link = openLiveLink({ baseUrl: `http://127.0.0.1:${(http.address() as AddressInfo).port}` }, {});
  onTestFinished(() => {
    link.close();
    return io.close();
  });
  return { link, admit, lines };
}

const until = (isTrue: () => boolean) => vi.waitUntil(isTrue, { timeout: 30_000 });

test('a reconnect during the handshake starts no second one', async () => {
  const { link, admit } = await openOnSlowServer();
  await until(() => admit.length === 1);
  link.reconnect();
  await new Promise(setImmediate);
  admit[0]();
  await until(() => link.connected);

  // Frames keep their order, so a second handshake would have come before this.
  expect(await link.ping({ fixes: [] })).toEqual({ online: true });
  expect(admit).toHaveLength(1);
});

test('the link tries again after a refused handshake, a cut one and a dropped socket', async () => {
  const { link, admit, lines } = await openOnSlowServer();
  await until(() => admit.length === 1);
  admit[0](new Error('unavailable'));
  await until(() => admit.length === 2);
  lines[1].close();
  await until(() => admit.length === 3);
  admit[2]();
  await until(() => link.connected);
  lines[2].close();
  await until(() => admit.length === 4);
  admit[3]();
  await until(() => link.connected);
  expect(await link.ping({ fixes: [] })).toEqual({ online: true });
});

test('with no timer having fired, a silent socket counts as down and a reconnect replaces it', async () => {
  const { link, admit } = await openOnSlowServer();
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  await until(() => admit.length === 1);
  admit[0]();
  await until(() => link.connected);

  vi.setSystemTime(Date.now() + 11_000);
  expect(link.connected).toBe(false);
  link.reconnect();
  await until(() => admit.length === 2);

  // The same for a handshake that hangs.
  vi.setSystemTime(Date.now() + 11_000);
  link.reconnect();
  await until(() => admit.length === 3);
  admit[2]();
  await until(() => link.connected);
  expect(await link.ping({ fixes: [] })).toEqual({ online: true });
});
