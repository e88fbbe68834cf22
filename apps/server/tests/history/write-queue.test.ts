import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { startTestServer } from '@ride/test-kit/test-server';

test('a long queue of writers lets sockets and timers run before its end, and loses nothing', async () => {
  const { db } = (await startTestServer()).ctx;
  let done = 0;
  const writes = Array.from({ length: 60 }, async (_, n) => {
    const insert = (into: typeof db) =>
      into
        .insertInto('suspended_licences')
        .values({ licenceHash: `${n}` })
        .execute();
    await (n % 3 === 2 ? insert(db) : db.transaction().execute(insert));
    done++;
  });
  await nextTurn();
  expect(done).toBeLessThan(30);
  await Promise.all(writes);
  expect(await db.selectFrom('suspended_licences').selectAll().execute()).toHaveLength(60);
});
