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

import { catchUpToServerTime } from '@/services/server-time';

export interface LiveState {
  /** The active ride, as rider or driver, or the one that has just ended. */
  ride: Ride | null;
  route: LiveRoute | null;
  location: DriverLocation | null;
  offer: Offer | null;
  /** The offer that left last, which a late reply must not bring back. */
  goneOffer: { id: string; reason: 'expired' | 'cancelled' | 'answered' } | null;
  /** Undefined until the server has said; null for someone who never applied. */
  driverProfile: DriverProfile | null | undefined;
}

export const useLive = create<LiveState>(() => ({
  ride: null,
  route: null,
  location: null,
  offer: null,
  goneOffer: null,
  driverProfile: undefined,
}));

export function useActiveRide(): Ride | null {
  return useLive(({ ride }) => (ride && isActive(ride.status) ? ride : null));
}

/** Takes in any reply or event that carries the ride. An older copy is ignored. */
export function applyRide(incoming: Ride): void {
  const held = useLive.getState();
  const ride = newerRide(held.ride, incoming);
  if (ride !== incoming) return;
  catchUpToServerTime(ride.serverTime);
  const tracked = hasDriver(ride.status);
  const leg = legOf(ride.status);
  useLive.setState({
    ride,
    route: tracked && held.route?.rideId === ride.id && held.route.leg === leg ? held.route : null,
    location: tracked && held.location?.rideId === ride.id ? held.location : null,
  });
  if (held.offer && isActive(ride.status)) dropOffer(held.offer.id, 'answered');
}

export function applyRoute(route: LiveRoute): void {
  useLive.setState({ route });
}

export function applyLocation(location: DriverLocation): void {
  const held = useLive.getState().location;
  if (held?.rideId !== location.rideId || location.at >= held.at) useLive.setState({ location });
}

export function applyOffer(offer: Offer): void {
  const held = useLive.getState();
  catchUpToServerTime(offer.serverTime);
  if (offer.id !== held.goneOffer?.id && offer.id !== held.offer?.id) useLive.setState({ offer });
}

export function dropOffer(id: string, reason: NonNullable<LiveState['goneOffer']>['reason']): void {
  if (useLive.getState().offer?.id === id) useLive.setState({ offer: null, goneOffer: { id, reason } });
}

export function applyDriverProfile(driverProfile: DriverProfile | null): void {
  // An unchanged profile keeps its identity, by which `resync` knows that nothing overtook it.
  useLive.setState((held) => ({ driverProfile: replaceEqualDeep(held.driverProfile, driverProfile) }));
}
