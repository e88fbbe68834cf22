import { Readable } from 'node:stream';
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { fileRoutes, inLanguage, ledgerDaysSchema, plainMoney } from '@ride/contract';
import { type Options, stringify } from 'csv-stringify/sync';
import type { FastifyInstance } from 'fastify';
import { sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import { inBatches } from '../../database/batches';
import { parseInput } from '../../http/parse-input';
import { dayIn, startOfDay } from '../../shared/city-days';
import { optionLabelOf } from '../../shared/booked-option';
import { logAction } from '../action-log/log-action';
import type { BackOfficeDeps } from './deps';

const ROWS_AT_ONCE = 100;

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
  'optionId',
  'option',
];
const format: Options = {
  columns,
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: /[;\t\r\n]/,
};

/** A spreadsheet that is set to split at semicolons or tabs starts a cell in the middle of our text. */
function escapeFormulas(text: string | null): string | undefined {
  return text?.replace(/[;\t\r\n](?=[\s"]*[=+\-@＝＋－＠])/g, "$&'");
}

async function* ledgerCsv(
  { db, city }: BackOfficeDeps,
  { from, to }: z.output<typeof ledgerDaysSchema>,
): AsyncGenerator<string> {
  const { currency, timeZone } = city.info;
  const start = { at: from ? startOfDay(timeZone, from) : 0, id: 0 };
  const entries = db
    .selectFrom('ledger')
    .leftJoin('adjustments', 'adjustments.id', 'adjustmentId')
    .leftJoin('users as driver', 'driver.id', 'ledger.driverId')
    .leftJoin('rides', 'rides.id', 'ledger.rideId')
    .selectAll('ledger')
    .select(['driver.name as driverName', 'operatorId', 'adjustments.note'])
    .select(['vehicleType', 'optionId', 'optionLabel'])
    .where('at', '<', to ? startOfDay(timeZone, to, 1) : Number.MAX_SAFE_INTEGER)
    .orderBy('at')
    .orderBy('ledger.id');
  const batches = inBatches(ROWS_AT_ONCE, ({ at, id }: typeof start = start) =>
    entries.where(sql<SqlBool>`(ledger.at, ledger.id) > (${at}, ${id})`),
  );
  yield stringify([], { ...format, header: true, bom: true });
  for await (const rows of batches) {
    const records = rows.map((row) => ({
      ...row,
      entry: row.id,
      time: new Date(row.at).toISOString(),
      day: dayIn(timeZone, row.at),
      amount: plainMoney(row.amount, currency),
      currency,
      driverName: escapeFormulas(row.driverName),
      option:
        row.vehicleType &&
        escapeFormulas(inLanguage(optionLabelOf({ ...row, vehicleType: row.vehicleType }).names, 'en')),
      note: escapeFormulas(row.note),
    }));
    yield stringify(records, format);
    await yieldToOthers();
  }
}

export function serveLedgerCsv(app: FastifyInstance, ctx: BackOfficeDeps): void {
  const { path, access } = fileRoutes.getLedgerCsv;
  app.get(path, { onRequest: app.guard(access) }, async (request, reply) => {
    const days = parseInput(ledgerDaysSchema, request.query);
    await logAction(ctx, ctx.db, { operatorId: request.user.id, action: 'ledger.exported' });
    const name = `ledger-${dayIn(ctx.city.info.timeZone, ctx.clock.now())}.csv`;
    return reply
      .type('text/csv; charset=utf-8')
      .headers({ 'content-disposition': `attachment; filename="${name}"`, 'cache-control': 'no-store' })
      .send(Readable.from(ledgerCsv(ctx, days), { objectMode: false }));
  });
}
