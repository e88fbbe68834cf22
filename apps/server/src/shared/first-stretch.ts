import type { Stop } from '@ride/contract';
import type { RideRow } from '../database/tables/rides';

/** Where the trip began, if its first driver left on the way. Null too on a ride from before that was kept. */
export function firstPickupOf(ride: RideRow): Stop | null {
  const { firstPickupAddress: address, firstPickupLat: lat, firstPickupLng: lng } = ride;
  return address === null || lat === null || lng === null ? null : { address, lat, lng };
}

/**
 * The trip as the driver who left it knows it, where that is not the ride's own. What they drove ended at the
 * present pickup. A changed drop-off may be one that they were never meant to know.
 */
export function formerStopsOf(ride: RideRow): { pickup: Stop; dropoff: Stop } | null {
  const handover = { address: ride.pickupAddress, lat: ride.pickupLat, lng: ride.pickupLng };
  const first = firstPickupOf(ride);
  const hasDriven = first !== null || ride.formerUnbilledFare !== null || ride.formerCharge > 0;
  return hasDriven || ride.dropoffChanged ? { pickup: first ?? handover, dropoff: handover } : null;
}
