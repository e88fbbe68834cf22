import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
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

/** The real server on simulated time, behind a network and a gateway that fail as a seed dictates. */
export async function startFaultyWorld(seed: number) {
  const city = await openBundledCity();
  const dataDir = await mkdtemp(path.join(tmpdir(), 'ride-simulation-'));
  const time = new ManualTime(Date.parse('2026-03-04T07:00:00Z'));
  const random = seededRandom(seed);
  const dice = seededRandom(-seed - 1);
  let delayed = [];

  function faultyGateway(ctx) {
    const gateway = createLocalGateway(ctx);
    const faulty = (name) => async (request) => {
      if (world.fault(10)) throw new Error('The gateway is down.');
      const answer = await gateway[name](request);
      if (world.fault(10)) throw new Error('The gateway timed out after acting.');
      return answer;
    };
    return { ...gateway, ...Object.fromEntries(MONEY_CALLS.map((name) => [name, faulty(name)])) };
  }

  async function boot() {
    const overrides = {
      time,
      random,
      services: { gateway: faultyGateway },
      logTo: { write: (line) => world.broken.push(`Logged: ${line}`) },
    };
    world.ctx = await createContext(loadConfig({ dataDir, logLevel: 'error' }), city, overrides);
    await startFeatures(world.ctx);
  }

  /** Runs now, later, twice or never. */
  async function unreliably(deliver) {
    if (world.fault(4)) return undefined;
    if (world.fault(6)) delayed.push(deliver);
    if (world.fault(4)) return void delayed.push(deliver);
    return deliver();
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
      const reply = await unreliably(async () => {
        try {
          return person.inspect(
            await callRoute(world.ctx, collectHandlers(world.ctx.features), name, input, person.caller),
          );
        } catch (error) {
          if (!isRefusal(error) || error.status === 400) world.broken.push(`${name} threw ${error.stack}`);
        }
      });
      return world.fault(4) ? undefined : reply;
    },

    async connect(person) {
      if (person.peer) world.ctx.realtime.remove(person.peer);
      const emit = (event, payload) => {
        person.inspect(payload);
        void unreliably(() => person.hear(event, payload));
      };
      person.peer = { user: person.caller, emit, close: () => undefined };
      world.ctx.realtime.add(person.peer);
      for (const feature of world.ctx.features) await feature.connected?.(world.ctx, person.caller, emit);
    },

    async step(ms) {
      const due = delayed.reverse();
      delayed = [];
      for (const deliver of due) await deliver();
      await world.ctx.clock.idle();
      await time.advance(ms);
      await world.ctx.clock.idle();
    },

    async restart(people) {
      await closeContext(world.ctx);
      await time.advance(dice.below(30_000));
      await boot();
      for (const person of people) await world.connect(person);
    },

    async close() {
      await closeContext(world.ctx);
      await rm(dataDir, { recursive: true });
    },
  };
  await boot();
  return world;
}
