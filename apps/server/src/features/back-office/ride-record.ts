import {
  assertSeen,
  encodeLine,
  hasDriver,
  revisionOf,
  type RideRecord,
  type RideStanding,
} from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';
import { firstPickupOf } from '../../shared/first-stretch';
import { readAllMessages } from '../messages/conversation';
import { balanceOf, lockPayer } from '../payments/ledger';
import { readAccounts } from '../payments/ride-account';
import { readAdjustments } from '../payments/ride-adjustments';
import { readRideMoney } from '../payments/ride-money';
import { billableOf, correctableUpTo } from '../rides/billable';
import { openFlags } from '../rides/flags';
import { positionAt } from '../rides/measure-trip';
import { fareFacts } from '../rides/receipt';
import { findRide } from '../rides/ride-rows';
import { viewRide } from '../rides/ride-view';
import { readRideReports } from '../safety/report-view';
import { readTrack } from '../tracking/ping-storage';
import type { BackOfficeDeps } from './deps';

async function readStanding(db: Db, ride: RideRow, refundable: number): Promise<RideStanding> {
  return {
    driverId: ride.driverId,
    flags: (await openFlags(db, [ride.id])).map(({ flag }) => flag),
    refundable,
    billable: billableOf(ride)?.amount ?? null,
    riderBalanceDue: await balanceOf(db, 'rider', ride.riderId),
  };
}

/** For a locked ride. It also locks the rider's money. */
export async function assertRideSeen(tx: Tx, ride: RideRow, seen: string | undefined): Promise<void> {
  if (seen === undefined) return;
  await lockPayer(tx, ride.riderId);
  const { refundable } = await readRideMoney(tx.db, ride.id);
  assertSeen(seen, revisionOf.ride({ ride, ...(await readStanding(tx.db, ride, refundable)) }));
}

async function readVehicle(ctx: BackOfficeDeps, ride: RideRow): Promise<RideRecord['vehicle']> {
  const now = ctx.clock.now();
  const position = hasDriver(ride.status) && (await positionAt(ctx, ctx.db, ride, now));
  if (!position) return null;
  const track = await readTrack(ctx.db, ride, ride.acceptedAt ?? now, position.at);
  const trail = encodeLine([...track.filter((fix) => ctx.city.contains(fix)), position]);
  return { lat: position.lat, lng: position.lng, at: position.at, trail };
}

export async function readRideRecord(ctx: BackOfficeDeps, rideId: string): Promise<RideRecord> {
  const { db } = ctx;
  const ride = await findRide(db, rideId);
  const { summary, refundable, payments } = await readRideMoney(db, rideId);
  return {
    ride: await viewRide(ctx, ride, 'operator'),
    ...fareFacts(ride),
    riderId: ride.riderId,
    ...(await readStanding(db, ride, refundable)),
    payment: summary,
    payments,
    account: (await readAccounts(db, [ride]))[0],
    adjustments: await readAdjustments(db, rideId),
    firstPickup: firstPickupOf(ride),
    correctableUpTo: await correctableUpTo(db, ride),
    vehicle: await readVehicle(ctx, ride),
    reports: await readRideReports(db, rideId),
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
