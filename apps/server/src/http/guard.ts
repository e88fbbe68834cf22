import { timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { normalizeIP } from '@fastify/rate-limit';
import { Refusal, type RouteAccess } from '@ride/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { anonymous, assertAccess, type Caller } from '../runtime/caller';
import { hashToken } from '../runtime/hash-token';
import type { HttpDeps } from './deps';
import { isCrossOrigin } from './same-origin';
import { requestRates } from './server-limits';

type RequestCheck = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

declare module 'fastify' {
  interface FastifyInstance {
    /** An `onRequest` hook that checks access and the rate, and sets `request.user`. */
    guard(access: RouteAccess, perMinute?: number, routeName?: string): RequestCheck;
  }
  interface FastifyRequest {
    user: Caller;
  }
}

export function bearerToken({ authorization }: IncomingHttpHeaders): string | undefined {
  return authorization?.slice(0, 7).toLowerCase() === 'bearer ' ? authorization.slice(7) : undefined;
}

/** For a token from the settings. Hashes are compared, so the time taken says nothing of it. */
export function assertBearer(headers: IncomingHttpHeaders, token: string): void {
  const [given, expected] = [bearerToken(headers) ?? '', token].map((text) => Buffer.from(hashToken(text)));
  if (!timingSafeEqual(given, expected)) throw new Refusal('forbidden');
}

export async function identifyByCookie(ctx: HttpDeps, headers: IncomingHttpHeaders): Promise<Caller> {
  if (!headers.cookie) throw new Refusal('signed_out');
  if (isCrossOrigin(headers, ctx.site.origin)) throw new Refusal('forbidden');
  return ctx.access.byCookie(headers.cookie);
}

/** The route's pattern, not its address, which may hold a token or what someone searched for. */
export const routeOf = (request: FastifyRequest): string => `${request.method} ${request.routeOptions.url}`;

export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/** The counters' windows end by the machine's clock. One that was set back would hold them open, so it starts new ones. */
const minutesClockWasSet = (): number =>
  Math.round((Date.now() - performance.timeOrigin - performance.now()) / 60_000);

/** Counts requests by `keyOf`. In Redis all counters share their keys, so each key starts with `name`. */
export function rateCheck(
  app: FastifyInstance,
  name: string,
  perMinute: number,
  keyOf: (request: FastifyRequest) => string,
): RequestCheck {
  const count = app.createRateLimit({
    max: perMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => `${name} ${minutesClockWasSet()} ${keyOf(request)}`,
  });
  return async (request, reply) => {
    const state = await count(request);
    if (state.isAllowed || !state.isExceeded) return;
    reply.header('retry-after', state.ttlInSeconds);
    throw new Refusal('too_many_requests');
  };
}

export function addGuard(app: FastifyInstance, ctx: HttpDeps): void {
  app.decorateRequest('user');
  app.decorate('guard', (access: RouteAccess, perMinute?: number, routeName?: string): RequestCheck => {
    const checkRate =
      access === 'public'
        ? rateCheck(
            app,
            'address',
            perMinute ?? requestRates.perAddress,
            (request) => `${routeOf(request)} ${addressOf(request)}`,
          )
        : rateCheck(
            app,
            'user',
            perMinute ?? requestRates.perUser,
            (request) => `${routeOf(request)} ${request.user.id}`,
          );
    return async (request, reply) => {
      if (access === 'public') {
        request.user = anonymous;
      } else {
        const token = bearerToken(request.headers);
        request.user = await (token ? ctx.access.byToken(token) : identifyByCookie(ctx, request.headers));
        assertAccess(access, request.user, routeName);
      }
      if (ctx.config.rateLimits) await checkRate(request, reply);
    };
  });
}
