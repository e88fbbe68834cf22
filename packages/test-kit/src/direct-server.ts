import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { City } from '@ride/city';
import type { RouteInput, RouteName, RouteReply, VehicleType } from '@ride/contract';
import {
  callRoute,
  closeContext,
  collectHandlers,
  type Context,
  createAccount,
  createContext,
  enrolDriver,
  loadConfig,
  ManualTime,
  seededRandom,
  startFeatures,
} from '@ride/server';
import { applicationOf } from './sample-application';

export interface DirectUser {
  id: string;
  call<Name extends RouteName>(name: Name, input: RouteInput<Name>): Promise<RouteReply<Name>>;
}

export interface DirectServer {
  ctx: Context;
  time: ManualTime;
  addRider(): Promise<DirectUser>;
  addDriver(vehicleType: VehicleType): Promise<DirectUser>;
  close(): Promise<void>;
}

export function directUser(ctx: Context, id: string): DirectUser {
  const handlers = collectHandlers(ctx.features);
  const caller = { id, isOperator: false, signInId: id };
  return { id, call: async (name, input) => callRoute(ctx, handlers, name, input, caller) };
}

/** The real server on a database of its own, called with no network, on time that the caller moves. */
export async function startDirectServer(city: City): Promise<DirectServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'ride-bench-'));
  const time = new ManualTime(Date.parse('2026-03-04T07:00:00Z'));
  const ctx = await createContext(loadConfig({ dataDir, logLevel: 'error' }), city, {
    time,
    random: seededRandom(1),
  });
  await startFeatures(ctx);
  let users = 0;

  async function addRider(): Promise<DirectUser> {
    const profile = { name: `User ${++users}`, phone: `+49301${String(users).padStart(7, '0')}` };
    const { id } = await createAccount(ctx, { email: `user${users}@example.org`, profile });
    return directUser(ctx, id);
  }

  return {
    ctx,
    time,
    addRider,
    async addDriver(vehicleType) {
      const driver = await addRider();
      await enrolDriver(ctx, ctx.db, driver.id, applicationOf(vehicleType, `B${users}`), {
        status: 'approved',
      });
      return driver;
    },
    async close() {
      await closeContext(ctx);
      await rm(dataDir, { recursive: true });
    },
  };
}
