import { hasBody, Refusal, type RouteName, routes } from '@ride/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Handlers } from '../core/feature';
import { callRoute } from './call-route';
import type { HttpDeps } from './deps';
import { describeApi } from './openapi';
import { requestRates } from './server-limits';

function bodyOf({ body = {} }: FastifyRequest): object {
  if (typeof body === 'object' && body !== null && !Array.isArray(body)) return body;
  throw Refusal.ofIssues([{ path: [], message: 'Send a JSON object.' }]);
}

export function mountApi<Deps extends HttpDeps>(
  app: FastifyInstance,
  ctx: Deps,
  handlers: Handlers<Deps>,
): void {
  const served = Object.keys(handlers) as RouteName[];
  for (const name of served) {
    const { access, method, path } = routes[name];
    const seconds = ctx.metrics.requestSeconds.labels(name);
    app.route({
      method,
      url: path,
      onRequest: app.guard(access, requestRates.byRoute[name]),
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

  let document: object | undefined;
  app.get('/v1/openapi.json', async () => (document ??= describeApi(served)));
}
