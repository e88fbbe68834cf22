import type { Ride } from '@ride/contract';
import type { ReactElement } from 'react';

import { useServerNow } from '@/hooks/use-server-now';
import { useLive } from '@/stores/live';

import { SosPill } from './sos-button';

/** Danger does not end with the trip, least of all with one that was cut short. */
const inReachMs = 15 * 60_000;

/** When a ride that had a driver ended. Null while it goes on, or if nobody ever came. */
function endedAt(ride: Ride): number | null {
  if (ride.acceptedAt === null && !ride.searchedAgain) return null;
  return ride.completedAt ?? ride.cancelledAt;
}

function TimedSos({ rideId, until }: { rideId: string; until: number }): ReactElement | null {
  return useServerNow(30_000) < until ? <SosPill rideId={rideId} /> : null;
}

/** SOS for a while after a ride: the one given, or else the user's last. */
export function AfterRideSos({ ride: given }: { ride?: Ride }): ReactElement | null {
  const ride = useLive((live) => given ?? live.ride);
  const at = ride && endedAt(ride);
  return ride && at ? <TimedSos rideId={ride.id} until={at + inReachMs} /> : null;
}
