import { Refusal, type RideFlag, type RouteArgs } from '@ride/contract';
import { transact } from '../../database/transact';
import { describeAmount } from '../action-log/detail';
import { logAction } from '../action-log/log-action';
import { billAfterwards } from '../payments/collect';
import { lowerFare } from '../payments/lower-fare';
import { correctableUpTo } from '../rides/billable';
import { changeRide } from '../rides/change-ride';
import { clearFlags } from '../rides/flags';
import { lockRide } from '../rides/ride-rows';
import type { BackOfficeDeps } from './deps';
import { assertRideSeen } from './ride-record';

/** The doubts that setting the fare answers. */
const fareFlags: RideFlag[] = [
  'poor_track',
  'over_new_estimate',
  'far_completion',
  'doubtful_start',
  'long_detour',
  'meter_left_on',
];

/** Also decides on a held part: whatever of it the new fare leaves out is dropped. */
export function correctFare(
  ctx: BackOfficeDeps,
  { rideId, fare, from, reason, seen }: RouteArgs<'correctFare'>,
  operatorId: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    await assertRideSeen(tx, ride, seen);
    const ceiling = await correctableUpTo(tx.db, ride);
    if (ceiling === null)
      throw new Refusal('wrong_ride_state', {
        message: 'Only a completed ride that was flagged can be corrected.',
      });
    if (ride.finalFare === fare && ride.heldFare === 0) return;
    if (ride.finalFare !== from)
      throw new Refusal('wrong_ride_state', { message: 'This fare has changed. Look at it again.' });
    if (fare > ceiling) throw new Refusal('fare_over_cap');

    if (fare > from) await billAfterwards(ctx, tx, ride, fare - from);
    if (fare < from) {
      const newTotal = fare + ride.formerCharge;
      await lowerFare(ctx, tx, ride, { amount: from - fare, newTotal, operatorId, note: reason });
    }
    await changeRide(
      ctx,
      tx,
      ride,
      { finalFare: fare, heldFare: 0 },
      { event: 'fare_corrected', actorId: operatorId },
    );
    await clearFlags(ctx, tx, [rideId], fareFlags);
    const detail = describeAmount(ctx, fare, reason);
    await logAction(ctx, tx.db, { operatorId, action: 'ride.fare_corrected', targetId: rideId, detail });
  });
}
