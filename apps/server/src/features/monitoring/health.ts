import { statfs } from 'node:fs/promises';
import { msSinceDiskFault } from '../../database/open-database';
import { withTimeout } from '../../runtime/with-timeout';
import type { MonitoringDeps } from './deps';

const LOW_DISK_BYTES = 50 * 1024 * 1024;
/** Free space says nothing of a quota or a failing disk, so a refused write counts for this long. */
const DISK_FAULT_MS = 5000;
/** Less than a load balancer waits, so that it is told the cause. */
export const HEALTH_WAIT_MS = 3000;

export async function freeDiskBytes(ctx: MonitoringDeps): Promise<number> {
  const { bavail, bsize } = await statfs(ctx.config.dataDir);
  return bavail * bsize;
}

/** Each problem that is reported when its check returns false. */
const CHECKS: Record<string, (ctx: MonitoringDeps) => Promise<boolean>> = {
  'The database does not answer.': async ({ db }) =>
    Array.isArray(await db.selectFrom('users').select('id').limit(1).execute()),
  'The database cannot be written to. Its disk may be full.': async ({ db }) =>
    msSinceDiskFault(db) > DISK_FAULT_MS,
  'The disk that holds the data folder is almost full, or the folder is gone.': async (ctx) =>
    Boolean(ctx.config.databaseUrl) || (await freeDiskBytes(ctx)) >= LOW_DISK_BYTES,
};

export async function findProblems(ctx: MonitoringDeps): Promise<string[]> {
  if (ctx.recovery.problems().length > 0) return ctx.recovery.problems();
  const findings = Object.entries(CHECKS).map(async ([problem, holds]) => {
    try {
      return (await withTimeout(ctx.clock, HEALTH_WAIT_MS, holds(ctx))) ? [] : [problem];
    } catch (err) {
      ctx.log.error({ err }, problem);
      return [problem];
    }
  });
  return (await Promise.all(findings)).flat();
}
