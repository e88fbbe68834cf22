import type { Clock } from './clock';

interface Group<Item> {
  items: Item[];
  written: Promise<void>;
}

/** Lets many writers share one commit. Writes never overlap, and they keep the order of their items. */
export class GroupCommit<Item> {
  private open: Group<Item> | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly clock: Clock,
    /** How long a group stays open after its first item. */
    private readonly windowMs: () => number,
    private readonly write: (items: Item[]) => Promise<void>,
  ) {}

  get waiting(): readonly Item[] {
    return this.open?.items ?? [];
  }

  /** Resolves once the item is written. If that fails, it rejects and the item is dropped. */
  add(item: Item): Promise<void> {
    this.open ??= this.openGroup();
    this.open.items.push(item);
    return this.open.written;
  }

  private openGroup(): Group<Item> {
    const items: Item[] = [];
    const written = Promise.all([this.lastWrite, this.clock.pause(this.windowMs())]).then(() => {
      this.open = null;
      return this.write(items);
    });
    // A failure belongs to those who added the items. Shutdown only waits for the outcome.
    this.lastWrite = written.catch(() => undefined);
    this.clock.spawn(() => this.lastWrite);
    return { items, written };
  }
}
