import type { City } from '@ride/city';
import type { Backing } from './cluster/backing';
import type { Config } from './config/config';
import type { Feature } from './features/feature';
import type { Services } from './features/services';
import type { Realtime } from './live/realtime';
import type { Clock } from './runtime/clock';
import type { Logger } from './runtime/log';
import type { Mailer } from './runtime/mailer';
import type { Metrics } from './runtime/metrics';
import type { Random } from './runtime/random';

export interface Foundation extends Backing {
  config: Config;
  /** Where people reach this server, such as `https://rides.example.org`. Final once it listens. */
  origin: string;
  clock: Clock;
  random: Random;
  log: Logger;
  city: City;
  realtime: Realtime;
  metrics: Metrics;
  mailer: Mailer | null;
  features: readonly Feature[];
}

/** Everything that server code may reach. Nothing else holds state or touches the outside. */
export interface Context extends Foundation, Services {}
