import { type LatLng, limits, metresBetween, timing } from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { RideRow } from '../../database/tables/rides';
import { readTrack, type StoredFix } from '../tracking/ping-storage';
import type { RidesDeps } from './deps';
import { isRecent, positionAt } from './measure-trip';
import { pickupOf } from './ride-rows';

/** A vehicle this far from where it stood has driven off. */
const LEFT_M = 75;
/** Slow, so that the moment of leaving is never put too late. */
const SLOW_M_PER_S = 4;
/** The standing that a late Start may bill. After a wrong PIN it is short, or one would start the meter early. */
const STANDING_MS = { usual: timing.tapQueueMs, afterWrongPin: 15_000 };
/** Taking more than this off a trip changes its fare enough for an operator to look. */
const NOTABLE_CUT_MS = 45_000;

export interface TripStart {
  at: number;
  position: LatLng;
  /** The track does not bear out the tap. */
  isDoubtful: boolean;
}

async function positionOrPickup(ctx: RidesDeps, db: Db, ride: RideRow, at: number): Promise<LatLng> {
  const position = await positionAt(ctx, db, ride, at);
  return position && isRecent(position, at) ? position : pickupOf(ride);
}

/** When the vehicle left `start`, and whether it came back, as when the rider was not yet on board. */
function findDeparture(start: LatLng, track: StoredFix[]): { at: number; cameBack: boolean } | null {
  const isBeyond = (fix: StoredFix, metres: number): boolean =>
    metresBetween(start, fix) - fix.accuracyM > metres;
  const left = track.find((fix) => isBeyond(fix, LEFT_M));
  if (!left) return null;
  const far = track.find((fix) => isBeyond(fix, limits.farFromPickupM));
  return {
    at: left.at - Math.round((1000 * metresBetween(start, left)) / SLOW_M_PER_S),
    cameBack: track.some((fix) => far && fix.at > far.at && metresBetween(start, fix) < LEFT_M / 2),
  };
}

/** A Start counts from its first tap, however late it comes, but bills only so much standing before the drive. */
export async function dateStart(ctx: RidesDeps, db: Db, ride: RideRow, tappedAt: number): Promise<TripStart> {
  const now = ctx.clock.now();
  const position = await positionOrPickup(ctx, db, ride, tappedAt);
  const isFar = metresBetween(position, pickupOf(ride)) > limits.farFromPickupM;
  if (now - tappedAt <= STANDING_MS.afterWrongPin) return { at: tappedAt, position, isDoubtful: isFar };

  const departure = findDeparture(position, await readTrack(db, ride, tappedAt, now));
  const hadWrongPin = ride.pinAttemptsLeft < limits.pinAttempts || ride.pinLockedUntil !== null;
  const at = Math.max(
    tappedAt,
    (departure?.at ?? now) - STANDING_MS[hadWrongPin ? 'afterWrongPin' : 'usual'],
  );
  return {
    at,
    position,
    isDoubtful: isFar || at - tappedAt > NOTABLE_CUT_MS || departure?.cameBack === true,
  };
}
