import { isActive } from '@ride/contract';
import { type Placeholders, precompiled, precompiledInsert } from '../../database/precompiled';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';
import { countTrip } from '../drivers/profiles';
import type { RideOutcome } from '../payments/ride-payments';
import { countRide } from '../totals/count';
import { toLiveRide } from '../tracking/live-rides';
import type { RidesDeps } from './deps';
import { readPeople, toRide } from './ride-view';

export type RidePatch = Partial<Omit<RideRow, 'id' | 'version'>>;

export interface RideEvent {
  event: string;
  /** For operators. It outlives an account's deletion, so it holds nothing personal. */
  detail?: string;
  actorId?: string;
  tapKey?: string;
  requestDigest?: string;
}

/** The columns of a ride that is not searching. */
export const notSearching = { searchEndsAt: null, dueAt: null, offeredDriverId: null } as const;

const updateRide = precompiled(
  (db, { id, ...change }: Placeholders<RidePatch & Pick<RideRow, 'id' | 'version'>>) =>
    db.updateTable('rides').set(change).where('id', '=', id),
);
const insertEvents = precompiledInsert('ride_events');

async function update(tx: Tx, ride: RideRow, patch: RidePatch): Promise<RideRow> {
  const change = { ...patch, version: ride.version + 1 };
  await updateRide(tx.db, { id: ride.id, ...change });
  return { ...ride, ...change };
}

/** After the commit, updates every server's memory. This one also sends the route and goes on with the search. */
function propagate(ctx: RidesDeps, tx: Tx, ride: RideRow, before: RideRow | null): void {
  tx.afterCommit(() => {
    ctx.liveRides.update(toLiveRide(ride));
    if (isActive(ride.status)) ctx.tracker.announceLeg(ride.id);
    ctx.dispatcher.afterChange(ride, before);
  });
}

/** Writes the timeline, and tells both sides once the transaction commits. */
export async function announceRide(
  ctx: RidesDeps,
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
      if (userId) ctx.realtime.toUser(userId, 'ride.status', toRide(ctx, ride, side, people));
    }
  });
  propagate(ctx, tx, ride, before);
}

/** Changes a ride that `tx` has locked. */
export async function changeRide(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  patch: RidePatch,
  event: RideEvent,
): Promise<RideRow> {
  const changed = await update(tx, ride, patch);
  await announceRide(ctx, tx, changed, ride, event);
  return changed;
}

/** The same, with no timeline and no `ride.status`: for offers and messages, which have events of their own. */
export async function changeQuietly(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  patch: RidePatch,
): Promise<RideRow> {
  const changed = await update(tx, ride, patch);
  propagate(ctx, tx, changed, ride);
  return changed;
}

/** Changes a locked ride that has ended, and tells nobody: news of it would only disturb both sides. */
export async function changeEndedRide(tx: Tx, ride: RideRow, patch: RidePatch): Promise<void> {
  await tx.db.updateTable('rides').set(patch).where('id', '=', ride.id).execute();
}

/** The one way a ride ends, so that its money is always settled with it. */
export async function endRide(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  outcome: RideOutcome,
  patch: RidePatch,
  event: RideEvent,
): Promise<RideRow> {
  if (outcome.kind === 'completed' && ride.driverId) await countTrip(tx.db, ride.driverId);
  const { balanceCollected } = await ctx.payments.recordOutcome(tx, ride, outcome);
  const ended = await changeRide(
    ctx,
    tx,
    ride,
    { ...patch, ...notSearching, balanceDue: balanceCollected },
    event,
  );
  await countRide(tx.db, { rideId: ride.id });
  return ended;
}
