import { isActive, Refusal, type SharedTrip } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import { transact, type Tx } from '../../database/transact';
import { changeEndedRide, changeRide } from '../rides/change-ride';
import { lockRide, sideOf } from '../rides/ride-rows';
import { viewRide } from '../rides/ride-view';
import { hasLinkExpired, tokenColumns, tripLinkOf } from '../rides/trip-link';
import type { SafetyDeps } from './deps';

/** The user's link to a locked ride, made if need be. Null once their part in the ride is over. */
export async function openLink(
  ctx: SafetyDeps,
  tx: Tx,
  ride: RideRow,
  userId: string,
): Promise<string | null> {
  const side = sideOf(ride, userId);
  if (side === 'former_driver' || !isActive(ride.status)) return null;
  const column = tokenColumns[side];
  const event = { event: 'shared', detail: side, actorId: userId };
  const shared = ride[column]
    ? ride
    : await changeRide(ctx, tx, ride, { [column]: ctx.random.token() }, event);
  return tripLinkOf(ctx, shared, side);
}

export function revokeLink(ctx: SafetyDeps, rideId: string, userId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    const side = sideOf(ride, userId);
    if (side === 'former_driver' || !ride[tokenColumns[side]]) return;
    const patch = { [tokenColumns[side]]: null };
    if (!isActive(ride.status)) await changeEndedRide(tx, ride, patch);
    else await changeRide(ctx, tx, ride, patch, { event: 'unshared', detail: side, actorId: userId });
  });
}

export async function readSharedTrip(ctx: SafetyDeps, token: string): Promise<SharedTrip> {
  const row = await ctx.db
    .selectFrom('rides')
    .selectAll()
    .where((eb) => eb.or([eb('riderShareToken', '=', token), eb('driverShareToken', '=', token)]))
    .executeTakeFirst();
  if (!row || hasLinkExpired(row, ctx.clock.now())) throw new Refusal('not_found');

  const { serverTime, status, vehicleType, rider, driver, pickup, dropoff } = await viewRide(
    ctx,
    row,
    'operator',
  );
  const lasting = {
    serverTime,
    status,
    vehicleType,
    riderName: rider.name,
    driver: driver && {
      name: driver.name,
      ratingAvg: driver.ratingAvg,
      make: driver.make,
      plate: driver.plate,
    },
  };
  if (!isActive(status)) return { ...lasting, pickup: null, dropoff: null, route: null, location: null };
  const { route, location } = ctx.tracker.whereIs(row.id);
  return {
    ...lasting,
    pickup,
    dropoff,
    route: route && withoutRideId(route),
    location: location && withoutRideId(location),
  };
}

function withoutRideId<Part extends { rideId: string }>({ rideId, ...rest }: Part): Omit<Part, 'rideId'> {
  return rest;
}
