import Sqlite from 'better-sqlite3';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

const DISK_FAULT = /^SQLITE_(FULL|IOERR|READONLY)/;
const WRITERS_PER_TURN = 8;

interface Prepared {
  statement: Sqlite.Statement;
  toRow(values: unknown[]): Record<string, unknown>;
}

/** The library's own rows are slow to make and, with as many columns as a ride has, slow to read and copy. */
function rowMaker(columns: Sqlite.ColumnDefinition[]): Prepared['toRow'] {
  const names = columns.map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  // SQLite stores booleans as 0 and 1.
  const isBoolean = columns.map(({ type }) => type === 'boolean');
  return (values) => {
    const row: Record<string, unknown> = { ...blank };
    for (let i = 0; i < values.length; i++) {
      if (values[i] !== null) row[names[i]] = isBoolean[i] ? values[i] === 1 : values[i];
    }
    return row;
  };
}

/** An open database file, with its prepared statements. */
class Handle {
  readonly database: Sqlite.Database;
  lastDiskFaultAt = -Infinity;
  private readonly statements = new LRUCache<string, Prepared>({ max: 1000 });

  constructor(file: string) {
    this.database = new Sqlite(file);
    for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON']) {
      this.database.pragma(pragma);
    }
    // What an account deletion erases must not linger in free pages.
    this.database.pragma('secure_delete = ON');
  }

  prepare(sql: string): Prepared {
    let prepared = this.statements.get(sql);
    if (!prepared) {
      const statement = this.database.prepare(sql);
      prepared = { statement, toRow: rowMaker(statement.reader ? statement.raw().columns() : []) };
      this.statements.set(sql, prepared);
    }
    return prepared;
  }

  run<R>(query: CompiledQuery): QueryResult<R> {
    try {
      return this.execute(query);
    } catch (error) {
      if (error instanceof Sqlite.SqliteError && DISK_FAULT.test(error.code))
        this.lastDiskFaultAt = performance.now();
      throw error;
    }
  }

  private execute<R>({ sql, parameters }: CompiledQuery): QueryResult<R> {
    const { statement, toRow } = this.prepare(sql);
    const values = parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));
    if (!statement.reader) return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };
    return { rows: (statement.all(values) as unknown[][]).map(toRow) as R[] };
  }
}

/** Lets writers take turns, first come first served. */
class WriteLock {
  holder: object | null = null;
  private readonly waiting: (() => void)[] = [];
  private handovers = 0;

  async acquire(holder: object): Promise<void> {
    if (this.holder) await new Promise<void>((resolve) => this.waiting.push(resolve));
    this.holder = holder;
  }

  release(): void {
    const next = this.waiting.shift();
    this.holder = next ? this : null;
    if (!next) this.handovers = 0;
    // SQLite never waits for the event loop, so a long queue would keep every socket waiting until its end.
    else if (++this.handovers % WRITERS_PER_TURN === 0) setImmediate(next);
    else next();
  }
}

/**
 * Behaves as PostgreSQL does: while a transaction is open, reads outside it see the last commit
 * instead of waiting. Unlike Kysely's own driver, it also keeps prepared statements and booleans.
 */
export class SqliteDriver implements Driver {
  private readonly writer: Handle;
  private readonly reader: Handle;
  private readonly lock = new WriteLock();

  constructor(file: string) {
    this.writer = new Handle(file);
    this.reader = new Handle(file);
  }

  get msSinceDiskFault(): number {
    return performance.now() - this.writer.lastDiskFaultAt;
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    const connection: DatabaseConnection = {
      executeQuery: (query) => this.execute(connection, query),
      streamQuery() {
        throw new Error('Streaming is not supported: read in pages.');
      },
    };
    return connection;
  }

  private async execute<R>(connection: DatabaseConnection, query: CompiledQuery): Promise<QueryResult<R>> {
    const { holder } = this.lock;
    if (holder === connection && !this.writer.database.inTransaction) {
      // Whoever caught that failure and went on would commit the rest of their work without its start.
      throw new Sqlite.SqliteError('The transaction was undone by an earlier failure.', 'SQLITE_IOERR');
    }
    if (holder === null || holder === connection) return this.writer.run(query);
    if (this.writer.prepare(query.sql).statement.readonly) return this.reader.run(query);
    await this.lock.acquire(connection);
    try {
      return this.writer.run(query);
    } finally {
      this.lock.release();
    }
  }

  async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await this.lock.acquire(connection);
    this.writer.run(CompiledQuery.raw('begin immediate'));
  }

  async commitTransaction(): Promise<void> {
    this.writer.run(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(): Promise<void> {
    // A full disk rolls the transaction back by itself.
    if (this.writer.database.inTransaction) this.writer.run(CompiledQuery.raw('rollback'));
  }

  async releaseConnection(connection: DatabaseConnection): Promise<void> {
    if (this.lock.holder === connection) this.lock.release();
  }

  async destroy(): Promise<void> {
    this.reader.database.close();
    this.writer.database.close();
  }
}
