import { limits, statusAfter, tryPin } from '@ride/contract';
import type { Handler } from '../../core/feature';
import { changeRide } from './change-ride';
import type { RidesDeps } from './deps';
import { isRecent, positionAt } from './measure-trip';
import { assertSide, pickupOf } from './ride-rows';
import { applyTap, checkAtStop, type StopCheck } from './taps';

const atPickup: StopCheck = {
  withinM: limits.farFromPickupM,
  refusal: 'far_from_pickup',
  flag: 'far_arrival',
};

export const markArrived: Handler<'markArrived', RidesDeps> = async (ctx, tap, user) => {
  const tappedAt = ctx.clock.now() - tap.tapAgeMs;
  return applyTap(ctx, tap, user.id, async (scope) => {
    const { tx, ride, side, by } = scope;
    assertSide(side, 'driver');
    const status = statusAfter(ride.status, 'arrive');
    const at = Math.max(tappedAt, ride.acceptedAt ?? tappedAt);
    const position = await positionAt(ctx, tx.db, ride, at);
    await checkAtStop(ctx, scope, atPickup, { position, stop: pickupOf(ride), confirmed: tap.confirmed });
    return changeRide(ctx, tx, ride, { status, arrivedAt: at }, { event: status, ...by });
  });
};

export const startTrip: Handler<'startTrip', RidesDeps> = async (ctx, tap, user) => {
  const tappedAt = ctx.clock.now() - tap.tapAgeMs;
  return applyTap(ctx, tap, user.id, async ({ tx, ride, side, by }) => {
    assertSide(side, 'driver');
    const status = statusAfter(ride.status, 'start');
    // The PIN lockout uses the server's time, or a false `tapAgeMs` would get around it.
    const { guard, refusal } = tryPin(ride, tap.pin === ride.pin, ctx.clock.now());
    if (refusal) {
      const wasLocked = guard.pinLockedUntil !== null && guard.pinLockedUntil === ride.pinLockedUntil;
      if (!wasLocked) await changeRide(ctx, tx, ride, guard, { event: refusal, ...by });
      return refusal;
    }
    const at = Math.max(tappedAt, ride.arrivedAt ?? tappedAt);
    const position = await positionAt(ctx, tx.db, ride, at);
    const start = position && isRecent(position, at) ? position : pickupOf(ride);
    const patch = { ...guard, status, startedAt: at, startLat: start.lat, startLng: start.lng };
    return changeRide(ctx, tx, ride, patch, { event: status, ...by });
  });
};
