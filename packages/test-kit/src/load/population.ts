import { type City, openBundledCity } from '@ride/city';
import type { VehicleType } from '@ride/contract';
import {
  type ConfigInput,
  type Context,
  createAccount,
  createContext,
  enrolDriver,
  issueTokens,
  loadConfig,
  testCards,
} from '@ride/server';
import { applicationOf } from '../sample-application';

export interface SeededUser {
  id: string;
  /** Good for an hour. */
  token: string;
}
export type SeededRider = SeededUser & { cardId: string };
export type SeededDriver = SeededUser & { vehicleType: VehicleType };

export interface Population {
  city: City;
  riders: SeededRider[];
  drivers: SeededDriver[];
  operator: SeededUser;
}

export interface PopulationOptions extends Pick<ConfigInput, 'databaseUrl' | 'authSecret'> {
  dataDir: string;
  riders: number;
  /** Cars and bikes in turn, approved and offline. */
  drivers: number;
  city?: City;
}

async function addUser(ctx: Context, role: string, number: number): Promise<SeededUser> {
  const { id } = await createAccount(ctx, {
    email: `${role}${number}@example.org`,
    profile: { name: `${role} ${number}`, phone: `+4915123${String(number).padStart(6, '0')}` },
    operator: role === 'operator',
  });
  return { id, token: (await issueTokens(ctx, id)).accessToken };
}

async function addRider(ctx: Context, number: number): Promise<SeededRider> {
  const user = await addUser(ctx, 'rider', number);
  const [{ kind, brand, number: cardNumber }] = testCards;
  const face = { brand, last4: cardNumber.slice(-4) };
  const [cardId, ref] = [ctx.random.id(), ctx.random.token()];
  await ctx.db
    .insertInto('local_gateway_cards')
    .values({ ref, setupKey: cardId, returnUrl: '', kind, forgotten: false, ...face })
    .execute();
  const card = { id: cardId, userId: user.id, providerRef: ref, isDefault: true, createdAt: ctx.clock.now() };
  await ctx.db
    .insertInto('cards')
    .values({ ...card, ...face })
    .execute();
  return { ...user, cardId };
}

async function addDriver(ctx: Context, number: number): Promise<SeededDriver> {
  const user = await addUser(ctx, 'driver', number);
  const vehicleType: VehicleType = number % 2 ? 'bike' : 'car';
  await enrolDriver(ctx, ctx.db, user.id, applicationOf(vehicleType, `B${number}`), { status: 'approved' });
  return { ...user, vehicleType };
}

/** Writes the people straight into a database, in one transaction. Call it before the server starts. */
export async function seedPopulation(options: PopulationOptions): Promise<Population> {
  const { dataDir, databaseUrl, authSecret, city = await openBundledCity() } = options;
  const outer = await createContext(
    loadConfig({ dataDir, databaseUrl, authSecret, logLevel: 'error' }),
    city,
  );
  try {
    return await outer.db.transaction().execute(async (db) => {
      const ctx = { ...outer, db };
      const people: Population = {
        city,
        riders: [],
        drivers: [],
        operator: await addUser(ctx, 'operator', 0),
      };
      for (let i = 0; i < options.riders; i++) people.riders.push(await addRider(ctx, i));
      for (let i = 0; i < options.drivers; i++) people.drivers.push(await addDriver(ctx, i));
      return people;
    });
  } finally {
    await outer.closeConnections();
  }
}
