import { isRefusal, type Ping, timing } from '@ride/contract';
import { AppState } from 'react-native';

import { api } from '@/services/api';
import { applyPingReply, pingOverSocket, resync } from '@/services/live-sync';
import { serverNow } from '@/services/server-time';
import { drivenRide, isOnDuty } from '@/stores/duty';
import { useLive } from '@/stores/live';
import { usePosition } from '@/stores/position';

import { fixBuffer, toWireFix } from './fix-buffer';

const tickMs = 1000;
/** Timers and fixes come a little early or late, and a near miss must not cost a whole tick. */
const slackMs = 300;

// On the wall clock, because the monotonic one stands still while the phone dozes between fixes.
let sentAt = 0;
let unanswered = false;

async function overHttp(ping: Ping): Promise<void> {
  const reply = await api.sendPing(ping);
  // Going offline or signing out may have overtaken the reply.
  if (isOnDuty(useLive.getState())) await applyPingReply(reply);
}

async function overSocket(ping: Ping): Promise<void> {
  const { online } = await pingOverSocket(ping);
  if (online !== useLive.getState().driverProfile?.online) void resync();
}

async function sendBatch(send: (ping: Ping) => Promise<void>): Promise<void> {
  const batch = fixBuffer.nextBatch();
  const now = serverNow();
  await send({ fixes: batch.map((fix) => toWireFix(fix, now)) }).catch((error: unknown) => {
    // Sending a refused batch again would only block the fixes behind it.
    if (!isRefusal(error, 'invalid_input')) throw error;
  });
  fixBuffer.confirm(batch);
}

/** Pings if one is due. With no new fix it still does, so that a parked driver stays online. Never throws. */
export async function pingIfDue(): Promise<void> {
  const onTrip = drivenRide(useLive.getState()) !== null;
  if (!onTrip) fixBuffer.keepNewest();
  const interval = onTrip ? timing.tripPingMs : timing.idlePingMs;
  // The socket's own timeout never fires while timers are frozen, so the wait for an answer is bounded here.
  if (Math.abs(Date.now() - sentAt) < (unanswered ? timing.requestTimeoutMs : interval - slackMs)) return;
  sentAt = Date.now();
  unanswered = true;
  // Behind another app the socket may be dead, and only an HTTP reply brings offers and cancellations.
  const attempt =
    AppState.currentState === 'background'
      ? sendBatch(overHttp)
      : sendBatch(overSocket).catch(() => sendBatch(overHttp));
  // What failed stays in the buffer for the next ping.
  await attempt.catch(() => undefined);
  unanswered = false;
}

/** A tap waits for this, so that the server judges it, and bills the trip, on the whole track. */
export async function flushFixes(): Promise<void> {
  for (let batches = fixBuffer.batchCount(); batches > 0; batches--)
    await sendBatch(async (ping) => void (await api.sendPing(ping)));
}

/** Returns a function that stops. */
export function startPinger(): () => void {
  const { fix } = usePosition.getState();
  if (fix) fixBuffer.add(fix);
  const unsubscribe = usePosition.subscribe((state, before) => {
    if (state.fix && state.fix !== before.fix) fixBuffer.add(state.fix);
  });
  const timer = setInterval(() => void pingIfDue(), tickMs);
  return () => {
    unsubscribe();
    clearInterval(timer);
    fixBuffer.clear();
  };
}
