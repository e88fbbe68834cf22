import { fileRoutes } from '@ride/contract';
import { expect, test } from 'vitest';
import { startOfDay } from '../../src/shared/city-days';
import { startTestServer } from '@ride/test-kit/test-server';

test.each([
  ['Europe/Berlin', '2026-03-29', '2026-03-28T23:00:00.000Z'],
  ['Europe/Berlin', '2026-03-30', '2026-03-29T22:00:00.000Z'],
  ['Asia/Kathmandu', '2026-03-04', '2026-03-03T18:15:00.000Z'],
  ['Pacific/Kiritimati', '2026-03-04', '2026-03-03T10:00:00.000Z'],
  ['America/Havana', '2026-11-01', '2026-11-01T04:00:00.000Z'],
  ['Atlantic/Azores', '2026-10-25', '2026-10-25T00:00:00.000Z'],
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00:00.000Z'],
])('in %s, %s starts at %s', (timeZone, day, start) => {
  expect(new Date(startOfDay(timeZone, day)).toISOString()).toBe(start);
});

test('the ledger is exported for a span of the city’s days, each entry once', async () => {
  const server = await startTestServer();
  const operator = await server.operator();
  const midnight = Date.parse('2026-03-01T23:00:00Z');
  const moments = [
    midnight - 1,
    ...Array<number>(250).fill(midnight),
    midnight + 86_399_999,
    midnight + 86_400_000,
  ];
  const entry = { kind: 'cash_refund', debit: 'refunds', credit: 'bank', amount: 1 } as const;
  await server.ctx.db
    .insertInto('ledger')
    .values(moments.map((at) => ({ ...entry, at })))
    .execute();
  const download = (query: string) => operator.fetch(`${fileRoutes.getLedgerCsv.path}?${query}`);
  const linesFor = async (query: string) =>
    (await (await download(query)).text()).trim().split('\r\n').slice(1);

  const day = await linesFor('from=2026-03-02&to=2026-03-02');
  expect(new Set(day).size).toBe(251);
  expect(day.map((line) => line.split(',')[2])).toEqual(Array(251).fill('2026-03-02'));
  expect(await linesFor('from=&to=2026-03-01')).toHaveLength(1);
  expect(await linesFor('from=2026-03-03')).toHaveLength(1);
  for (const query of ['from=&to=', 'from=0001-01-01&to=9999-12-31']) {
    expect(await linesFor(query)).toHaveLength(moments.length);
  }
  for (const query of ['from=2026-02-30', 'to=yesterday', 'from=2026-03-03&to=2026-03-02']) {
    expect(await (await download(query)).json(), query).toMatchObject({ fields: [{ problem: 'invalid' }] });
  }
});
