import { timingSafeEqual } from 'node:crypto';
import { statfs } from 'node:fs/promises';
import { Refusal } from '@ride/contract';
import { collectDefaultMetrics } from 'prom-client';
import type { Context } from '../../context';
import { bearerToken } from '../../http/guard';
import { hashToken } from '../../sign-in/credentials';
import type { Feature } from '../feature';

const LOW_DISK_BYTES = 50 * 1024 * 1024;

async function freeDiskBytes(ctx: Context): Promise<number> {
  const { bavail, bsize } = await statfs(ctx.config.dataDir);
  return bavail * bsize;
}

async function findProblems(ctx: Context): Promise<string[]> {
  const problems: string[] = [];
  try {
    await ctx.db.selectFrom('users').select('id').limit(1).execute();
  } catch (err) {
    ctx.log.error({ err }, 'The health check could not read the database');
    problems.push('The database does not answer.');
  }
  if (!ctx.config.databaseUrl && (await freeDiskBytes(ctx)) < LOW_DISK_BYTES) {
    problems.push('The disk that holds the data folder is almost full.');
  }
  return problems;
}

const digest = (token = ''): Buffer => Buffer.from(hashToken(token));

export const monitoringFeature: Feature = {
  http(app, ctx) {
    app.get('/health', async (_request, reply) => {
      const problems = await findProblems(ctx);
      reply.header('cache-control', 'no-store').code(problems.length > 0 ? 503 : 200);
      return { status: problems.length > 0 ? 'failing' : 'ok', problems };
    });

    const { metricsToken, databaseUrl } = ctx.config;
    if (!metricsToken) return;
    const { registry } = ctx.metrics;
    collectDefaultMetrics({ register: registry });
    if (!databaseUrl)
      ctx.metrics.watch('ride_disk_free_bytes', 'Room left for the data', () => freeDiskBytes(ctx));
    app.get('/metrics', async ({ headers }, reply) => {
      if (!timingSafeEqual(digest(bearerToken(headers)), digest(metricsToken)))
        throw new Refusal('forbidden');
      return reply.type(registry.contentType).send(await registry.metrics());
    });
  },
};
