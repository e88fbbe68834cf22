import { Topic } from '../runtime/bus';
import type { ClusterDeps } from './deps';

const HEARTBEAT_MS = 1000;
/** Counted in this server's own heartbeats, so that a pause of its own makes nobody else seem dead. */
const MAX_MISSED_HEARTBEATS = 4;

const statusRequested = new Topic('server.status-requested');
const serverStatus = new Topic<{ serverId: string; userIds: string[] }>('server.status');
const userConnection = new Topic<{ serverId: string; userId: string; isConnected: boolean }>('server.user');
const heartbeat = new Topic<{ serverId: string }>('server.heartbeat');
export const serverLeft = new Topic<{ serverId: string }>('server.left');

interface OtherServer {
  userIds: Set<string>;
  missedHeartbeats: number;
}

/** Which other servers are running, and who has a socket on them. Nothing is decided by it: it has no leader. */
export class OtherServers {
  private readonly servers = new Map<string, OtherServer>();

  constructor(
    private readonly ctx: ClusterDeps,
    private readonly serverId: string,
  ) {}

  start(): void {
    const { bus, metrics, recovery, systemClock } = this.ctx;
    const { servers } = this;
    bus.subscribe(statusRequested, () => this.publishStatus());
    bus.subscribe(serverStatus, ({ serverId, userIds }) => {
      servers.set(serverId, { userIds: new Set(userIds), missedHeartbeats: 0 });
    });
    bus.subscribe(userConnection, ({ serverId, userId, isConnected }) => {
      servers.get(serverId)?.userIds[isConnected ? 'add' : 'delete'](userId);
    });
    bus.subscribe(heartbeat, ({ serverId }) => {
      const server = servers.get(serverId);
      if (server) server.missedHeartbeats = 0;
      else bus.publish(statusRequested, null);
    });
    bus.subscribe(serverLeft, ({ serverId }) => servers.delete(serverId));
    recovery.onCatchUp(() => this.publishStatus());
    systemClock.every(HEARTBEAT_MS, () => this.sendHeartbeat());
    metrics.gauge('ride_other_servers', 'Other servers that this one hears', () => servers.size);
    this.publishStatus();
    bus.publish(statusRequested, null);
  }

  isConnected(userId: string): boolean {
    for (const { userIds } of this.servers.values()) if (userIds.has(userId)) return true;
    return false;
  }

  /** A user's first socket on this server has opened, or their last has closed. */
  publishConnection(userId: string, isConnected: boolean): void {
    this.ctx.bus.publish(userConnection, { serverId: this.serverId, userId, isConnected });
  }

  private publishStatus(): void {
    const userIds = this.ctx.realtime.allPeers().map(({ user }) => user.id);
    this.ctx.bus.publish(serverStatus, { serverId: this.serverId, userIds });
  }

  private sendHeartbeat(): void {
    this.ctx.bus.publish(heartbeat, { serverId: this.serverId });
    for (const [serverId, server] of this.servers) {
      if (++server.missedHeartbeats < MAX_MISSED_HEARTBEATS) continue;
      this.servers.delete(serverId);
      this.ctx.log.warn({ serverId }, 'Another server has fallen silent');
      // It may have died between a commit and the message about it.
      this.ctx.recovery.requestCatchUp();
    }
  }
}
