import { type Conversation, hasDriver, type Mode, type Ride, type RideMessage } from '@ride/contract';
import { create } from 'zustand';

import { useLive } from './live';

export type Match = Pick<Conversation, 'rideId' | 'acceptedAt'>;

export interface ConversationState extends Conversation {
  /** The position of the last message that was on screen, which the server may not know yet. */
  readUpTo: number;
  /** What has been typed and not sent. */
  draft: string;
}

/** The messages of the current ride and driver. */
export const useConversation = create<ConversationState>(() => ({
  rideId: '',
  acceptedAt: null,
  revision: 0,
  messages: [],
  readUpTo: 0,
  draft: '',
}));

export const isSameMatch = (a: Match, b: Match): boolean =>
  a.rideId === b.rideId && a.acceptedAt === b.acceptedAt;

/** The ride, while its two sides can write to each other. */
export function matchedRide({ ride } = useLive.getState()): Ride | null {
  return ride && hasDriver(ride.status) ? ride : null;
}

export function otherName({ viewer, driver, rider }: Ride): string {
  return (viewer === 'rider' ? driver : rider)?.name ?? '';
}

export function unreadBy(viewer: Mode, { messages, readUpTo }: ConversationState): RideMessage[] {
  return messages.filter(
    ({ from, seenAt, position }) => from !== viewer && seenAt === null && position > readUpTo,
  );
}

/** Replies and events overtake each other, so messages are merged, and one that was seen stays seen. */
export function mergeMessages(match: Match, incoming: RideMessage[], revision = 0): void {
  const held = useConversation.getState();
  if (!isSameMatch(match, held)) return;
  const byPosition = new Map(held.messages.map((message) => [message.position, message]));
  for (const message of incoming) {
    if (!byPosition.get(message.position)?.seenAt) byPosition.set(message.position, message);
  }
  useConversation.setState({
    messages: [...byPosition.values()].sort((a, b) => a.position - b.position),
    revision: Math.max(held.revision, revision),
  });
}
