import { readCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import type { Feature } from '../feature';

export const actionLogFeature: Feature = {
  routes: {
    async listActions(ctx, { cursor }) {
      let query = ctx.db
        .selectFrom('operator_actions')
        .innerJoin('users', 'users.id', 'operatorId')
        .select(['operator_actions.id', 'at', 'operatorId', 'email', 'action', 'targetId', 'detail'])
        .orderBy('operator_actions.id', 'desc')
        .limit(ROWS_FOR_PAGE);
      if (cursor) query = query.where('operator_actions.id', '<', readCursor(cursor).rank);
      const { items, nextCursor } = toPage(await query.execute(), (row) => [row.id, '']);
      return {
        items: items.map(({ id, email, ...row }) => ({ ...row, id: String(id), operatorEmail: email ?? '' })),
        nextCursor,
      };
    },
  },

  async erase(_ctx, tx, userId) {
    await tx.db
      .updateTable('operator_actions')
      .set({ detail: null })
      .where('targetId', '=', userId)
      .execute();
  },
};
