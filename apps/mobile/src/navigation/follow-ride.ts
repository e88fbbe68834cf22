import { createNavigationContainerRef } from '@react-navigation/native';
import { isActive, type Ride } from '@ride/contract';

import { dismissConfirm } from '@/components/common/confirm-dialog';
import { unsavedScreens } from '@/hooks/use-unsaved-changes-guard';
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

/** Resets the stack to the tabs and the current ride's screen, under any screens that `keep` picks. */
function resetToRide(keep: (screen: { key: string; name: string }) => boolean): void {
  const [tabs, ...open] = navigationRef.getRootState()?.routes ?? [];
  if (tabs?.name !== 'Tabs') return;
  const route = routeOfRide(useLive.getState().ride);
  // The open dialog belongs to a screen that is about to unmount.
  dismissConfirm();
  // The same key keeps a screen mounted as it is.
  const kept = open.filter(keep).map(({ key, name, params }) => ({ key, name, params }));
  const routes = [{ key: tabs.key, name: tabs.name }, ...(route ? [route] : []), ...kept];
  navigationRef.resetRoot({ index: routes.length - 1, routes });
}

export function showRide(): void {
  resetToRide(() => false);
}

/** For a reply about a ride that the app knew already, which by itself navigates nowhere. */
export function showRideIfHidden(): void {
  if (navigationRef.getCurrentRoute()?.name !== routeOfRide(useLive.getState().ride)?.name) showRide();
}

/** Navigates whenever the ride needs another screen, and leaves a form that is being filled in on top. Returns a function that stops. */
export function followRide(): () => void {
  return useLive.subscribe(({ ride }, before) => {
    if (ride?.id !== before.ride?.id || routeOfRide(ride)?.name !== routeOfRide(before.ride)?.name)
      resetToRide(
        ({ key, name }) => name === 'SafetyReport' || (name !== 'Receipt' && unsavedScreens.has(key)),
      );
  });
}

/** A tap on a message's notification opens the conversation. Returns a function that stops. */
export function followMessageTaps(): () => void {
  return notifier.onTap((kind) => {
    if (kind === 'message' && matchedRide()) navigationRef.navigate('Messages', undefined, { pop: true });
  });
}
