import {
  type DriverLocation,
  type DriverProfile,
  hasDriver,
  isActive,
  type LiveRoute,
  legOf,
  newerRide,
  type Offer,
  type Ride,
} from '@ride/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

import { advanceServerTime, serverNow } from '@/services/server-time';

export interface LiveState {
  /** The active ride, as rider or driver, or the one that has just ended. */
  ride: Ride | null;
  /** An ended ride whose last screen the user has left. */
  dismissedRideId: string | null;
  route: LiveRoute | null;
  location: DriverLocation | null;
  offer: Offer | null;
  /** The offer that closed last, which a late reply must not reopen. */
  lastClosedOffer: { id: string; reason: 'expired' | 'cancelled' | 'withdrawn' | 'answered' } | null;
  /** Undefined until the server has said; null for someone who never applied. */
  driverProfile: DriverProfile | null | undefined;
}

export const useLive = create<LiveState>(() => ({
  ride: null,
  dismissedRideId: null,
  route: null,
  location: null,
  offer: null,
  lastClosedOffer: null,
  driverProfile: undefined,
}));

export function useActiveRide(): Ride | null {
  return useLive(({ ride }) => (ride && isActive(ride.status) ? ride : null));
}

/** Applies a ride from any reply or event. An older copy is ignored, and so is news of a ride that is long over. */
export function applyRide(incoming: Ride): void {
  const current = useLive.getState();
  if (!isActive(incoming.status) && incoming.id !== current.ride?.id) return;
  const ride = newerRide(current.ride, incoming);
  if (ride !== incoming) return;
  advanceServerTime(ride.serverTime);
  const tracked = hasDriver(ride.status);
  const leg = legOf(ride.status);
  useLive.setState({
    ride,
    route: tracked && current.route?.rideId === ride.id && current.route.leg === leg ? current.route : null,
    location: tracked && current.location?.rideId === ride.id ? current.location : null,
  });
  if (current.offer && isActive(ride.status)) dropOffer(current.offer.id, 'answered');
}

export function dismissRide(rideId: string): void {
  const { ride } = useLive.getState();
  if (ride?.id === rideId && !isActive(ride.status)) useLive.setState({ dismissedRideId: rideId });
}

/** Later, the rider has found another way. */
const retryOfferedMs = 30 * 60_000;

/** The ride that a restart returns to: an active one, or one that has left the user something to do. */
export function unfinishedRide({ ride, dismissedRideId }: LiveState): Ride | null {
  if (!ride || ride.id === dismissedRideId) return null;
  const isDriversLast = ride.viewer === 'driver' && ride.status === 'completed';
  const mayRetry = ride.status === 'no_driver' && serverNow() - ride.requestedAt < retryOfferedMs;
  return isActive(ride.status) || mayRetry || isDriversLast ? ride : null;
}

export function applyRoute(route: LiveRoute): void {
  useLive.setState({ route });
}

export function applyLocation(location: DriverLocation): void {
  const current = useLive.getState().location;
  if (current?.rideId !== location.rideId || location.at >= current.at) useLive.setState({ location });
}

export function applyOffer(offer: Offer): void {
  const current = useLive.getState();
  advanceServerTime(offer.serverTime);
  if (offer.id !== current.lastClosedOffer?.id && offer.id !== current.offer?.id) useLive.setState({ offer });
}

export function dropOffer(id: string, reason: NonNullable<LiveState['lastClosedOffer']>['reason']): void {
  if (useLive.getState().offer?.id === id) useLive.setState({ offer: null, lastClosedOffer: { id, reason } });
}

export function applyDriverProfile(driverProfile: DriverProfile | null): void {
  // An unchanged profile keeps its identity, which `resync` compares to detect a concurrent change.
  useLive.setState((current) => ({ driverProfile: replaceEqualDeep(current.driverProfile, driverProfile) }));
}
