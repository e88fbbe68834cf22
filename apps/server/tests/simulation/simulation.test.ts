import { expect, test } from 'vitest';
import { simulate } from './simulate';

test('no rule breaks under lost messages, gateway faults and restarts', { timeout: 240_000 }, async () => {
  const { broken, completed } = await simulate({ seed: 1, rides: 80 });
  expect(broken).toEqual([]);
  expect(completed).toBeGreaterThan(20);
});

test('the simulation notices an illegal change of state', { timeout: 240_000 }, async () => {
  const sabotage = ({ ctx }) =>
    ctx.db.updateTable('rides').set({ status: 'no_driver' }).where('status', '=', 'completed').execute();
  const { broken } = await simulate({ seed: 2, rides: 20, sabotage });
  expect(broken).toContainEqual(expect.stringContaining('went from completed to no_driver'));
});
