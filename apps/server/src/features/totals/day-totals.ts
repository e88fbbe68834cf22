import type { Today, Totals } from '@ride/contract';
import { sql } from 'kysely';
import { type Counters, counters } from '../../database/tables/totals';
import { transact } from '../../database/transact';
import { dayIn } from '../../shared/city-days';
import type { TotalsDeps } from './deps';

const ROWS_AT_ONCE = 200;
/** No day begins within one, in any time zone. */
const QUARTER_HOUR_MS = 900_000;

type DayRow = Counters & { day: string };

const eachCounter = <Value>(valueOf: (name: keyof Counters) => Value): Record<keyof Counters, Value> =>
  Object.fromEntries(counters.map((name) => [name, valueOf(name)])) as Record<keyof Counters, Value>;

const sumOf = (rows: Counters[]): Counters =>
  eachCounter((name) => rows.reduce((sum, row) => sum + row[name], 0));

/** In order of day, so that two servers lock their days' rows in the same order. */
function byDay(rows: DayRow[]): DayRow[] {
  const days = new Map<string, Counters[]>();
  for (const row of rows) days.set(row.day, [...(days.get(row.day) ?? []), row]);
  return Array.from(days, ([day, parts]) => ({ day, ...sumOf(parts) })).sort((a, b) =>
    a.day < b.day ? -1 : 1,
  );
}

/** Any server may: a row is added by the one that deletes it. */
export async function addUpPending(ctx: TotalsDeps): Promise<void> {
  const { timeZone } = ctx.city.info;
  for (;;) {
    const oldest = await ctx.db
      .selectFrom('pending_totals')
      .select('id')
      .orderBy('id')
      .limit(ROWS_AT_ONCE)
      .execute();
    const ids = oldest.map(({ id }) => id);
    if (ids.length === 0) return;
    await transact(ctx, async ({ db }) => {
      const taken = await db.deleteFrom('pending_totals').where('id', 'in', ids).returningAll().execute();
      if (taken.length === 0) return;
      const added = eachCounter(
        (name) => sql<number>`${sql.ref(`day_totals.${name}`)} + ${sql.ref(`excluded.${name}`)}`,
      );
      await db
        .insertInto('day_totals')
        .values(byDay(taken.map((row) => ({ ...row, day: dayIn(timeZone, row.at) }))))
        .onConflict((conflict) => conflict.column('day').doUpdateSet(added))
        .execute();
    });
    if (ids.length < ROWS_AT_ONCE) return;
    await ctx.clock.pause(0);
  }
}

function toTotals({ pickups, waitMs, rides, completed, unserved, fares, commission }: Counters): Totals {
  const pickupWaitS = pickups > 0 ? Math.round(waitMs / pickups / 1000) : null;
  return { rides, completed, unserved, pickupWaitS, fares, commission };
}

export async function readTotals(
  { db, city }: TotalsDeps,
  from: string,
  to: string,
): Promise<Pick<Today, 'total' | 'days'>> {
  const columns = counters.map((name) => sql.ref(name));
  // One statement, so that a row on its way from one table to the other is seen exactly once.
  const { rows } = await sql<
    Counters & { day: string | null; at: number }
  >`select day, 0 as at, ${sql.join(columns)}
    from day_totals where day between ${from} and ${to}
    union all
    select null, min(at), ${sql.join(columns.map((column) => sql`sum(${column})`))}
    from pending_totals group by at / ${sql.lit(QUARTER_HOUR_MS)}`.execute(db);
  const dated = rows.map((row) => ({ ...row, day: row.day ?? dayIn(city.info.timeZone, row.at) }));
  const days = byDay(dated).filter(({ day }) => from <= day && day <= to);
  return { total: toTotals(sumOf(days)), days: days.map((row) => ({ day: row.day, ...toTotals(row) })) };
}
