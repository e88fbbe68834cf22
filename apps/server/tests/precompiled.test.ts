import { expect, test, vi } from 'vitest';
import { precompiled, precompiledInsert } from '../src/database/precompiled';
import { startTestServer } from '@ride/test-kit/test-server';

const ping = (at: number) => ({
  rideId: 'ride',
  driverId: 'driver',
  at,
  lat: 1,
  lng: 2,
  heading: 3,
  accuracyM: 4,
});

test('a precompiled insert stores any number of rows, in order', async () => {
  const { db } = (await startTestServer()).ctx;
  const insert = precompiledInsert('location_pings');
  const times: number[] = [];
  for (const count of [0, 1, 3, 7, 343]) {
    await insert(
      db,
      Array.from({ length: count }, () => ping(times.push(times.length) - 1)),
    );
  }
  const stored = await db.selectFrom('location_pings').select('at').orderBy('id').execute();
  expect(stored.map(({ at }) => at)).toEqual(times);
});

test('a precompiled query is built once for each list of fields, and leaves out those that are undefined', async () => {
  const { db } = (await startTestServer()).ctx;
  await db
    .insertInto('location_pings')
    .values([ping(1), ping(2)])
    .execute();
  const build = vi.fn((on, { at, ...patch }) =>
    on.updateTable('location_pings').set(patch).where('at', '=', at).returning(['driverId', 'lat']),
  );
  const update = precompiled(build);
  expect(await update(db, { at: 1, lat: 10 })).toEqual([{ driverId: 'driver', lat: 10 }]);
  expect(await update(db, { at: 2, lat: 20, driverId: undefined })).toEqual([
    { driverId: 'driver', lat: 20 },
  ]);
  expect(build).toHaveBeenCalledTimes(1);
  expect(await update(db, { at: 1, driverId: "o'clock" })).toEqual([{ driverId: "o'clock", lat: 10 }]);
});
