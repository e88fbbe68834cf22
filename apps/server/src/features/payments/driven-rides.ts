import type { StatementRow } from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { RideRow } from '../../database/tables/rides';
import { optionLabelOf } from '../../shared/booked-option';
import { formerStopsOf } from '../../shared/first-stretch';

type DrivenRide = NonNullable<StatementRow['ride']>;

/** A ride as it is named beside what this driver earned from it. */
export function drivenRide(ride: RideRow, driverId: string): DrivenRide {
  const { id: rideId, vehicleType, optionId, paymentMethod } = ride;
  const stops = ride.formerDriverId === driverId ? formerStopsOf(ride) : null;
  return {
    rideId,
    vehicleType,
    optionId,
    option: optionLabelOf(ride),
    paymentMethod,
    pickupAddress: stops?.pickup.address ?? ride.pickupAddress,
    dropoffAddress: stops?.dropoff.address ?? ride.dropoffAddress,
  };
}

/** By id. Before release 0.3.0 a cancel fee was posted as a fare is, so `isCancelFee` tells them apart. */
export async function readDrivenRides(
  db: Db,
  driverId: string,
  rideIds: string[],
): Promise<Map<string, { ride: DrivenRide; isCancelFee: boolean }>> {
  if (rideIds.length === 0) return new Map();
  const rides = await db.selectFrom('rides').selectAll().where('id', 'in', rideIds).execute();
  return new Map(
    rides.map((ride) => {
      const isCancelFee =
        ride.driverId === driverId && ride.status === 'cancelled' && ride.cancelCharge === ride.cancelFee;
      return [ride.id, { ride: drivenRide(ride, driverId), isCancelFee }];
    }),
  );
}
