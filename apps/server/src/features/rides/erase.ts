import { Refusal } from '@ride/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Erasure } from '../../core/erasure';
import { transact, type Tx } from '../../database/transact';
import { allRidesOf, findActiveRide } from '../../shared/ride-queries';
import { mentionRedactor } from '../accounts/mentions';
import type { RidesDeps } from './deps';
import { redactComments } from './redact-comments';

const RIDES_AT_ONCE = 20;

/** To two decimals, about a kilometre. */
const coarse = (column: string): RawBuilder<number> => sql`round(${sql.ref(column)} * 100) / 100`;

export async function refuseDuringRide(_ctx: RidesDeps, { db }: Tx, userId: string): Promise<void> {
  if (await findActiveRide(db, userId)) throw new Refusal('ride_active');
}

/** Amounts stay for accounting. What says where the user went, or what they drove, goes. */
export async function* eraseRides(ctx: RidesDeps, { userId, identity }: Erasure): AsyncGenerator<void> {
  const area = ctx.city.info.name;
  const redact = mentionRedactor(identity, ctx.city.info.country);
  const erased = {
    riderId: {
      pickupAddress: area,
      pickupLat: coarse('pickupLat'),
      pickupLng: coarse('pickupLng'),
      dropoffAddress: area,
      dropoffLat: coarse('dropoffLat'),
      dropoffLng: coarse('dropoffLng'),
      firstPickupAddress: null,
      firstPickupLat: null,
      firstPickupLng: null,
      note: null,
      plannedPolyline: '',
      actualPolyline: null,
      startLat: null,
      startLng: null,
      phoneHash: null,
      cardBrand: null,
      cardLast4: null,
      riderShareToken: null,
      driverShareToken: null,
    },
    driverId: {
      driverMake: null,
      driverPlate: null,
      driverColour: null,
      driverPhotoId: null,
      driverShareToken: null,
    },
  };
  for await (const { role, rideIds } of allRidesOf(ctx.db, userId, RIDES_AT_ONCE)) {
    await transact(ctx, async ({ db }) => {
      await redactComments(db, rideIds, redact);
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
