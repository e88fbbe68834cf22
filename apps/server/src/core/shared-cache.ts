import { Topic } from '../runtime/bus';
import type { Core } from './core';

const RELOAD_MS = 30_000;

export type SharedCacheDeps = Pick<Core, 'bus' | 'clock' | 'recovery'>;

/** A small value that every server reads from the database and keeps in memory, such as the fare tables. */
export class SharedCache<Value> {
  private readonly changed: Topic;
  private loaded?: { value: Value; load: number };
  private loadsStarted = 0;

  constructor(
    private readonly ctx: SharedCacheDeps,
    private readonly name: string,
    private readonly read: () => Promise<Value>,
    /** Told of each value that is loaded, changed or not. */
    private readonly onLoad?: (value: Value) => void,
  ) {
    this.changed = new Topic(`${name}.changed`);
  }

  get value(): Value {
    if (!this.loaded) throw new Error(`The cache of ${this.name} was read before it was started.`);
    return this.loaded.value;
  }

  /** Call it from the feature's `start`. */
  async start(): Promise<void> {
    const { bus, clock, recovery } = this.ctx;
    bus.subscribe(this.changed, () => this.load());
    recovery.onCatchUp(() => this.load());
    await this.load();
    clock.every(RELOAD_MS, () => this.load());
  }

  /** Call it after committing a change. Resolves once this server has the new value; the others follow. */
  refresh(): Promise<void> {
    this.ctx.bus.publish(this.changed, null);
    return this.load();
  }

  private async load(): Promise<void> {
    const load = ++this.loadsStarted;
    const value = await this.read();
    // A slow read must not replace the result of a later one.
    if (load < (this.loaded?.load ?? 0)) return;
    this.loaded = { value, load };
    this.onLoad?.(value);
  }
}
