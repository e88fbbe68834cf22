import type { Context } from '../context';
import type { Feature } from '../features/feature';
import { takeSnapshot } from '../features/rides/snapshot';
import type { Peer } from '../live/realtime';
import { WATCH_MS } from './backing';

/** One socket at a time, so that a catch-up takes one database connection and not all. */
async function informDoubted(ctx: Context, doubted: Set<Peer>): Promise<void> {
  const isOpen = (peer: Peer): boolean => ctx.realtime.peersOf(peer.user.id).includes(peer);
  for (const peer of doubted) {
    if (!ctx.recovery.isSound) return;
    doubted.delete(peer);
    try {
      if (isOpen(peer)) await ctx.access.closeIfEnded([peer]);
      if (isOpen(peer)) peer.emit('snapshot', await takeSnapshot(ctx, peer.user.id));
    } catch (error) {
      doubted.add(peer);
      throw error;
    }
  }
}

/** Makes up for what an outage, or another server's death, has kept from this server and its sockets. */
export const clusterFeature: Feature = {
  start(ctx) {
    const { bus, config, realtime, recovery, watch } = ctx;
    if (!config.databaseUrl) return;
    const doubted = new Set<Peer>();
    const doubt = (peers: readonly Peer[]): void => peers.forEach((peer) => doubted.add(peer));
    recovery.onDoubt((userIds) => doubt(userIds.flatMap((id) => realtime.peersOf(id))));
    // Their clients then try another server, and get a snapshot wherever they connect.
    recovery.onCutOff(() => realtime.allPeers().forEach((peer) => peer.close()));
    bus.subscribe('hints.lost', () => recovery.mayHaveMissed());
    watch.every(WATCH_MS, async () => {
      const hasCaughtUp = await recovery.catchUp(() => bus.publish('hints.lost', {}));
      if (hasCaughtUp) doubt([...realtime.operatorPeers(), ...realtime.allPeers()]);
    });
    watch.every(WATCH_MS, () => informDoubted(ctx, doubted));
  },

  /** Before the snapshot is read, so that no event from another server falls between the two. */
  async connected({ recovery, redis }) {
    recovery.assertInTouch();
    await redis?.subscribed();
  },

  stop({ bus, redis }) {
    if (redis) bus.publish('server.left', { serverId: redis.serverId });
  },
};
