import { type LiveLink, openLiveLink, Unreachable } from '@ride/client';
import { isActive, isRefusal, type Ping, type PingReply, type Snapshot } from '@ride/contract';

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
import { learnServerTime } from './server-time';

const pollMs = 5000;

let link: LiveLink | undefined;
/** The app may have missed something, and asks again until it knows. */
let behind = false;

/** The server no longer lists a ride that the app holds, so it has ended: asks how. */
async function learnEnding(rideId: string): Promise<void> {
  try {
    const ride = await api.getRide({ rideId });
    if (useLive.getState().ride?.id === rideId) applyRide(ride);
  } catch (error) {
    if (!isRefusal(error, 'not_found', 'forbidden')) behind = true;
    else if (useLive.getState().ride?.id === rideId)
      useLive.setState({ ride: null, route: null, location: null });
  }
}

async function applyPresent({ serverTime, ride, offer }: Omit<PingReply, 'online'>): Promise<void> {
  const held = useLive.getState();
  learnServerTime(serverTime);
  if (offer) applyOffer(offer);
  else if (held.offer && held.offer.serverTime <= serverTime) {
    const unanswered = serverTime >= held.offer.expiresAt ? 'expired' : 'cancelled';
    dropOffer(held.offer.id, ride ? 'answered' : unanswered);
  }
  if (ride) applyRide(ride);
  else if (held.ride && isActive(held.ride.status)) await learnEnding(held.ride.id);
}

async function applySnapshot(snapshot: Snapshot): Promise<void> {
  behind = false;
  applyDriverProfile(snapshot.driverProfile);
  const applied = applyPresent(snapshot);
  if (useLive.getState().ride === snapshot.ride) {
    if (snapshot.route) applyRoute(snapshot.route);
    if (snapshot.location) applyLocation(snapshot.location);
  }
  await applied;
}

/** Takes in the reply to a ping sent over HTTP, which is all that an app in the background hears. */
export async function applyPingReply(reply: PingReply): Promise<void> {
  await applyPresent(reply);
  if (reply.online !== useLive.getState().driverProfile?.online) await resync();
}

/** Fetches everything live. It never throws: a failure is retried. */
export async function resync(): Promise<void> {
  const known = useLive.getState().driverProfile;
  try {
    const snapshot = await api.getSnapshot();
    // A profile has no version, so after a change meanwhile, such as going online, only asking again tells.
    await (useLive.getState().driverProfile === known ? applySnapshot(snapshot) : resync());
  } catch {
    behind = true;
  }
}

/** Throws `Unreachable` at once while the socket is down. */
export async function pingOverSocket(ping: Ping): Promise<{ online: boolean }> {
  if (!link) throw new Unreachable();
  return link.ping(ping);
}

/** For when the network or the app has just come back. */
export function wakeLiveSync(): void {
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
    'offer.withdrawn': ({ offerId, reason }) => dropOffer(offerId, reason),
    'ride.status': applyRide,
    'ride.route': applyRoute,
    'driver.location': applyLocation,
    'driver.profile': applyDriverProfile,
  });
  link = opened;
  // Some networks let requests through and block sockets.
  const poll = setInterval(() => (behind || !opened.connected) && void resync(), pollMs);
  return () => {
    clearInterval(poll);
    opened.close();
    link = undefined;
  };
}
