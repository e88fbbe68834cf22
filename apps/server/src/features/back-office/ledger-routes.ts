import { fileRoutes, ledgerDaysSchema } from '@ride/contract';
import type { FastifyInstance } from 'fastify';
import { parseInput } from '../../http/parse-input';
import { dayIn } from '../../shared/city-days';
import { logAction } from '../action-log/log-action';
import type { BackOfficeDeps } from './deps';
import { ledgerCsv } from './ledger-csv';
import type { LedgerDays } from './ledger-entries';
import { ledgerXlsx } from './ledger-xlsx';

const formats = [
  { ...fileRoutes.getLedgerCsv, extension: 'csv', type: 'text/csv; charset=utf-8', open: ledgerCsv },
  {
    ...fileRoutes.getLedgerXlsx,
    extension: 'xlsx',
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    open: ledgerXlsx,
  },
];

function nameOf({ from, to }: LedgerDays, today: string): string {
  const last = to || today;
  if (!from) return `ledger-until-${last}`;
  return from >= last ? `ledger-${from}` : `ledger-${from}-to-${last}`;
}

export function serveLedger(app: FastifyInstance, ctx: BackOfficeDeps): void {
  for (const { path, access, extension, type, open } of formats) {
    app.get(path, { onRequest: app.guard(access) }, async (request, reply) => {
      const days = parseInput(ledgerDaysSchema, request.query);
      await logAction(ctx, ctx.db, { operatorId: request.user.id, action: 'ledger.exported' });
      const name = `${nameOf(days, dayIn(ctx.city.info.timeZone, ctx.clock.now()))}.${extension}`;
      return reply
        .type(type)
        .headers({ 'content-disposition': `attachment; filename="${name}"`, 'cache-control': 'no-store' })
        .send(open(ctx, days));
    });
  }
}
