import {
  assertMayMessage,
  assertMessageRate,
  type Conversation,
  hasDriver,
  messageBody,
  Refusal,
  type RideMessage,
} from '@ride/contract';
import { viewOf } from './fake-ride-views';
import { type FakeHandlers, type FakeRide, type FakeState, found } from './fake-state';

function conversationOf(state: FakeState, held: FakeRide, userId: string): Conversation {
  const { id: rideId, acceptedAt, messageRevision: revision } = viewOf(state, held, userId);
  const driverId = userId === held.riderId ? held.driverId : userId;
  return { rideId, acceptedAt, revision, messages: held.messages.get(driverId ?? '') ?? [] };
}

function announce(state: FakeState, held: FakeRide, messages: RideMessage[]): void {
  held.ride = {
    ...held.ride,
    version: held.ride.version + 1,
    messageRevision: held.ride.messageRevision + 1,
  };
  for (const userId of [held.riderId, found(held.driverId)])
    state.emit(userId, 'ride.messages', { ...conversationOf(state, held, userId), messages });
}

export const fakeMessages: FakeHandlers<'sendMessage' | 'listMessages' | 'markMessagesSeen'> = {
  listMessages: (state, { rideId }, { account }) =>
    conversationOf(state, found(state.rides.get(rideId)), account.id),

  sendMessage(state, { rideId, key, acceptedAt, ...content }, { account }) {
    const held = found(state.rides.get(rideId));
    const { viewer: from } = viewOf(state, held, account.id);
    const body = messageBody(content);
    if (held.formerViews.has(account.id)) throw new Refusal('ride_ended');
    assertMayMessage(held.ride, acceptedAt);
    const { messages } = conversationOf(state, held, account.id);
    const sentAt = state.clock.now();
    assertMessageRate(
      messages.filter((earlier) => earlier.from === from).map((earlier) => earlier.sentAt),
      sentAt,
    );
    const message = { position: held.ride.messageRevision + 1, key, from, sentAt, seenAt: null, ...body };
    held.messages.set(found(held.driverId), [...messages, message]);
    announce(state, held, [message]);
    return message;
  },

  markMessagesSeen(state, { rideId, upTo }, { account }) {
    const held = found(state.rides.get(rideId));
    const { viewer, status } = viewOf(state, held, account.id);
    const seen = conversationOf(state, held, account.id).messages.filter(
      ({ from, position, seenAt }) =>
        hasDriver(status) && from !== viewer && position <= upTo && seenAt === null,
    );
    for (const message of seen) message.seenAt = state.clock.now();
    if (seen.length > 0) announce(state, held, seen);
    return conversationOf(state, held, account.id);
  },
};
