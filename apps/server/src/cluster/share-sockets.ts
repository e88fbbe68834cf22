import type { ServerEventName } from '@ride/contract';
import { createShardedAdapter } from '@socket.io/redis-adapter';
import type { Server } from 'socket.io';
import type { Caller } from '../runtime/caller';
import type { ClusterDeps } from './deps';
import { OtherServers } from './other-servers';
import type { RedisLink } from './redis-link';

const USER_ROOM = 'user:';
const OPERATORS_ROOM = 'operators';

/** Lets `ctx.realtime` reach the sockets of other servers. Call it before any other use of `io`. */
export function shareSockets(ctx: ClusterDeps, redis: RedisLink, io: Server): void {
  // The sharded adapter has a channel for each room, so an event goes only to the servers that need it.
  io.adapter(createShardedAdapter(redis.commands, redis.listener, { channelPrefix: redis.prefix }));
  const { adapter } = io.sockets;
  const others = new OtherServers(ctx, redis.serverId);
  others.start();

  io.on('connection', (socket) => {
    const { user } = socket.data as { user: Caller };
    void socket.join([USER_ROOM + user.id, ...(user.isOperator ? [OPERATORS_ROOM] : [])]);
  });
  const onRoomChange = (isConnected: boolean) => (room: string) => {
    if (room.startsWith(USER_ROOM)) others.publishConnection(room.slice(USER_ROOM.length), isConnected);
  };
  adapter.on('create-room', onRoomChange(true)).on('delete-room', onRoomChange(false));

  function forward(room: string, event: ServerEventName, payload: unknown): void {
    const reachedDirectly = [...(adapter.rooms.get(room) ?? [])];
    io.to(room).except(reachedDirectly).emit(event, payload);
  }
  ctx.realtime.remote = {
    isConnected: (userId) => others.isConnected(userId),
    toOperators: (event, payload) => forward(OPERATORS_ROOM, event, payload),
    toUser(userId, event, payload) {
      // A socket that opened a moment ago is not known here yet. Only a position can wait for the next one.
      if (event !== 'driver.location' || others.isConnected(userId))
        forward(USER_ROOM + userId, event, payload);
    },
  };
}
