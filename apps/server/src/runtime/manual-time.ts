import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Cancel, TimeSource } from './clock';

interface Timer {
  dueAt: number;
  fire: () => Promise<void>;
}

/** Time that moves only when told to. */
export class ManualTime implements TimeSource {
  private readonly timers = new Set<Timer>();
  private setBackMs = 0;

  constructor(private current: number) {}

  now(): number {
    return this.current - this.setBackMs;
  }

  monotonic(): number {
    return this.current;
  }

  schedule(delayMs: number, fire: () => Promise<void>): Cancel {
    const timer = { dueAt: this.current + delayMs, fire };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  pause(): Promise<void> {
    return nextTurn();
  }

  /** Fires each timer at its own moment, and waits for its work before moving on. */
  async advance(ms: number): Promise<void> {
    const target = this.current + ms;
    for (let timer = this.earliest(); timer && timer.dueAt <= target; timer = this.earliest()) {
      this.timers.delete(timer);
      this.current = Math.max(this.current, timer.dueAt);
      await timer.fire();
    }
    this.current = Math.max(this.current, target);
  }

  /** Moves on as a sleeping machine would: what fell due meanwhile fires once, at the end. Less than 0 sets its clock back. */
  async jump(ms: number): Promise<void> {
    if (ms < 0) this.setBackMs -= ms;
    else this.current += ms;
    await this.advance(0);
  }

  private earliest(): Timer | undefined {
    let earliest: Timer | undefined;
    for (const timer of this.timers) if (!earliest || timer.dueAt < earliest.dueAt) earliest = timer;
    return earliest;
  }
}
