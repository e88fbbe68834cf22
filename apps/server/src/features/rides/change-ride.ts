import { isActive } from '@ride/contract';
import type { Context } from '../../context';
import { precompiled, precompiledInsert } from '../../database/precompiled';
import type { Tx } from '../../database/transact';
import type { RideOutcome } from '../payments/ride-payments';
import { toLiveRide } from './live-rides';
import { readPeople, toRide } from './ride-view';
import type { RideRow } from './tables';

export type RidePatch = Partial<Omit<RideRow, 'id' | 'version'>>;

export interface RideEvent {
  event: string;
  /** For operators. It outlives an account's deletion, so it holds nothing personal. */
  detail?: string;
  actorId?: string;
  tapKey?: string;
}

/** The columns of a ride that is not searching. */
export const searchOver = { searchEndsAt: null, dueAt: null, offeredDriverId: null } as const;

const updateRide = precompiled((db, { id, ...change }: RidePatch & Pick<RideRow, 'id' | 'version'>) =>
  db.updateTable('rides').set(change).where('id', '=', id),
);
const insertEvents = precompiledInsert('ride_events');

async function update(tx: Tx, ride: RideRow, patch: RidePatch): Promise<RideRow> {
  const change = { ...patch, version: ride.version + 1 };
  await updateRide(tx.db, { id: ride.id, ...change });
  return { ...ride, ...change };
}

/** Every server learns of the change. This one also takes the next step. */
function spread(ctx: Context, tx: Tx, ride: RideRow, before: RideRow | null): void {
  tx.afterCommit(() => {
    ctx.bus.publish('ride.changed', toLiveRide(ride));
    if (isActive(ride.status)) ctx.tracker.announceLeg(ride.id);
    ctx.dispatcher.follow(ride, before);
  });
}

/** Writes the timeline, and tells both sides once the transaction commits. */
export async function announceRide(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  before: RideRow | null,
  event: RideEvent,
): Promise<void> {
  await insertEvents(tx.db, [{ rideId: ride.id, at: ctx.clock.now(), ...event }]);
  const people = await readPeople(tx.db, ride);
  const justLeft = before?.formerDriverId === null ? ride.formerDriverId : null;
  const audience = [
    [ride.riderId, 'rider'],
    [ride.driverId, 'driver'],
    [justLeft, 'former_driver'],
  ] as const;
  tx.afterCommit(() => {
    for (const [userId, side] of audience) {
      if (userId) ctx.realtime.toUser(userId, 'ride.status', toRide(ride, side, people, ctx.clock.now()));
    }
  });
  spread(ctx, tx, ride, before);
}

/** Changes a ride that `tx` has locked. */
export async function changeRide(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  patch: RidePatch,
  event: RideEvent,
): Promise<RideRow> {
  const changed = await update(tx, ride, patch);
  await announceRide(ctx, tx, changed, ride, event);
  return changed;
}

/** The same, for what the rider is not shown: offers coming and going. */
export async function changeSearch(ctx: Context, tx: Tx, ride: RideRow, patch: RidePatch): Promise<RideRow> {
  const changed = await update(tx, ride, patch);
  spread(ctx, tx, changed, ride);
  return changed;
}

/** The one way a ride ends, so that its money is always settled with it. */
export async function endRide(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  outcome: RideOutcome,
  patch: RidePatch,
  event: RideEvent,
): Promise<RideRow> {
  const { balanceCollected } = await ctx.payments.recordOutcome(tx, ride, outcome);
  return changeRide(ctx, tx, ride, { ...patch, ...searchOver, balanceDue: balanceCollected }, event);
}
