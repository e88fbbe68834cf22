import { fareCap, isActive, Refusal } from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';
import { changeRide } from './change-ride';
import type { RidesDeps } from './deps';

export interface Billable {
  driverId: string;
  amount: number;
}

/** What the cap that the rider booked at leaves for more charges, over both drivers' stretches. */
function roomUnderJourneyCap(ride: RideRow): number {
  if (ride.journeyCap === null || ride.maxFare === null) return Infinity;
  return Math.max(0, ride.journeyCap - (ride.finalFare ?? 0) - ride.cancelCharge - ride.formerCharge);
}

/** A stretch that was driven before a cancel and has not been billed. The ride must have ended. */
export function billableOf(ride: RideRow): Billable | null {
  if (isActive(ride.status)) return null;
  if (ride.driverId && ride.unbilledFare) return { driverId: ride.driverId, amount: ride.unbilledFare };
  const amount = Math.min(ride.formerUnbilledFare ?? 0, roomUnderJourneyCap(ride));
  return ride.formerDriverId && amount > 0 ? { driverId: ride.formerDriverId, amount } : null;
}

/** The most that an operator may set a fare to. Null unless the ride was completed and has been flagged. */
export async function correctableUpTo(db: Db, ride: RideRow): Promise<number | null> {
  const flag = await db
    .selectFrom('ride_flags')
    .select('flag')
    .where('rideId', '=', ride.id)
    .executeTakeFirst();
  if (ride.finalFare === null || !flag) return null;
  const cap = ride.maxFare ?? Math.max(fareCap(ride.estFare, ride.fareStep), ride.finalFare + ride.heldFare);
  return Math.min(cap, ride.finalFare + roomUnderJourneyCap(ride));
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
