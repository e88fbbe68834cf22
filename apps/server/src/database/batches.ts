import type { Clock } from '../runtime/clock';

interface OrderedQuery<Row> {
  limit(rows: number): { execute(): Promise<Row[]> };
}

/** Reads a long result a little at a time. `after` gives the rows that follow one, or all of them, in order. */
export async function* inBatches<Key, Row extends Key>(
  size: number,
  after: (last?: Key) => OrderedQuery<Row>,
): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await after(rows.at(-1)).limit(size).execute();
    if (rows.length > 0) yield rows;
  } while (rows.length === size);
}

/** About a millisecond or two of reading. */
const BACKGROUND_BATCH_ROWS = 500;

/** The same for background work. SQLite answers without waiting, so live traffic gets a turn between batches. */
export async function* inBackgroundBatches<Key, Row extends Key>(
  clock: Clock,
  after: (last?: Key) => OrderedQuery<Row>,
): AsyncGenerator<Row[]> {
  for await (const rows of inBatches(BACKGROUND_BATCH_ROWS, after)) {
    yield rows;
    if (rows.length === BACKGROUND_BATCH_ROWS) await clock.pause(0);
  }
}
