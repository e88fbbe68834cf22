import { Refusal } from '@ride/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import { transact, type Tx } from '../../database/transact';
import type { Erasure } from '../accounts/erasures';
import { mentionBlanker } from '../accounts/mentions';
import { blankMentionsInComments } from './blank-mentions';
import { allRidesOf } from './history';
import { findActiveRide } from './ride-rows';

const RIDES_AT_ONCE = 20;

/** To two decimals, about a kilometre. */
const coarse = (column: string): RawBuilder<number> => sql`round(${sql.ref(column)} * 100) / 100`;

export async function refuseDuringRide(_ctx: Context, { db }: Tx, userId: string): Promise<void> {
  if (await findActiveRide(db, userId)) throw new Refusal('ride_active');
}

/** Amounts stay for accounting. What says where the user went, or what they drove, goes. */
export async function* eraseRides(ctx: Context, { userId, identity }: Erasure): AsyncGenerator<void> {
  const area = ctx.city.info.name;
  const blank = mentionBlanker(identity, ctx.city.info.country);
  const erased = {
    riderId: {
      pickupAddress: area,
      pickupLat: coarse('pickupLat'),
      pickupLng: coarse('pickupLng'),
      dropoffAddress: area,
      dropoffLat: coarse('dropoffLat'),
      dropoffLng: coarse('dropoffLng'),
      plannedPolyline: '',
      actualPolyline: null,
      startLat: null,
      startLng: null,
      cardBrand: null,
      cardLast4: null,
      riderShareToken: null,
      driverShareToken: null,
    },
    driverId: { driverMake: null, driverPlate: null, driverPhotoId: null, driverShareToken: null },
  };
  for await (const { role, rideIds } of allRidesOf(ctx.db, userId, RIDES_AT_ONCE)) {
    await transact(ctx, async ({ db }) => {
      await blankMentionsInComments(db, rideIds, blank);
      if (role === 'formerDriverId') return;
      await db.updateTable('rides').set(erased[role]).where('id', 'in', rideIds).execute();
      await db
        .updateTable('ratings')
        .set({ comment: null })
        .where('fromUserId', '=', userId)
        .where('rideId', 'in', rideIds)
        .execute();
    });
    yield;
  }
}
