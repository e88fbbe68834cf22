import { vehicleTypes } from '@ride/contract';
import { transact } from '../../database/transact';
import { describeFares } from '../action-log/detail';
import { logAction } from '../action-log/log-action';
import type { Feature } from '../feature';
import { createQuote } from './quotes';

export const faresFeature: Feature = {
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
      ctx.bus.publish('fares.changed', {});
      await ctx.fareBook.load();
      return { ...table, confirmed: true };
    },
  },

  start: (ctx) => ctx.fareBook.start(),
};
