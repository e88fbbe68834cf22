import { LIVE_PATH, Refusal, timing, type ClientEvents, type Ping, type ServerEvents } from '@ride/contract';
import { io, type Socket } from 'socket.io-client';
import { Unreachable } from './api';
import { bearerHeader, type ConnectionOptions } from './connection';

export interface LiveListeners extends Partial<ServerEvents> {
  connection?(connected: boolean): void;
}

export interface LiveLink {
  /** False too for a socket that has gone silent, which no timer may have noticed in a background app. */
  readonly connected: boolean;
  /** Resolves once the server has the fixes. Throws `Unreachable` at once while disconnected. */
  ping(ping: Ping): Promise<{ online: boolean }>;
  /** Skips the backoff and replaces a silent socket. It needs no timer. */
  reconnect(): void;
  close(): void;
}

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 5000;
const LONGEST_SILENCE_MS = 2 * timing.heartbeatMs;

/** The socket. It reconnects by itself with backoff, and the server sends a `snapshot` on each connect. */
export function openLiveLink(options: ConnectionOptions, listeners: LiveListeners): LiveLink {
  const { baseUrl, credentials, onSignedOut } = options;
  const { connection, ...events } = listeners;
  let token: string | null = null;
  let failures = 0;
  let closed = false;
  /** Connecting or connected. Asked to connect during a handshake, the library would send a second one. */
  let busy = false;
  /** The last heartbeat, or the start of the handshake. */
  let heardAt = 0;
  const isSilent = (): boolean => Math.abs(Date.now() - heardAt) > LONGEST_SILENCE_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Reconnecting is ours: the library's stops when the server refuses, and can't wait for a fresh token.
  const socket: Socket<ServerEvents, ClientEvents> = io(baseUrl, {
    path: LIVE_PATH,
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    timeout: timing.requestTimeoutMs,
  });

  async function connect(): Promise<void> {
    clearTimeout(retry);
    try {
      token = (await credentials?.accessToken()) ?? null;
    } catch {
      return connectLater();
    }
    if (closed || busy) return;
    busy = true;
    heardAt = Date.now();
    // Phones send the header. Browsers can't, and use the handshake's `auth`.
    socket.io.opts.extraHeaders = bearerHeader(token);
    socket.auth = token ? { token } : {};
    socket.connect();
  }

  function connectLater(): void {
    clearTimeout(retry);
    if (closed) return;
    const longest = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++);
    retry = setTimeout(() => void connect(), longest * (0.5 + Math.random() / 2));
  }

  socket.io.on('ping', () => (heardAt = Date.now()));
  socket.on('connect', () => {
    heardAt = Date.now();
    failures = 0;
    connection?.(true);
  });
  socket.on('disconnect', () => {
    busy = false;
    if (closed) return;
    connection?.(false);
    connectLater();
  });
  socket.on('connect_error', async (error: Error & { data?: { code?: string } }) => {
    busy = false;
    connection?.(false);
    const code = error.data?.code;
    const sessionOver =
      code === 'account_blocked' ||
      (code === 'signed_out' && !(await credentials?.refresh(token).catch(() => true)));
    if (!sessionOver) connectLater();
    else if (!closed) onSignedOut?.(code === 'account_blocked');
  });
  for (const [name, listener] of Object.entries(events)) socket.on(name as keyof ServerEvents, listener);
  void connect();

  return {
    get connected() {
      return socket.connected && !isSilent();
    },
    async ping(ping) {
      if (!socket.connected) throw new Unreachable();
      const ack = await socket
        .timeout(timing.requestTimeoutMs)
        .emitWithAck('ping', ping)
        .catch(() => Promise.reject(new Unreachable()));
      if ('code' in ack) throw new Refusal(ack.code, ack);
      return ack;
    },
    reconnect() {
      failures = 0;
      if (busy && isSilent()) {
        socket.disconnect();
        busy = false;
      }
      if (!busy) void connect();
    },
    close() {
      closed = true;
      clearTimeout(retry);
      socket.disconnect();
    },
  };
}
