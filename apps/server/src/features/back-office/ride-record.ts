import type { RideRecord } from '@ride/contract';
import { firstPickupOf } from '../../shared/first-stretch';
import { readAllMessages } from '../messages/conversation';
import { readAccounts } from '../payments/ride-account';
import { readAdjustments } from '../payments/ride-adjustments';
import { readRideMoney } from '../payments/ride-money';
import { billableOf, correctableUpTo } from '../rides/billable';
import { openFlags } from '../rides/flags';
import { fareFacts } from '../rides/receipt';
import { findRide } from '../rides/ride-rows';
import { viewRide } from '../rides/ride-view';
import type { BackOfficeDeps } from './deps';

export async function readRideRecord(ctx: BackOfficeDeps, rideId: string): Promise<RideRecord> {
  const { db } = ctx;
  const ride = await findRide(db, rideId);
  const { summary, refundable, payments } = await readRideMoney(db, rideId);
  return {
    ride: await viewRide(ctx, ride, 'operator'),
    ...fareFacts(ride),
    riderId: ride.riderId,
    driverId: ride.driverId,
    flags: (await openFlags(db, [rideId])).map(({ flag }) => flag),
    payment: summary,
    payments,
    account: (await readAccounts(db, [ride]))[0],
    adjustments: await readAdjustments(db, rideId),
    firstPickup: firstPickupOf(ride),
    refundable,
    billable: billableOf(ride)?.amount ?? null,
    correctableUpTo: await correctableUpTo(db, ride),
    riderBalanceDue: await ctx.payments.balanceDue(ride.riderId),
    timeline: await db
      .selectFrom('ride_events')
      .select(['at', 'event', 'detail'])
      .where('rideId', '=', rideId)
      .orderBy('id')
      .execute(),
    messages: await readAllMessages(db, rideId),
    offers: await db
      .selectFrom('ride_offers')
      .innerJoin('users', 'users.id', 'driverId')
      .select(['driverId', 'name as driverName', 'sentAt', 'response'])
      .where('rideId', '=', rideId)
      .orderBy('sentAt')
      .execute(),
  };
}
