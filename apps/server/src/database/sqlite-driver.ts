import Sqlite from 'better-sqlite3';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

interface Prepared {
  statement: Sqlite.Statement;
  /** SQLite stores booleans as 0 and 1. */
  booleanColumns: string[];
}

/** An open database file, with its prepared statements. */
class Handle {
  readonly database: Sqlite.Database;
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
      const columns = statement.reader ? statement.columns() : [];
      const booleanColumns = columns.filter(({ type }) => type === 'boolean').map(({ name }) => name);
      prepared = { statement, booleanColumns };
      this.statements.set(sql, prepared);
    }
    return prepared;
  }

  run<R>({ sql, parameters }: CompiledQuery): QueryResult<R> {
    const { statement, booleanColumns } = this.prepare(sql);
    const values = parameters.map((value) => (typeof value === 'boolean' ? Number(value) : value));
    if (!statement.reader) return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };
    const rows = statement.all(values) as Record<string, unknown>[];
    for (const name of booleanColumns) {
      for (const row of rows) if (row[name] !== null) row[name] = row[name] === 1;
    }
    return { rows: rows as R[] };
  }
}

/** Lets writers take turns, first come first served. */
class WriteLock {
  holder: object | null = null;
  private readonly waiting: (() => void)[] = [];

  async acquire(holder: object): Promise<void> {
    if (this.holder) await new Promise<void>((resolve) => this.waiting.push(resolve));
    this.holder = holder;
  }

  release(): void {
    const next = this.waiting.shift();
    if (next) next();
    else this.holder = null;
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
