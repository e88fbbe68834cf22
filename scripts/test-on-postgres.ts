import { type LocalService, MissingProgram, startPostgres, startRedis } from '@ride/test-kit/local-services';
import { runCommand } from './run-command';

// Usage: test-on-postgres.ts [--with-redis] [test files, which are all the server's by default]
const withRedis = process.argv.includes('--with-redis');
const files = process.argv.slice(2).filter((argument) => argument !== '--with-redis');
const running: LocalService[] = [];

// Ctrl-C, or a runner's time limit, ends the tests. This process lives on, to stop the servers.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
try {
  running.push(await startPostgres());
  if (withRedis) running.push(await startRedis());
  runCommand(`npx vitest run ${files.join(' ') || 'apps/server'}`, {
    env: { TEST_DATABASE_URL: running[0].url, TEST_REDIS_URL: running[1]?.url },
  });
} catch (error) {
  if (!(error instanceof MissingProgram)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  for (const service of running) await service.stop();
}
