import { isRefusal, type Ping, timing } from '@ride/contract';
import { AppState } from 'react-native';

import { api } from '@/services/api';
import { applyPingReply, isSocketAlive, pingOverSocket, resync } from '@/services/live-sync';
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
let awaiting: 'socket' | 'http' | null = null;

async function overHttp(ping: Ping): Promise<void> {
  // Naming the ride that we have spares a reply of some 2 kB.
  const ride = drivenRide(useLive.getState());
  const reply = await api.sendPing({
    ...ping,
    known: ride ? { rideId: ride.id, version: ride.version } : undefined,
  });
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
  // The socket's own timeout never fires while timers are stopped. Its ping is overdue when the next is due.
  const isOverdue = awaiting === 'socket' && AppState.currentState === 'background';
  if (Math.abs(Date.now() - sentAt) < (awaiting && !isOverdue ? timing.requestTimeoutMs : interval - slackMs))
    return;
  const thisPing = (sentAt = Date.now());
  // A ping over HTTP costs several times the data, so it is only for when the socket fails.
  const ways =
    awaiting === 'socket' || !isSocketAlive() ? (['http'] as const) : (['socket', 'http'] as const);
  for (const way of ways) {
    awaiting = way;
    // What failed stays in the buffer for the next ping.
    const isSent = await sendBatch(way === 'socket' ? overSocket : overHttp).then(
      () => true,
      () => false,
    );
    if (sentAt !== thisPing) return;
    if (isSent) break;
  }
  awaiting = null;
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
