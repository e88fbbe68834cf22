/** A kind of message. Declare it beside the state that it keeps in step: `new Topic<Payload>('ride.changed')`. */
export class Topic<Message = null> {
  /** Only carries the type. Messages are plain JSON. */
  declare readonly message: Message;

  constructor(readonly name: string) {}
}

/**
 * Carries messages to the other servers, and never to this one: change local state by a direct call.
 * A message may be lost, so whatever subscribes must also reload from the database on `recovery.onCatchUp`.
 */
export interface Bus {
  publish<Message>(topic: Topic<Message>, message: Message): void;
  subscribe<Message>(topic: Topic<Message>, listener: (message: Message) => unknown): void;
}

/** For a server that runs alone. */
export function createNullBus(): Bus {
  return { publish: () => undefined, subscribe: () => undefined };
}
