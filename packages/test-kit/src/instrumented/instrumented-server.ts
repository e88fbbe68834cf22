import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type City, openCity } from '@ride/city';
import { type DriverStatus, timing } from '@ride/contract';
import {
  type Context,
  createAccount,
  enrolDriver,
  issueTokens,
  loadConfig,
  type RunningServer,
  startServer,
  withLocalGateway,
} from '@ride/server';
import type { FastifyInstance } from 'fastify';
import { databaseFile } from '../../../../apps/server/src/config/data-folder';
import { openPostgres } from '../../../../apps/server/src/database/open-database';
import { demoFeature } from '../../../../apps/server/src/demo/demo-feature';
import { createTestDatabase } from '../test-database';
import { applicationOf } from '../sample-application';
import { cloneHistory, type History, type HistoryPlan, openForBulk } from './clone-history';
import { type LiveRidesPlan, seedLiveRides, pingAllDrivers } from './live-rides';
import { SkippingTime } from './skipping-time';

export const HOOK_TOKEN = 'a-token-for-the-hooks-of-a-benchmark';

export interface Account {
  id: string;
  email: string;
  phone: string;
  token: string;
}

/** A real server on loopback, with what a benchmark needs to reach inside it. */
export class InstrumentedServer {
  private readonly time = new SkippingTime();
  private readonly endpoints = new Set<string>();
  private server!: RunningServer;
  private city!: City;
  private dataDir = '';
  private database!: Awaited<ReturnType<typeof createTestDatabase>>;
  private accounts = 0;
  private mail = '';

  private get ctx(): Context {
    return this.server.ctx;
  }

  /** Returns the server's address. */
  async open(cityDir: string): Promise<string> {
    this.city = await openCity(cityDir);
    this.dataDir = await mkdtemp(join(tmpdir(), 'ride-bench-'));
    this.database = await createTestDatabase();
    const listEndpoints = (message: unknown): void =>
      void (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
        for (const each of [method].flat()) this.endpoints.add(`${each} ${url}`);
      });
    subscribe('fastify.initialization', listEndpoints);
    await this.start(0).finally(() => unsubscribe('fastify.initialization', listEndpoints));
    return this.server.url;
  }

  /** Every route that the server has, as `GET /path`. */
  async listEndpoints(): Promise<string[]> {
    return [...this.endpoints];
  }

  /** Returns how long the start took, in milliseconds. The code and the city are loaded already. */
  async restart(): Promise<number> {
    await this.server.close();
    const began = performance.now();
    await this.start(this.server.port);
    return performance.now() - began;
  }

  async addAccount(role: 'rider' | 'operator' | DriverStatus): Promise<Account> {
    const { ctx } = this;
    const serial = ++this.accounts;
    const [email, phone] = [`visitor${serial}@example.org`, `+49160${1_000_000 + serial}`];
    const profile = { name: `Visitor ${serial}`, phone };
    const { id } = await createAccount(ctx, { email, profile, operator: role === 'operator' });
    if (role !== 'rider' && role !== 'operator') {
      await enrolDriver(ctx, ctx.db, id, applicationOf('car', `V${serial}`), { status: role });
    }
    return { id, email, phone, token: await this.tokenFor(id) };
  }

  async tokenFor(userId: string): Promise<string> {
    return (await issueTokens(this.ctx, userId)).accessToken;
  }

  async lastMail(): Promise<string> {
    await this.ctx.clock.idle();
    return this.mail;
  }

  /** Time passes, and every driver stays in touch. Resolves once the work that fell due is done. */
  async skip(ms: number): Promise<void> {
    this.time.skip(ms);
    await pingAllDrivers(this.ctx);
    await this.time.catchUp();
    await this.ctx.clock.idle();
  }

  async addHistory(plan: HistoryPlan): Promise<History> {
    await this.server.close();
    const { url } = this.database;
    const db = url ? openPostgres(url, () => undefined) : openForBulk(databaseFile(this.dataDir));
    const history = await cloneHistory(db, plan, this.time.now()).finally(() => db.destroy());
    await this.start(this.server.port);
    await this.ctx.clock.idle();
    return history;
  }

  async addLiveRides(plan: LiveRidesPlan): Promise<void> {
    await seedLiveRides(this.ctx, plan);
  }

  async hasWorkLeft(work: 'purge' | 'erasure'): Promise<boolean> {
    const { db, clock } = this.ctx;
    if (work === 'erasure') return (await db.selectFrom('erasures').selectAll().execute()).length > 0;
    const oldest = await db.selectFrom('location_pings').select('at').orderBy('id').limit(1).execute();
    return oldest.some(({ at }) => at < clock.now() - timing.pingRetentionMs);
  }

  async close(): Promise<void> {
    await this.server.close();
    await this.database.drop();
    await rm(this.dataDir, { recursive: true });
  }

  private async start(port: number): Promise<void> {
    const config = loadConfig({
      port,
      dataDir: this.dataDir,
      databaseUrl: this.database.url,
      logLevel: 'error',
      rateLimits: false,
      callNumbers: '+493023125000',
      callHookToken: HOOK_TOKEN,
      metricsToken: HOOK_TOKEN,
    });
    const accountId = async (): Promise<string> => (await this.addAccount('rider')).id;
    this.server = await startServer(
      config,
      withLocalGateway({
        city: this.city,
        time: this.time,
        mailer: { send: async ({ text }: { text: string }) => (this.mail = text) },
        extraFeatures: [demoFeature({ simulation: false, accountId })],
      }),
    );
    this.ctx.clock.every(timing.idlePingMs, () => pingAllDrivers(this.ctx));
  }
}
