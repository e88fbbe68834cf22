import { afterArrive, afterStart } from '@ride/contract';
import type { Handler } from '../../core/feature';
import { changeRide } from './change-ride';
import { dateStart } from './date-start';
import type { RidesDeps } from './deps';
import { raiseFlag } from './flags';
import { positionAt } from './measure-trip';
import { assertSide, pickupOf } from './ride-rows';
import { applyTap, checkAtStop, timeOfTap } from './taps';

export const markArrived: Handler<'markArrived', RidesDeps> = async (ctx, tap, user) => {
  const tappedAt = timeOfTap(tap, ctx.clock.now());
  return applyTap(ctx, { ...tap, asks: ['arrive'] }, user.id, async (scope) => {
    const { tx, ride, side, by } = scope;
    assertSide(side, 'driver');
    const change = afterArrive(ride, tappedAt);
    const position = await positionAt(ctx, tx.db, ride, change.arrivedAt);
    await checkAtStop(ctx, scope, 'pickup', { position, stop: pickupOf(ride), confirmed: tap.confirmed });
    return changeRide(ctx, tx, ride, change, { event: change.status, ...by });
  });
};

export const startTrip: Handler<'startTrip', RidesDeps> = async (ctx, tap, user) => {
  const tappedAt = timeOfTap(tap, ctx.clock.now());
  return applyTap(ctx, { ...tap, asks: ['start', tap.pin] }, user.id, async ({ tx, ride, side, by }) => {
    assertSide(side, 'driver');
    const { change, refusal } = afterStart(ride, tap.pin, tappedAt, ctx.clock.now());
    if (refusal !== null) {
      if (change) await changeRide(ctx, tx, ride, change, { event: refusal, ...by });
      return refusal;
    }
    const { at, position, isDoubtful } = await dateStart(ctx, tx.db, ride, change.startedAt);
    if (isDoubtful) await raiseFlag(ctx, tx, ride.id, 'doubtful_start');
    const patch = { ...change, startedAt: at, startLat: position.lat, startLng: position.lng };
    return changeRide(ctx, tx, ride, patch, { event: change.status, ...by });
  });
};
