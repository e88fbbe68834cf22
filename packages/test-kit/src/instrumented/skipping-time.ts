import { type Cancel, systemTime, type TimeSource } from '../../../../apps/server/src/runtime/clock';

interface Timer {
  dueAt: number;
  fire(): Promise<void>;
}

/** The system's time, which can also leap ahead, so that an hour's trip need not take an hour. */
export class SkippingTime implements TimeSource {
  private readonly timers = new Map<Timer, Cancel>();
  private skippedMs = 0;
  readonly pause = systemTime.pause;

  now(): number {
    return systemTime.now() + this.skippedMs;
  }

  monotonic(): number {
    return systemTime.monotonic() + this.skippedMs;
  }

  schedule(delayMs: number, fire: () => Promise<void>): Cancel {
    const timer = { dueAt: this.now() + delayMs, fire };
    this.timers.set(
      timer,
      systemTime.schedule(delayMs, () => this.run(timer)),
    );
    return () => this.cancel(timer);
  }

  skip(ms: number): void {
    this.skippedMs += ms;
  }

  /** Fires, once each, the timers that were skipped over. */
  async catchUp(): Promise<void> {
    const due = [...this.timers.keys()].filter(({ dueAt }) => dueAt <= this.now());
    for (const timer of due) {
      await this.pause(0);
      if (this.timers.has(timer)) await this.run(timer);
    }
  }

  private run(timer: Timer): Promise<void> {
    this.cancel(timer);
    return timer.fire();
  }

  private cancel(timer: Timer): void {
    this.timers.get(timer)?.();
    this.timers.delete(timer);
  }
}
