import { LIVE_PATH } from '@ride/contract';
import { io, type ManagerOptions, type SocketOptions } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** A bare Socket.IO client that never reconnects. `opened` gives `connected`, or the refusal's code. */
export function rawSocket(baseUrl: string, options: Partial<ManagerOptions & SocketOptions> = {}) {
  const socket = io(baseUrl, {
    path: LIVE_PATH,
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  onTestFinished(() => void socket.close());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const opened = new Promise<string>((resolve) => {
    socket.on('connect', () => resolve('connected'));
    socket.on('connect_error', (error) => resolve(error.data?.code ?? error.message));
  });
  return { socket, events, opened };
}
