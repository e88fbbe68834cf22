import { assertSeen, type DriverBalance, Refusal, revisionOf } from '@ride/contract';
import type { Handlers } from '../../core/feature';
import type { Db } from '../../database/open-database';
import { transact } from '../../database/transact';
import { describeAmount } from '../action-log/detail';
import { logAction } from '../action-log/log-action';
import { listSettlements, reverseSettlement, settleWithDriver } from '../payments/settlements';
import type { BackOfficeDeps } from './deps';

function readBalance(db: Db, userId: string): Promise<DriverBalance> {
  return db
    .selectFrom('balances')
    .innerJoin('users', 'users.id', 'balances.userId')
    .leftJoin('driver_profiles', 'driver_profiles.userId', 'balances.userId')
    .select(['balances.userId', 'name', 'plate', 'amount as balance'])
    .where('account', '=', 'driver')
    .where('balances.userId', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('nothing_due'));
}

async function assertBalanceSeen(db: Db, userId: string, seen: string | undefined): Promise<void> {
  assertSeen(seen, revisionOf.balance(await readBalance(db, userId)));
}

export const settlementHandlers: Handlers<BackOfficeDeps> = {
  recordSettlement: (ctx, { userId, note, seen, ...payment }, { id: operatorId }) =>
    transact(ctx, async (tx) => {
      const check = (): Promise<void> => assertBalanceSeen(tx.db, userId, seen);
      if (
        await settleWithDriver(ctx, tx, {
          ...payment,
          driverId: userId,
          operatorId,
          note: note || null,
          check,
        })
      ) {
        const action = `settlement.${payment.direction}`;
        const detail = describeAmount(ctx, payment.amount, note);
        await logAction(ctx, tx.db, { operatorId, action, targetId: userId, detail });
      }
      return readBalance(tx.db, userId);
    }),

  listSettlements: async ({ db }, { userId }) => ({ settlements: await listSettlements(db, userId) }),

  reverseSettlement: (ctx, { userId, settlementId, reason, seen }, { id: operatorId }) =>
    transact(ctx, async (tx) => {
      const check = (): Promise<void> => assertBalanceSeen(tx.db, userId, seen);
      const amount = await reverseSettlement(ctx, tx, { driverId: userId, settlementId, operatorId, check });
      if (amount !== null) {
        const detail = describeAmount(ctx, amount, reason);
        await logAction(ctx, tx.db, { operatorId, action: 'settlement.reversed', targetId: userId, detail });
      }
      return readBalance(tx.db, userId);
    }),
};
