import type { Snapshot } from '@ride/contract';
import { findRideOrOffer } from '../../shared/ride-queries';
import { findDriverProfile } from '../drivers/profiles';
import type { RidesDeps } from './deps';
import { findOffer } from './dispatch/offer-view';
import { sideOf } from './ride-rows';
import { viewRide } from './ride-view';

const MAX_READS = 3;

export type RideOrOffer = Pick<Snapshot, 'ride' | 'offer'>;

export async function readRideOrOffer(ctx: RidesDeps, userId: string): Promise<RideOrOffer> {
  const ride = await findRideOrOffer(ctx.db, userId);
  if (!ride) return { ride: null, offer: null };
  if (ride.offeredDriverId === userId) return { ride: null, offer: await findOffer(ctx, ride) };
  return { ride: await viewRide(ctx, ride, sideOf(ride, userId)), offer: null };
}

/** Reads again if an event went out meanwhile, which the older snapshot would otherwise undo. */
export async function takeSnapshot(ctx: RidesDeps, userId: string, reads = 1): Promise<Snapshot> {
  const before = ctx.liveRides.of(userId);
  const { ride, offer } = await readRideOrOffer(ctx, userId);
  const driverProfile = await findDriverProfile(ctx.db, userId);
  if (ctx.liveRides.of(userId) !== before && reads < MAX_READS) return takeSnapshot(ctx, userId, reads + 1);
  const whereabouts = ride?.driver ? ctx.tracker.whereIs(ride.id) : { route: null, location: null };
  return { serverTime: ctx.clock.now(), ride, ...whereabouts, offer, driverProfile };
}
