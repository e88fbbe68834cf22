import { createHash } from 'node:crypto';
import pg from 'pg';
import { SetupError } from '../config/setup-error';
import { errorCode } from '../runtime/error-code';
import type { Recovery } from './recovery';

const ANSWER_MS = 5000;
/** Long enough for PostgreSQL to notice that the last holder's process has died. */
const LOCK_WAIT_MS = 2000;
const LOCK_NOT_AVAILABLE = '55P03';

/** The first half of an advisory lock's key. */
const SEAT_LOCK = 0x52494401;

/** What servers must agree on. Each holds a lock whose second half stands for its own value. */
const matters = {
  secret: {
    lock: SEAT_LOCK + 1,
    refusal: 'has a different secret. Set the same AUTH_SECRET on every server, or on none.',
  },
  city: { lock: SEAT_LOCK + 2, refusal: 'serves a different city. Set CITY_DIR alike on every server.' },
  migrations: {
    lock: SEAT_LOCK + 3,
    refusal: 'runs a release with different tables. Stop every server before you upgrade.',
  },
};
type Matter = keyof typeof matters;

// Without these, the locks of a machine that lost its power would last for hours.
const SESSION_SETTINGS = `set lock_timeout = ${LOCK_WAIT_MS};
  set tcp_keepalives_idle = 5; set tcp_keepalives_interval = 2; set tcp_keepalives_count = 3`;

const OTHER_HOLDERS = `select objid::int as key from pg_locks
  where locktype = 'advisory' and classid = $1 and granted and pid <> pg_backend_pid()
  and database = (select oid from pg_database where datname = current_database())`;

export class SeatTaken extends SetupError {}

/**
 * A server's place at a PostgreSQL database, held as advisory locks on a connection of its own.
 * Servers that talk through Redis share the database. Anyone else holds it alone.
 */
export class DatabaseSeat {
  private client: pg.Client | null = null;
  private readonly broken = new WeakSet<pg.Client>();
  private readonly agreed = new Map<Matter, number>();

  constructor(
    private readonly url: string,
    private readonly mode: 'shared' | 'alone',
  ) {}

  async take(): Promise<void> {
    const timeouts = { connectionTimeoutMillis: ANSWER_MS, query_timeout: ANSWER_MS };
    const client = new pg.Client({ connectionString: this.url, ...timeouts });
    this.client = client.on('error', () => this.broken.add(client));
    const lock = this.mode === 'shared' ? 'pg_advisory_lock_shared' : 'pg_advisory_lock';
    try {
      await client.connect();
      await this.query(`${SESSION_SETTINGS}; select ${lock}(${SEAT_LOCK}, 0)`);
      for (const [matter, key] of this.agreed) await this.compare(matter, key);
    } catch (error) {
      await this.leave();
      if (errorCode(error) !== LOCK_NOT_AVAILABLE) throw error;
      throw new SeatTaken(
        'Another server is running on this database. Stop it, or set the same REDIS_URL on every server.',
      );
    }
  }

  /** Refuses a value other than that of the servers that are running. Once all have stopped, any will do. */
  async agreeOn(matter: Matter, value: string): Promise<void> {
    const key = createHash('sha256').update(value).digest().readUInt32BE() >>> 1;
    this.agreed.set(matter, key);
    await this.compare(matter, key);
  }

  async countOtherServers(): Promise<number> {
    return (await this.query(OTHER_HOLDERS, [matters.secret.lock])).length;
  }

  /** Tells `recovery` whether the database answers, and takes the seat again after an outage. */
  async check(recovery: Recovery): Promise<'held' | 'lost'> {
    // The database may be back already, and to call it lost would fail the queries under way.
    if (this.client && this.broken.has(this.client)) {
      await this.leave();
      recovery.mayHaveDropped();
    }
    const wasHeld = this.client !== null;
    try {
      await (wasHeld ? this.query('select') : this.take());
      recovery.mend('seat');
      recovery.mend('database');
      return 'held';
    } catch (error) {
      await this.leave();
      recovery.lose(error instanceof SeatTaken ? 'seat' : 'database', error);
      if (error instanceof SeatTaken) recovery.mend('database');
      return 'lost';
    }
  }

  async leave(): Promise<void> {
    const { client } = this;
    this.client = null;
    const ended = client?.end();
    // A database that hangs would never close its side.
    client?.connection.stream.destroy();
    await ended;
  }

  private async compare(matter: Matter, key: number): Promise<void> {
    const { lock, refusal } = matters[matter];
    await this.query(`select pg_advisory_lock_shared(${lock}, ${key})`);
    const others = await this.query(OTHER_HOLDERS, [lock]);
    if (others.some((other) => other.key !== key))
      throw new SeatTaken(`Another server on this database ${refusal}`);
  }

  private async query(text: string, values?: number[]): Promise<{ key: number }[]> {
    if (!this.client) throw new Error('The seat has been left.');
    return (await this.client.query<{ key: number }>(text, values)).rows;
  }
}
