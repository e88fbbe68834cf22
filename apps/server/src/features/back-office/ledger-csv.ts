import { Readable } from 'node:stream';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { fileRoutes, plainMoney } from '@ride/contract';
import { type Options, stringify } from 'csv-stringify/sync';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { logAction } from '../action-log/log-action';
import { dayIn } from '../payments/city-days';

const ROWS_AT_ONCE = 500;

const columns = [
  'entry',
  'time',
  'day',
  'kind',
  'debit',
  'credit',
  'amount',
  'currency',
  'rideId',
  'riderId',
  'driverId',
  'driverName',
  'operatorId',
  'note',
];
const format: Options = {
  columns,
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: /[;\t\r\n]/,
};

/** A spreadsheet that is set to split at semicolons or tabs starts a cell in the middle of our text. */
function defuse(text: string | null): string | undefined {
  return text?.replace(/[;\t\r\n](?=[\s"]*[=+\-@＝＋－＠])/g, "$&'");
}

async function* ledgerCsv({ db, city }: Context): AsyncGenerator<string> {
  const { currency, timeZone } = city.info;
  yield stringify([], { ...format, header: true, bom: true });
  for (let after = 0; ; await yieldToOthers()) {
    const rows = await db
      .selectFrom('ledger')
      .leftJoin('adjustments', 'adjustments.id', 'adjustmentId')
      .leftJoin('users as driver', 'driver.id', 'driverId')
      .selectAll('ledger')
      .select(['driver.name as driverName', 'operatorId', 'note'])
      .where('ledger.id', '>', after)
      .orderBy('ledger.id')
      .limit(ROWS_AT_ONCE)
      .execute();
    if (rows.length === 0) return;
    after = rows[rows.length - 1].id;
    const records = rows.map((row) => ({
      ...row,
      entry: row.id,
      time: new Date(row.at).toISOString(),
      day: dayIn(timeZone, row.at),
      amount: plainMoney(row.amount, currency),
      currency,
      driverName: defuse(row.driverName),
      note: defuse(row.note),
    }));
    yield stringify(records, format);
  }
}

export function serveLedgerCsv(app: FastifyInstance, ctx: Context): void {
  const { path, access } = fileRoutes.getLedgerCsv;
  app.get(path, { onRequest: app.guard(access) }, async (request, reply) => {
    await logAction(ctx, ctx.db, { operatorId: request.user.id, action: 'ledger.exported' });
    const name = `ledger-${dayIn(ctx.city.info.timeZone, ctx.clock.now())}.csv`;
    return reply
      .type('text/csv; charset=utf-8')
      .headers({ 'content-disposition': `attachment; filename="${name}"`, 'cache-control': 'no-store' })
      .send(Readable.from(ledgerCsv(ctx), { objectMode: false }));
  });
}
