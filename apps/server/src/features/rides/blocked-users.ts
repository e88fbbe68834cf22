import { isActive } from '@ride/contract';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { isBlocked } from '../accounts/users';
import { cancel, dropDriver } from './cancel-ride';
import { lockRide, rideIsActive } from './ride-rows';

/**
 * A blocked account can't go on with its ride, so the other side is let go, free.
 * A trip that has started is left for its driver or an operator to end.
 */
export async function releaseIfBlocked(ctx: Context, userId: string): Promise<void> {
  const live = ctx.liveRides.of(userId);
  if (!live || !(await isBlocked(ctx.db, userId))) return;
  await transact(ctx, async (tx) => {
    const ride = await lockRide(tx, live.id);
    if (!isActive(ride.status) || ride.status === 'in_progress') return;
    const how = { by: 'operator', reason: null, source: {} } as const;
    if (ride.riderId === userId) await cancel(ctx, tx, ride, { ...how, fee: 0 });
    if (ride.driverId === userId) await dropDriver(ctx, tx, ride, how);
  });
}

/** For when the message about a block was lost. */
export async function releaseAllBlocked(ctx: Context): Promise<void> {
  const blocked = await ctx.db
    .selectFrom('rides')
    .innerJoin('users', (join) =>
      join.on((eb) => eb('users.id', 'in', [eb.ref('riderId'), eb.ref('driverId')])),
    )
    .select('users.id')
    .where(rideIsActive)
    .where('blockedAt', 'is not', null)
    .execute();
  for (const { id } of blocked) await releaseIfBlocked(ctx, id);
}
