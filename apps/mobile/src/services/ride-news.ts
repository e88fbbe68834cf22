import type { Ride } from '@ride/contract';

import { toast } from '@/components/common/toasts';
import { say, type WordKey } from '@/locales/words';
import { useLive } from '@/stores/live';

import { pushService } from './push-service';
import { queryClient, rideDataKey } from './queries';
import { signal } from './signal';

const forDriver: Partial<Record<Ride['status'], WordKey>> = {
  matched: 'common.news.driverMatched',
  driver_arrived: 'common.news.driverWaiting',
  completed: 'common.news.driverCompleted',
};

function headline({ viewer, status, searchedAgain, cancelledBy }: Ride): WordKey {
  if (status === 'requested') return searchedAgain ? 'common.news.searchingAgain' : 'common.status.requested';
  if (viewer === 'rider') return `common.news.${status}`;
  if (cancelledBy === 'rider') return 'common.news.riderCancelled';
  return forDriver[status] ?? `common.news.${status}`;
}

function tellOfRide(ride: Ride): void {
  const { status, driver, viewer, searchedAgain } = ride;
  const title = say(headline(ride));
  const coming = viewer === 'rider' && (status === 'matched' || status === 'driver_arrived');
  const setback =
    status === 'cancelled' || status === 'no_driver' || (status === 'requested' && searchedAgain);
  signal(
    { kind: 'ride', title, body: coming && driver ? `${driver.make} · ${driver.plate}` : undefined },
    setback ? 'Warning' : 'Success',
  );
  // Once matched, a rider is led to the receipt, which says so itself.
  if (status === 'cancelled' && (viewer === 'driver' || ride.acceptedAt === null)) toast(title, 'info');
}

/** An app that was offline may see one driver follow another with no change of status. */
function isNews(ride: Ride, before: Ride | null): boolean {
  return (
    ride.id !== before?.id || ride.status !== before.status || ride.driver?.plate !== before.driver?.plate
  );
}

/** A haptic, a notification and an announcement for each offer and each change of state. Returns a function that stops. */
export function startRideNews(): () => void {
  return useLive.subscribe(({ ride, offer, driverProfile }, before) => {
    if (offer && offer.id !== before.offer?.id) {
      signal({ kind: 'offer', title: say('common.news.offer'), body: offer.pickup.address }, 'Warning');
    }
    if (ride && isNews(ride, before.ride)) {
      tellOfRide(ride);
      void queryClient.invalidateQueries({ queryKey: [rideDataKey] });
    }
    // Leave to notify is asked for when there is first something to wait for.
    const booked = ride?.status === 'requested' && ride.id !== before.ride?.id;
    if (booked || (driverProfile?.online && !before.driverProfile?.online)) void pushService.register();
  });
}
