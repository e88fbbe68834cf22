import { randomUUID } from 'node:crypto';
import { type Command, Redis } from 'ioredis';
import { SetupError } from '../config/setup-error';
import type { Recovery } from '../runtime/recovery';

const TIMEOUT_MS = 5000;
const RECONNECT_MS = 500;

/** Socket.IO's adapter ignores its commands' promises, so one that failed would end the process. */
class RedisWithHandledErrors extends Redis {
  override sendCommand(command: Command, stream?: Parameters<Redis['sendCommand']>[1]): unknown {
    command.promise.catch(() => undefined);
    return super.sendCommand(command, stream);
  }
}

/** A server's two connections to Redis. Everything goes through the same two, and so stays in order. */
export class RedisLink {
  readonly commands: Redis;
  readonly listener: Redis;
  readonly busChannel: string;
  readonly serverId = randomUUID();
  private lastError: unknown;

  /** `prefix` keeps apart the services that share one Redis, whose channels ignore its database numbers. */
  constructor(
    url: string,
    readonly prefix: string,
  ) {
    const options = {
      lazyConnect: true,
      connectTimeout: TIMEOUT_MS,
      commandTimeout: TIMEOUT_MS,
      retryStrategy: () => RECONNECT_MS,
    };
    // A message that comes late could undo a newer one, so none is kept for later.
    const unqueued = { enableOfflineQueue: false, maxRetriesPerRequest: 0 };
    this.commands = new RedisWithHandledErrors(url, { ...options, ...unqueued });
    this.listener = new RedisWithHandledErrors(url, { ...options, maxRetriesPerRequest: null });
    this.busChannel = `${prefix}:bus`;
    for (const client of this.clients) client.on('error', (error) => (this.lastError = error));
  }

  async open(recovery: Recovery): Promise<void> {
    try {
      await Promise.all(this.clients.map((client) => client.connect()));
      await this.subscribe();
    } catch (error) {
      const { message, code } = (this.lastError ?? error) as NodeJS.ErrnoException;
      const reason = /unknown command/.test(message) ? 'it must be Redis 7 or later, or Valkey' : message;
      throw new SetupError(`Redis at REDIS_URL can't be used: ${reason || code}`, { cause: error });
    }
    for (const client of this.clients)
      client.on('close', () => recovery.reportOutage('redis', this.lastError));
  }

  /** Finds a connection that has gone dead without closing, and tells `recovery` when both work again. */
  async check(recovery: Recovery): Promise<void> {
    if (!this.isOpen) return;
    try {
      await Promise.all([this.commands.ping(), this.subscribe()]);
      if (!this.isOpen) return;
      this.lastError = undefined;
      recovery.reportRecovered('redis');
    } catch (error) {
      this.lastError = error;
      for (const client of this.clients) client.stream.destroy();
    }
  }

  /** Resolves once every subscription asked for so far is in force. */
  async subscribed(): Promise<void> {
    await this.listener.ping();
  }

  async countOtherServers(): Promise<number> {
    const [, count] = (await this.commands.pubsub('SHARDNUMSUB', this.busChannel)) as [string, number];
    return count - 1;
  }

  close(): void {
    for (const client of this.clients) client.removeAllListeners('close').disconnect();
  }

  private get clients(): Redis[] {
    return [this.commands, this.listener];
  }

  private get isOpen(): boolean {
    return this.clients.every(({ status }) => status === 'ready');
  }

  /** Sharded like the adapter's, because ioredis stops listening when its last sharded channel goes. */
  private async subscribe(): Promise<void> {
    await this.listener.ssubscribe(this.busChannel);
  }
}
