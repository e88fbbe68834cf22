import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { type City, openCity } from '@ride/city';
import type { FastifyInstance } from 'fastify';
import { builtFolder } from './config/built-folder';
import { type Config, originOf } from './config/config';
import { lockDataFolder } from './config/data-folder';
import { SetupError } from './config/setup-error';
import type { Context } from './context';
import { closeContext, createContext, type Overrides, startFeatures } from './create-context';
import { createApp } from './http/create-app';
import { serverLimits } from './http/server-limits';
import { attachSockets } from './live/sockets';
import { errorCode } from './runtime/error-code';

export interface RunningServer {
  ctx: Context;
  /** Where programs on this machine reach it. People are given `ctx.site.origin`. */
  url: string;
  port: number;
  /** Stops taking requests, lets those under way finish, and closes the database. */
  close(): Promise<void>;
}

function openCityOf({ cityDir }: Config): Promise<City> {
  if (cityDir === builtFolder('city') && !existsSync(cityDir))
    throw new SetupError('This checkout has not been built. Run "npm run build" first.');
  return openCity(cityDir);
}

async function listen(app: FastifyInstance, { host, port }: Config): Promise<AddressInfo> {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    const code = errorCode(error);
    const reason = code === 'EADDRINUSE' ? 'it is in use. Choose another with --port' : code;
    throw new SetupError(`Can't listen on ${host} port ${port}: ${reason}.`, { cause: error });
  }
  return app.server.address() as AddressInfo;
}

function localUrl({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function startServer(
  config: Config,
  overrides: Overrides & { city?: City } = {},
): Promise<RunningServer> {
  const undo: (() => unknown)[] = [];
  const unwind = async (): Promise<void> => {
    for (const step of undo.toReversed()) await step();
  };
  try {
    if (!config.databaseUrl) undo.push(lockDataFolder(config.dataDir));
    const ctx = await createContext(config, overrides.city ?? (await openCityOf(config)), overrides);
    undo.push(() => closeContext(ctx));
    await startFeatures(ctx);

    const app = await createApp(ctx, ctx.features);
    const sockets = attachSockets(ctx, ctx.features, app.server);
    undo.push(async () => {
      const closed = app.close();
      sockets.engine.close();
      // A kept-alive connection falls idle only once its last request is answered.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
      const forceClose = setTimeout(() => app.server.closeAllConnections(), serverLimits.drainMs);
      await closed;
      clearInterval(sweep);
      clearTimeout(forceClose);
    });
    const address = await listen(app, config);
    ctx.site.origin = originOf(config, address.port);

    let closing: Promise<void> | undefined;
    return { ctx, url: localUrl(address), port: address.port, close: () => (closing ??= unwind()) };
  } catch (error) {
    await unwind();
    throw error;
  }
}
