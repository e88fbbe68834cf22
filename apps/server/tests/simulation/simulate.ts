import { findMoneyFaults } from '@ride/test-kit/money-audit';
import { addCheats } from './cheats';
import { watchFairness } from './fairness';
import { startFaultyWorld } from './faulty-world';
import { watchRules } from './invariants';
import { addDriver, addOperator, addRider } from './people';
import { Witness } from './witness';

const STEP_MS = 5000;
/** So that a short run has a crash whatever its seed. */
const FIRST_CRASH_BY_STEP = 40;
const STEPS_TO_END_RIDES = 150;
/** A payment that has failed often is retried rarely. */
const STEPS_TO_SETTLE = 1500;
/** Riders come and go, so that checking one's whole history stays cheap. */
const NEW_RIDER_PERCENT = 5;

function countRows({ ctx }, table, narrow = (query) => query) {
  const rows = narrow(ctx.db.selectFrom(table).select(({ fn }) => fn.countAll().as('rows')));
  return rows.executeTakeFirst().then((result) => result.rows);
}

async function checkClientsAgree(world, phones) {
  for (const phone of phones) {
    await phone.resync();
    if (!phone.ride) continue;
    const { status } = await world.call(phone, 'getRide', { rideId: phone.ride.id });
    if (status !== phone.ride.status)
      world.broken.push(`A client holds ${phone.ride.id} as ${phone.ride.status}, not ${status}`);
  }
}

/** Books rides under faults, lets things settle, and lists the rules that broke. */
export async function simulate({ seed, rides, sabotage = {} }) {
  const world = await startFaultyWorld(seed, sabotage);
  Object.assign(world, {
    toldPin: new Set(),
    changedDropoff: new Set(),
    allowedOptions: new Map(),
    peopleMade: 0,
  });
  world.witness = new Witness(world);
  world.town = {
    centre: world.ctx.city.info.centre,
    now: () => world.time.now(),
    random: () => world.below(1e6) / 1e6,
    isCheating: () => world.faulty,
    hearPin: async (rideId) =>
      [...riders, ...passengers].find(({ phone }) => phone.ride?.id === rideId)?.phone.ride.pin ?? null,
  };
  const riders = [];
  const others = [await addOperator(world, riders)];
  while (riders.length < 12) riders.push(await addRider(world));
  while (others.length < 11) others.push(await addDriver(world));
  const { cheats, passengers } = await addCheats(world);
  const people = () => [...riders, ...others, ...cheats];
  const phones = () => people().map(({ phone }) => phone);
  const check = await watchRules(world);
  const fairness = await watchFairness(world, others[0].phone, people);
  await sabotage.database?.(world.ctx.db);
  const tally = { restarts: 0, crashes: 0 };
  let steps = 0;

  async function replaceIdleRider() {
    const place = world.below(riders.length);
    const { phone } = riders[place];
    if (phone.activeRide) return;
    world.faulty = false;
    // They may have a ride whose booking's reply was lost, and its driver would wait for their PIN for good.
    await phone.resync();
    if (!phone.activeRide) {
      world.disconnect(phone);
      riders[place] = await addRider(world);
    }
    world.faulty = true;
  }

  async function step(resyncPercent) {
    for (const phone of phones()) if (world.chance(resyncPercent)) await phone.resync();
    const crashes = world.fault(2) || (world.faulty && ++steps >= FIRST_CRASH_BY_STEP && tally.crashes === 0);
    await Promise.all([...people().map((person) => person.takeTurn()), crashes && world.crashSoon()]);
    const stops = !crashes && world.fault(1);
    if (stops) await world.stop();
    if (crashes || stops) {
      tally[crashes ? 'crashes' : 'restarts']++;
      await world.startAgain(phones());
    }
    await world.step(STEP_MS);
    await fairness.step();
    return check();
  }

  world.faulty = true;
  while (world.broken.length === 0 && (await countRows(world, 'rides')) < rides) {
    await step(10);
    if (world.chance(NEW_RIDER_PERCENT)) await replaceIdleRider();
    world.faulty = false;
    for (const cheat of cheats) await cheat.comeBackIfDue?.();
    world.faulty = true;
  }

  world.faulty = false;
  const pending = () =>
    countRows(world, 'payment_operations', (query) => query.where('state', '=', 'pending'));
  const openHolds = () => countRows(world, 'holds', (query) => query.where('closedAt', 'is', null));
  for (let steps = 0; steps < STEPS_TO_SETTLE && world.broken.length === 0; steps++) {
    const active = await step(100);
    if (active > 0 && steps > STEPS_TO_END_RIDES) world.broken.push('A ride never ended');
    if (active + (await pending()) + (await openHolds()) === 0) break;
  }
  // The driver of the last ride may have yet to say that it was not paid.
  if (world.broken.length === 0) await step(100);
  if (world.broken.length === 0) {
    await checkClientsAgree(world, phones());
    world.broken.push(...(await findMoneyFaults(world.ctx.db, { settled: true })));
  }

  const fairPlay = world.broken.length === 0 ? await fairness.finish() : {};
  const completed = await countRows(world, 'rides', (query) => query.where('status', '=', 'completed'));
  const options = await world.ctx.db
    .selectFrom('rides')
    .select('optionId')
    .distinct()
    .where('status', '=', 'completed')
    .execute();
  const result = {
    options: options.length,
    seed,
    rides: await countRows(world, 'rides'),
    completed,
    ...tally,
    ...fairPlay,
    broken: world.broken,
  };
  await world.close();
  return result;
}
