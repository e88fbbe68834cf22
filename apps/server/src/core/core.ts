import type { City } from '@ride/city';
import type { Logger } from 'pino';
import type { Config } from '../config/config';
import type { Db } from '../database/open-database';
import type { Bus } from '../runtime/bus';
import type { Clock } from '../runtime/clock';
import type { Metrics } from '../runtime/metrics';
import type { Random } from '../runtime/random';
import type { Realtime } from '../runtime/realtime';
import type { Recovery } from '../runtime/recovery';

/** What exists before any feature does. A feature picks the members that it needs, in its `deps.ts`. */
export interface Core {
  config: Config;
  /** Where people reach this server, such as `https://rides.example.org`. Final once it listens. */
  site: { origin: string };
  /** The key for signatures and keyed hashes. */
  secret: string;
  db: Db;
  city: City;
  clock: Clock;
  random: Random;
  log: Logger;
  metrics: Metrics;
  realtime: Realtime;
  bus: Bus;
  recovery: Recovery;
}
