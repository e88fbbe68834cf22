import type { City } from '@ride/city';
import type { DestinationStream } from 'pino';
import { openBacking } from './cluster/backing';
import { type Config, originOf } from './config/config';
import type { Context, Foundation } from './context';
import { features } from './features';
import type { Feature } from './features/feature';
import { serviceMakers } from './features/services';
import { Realtime } from './live/realtime';
import { Clock, systemTime, type TimeSource } from './runtime/clock';
import { createLogger } from './runtime/log';
import { createMailer, type Mailer } from './runtime/mailer';
import { Metrics } from './runtime/metrics';
import { type Random, systemRandom } from './runtime/random';

/** What tests, simulations and the demo put in place of the real thing. */
export interface Overrides {
  time?: TimeSource;
  random?: Random;
  mailer?: Mailer;
  logTo?: DestinationStream;
  services?: Partial<typeof serviceMakers>;
  extraFeatures?: Feature[];
}

/** A whole server but for its network: handlers can be called on it directly. */
export async function createContext(config: Config, city: City, overrides: Overrides = {}): Promise<Context> {
  const log = createLogger(config.logLevel, overrides.logTo);
  const metrics = new Metrics();
  const clock = new Clock(overrides.time ?? systemTime, (err) => {
    metrics.failures.inc();
    log.error({ err }, 'A background task failed');
  });
  const foundation: Foundation = {
    config,
    origin: originOf(config, config.port),
    ...(await openBacking(config, city.info, log, clock)),
    clock,
    random: overrides.random ?? systemRandom,
    log,
    city,
    realtime: new Realtime(),
    metrics,
    mailer: overrides.mailer ?? createMailer(config),
    features: [...features, ...(overrides.extraFeatures ?? [])],
  };
  const ctx = foundation as Context;
  for (const [name, make] of Object.entries({ ...serviceMakers, ...overrides.services })) {
    Object.assign(ctx, { [name]: make(ctx) });
  }
  return ctx;
}

export async function startFeatures(ctx: Context): Promise<void> {
  for (const feature of ctx.features) await feature.start?.(ctx);
}

/** Lets running work finish and features save what they hold, then closes the database. */
export async function closeContext(ctx: Context): Promise<void> {
  try {
    await Promise.all([ctx.watch.stop(), ctx.clock.stop()]);
    for (const feature of ctx.features.toReversed()) await feature.stop?.(ctx);
    await ctx.clock.idle();
  } finally {
    await ctx.closeBacking();
  }
}
