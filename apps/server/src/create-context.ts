import type { City } from '@ride/city';
import type { DestinationStream } from 'pino';
import { type Connections, openConnections } from './cluster/connections';
import { type Config, originOf } from './config/config';
import type { Context } from './context';
import type { Core } from './core/core';
import type { Feature } from './core/feature';
import { transact } from './database/transact';
import { features } from './feature-list';
import { ensureUser } from './features/accounts/create-account';
import { cacheClosures } from './features/closures/cache';
import { forceOffline } from './features/drivers/availability';
import { reviewNewName } from './features/drivers/review-new-name';
import { cacheOperatorPlaces } from './features/operator-places/cache';
import { createPayments } from './features/payments/create-payments';
import type { PaymentGateway } from './features/payments/gateway';
import { GatewayCalls } from './features/payments/gateway-calls';
import { loadGateway } from './features/payments/load-gateway';
import { RideOptions } from './features/ride-options/ride-options';
import type { RidesDeps } from './features/rides/deps';
import { Dispatcher } from './features/rides/dispatch/dispatcher';
import { withdrawOfferFrom } from './features/rides/dispatch/end-offer';
import { flagDeclinedRefund } from './features/rides/flags';
import { takeSnapshot } from './features/rides/snapshot';
import { reportMismatch } from './features/safety/reports';
import { ServiceSettings } from './features/service/service-settings';
import { Access } from './features/sign-in/access';
import { rememberDeparture } from './features/standing/departures';
import { Fleet } from './features/tracking/fleet';
import { FleetSync } from './features/tracking/fleet-sync';
import { LiveRides } from './features/tracking/live-rides';
import { PingLog } from './features/tracking/ping-log';
import { readTrack } from './features/tracking/ping-storage';
import { PositionLog } from './features/tracking/position-log';
import { Tracker } from './features/tracking/tracker';
import { LiveTraffic } from './features/traffic/live-traffic';
import { Clock, systemTime, type TimeSource } from './runtime/clock';
import { createLogger } from './runtime/log';
import { createMailer, type Mailer, MailSender } from './runtime/mailer';
import { Metrics } from './runtime/metrics';
import { type Random, systemRandom } from './runtime/random';
import { Realtime } from './runtime/realtime';

/** What tests, simulations and the demo put in place of the real thing. */
export interface Overrides {
  time?: TimeSource;
  random?: Random;
  mailer?: Mailer;
  logTo?: DestinationStream;
  services?: { gateway?: (core: Core) => PaymentGateway };
  extraFeatures?: Feature<Context>[];
}

async function openCore(config: Config, city: City, overrides: Overrides): Promise<Core & Connections> {
  const log = createLogger(config.logLevel, overrides.logTo);
  const metrics = new Metrics();
  const clock = new Clock(overrides.time ?? systemTime, (err) => {
    metrics.failures.inc();
    log.error({ err }, 'A background task failed');
  });
  return {
    ...(await openConnections(config, city.info, log, clock)),
    config,
    site: { origin: originOf(config, config.port) },
    city,
    clock,
    random: overrides.random ?? systemRandom,
    log,
    metrics,
    realtime: new Realtime(),
  };
}

/** A whole server but for its network: handlers can be called on it directly. Every service is made here. */
export async function createContext(config: Config, city: City, overrides: Overrides = {}): Promise<Context> {
  const configuredGateway = config.paymentGateway ? await loadGateway(config.paymentGateway) : null;
  const opened = await openCore(config, city, overrides);
  const traffic = new LiveTraffic(opened);
  const core = { ...opened, city: traffic.timing(city) };
  const allFeatures = [...features, ...(overrides.extraFeatures ?? [])];

  const signIn = {
    service: new ServiceSettings(core),
    mail: new MailSender(overrides.mailer ?? createMailer(config), core.log),
    ensureUser: (subject: string) => ensureUser(core, subject),
    onSignedOut: (userId: string): Promise<void> => transact(ctx, (tx) => forceOffline(ctx, tx, userId)),
  };
  const access = new Access({ ...core, ...signIn });

  const gateway = configuredGateway ?? overrides.services?.gateway?.(core) ?? null;
  const rideOptions = new RideOptions(core);
  const money = {
    gateway,
    rideOptions,
    service: signIn.service,
    onRefundFailed: flagDeclinedRefund.bind(null, core),
  };
  const gatewayCalls = new GatewayCalls({ ...core, ...money });
  const payments = createPayments({ ...core, ...money, gatewayCalls });

  const liveRides = new LiveRides(core);
  const fleet = new Fleet({ ...core, liveRides });
  const fleetSync = new FleetSync({ ...core, fleet });
  const tracker = new Tracker({ ...core, liveRides, fleet });

  const rides: Omit<RidesDeps, keyof Core | 'dispatcher'> = {
    fleet,
    liveRides,
    payments,
    rideOptions,
    tracker,
    onDriverMismatch: (tx, rideId, riderId) => reportMismatch(core, tx, rideId, riderId),
  };

  const ctx: Context = {
    ...core,
    ...signIn,
    ...money,
    ...rides,
    features: allFeatures,
    isDemo: allFeatures.some((feature) => feature.routes?.getDemo),
    acceptsCards: gateway !== null,
    access,
    traffic,
    operatorPlaces: cacheOperatorPlaces(core),
    closures: cacheClosures(core, () => tracker.replanAll()),
    gatewayCalls,
    fleetSync,
    pingLog: new PingLog({ ...core, liveRides }),
    positionLog: new PositionLog({ ...core, fleet }),
    dispatcher: new Dispatcher({ ...core, ...rides }),

    // Calls from a feature to later ones.
    trackOf: (ride, from, to) => readTrack(core.db, ride, from, to),
    snapshotOf: (userId) => takeSnapshot(ctx, userId),
    onRenamed: (tx, userId, oldName) => reviewNewName(ctx, tx, userId, oldName),
    onDriverOffline(userId) {
      fleetSync.update(userId, { online: false });
      return withdrawOfferFrom(ctx, userId);
    },
    async onDriverOptionsChanged(userId, optionIds) {
      fleetSync.update(userId, { optionIds });
      const offered = liveRides.of(userId);
      if (offered && !optionIds.includes(offered.optionId)) await withdrawOfferFrom(ctx, userId);
      ctx.dispatcher.findWorkFor(userId);
    },
    async eraseUser(tx, userId) {
      // First, while the driver's licence is still there.
      await rememberDeparture(ctx, tx, userId);
      for (const feature of allFeatures) await feature.erase?.(ctx, tx, userId);
    },
    async *eraseTraces(erasure) {
      for (const feature of allFeatures) yield* feature.eraseTraces?.(ctx, erasure) ?? [];
    },
  };
  return ctx;
}

export async function startFeatures(ctx: Context): Promise<void> {
  for (const feature of ctx.features) await feature.start?.(ctx);
}

/** Lets running work finish and features save what they hold, then closes the database. */
export async function closeContext(ctx: Context): Promise<void> {
  try {
    await Promise.all([ctx.systemClock.stop(), ctx.clock.stop()]);
    for (const feature of ctx.features.toReversed()) await feature.stop?.(ctx);
    await ctx.clock.idle();
  } finally {
    await ctx.closeConnections();
  }
}
