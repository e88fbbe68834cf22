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
