import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type City, openBundledCity } from '@ride/city';
import type { DriverStatus, VehicleType } from '@ride/contract';
import { onTestFinished } from 'vitest';
import {
  type ConfigInput,
  createAccount,
  enrolDriver,
  issueTokens,
  loadConfig,
  ManualTime,
  type Overrides,
  type RunningServer,
  seededRandom,
  startServer,
} from '@ride/server';
import { changeDetails } from '../../../apps/server/src/features/accounts/user-words';
import { searchable } from '../../../apps/server/src/features/accounts/users';
import { createTestDatabase, redisUrl } from './test-database';
import { checkedApi, TestPerson } from './test-person';

export { eventually, TestPerson } from './test-person';

export interface TestOptions extends Omit<Overrides, 'time'> {
  config?: ConfigInput;
  city?: City;
  /** By default a Wednesday, 11:00 in Berlin. */
  startAt?: number;
  /** Another server's, for two that keep the same time. */
  time?: ManualTime;
}

interface PersonOptions {
  email?: string;
  name?: string;
  phone?: string;
  password?: string;
  /** False leaves Profile setup undone. */
  profile?: boolean;
}

let bundledCity: Promise<City> | undefined;

/** The real server on a spare loopback port, with a database of its own and time that only tests move. */
export class TestServer {
  readonly time: ManualTime;
  /** Every line that the server has logged. Errors are printed too. */
  readonly logs: string[] = [];
  private readonly random = seededRandom(1);
  private readonly people: TestPerson[] = [];
  private peopleMade = 0;
  private running!: RunningServer;

  private constructor(
    private readonly options: TestOptions,
    readonly dataDir: string,
    private readonly database: Awaited<ReturnType<typeof createTestDatabase>>,
  ) {
    this.time = options.time ?? new ManualTime(options.startAt ?? Date.parse('2026-03-04T10:00:00Z'));
  }

  /** For `beforeAll`; the caller closes it. Inside a test, use `startTestServer`. */
  static async start(options: TestOptions = {}) {
    const dataDir = await mkdtemp(path.join(tmpdir(), 'ride-test-'));
    const server = new TestServer(options, dataDir, await createTestDatabase());
    await server.boot(0);
    return server;
  }

  private async boot(port: number) {
    const { config, city, startAt, time, ...overrides } = this.options;
    const settings = { dataDir: this.dataDir, databaseUrl: this.database.url, redisUrl, rateLimits: false };
    const write = (line: string) => {
      this.logs.push(line);
      if (line.startsWith('{"level":50')) console.error(line);
    };
    this.running = await startServer(loadConfig({ ...settings, logLevel: 'debug', ...config, port }), {
      city: city ?? (await (bundledCity ??= openBundledCity())),
      time: this.time,
      random: this.random,
      logTo: { write },
      ...overrides,
    });
  }

  get ctx() {
    return this.running.ctx;
  }

  get url() {
    return this.running.url;
  }

  /** The client of someone who is not signed in. */
  get stranger() {
    return checkedApi(this.url);
  }

  now() {
    return this.time.now();
  }

  /** Waits for background work to end and for the events that it sent to arrive. */
  async settle() {
    await this.ctx.clock.idle();
    await Promise.all(this.people.map((person) => person.flush()));
  }

  async advance(ms: number) {
    await this.ctx.clock.idle();
    await this.time.advance(ms);
    await this.settle();
  }

  /** A new server on the same port and data, `downMs` later. Whoever was connected connects again. */
  async restart({ downMs = 0 } = {}) {
    const connected = this.people.filter((person) => person.link);
    for (const person of connected) person.disconnect();
    await this.running.close();
    await this.time.advance(downMs);
    await this.boot(this.running.port);
    await Promise.all(connected.map((person) => person.connect()));
    await this.settle();
  }

  rider(options: PersonOptions = {}) {
    return this.person('Rider', options);
  }

  operator(options: PersonOptions = {}) {
    return this.person('Operator', options);
  }

  /** An approved car driver unless told otherwise, still offline. The photo ids lead to no photos. */
  async driver(
    options: PersonOptions & { vehicleType?: VehicleType; status?: DriverStatus; plate?: string } = {},
  ) {
    const person = await this.person('Driver', options);
    const number = this.people.indexOf(person) + 1;
    const { vehicleType = 'car', status = 'approved', plate = `NB TE ${number}` } = options;
    const photos = {
      licence: `licence-${number}`,
      registration: `registration-${number}`,
      selfie: `selfie-${number}`,
    };
    const application = { vehicleType, make: 'Skoda Octavia', plate, licenceNo: `L${number}`, photos };
    await enrolDriver(this.ctx, this.ctx.db, person.id, application, { status });
    return person;
  }

  /** As if they had always had these details. Through the API, a driver's new name needs a review. */
  async rename(person: TestPerson, name: string, phone = person.details.phone) {
    await changeDetails(this.ctx.db, person.id, { name, searchName: searchable(name), phone });
  }

  /** The same user on another device, or anyone whose token a test has got by itself. */
  async signInAgain(person: Pick<TestPerson, 'id' | 'details'>, token?: string) {
    const accessToken = token ?? (await issueTokens(this.ctx, person.id)).accessToken;
    const device = new TestPerson(this.url, person.id, accessToken, person.details);
    this.people.push(device);
    return device;
  }

  private async person(role: 'Rider' | 'Driver' | 'Operator', options: PersonOptions) {
    const number = ++this.peopleMade;
    const {
      email = `${role.toLowerCase()}${number}@example.org`,
      name = `${role} Number${number}`,
      phone = `+49151234${String(number).padStart(5, '0')}`,
    } = options;
    const { id } = await createAccount(this.ctx, {
      email,
      password: options.password,
      profile: options.profile === false ? undefined : { name, phone },
      operator: role === 'Operator',
    });
    return this.signInAgain({ id, details: { email, name, phone } });
  }

  async close() {
    for (const person of this.people) person.disconnect();
    await this.running.close();
    await this.database.drop();
    await rm(this.dataDir, { recursive: true, force: true });
  }
}

/** Closes by itself when the test ends. */
export async function startTestServer(options: TestOptions = {}) {
  const server = await TestServer.start(options);
  onTestFinished(() => server.close());
  return server;
}
