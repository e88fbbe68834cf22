import { vehicleTypes } from '@ride/contract';
import type { Feature } from '../../core/feature';
import { transact } from '../../database/transact';
import { describeFares } from '../action-log/detail';
import { logAction } from '../action-log/log-action';
import type { FaresDeps } from './deps';
import { createQuote } from './quotes';

export const faresFeature: Feature<FaresDeps> = {
  routes: {
    createQuote,

    listFareTables: (ctx) => ({ tables: vehicleTypes.map((type) => ctx.fareBook.tableFor(type)) }),

    async saveFareTable(ctx, input, user) {
      const { vehicleType, ...figures } = input;
      const table = { ...input, currency: ctx.city.info.currency };
      await transact(ctx, async ({ db }) => {
        await db
          .insertInto('fare_tables')
          .values(table)
          .onConflict((conflict) => conflict.column('vehicleType').doUpdateSet(table))
          .execute();
        await logAction(ctx, db, {
          operatorId: user.id,
          action: 'fares.saved',
          targetId: vehicleType,
          detail: describeFares(figures),
        });
      });
      await ctx.fareBook.refresh();
      return { ...table, confirmed: true };
    },
  },

  start: (ctx) => ctx.fareBook.start(),
};
