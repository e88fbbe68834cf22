import type { Topics } from '../features/topics';
import { type Bus, createLocalBus, type Topic } from '../runtime/bus';
import type { Clock } from '../runtime/clock';
import type { RedisLink } from './redis-link';

/** A message that Redis fails to carry is dropped: servers make up for that by catching up. */
export function createRedisBus(clock: Clock, { commands, listener, busChannel, serverId }: RedisLink): Bus {
  const local = createLocalBus(clock);
  listener.on('smessageBuffer', (channel: Buffer, raw: Buffer) => {
    // The sender's id comes first, so that it can skip its own message without parsing it.
    if (channel.toString() !== busChannel || raw.toString('utf8', 0, serverId.length) === serverId) return;
    clock.spawn(() => {
      const [topic, message] = JSON.parse(raw.toString('utf8', serverId.length)) as [Topic, Topics[Topic]];
      local.publish(topic, message);
    });
  });
  return {
    subscribe: local.subscribe,
    publish(topic, message) {
      // First, so that it goes out before whatever this server's subscribers publish in turn.
      void commands.spublish(busChannel, serverId + JSON.stringify([topic, message]));
      local.publish(topic, message);
    },
  };
}
