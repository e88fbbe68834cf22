import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { transact } from '../../src/database/transact';
import { postgresUrl } from '@ride/test-kit/test-database';
import { startTestServer } from '@ride/test-kit/test-server';

test.skipIf(postgresUrl)('every commit is flushed to the disk before it is answered', async () => {
  const { ctx } = await startTestServer();
  const FULL = 2;
  expect((await sql`pragma synchronous`.execute(ctx.db)).rows).toEqual([{ synchronous: FULL }]);
});

test.skipIf(postgresUrl)(
  'a transaction that a full disk has undone cannot go on and commit its second half',
  async () => {
    const server = await startTestServer();
    const [{ ctx }, rider] = [server, await server.rider()];
    await sql`pragma max_page_count = 1`.execute(ctx.db);
    const saving = transact(ctx, async ({ db }) => {
      const user = db.updateTable('users').where('id', '=', rider.id);
      await user.set({ ratingCount: 1 }).execute();
      const photo = {
        id: 'large',
        userId: rider.id,
        kind: 'selfie',
        jpeg: Buffer.alloc(1e6),
        createdAt: 0,
      } as const;
      await expect(db.insertInto('photos').values(photo).execute()).rejects.toMatchObject({
        code: 'SQLITE_FULL',
      });
      await user.set({ ratingSum: 5 }).execute();
    });
    await expect(saving).rejects.toThrow('undone');
    expect(await ctx.db.selectFrom('users').select(['ratingCount', 'ratingSum']).execute()).toEqual([
      { ratingCount: 0, ratingSum: 0 },
    ]);
  },
);
