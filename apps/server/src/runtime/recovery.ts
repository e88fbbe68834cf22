import { Refusal } from '@ride/contract';
import type { Task } from './clock';
import type { Logger } from './log';

/** A server that is cut off can't know what the others do, so it answers nobody. */
const outages = {
  database: { cutsOff: false, problem: 'The database does not answer.' },
  lock: { cutsOff: true, problem: 'A server that this one can’t work with has taken the database.' },
  redis: { cutsOff: true, problem: 'Redis does not answer.' },
} as const;

export type Outage = keyof typeof outages;

/** Tracks outages. One counts as over only after a catch-up, which reloads memory from the database. */
export class Recovery {
  isCutOff = false;
  private readonly ongoing = new Set<Outage>();
  /** Outages that have ended, and that no catch-up has followed yet. */
  private readonly recovered = new Set<Outage>();
  private pending: 'local' | 'cluster' | null = null;
  private outageCount = 0;
  private readonly catchUpTasks: Task[] = [];
  private readonly cutOffTasks: Task[] = [];
  private readonly resyncListeners: ((userIds: string[]) => void)[] = [];

  constructor(private readonly log: Logger) {}

  /** False from an outage until its catch-up. Memory may be stale then, and a driver's silence may be our fault. */
  get isHealthy(): boolean {
    return this.ongoing.size + this.recovered.size === 0;
  }

  problems(): string[] {
    if (this.ongoing.size === 0 && this.isCutOff) return ['The server is catching up after an outage.'];
    return Array.from(this.ongoing, (outage) => outages[outage].problem);
  }

  assertAvailable(): void {
    if (this.isCutOff) throw new Refusal('unavailable');
  }

  /** For whatever reloads memory from the database. Tasks run in the order of their registration. */
  onCatchUp(task: Task): void {
    this.catchUpTasks.push(task);
  }

  onCutOff(task: Task): void {
    this.cutOffTasks.push(task);
  }

  onResync(listener: (userIds: string[]) => void): void {
    this.resyncListeners.push(listener);
  }

  /** Sends a new snapshot to these users' sockets, which may have missed an event. */
  resync(userIds: string[]): void {
    for (const listener of this.resyncListeners) listener(userIds);
  }

  reportOutage(outage: Outage, err?: unknown): void {
    if (this.ongoing.has(outage)) return;
    const { cutsOff, problem } = outages[outage];
    this.log.warn({ err }, problem);
    this.ongoing.add(outage);
    this.outageCount++;
    if (!cutsOff) return;
    this.isCutOff = true;
    for (const task of this.cutOffTasks) task();
  }

  reportRecovered(outage: Outage): void {
    if (!this.ongoing.delete(outage)) return;
    this.recovered.add(outage);
    this.requestClusterCatchUp();
  }

  /** For when another server's messages may not have arrived. */
  requestCatchUp(): void {
    this.pending ??= 'local';
  }

  /** For when this server may have committed a change that no server's memory has, its own included. */
  requestClusterCatchUp(): void {
    this.pending = 'cluster';
  }

  /** Runs a requested catch-up. False if none is due or an outage lasts. After a failure, the next call starts over. */
  async catchUp(notifyOthers: () => void): Promise<boolean> {
    const { pending, outageCount } = this;
    if (!pending || this.ongoing.size > 0) return false;
    if (pending === 'cluster') notifyOthers();
    this.pending = null;
    try {
      for (const task of this.catchUpTasks) await task();
    } catch (error) {
      this.requestCatchUp();
      throw error;
    }
    if (outageCount !== this.outageCount) return false;
    this.log.info({ outages: [...this.recovered] }, 'Caught up with the database');
    this.recovered.clear();
    this.isCutOff = false;
    return true;
  }
}
