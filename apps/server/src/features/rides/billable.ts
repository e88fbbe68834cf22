import { isActive, Refusal } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';
import { changeRide } from './change-ride';
import type { RidesDeps } from './deps';

export interface Billable {
  driverId: string;
  amount: number;
}

/** A stretch that was driven before a cancel and has not been billed. The ride must have ended. */
export function billableOf(ride: RideRow): Billable | null {
  if (isActive(ride.status)) return null;
  if (ride.driverId && ride.unbilledFare) return { driverId: ride.driverId, amount: ride.unbilledFare };
  if (ride.formerDriverId && ride.formerUnbilledFare) {
    return { driverId: ride.formerDriverId, amount: ride.formerUnbilledFare };
  }
  return null;
}

/** Adds that stretch to what the ride costs. The caller collects `amount` in the same transaction. */
export async function markBilled(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  operatorId: string,
): Promise<Billable & { ride: RideRow }> {
  const billable = billableOf(ride);
  if (!billable) throw new Refusal('nothing_due');
  const patch =
    billable.driverId === ride.driverId
      ? { unbilledFare: null, cancelCharge: ride.cancelCharge + billable.amount }
      : { formerUnbilledFare: null, formerCharge: billable.amount };
  const event = { event: 'distance_billed', actorId: operatorId };
  return { ...billable, ride: await changeRide(ctx, tx, ride, patch, event) };
}
