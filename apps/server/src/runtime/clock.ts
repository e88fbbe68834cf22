import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

export type Task = () => unknown;
export type Cancel = () => void;

/** Where time comes from: the system, or a `ManualTime` in tests and simulations. */
export interface TimeSource {
  now(): number;
  /** `fire` resolves once the work that it set off has ended. */
  schedule(delayMs: number, fire: () => Promise<void>): Cancel;
  /** A wait that only lets work gather, so simulated time skips it. It lasts one turn of the event loop at least. */
  pause(ms: number): Promise<void>;
}

export const systemTime: TimeSource = {
  now: Date.now,
  schedule(delayMs, fire) {
    const timer = setTimeout(fire, delayMs);
    return () => clearTimeout(timer);
  },
  pause: (ms) => (ms < 1 ? nextTurn() : sleep(ms)),
};

/** One server's timers and background work. A task that fails is reported and harms nothing else. */
export class Clock {
  private readonly timers = new Set<Cancel>();
  private readonly running = new Set<Promise<unknown>>();
  private stopped = false;

  constructor(
    private readonly time: TimeSource,
    private readonly report: (error: unknown) => void,
  ) {}

  now(): number {
    return this.time.now();
  }

  pause(ms: number): Promise<void> {
    return this.time.pause(ms);
  }

  after(delayMs: number, task: Task): Cancel {
    if (this.stopped) return () => undefined;
    const unschedule = this.deadline(delayMs, () => {
      this.timers.delete(unschedule);
      return task();
    });
    this.timers.add(unschedule);
    return () => {
      this.timers.delete(unschedule);
      unschedule();
    };
  }

  /** As `after`, but it outlasts `stop`, which may be waiting for the very work that it cuts short. */
  deadline(delayMs: number, task: Task): Cancel {
    return this.time.schedule(Math.max(0, delayMs), () => {
      this.spawn(task);
      return this.idle();
    });
  }

  /** Runs never overlap: a turn is skipped while the last one is still going. */
  every(intervalMs: number, task: Task): Cancel {
    let busy = false;
    const turn = async (): Promise<void> => {
      cancel = this.after(intervalMs, turn);
      if (busy) return;
      busy = true;
      try {
        await task();
      } finally {
        busy = false;
      }
    };
    let cancel = this.after(intervalMs, turn);
    return () => cancel();
  }

  /** Starts work now that nobody awaits. Shutdown and tests wait for it. */
  spawn(task: Task): void {
    try {
      const result = task();
      if (!(result instanceof Promise)) return;
      const work: Promise<unknown> = result.catch(this.report).then(() => this.running.delete(work));
      this.running.add(work);
    } catch (error) {
      this.report(error);
    }
  }

  async idle(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }

  async stop(): Promise<void> {
    this.stopped = true;
    for (const unschedule of this.timers) unschedule();
    this.timers.clear();
    await this.idle();
  }
}
