import type { Context } from '../../context';
import type { Db } from '../../database/open-database';

export interface Action {
  operatorId: string;
  /** Such as `driver.approved`. */
  action: string;
  targetId?: string;
  /** What the operator typed, or a line from `detail.ts`. Never a name: those are looked up when the log is read. */
  detail?: string;
}

/** Call it in the transaction that makes the change, so that neither exists without the other. */
export async function logAction(ctx: Context, trx: Db, action: Action): Promise<void> {
  await trx
    .insertInto('operator_actions')
    .values({ at: ctx.clock.now(), ...action })
    .execute();
}
