import type { Server as HttpServer } from 'node:http';
import { type PingAck, pingSchema, Refusal } from '@ride/contract';
import { Server, type Socket } from 'socket.io';
import type { ClusterDeps } from '../cluster/deps';
import { shareSockets } from '../cluster/share-sockets';
import type { Core } from '../core/core';
import type { Feature } from '../core/feature';
import type { HttpDeps } from '../http/deps';
import { bearerToken, identifyByCookie } from '../http/guard';
import { parseInput } from '../http/parse-input';
import { serverLimits } from '../http/server-limits';
import { toRefusal } from '../http/to-refusal';
import type { Caller } from '../runtime/caller';
import type { Peer } from '../runtime/realtime';
import { socketOptions } from './socket-options';

const MINUTE_MS = 60_000;

type SocketDeps = HttpDeps & ClusterDeps & Pick<Core, 'clock'>;

async function identify(ctx: SocketDeps, { handshake }: Socket): Promise<Caller> {
  ctx.recovery.assertAvailable();
  const sent: unknown = handshake.auth.token;
  const token = typeof sent === 'string' ? sent : bearerToken(handshake.headers);
  return token ? ctx.access.byToken(token) : identifyByCookie(ctx, handshake.headers);
}

/** Counts one socket's pings, and says whether this one is over the limit. */
function pingRateLimiter(ctx: SocketDeps): () => boolean {
  let minute = 0;
  let pings = 0;
  return () => {
    const now = Math.floor(ctx.clock.now() / MINUTE_MS);
    pings = now === minute ? pings + 1 : 1;
    minute = now;
    return pings > serverLimits.socketPingsPerMinute && ctx.config.rateLimits;
  };
}

function listenForPings<Deps extends SocketDeps>(
  ctx: Deps,
  features: readonly Feature<Deps>[],
  socket: Socket,
  user: Caller,
): void {
  const events = features.find((feature) => feature.events?.ping)?.events;
  const isFlooding = pingRateLimiter(ctx);
  const answer = (payload: unknown): PingAck | Promise<PingAck> => {
    if (!events?.ping) throw new Refusal('not_found');
    if (isFlooding()) throw new Refusal('too_many_requests');
    return events.ping(ctx, parseInput(pingSchema, payload), user);
  };
  socket.on('ping', (payload: unknown, callback: unknown) => {
    const acknowledge = (ack: PingAck): void => void (typeof callback === 'function' && callback(ack));
    const refuse = (error: unknown): void => acknowledge(toRefusal(ctx, error, 'ping').toBody());
    try {
      // An idle driver's ping is answered from memory, and then costs no promise.
      const ack = answer(payload);
      if (ack instanceof Promise) ctx.clock.spawn(() => ack.then(acknowledge, refuse));
      else acknowledge(ack);
    } catch (error) {
      refuse(error);
    }
  });
}

function onConnection<Deps extends SocketDeps>(
  ctx: Deps,
  features: readonly Feature<Deps>[],
  socket: Socket,
): void {
  const { user, accessVersion } = socket.data as { user: Caller; accessVersion: number };
  const peer: Peer = {
    user,
    emit: (event, payload) => void socket.emit(event, payload),
    close: () => void socket.disconnect(true),
  };
  ctx.realtime.add(peer);
  socket.on('disconnect', () => ctx.realtime.remove(peer));
  const peers = ctx.realtime.peersOf(user.id);
  if (peers.length > serverLimits.socketsPerUser) peers[0].close();
  listenForPings(ctx, features, socket, user);

  ctx.clock.spawn(async () => {
    try {
      // A sign-out during the handshake would have missed this socket.
      if (accessVersion !== ctx.access.version) await ctx.access.closeIfEnded([peer]);
      for (const feature of features) await feature.connected?.(ctx, user, peer.emit);
    } catch (error) {
      // Without its snapshot the client would show old state. It reconnects and gets another.
      peer.close();
      throw error;
    }
  });
}

export function attachSockets<Deps extends SocketDeps>(
  ctx: Deps,
  features: readonly Feature<Deps>[],
  http: HttpServer,
): Server {
  const io = new Server(http, socketOptions);
  if (ctx.redis) shareSockets(ctx, ctx.redis, io);
  io.use((socket, next) => {
    const accessVersion = ctx.access.version;
    identify(ctx, socket).then(
      (user) => {
        socket.data = { user, accessVersion };
        next();
      },
      (error: unknown) => {
        const refusal = toRefusal(ctx, error, 'handshake');
        next(Object.assign(new Error(refusal.message), { data: refusal.toBody() }));
      },
    );
  });
  io.on('connection', (socket) => onConnection(ctx, features, socket));
  ctx.metrics.gauge('ride_connected_users', 'Users with an open socket', () => ctx.realtime.connectedUsers);
  return io;
}
