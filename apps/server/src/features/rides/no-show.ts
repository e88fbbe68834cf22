import { isActive, noShowFrom, Refusal, timing } from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { Db } from '../../database/open-database';
import type { RideRow } from '../../database/tables/rides';
import { transact } from '../../database/transact';
import { changeRide } from './change-ride';
import type { RidesDeps } from './deps';
import { isAtPickup } from './fee-review';
import { assertSide, lockRide, sideOf } from './ride-rows';
import { noShowOf, viewRide } from './ride-view';

/** Arrived may have been tapped anywhere, so the track must show the driver at the pickup through the wait. */
export async function assertWaitedAtPickup(
  ctx: RidesDeps,
  db: Db,
  ride: RideRow,
  tappedAt: number,
): Promise<void> {
  if (tappedAt < (noShowFrom(ride) ?? Infinity)) throw new Refusal('no_show_too_soon');
  for (const share of [1, 0.5, 0]) {
    if (!(await isAtPickup(ctx, db, ride, tappedAt - share * timing.noShowWaitMs)))
      throw new Refusal('no_show_too_soon');
  }
}

export const keepRide: Handler<'keepRide', RidesDeps> = async (ctx, { rideId }, user) => {
  const kept = await transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    assertSide(sideOf(ride, user.id), 'rider');
    if (!isActive(ride.status)) throw new Refusal('ride_ended');
    if (noShowOf(ride) !== 'unanswered') return ride;
    return changeRide(
      ctx,
      tx,
      ride,
      { stillWantedAt: ctx.clock.now() },
      { event: 'still_wanted', actorId: user.id },
    );
  });
  return viewRide(ctx, kept, 'rider');
};
