import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { openBundledCity } from '@ride/city';
import { isRefusal } from '@ride/contract';
import {
  callRoute,
  closeContext,
  collectHandlers,
  createContext,
  createLocalGateway,
  loadConfig,
  ManualTime,
  seededRandom,
  startFeatures,
} from '../../src';

const MONEY_CALLS = ['authorise', 'capture', 'void', 'charge', 'refund'];
/** About as many promise turns as a step's work takes. */
const TURNS_A_STEP = 500;

/**
 * The real server on simulated time, behind a network and a gateway that fail as a seed dictates.
 * `sabotage.routes` and `sabotage.gateway` put bugs in on purpose.
 */
export async function startFaultyWorld(seed: number, sabotage) {
  const city = await openBundledCity();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'ride-simulation-'));
  const time = new ManualTime(Date.parse('2026-03-04T07:00:00Z'));
  const random = seededRandom(seed);
  const dice = seededRandom(-seed - 1);
  let delayed = [];
  let server;

  function faultyGateway(ctx) {
    const local = createLocalGateway(ctx);
    const gateway = { ...local, ...sabotage.gateway?.(local) };
    const faulty = (name) => async (request) => {
      if (world.fault(10)) throw new Error('The gateway is down.');
      const answer = await gateway[name](request);
      if (world.fault(10)) throw new Error('The gateway timed out after acting.');
      return answer;
    };
    return { ...gateway, ...Object.fromEntries(MONEY_CALLS.map((name) => [name, faulty(name)])) };
  }

  async function boot() {
    const life = { isAlive: true };
    const overrides = {
      time,
      random,
      services: { gateway: faultyGateway },
      logTo: { write: (line) => life.isAlive && world.broken.push(`Logged: ${line}`) },
    };
    world.ctx = await createContext(loadConfig({ dataDir, logLevel: 'error' }), city, overrides);
    await startFeatures(world.ctx);
    const handlers = collectHandlers(world.ctx.features);
    server = Object.assign(life, {
      ctx: world.ctx,
      handlers: { ...handlers, ...sabotage.routes?.(handlers) },
    });
  }

  /** Runs now, later, twice or never. */
  function unreliably(deliver) {
    if (world.fault(4)) return undefined;
    if (world.fault(6)) delayed.push(deliver);
    if (world.fault(4)) return void delayed.push(deliver);
    return deliver();
  }

  /** What a server does after it has died is never seen. */
  async function ask(question, work) {
    const asked = server;
    if (!asked.isAlive) return undefined;
    try {
      const answer = await work(asked);
      return asked.isAlive ? answer : undefined;
    } catch (error) {
      if (asked.isAlive && (!isRefusal(error) || error.status === 400))
        world.broken.push(`${question} threw ${error.stack}`);
    }
  }

  const world = {
    ctx: null,
    time,
    faulty: false,
    broken: [],
    chance: (percent) => dice.below(100) < percent,
    fault: (percent) => world.faulty && world.chance(percent),
    below: dice.below,
    pick: (items) => items[dice.below(items.length)],

    /** Resolves to undefined when the call was refused or lost, or its reply was. */
    async call(person, name, input = {}) {
      const reply = await unreliably(() =>
        ask(name, async ({ ctx, handlers }) =>
          person.inspect(await callRoute(ctx, handlers, name, input, person.caller)),
        ),
      );
      return world.fault(4) ? undefined : reply;
    },

    disconnect: (person) => person.peer && world.ctx.realtime.remove(person.peer),

    connect: (person) =>
      ask('Connecting', async (reached) => {
        world.disconnect(person);
        const emit = (event, payload) => {
          if (!reached.isAlive) return;
          person.inspect(payload);
          unreliably(() => person.hear(event, payload));
        };
        person.peer = { user: person.caller, emit, close: () => undefined };
        reached.ctx.realtime.add(person.peer);
        for (const feature of reached.ctx.features)
          await feature.connected?.(reached.ctx, person.caller, emit);
      }),

    async step(ms) {
      const due = delayed.reverse();
      delayed = [];
      await Promise.all(due.map((deliver) => deliver()));
      await world.ctx.clock.idle();
      await time.advance(ms);
      await world.ctx.clock.idle();
    },

    stop: () => closeContext(world.ctx),

    /** Cuts the server off from its database in the middle of whatever it is doing. It saves nothing. */
    async crashSoon() {
      if (world.chance(30)) await setImmediate();
      for (let turns = dice.below(TURNS_A_STEP); turns > 0; turns--) await null;
      server.isAlive = false;
      await Promise.all([world.ctx.clock.stop(), world.ctx.db.destroy()]);
    },

    async startAgain(people) {
      await time.advance(dice.below(30_000));
      await boot();
      for (const person of people) await world.connect(person);
      await world.ctx.clock.idle();
    },

    async close() {
      await closeContext(world.ctx);
      await rm(dataDir, { recursive: true });
    },
  };
  await boot();
  return world;
}
