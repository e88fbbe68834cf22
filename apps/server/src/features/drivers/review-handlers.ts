import { assertSeen, type DriverRecord, type DriverStatus, Refusal, revisionOf } from '@ride/contract';
import type { Core } from '../../core/core';
import type { Handlers } from '../../core/feature';
import { isUniqueViolation } from '../../database/portable';
import { transact } from '../../database/transact';
import type { Caller } from '../../runtime/caller';
import type { Redactor } from '../accounts/mentions';
import { redactColumn } from '../accounts/redact-column';
import { lockUser } from '../accounts/users';
import { logAction } from '../action-log/log-action';
import { announceDriver } from './availability';
import type { DriversDeps } from './deps';
import { allowedOptionsColumn } from './driver-options';
import { toDriverRecords } from './driver-records';
import { findDriver, toDriverProfile } from './profiles';

const DECISIONS = {
  approved: { from: ['pending'], to: 'approved' },
  rejected: { from: ['pending'], to: 'rejected' },
  suspended: { from: ['approved'], to: 'suspended' },
  reinstated: { from: ['suspended'], to: 'approved' },
  reconsidered: { from: ['approved', 'rejected'], to: 'pending' },
} as const satisfies Record<string, { from: DriverStatus[]; to: DriverStatus }>;

/** The same decision twice has no second effect. One made on an outdated view is refused. */
async function decide(
  ctx: DriversDeps,
  decision: keyof typeof DECISIONS,
  {
    userId,
    seen,
    reason,
    appliedAt,
    optionIds,
    licenceExpiresOn,
  }: {
    userId: string;
    seen?: string;
    reason?: string;
    appliedAt?: number;
    optionIds?: string[];
    licenceExpiresOn?: string | null;
  },
  operator: Caller,
): Promise<DriverRecord> {
  const { from, to } = DECISIONS[decision];
  const decided = await transact(ctx, async (tx) => {
    const { name } = await lockUser(tx.db, userId);
    const driver = await findDriver(tx.db, userId);
    if (!driver) throw new Refusal('not_found');
    assertSeen(seen, revisionOf.driver({ ...toDriverProfile(driver), name }));
    if (appliedAt !== undefined && appliedAt !== driver.appliedAt) throw new Refusal('application_changed');
    if (driver.status === to) return driver;
    if (!from.some((status) => status === driver.status)) throw new Refusal('application_changed');

    const changed = await tx.db
      .updateTable('driver_profiles')
      .set({
        status: to,
        rejectReason: reason ?? null,
        formerName: to === 'approved' ? null : driver.formerName,
        allowedOptions: optionIds && allowedOptionsColumn(ctx, driver, optionIds),
        licenceExpiresOn,
        online: false,
        offlineReason: to === 'suspended' ? 'suspended' : null,
      })
      .where('userId', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const action = `driver.${decision}`;
    await logAction(ctx, tx.db, { operatorId: operator.id, action, targetId: userId, detail: reason });
    await announceDriver(ctx, tx, changed, { wentOffline: driver.status === 'approved' });
    return changed;
  }).catch((error: unknown) => {
    throw isUniqueViolation(error) ? new Refusal('plate_taken') : error;
  });
  return (await toDriverRecords(ctx.db, [decided]))[0];
}

export const reviewHandlers: Handlers<DriversDeps> = {
  async getDriver(ctx, { userId }) {
    const driver = await findDriver(ctx.db, userId);
    if (!driver) throw new Refusal('not_found');
    return (await toDriverRecords(ctx.db, [driver]))[0];
  },

  approveDriver: (ctx, input, operator) => decide(ctx, 'approved', input, operator),
  rejectDriver: (ctx, input, operator) => decide(ctx, 'rejected', input, operator),
  suspendDriver: (ctx, input, operator) => decide(ctx, 'suspended', input, operator),
  reinstateDriver: (ctx, input, operator) => decide(ctx, 'reinstated', input, operator),
  reconsiderDriver: (ctx, input, operator) => decide(ctx, 'reconsidered', input, operator),
};

export function redactRejectReasons(ctx: Pick<Core, 'clock' | 'db'>, redact: Redactor): AsyncGenerator<void> {
  return redactColumn(
    ctx,
    { table: 'driver_profiles', key: 'userId', before: '', text: 'rejectReason' },
    redact,
  );
}
