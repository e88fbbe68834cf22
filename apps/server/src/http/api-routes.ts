import { hasBody, Refusal, type RouteName, routes } from '@ride/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Handlers } from '../core/feature';
import { callRoute } from './call-route';
import type { HttpDeps } from './deps';
import { serveOpenApi } from './openapi';
import { requestRates, serverLimits } from './server-limits';

function bodyOf({ body = {} }: FastifyRequest): object {
  if (typeof body === 'object' && body !== null && !Array.isArray(body)) return body;
  throw Refusal.ofIssues([{ path: [], message: 'Send a JSON object.' }]);
}

export async function mountApi<Deps extends HttpDeps>(
  app: FastifyInstance,
  ctx: Deps,
  handlers: Handlers<Deps>,
): Promise<void> {
  await serveOpenApi(app);
  for (const name of Object.keys(handlers) as RouteName[]) {
    const { access, method, path } = routes[name];
    const seconds = ctx.metrics.requestSeconds.labels(name);
    app.route({
      method,
      url: path,
      bodyLimit: serverLimits.bodyBytesByRoute[name],
      onRequest: app.guard(access, requestRates.byRoute[name], name),
      async handler(request, reply) {
        const startedAt = performance.now();
        const fields = hasBody(method) ? bodyOf(request) : (request.query as object);
        reply.header('cache-control', 'no-store');
        try {
          return await callRoute(
            ctx,
            handlers,
            name,
            { ...fields, ...(request.params as object) },
            request.user,
          );
        } finally {
          seconds.observe((performance.now() - startedAt) / 1000);
        }
      },
    });
  }
}
