import type { Feature } from '../core/feature';
import { Topic } from '../runtime/bus';
import type { Peer } from '../runtime/realtime';
import { CHECK_INTERVAL_MS } from './connections';
import type { ClusterDeps } from './deps';
import { serverLeft } from './other-servers';

/** A server may have committed a change that it never published, so every server catches up. */
const catchUpRequested = new Topic('cluster.catch-up');

/** One socket at a time, so that a catch-up takes one database connection and not all. */
async function resyncSockets(ctx: ClusterDeps, stale: Set<Peer>): Promise<void> {
  const isOpen = (peer: Peer): boolean => ctx.realtime.peersOf(peer.user.id).includes(peer);
  for (const peer of stale) {
    if (!ctx.recovery.isHealthy) return;
    stale.delete(peer);
    try {
      if (isOpen(peer)) await ctx.access.closeIfEnded([peer]);
      if (isOpen(peer)) peer.emit('snapshot', await ctx.snapshotOf(peer.user.id));
    } catch (error) {
      stale.add(peer);
      throw error;
    }
  }
}

/** Makes up for what an outage, or another server's death, has kept from this server and its sockets. */
export const clusterFeature: Feature<ClusterDeps> = {
  start(ctx) {
    const { bus, config, realtime, recovery, systemClock } = ctx;
    if (!config.databaseUrl) return;
    const stale = new Set<Peer>();
    const markStale = (peers: readonly Peer[]): void => peers.forEach((peer) => stale.add(peer));
    recovery.onResync((userIds) => markStale(userIds.flatMap((id) => realtime.peersOf(id))));
    // Their clients then try another server, and get a snapshot wherever they connect.
    recovery.onCutOff(() => realtime.allPeers().forEach((peer) => peer.close()));
    bus.subscribe(catchUpRequested, () => recovery.requestCatchUp());
    systemClock.every(CHECK_INTERVAL_MS, async () => {
      const hasCaughtUp = await recovery.catchUp(() => bus.publish(catchUpRequested, null));
      if (hasCaughtUp) markStale([...realtime.operatorPeers(), ...realtime.allPeers()]);
    });
    systemClock.every(CHECK_INTERVAL_MS, () => resyncSockets(ctx, stale));
  },

  /** Before the snapshot is read, so that no event from another server falls between the two. */
  async connected({ recovery, redis }) {
    recovery.assertAvailable();
    await redis?.subscribed();
  },

  stop({ bus, redis }) {
    if (redis) bus.publish(serverLeft, { serverId: redis.serverId });
  },
};
