import type { Core } from '../../core/core';
import type { Db } from '../../database/open-database';

export interface Action {
  operatorId: string;
  /** Such as `driver.approved`. */
  action: string;
  targetId?: string;
  /** What the operator typed, or a line from `detail.ts`. Never a name: those are looked up when the log is read. */
  detail?: string;
  adjustmentId?: string;
}

/** Call it in the transaction that makes the change, so that neither exists without the other. */
export async function logAction(ctx: Pick<Core, 'clock'>, trx: Db, action: Action): Promise<void> {
  await trx
    .insertInto('operator_actions')
    .values({ at: ctx.clock.now(), ...action })
    .execute();
}
