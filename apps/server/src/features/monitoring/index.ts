import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { Feature } from '../../core/feature';
import { assertBearer } from '../../http/guard';
import { readOverview } from '../back-office/overview';
import type { MonitoringDeps } from './deps';
import { findProblems, freeDiskBytes } from './health';

function serveMetrics(app: FastifyInstance, ctx: MonitoringDeps, token: string): void {
  const { metrics } = ctx;
  collectDefaultMetrics({ register: metrics.registry });
  metrics.gauge(
    'ride_health_problems',
    'Problems that /health names',
    async () => (await findProblems(ctx)).length,
  );
  metrics.gauge(
    'ride_open_sos',
    'SOS reports that no operator has closed',
    async () => (await readOverview(ctx)).openSos,
  );
  metrics.gauge('ride_mail_failing', '1 while mail cannot be sent', async () =>
    Number(ctx.mail.state === 'failing'),
  );
  if (!ctx.config.databaseUrl)
    metrics.gauge('ride_disk_free_bytes', 'Room left for the data', () => freeDiskBytes(ctx));

  app.get('/metrics', async ({ headers }, reply) => {
    assertBearer(headers, token);
    return reply.type(metrics.registry.contentType).send(await metrics.registry.metrics());
  });
}

export const monitoringFeature: Feature<MonitoringDeps> = {
  http(app, ctx) {
    app.get('/health', async (_request, reply) => {
      const problems = await findProblems(ctx);
      reply.header('cache-control', 'no-store').code(problems.length > 0 ? 503 : 200);
      // Rides go on without mail, so its failure must not take a server out of a load balancer.
      const mail = ctx.mail.state === 'off' ? undefined : ctx.mail.state;
      return { status: problems.length > 0 ? 'failing' : 'ok', problems, mail };
    });
    if (ctx.config.metricsToken) serveMetrics(app, ctx, ctx.config.metricsToken);
  },
};
