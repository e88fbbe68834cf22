import { assertSeen, Refusal, revisionOf, serviceDetailsSchemaFor } from '@ride/contract';
import type { Handlers } from '../../core/feature';
import { lockTable } from '../../database/portable';
import { transact } from '../../database/transact';
import { parseInput } from '../../http/parse-input';
import { describeAmount } from '../action-log/detail';
import { type Action, logAction } from '../action-log/log-action';
import { readDebtLimit } from '../payments/debt-limit';
import { readSettings, saveSettings, type Settings } from '../service/service-settings';
import type { BackOfficeDeps } from './deps';

async function save(
  ctx: BackOfficeDeps,
  changes: Partial<Settings>,
  action: Action,
  check?: (current: Settings) => void,
): Promise<void> {
  await transact(ctx, async ({ db }) => {
    await lockTable(db, 'service_settings');
    check?.(await readSettings(db));
    await saveSettings(db, changes);
    await logAction(ctx, db, action);
  });
  await ctx.service.refresh();
}

export const serviceHandlers: Handlers<BackOfficeDeps> = {
  async saveServiceDetails(ctx, { seen, ...typed }, operator) {
    const details = parseInput(serviceDetailsSchemaFor(ctx.city.info.country), typed);
    await save(ctx, details, { operatorId: operator.id, action: 'service.saved' }, (current) =>
      assertSeen(seen, revisionOf.service(current)),
    );
    return details;
  },

  async confirmEmergencyNumber(ctx, { number }, operator) {
    if (number !== ctx.city.info.emergencyNumber) throw Refusal.ofField('number', 'invalid');
    const action = { operatorId: operator.id, action: 'service.emergency_number_confirmed' };
    await save(ctx, { confirmedEmergencyNumber: number }, action);
    return {};
  },

  getDebtLimit: readDebtLimit,

  async saveDebtLimit(ctx, { amount, seen }, operator) {
    const action = amount
      ? { action: 'debt_limit.saved', detail: describeAmount(ctx, amount) }
      : { action: 'debt_limit.reset' };
    await save(
      ctx,
      { driverDebtLimit: String(amount ?? '') },
      { operatorId: operator.id, ...action },
      ({ driverDebtLimit }) =>
        assertSeen(
          seen,
          revisionOf.debtLimit({ amount: Number(driverDebtLimit), isDefault: !driverDebtLimit }),
        ),
    );
    return readDebtLimit(ctx);
  },

  async getFirstRun(ctx) {
    const settings = ctx.service.value;
    const driver = await ctx.db
      .selectFrom('driver_profiles')
      .select('userId')
      .where('status', '=', 'approved')
      .limit(1)
      .executeTakeFirst();
    return {
      fares: ctx.rideOptions.areFaresConfirmed,
      startingFaresApply: ctx.service.startingFaresApply(ctx.city.info.currency),
      emergencyNumber: settings.confirmedEmergencyNumber === ctx.city.info.emergencyNumber,
      supportContact: Boolean(settings.supportPhone || settings.supportEmail),
      privacyPolicy: Boolean(settings.privacyPolicy),
      mail: ctx.mail.state,
      firstDriver: driver !== undefined,
    };
  },
};
