import { openCity, prepareBundledCity } from '@ride/city';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { InstrumentedServer } from '@ride/test-kit/instrumented/instrumented-server';
import { seedHistory } from '@ride/test-kit/tour/lists';
import { Tour } from '@ride/test-kit/tour/tour';
import { leftOut, tourEverything } from '@ride/test-kit/tour/whole-tour';
import { postgresUrl } from '@ride/test-kit/test-database';

const SMALL_TABLES =
  /^(fare_tables|ride_options|street_closures|operator_places|service_settings|erasures|pending_totals|heartbeat|traffic|drive_samples|departed_identifiers|oauthClient|oauthResource|oauthClientResource|oauthConsent|kysely_\w+)$/;
/** From one end of an index, with nothing to pass over, so the scan stops at its limit. */
const FIRST_ROWS =
  / from "\w+"( where ("deletedAt" is null and )?true( and true)?)?( order by [^?()]+)? limit \?/;

/** SQLite keeps no statistics here, so it plans for a small database as it does for a large one. */
function scansIn(database: Sqlite.Database, sql: string) {
  const namesOf = (query: string) => database.prepare<[], string>(query).pluck().all();
  const partialIndexes = namesOf(
    `select name from sqlite_master where type = 'index' and sql like '% where %'`,
  );
  const parameters = Array.from(sql.matchAll(/\?/g), () => null);
  const plan = database.prepare<null[], { detail: string }>(`explain query plan ${sql}`).all(...parameters);
  const steps = plan.map(({ detail }) => detail);
  const subqueries = steps.map((step) => /^(?:CO-ROUTINE|MATERIALIZE) (\S+)/.exec(step)?.[1]);
  const sortsItAll = steps.includes('USE TEMP B-TREE FOR ORDER BY') && !subqueries.some(Boolean);
  return steps.filter((step) => {
    if (step.includes('AUTOMATIC')) return true;
    const [, table, index] =
      /^SCAN (?!(?:\d+.|CONSTANT) ?(?:ROW|CONSTANT))(\S+)(?: .*INDEX (\S+))?/.exec(step) ?? [];
    if (!table || SMALL_TABLES.test(table) || subqueries.includes(table)) return false;
    // These indexes hold only what is live or waiting.
    return !partialIndexes.includes(index) && (sortsItAll || !FIRST_ROWS.test(sql));
  });
}

test.skipIf(postgresUrl)(
  'the tour calls every route and event, and none of them scans a growing table',
  async () => {
    const cityDir = await prepareBundledCity();
    const server = new InstrumentedServer();
    const tour = new Tour(server, await server.open(cityDir), await openCity(cityDir));
    onTestFinished(() => server.close());
    const archive = await seedHistory(tour, 400);

    const prepare = vi.spyOn(Sqlite.prototype, 'prepare');
    const labels: string[] = [];
    tour.time = (label, step) => {
      labels.push(label);
      return step();
    };
    await server.restart();
    await tourEverything(tour, archive);
    const statements = new Set(prepare.mock.calls.map(([sql]) => sql.trim()));
    const database = prepare.mock.contexts.at(-1) as Sqlite.Database;
    prepare.mockRestore();

    expect(await leftOut(tour, labels)).toEqual([]);
    // The plan of a plain insert lists scans for orphaned rows, which run only once a foreign key is broken.
    const queries = [...statements].filter(
      (sql) =>
        /^(select|update|delete|with|insert.*select)/is.test(sql) && !/sqlite_master|pragma_/.test(sql),
    );
    expect(queries.length).toBeGreaterThan(100);
    expect(queries.flatMap((sql) => scansIn(database, sql).map((scan) => `${scan}: ${sql}`))).toEqual([]);
    expect(
      scansIn(database, 'select "id" from "users" where "name" like ? order by "createdAt" limit ?'),
    ).toHaveLength(1);
  },
);
