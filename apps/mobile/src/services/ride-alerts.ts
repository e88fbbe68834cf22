import type { Ride } from '@ride/contract';

import { toast } from '@/components/common/toasts';
import { t, type TranslationKey } from '@/locales/i18n';
import { useLive } from '@/stores/live';
import { vehicleName } from '@/utils/vehicle-name';

import { alertUser } from './alert-user';
import { keepRunning } from './background/keep-running';
import { startReminder } from './background/reminder';
import { checkNotifications, pushService } from './push-service';
import { queryClient, rideDataKey } from './queries';

const forDriver: Partial<Record<Ride['status'], TranslationKey>> = {
  matched: 'common.news.driverMatched',
  driver_arrived: 'common.news.driverWaiting',
  completed: 'common.news.driverCompleted',
};

function headline({ viewer, status, searchedAgain, noShow, cancelledBy }: Ride): TranslationKey {
  if (status === 'requested' && noShow) return 'fairPlay.noShow.alert';
  if (status === 'requested') return searchedAgain ? 'common.news.searchingAgain' : 'common.status.requested';
  if (viewer === 'rider') return `common.news.${status}`;
  if (cancelledBy === 'rider') return 'common.news.riderCancelled';
  return forDriver[status] ?? `common.news.${status}`;
}

function alertRideStatus(ride: Ride): void {
  const { status, driver, viewer, searchedAgain } = ride;
  const title = t(headline(ride));
  const coming = viewer === 'rider' && (status === 'matched' || status === 'driver_arrived');
  const isBadNews =
    status === 'cancelled' || status === 'no_driver' || (status === 'requested' && searchedAgain);
  const vehicle = coming && driver && `${vehicleName(driver, t)} · ${driver.plate}`;
  const helmet = vehicle && status === 'driver_arrived' && ride.vehicleType === 'bike' && t('pickup.helmet');
  alertUser(
    {
      kind: 'ride',
      title,
      body: [vehicle, helmet].filter(Boolean).join('\n') || undefined,
    },
    isBadNews ? 'Warning' : 'Success',
  );
  // Once matched, a rider is led to the receipt, which says so itself.
  if (status === 'cancelled' && (viewer === 'driver' || ride.acceptedAt === null)) toast(title, 'info');
}

/** An app that was offline may see one driver follow another with no change of status. */
function hasChanged(ride: Ride, before: Ride | null): boolean {
  return (
    ride.id !== before?.id || ride.status !== before.status || ride.driver?.plate !== before.driver?.plate
  );
}

/** A haptic, a notification and an announcement for each change of state. Returns a function that stops. */
export function startRideAlerts(): () => void {
  void checkNotifications(false);
  const unsubscribe = useLive.subscribe(({ ride, driverProfile }, before) => {
    if (ride && hasChanged(ride, before.ride)) alertRideStatus(ride);
    if (ride && (hasChanged(ride, before.ride) || ride.cashCollected !== before.ride?.cashCollected))
      void queryClient.invalidateQueries({ queryKey: [rideDataKey] });
    // Request the notification permission only once the user waits for a driver or an offer.
    const booked = ride?.status === 'requested' && ride.id !== before.ride?.id;
    if (booked || (driverProfile?.online && !before.driverProfile?.online)) void pushService.register();
  });
  // These get the alerts to a locked phone. They come second, so that a ride's last alert is out before they stop.
  const stops = [unsubscribe, keepRunning(), startReminder()];
  return () => stops.forEach((stop) => stop());
}
