import { Refusal } from '@ride/contract';
import type { Task } from '../runtime/clock';
import type { Logger } from '../runtime/log';

/** A server that is cut off can't know what the others do, so it answers nobody. */
const outages = {
  database: { cutsOff: false, problem: 'The database does not answer.' },
  seat: { cutsOff: true, problem: 'A server that this one can’t work with has taken the database.' },
  redis: { cutsOff: true, problem: 'Redis does not answer.' },
} as const;

export type Outage = keyof typeof outages;

/** Knows what this server has lost, and brings its memory up to date before an outage counts as over. */
export class Recovery {
  isCutOff = false;
  private readonly ongoing = new Set<Outage>();
  /** Mended, but not yet caught up with. */
  private readonly mended = new Set<Outage>();
  private behind: 'alone' | 'with_others' | null = null;
  private losses = 0;
  private readonly catchUpTasks: Task[] = [];
  private readonly cutOffTasks: Task[] = [];
  private readonly doubtListeners: ((userIds: string[]) => void)[] = [];

  constructor(private readonly log: Logger) {}

  /** False while silence may be the service's own fault, and memory may be wrong. */
  get isSound(): boolean {
    return this.ongoing.size + this.mended.size === 0;
  }

  problems(): string[] {
    if (this.ongoing.size === 0 && this.isCutOff) return ['The server is catching up after an outage.'];
    return Array.from(this.ongoing, (outage) => outages[outage].problem);
  }

  assertInTouch(): void {
    if (this.isCutOff) throw new Refusal('unavailable');
  }

  /** For whatever reloads memory from the database. Tasks run in the order of their registration. */
  onCatchUp(task: Task): void {
    this.catchUpTasks.push(task);
  }

  onCutOff(task: Task): void {
    this.cutOffTasks.push(task);
  }

  onDoubt(listener: (userIds: string[]) => void): void {
    this.doubtListeners.push(listener);
  }

  /** These users' sockets may have missed an event. */
  doubt(userIds: string[]): void {
    for (const listener of this.doubtListeners) listener(userIds);
  }

  lose(outage: Outage, err?: unknown): void {
    if (this.ongoing.has(outage)) return;
    const { cutsOff, problem } = outages[outage];
    this.log.warn({ err }, problem);
    this.ongoing.add(outage);
    this.losses++;
    if (!cutsOff) return;
    this.isCutOff = true;
    for (const task of this.cutOffTasks) task();
  }

  mend(outage: Outage): void {
    if (!this.ongoing.delete(outage)) return;
    this.mended.add(outage);
    this.mayHaveDropped();
  }

  /** Another server's messages may not have arrived. */
  mayHaveMissed(): void {
    this.behind ??= 'alone';
  }

  /** This server may have committed something that it told nobody of, not even itself. */
  mayHaveDropped(): void {
    this.behind = 'with_others';
  }

  /** False if there was no reason to, or no way to yet. After a failure, the next call starts over. */
  async catchUp(tellOthers: () => void): Promise<boolean> {
    const { behind, losses } = this;
    if (!behind || this.ongoing.size > 0) return false;
    if (behind === 'with_others') tellOthers();
    this.behind = null;
    try {
      for (const task of this.catchUpTasks) await task();
    } catch (error) {
      this.mayHaveMissed();
      throw error;
    }
    if (losses !== this.losses) return false;
    this.log.info({ outages: [...this.mended] }, 'Caught up with the database');
    this.mended.clear();
    this.isCutOff = false;
    return true;
  }
}
