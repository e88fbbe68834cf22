import { createHash } from 'node:crypto';
import pg from 'pg';
import { SetupError } from '../config/setup-error';
import { errorCode } from '../runtime/error-code';
import type { Recovery } from '../runtime/recovery';

const TIMEOUT_MS = 5000;
/** Long enough for PostgreSQL to notice that the last holder's process has died. */
const LOCK_WAIT_MS = 2000;
const LOCK_NOT_AVAILABLE = '55P03';

/** The first half of an advisory lock's key. */
const BASE_LOCK = 0x52494401;

/** What servers must agree on. Each holds a lock whose second half is a hash of its own value. */
const sharedSettings = {
  secret: {
    lock: BASE_LOCK + 1,
    refusal: 'has a different secret. Set the same AUTH_SECRET on every server, or on none.',
  },
  city: { lock: BASE_LOCK + 2, refusal: 'serves a different city. Set CITY_DIR alike on every server.' },
  migrations: {
    lock: BASE_LOCK + 3,
    refusal: 'runs a release with different tables. Stop every server before you upgrade.',
  },
};
type SharedSetting = keyof typeof sharedSettings;

// Without these, the locks of a machine that lost its power would last for hours.
const SESSION_SETTINGS = `set lock_timeout = ${LOCK_WAIT_MS};
  set tcp_keepalives_idle = 5; set tcp_keepalives_interval = 2; set tcp_keepalives_count = 3`;

const OTHER_HOLDERS = `select objid::int as key from pg_locks
  where locktype = 'advisory' and classid = $1 and granted and pid <> pg_backend_pid()
  and database = (select oid from pg_database where datname = current_database())`;

export class LockConflict extends SetupError {}

/**
 * The PostgreSQL advisory lock that a running server holds, on a connection of its own.
 * Servers that talk through Redis share it. Any other process holds it exclusively.
 */
export class AdvisoryLock {
  private client: pg.Client | null = null;
  private readonly broken = new WeakSet<pg.Client>();
  private readonly agreed = new Map<SharedSetting, number>();

  constructor(
    private readonly url: string,
    private readonly mode: 'shared' | 'exclusive',
  ) {}

  async acquire(): Promise<void> {
    const timeouts = { connectionTimeoutMillis: TIMEOUT_MS, query_timeout: TIMEOUT_MS };
    const client = new pg.Client({ connectionString: this.url, ...timeouts });
    this.client = client.on('error', () => this.broken.add(client));
    const lock = this.mode === 'shared' ? 'pg_advisory_lock_shared' : 'pg_advisory_lock';
    try {
      await client.connect();
      await this.query(`${SESSION_SETTINGS}; select ${lock}(${BASE_LOCK}, 0)`);
      for (const [setting, key] of this.agreed) await this.compare(setting, key);
    } catch (error) {
      await this.release();
      if (errorCode(error) !== LOCK_NOT_AVAILABLE) throw error;
      throw new LockConflict(
        'Another server is running on this database. Stop it, or set the same REDIS_URL on every server.',
      );
    }
  }

  /** Refuses a value other than that of the servers that are running. Once all have stopped, any will do. */
  async assertSame(setting: SharedSetting, value: string): Promise<void> {
    const key = createHash('sha256').update(value).digest().readUInt32BE() >>> 1;
    this.agreed.set(setting, key);
    await this.compare(setting, key);
  }

  async countOtherServers(): Promise<number> {
    return (await this.query(OTHER_HOLDERS, [sharedSettings.secret.lock])).length;
  }

  /** Tells `recovery` whether the database answers, and takes the lock again after an outage. */
  async check(recovery: Recovery): Promise<'held' | 'lost'> {
    // The database may be back already, and to call it lost would fail the queries under way.
    if (this.client && this.broken.has(this.client)) {
      await this.release();
      recovery.requestClusterCatchUp();
    }
    const wasHeld = this.client !== null;
    try {
      await (wasHeld ? this.query('select') : this.acquire());
      recovery.reportRecovered('lock');
      recovery.reportRecovered('database');
      return 'held';
    } catch (error) {
      await this.release();
      recovery.reportOutage(error instanceof LockConflict ? 'lock' : 'database', error);
      if (error instanceof LockConflict) recovery.reportRecovered('database');
      return 'lost';
    }
  }

  async release(): Promise<void> {
    const { client } = this;
    this.client = null;
    const ended = client?.end();
    // A database that hangs would never close its side.
    client?.connection.stream.destroy();
    await ended;
  }

  private async compare(setting: SharedSetting, key: number): Promise<void> {
    const { lock, refusal } = sharedSettings[setting];
    await this.query(`select pg_advisory_lock_shared(${lock}, ${key})`);
    const others = await this.query(OTHER_HOLDERS, [lock]);
    if (others.some((other) => other.key !== key))
      throw new LockConflict(`Another server on this database ${refusal}`);
  }

  private async query(text: string, values?: number[]): Promise<{ key: number }[]> {
    if (!this.client) throw new Error('The lock has been released.');
    return (await this.client.query<{ key: number }>(text, values)).rows;
  }
}
