import { type LiveLink, openLiveLink, Unreachable } from '@ride/client';
import {
  type Conversation,
  isActive,
  isRefusal,
  type Ping,
  type PingReply,
  type Snapshot,
} from '@ride/contract';

import { setOnline } from '@/stores/connectivity';
import {
  applyDriverProfile,
  applyLocation,
  applyOffer,
  applyRide,
  applyRoute,
  dropOffer,
  useLive,
} from '@/stores/live';

import { api, connection } from './api';
import { queryClient, rideDataKey } from './queries';
import { syncServerTime } from './server-time';

const pollMs = 5000;
/** Timers and fixes come a little early or late. */
const slackMs = 500;
/** Each try costs a TLS handshake, on a network that may block sockets for good. */
const reviveEveryMs = 15_000;

let link: LiveLink | undefined;
/** The app may have missed an event, and polls until a snapshot arrives. */
let needsResync = false;
let polledAt = 0;
const messageListeners = new Set<(change: Conversation) => void>();
let revivedAt = 0;

/** Fetches the final state of a ride that the snapshot no longer lists. */
async function fetchEndedRide(rideId: string): Promise<void> {
  try {
    const ride = await api.getRide({ rideId });
    if (useLive.getState().ride?.id === rideId) applyRide(ride);
  } catch (error) {
    if (!isRefusal(error, 'not_found', 'forbidden')) needsResync = true;
    else if (useLive.getState().ride?.id === rideId)
      useLive.setState({ ride: null, route: null, location: null });
  }
}

async function applyRideAndOffer({ serverTime, ride, offer }: Omit<PingReply, 'online'>): Promise<void> {
  const current = useLive.getState();
  syncServerTime(serverTime);
  if (offer) applyOffer(offer);
  else if (current.offer && current.offer.serverTime <= serverTime) {
    const unanswered = serverTime >= current.offer.expiresAt ? 'expired' : 'withdrawn';
    dropOffer(current.offer.id, ride ? 'answered' : unanswered);
  }
  if (ride) applyRide(ride);
  else if (current.ride && isActive(current.ride.status)) await fetchEndedRide(current.ride.id);
}

async function applySnapshot(snapshot: Snapshot): Promise<void> {
  needsResync = false;
  applyDriverProfile(snapshot.driverProfile);
  const applied = applyRideAndOffer(snapshot);
  if (useLive.getState().ride === snapshot.ride) {
    if (snapshot.route) applyRoute(snapshot.route);
    if (snapshot.location) applyLocation(snapshot.location);
  }
  await applied;
}

/** Applies an HTTP ping's reply, the only source of updates for a driver without a socket. */
export async function applyPingReply(reply: PingReply): Promise<void> {
  if (reply.rideUnchanged) syncServerTime(reply.serverTime);
  else await applyRideAndOffer(reply);
  if (reply.online !== useLive.getState().driverProfile?.online) await resync();
}

/** Fetches everything live. It never throws: a failure is retried. */
export async function resync(): Promise<void> {
  const known = useLive.getState().driverProfile;
  try {
    const snapshot = await api.getSnapshot();
    // A profile has no version, so if it changed during the call (as on going online), fetch again.
    await (useLive.getState().driverProfile === known ? applySnapshot(snapshot) : resync());
  } catch {
    needsResync = true;
  }
}

/** Has the next poll fetch a snapshot, even with a live socket. */
export function resyncLater(): void {
  needsResync = true;
}

/** Returns a function that stops listening. */
export function onMessagesEvent(listener: (change: Conversation) => void): () => void {
  messageListeners.add(listener);
  return () => messageListeners.delete(listener);
}

export function isSocketAlive(): boolean {
  return link?.connected ?? false;
}

/** Some networks let requests through and block sockets. */
export async function pollIfDue(): Promise<void> {
  if ((isSocketAlive() && !needsResync) || Math.abs(Date.now() - polledAt) < pollMs - slackMs) return;
  polledAt = Date.now();
  await resync();
}

/** For the background, where the timers of the socket's own reconnecting may not run. */
export function reviveSocket(): void {
  if (isSocketAlive() || Math.abs(Date.now() - revivedAt) < reviveEveryMs) return;
  revivedAt = Date.now();
  link?.reconnect();
}

/** Throws `Unreachable` at once while the socket is down. */
export async function pingOverSocket(ping: Ping): Promise<{ online: boolean }> {
  if (!link) throw new Unreachable();
  return link.ping(ping);
}

/** For when the network or the app has just come back. */
export function reconnectLiveSync(): void {
  if (!link) return;
  link.reconnect();
  void resync();
}

/** Keeps the live store in step with the server. Returns a function that stops. */
export function startLiveSync(): () => void {
  let wasConnected = true;
  const opened = openLiveLink(connection, {
    connection(connected) {
      if (connected) setOnline(true);
      // A dropped socket alone doesn't mean offline; this call finds out.
      else if (wasConnected) void resync();
      wasConnected = connected;
    },
    snapshot: (snapshot) => void applySnapshot(snapshot),
    offer: applyOffer,
    'offer.withdrawn': ({ offerId, reason, byRider }) =>
      dropOffer(offerId, byRider === false ? 'withdrawn' : reason),
    'ride.status'(ride) {
      applyRide(ride);
      // An operator may have changed what an ended ride costs.
      if (!isActive(ride.status)) void queryClient.invalidateQueries({ queryKey: [rideDataKey] });
    },
    'ride.route': applyRoute,
    'ride.messages': (change) => messageListeners.forEach((listener) => listener(change)),
    'driver.location': applyLocation,
    'driver.profile': applyDriverProfile,
  });
  link = opened;
  const poll = setInterval(() => void pollIfDue(), pollMs);
  return () => {
    clearInterval(poll);
    opened.close();
    link = undefined;
  };
}
