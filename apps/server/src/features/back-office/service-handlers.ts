import { Refusal, serviceDetailsSchemaFor } from '@ride/contract';
import type { Handlers } from '../../core/feature';
import { transact } from '../../database/transact';
import { parseInput } from '../../http/parse-input';
import { describeAmount } from '../action-log/detail';
import { type Action, logAction } from '../action-log/log-action';
import { readDebtLimit } from '../payments/debt-limit';
import { saveSettings, type Settings } from '../service/service-settings';
import type { BackOfficeDeps } from './deps';

async function save(ctx: BackOfficeDeps, changes: Partial<Settings>, action: Action): Promise<void> {
  await transact(ctx, async ({ db }) => {
    await saveSettings(db, changes);
    await logAction(ctx, db, action);
  });
  await ctx.service.refresh();
}

export const serviceHandlers: Handlers<BackOfficeDeps> = {
  async saveServiceDetails(ctx, typed, operator) {
    const details = parseInput(serviceDetailsSchemaFor(ctx.city.info.country), typed);
    await save(ctx, details, { operatorId: operator.id, action: 'service.saved' });
    return details;
  },

  async confirmEmergencyNumber(ctx, { number }, operator) {
    if (number !== ctx.city.info.emergencyNumber) throw Refusal.ofField('number', 'invalid');
    const action = { operatorId: operator.id, action: 'service.emergency_number_confirmed' };
    await save(ctx, { confirmedEmergencyNumber: number }, action);
    return {};
  },

  getDebtLimit: readDebtLimit,

  async saveDebtLimit(ctx, { amount }, operator) {
    const action = amount
      ? { action: 'debt_limit.saved', detail: describeAmount(ctx, amount) }
      : { action: 'debt_limit.reset' };
    await save(ctx, { driverDebtLimit: String(amount ?? '') }, { operatorId: operator.id, ...action });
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
