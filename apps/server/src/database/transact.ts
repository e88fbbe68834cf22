import type { Clock, Task } from '../runtime/clock';
import { errorCode } from '../runtime/error-code';
import type { Db } from './open-database';

export interface Tx {
  /** Every write in a transaction goes through this, never through `ctx.db`. */
  db: Db;
  /** Runs once the transaction has committed, and never if it fails. Nobody awaits the task. */
  afterCommit(task: Task): void;
}

const DEADLOCK = '40P01';
const MAX_ATTEMPTS = 4;

/** `work` is run again after a deadlock, so its other effects belong in `afterCommit`. */
export async function transact<T>(ctx: { db: Db; clock: Clock }, work: (tx: Tx) => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    const tasks: Task[] = [];
    try {
      const result = await ctx.db
        .transaction()
        .execute((db) => work({ db, afterCommit: (task) => tasks.push(task) }));
      for (const task of tasks) ctx.clock.spawn(task);
      return result;
    } catch (error) {
      if (errorCode(error) !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}
