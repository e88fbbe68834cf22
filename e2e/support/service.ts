import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openBundledCity } from '@ride/city';
import { loadConfig, type RunningServer, startServer, withLocalGateway } from '@ride/server';
import { onTestFinished } from 'vitest';

/** A real server on the bundled city with an empty database, for the length of one test. */
export async function startService(): Promise<RunningServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'ride-e2e-'));
  const config = loadConfig({ dataDir, host: '127.0.0.1', port: 0, logLevel: 'error' }, {});
  const server = await startServer(config, withLocalGateway({ city: await openBundledCity() }));
  onTestFinished(async () => {
    await server.close();
    await rm(dataDir, { recursive: true, force: true });
  });
  return server;
}
