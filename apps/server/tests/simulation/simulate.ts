import { findMoneyFaults } from '../support/money-audit';
import { startFaultyWorld } from './faulty-world';
import { watchRides } from './invariants';
import { addDriver, addOperator, addRider } from './people';

const STEP_MS = 5000;
const STEPS_TO_SETTLE = 1500;
// The audit reads every row, so it runs less often than the other checks.
const STEPS_PER_AUDIT = 200;

/** Books rides under faults, lets things settle, and lists the rules that broke. `sabotage` runs before the end. */
export async function simulate({ seed, rides, sabotage = async (_world) => undefined }) {
  const world = Object.assign(await startFaultyWorld(seed), { toldPin: new Set() });
  const riders = [];
  const askPin = (rideId) => riders.find(({ ride }) => ride?.id === rideId)?.ride.pin;
  for (let number = 0; number < 12; number++) riders.push(await addRider(world, number));
  const people = [...riders, await addOperator(world, 99, riders)];
  for (let number = 100; number < 112; number++) people.push(await addDriver(world, number, askPin));
  const check = await watchRides(world);
  const count = async (table, narrow = (query) => query) =>
    (
      await narrow(
        world.ctx.db.selectFrom(table).select(({ fn }) => fn.countAll().as('rows')),
      ).executeTakeFirst()
    ).rows;

  async function step(resyncPercent) {
    for (const person of people) if (world.chance(resyncPercent)) await person.resync();
    await Promise.all(people.map((person) => person.act()));
    await world.step(STEP_MS);
    return check();
  }

  let restarts = 0;
  world.faulty = true;
  for (let steps = 1; world.broken.length === 0 && (await count('rides')) < rides; steps++) {
    await step(10);
    if (steps % STEPS_PER_AUDIT === 0)
      world.broken.push(...(await findMoneyFaults(world.ctx.db, { settled: false })));
    if (world.chance(2)) await world.restart(people).then(() => restarts++);
  }

  world.faulty = false;
  const pending = () => count('payment_operations', (query) => query.where('state', '=', 'pending'));
  let open = 1;
  for (let steps = 0; steps < STEPS_TO_SETTLE && (open > 0 || steps < 30); steps++)
    open = (await step(100)) + (await pending());
  for (const person of people) await person.resync();
  await sabotage(world);
  if ((await check()) > 0) world.broken.push('A ride never ended');
  if (people.some((person) => person.active)) world.broken.push('A client holds a ride that has ended');
  world.broken.push(...(await findMoneyFaults(world.ctx.db, { settled: true })));

  const completed = await count('rides', (query) => query.where('status', '=', 'completed'));
  const result = { seed, rides: await count('rides'), completed, restarts, broken: world.broken };
  await world.close();
  return result;
}
