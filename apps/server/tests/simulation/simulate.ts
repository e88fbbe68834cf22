import { findMoneyFaults } from '@ride/test-kit/money-audit';
import { startFaultyWorld } from './faulty-world';
import { watchRules } from './invariants';
import { addDriver, addOperator, addRider } from './people';

const STEP_MS = 5000;
const STEPS_TO_END_RIDES = 150;
/** A payment that has failed often is retried rarely. */
const STEPS_TO_SETTLE = 1500;
/** Riders come and go, so that checking one's whole history stays cheap. */
const NEW_RIDER_PERCENT = 5;

function countRows({ ctx }, table, narrow = (query) => query) {
  const rows = narrow(ctx.db.selectFrom(table).select(({ fn }) => fn.countAll().as('rows')));
  return rows.executeTakeFirst().then((result) => result.rows);
}

async function checkClientsAgree(world, people) {
  for (const person of people) {
    await person.resync();
    if (!person.ride) continue;
    const { status } = await world.call(person, 'getRide', { rideId: person.ride.id });
    if (status !== person.ride.status)
      world.broken.push(`A client holds ${person.ride.id} as ${person.ride.status}, not ${status}`);
  }
}

/** Books rides under faults, lets things settle, and lists the rules that broke. */
export async function simulate({ seed, rides, sabotage = {} }) {
  const world = await startFaultyWorld(seed, sabotage);
  Object.assign(world, { toldPin: new Set(), changedDropoff: new Set() });
  const riders = [];
  const askPin = (rideId) => riders.find(({ ride }) => ride?.id === rideId)?.ride.pin;
  let peopleMade = 0;
  const others = [await addOperator(world, ++peopleMade, riders)];
  while (riders.length < 12) riders.push(await addRider(world, ++peopleMade));
  while (others.length < 13) others.push(await addDriver(world, ++peopleMade, askPin));
  const people = () => [...riders, ...others];
  const check = await watchRules(world);
  await sabotage.database?.(world.ctx.db);
  const tally = { restarts: 0, crashes: 0 };

  async function replaceIdleRider() {
    const place = world.below(riders.length);
    if (riders[place].active) return;
    world.faulty = false;
    // They may have a ride whose booking's reply was lost, and its driver would wait for their PIN for good.
    await riders[place].resync();
    if (!riders[place].active) {
      world.disconnect(riders[place]);
      riders[place] = await addRider(world, ++peopleMade);
    }
    world.faulty = true;
  }

  async function step(resyncPercent) {
    for (const person of people()) if (world.chance(resyncPercent)) await person.resync();
    const crashes = world.fault(2);
    await Promise.all([...people().map((person) => person.act()), crashes && world.crashSoon()]);
    const stops = !crashes && world.fault(1);
    if (stops) await world.stop();
    if (crashes || stops) {
      tally[crashes ? 'crashes' : 'restarts']++;
      await world.startAgain(people());
    }
    await world.step(STEP_MS);
    return check();
  }

  world.faulty = true;
  while (world.broken.length === 0 && (await countRows(world, 'rides')) < rides) {
    await step(10);
    if (world.chance(NEW_RIDER_PERCENT)) await replaceIdleRider();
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
  if (world.broken.length === 0) {
    await checkClientsAgree(world, people());
    world.broken.push(...(await findMoneyFaults(world.ctx.db, { settled: true })));
  }

  const completed = await countRows(world, 'rides', (query) => query.where('status', '=', 'completed'));
  const result = { seed, rides: await countRows(world, 'rides'), completed, ...tally, broken: world.broken };
  await world.close();
  return result;
}
