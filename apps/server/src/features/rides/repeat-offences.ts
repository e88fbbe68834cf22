import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { Tables } from '../../database/tables';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';
import { rideIsActive } from '../../shared/ride-queries';
import type { Person } from '../standing/identifiers';
import { findLinkedAccounts } from '../standing/linked-accounts';
import type { RidesDeps } from './deps';
import { raiseFlag } from './flags';

// Phone numbers are unverified and anyone may have a bad day, so these only ever tell the operator.
const TOO_OFTEN = 3;
const WITHIN_MS = 24 * 3_600_000;

const selectActiveOnPhone = precompiled(
  (db, { phoneHash, since }: Placeholders<{ phoneHash: string | null; since: number }>) =>
    db
      .selectFrom('rides')
      .select('id')
      .where('phoneHash', '=', phoneHash)
      .where('requestedAt', '>', since)
      .where(rideIsActive)
      .limit(TOO_OFTEN),
);

async function wasReportedAsReturning(db: Db, riderId: string): Promise<boolean> {
  const flagged = db
    .selectFrom('rides')
    .innerJoin('ride_flags', 'ride_flags.rideId', 'rides.id')
    .select('rides.id')
    .where('riderId', '=', riderId)
    .where('flag', '=', 'returning_user');
  return (await flagged.limit(1).executeTakeFirst()) !== undefined;
}

/** For a ride that has just been inserted. */
export async function flagBooking(ctx: RidesDeps, tx: Tx, ride: RideRow, rider: Person): Promise<void> {
  const { id, phoneHash, requestedAt } = ride;
  const onPhone = await selectActiveOnPhone(tx.db, { phoneHash, since: requestedAt - WITHIN_MS });
  if (onPhone.length >= TOO_OFTEN) await raiseFlag(ctx, tx, id, 'shared_phone');
  const isLinked = (await findLinkedAccounts(ctx, tx.db, rider)).length > 0;
  if (isLinked && !(await wasReportedAsReturning(tx.db, rider.id)))
    await raiseFlag(ctx, tx, id, 'returning_user');
}

type Rides = SelectQueryBuilder<Tables, 'rides', { id: string }>;

async function isTooOften(...reads: Rides[]): Promise<boolean> {
  const ids = new Set<string>();
  for (const read of reads) for (const { id } of await read.limit(TOO_OFTEN).execute()) ids.add(id);
  return ids.size >= TOO_OFTEN;
}

/** `ride` is as it was before the cancel, which is already stored. */
export async function flagRepeatedCancels(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  { by, reason, fee }: { by: 'rider' | 'driver'; reason: RideRow['cancelReason']; fee: number },
): Promise<void> {
  const { id, riderId, driverId, phoneHash } = ride;
  const recent = tx.db
    .selectFrom('rides')
    .select('id')
    .where('requestedAt', '>', ctx.clock.now() - WITHIN_MS);

  // Giving up on a search that reached no driver has cost nobody anything.
  const wastedByRider = recent.where((eb) =>
    eb.or([
      eb('cancelledBy', '=', 'rider').and(eb('driverId', 'is not', null).or('offersMade', '>', 0)),
      eb('cancelReason', '=', 'rider_no_show'),
      eb('formerCancelReason', '=', 'rider_no_show'),
    ]),
  );
  const ofRider = [
    wastedByRider.where('riderId', '=', riderId),
    wastedByRider.where('phoneHash', '=', phoneHash),
  ];
  if ((by === 'rider' || reason === 'rider_no_show') && (await isTooOften(...ofRider)))
    await raiseFlag(ctx, tx, id, 'rider_cancels_often');

  // A driver who keeps being left by riders who pay to do so may be making them.
  const ofDriver = [
    recent.where('formerDriverId', '=', driverId),
    recent
      .where('driverId', '=', driverId)
      .where((eb) => eb('cancelledBy', '=', 'driver').or('cancelCharge', '>', 0)),
  ];
  if ((by === 'driver' || fee > 0) && (await isTooOften(...ofDriver)))
    await raiseFlag(ctx, tx, id, 'driver_cancels_often');
}
