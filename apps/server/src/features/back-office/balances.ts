import { type DriverBalance, Refusal, type RouteArgs, type RouteReply } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { readCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import { transact } from '../../database/transact';
import { describeAmount } from '../action-log/detail';
import { logAction } from '../action-log/log-action';
import { settleWithDriver } from '../payments/adjustments';
import type { BackOfficeDeps } from './deps';

/** Every driver who has ever earned, by id: an order that settling one of them does not disturb. */
function readBalances(db: Db, comparison: '=' | '>', userId: string): Promise<DriverBalance[]> {
  return db
    .selectFrom('balances')
    .innerJoin('users', 'users.id', 'balances.userId')
    .leftJoin('driver_profiles', 'driver_profiles.userId', 'balances.userId')
    .select(['balances.userId', 'name', 'plate', 'amount as balance'])
    .where('account', '=', 'driver')
    .where('balances.userId', comparison, userId)
    .orderBy('balances.userId')
    .limit(ROWS_FOR_PAGE)
    .execute();
}

export async function listBalances(db: Db, cursor?: string): Promise<RouteReply<'listBalances'>> {
  return toPage(await readBalances(db, '>', cursor ? readCursor(cursor).id : ''), ({ userId }) => [
    0,
    userId,
  ]);
}

export function recordSettlement(
  ctx: BackOfficeDeps,
  { userId, note, ...payment }: RouteArgs<'recordSettlement'>,
  operatorId: string,
): Promise<DriverBalance> {
  return transact(ctx, async (tx) => {
    const [known] = await readBalances(tx.db, '=', userId);
    if (!known) throw new Refusal('nothing_due');
    if (await settleWithDriver(ctx, tx, { ...payment, driverId: userId, operatorId, note: note || null })) {
      const detail = describeAmount(ctx, payment.amount, note);
      await logAction(ctx, tx.db, {
        operatorId,
        action: `settlement.${payment.direction}`,
        targetId: userId,
        detail,
      });
    }
    const [settled] = await readBalances(tx.db, '=', userId);
    return settled;
  });
}
