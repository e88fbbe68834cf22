import type { Bus } from '../runtime/bus';
import type { Clock } from '../runtime/clock';
import type { RedisLink } from './redis-link';

/** A message that Redis fails to carry is dropped: servers make up for that by catching up. */
export function createRedisBus(clock: Clock, { commands, listener, busChannel, serverId }: RedisLink): Bus {
  const subscribers = new Map<string, ((message: never) => unknown)[]>();
  listener.on('smessageBuffer', (channel: Buffer, raw: Buffer) => {
    // The sender's id comes first, so that it can skip its own message without parsing it.
    if (channel.toString() !== busChannel || raw.toString('utf8', 0, serverId.length) === serverId) return;
    clock.spawn(() => {
      const [name, message]: [string, never] = JSON.parse(raw.toString('utf8', serverId.length));
      for (const subscriber of subscribers.get(name) ?? []) clock.spawn(() => subscriber(message));
    });
  });
  return {
    publish: ({ name }, message) =>
      void commands.spublish(busChannel, serverId + JSON.stringify([name, message])),
    subscribe: ({ name }, subscriber) =>
      void subscribers.set(name, [...(subscribers.get(name) ?? []), subscriber]),
  };
}
