import { Refusal } from '@ride/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context';
import type { Tx } from '../../database/transact';
import { findActiveRide } from './ride-rows';

/** To two decimals, about a kilometre. */
const coarse = (column: string): RawBuilder<number> => sql`round(${sql.ref(column)} * 100) / 100`;

/** Amounts stay for accounting. What says where the user went, or what they drove, goes. */
export async function eraseRides(ctx: Context, { db }: Tx, userId: string): Promise<void> {
  if (await findActiveRide(db, userId)) throw new Refusal('ride_active');
  const area = ctx.city.info.name;
  await db
    .updateTable('rides')
    .set({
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
    })
    .where('riderId', '=', userId)
    .execute();
  await db
    .updateTable('rides')
    .set({ driverMake: null, driverPlate: null, driverPhotoId: null, driverShareToken: null })
    .where('driverId', '=', userId)
    .execute();
  await db.updateTable('ratings').set({ comment: null }).where('fromUserId', '=', userId).execute();
}
