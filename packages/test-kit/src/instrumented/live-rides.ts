import { randomUUID } from 'node:crypto';
import type { Context } from '@ride/server';
import { receivePing } from '../../../../apps/server/src/features/presence/pings';
import type { Pair } from '../cities';
import { directUser } from '../direct-server';
import { fixAt } from '../fix-at';
import { personId } from './clone-people';

export interface LiveRidesPlan {
  liveRides: number;
  idleDrivers: number;
  trips: Pair[];
}

/** A ping from each working driver, so that none is taken offline. */
export async function pingAllDrivers(ctx: Context): Promise<void> {
  await Promise.all(Array.from(ctx.fleet.all(), (driver) => receivePing(ctx, { fixes: [] }, driver)));
}

/** Puts some of the cloned people on rides, and more of the drivers online. They have no sockets. */
export async function seedLiveRides(
  ctx: Context,
  { liveRides, idleDrivers, trips }: LiveRidesPlan,
): Promise<void> {
  const drivers = await ctx.db
    .selectFrom('driver_profiles')
    .select('userId')
    .where('status', '=', 'approved')
    .where('plate', 'like', 'C %')
    .limit(liveRides + idleDrivers)
    .execute();
  if (drivers.length < liveRides + idleDrivers) throw new Error('The history has too few drivers.');

  for (const [index, { userId }] of drivers.entries()) {
    const { from, to } = trips[index % trips.length];
    const driver = directUser(ctx, userId);
    await driver.call('goOnline', { fix: fixAt(from) });
    if (index >= liveRides) continue;
    const rider = directUser(ctx, personId('rider', index));
    const [pickup, dropoff] = [from, to].map((point) => ({ ...point, address: 'A street' }));
    const { id: quoteId } = await rider.call('createQuote', { pickup, dropoff });
    const payment = { method: 'cash' } as const;
    await rider.call('bookRide', { quoteId, vehicleType: 'car', payment, key: randomUUID() });
    await ctx.clock.idle();
    const { offer } = await driver.call('getSnapshot', {});
    if (!offer) throw new Error('A driver of the crowd got no offer.');
    await driver.call('acceptOffer', { offerId: offer.id });
  }
}
