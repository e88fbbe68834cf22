import { createHash } from 'node:crypto';
import formbody from '@fastify/formbody';
import { hasDriver, Refusal, toE164 } from '@ride/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { assertBearer } from '../../http/guard';
import { parseInput } from '../../http/parse-input';
import { findActiveRide } from '../../shared/ride-queries';
import { findRide, sideOf } from '../rides/ride-rows';
import type { SafetyDeps } from './deps';

const CALL_HOOK_PATH = '/hooks/calls';
const callSchema = z.object({ from: z.string('required').max(40), to: z.string('required').max(40) });

/** A ride keeps one number for both sides, so that a missed call can be returned. Nothing is stored. */
function proxyNumberOf({ config: { callNumbers } }: SafetyDeps, rideId: string): string | undefined {
  const spread = createHash('sha256').update(rideId).digest().readUInt32BE();
  return callNumbers?.[spread % callNumbers.length];
}

export async function findCallRoute(ctx: SafetyDeps, rideId: string, userId: string): Promise<string> {
  const ride = await findRide(ctx.db, rideId);
  const number = proxyNumberOf(ctx, rideId);
  if (sideOf(ride, userId) === 'former_driver' || !hasDriver(ride.status) || !number) {
    throw new Refusal('call_unavailable');
  }
  return number;
}

async function phoneToConnect(ctx: SafetyDeps, from: string, dialled: string): Promise<string | null> {
  const callers = await ctx.db.selectFrom('users').select('id').where('phone', '=', from).execute();
  const others: string[] = [];
  for (const { id } of callers) {
    const ride = await findActiveRide(ctx.db, id);
    if (!ride?.driverId || !hasDriver(ride.status) || proxyNumberOf(ctx, ride.id) !== dialled) continue;
    others.push(ride.riderId === id ? ride.driverId : ride.riderId);
  }
  // Two accounts can name the same phone. Better no call than one to a stranger.
  if (others.length !== 1) return null;
  const other = ctx.db.selectFrom('users').select('phone').where('id', '=', others[0]);
  return (await other.executeTakeFirstOrThrow()).phone;
}

/** The operator's phone system asks here whom an incoming call is for. */
export async function serveCallHook(app: FastifyInstance, ctx: SafetyDeps): Promise<void> {
  const { callHookToken } = ctx.config;
  if (!callHookToken) return;
  await app.register(formbody);
  app.post(CALL_HOOK_PATH, { onRequest: app.guard('public') }, async (request) => {
    assertBearer(request.headers, callHookToken);
    const call = parseInput(callSchema, request.body);
    const [from, callerId] = [call.from, call.to].map((typed) => toE164(typed, ctx.city.info.country));
    const connectTo = from && callerId && (await phoneToConnect(ctx, from, callerId));
    if (!connectTo) throw new Refusal('call_unavailable');
    return { connectTo, callerId };
  });
}
