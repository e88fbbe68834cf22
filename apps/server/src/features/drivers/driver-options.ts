import { assertSeen, Refusal, revisionOf } from '@ride/contract';
import type { Handlers } from '../../core/feature';
import type { DriverRow } from '../../database/tables/drivers';
import { transact, type Tx } from '../../database/transact';
import { lockUser } from '../accounts/users';
import { logAction } from '../action-log/log-action';
import { announceDriver } from './availability';
import type { DriversDeps } from './deps';
import { toDriverRecords } from './driver-records';
import { allowedOptionsOf, lockDriver, takenOptionsOf, toDriverProfile } from './profiles';

/** The column for options that a vehicle is to serve, which must be of its own type. */
export function allowedOptionsColumn(ctx: DriversDeps, driver: DriverRow, optionIds: string[]): string {
  const fitting = ctx.rideOptions.value
    .filter(({ optionId, vehicleType }) => vehicleType === driver.vehicleType && optionIds.includes(optionId))
    .map(({ optionId }) => optionId);
  if (fitting.length < new Set(optionIds).size) throw Refusal.ofField('optionIds', 'invalid');
  return fitting.join(' ');
}

async function saveOptions(
  ctx: DriversDeps,
  tx: Tx,
  driver: DriverRow,
  patch: Partial<Pick<DriverRow, 'allowedOptions' | 'skippedOptions'>>,
): Promise<DriverRow> {
  await tx.db.updateTable('driver_profiles').set(patch).where('userId', '=', driver.userId).execute();
  const changed = { ...driver, ...patch };
  await announceDriver(ctx, tx, changed, { wentOffline: false });
  tx.afterCommit(() => ctx.onDriverOptionsChanged(driver.userId, takenOptionsOf(changed)));
  return changed;
}

export const optionHandlers: Handlers<DriversDeps> = {
  async allowOptions(ctx, { userId, optionIds, seen }, operator) {
    const driver = await transact(ctx, async (tx) => {
      const { name } = await lockUser(tx.db, userId);
      const before = await lockDriver(tx, userId);
      assertSeen(seen, revisionOf.driver({ ...toDriverProfile(before), name }));
      const allowedOptions = allowedOptionsColumn(ctx, before, optionIds);
      if (allowedOptions === allowedOptionsOf(before).join(' ')) return before;
      await logAction(ctx, tx.db, {
        operatorId: operator.id,
        action: 'driver.options_set',
        targetId: userId,
      });
      return saveOptions(ctx, tx, before, { allowedOptions });
    });
    return (await toDriverRecords(ctx.db, [driver]))[0];
  },

  takeOptions: (ctx, { optionIds }, user) =>
    transact(ctx, async (tx) => {
      const driver = await lockDriver(tx, user.id);
      const allowed = allowedOptionsOf(driver);
      if (optionIds.some((id) => !allowed.includes(id))) throw Refusal.ofField('optionIds', 'invalid');
      // What is skipped is stored, so that an option which is allowed later is taken without a visit here.
      const skippedOptions = allowed.filter((id) => !optionIds.includes(id)).join(' ') || null;
      return toDriverProfile(await saveOptions(ctx, tx, driver, { skippedOptions }));
    }),
};
