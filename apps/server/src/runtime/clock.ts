import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

export type Task = () => unknown;
export type Cancel = () => void;

/** Where time comes from: the system, or a `ManualTime` in tests and simulations. */
export interface TimeSource {
  now(): number;
  /** Milliseconds since any one moment. Setting the machine's clock does not change it. */
  monotonic(): number;
  /** `fire` resolves once the work that it set off has ended. */
  schedule(delayMs: number, fire: () => Promise<void>): Cancel;
  /** A wait that only lets work gather, so simulated time skips it. It lasts one turn of the event loop at least. */
  pause(ms: number): Promise<void>;
}

export const systemTime: TimeSource = {
  now: Date.now,
  monotonic: () => performance.now(),
  schedule(delayMs, fire) {
    const timer = setTimeout(fire, delayMs);
    return () => clearTimeout(timer);
  },
  pause: (ms) => (ms < 1 ? nextTurn() : sleep(ms)),
};

/** While it is ahead of the machine's clock, time runs this fast, so that the two meet again. */
const SLEW_RATE = 0.99;
/** A clock that is set back further was plainly wrong before, and is followed at once. */
const MOST_AHEAD_MS = 24 * 60 * 60 * 1000;

/** One server's timers and background work. A task that fails is reported and harms nothing else. */
export class Clock {
  private readonly timers = new Set<Cancel>();
  private readonly running = new Set<Promise<unknown>>();
  private stopped = false;
  private lastInLine = Promise.resolve();
  private reading = 0;
  private readAt = 0;

  constructor(
    private readonly time: TimeSource,
    private readonly report: (error: unknown) => void,
  ) {}

  /** Does not step back with the machine's clock: fares, tracks and deadlines rest on it. */
  now(): number {
    const [wall, readAt] = [this.time.now(), this.time.monotonic()];
    const carriedOn = this.reading + (readAt - this.readAt) * SLEW_RATE;
    this.reading = carriedOn > wall && carriedOn - wall <= MOST_AHEAD_MS ? carriedOn : wall;
    this.readAt = readAt;
    return Math.floor(this.reading);
  }

  /** Carries on from a moment that was stored, in case the machine's clock was set back while the server was down. */
  resumeFrom(moment: number): void {
    const aheadMs = moment - this.now();
    if (aheadMs > 0 && aheadMs <= MOST_AHEAD_MS) this.reading = moment;
  }

  pause(ms: number): Promise<void> {
    return this.time.pause(ms);
  }

  /** A pause for long work. All such work shares one place in each turn of the event loop, however much there is. */
  giveWay(): Promise<void> {
    return (this.lastInLine = this.lastInLine.then(() => this.pause(0)));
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
