import { createNavigationContainerRef } from '@react-navigation/native';
import { isActive, type Ride } from '@ride/contract';

import { dismissConfirm } from '@/components/common/confirm-dialog';
import { notifier } from '@/services/notifier';
import { matchedRide } from '@/stores/conversation';
import { useLive } from '@/stores/live';

import type { StackParams } from './screen-params';

export const navigationRef = createNavigationContainerRef<StackParams>();

type RideRoute =
  { name: 'Searching' | 'LiveTrip' | 'DriverTrip' } | { name: 'Receipt'; params: StackParams['Receipt'] };

/** The screen that shows a ride in its present state. Null when there is nothing to show but Home. */
export function routeOfRide(ride: Ride | null): RideRoute | null {
  if (!ride) return null;
  const receipt = { name: 'Receipt', params: { rideId: ride.id } } as const;
  if (ride.status === 'completed') return receipt;
  if (ride.viewer === 'driver') return isActive(ride.status) ? { name: 'DriverTrip' } : null;
  if (ride.status === 'cancelled')
    return ride.cancelledBy === 'rider' && ride.acceptedAt === null ? null : receipt;
  return { name: ride.status === 'requested' || ride.status === 'no_driver' ? 'Searching' : 'LiveTrip' };
}

/** Resets the stack to the tabs and the current ride's screen. */
export function showRide(): void {
  const tabs = navigationRef.getRootState()?.routes[0];
  if (tabs?.name !== 'Tabs') return;
  const route = routeOfRide(useLive.getState().ride);
  // The open dialog belongs to a screen that is about to unmount.
  dismissConfirm();
  // The same key keeps the tabs mounted as they are.
  const routes = [{ key: tabs.key, name: tabs.name }, ...(route ? [route] : [])];
  navigationRef.resetRoot({ index: routes.length - 1, routes });
}

/** Navigates whenever the ride needs another screen. Returns a function that stops. */
export function followRide(): () => void {
  return useLive.subscribe(({ ride }, before) => {
    if (ride?.id !== before.ride?.id || routeOfRide(ride)?.name !== routeOfRide(before.ride)?.name)
      showRide();
  });
}

/** A tap on a message's notification opens the conversation. Returns a function that stops. */
export function followMessageTaps(): () => void {
  return notifier.onTap((kind) => {
    if (kind === 'message' && matchedRide()) navigationRef.navigate('Messages', undefined, { pop: true });
  });
}
