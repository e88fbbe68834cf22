import type { Context } from '../context';

const HEARTBEAT_MS = 1000;
/** Counted in this server's own beats, so that a pause of its own makes nobody else seem dead. */
const BEATS_TO_SILENCE = 4;

interface OtherServer {
  userIds: Set<string>;
  missedBeats: number;
}

/** Which other servers are running, and who has a socket on them. Nothing is decided by it: it has no leader. */
export class OtherServers {
  private readonly servers = new Map<string, OtherServer>();

  constructor(
    private readonly ctx: Context,
    private readonly serverId: string,
  ) {}

  start(): void {
    const { bus, metrics, recovery, watch } = this.ctx;
    const { serverId: ownId, servers } = this;
    bus.subscribe('servers.wanted', () => this.introduce());
    bus.subscribe('server.introduced', ({ serverId, userIds }) => {
      if (serverId !== ownId) servers.set(serverId, { userIds: new Set(userIds), missedBeats: 0 });
    });
    bus.subscribe('server.user', ({ serverId, userId, isConnected }) => {
      servers.get(serverId)?.userIds[isConnected ? 'add' : 'delete'](userId);
    });
    bus.subscribe('server.beat', ({ serverId }) => {
      const server = servers.get(serverId);
      if (server) server.missedBeats = 0;
      else if (serverId !== ownId) bus.publish('servers.wanted', {});
    });
    bus.subscribe('server.left', ({ serverId }) => servers.delete(serverId));
    recovery.onCatchUp(() => this.introduce());
    watch.every(HEARTBEAT_MS, () => this.beat());
    metrics.watch('ride_other_servers', 'Other servers that this one hears', () => servers.size);
    bus.publish('servers.wanted', {});
  }

  haveSocketOf(userId: string): boolean {
    for (const { userIds } of this.servers.values()) if (userIds.has(userId)) return true;
    return false;
  }

  /** A user's first socket on this server has opened, or their last has closed. */
  tell(userId: string, isConnected: boolean): void {
    this.ctx.bus.publish('server.user', { serverId: this.serverId, userId, isConnected });
  }

  private introduce(): void {
    const userIds = this.ctx.realtime.allPeers().map(({ user }) => user.id);
    this.ctx.bus.publish('server.introduced', { serverId: this.serverId, userIds });
  }

  private beat(): void {
    this.ctx.bus.publish('server.beat', { serverId: this.serverId });
    for (const [serverId, server] of this.servers) {
      if (++server.missedBeats < BEATS_TO_SILENCE) continue;
      this.servers.delete(serverId);
      this.ctx.log.warn({ serverId }, 'Another server has fallen silent');
      // It may have died between a commit and the message about it.
      this.ctx.recovery.mayHaveMissed();
    }
  }
}
