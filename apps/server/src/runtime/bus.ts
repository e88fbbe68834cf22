import type { Cancel, Clock } from './clock';
import type { Topics } from '../features/topics';

export type Topic = keyof Topics;

/**
 * Tells every server, this one included, that something happened. Messages are plain JSON.
 * They are hints that speed things up: the database holds the truth.
 */
export interface Bus {
  /** This server's subscribers start before `publish` returns. */
  publish<T extends Topic>(topic: T, message: Topics[T]): void;
  subscribe<T extends Topic>(topic: T, listener: (message: Topics[T]) => unknown): Cancel;
}

export function createLocalBus(clock: Clock): Bus {
  const listeners = new Map<Topic, Set<(message: never) => unknown>>();
  return {
    publish(topic, message) {
      for (const listener of listeners.get(topic) ?? []) clock.spawn(() => listener(message as never));
    },
    subscribe(topic, listener) {
      const ofTopic = listeners.get(topic) ?? new Set();
      listeners.set(topic, ofTopic.add(listener));
      return () => ofTopic.delete(listener);
    },
  };
}
