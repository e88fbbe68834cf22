import type { Conversation } from '@ride/contract';

import { t } from '@/locales/i18n';
import {
  type ConversationState,
  isSameMatch,
  matchedRide,
  mergeMessages,
  otherName,
  unreadBy,
  useConversation,
} from '@/stores/conversation';
import { useLive } from '@/stores/live';
import { messageText } from '@/utils/message-text';

import { alertUser } from './alert-user';
import { api } from './api';
import { onMessagesEvent, resync, resyncLater } from './live-sync';
import { notifier } from './notifier';

let isSyncing = false;

/** What the server and the app don't yet agree on, if anything. */
function nextCall(): Promise<Conversation> | null {
  const ride = matchedRide();
  if (!ride) return null;
  const { rideId, revision, messages, readUpTo: upTo } = useConversation.getState();
  if (
    messages.some(({ from, seenAt, position }) => from !== ride.viewer && seenAt === null && position <= upTo)
  )
    return api.markMessagesSeen({ rideId, upTo });
  return ride.messageRevision > revision ? api.listMessages({ rideId }) : null;
}

async function sync(): Promise<void> {
  const call = isSyncing ? null : nextCall();
  if (!call) return;
  isSyncing = true;
  const reply = await call.catch(() => null);
  const isCurrent = reply && isSameMatch(reply, useConversation.getState());
  if (isCurrent) mergeMessages(reply, reply.messages, reply.revision);
  isSyncing = false;
  // The next snapshot leads here again.
  if (isCurrent) await sync();
  else resyncLater();
}

function followRide(): void {
  const ride = matchedRide();
  const match = { rideId: ride?.id ?? '', acceptedAt: ride?.acceptedAt ?? null };
  if (!isSameMatch(match, useConversation.getState()))
    useConversation.setState({ ...useConversation.getInitialState(), ...match });
  void sync();
}

function applyEvent(change: Conversation): void {
  const hasGap = change.revision > useConversation.getState().revision + 1;
  mergeMessages(change, change.messages, hasGap ? 0 : change.revision);
  if (hasGap) void resync();
}

function alertOnMessage(now: ConversationState, before: ConversationState): void {
  const ride = matchedRide();
  const unread = ride ? unreadBy(ride.viewer, now) : [];
  const added = unread.filter(
    ({ position }) => !before.messages.some((known) => known.position === position),
  );
  if (ride && added.length > 0) {
    const body = added.map((message) => messageText(message, t)).join('\n');
    alertUser({ kind: 'message', title: t('messages.from', { name: otherName(ride) }), body }, 'Warning');
  }
  if (now.readUpTo !== before.readUpTo || !isSameMatch(now, before))
    notifier.dismiss('message').catch(() => undefined);
}

/** Everything that is held has been on screen. */
export function markRead(): void {
  useConversation.setState(({ messages }) => ({ readUpTo: messages.at(-1)?.position ?? 0 }));
  void sync();
}

/** Keeps the conversation in step with the server, and announces each message once. Returns a function that stops. */
export function startConversationSync(): () => void {
  isSyncing = false;
  const stops = [
    useLive.subscribe(({ ride }, before) => ride !== before.ride && followRide()),
    useConversation.subscribe(alertOnMessage),
    onMessagesEvent(applyEvent),
  ];
  followRide();
  return () => stops.forEach((stop) => stop());
}
