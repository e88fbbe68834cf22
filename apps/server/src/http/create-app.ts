import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@ride/contract';
import { fastify, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { collectHandlers, type Feature } from '../core/feature';
import { mountApi } from './api-routes';
import type { HttpDeps } from './deps';
import { addGuard, routeOf } from './guard';
import { serverLimits } from './server-limits';
import { toRefusal } from './to-refusal';

/** A server that is cut off still sends its pages, its health and its metrics. */
const NEEDS_SERVICE = /^\/(v1|auth|hooks)\//;

export async function createApp<Deps extends HttpDeps>(
  ctx: Deps,
  features: readonly Feature<Deps>[],
): Promise<FastifyInstance> {
  const refuse = (error: unknown, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = toRefusal(ctx, error, routeOf(request));
    reply
      .code(refusal.status)
      .header('cache-control', 'no-store')
      .type('application/json')
      .send(refusal.toBody());
  };
  const app = fastify({
    bodyLimit: serverLimits.bodyBytes,
    trustProxy: ctx.config.trustedProxies ?? false,
    requestTimeout: 180_000,
    return503OnClosing: false,
    frameworkErrors: refuse,
  });
  app.setErrorHandler(refuse);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff');
    done();
  });

  const inRedis = ctx.redis && { redis: ctx.redis.commands, nameSpace: `${ctx.redis.prefix}:rate:` };
  await app.register(rateLimit, { global: false, cache: 50_000, ...inRedis });
  if (ctx.config.devOrigin) {
    await app.register(cors, { origin: [ctx.config.devOrigin], methods: 'GET,POST,PUT,PATCH,DELETE' });
  }
  app.addHook('onRequest', (request, _reply, done) => {
    const isRefused = ctx.recovery.isCutOff && NEEDS_SERVICE.test(request.routeOptions.url ?? '');
    done(isRefused ? new Refusal('unavailable') : undefined);
  });
  addGuard(app, ctx);
  await mountApi(app, ctx, collectHandlers(features));
  for (const feature of features) {
    // Each in a scope of its own, so that the body parsers and hooks it adds stay with its routes.
    if (feature.http) await app.register(async (scope) => feature.http?.(scope, ctx));
  }
  return app;
}
