import { limits, statusAfter, tryPin } from '@ride/contract';
import type { Handler } from '../feature';
import { changeRide } from './change-ride';
import { isRecent, positionAt } from './measure-trip';
import { assertSide, pickupOf } from './ride-rows';
import { applyTap, checkAtStop, type StopCheck } from './taps';

const atPickup: StopCheck = {
  withinM: limits.farFromPickupM,
  refusal: 'far_from_pickup',
  flag: 'far_arrival',
};

export const markArrived: Handler<'markArrived'> = async (ctx, tap, user) => {
  await ctx.pingLog.gather(user.id);
  return applyTap(ctx, tap, user.id, async (scope) => {
    const { tx, ride, side, by } = scope;
    assertSide(side, 'driver');
    const status = statusAfter(ride.status, 'arrive');
    const now = ctx.clock.now();
    const position = await positionAt(ctx, tx.db, ride, now - tap.tapAgeMs);
    await checkAtStop(ctx, scope, atPickup, { position, stop: pickupOf(ride), confirmed: tap.confirmed });
    return changeRide(ctx, tx, ride, { status, arrivedAt: now }, { event: status, ...by });
  });
};

export const startTrip: Handler<'startTrip'> = (ctx, tap, user) =>
  applyTap(ctx, tap, user.id, async ({ tx, ride, side, by }) => {
    assertSide(side, 'driver');
    const status = statusAfter(ride.status, 'start');
    const now = ctx.clock.now();
    const { guard, refusal } = tryPin(ride, tap.pin === ride.pin, now);
    if (refusal) {
      const wasLocked = guard.pinLockedUntil !== null && guard.pinLockedUntil === ride.pinLockedUntil;
      if (!wasLocked) await changeRide(ctx, tx, ride, guard, { event: refusal, ...by });
      return refusal;
    }
    const position = await positionAt(ctx, tx.db, ride, now);
    const start = position && isRecent(position, now) ? position : pickupOf(ride);
    const patch = { ...guard, status, startedAt: now, startLat: start.lat, startLng: start.lng };
    return changeRide(ctx, tx, ride, patch, { event: status, ...by });
  });
